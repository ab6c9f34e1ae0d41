import type { FormProblem, RuleWarning } from '@psf/core';

import type { FixDoubt } from './fixTracker';

/** What Save asks before it stores anything. */
export type Question =
  | ({ about: 'whichFix' } & FixDoubt)
  | { about: 'lowAccuracy'; accuracyM: number }
  | { about: 'whichTime'; fixAt: string }
  | { about: 'warnings'; warnings: RuleWarning[] };

/** What the server has yet to put right or agree to. */
interface Unsettled {
  problems: FormProblem[];
  doubt: FixDoubt | null;
  poorAccuracyM: number | null;
  laterFixAt: string | null;
  warnings: RuleWarning[];
}

/** The next thing between the server and a saved attempt, if any. */
export function nextHurdle({
  problems,
  doubt,
  poorAccuracyM,
  laterFixAt,
  warnings,
}: Unsettled): Question | 'blocked' | null {
  // A fix from the car may be all that makes the attempt too far, so the fix
  // and its time are settled before a note is demanded.
  if (problems.some(({ code }) => code !== 'unexplained')) return 'blocked';
  if (doubt) return { about: 'whichFix', ...doubt };
  if (poorAccuracyM !== null) {
    return { about: 'lowAccuracy', accuracyM: poorAccuracyM };
  }
  if (laterFixAt) return { about: 'whichTime', fixAt: laterFixAt };
  if (problems.length > 0) return 'blocked';
  return warnings.length > 0 ? { about: 'warnings', warnings } : null;
}
