// A new job that does not start from a blank form.
import { type Job, sameWords } from '@psf/core';

import { isSameBuilding } from '@/lib/attempts/addressProposal';

import { type AddressValues, OPENED_MAIN } from './addressForm';
import { type JobValues, jobValuesOf } from './jobForm';
import { addressOf } from './jobPin';

export type JobStart = Partial<JobValues>;

/** A stack of papers mostly comes from one client and court, for one server. */
export function nextJobAfter(job: Job): JobStart {
  const { clientId, court, jurisdiction, assignedUserId } = jobValuesOf(job);
  return { clientId, court, jurisdiction, assignedUserId };
}

/**
 * Another recipient on a job's case. Their name, instructions and other addresses
 * are their own. People who are sued together often share the main address, so it
 * is offered, with the hazard that is there, unless it was ruled out.
 */
export function copyOfJob(job: Job, today: string): JobStart {
  const values = jobValuesOf(job);
  const { caseNumber, plaintiff, defendant, clientReference } = values;
  const { documents, isRush, dueDate, hazard, addresses } = values;
  return {
    ...nextJobAfter(job),
    ...{ caseNumber, plaintiff, defendant, clientReference, documents, isRush },
    ...(dueDate >= today && { dueDate }),
    ...(!job.isRuledOut && { hazard, addresses: addresses.slice(0, 1) }),
  };
}

const OF_THE_PLACE = ['county', 'coordinates', 'timeZone'] as const;

const isSameSite = (now: AddressValues, copied: AddressValues) =>
  sameWords(now.city, copied.city) &&
  now.state === copied.state &&
  (now.addressLine === copied.addressLine ||
    isSameBuilding(addressOf(now), copied));

/**
 * Once the copied address has given way to another building, blanks for the fields
 * that came with it and were not edited. Until then, null.
 */
export function leftAtCopiedAddress(values: JobValues, start: JobStart) {
  const [copied] = start.addresses ?? [];
  const index = values.addresses.findIndex(
    (it) => it.addressId === OPENED_MAIN
  );
  const now = values.addresses[index];
  if (!copied || (now && isSameSite(now, copied))) return null;
  const fields = OF_THE_PLACE.filter((field) => now?.[field] === copied[field])
    .map((field) => `addresses.${index}.${field}`)
    .concat(values.hazard === start.hazard ? 'hazard' : []);
  return Object.fromEntries(fields.map((field) => [field, '']));
}
