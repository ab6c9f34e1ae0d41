// An unmatched attempt in words. Any part of it may be missing.
import { t } from 'i18next';

import {
  type Basis,
  type Job,
  LIMITS,
  type UnmatchedAttempt,
  addressText,
  addressesOf,
  agreementWith,
  distanceIfKnown,
  isService,
  pointOf,
  voidingInputSchema,
  withHazard,
} from '@psf/core';

import { outcomeText } from '@/lib/attempts/wording';
import { linesOf } from '@/lib/history/attemptSections';
import type { PartialView } from '@/lib/history/attemptView';
import {
  caseNumberText,
  coordinatesText,
  documentsText,
} from '@/lib/jobs/jobText';
import { addressKindText } from '@/lib/utils/addressText';

import { resolverFor } from './forms';

export function toPartialView({
  attempt,
  userName,
  receivedAt,
}: UnmatchedAttempt): PartialView {
  const pin = pointOf(attempt.basis);
  const distanceM = pin ? distanceIfKnown(attempt, pin) : undefined;
  return { ...attempt, userName, receivedAt, distanceM };
}

export function unmatchedTitle({ attempt }: UnmatchedAttempt) {
  const { outcome } = attempt;
  return outcome
    ? outcomeText({ ...attempt, outcome })
    : t('unmatched.unreadable');
}

/** A cause that a later release added reads as `other`. */
export function causeText({ cause, userName }: UnmatchedAttempt) {
  const causes = t('unmatched.cause', { returnObjects: true, name: userName });
  return causes[cause] ?? causes.other;
}

/** A snapshot that is only unreadable has no `lat` at all. */
export const hasDoorAddress = ({ lat }: Partial<Basis>) => lat === null;

/** The job, as the phone had it. */
export function snapshotLines(basis: Partial<Basis>) {
  const { recipientKind, addressKind, caseNumber } = basis;
  const pin = pointOf(basis);
  const noPin = hasDoorAddress(basis) ? t('unmatched.noPin') : null;
  const labels = {
    ...t('jobs.label', { returnObjects: true }),
    address: t('unmatched.address'),
    pin: t(`jobs.pin.${basis.pinSource ?? 'title'}`),
  };
  return linesOf(
    {
      recipientName: basis.recipientName,
      recipientKind: recipientKind && t(`jobs.recipientKind.${recipientKind}`),
      address: addressText(basis),
      addressKind: addressKind && addressKindText(addressKind),
      county: basis.county,
      pin: pin ? coordinatesText(pin) : noPin,
      caseNumber: caseNumber === undefined ? null : caseNumberText(caseNumber),
      clientId: basis.clientName,
      documents: basis.documents && documentsText(basis.documents),
    },
    (id) => labels[id]
  );
}

/** Why a job may be the right one. */
export function matchLabels({ attempt }: UnmatchedAttempt, job: Job) {
  const agreement = agreementWith(attempt.basis, job);
  const shared = (['caseNumber', 'recipient', 'address'] as const)
    .filter((part) => agreement[part])
    .map((part) => t(`unmatched.file.same.${part}`));
  return job.id === attempt.jobId
    ? [t('unmatched.file.named'), ...shared]
    : shared;
}

/** Every address of a job, one on each line. */
export const addressLinesOf = (job: Job) =>
  addressesOf(job).map(addressText).join('\n');

/** Where a job's recipient or address is not the one that the attempt recorded. */
export function filingWarnings(
  { attempt: { basis } }: UnmatchedAttempt,
  job: Job
) {
  const agreement = agreementWith(basis, job);
  const addresses = t('unmatched.file.addresses', {
    main: addressText(job),
    count: job.otherAddresses.length,
  });
  const pairs = [
    ['recipient', basis.recipientName ?? '', job.recipientName],
    ['address', addressText(basis), addresses],
  ] as const;
  return pairs
    .filter(([part, recorded]) => recorded && !agreement[part])
    .map(([part, recorded, current]) => ({
      title: t(`unmatched.file.differs.${part}`),
      detail: t('unmatched.file.difference', { recorded, current }),
    }));
}

/** What filing the attempt would do to the job, besides adding to its history. */
export function filingEffects({ attempt }: UnmatchedAttempt, job: Job) {
  const { basis, hazard, outcome = 'nonservice' } = attempt;
  const effects = {
    serves:
      isService({ outcome }) &&
      (job.status === 'open' || job.status === 'nonserved'),
    addsAddress:
      hasDoorAddress(basis) &&
      !agreementWith(basis, job).address &&
      job.otherAddresses.length < LIMITS.otherAddresses,
    addsHazard: withHazard(job.hazard, hazard) !== job.hazard,
  };
  return (['serves', 'addsAddress', 'addsHazard'] as const)
    .filter((effect) => effects[effect])
    .map((effect) => t(`unmatched.file.${effect}`));
}

/** Whether the office seems to have typed the attempt's lost job in again. */
export function isTwin(basis: Partial<Basis>, job: Job) {
  const { caseNumber, recipient, address } = agreementWith(basis, job);
  const canCompareCases = !!basis.caseNumber && !!job.caseNumber;
  return recipient && (canCompareCases ? caseNumber : address);
}

/** Likely jobs come first. A search keeps only those of them that it finds. */
export function likelyFirst(likely: Job[], found: Job[], isSearching: boolean) {
  const isAmong = (jobs: Job[], { id }: Job) => jobs.some((it) => it.id === id);
  return [
    ...likely.filter((job) => !isSearching || isAmong(found, job)),
    ...found.filter((job) => !isAmong(likely, job)),
  ];
}

export const voidingResolver = resolverFor(
  voidingInputSchema,
  (values: { reason: string }) => values
);
