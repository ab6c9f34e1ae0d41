import { useEffect, useState } from 'react';

import {
  type Draft,
  type Job,
  type Rule,
  rulesInScope,
  stampWithOffset,
  startDraft,
} from '@psf/core';

import type { Opening } from '@/lib/attempts/attemptStore';
import { randomId } from '@/lib/services/ids/randomId';

import { useJob, useRules } from './useJobs';
import { useOutbox } from './useOutbox';

type Stage =
  | Opening
  | { as: 'offered'; draft: Draft }
  | { as: 'loading' }
  | { as: 'jobGone' }
  | { as: 'locked' };

function blankForm(job: Job | undefined, rules: readonly Rule[]): Stage {
  if (!job) return { as: 'jobGone' };
  const start = { id: randomId(), createdAt: stampWithOffset(Date.now()) };
  return { as: 'new', draft: startDraft(job, rulesInScope(rules, job), start) };
}

/** Decides what New Attempt opens with: a blank form, a draft or an edit. */
export function useAttemptOpening(target: {
  jobId: string;
  attemptId?: string;
}) {
  const { jobId, attemptId } = target;
  const outbox = useOutbox();
  const job = useJob(jobId);
  const rules = useRules();
  const [stage, setStage] = useState<Stage>(() => {
    if (attemptId !== undefined) return { as: 'loading' };
    const draft = outbox.snapshot().drafts.find((it) => it.jobId === jobId);
    return draft ? { as: 'offered', draft } : blankForm(job, rules);
  });

  useEffect(() => {
    if (attemptId === undefined) return undefined;
    outbox.beginEdit(attemptId).then(
      (draft) => {
        const saved = outbox
          .snapshot()
          .attempts.find((it) => it.id === draft.id);
        setStage({
          as: 'edit',
          draft,
          flags: saved?.content?.body.flags ?? [],
        });
      },
      () => setStage({ as: 'locked' })
    );
    return () => void outbox.endEdit(attemptId);
  }, [outbox, attemptId]);

  return {
    stage,
    clientName: job?.clientName,
    resume: (draft: Draft) => setStage({ as: 'resumed', draft }),
    async discard(draft: Draft) {
      await outbox.discardDraft(draft.id);
      setStage(blankForm(job, rules));
    },
  };
}
