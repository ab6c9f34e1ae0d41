import {
  type AttemptAddress,
  type Job,
  type JobVisit,
  type Rule,
  addressesOf,
  sameAddress,
  snapshotOfAddress,
} from '@psf/core';

import type { DoorAddress } from '@/lib/session/jobStanding';

import type { ListedAddress } from './addressProposal';

/** What the phone knows of an open form's job, unsent attempts included. */
export interface KnownJob {
  job: Job;
  rules: readonly Rule[];
  visits: readonly JobVisit[];
  doorAddresses: readonly DoorAddress[];
}

const listedAs =
  (status: ListedAddress['status']) =>
  (address: Parameters<typeof snapshotOfAddress>[0]): ListedAddress => ({
    ...snapshotOfAddress(address),
    status,
  });

/**
 * Each address once, in an order that no fix changes. `remembered` are those that
 * the form has held, which stay on offer after the job has lost them.
 */
export function listAddresses(
  known: Pick<KnownJob, 'job' | 'doorAddresses'> | undefined,
  remembered: readonly AttemptAddress[]
) {
  const onJob = known ? addressesOf(known.job) : [];
  const all = [
    ...onJob.filter((it) => !it.isRuledOut).map(listedAs('toTry')),
    ...(known?.doorAddresses ?? []).map((it): ListedAddress => ({
      ...it,
      status: 'unsent',
    })),
    ...onJob.filter((it) => it.isRuledOut).map(listedAs('ruledOut')),
    ...remembered.map(listedAs(known ? 'removed' : 'toTry')),
  ];
  return all.filter(
    (address, at) => all.findIndex((it) => sameAddress(it, address)) === at
  );
}
