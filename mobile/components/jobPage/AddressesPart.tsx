import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import {
  type Attempt,
  type Job,
  addressOfAttempt,
  applyAmendments,
  sameAddress,
} from '@psf/core';

import { FetchNotice } from '@/components/history/FetchNotice';
import { FlagTags } from '@/components/history/FlagTags';
import { AddressCard } from '@/components/jobs/AddressList';
import { VisitTimes } from '@/components/jobs/VisitTimes';
import { AdoptPinButton } from '@/components/office/AdoptPinButton';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { outcomeText } from '@/lib/attempts/wording';
import { measurementsOf } from '@/lib/history/attemptSections';
import { attemptAddressText, attemptTimeText } from '@/lib/history/attemptView';
import type { useFreshAttempts } from '@/lib/hooks/useJobRecords';
import type { JobView } from '@/lib/hooks/useJobView';
import { useLocalAttempts } from '@/lib/hooks/useOutbox';
import { type JobPlace, visitsAt } from '@/lib/jobs/jobPlaces';

import { PartNotice } from './PartNotice';

interface AttemptLineProps {
  job: Job;
  original: Attempt;
  showsAddress?: boolean;
}

function AttemptLine({ job, original, showsAddress }: AttemptLineProps) {
  const navigation = useNavigation();
  const attempt = applyAmendments(original);
  const lines = [
    attemptTimeText(attempt),
    showsAddress && attemptAddressText(attempt),
    `${attempt.userName} · ${measurementsOf(attempt).distance}`,
  ];
  return (
    <View className="gap-2 border-t border-line pt-2">
      <Pressable
        role="button"
        onPress={() =>
          navigation.navigate('AttemptRecord', { remoteId: attempt.id })
        }
        className="-mx-2 flex-row items-center gap-2 rounded-sm px-2 py-1 active:opacity-70 web:hover:bg-soft"
      >
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text
              variant="tag"
              tone="strong"
              isStruckOut={attempt.isVoid}
            >
              {outcomeText(attempt)}
            </Text>
            <FlagTags {...attempt} />
          </View>
          <Text
            variant="caption"
            tone="muted"
          >
            {lines.filter(Boolean).join('\n')}
          </Text>
        </View>
        <Icon
          name="forward"
          color="muted"
          size={16}
        />
      </Pressable>
      <AdoptPinButton
        isOnJobPage
        job={job}
        attempt={original}
      />
    </View>
  );
}

function wasAt({ address }: JobPlace, original: Attempt) {
  const visited = addressOfAttempt(applyAmendments(original));
  return visited !== null && sameAddress(visited, address);
}

const timeOf = (original: Attempt) =>
  Date.parse(applyAmendments(original).attemptedAt);

interface AddressesPartProps {
  view: JobView;
  attempts: ReturnType<typeof useFreshAttempts>;
}

/** Each address with its pin and its attempts, newest first. */
export function AddressesPart({ view, attempts }: AddressesPartProps) {
  const { t } = useTranslation();
  const { job, places, standing } = view;
  const local = useLocalAttempts(job.id);
  const { items, status, reload } = attempts;
  const all = [...(items ?? [])].sort((a, b) => timeOf(b) - timeOf(a));
  const elsewhere = all.filter(
    (it) => !places.some((place) => wasAt(place, it))
  );
  return (
    <Section title={t('jobs.address.title')}>
      {places.map((place) => (
        <AddressCard
          key={place.key}
          place={place}
          places={places}
        >
          {/* The job's own word on its visits serves until the attempts come. */}
          {!items && (
            <VisitTimes
              visits={visitsAt(place, standing.visits, local)}
              zone={place.address.zoneOffsets}
            />
          )}
          {all
            .filter((it) => wasAt(place, it))
            .map((it) => (
              <AttemptLine
                key={it.id}
                job={job}
                original={it}
              />
            ))}
        </AddressCard>
      ))}
      {elsewhere.length > 0 && (
        <Card>
          <Text variant="strong">{t('jobPage.formerAddresses')}</Text>
          {elsewhere.map((it) => (
            <AttemptLine
              key={it.id}
              showsAddress
              job={job}
              original={it}
            />
          ))}
        </Card>
      )}
      {job.hasAttempts && status !== 'loading' && (
        <FetchNotice
          subject="attempts"
          status={status}
          isEmpty={false}
          onRetry={reload}
          Shape={PartNotice}
        />
      )}
    </Section>
  );
}
