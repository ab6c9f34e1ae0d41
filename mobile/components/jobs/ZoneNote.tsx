import { useState } from 'react';

import { useTranslation } from 'react-i18next';

import type { AttemptAddress } from '@psf/core';

import { Text } from '@/components/ui/Text';
import { type JobPlace, haveOtherClocks } from '@/lib/jobs/jobPlaces';
import { zoneLabel } from '@/lib/office/jobZone';

interface ZoneNoteProps {
  address: AttemptAddress;
  places: JobPlace[];
}

/** Names an address's time zone, unless all of the job's keep this device's time. */
export function ZoneNote({ address: { timeZone }, places }: ZoneNoteProps) {
  const { t } = useTranslation();
  const [now] = useState(Date.now);
  if (!timeZone || !haveOtherClocks(places, now)) return null;
  return (
    <Text
      variant="caption"
      tone="muted"
    >
      {t('jobs.address.zone', { zone: zoneLabel(timeZone) })}
    </Text>
  );
}
