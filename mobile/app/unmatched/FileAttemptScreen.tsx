import { useState } from 'react';

import { useIsFocused } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { Job } from '@psf/core';

import type { ScreenProps } from '@/app/routes';
import { JobPicker } from '@/components/office/JobPicker';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { DecisionBanner } from '@/components/unmatched/DecisionBanner';
import { FileDialog } from '@/components/unmatched/FileDialog';
import { attemptHeading } from '@/lib/history/attemptView';
import { useLikelyJobs, useUnmatched } from '@/lib/hooks/office/useUnmatched';
import { matchLabels } from '@/lib/office/unmatched';

export default function FileAttemptScreen({
  route: { params },
  navigation,
}: ScreenProps<'FileAttempt'>) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Job>();
  const unmatched = useUnmatched(params.unmatchedId, useIsFocused()).data;
  const likely = useLikelyJobs(params.unmatchedId);
  const isWaiting = unmatched?.status === 'waiting';

  return (
    <Screen
      isList
      title={t('unmatched.file.action')}
      subtitle={(unmatched && attemptHeading(unmatched.attempt)) || undefined}
    >
      <JobPicker
        header={unmatched && <DecisionBanner unmatched={unmatched} />}
        likely={likely}
        tagsOf={(job) =>
          unmatched &&
          matchLabels(unmatched, job).map((label) => (
            <Tag
              key={label}
              label={label}
              variant="success"
            />
          ))
        }
        canChoose={() => isWaiting}
        onChoose={setChosen}
        offlineMessage={t('unmatched.offline')}
        emptyDetail={t('unmatched.file.noJobsDetail')}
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
