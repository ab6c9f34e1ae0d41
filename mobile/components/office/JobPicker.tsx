import { type ReactNode, useState } from 'react';

import type { UseQueryResult } from '@tanstack/react-query';

import { useTranslation } from 'react-i18next';

import { type Job, addressText } from '@psf/core';

import { StatusTag } from '@/components/jobs/StatusTag';
import { ListRow } from '@/components/ui/ListRow';
import { SearchBox } from '@/components/ui/SearchBox';
import { useOfficeJobs } from '@/lib/hooks/office/useOfficeJobs';
import { caseNumberText } from '@/lib/jobs/jobText';
import { likelyFirst } from '@/lib/office/unmatched';

import { NextPageButton } from './NextPageButton';
import { OfficeList } from './OfficeList';

interface JobPickerProps {
  /** Drawn above the search box. */
  header?: ReactNode;
  /** Jobs to list ahead of the rest. */
  likely?: UseQueryResult<Job[]>;
  /** Tags after a job's status. */
  tagsOf?: (job: Job) => ReactNode;
  canChoose: (job: Job) => boolean;
  onChoose: (job: Job) => void;
  offlineMessage: string;
  emptyDetail: string;
}

/** Finds one of the company's jobs, in a `Screen` with `isList`. */
export function JobPicker({
  header,
  likely,
  tagsOf,
  canChoose,
  onChoose,
  ...messages
}: JobPickerProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const found = useOfficeJobs({ q: search });
  // No row shows before the likely ones, which would push it from under a thumb.
  const isWaiting = likely !== undefined && !likely.data;
  return (
    <OfficeList
      query={isWaiting ? likely : found}
      rows={
        isWaiting
          ? []
          : likelyFirst(likely?.data ?? [], found.jobs, search.trim() !== '')
      }
      header={
        <>
          {header}
          <SearchBox
            label={t('jobs.search')}
            placeholder={t('jobs.searchPlaceholder')}
            value={search}
            onChangeText={setSearch}
          />
        </>
      }
      renderRow={(job) => (
        <ListRow
          title={job.recipientName}
          lines={[
            addressText(job),
            `${caseNumberText(job.caseNumber)} · ${job.clientName}`,
          ]}
          onPress={canChoose(job) ? () => onChoose(job) : undefined}
        >
          <StatusTag status={job.status} />
          {tagsOf?.(job)}
        </ListRow>
      )}
      emptyMessage={t('unmatched.file.noJobs')}
      footer={
        <NextPageButton
          label={t('unmatched.file.more')}
          query={found}
        />
      }
      {...messages}
    />
  );
}
