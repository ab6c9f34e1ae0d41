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
  const asking = rules.filter(({ diligence }) => diligence);
  if (asking.length === 0) return [];
  const fitting = new Set(
    addressesToTry(job).flatMap((address) => rulesAt(asking, job, address))
  );
  return [...fitting]
    .flatMap((rule) => {
      const { diligence } = rule;
      if (!diligence) return [];
      return { rule, diligence, ...checkDiligence(diligence, visits) };
    })
    .sort((a, b) => b.required - b.counted - (a.required - a.counted));
}

/** Null if no rule asks for diligence. */
export const isDiligent = (progress: DiligenceProgress[]) =>
  progress.length === 0 ? null : progress.every(({ isMet }) => isMet);
