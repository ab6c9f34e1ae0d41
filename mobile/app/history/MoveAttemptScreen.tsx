import { useState } from 'react';

import { useTranslation } from 'react-i18next';

import { type Job, applyAmendments } from '@psf/core';

import type { ScreenProps } from '@/app/routes';
import { MoveDialog } from '@/components/amendments/MoveDialog';
import { JobPicker } from '@/components/office/JobPicker';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { showConfirmation } from '@/components/ui/toast';
import { attemptHeading } from '@/lib/history/attemptView';
import { useAmendmentSender } from '@/lib/hooks/useAmendmentSender';
import { useJobDetail } from '@/lib/hooks/useJobDetail';

export default function MoveAttemptScreen({
  route: { params },
  navigation,
}: ScreenProps<'MoveAttempt'>) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Job>();
  // One id for the whole screen, so that a second choice cannot follow a lost reply.
  const sender = useAmendmentSender(params.original, () => {
    showConfirmation(t('amendments.move.done'));
    navigation.goBack();
  });
  const attempt = applyAmendments(sender.seen);
  const { job: presentJob } = useJobDetail(attempt.jobId);
  const isPresentJob = ({ id }: Job) => id === attempt.jobId;

  return (
    <Screen
      isList
      title={t('amendments.move.screen')}
      subtitle={attemptHeading(attempt, presentJob) || undefined}
    >
      <JobPicker
        tagsOf={(job) =>
          isPresentJob(job) && <Tag label={t('amendments.move.presentJob')} />
        }
        canChoose={(job) => !isPresentJob(job)}
        onChoose={setChosen}
        offlineMessage={t('amendments.move.offline')}
        emptyDetail={t('amendments.move.noJobs')}
      />
      {chosen && (
        <MoveDialog
          sender={sender}
          job={chosen}
          onClose={() => setChosen(undefined)}
          onSettled={navigation.goBack}
        />
      )}
    </Screen>
  );
}
