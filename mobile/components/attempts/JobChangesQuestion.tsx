import type { Draft } from '@psf/core';

import { useJob } from '@/lib/hooks/useJobs';

import { useAttemptContext, useAttemptState } from './AttemptContext';
import { JobChangesDialog } from './JobChangesDialog';

/** Opens the form again on this draft, or else blank. */
export type ReopenForm = (draft: Draft | null) => void;

interface JobChangesQuestionProps {
  onReopen: ReopenForm;
  onKeepOld: () => void;
  onDismiss: () => void;
}

/** Asks which details to record, when the job has changed under an open form. */
export function JobChangesQuestion({
  onReopen,
  onKeepOld,
  onDismiss,
}: JobChangesQuestionProps) {
  const { controller } = useAttemptContext();
  const draft = useAttemptState((state) => state.draft);
  const job = useJob(draft.jobId);
  if (!job) return null;

  function handleChoose(chosen: Draft) {
    if (chosen.declinedBasis) {
      controller.keepOldDetails(chosen.declinedBasis);
      onKeepOld();
    } else {
      onReopen(controller.getState().hasInput ? chosen : null);
    }
  }

  return (
    <JobChangesDialog
      draft={draft}
      job={job}
      onChoose={handleChoose}
      onDismiss={onDismiss}
    />
  );
}
