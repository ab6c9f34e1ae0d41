// Looks open jobs' ZIP-centre pins up again. It goes in steps, so that no request
// is long, and a renewal that is cut short goes on from where it stopped.
import { setImmediate as nextTurn } from 'node:timers/promises';

import { type Pin, type RenewalStep, type User, addressText } from '@psf/core';

import { type Db, inTransaction } from '../db';
import { inChunks } from '../db/chunks';
import { writeThenPause } from '../db/writeThenPause';
import { findPin } from '../geocoding';
import { nullIfInvalid } from '../http/errors';
import { decisionBy } from '../jobs/events';
import { lockStoredJobs } from '../jobs/queries';
import type { StoredJob } from '../jobs/rows';
import { type JobUpdate, saveJobs } from '../jobs/saveJob';
import { movePins } from './movePins';
import { isZipPin, jobsWithZipPins } from './openJobs';

const PINS_PER_STEP = 200;
const JOBS_PER_WRITE = 20;

type Author = Pick<User, 'id' | 'name'>;
/** By an address's exact words, so that one that is edited meanwhile is left alone. */
type BetterPins = Map<string, Pin>;

async function findBetterPins(db: Db, cursor?: string) {
  const step: RenewalStep = { checked: 0, improved: 0, nextCursor: null };
  const pins: BetterPins = new Map();
  const jobIds = new Set<string>();
  for await (const job of jobsWithZipPins(db, Number(cursor ?? 0))) {
    for (const address of job.addresses) {
      step.checked += 1;
      const pin = await nullIfInvalid(() => findPin(db, address));
      await nextTurn();
      if (!pin || isZipPin(pin)) continue;
      step.improved += 1;
      pins.set(addressText(address), pin);
      jobIds.add(job.id);
    }
    if (step.checked >= PINS_PER_STEP) {
      step.nextCursor = String(job.seq);
      break;
    }
  }
  return { step, pins, jobIds: [...jobIds] };
}

async function savePins(trx: Db, by: Author, ids: string[], pins: BetterPins) {
  const updates: [StoredJob, JobUpdate][] = [];
  let count = 0;
  for (const job of await lockStoredJobs(trx, ids)) {
    if (job.status !== 'open') continue;
    const { fields, moved } = await movePins(trx, job, (address) =>
      isZipPin(address) ? pins.get(addressText(address)) : undefined
    );
    if (moved > 0) updates.push([job, { fields }]);
    count += moved;
  }
  if (count > 0) await saveJobs(trx, decisionBy(by), updates);
  return count;
}

export const previewRenewal = async (db: Db, cursor?: string) =>
  (await findBetterPins(db, cursor)).step;

export async function renewPins(db: Db, by: Author, cursor?: string) {
  const { step, pins, jobIds } = await findBetterPins(db, cursor);
  let improved = 0;
  for (const ids of inChunks(jobIds, JOBS_PER_WRITE)) {
    improved += await writeThenPause(() =>
      inTransaction(db, (trx) => savePins(trx, by, ids, pins))
    );
  }
  return { ...step, improved };
}
