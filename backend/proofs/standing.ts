// Where each of a job's proofs stands: what it would say now, and what was signed.
import {
  type AwaitedReason,
  PROOF_KINDS,
  type ProofKey,
  closesJob,
} from '@psf/core';

import { listChanges } from './changes';
import { type JobRecord, type ProofFacts, factsOf } from './facts';
import type { StoredProof } from './queries';

export interface ProofStanding extends ProofKey {
  facts: ProofFacts | null;
  /** Oldest first. */
  versions: StoredProof[];
  /** How the facts differ from those last signed, in sentences. */
  changes: string[];
  awaited: AwaitedReason | null;
}

const WITHDRAWN =
  'The record no longer has the attempts that it swears to. They were voided, moved, or corrected to another outcome.';

const changesSince = (signed: ProofFacts, facts: ProofFacts | null) =>
  facts ? listChanges(signed, facts).map(({ shown }) => shown) : [WITHDRAWN];

/**
 * The office needs a proof of each service that closes the job. It needs the
 * other visits if the job failed, or if a substitute or posting rests on them.
 */
function isNeeded({ job, attempts }: JobRecord, { userId, kind }: ProofKey) {
  if (job.proofCheck === null) return false;
  if (job.status === 'nonserved') return kind === 'diligence';
  if (job.status !== 'served') return false;
  const closingIds = job.standingAttempts.filter(closesJob).map(({ id }) => id);
  const services = attempts.filter(({ id }) => closingIds.includes(id));
  const hasServed = services.some((service) => service.userId === userId);
  if (kind === 'service') return hasServed;
  return !hasServed && services.every(({ outcome }) => outcome !== 'personal');
}

/** Takes all of the job's signed proofs. */
export function standingOfProof(
  record: JobRecord,
  signed: StoredProof[],
  key: ProofKey
): ProofStanding {
  const facts = factsOf(record, key);
  const versions = signed.filter(
    ({ userId, kind }) => userId === key.userId && kind === key.kind
  );
  const last = versions.at(-1);
  const changes = last ? changesSince(last.facts, facts) : [];
  let awaited: AwaitedReason | null = null;
  if (changes.length > 0) awaited = facts ? 'outdated' : 'withdrawn';
  else if (!last && facts && isNeeded(record, key)) awaited = 'unsigned';
  return { ...key, facts, versions, changes, awaited };
}

export const exists = ({ facts, versions }: ProofStanding) =>
  facts !== null || versions.length > 0;

/** Proofs of service first, and within a kind the first to visit. */
export function listStandings(record: JobRecord, signed: StoredProof[]) {
  const userIds = new Set(
    [...record.attempts, ...signed].map((it) => it.userId)
  );
  const jobId = record.job.id;
  return PROOF_KINDS.flatMap((kind) =>
    [...userIds].map((userId) =>
      standingOfProof(record, signed, { jobId, userId, kind })
    )
  ).filter(exists);
}
