// Moving a pin never changes its county, since outlines can be wrong, nor the
// zone of a job with a signed proof. This finds where either no longer fits.
import { type JobAddress, type PinDoubt, addressesOf } from '@psf/core';

import type { Db } from '../db';
import { suggestCounty, timeZoneAt } from '../geocoding';
import { notFound } from '../http/errors';
import { findStoredJob, listStoredJobs } from '../jobs/queries';
import type { StoredJob } from '../jobs/rows';
import { isZipPin, openJobSeqs } from './openJobs';
import { withSignedProof } from './queries';

function doubtsAt(address: JobAddress, isZoneHeld: boolean) {
  const { addressLine, timeZoneSource } = address;
  const likelyValues = {
    county: suggestCounty(address, address).likely,
    timeZone: isZoneHeld && timeZoneSource === 'pin' && timeZoneAt(address),
  };
  return (['county', 'timeZone'] as const).flatMap((field) => {
    const [stored, likely] = [address[field], likelyValues[field]];
    const isInDoubt = stored && likely && stored !== likely;
    return isInDoubt ? { addressLine, field, stored, likely } : [];
  });
}

async function doubtsOf(db: Db, jobs: StoredJob[]): Promise<PinDoubt[]> {
  const proved = await withSignedProof(
    db,
    jobs.map(({ id }) => id)
  );
  return jobs.flatMap((job) => {
    const { id: jobId, caseNumber, recipientName } = job;
    // A closed job's zone tells the time of no further attempt.
    const isZoneHeld = job.status === 'open' && proved.has(jobId);
    return addressesOf(job)
      .filter((address) => !isZipPin(address) && !address.isRuledOut)
      .flatMap((address) => doubtsAt(address, isZoneHeld))
      .map((doubt) => ({ jobId, caseNumber, recipientName, ...doubt }));
  });
}

/** Those of one job, or else of every open job. */
export async function listPinDoubts(db: Db, jobId?: string) {
  if (jobId) {
    const job = await findStoredJob(db, jobId);
    if (!job || job.status === 'deleted') throw notFound('job');
    return doubtsOf(db, [job]);
  }
  const doubts: PinDoubt[] = [];
  for await (const seqs of openJobSeqs(db)) {
    doubts.push(...(await doubtsOf(db, await listStoredJobs(db, seqs))));
  }
  return doubts;
}
