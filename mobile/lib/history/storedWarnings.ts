import {
  type Account,
  type AmendedAttempt,
  type Job,
  type RuleSnapshot,
  addressOfAttempt,
  answersOf,
  findAccountWarnings,
  findDistanceWarnings,
  isVisitOf,
  planForm,
  toZone,
} from '@psf/core';

/** The rules of `basis` that a stored attempt breaks. */
export function warningsUnder(
  basis: Account['basis'] & { rules: RuleSnapshot[] },
  version: AmendedAttempt,
  job: Job | undefined
) {
  const plan = planForm(basis, version.outcome);
  const address = addressOfAttempt(version);
  const isMeasured = address && !version.flags.includes('noDoorAccess');
  // As at the backend, an old record that holds no zone goes by its job's.
  const zone = address?.zoneOffsets ?? job?.zoneOffsets;
  const account = {
    outcome: version.outcome,
    attemptedAt: toZone(version.attemptedAt, zone),
    answers: answersOf(version),
    jobVisits: job?.visits.filter((it) => !isVisitOf(it, version)),
    basis,
  };
  return [
    ...(isMeasured ? findDistanceWarnings(version, address, plan) : []),
    ...findAccountWarnings(account, plan),
  ].filter(
    // Without the job, its visits are not known, and its recipient may not be.
    ({ flag }) =>
      (job || flag !== 'diligenceShort') &&
      (basis.recipientName || flag !== 'nameDiffers')
  );
}
