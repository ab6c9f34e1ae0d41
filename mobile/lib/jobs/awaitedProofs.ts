// How the job screens order and word the proofs that await their user.
import { t } from 'i18next';

import { type AwaitedProof, type AwaitedReason, LIMITS } from '@psf/core';

/** A paper that was sworn to and is now wrong matters most. */
const URGENT_FIRST: readonly AwaitedReason[] = [
  'outdated',
  'withdrawn',
  'unsigned',
];

export const REASON_VARIANTS = {
  outdated: 'danger',
  withdrawn: 'warning',
  unsigned: 'plain',
} as const;

const withReason = (proofs: readonly AwaitedProof[], reason: AwaitedReason) =>
  proofs.filter((it) => it.reason === reason);

/** Leaves out a reason that only a later release knows. */
export const mostUrgentFirst = (proofs: readonly AwaitedProof[]) =>
  URGENT_FIRST.flatMap((reason) => withReason(proofs, reason));

/** A proof of service comes before a declaration of diligence. */
export function firstToSign(proofs: readonly AwaitedProof[]) {
  const toSign = proofs.filter(({ reason }) => reason !== 'withdrawn');
  return toSign.find(({ kind }) => kind === 'service') ?? toSign[0];
}

/** The backend sends only the newest, so older ones may be waiting too. */
export const isFullList = (proofs: readonly AwaitedProof[]) =>
  proofs.length >= LIMITS.awaitedProofs;

/** The Job List's row. Null if nothing awaits the user. */
export function awaitedSummary(proofs: readonly AwaitedProof[]) {
  const [mostUrgent] = mostUrgentFirst(proofs);
  if (!mostUrgent) return null;
  const outdated = withReason(proofs, 'outdated').length;
  const withdrawn = withReason(proofs, 'withdrawn').length;
  const count = outdated + withReason(proofs, 'unsigned').length;
  const toSign = isFullList(proofs) ? 'toSignOrMore' : 'toSign';
  const [title = '', ...details] = [
    count > 0 && t(`awaitedProofs.count.${toSign}`, { count }),
    outdated > 0 && t('awaitedProofs.count.outdated', { count: outdated }),
    withdrawn > 0 && t('awaitedProofs.count.withdrawn', { count: withdrawn }),
  ].flatMap((line) => line || []);
  return {
    title,
    detail: details.join('\n') || undefined,
    variant: REASON_VARIANTS[mostUrgent.reason],
  };
}
