import { type JobAddresses, addressesToTry } from '../jobs/addresses';
import {
  type Diligence,
  type DiligenceProgress,
  checkDiligence,
  meetsDiligence,
} from '../jobs/diligence';
import type { Job, JobVisit } from '../jobs/job';
import { rulesAt } from './merge';
import type { Rule } from './rule';

export interface RuleProgress extends DiligenceProgress {
  rule: Rule;
  diligence: Diligence;
}

type RuledJob = JobAddresses & Pick<Job, 'clientId'>;

/** The diligence rules that fit an address still to try, whatever their outcome. */
function diligenceRulesOf(job: RuledJob, rules: readonly Rule[]) {
  const addresses = addressesToTry(job);
  return rules.filter(
    (rule): rule is Rule & { diligence: Diligence } =>
      Boolean(rule.diligence) &&
      addresses.some((it) => rulesAt([rule], job, it).length > 0)
  );
}

/** Where a job stands with each rule. The one that needs most further visits is first. */
export const diligenceOfJob = (
  job: RuledJob,
  rules: readonly Rule[],
  visits: readonly JobVisit[]
): RuleProgress[] =>
  diligenceRulesOf(job, rules)
    .map((rule) => ({
      rule,
      diligence: rule.diligence,
      ...checkDiligence(rule.diligence, visits),
    }))
    .sort((a, b) => b.required - b.counted - (a.required - a.counted));

/** Null if no rule asks for diligence. */
export function isDiligent(
  job: RuledJob & Pick<Job, 'visits'>,
  rules: readonly Rule[]
) {
  const fitting = diligenceRulesOf(job, rules);
  if (fitting.length === 0) return null;
  return fitting.every((rule) => meetsDiligence(rule.diligence, job.visits));
}
