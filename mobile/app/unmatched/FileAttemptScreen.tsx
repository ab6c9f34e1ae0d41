import { useState } from 'react';

import { useIsFocused } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { Job } from '@psf/core';

import type { ScreenProps } from '@/app/routes';
import { StatusTag } from '@/components/jobs/StatusTag';
import { NextPageButton } from '@/components/office/NextPageButton';
import { OfficeList } from '@/components/office/OfficeList';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { Tag } from '@/components/ui/Tag';
import { DecisionBanner } from '@/components/unmatched/DecisionBanner';
import { FileDialog } from '@/components/unmatched/FileDialog';
import { attemptHeading } from '@/lib/history/attemptView';
import { useOfficeJobs } from '@/lib/hooks/office/useOfficeJobs';
import { useLikelyJobs, useUnmatched } from '@/lib/hooks/office/useUnmatched';
import { likelyFirst, matchLabels } from '@/lib/office/unmatched';
import { addressText } from '@/lib/utils/addressText';

export default function FileAttemptScreen({
  route: { params },
  navigation,
}: ScreenProps<'FileAttempt'>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<Job>();
  const unmatched = useUnmatched(params.unmatchedId, useIsFocused()).data;
  const likely = useLikelyJobs(params.unmatchedId);
  const found = useOfficeJobs({ q: search });
  const isWaiting = unmatched?.status === 'waiting';

  return (
    <Screen
      isList
      title={t('unmatched.file.action')}
      subtitle={(unmatched && attemptHeading(unmatched.attempt)) || undefined}
    >
      <OfficeList
        // No row shows before the likely ones, which would push it from under a thumb.
        query={likely.data ? found : likely}
        rows={
          likely.data
            ? likelyFirst(likely.data, found.jobs, search.trim() !== '')
            : []
        }
        header={
          <>
            {unmatched && <DecisionBanner unmatched={unmatched} />}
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
            lines={[addressText(job), `${job.caseNumber} · ${job.clientName}`]}
            onPress={isWaiting ? () => setChosen(job) : undefined}
          >
            <StatusTag status={job.status} />
            {unmatched &&
              matchLabels(unmatched, job).map((label) => (
                <Tag
                  key={label}
                  label={label}
                  variant="success"
                />
              ))}
          </ListRow>
        )}
        offlineMessage={t('unmatched.offline')}
        emptyMessage={t('unmatched.file.noJobs')}
        emptyDetail={t('unmatched.file.noJobsDetail')}
        footer={
          <NextPageButton
            label={t('unmatched.file.more')}
            query={found}
          />
        }
      />
      {unmatched && chosen && (
        <FileDialog
          unmatched={unmatched}
          job={chosen}
          onClose={() => setChosen(undefined)}
          onDone={() => navigation.popTo('Unmatched')}
        />
      )}
    </Screen>
  );
}
