import type { ReactNode } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { type JobVisit, addressText, pointOf } from '@psf/core';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useLocalAttempts } from '@/lib/hooks/useOutbox';
import { type JobPlace, visitsAt } from '@/lib/jobs/jobPlaces';
import { coordinatesText } from '@/lib/jobs/jobText';
import { addressKindText } from '@/lib/utils/addressText';

import { PinMap } from './PinMap';
import { VisitTimes } from './VisitTimes';
import { ZoneNote } from './ZoneNote';
import { useDirections } from './useDirections';

interface AddressCardProps {
  place: JobPlace;
  places: JobPlace[];
  /** What has happened there. */
  children: ReactNode;
}

export function AddressCard({ place, places, children }: AddressCardProps) {
  const { t } = useTranslation();
  const { address, origin, isRuledOut } = place;
  const directions = useDirections();
  const point = pointOf(address);
  const { pinSource, county } = address;
  const pin = point && pinSource && { ...point, pinSource };
  const pinText = pin
    ? `${t(`jobs.pin.${pin.pinSource}`)}\n${coordinatesText(pin)}`
    : t('jobs.address.noPin');
  return (
    <Card>
      <View className="flex-row flex-wrap gap-1.5">
        <Tag label={addressKindText(address.addressKind ?? 'other')} />
        {origin === 'main' && <Tag label={t('jobs.address.main')} />}
        {origin === 'unsent' && (
          <Tag
            label={t('jobs.address.unsent')}
            variant="warning"
          />
        )}
        {isRuledOut && (
          <Tag
            label={t('jobs.label.isRuledOut')}
            variant="danger"
          />
        )}
      </View>
      <View className="gap-1">
        <Text
          selectable
          variant="strong"
          tone={isRuledOut ? 'muted' : 'strong'}
        >
          {addressText(address)}
        </Text>
        <Text
          selectable
          variant="caption"
          tone="muted"
        >
          {county ? `${county}\n${pinText}` : pinText}
        </Text>
        <ZoneNote
          address={address}
          places={places}
        />
      </View>
      {children}
      {/* A map is heavy, so only the first address to try has one. */}
      {pin && place === places[0] && <PinMap pin={pin} />}
      <Button
        label={t('jobs.detail.directions')}
        spokenLabel={t('jobs.address.directions', {
          address: address.addressLine,
        })}
        icon="directions"
        variant={isRuledOut ? 'secondary' : 'outline'}
        size="small"
        className="self-start"
        onPress={() => directions.open(address)}
      />
      {directions.failure}
    </Card>
  );
}

interface AddressListProps {
  jobId: string;
  places: JobPlace[];
  visits: JobVisit[];
}

export function AddressList({ jobId, places, visits }: AddressListProps) {
  const local = useLocalAttempts(jobId);
  const { t } = useTranslation();
  return (
    <Section title={t('jobs.address.title')}>
      {places.map((place) => (
        <AddressCard
          key={place.key}
          place={place}
          places={places}
        >
          <VisitTimes
            visits={visitsAt(place, visits, local)}
            zone={place.address.zoneOffsets}
          />
        </AddressCard>
      ))}
    </Section>
  );
}
