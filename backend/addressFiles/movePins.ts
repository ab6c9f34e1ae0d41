import { type JobAddress, type Pin, mainAddressOf } from '@psf/core';

import type { Db } from '../db';
import { timeZoneAt } from '../geocoding';
import type { JobFields, StoredJob } from '../jobs/rows';
import { withSignedProof } from './queries';

/** A signed proof tells times in the job's zone, so a new zone would outdate it. */
async function zoneAt(db: Db, job: StoredJob, address: JobAddress, pin: Pin) {
  if (address.timeZoneSource === 'manual') return address.timeZone;
  const zone = timeZoneAt(pin);
  const isHeld =
    zone !== address.timeZone &&
    (await withSignedProof(db, [job.id])).has(job.id);
  return isHeld ? address.timeZone : zone;
}

/** The fields that give each address the pin that `pinFor` has for it, if any. */
export async function movePins(
  db: Db,
  job: StoredJob,
  pinFor: (address: JobAddress) => Pin | undefined
) {
  let moved = 0;
  async function changeOf(address: JobAddress) {
    const pin = pinFor(address);
    if (!pin) return undefined;
    moved += 1;
    return { ...pin, timeZone: await zoneAt(db, job, address, pin) };
  }
  const fields: Partial<JobFields> = (await changeOf(mainAddressOf(job))) ?? {};
  for (const [index, other] of job.otherAddresses.entries()) {
    const change = await changeOf(other);
    if (!change) continue;
    const others = fields.otherAddresses ?? job.otherAddresses;
    fields.otherAddresses = others.with(index, { ...other, ...change });
  }
  return { fields, moved };
}
