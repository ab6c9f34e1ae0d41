import { useState } from 'react';

import { useTranslation } from 'react-i18next';

import { HazardBanner } from '@/components/sync/HazardBanner';
import { RulesWaitingBanner } from '@/components/sync/SyncBanners';
import { Banner } from '@/components/ui/Banner';
import type { JobView } from '@/lib/hooks/useJobView';

import { JobChangesBanner } from './JobChangesBanner';
import { JobWarnings } from './JobWarnings';
import { type ScrollRef, useScrollToNews } from './useScrollToNews';

interface JobNoticesProps {
  view: JobView;
  wasOnPhone: boolean;
  scroll: ScrollRef;
}

/** The banners at the head of a job: its hazard, and what has changed. */
export function JobNotices({ view, wasOnPhone, scroll }: JobNoticesProps) {
  const { t } = useTranslation();
  const { job, isRemote, places, rules } = view;
  const { hazard } = view.standing;
  const [knownHazard] = useState(hazard);
  useScrollToNews(hazard === knownHazard ? null : hazard, scroll);
  return (
    <>
      <HazardBanner hazard={hazard} />
      {isRemote && wasOnPhone && <Banner title={t('jobs.closure.departed')} />}
      <JobWarnings
        job={job}
        places={places}
        rules={rules}
        scroll={scroll}
      />
      {!isRemote && (
        <JobChangesBanner
          job={job}
          scroll={scroll}
        />
      )}
      {!isRemote && <RulesWaitingBanner />}
    </>
  );
}
