import { applyAmendments } from '@psf/core';

import { aJob, aRule } from '@/testing/fixtures';

import { checkCorrection } from '../correctionCheck';
import { planCorrection } from '../correctionForm';
import { earnedWarnings } from '../correctionRules';
import { UNTOUCHED } from '../correctionValues';
import { anAttempt } from './attempts';

export const job = aJob();
const NOW = Date.parse('2027-01-06T12:00:00-06:00');

/** The correction form over an attempt that `recorded` changes, once it is filled in. */
export function correct(recorded, { typed = {}, ...values }, around = {}) {
  const attempt = applyAmendments(anAttempt(job, recorded));
  const subject = { attempt, job, officeRules: [], ...around };
  const answers = Object.entries(typed).map(([field, value]) => ({
    field,
    value,
  }));
  const plan = planCorrection({ ...UNTOUCHED, ...values, answers }, subject);
  return {
    ...plan,
    attempt,
    errors: checkCorrection(plan, attempt, NOW).map(
      (it) => `${it.label}: ${it.message}`
    ),
    flags: earnedWarnings(plan.corrected, subject).map(({ flag }) => flag),
  };
}

export const under = (rule) => ({ officeRules: [aRule(rule)] });
