import type { Generated } from 'kysely';

import type { AwaitedReason, ProofKey } from '@psf/core';

/** Signed proofs. A row never changes, and its PDF is stored before it. */
export interface ProofsTable extends ProofKey {
  /** The order of signing. */
  seq: Generated<number>;
  id: string;
  /** Of the PDF. */
  sha256: string;
  /** The rest of the signing, as JSON. */
  record: string;
  /** The `ProofFacts` that it swears to, as JSON. */
  facts: string;
  /** Its `ProofDocument`, as JSON. */
  document: string;
}

/** Worked out from the other tables, so that a list of them is one query. */
export interface AwaitedProofsTable extends ProofKey {
  reason: AwaitedReason;
  since: number;
}

export interface ProofTables {
  proofs: ProofsTable;
  awaitedProofs: AwaitedProofsTable;
  /** The company's details, and its changes to each wording, as JSON. */
  settings: { name: string; record: string };
  /** Apart from `users`, so that no reply can carry one by mistake. */
  profiles: { userId: string; record: string };
}
