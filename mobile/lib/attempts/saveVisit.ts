import {
  type Draft,
  basisOf,
  buildAttempt,
  completeCopy,
  copyVisit,
} from '@psf/core';

import type { Outbox } from '@/lib/outbox/types';

import { type OtherJob, isInDoubt } from './otherJobs';

const jobPartsOf = ({ job, address, rules, visits }: OtherJob) => ({
  jobId: job.id,
  basis: basisOf(job, rules, address),
  jobVisits: visits,
  addressSource:
    job.otherAddresses.length > 0 ? ('chosen' as const) : undefined,
});

function copyFor(other: OtherJob, source: Draft, randomId: () => string) {
  const copy = copyVisit(source, jobPartsOf(other), randomId);
  return (!isInDoubt(other) && completeCopy(copy, source)) || copy;
}

async function keepCopy(outbox: Outbox, source: Draft, copy: Draft) {
  for (const [at, { id }] of source.photos.entries()) {
    await outbox.copyPhoto(id, copy.photos[at]?.id ?? id);
  }
  await outbox.keepDraft(copy);
}

async function eraseCopy(outbox: Outbox, copy: Draft) {
  const isStored = outbox.snapshot().drafts.some(({ id }) => id === copy.id);
  if (isStored) return outbox.discardDraft(copy.id);
  for (const { id } of copy.photos) await outbox.dropPhoto(id);
}

/**
 * Saves an attempt, and the same visit for each of `others`. Resolves to the
 * number saved; a copy that must be confirmed stays a draft.
 *
 * Every copy is a stored draft before anything is saved. So after a kill each job
 * has its attempt or a draft of it, and saving the first again copies nothing twice.
 */
export async function saveVisit(
  draft: Draft,
  others: readonly OtherJob[],
  { outbox, randomId }: { outbox: Outbox; randomId(): string }
) {
  const copies = others.map((other) => copyFor(other, draft, randomId));
  try {
    for (const copy of copies) await keepCopy(outbox, draft, copy);
    await outbox.save(draft, buildAttempt(draft));
  } catch (error) {
    await Promise.allSettled(copies.map((copy) => eraseCopy(outbox, copy)));
    throw error;
  }

  const ready = copies.filter(({ outcome }) => outcome !== null);
  // One that cannot be stored stays a draft too, and its own form says why.
  const results = await Promise.allSettled(
    ready.map((copy) => outbox.save(copy, buildAttempt(copy)))
  );
  return 1 + results.filter(({ status }) => status === 'fulfilled').length;
}
