import { useTranslation } from 'react-i18next';

import { type JobVisit, type ZoneOffsets, weekdayOf } from '@psf/core';

import { LabeledValue } from '@/components/ui/LabeledValue';
import { zoneIfItAgrees } from '@/lib/jobs/jobText';
import { recordedTime, weekdayName } from '@/lib/utils/timeText';

interface VisitTimesProps {
  visits: readonly JobVisit[];
  zone: ZoneOffsets;
  label?: 'visits' | 'formerVisits';
}

/** With their weekdays, from which a server plans the next. */
export function VisitTimes({
  visits,
  zone,
  label = 'visits',
}: VisitTimesProps) {
  const { t } = useTranslation();
  if (visits.length === 0) return null;
  const times = visits.map(({ attemptedAt }) => {
    const day = weekdayName(weekdayOf(attemptedAt));
    return `${day}, ${recordedTime(attemptedAt, 'shortDatetime', zoneIfItAgrees(attemptedAt, zone))}`;
  });
  return (
    <LabeledValue
      label={t(`jobs.address.${label}`, { count: visits.length })}
      value={times.join('\n')}
    />
  );
}
