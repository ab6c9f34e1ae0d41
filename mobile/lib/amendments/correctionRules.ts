import {
  type AmendedAttempt,
  addressOfAttempt,
  answersOf,
  findAccountWarnings,
  findDistanceWarnings,
  isVisitOf,
  papersOfAttempt,
  planForm,
  recordedRulesOf,
  rulesOfAttempt,
  toZone,
} from '@psf/core';

import { jobPapersOf } from './correctionPapers';
import type { CorrectionSubject } from './correctionValues';

/** What one version of the attempt is held to. */
export function basisFor(version: AmendedAttempt, subject: CorrectionSubject) {
  const { job, officeRules } = subject;
  const { recipientKind } = job ?? version.basis ?? {};
  const { recipientName } = papersOfAttempt(version, jobPapersOf(subject));
  const rules = job
    ? rulesOfAttempt(version, job, officeRules)
    : recordedRulesOf(version);
  return { recipientName, recipientKind, rules };
}

/** The rules of `basis` that a stored attempt breaks. */
export function warningsUnder(
  basis: ReturnType<typeof basisFor>,
  version: AmendedAttempt,
  job: CorrectionSubject['job']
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

const warningsOf = (version: AmendedAttempt, subject: CorrectionSubject) =>
  warningsUnder(basisFor(version, subject), version, subject.job);

/** The rules that the attempt would break, and that it does not break now. */
export function earnedWarnings(
  corrected: AmendedAttempt,
  subject: CorrectionSubject
) {
  const before = warningsOf(subject.attempt, subject).map(({ flag }) => flag);
  return warningsOf(corrected, subject).filter(
    ({ flag }) => !before.includes(flag)
  );
}
