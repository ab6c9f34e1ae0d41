import {
  type AmendedAttempt,
  papersOfAttempt,
  recordedRulesOf,
  rulesOfAttempt,
} from '@psf/core';

import { warningsUnder } from '@/lib/history/storedWarnings';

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
