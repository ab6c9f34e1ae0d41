// An unmatched attempt in words. Any part of it may be missing.
import { t } from 'i18next';

import {
  type Basis,
  type Job,
  type UnmatchedAttempt,
  agreementWith,
  distanceIfKnown,
  pointOf,
  voidingInputSchema,
} from '@psf/core';

import { outcomeText } from '@/lib/attempts/wording';
import { linesOf } from '@/lib/history/attemptSections';
import type { PartialView } from '@/lib/history/attemptView';
import { coordinatesText, documentsText } from '@/lib/jobs/jobText';
import { addressText } from '@/lib/utils/addressText';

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

/** The job, as the phone had it. */
export function snapshotLines(basis: Partial<Basis>) {
  const pin = pointOf(basis);
  const labels = {
    ...t('jobs.label', { returnObjects: true }),
    address: t('unmatched.address'),
    pin: t(`jobs.pin.${basis.pinSource ?? 'title'}`),
  };
  return linesOf(
    {
      recipientName: basis.recipientName,
      address: addressText(basis),
      county: basis.county,
      pin: pin && coordinatesText(pin),
      caseNumber: basis.caseNumber,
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

/** Where a job's recipient or address is not the one that the attempt recorded. */
export function filingWarnings(
  { attempt: { basis } }: UnmatchedAttempt,
  job: Job
) {
  const agreement = agreementWith(basis, job);
  const pairs = [
    ['recipient', basis.recipientName ?? '', job.recipientName],
    ['address', addressText(basis), addressText(job)],
  ] as const;
  return pairs
    .filter(([part, recorded]) => recorded && !agreement[part])
    .map(([part, recorded, current]) => ({
      title: t(`unmatched.file.differs.${part}`),
      detail: t('unmatched.file.difference', { recorded, current }),
    }));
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
