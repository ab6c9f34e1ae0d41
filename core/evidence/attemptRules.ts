import { type JobAddresses, findAddress } from '../jobs/addresses';
import type { Job } from '../jobs/job';
import { sameWords } from '../jobs/sameAddress';
import { rulesAt } from '../rules/merge';
import type { Rule } from '../rules/rule';
import type { RuleSnapshot } from '../rules/snapshot';
import type { Attempt } from './attempt';
import { addressOfAttempt } from './attemptAddress';

interface Place {
  state: string;
  county?: string;
}

/** Rules go by state and county, so another door in the same one has the same. */
export const isSameCounty = (a: Place, b: Place) =>
  sameWords(a.state, b.state) && sameWords(a.county ?? '', b.county ?? '');

/** The rules in an attempt's snapshot, unless they may be another job's or county's. */
export function recordedRulesOf(attempt: Attempt) {
  const { amendments, filing, basis, address } = attempt;
  const wasMoved = amendments?.some(({ kind }) => kind === 'move');
  if (!basis || wasMoved || filing) return [];
  return isSameCounty(address ?? basis, basis) ? basis.rules : [];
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
