import type { Kysely } from 'kysely';

import { hasSeqIn } from './portable';
import type { Tables } from './tables';

/** For work that needs nothing of the jobs but that they stay as they are. */
export const holdJobs = (trx: Kysely<Tables>, seqs: number[]) =>
  trx
    .selectFrom('jobs')
    .select('seq')
    .where(hasSeqIn(trx, seqs))
    .orderBy('seq')
    .forUpdate()
    .execute();
