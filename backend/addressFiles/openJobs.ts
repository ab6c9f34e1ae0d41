// Goes through the open jobs, and finds those with only a ZIP centre for a pin.
import { setImmediate as nextTurn } from 'node:timers/promises';

import type { Address, Job, Pin } from '@psf/core';

import type { Db } from '../db';
import { hasSeqIn } from '../db/portable';

const JOBS_PER_READ = 500;

export const isZipPin = ({ pinSource }: Pin) => pinSource === 'zip';

async function listOpenSeqs(db: Db, afterSeq: number) {
  const rows = await db
    .selectFrom('jobList')
    .select('seq')
    .where('status', '=', 'open')
    .where('seq', '>', afterSeq)
    .orderBy('seq')
    .limit(JOBS_PER_READ)
    .execute();
  return rows.map(({ seq }) => seq);
}

async function readZipPins(db: Db, seqs: number[]) {
  const rows = await db
    .selectFrom('jobs')
    .select(['seq', 'id', 'otherAddresses', 'lat', 'lon', 'pinSource'])
    .select(['addressLine', 'city', 'state', 'postcode', 'county'])
    .where(hasSeqIn(db, seqs))
    .orderBy('seq')
    .execute();
  return rows.flatMap(({ seq, id, otherAddresses, ...main }) => {
    const all: (Address & Pin & Pick<Job, 'county'>)[] = [
      main,
      ...JSON.parse(otherAddresses),
    ];
    const addresses = all.filter(isZipPin);
    return addresses.length > 0 ? { seq, id, addresses } : [];
  });
}

/** In order of creation, with a turn for other requests between batches. */
export async function* openJobSeqs(db: Db, afterSeq = 0) {
  let seqs = await listOpenSeqs(db, afterSeq);
  while (seqs.length > 0) {
    yield seqs;
    await nextTurn();
    seqs = await listOpenSeqs(db, Math.max(...seqs));
  }
}

export async function* jobsWithZipPins(db: Db, afterSeq = 0) {
  for await (const seqs of openJobSeqs(db, afterSeq)) {
    yield* await readZipPins(db, seqs);
  }
}
