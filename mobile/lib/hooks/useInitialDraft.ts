import { useEffect, useState } from 'react';

import {
  type Draft,
  type Job,
  type Rule,
  addressesOf,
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

export interface AttemptTarget {
  jobId: string;
  /** Edits this attempt, which has not been sent. */
  attemptId?: string;
  /** The address that a blank form starts on. Null is the job's main one. */
  addressId?: string | null;
  /** Opens the job's draft without asking first. */
  resumesDraft?: boolean;
}

function blankForm(
  job: Job | undefined,
  rules: readonly Rule[],
  addressId: AttemptTarget['addressId']
): InitialState {
  if (!job) return { mode: 'jobGone' };
  const addresses = addressesOf(job);
  const address = addresses.find(({ id }) => id === addressId);
  const draft = startDraft(
    job,
    rulesForVisit(rules, job, address ?? job),
    { id: randomId(), createdAt: stampWithOffset(Date.now()) },
    address
  );
  const isChosen = address && addresses.length > 1;
  return {
    mode: 'new',
    draft: isChosen ? { ...draft, addressSource: 'chosen' } : draft,
  };
}

/** Decides what New Attempt opens with: a blank form, a draft or an edit. */
export function useInitialDraft(target: AttemptTarget) {
  const { jobId, attemptId, addressId, resumesDraft } = target;
  const outbox = useOutbox();
  const job = useJob(jobId);
  const rules = useRules();
  const [formKey, setFormKey] = useState(0);
  const [initial, setInitial] = useState<InitialState>(() => {
    if (attemptId !== undefined) return { mode: 'loading' };
    const draft = outbox.snapshot().drafts.find((it) => it.jobId === jobId);
    if (!draft) return blankForm(job, rules, addressId);
    return resumesDraft
      ? { mode: 'resumed', draft }
      : { mode: 'resumable', draft };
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
      else setInitial(blankForm(job, rules, addressId));
      setFormKey(formKey + 1);
    },
    async discard(draft: Draft) {
      await outbox.discardDraft(draft.id);
      setInitial(blankForm(job, rules, addressId));
    },
  };
}
