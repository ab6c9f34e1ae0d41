import type { Db } from '../db';
import { inChunks } from '../db/chunks';
import { timeZoneAt } from '../geocoding';
import { listPinsWithoutZone, saveMissingZone } from './queries';

const JOBS_PER_READ = 50_000;
const JOBS_PER_UPDATE = 2000;

/** Gives older jobs the zones of their pins. If stopped, it resumes next time. */
export async function fillTimeZones(db: Db) {
  let pins;
  do {
    pins = await listPinsWithoutZone(db, JOBS_PER_READ);
    const seqsByZone: Record<string, number[]> = {};
    // From south to north, so that each tile of the zone map is read once.
    for (const pin of pins.sort((a, b) => a.lat - b.lat)) {
      (seqsByZone[timeZoneAt(pin)] ??= []).push(pin.seq);
    }
    for (const [timeZone, seqs] of Object.entries(seqsByZone)) {
      // In the table's order, so that each update rewrites few pages.
      seqs.sort((a, b) => a - b);
      for (const chunk of inChunks(seqs, JOBS_PER_UPDATE)) {
        await saveMissingZone(db, chunk, timeZone);
      }
    }
  } while (pins.length === JOBS_PER_READ);
}
