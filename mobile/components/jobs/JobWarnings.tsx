import { useTranslation } from 'react-i18next';

import { type Rule, rulesInScope, weekdayOf } from '@psf/core';

import { Banner } from '@/components/ui/Banner';
import { useToday } from '@/hooks/useToday';
import { requirementSource } from '@/lib/attempts/wording';
import { noServiceRequirementOn } from '@/lib/jobs/summarizeRules';
import type { PhoneJob } from '@/lib/session/jobList';
import { weekdayName } from '@/lib/utils/timeText';

interface JobWarningsProps {
  job: PhoneJob;
  rules: readonly Rule[];
}

/** What a server should know before knocking. */
export function JobWarnings({ job, rules }: JobWarningsProps) {
  const { t } = useTranslation();
  const ban = noServiceRequirementOn(
    rulesInScope(rules, job),
    weekdayOf(useToday(job.zoneOffsets))
  );
  if (job.isNoLongerAssigned) {
    return (
      <Banner
        title={t('jobs.detail.departed')}
        detail={t('jobs.detail.departedDetail')}
      />
    );
  }
  if (job.status === 'cancelled' || job.status === 'nonserved') {
    return (
      <Banner
        title={t('jobs.detail.closed')}
        detail={t('jobs.detail.closedDetail')}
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
