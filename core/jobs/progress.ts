// All that a job says about its attempts is worked out here.
import { addDays, format, parseISO } from 'date-fns';

import type { Outcome } from '../common/outcomes';
import type { Point } from '../geography/distance';
import type { Address, AddressFields, JobAddress, Pin } from './address';
import { type JobAddresses, findAddress, mainAddressOf } from './addresses';
import { findMendedAddress } from './formerAddress';
import type { JobProgress, JobStatus, JobVisit } from './job';

interface AddressMarks extends Pick<
  AddressFields,
  'addressKind' | 'isRuledOut'
> {
  /** One that was typed at the door, and never joined the job, has none. */
  pin: Pin;
}

/** What a job needs of an attempt that is on it and not void, as amended. */
export interface StandingAttempt {
  id: string;
  outcome: Outcome;
  isWrongAddress: boolean;
  /** As the clocks read at the door. */
  attemptedAt: string;
  /** As the job last had it, or else as recorded. Null if neither is known. */
  address: (Address & Partial<AddressMarks>) | null;
  /** Where the server stood, if a good GPS fix says so. */
  fix?: Point | null;
  mailWithinDays: number | null;
  /** A service after which the office reopened the job. */
  isSetAside?: boolean;
  /** The job's version at that reopening, which tells it from earlier ones. */
  setAsideIn?: number;
}

export interface JobFacts {
  /** The office's last word on the job. */
  decision: Exclude<JobStatus, 'served'>;
  standingAttempts: StandingAttempt[];
  /** The date of the latest mailing that is not void. */
  lastMailedOn: string | null;
}

export const isService = ({ outcome }: { outcome: Outcome }) =>
  outcome !== 'nonservice';

export const closesJob = (attempt: StandingAttempt) =>
  isService(attempt) && !attempt.isSetAside;

/** A cancelled job stays cancelled, so that the office sees the conflict. */
export const jobStatusOf = ({
  decision,
  standingAttempts,
}: Omit<JobFacts, 'lastMailedOn'>): JobStatus =>
  decision !== 'cancelled' && standingAttempts.some(closesJob)
    ? 'served'
    : decision;

export const earliestFirst = (
  a: { attemptedAt: string },
  b: { attemptedAt: string }
) => Date.parse(a.attemptedAt) - Date.parse(b.attemptedAt);

/** Whole ids would be two fifths of a phone's download of its jobs. */
export const visitRefOf = ({ id }: { id: string }) => id.slice(-8);

export const isVisitOf = (visit: JobVisit, attempt: { id: string }) =>
  visit.ref === visitRefOf(attempt);

/** What a visit counts as. Null if the office has removed or replaced its door. */
function placeOf(
  job: JobAddresses,
  { address, fix }: StandingAttempt
): Partial<JobAddress> | null {
  const onJob = address ? findAddress(job, address) : mainAddressOf(job);
  if (onJob) return onJob;
  if (!address?.pin || address.isRuledOut) return address;
  return findMendedAddress(job, { ...address, pin: address.pin }, fix) ?? null;
}

/** An address that the office has ruled out is a wrong address too. */
export function visitsOf(job: JobAddresses, attempts: StandingAttempt[]) {
  return attempts
    .filter((attempt) => !isService(attempt) && !attempt.isWrongAddress)
    .flatMap((attempt): JobVisit[] => {
      const place = placeOf(job, attempt);
      if (!place || place.isRuledOut) return [];
      return [
        {
          ref: visitRefOf(attempt),
          attemptedAt: attempt.attemptedAt,
          addressId: place.id,
          addressKind: place.addressKind ?? 'other',
        },
      ];
    })
    .sort(earliestFirst);
}

/** A mailing counts for a service of the same day or earlier. */
export function mailingDueDateOf(
  attempts: StandingAttempt[],
  lastMailedOn: string | null
) {
  const dueDates = attempts.filter(closesJob).flatMap((service) => {
    const day = service.attemptedAt.slice(0, 10);
    const isMailed = lastMailedOn !== null && lastMailedOn >= day;
    if (service.mailWithinDays === null || isMailed) return [];
    return format(addDays(parseISO(day), service.mailWithinDays), 'yyyy-MM-dd');
  });
  return dueDates.sort()[0] ?? null;
}

export function progressOf(
  job: JobAddresses & JobFacts
): Required<Omit<JobProgress, 'version' | 'hasAttempts'>> {
  const { standingAttempts, lastMailedOn } = job;
  const status = jobStatusOf(job);
  return {
    status,
    attemptCount: standingAttempts.length,
    visits: visitsOf(job, standingAttempts),
    mailingDueDate:
      status === 'served'
        ? mailingDueDateOf(standingAttempts, lastMailedOn)
        : null,
    isServiceSetAside:
      standingAttempts.some(isService) && !standingAttempts.some(closesJob),
  };
}
