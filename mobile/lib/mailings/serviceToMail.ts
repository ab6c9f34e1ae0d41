import {
  type Address,
  type Attempt,
  type Job,
  applyAmendments,
  earliestFirst,
  isService,
  toStandingAttempt,
} from '@psf/core';

export interface ServiceToMail {
  /** At the door. A mailing counts from this day. */
  day: string;
  /** Null if the attempt recorded none. */
  address: Address | null;
}

/** The last standing service that needs a mailing, or else the last of any. */
export function serviceToMail(
  job: Pick<Job, 'id' | 'zoneOffsets'>,
  attempts: readonly Attempt[]
): ServiceToMail | null {
  const services = attempts
    .map(applyAmendments)
    .filter((it) => isService(it) && !it.isVoid && it.jobId === job.id)
    .map((it) => toStandingAttempt(it, it.basis?.rules ?? [], job.zoneOffsets))
    .sort(earliestFirst);
  const service =
    services.findLast((it) => it.mailWithinDays !== null) ?? services.at(-1);
  if (!service) return null;
  return { day: service.attemptedAt.slice(0, 10), address: service.address };
}

export const isBeforeService = (date: string, service: ServiceToMail | null) =>
  service !== null && date !== '' && date < service.day;
