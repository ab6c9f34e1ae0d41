import { useState } from 'react';

import { useTranslation } from 'react-i18next';

import type { Rule } from '@psf/core';

import { Banner } from '@/components/ui/Banner';
import { useTodayAtEach } from '@/hooks/useToday';
import { useJobClosure } from '@/lib/hooks/useJobClosure';
import { type JobPlace, placesToTry } from '@/lib/jobs/jobPlaces';
import { noServiceWarning } from '@/lib/jobs/placeRules';
import type { PhoneJob } from '@/lib/session/jobList';

import { type ScrollRef, useScrollToNews } from './useScrollToNews';

interface JobWarningsProps {
  job: PhoneJob;
  places: JobPlace[];
  rules: readonly Rule[];
  scroll: ScrollRef;
}

/** What a server should know before knocking. */
export function JobWarnings({ job, places, rules, scroll }: JobWarningsProps) {
  const { t } = useTranslation();
  const toTry = placesToTry(places);
  const todays = useTodayAtEach(toTry.map((it) => it.address.zoneOffsets));
  const closure = useJobClosure(job.id, job);
  const [knownClosure, setKnownClosure] = useState(closure);
  // Once the job is reopened, closing it again is news.
  if (knownClosure && !closure) setKnownClosure(null);
  const isNews = closure !== knownClosure;
  useScrollToNews(isNews ? closure : null, scroll);
  // For a job that was opened as served, its ribbon says enough.
  if (closure && (isNews || closure !== 'served')) {
    return (
      <Banner
        variant={isNews ? 'danger' : 'warning'}
        title={t(`jobs.closure.${closure}`)}
        detail={t(
          closure === 'departed'
            ? 'jobs.detail.departedDetail'
            : 'jobs.detail.closedDetail'
        )}
      />
    );
  }
  if (job.status === 'served') return null;
  const noService = noServiceWarning(job, rules, toTry, todays);
  return (
    <>
      {job.isServiceSetAside && (
        <Banner
          variant="plain"
          title={t('jobs.detail.setAside')}
          detail={t('jobs.detail.setAsideDetail')}
        />
      )}
      {noService && <Banner {...noService} />}
    </>
  );
}
