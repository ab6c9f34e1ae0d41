import type { Db } from '../db';
import { inChunks } from '../db/chunks';
import { timeZoneAt } from '../geocoding';
import { listPinsWithoutZone, saveMissingZone } from './queries';

const JOBS_PER_READ = 20_000;
const JOBS_PER_UPDATE = 1000;

/** Gives older jobs the zones of their pins. If stopped, it resumes next time. */
export async function fillTimeZones(db: Db) {
  const seqsByZone: Record<string, number[]> = {};
  let pins = await listPinsWithoutZone(db, JOBS_PER_READ);
  while (pins.length > 0) {
    for (const pin of pins) (seqsByZone[timeZoneAt(pin)] ??= []).push(pin.seq);
    pins = await listPinsWithoutZone(db, JOBS_PER_READ, pins.at(-1));
  }
  for (const [timeZone, seqs] of Object.entries(seqsByZone)) {
    // In the table's order, so that each update rewrites few pages.
    seqs.sort((a, b) => a - b);
    for (const chunk of inChunks(seqs, JOBS_PER_UPDATE)) {
      await saveMissingZone(db, chunk, timeZone);
    }
  }
}
