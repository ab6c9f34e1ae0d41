import { useState } from 'react';

import { useTranslation } from 'react-i18next';

import { type Rule, rulesInScope, weekdayOf } from '@psf/core';

import { Banner } from '@/components/ui/Banner';
import { useToday } from '@/hooks/useToday';
import { requirementSource } from '@/lib/attempts/wording';
import { useJobClosure } from '@/lib/hooks/useJobClosure';
import { noServiceRequirementOn } from '@/lib/jobs/summarizeRules';
import type { PhoneJob } from '@/lib/session/jobList';
import { weekdayName } from '@/lib/utils/timeText';

import { type ScrollRef, useScrollToNews } from './useScrollToNews';

interface JobWarningsProps {
  job: PhoneJob;
  rules: readonly Rule[];
  scroll: ScrollRef;
}

/** What a server should know before knocking. */
export function JobWarnings({ job, rules, scroll }: JobWarningsProps) {
  const { t } = useTranslation();
  const ban = noServiceRequirementOn(
    rulesInScope(rules, job),
    weekdayOf(useToday(job.zoneOffsets))
  );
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
  if (!ban || job.status === 'served') return null;
  return (
    <Banner
      title={t('jobs.detail.noServiceToday')}
      detail={t('jobs.detail.noServiceTodayDetail', {
        day: weekdayName(ban.value),
        source: requirementSource(ban, job.clientName),
      })}
    />
  );
}
