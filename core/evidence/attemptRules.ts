import { type JobAddresses, findAddress } from '../jobs/addresses';
import type { Job } from '../jobs/job';
import { rulesAt } from '../rules/merge';
import type { Rule } from '../rules/rule';
import type { RuleSnapshot } from '../rules/snapshot';
import type { Attempt } from './attempt';
import { addressOfAttempt } from './attemptAddress';

/** The rules in an attempt's snapshot, unless they may be another job's. */
export function recordedRulesOf({ amendments, filing, basis }: Attempt) {
  const wasMoved = amendments?.some(({ kind }) => kind === 'move');
  return wasMoved || filing ? [] : (basis?.rules ?? []);
}

/**
 * The rules that the phone had, and those that the office has now: a phone may
 * be a day behind, or too old to know of mailing. Takes an attempt as amended.
 */
export function rulesOfAttempt(
  attempt: Attempt,
  job: Pick<Job, 'clientId'> & JobAddresses,
  officeRules: readonly Rule[]
): RuleSnapshot[] {
  const recorded = addressOfAttempt(attempt);
  // The office keeps the job's own copy of the address right.
  const place = recorded ? (findAddress(job, recorded) ?? recorded) : job;
  return [...recordedRulesOf(attempt), ...rulesAt(officeRules, job, place)];
}
