import type { Amendment } from './amendment';
import type { Attempt } from './attempt';
import type { Papers } from './papers';

/** What amendments have done to an attempt, besides changing its fields. */
export interface AmendmentMarks {
  isVoid: boolean;
  isCorrected: boolean;
  /** A coordinator has seen its flags, and it has gained none since. */
  isReviewed: boolean;
  lastMove: Extract<Amendment, { kind: 'move' }> | null;
  /** Only from a correction. Read it through `papersOfAttempt`. */
  papers?: Papers;
}

export type AmendedAttempt = Attempt & AmendmentMarks;

type Amendable = Partial<Pick<Attempt, 'amendments' | 'flags'>>;

const withFlags = (attempt: Amendable & AmendmentMarks, added: string[]) => {
  const flags = [...new Set([...(attempt.flags ?? []), ...added])];
  const isSame = flags.length === (attempt.flags?.length ?? 0);
  return { flags, isReviewed: attempt.isReviewed && isSame };
};

function applyOne<Record extends Amendable & AmendmentMarks>(
  attempt: Record,
  amendment: Amendment
): Record {
  switch (amendment.kind) {
    case 'correct':
      return {
        ...attempt,
        ...amendment.changes,
        ...withFlags(attempt, amendment.flags),
        isCorrected: true,
      };
    case 'move':
      return {
        ...attempt,
        jobId: amendment.jobId,
        address: amendment.address,
        distanceM: amendment.distanceM,
        ...withFlags(attempt, amendment.flags),
        lastMove: amendment,
        // Any that a correction gave it were another job's.
        papers: undefined,
      };
    case 'void':
    case 'reinstate':
      return { ...attempt, isVoid: amendment.kind === 'void' };
    case 'review':
      return { ...attempt, isReviewed: true };
    default:
      // A later release may add a kind.
      return attempt;
  }
}

/** The attempt as it now stands. The original is left as it is. */
export const applyAmendments = <Original extends Amendable>(
  original: Original
) =>
  (original.amendments ?? []).reduce<Original & AmendmentMarks>(applyOne, {
    ...original,
    isVoid: false,
    isCorrected: false,
    isReviewed: false,
    lastMove: null,
  });

/** Whether it stands, and has flags that no coordinator has reviewed. */
export function awaitsReview(original: Amendable) {
  if (!original.flags?.length && !original.amendments?.length) return false;
  const { flags = [], isVoid, isReviewed } = applyAmendments(original);
  return flags.length > 0 && !isVoid && !isReviewed;
}
