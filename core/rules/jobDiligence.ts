import { type JobAddresses, addressesToTry } from '../jobs/addresses';
import {
  type Diligence,
  type DiligenceProgress,
  checkDiligence,
} from '../jobs/diligence';
import type { Job, JobVisit } from '../jobs/job';
import { rulesAt } from './merge';
import type { Rule } from './rule';

export interface RuleProgress extends DiligenceProgress {
  rule: Rule;
  diligence: Diligence;
}

/**
 * Where a job stands with each diligence rule that fits an address still to
 * try, whatever its outcome. The one that needs most further visits is first.
 */
export function diligenceOfJob(
  job: JobAddresses & Pick<Job, 'clientId'>,
  rules: readonly Rule[],
  visits: readonly JobVisit[]
): RuleProgress[] {
  const addresses = addressesToTry(job);
  const progress: RuleProgress[] = [];
  for (const rule of rules) {
    const { diligence } = rule;
    if (!diligence) continue;
    if (addresses.some((it) => rulesAt([rule], job, it).length > 0)) {
      progress.push({ rule, diligence, ...checkDiligence(diligence, visits) });
    }
  }
  return progress.sort(
    (a, b) => b.required - b.counted - (a.required - a.counted)
  );
}

/** Null if no rule asks for diligence. */
export const isDiligent = (progress: DiligenceProgress[]) =>
  progress.length === 0 ? null : progress.every(({ isMet }) => isMet);
