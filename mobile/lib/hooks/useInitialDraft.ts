import { useEffect, useState } from 'react';

import {
  type Draft,
  type Job,
  type Rule,
  stampWithOffset,
  startDraft,
} from '@psf/core';

import { rulesForVisit } from '@/lib/attempts/doorAddress';
import type { InitialDraft } from '@/lib/attempts/initialDraft';
import { randomId } from '@/lib/services/ids/randomId';

import { useJob, useRules } from './useJobs';
import { useOutbox } from './useOutbox';

type InitialState =
  | InitialDraft
  | { mode: 'resumable'; draft: Draft }
  | { mode: 'loading' }
  | { mode: 'jobGone' }
  | { mode: 'locked' };

function blankForm(job: Job | undefined, rules: readonly Rule[]): InitialState {
  if (!job) return { mode: 'jobGone' };
  const start = { id: randomId(), createdAt: stampWithOffset(Date.now()) };
  return {
    mode: 'new',
    draft: startDraft(job, rulesForVisit(rules, job, job), start),
  };
}

/** Decides what New Attempt opens with: a blank form, a draft or an edit. */
export function useInitialDraft(target: { jobId: string; attemptId?: string }) {
  const { jobId, attemptId } = target;
  const outbox = useOutbox();
  const job = useJob(jobId);
  const rules = useRules();
  const [formKey, setFormKey] = useState(0);
  const [initial, setInitial] = useState<InitialState>(() => {
    if (attemptId !== undefined) return { mode: 'loading' };
    const draft = outbox.snapshot().drafts.find((it) => it.jobId === jobId);
    return draft ? { mode: 'resumable', draft } : blankForm(job, rules);
  });

  useEffect(() => {
    if (attemptId === undefined) return undefined;
    const saved = outbox.snapshot().attempts.find(({ id }) => id === attemptId);
    const flags = saved?.content?.body.flags ?? [];
    const isResumed = Boolean(saved?.unfinishedEdit);
    outbox.beginEdit(attemptId).then(
      (draft) => setInitial({ mode: 'edit', draft, flags, isResumed }),
      () => setInitial({ mode: 'locked' })
    );
    return () => void outbox.endEdit(attemptId);
  }, [outbox, attemptId]);

  function resume(draft: Draft) {
    // This stores a choice about a changed job. If it fails, the form's own
    // next write tries again, and says so.
    outbox.keepDraft(draft).catch(() => undefined);
    setInitial({ mode: 'resumed', draft });
  }

  return {
    initial,
    /** Changes when an open form must start again from `initial`. */
    formKey,
    jobClientName: job?.clientName,
    resume,
    reopen(draft: Draft | null) {
      if (draft) resume(draft);
      else setInitial(blankForm(job, rules));
      setFormKey(formKey + 1);
    },
    async discard(draft: Draft) {
      await outbox.discardDraft(draft.id);
      setInitial(blankForm(job, rules));
    },
  };
}
