import { useState } from 'react';

import { useTranslation } from 'react-i18next';

import { type Job, addressText } from '@psf/core';

import { Banner } from '@/components/ui/Banner';
import { useOfficeJob } from '@/lib/hooks/office/useOfficeJobs';
import {
  changesTitle,
  findJobChanges,
  isOnlyBetterPin,
} from '@/lib/jobs/jobChanges';
import { atFormerMain, droppedAddresses } from '@/lib/jobs/jobPlaces';

import { type ScrollRef, useScrollToNews } from './useScrollToNews';

interface JobChangesBannerProps {
  job: Job;
  scroll: ScrollRef;
}

/** Says what the office has changed since the screen opened. */
export function JobChangesBanner({ job, scroll }: JobChangesBannerProps) {
  const { t } = useTranslation();
  const [opened] = useState(job);
  // What a coordinator saw or saved on an office screen is not news to them.
  const edited = useOfficeJob(job.id, false).data;
  const known = edited && edited.version > opened.version ? edited : opened;
  const isKnown =
    known === job || (known === edited && job.version <= known.version);
  const changes = isKnown
    ? []
    : findJobChanges(known, atFormerMain(known, job));
  const dropped = isKnown ? [] : droppedAddresses(known, job).map(addressText);
  useScrollToNews(
    [...changes.map(({ after }) => after), ...dropped].join(),
    scroll
  );
  if (changes.length + dropped.length === 0) return null;
  const lines = changes.map(({ detail, before }) =>
    t('jobs.detail.was', {
      label: t(`attempts.resume.changes.label.${detail}`),
      value: before.replaceAll('\n', ', ') || t('attempts.resume.changes.none'),
    })
  );
  const isGoodNews = isOnlyBetterPin(changes) && dropped.length === 0;
  return (
    <Banner
      variant={isGoodNews ? 'plain' : 'danger'}
      icon={isGoodNews ? 'tick' : 'warning'}
      title={changesTitle(changes)}
      detail={[
        ...lines,
        ...dropped.map((address) => t('jobs.address.dropped', { address })),
      ].join('\n')}
    />
  );
}
