import { useState } from 'react';

import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useMutation } from '@tanstack/react-query';

import { useTranslation } from 'react-i18next';

import type { MissingItem, Proof, ProofDraft } from '@psf/core';

import { failureText } from '@/components/sync/Failure';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import { useKeptReason } from '@/lib/hooks/office/useUnsavedForms';
import { useIsCoordinator } from '@/lib/hooks/useIsCoordinator';
import { useJob } from '@/lib/hooks/useJobs';
import { useReadAttempt } from '@/lib/hooks/useReadAttempt';
import { type MissingPlace, placeOfMissing } from '@/lib/proofs/missingPlaces';

import { LostPhotoDialog } from './LostPhotoDialog';

interface MissingItemsProps {
  proof: Proof;
  draft: ProofDraft;
  isSigner: boolean;
  /** Reads the proof again. */
  onChanged: () => Promise<void>;
}

/** What stops a signing, each item leading to where it is filled in. */
export function MissingItems({
  proof,
  draft,
  isSigner,
  onChanged,
}: MissingItemsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { jobId, userId, userName } = proof;
  const reader = {
    isCoordinator: useIsCoordinator(),
    isJobOnPhone: Boolean(useJob(jobId)),
  };
  const readAttempt = useReadAttempt();
  const reading = useMutation({
    mutationFn: ({ attemptId = '' }: MissingItem) => readAttempt(attemptId),
    gcTime: 0,
  });
  const kept = useKeptReason(...draft.missing.map(({ field }) => field));
  const [lostPhotoId, setLostPhotoId] = useState(kept?.id);
  if (draft.missing.length === 0) return null;

  function correct(item: MissingItem) {
    if (reading.isPending) return;
    reading.mutate(item, {
      onSuccess(original) {
        if (!navigation.isFocused()) return;
        navigation.navigate('CorrectAttempt', { original, field: item.field });
      },
    });
  }

  const openers = (
    item: MissingItem
  ): Record<MissingPlace, (() => void) | undefined> => ({
    job: () => navigation.navigate('JobEditor', { jobId, focus: item.field }),
    company: () => navigation.navigate('Company', { focus: item.field }),
    wording: () =>
      navigation.navigate('Wording', { jurisdiction: draft.wording }),
    user: () => navigation.navigate('Users'),
    profile: () =>
      navigation.navigate('Profile', { userId, focus: item.field }),
    mailing: () => navigation.navigate('Mailings', { jobId }),
    attempt: () => correct(item),
    photo: () => setLostPhotoId(item.field),
    office: undefined,
  });

  const whereText = (place: MissingPlace) =>
    t(
      `proofs.missing.place.${place === 'profile' && isSigner ? 'ownProfile' : place}`,
      { name: userName }
    );

  return (
    <Section title={t('proofs.missing.title')}>
      <View className="border-t border-line">
        {draft.missing.map((item, index) => {
          const place = placeOfMissing(item.source, reader);
          return (
            <ListRow
              key={`${index} ${item.message}`}
              title={item.message}
              lines={place ? [whereText(place)] : []}
              trailing={
                reading.isPending &&
                reading.variables === item && <Spinner isInline />
              }
              onPress={place ? openers(item)[place] : undefined}
            />
          );
        })}
      </View>
      {reading.error && (
        <Banner
          variant="danger"
          title={t('proofs.missing.notOpened')}
          detail={failureText(reading.error)}
        />
      )}
      {lostPhotoId && (
        <LostPhotoDialog
          jobId={jobId}
          photoId={lostPhotoId}
          onRecorded={onChanged}
          onClose={() => setLostPhotoId(undefined)}
        />
      )}
    </Section>
  );
}
