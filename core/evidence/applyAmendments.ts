import type { Amendment } from './amendment';
import type { Attempt } from './attempt';
import { type Papers, recordedPapersOf } from './papers';

/** What amendments have done to an attempt, besides changing its fields. */
export interface AmendmentMarks {
  isVoid: boolean;
  isCorrected: boolean;
  /** A coordinator has seen its flags, and it has gained none since. */
  isReviewed: boolean;
  lastMove: Extract<Amendment, { kind: 'move' }> | null;
  /** Read it through `papersOfAttempt`. */
  papers?: Papers;
}

export type AmendedAttempt = Attempt & AmendmentMarks;

type Amendable = Partial<
  Pick<Attempt, 'amendments' | 'flags' | 'jobId' | 'missingPhotos'>
>;

type PapersByJob = Map<string | undefined, Papers | undefined>;

const withFlags = (attempt: Amendable & AmendmentMarks, added: string[]) => {
  const flags = [...new Set([...(attempt.flags ?? []), ...added])];
  const isSame = flags.length === (attempt.flags?.length ?? 0);
  return { flags, isReviewed: attempt.isReviewed && isSame };
};

function applyOne<Record extends Amendable & AmendmentMarks>(
  attempt: Record,
  amendment: Amendment,
  papersLeftOn: PapersByJob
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
      papersLeftOn.set(attempt.jobId, recordedPapersOf(attempt));
      return {
        ...attempt,
        jobId: amendment.jobId,
        address: amendment.address,
        distanceM: amendment.distanceM,
        ...withFlags(attempt, amendment.flags),
        lastMove: amendment,
        // Papers stay with their job, and come back only on a move back.
        papers: papersLeftOn.get(amendment.jobId),
      };
    case 'void':
    case 'reinstate':
      return { ...attempt, isVoid: amendment.kind === 'void' };
    case 'review':
      return { ...attempt, isReviewed: true };
    case 'photoArrived':
      return {
        ...attempt,
        missingPhotos: attempt.missingPhotos?.filter(
          ({ id }) => id !== amendment.photoId
        ),
      };
    default:
      // A later release may add a kind.
      return attempt;
  }
}

/** The attempt as it now stands. The original is left as it is. */
export function applyAmendments<Original extends Amendable>(
  original: Original
) {
  const papersLeftOn: PapersByJob = new Map();
  return (original.amendments ?? []).reduce<Original & AmendmentMarks>(
    (attempt, amendment) => applyOne(attempt, amendment, papersLeftOn),
    {
      ...original,
      isVoid: false,
      isCorrected: false,
      isReviewed: false,
      lastMove: null,
    }
  );
}

/** Whether it stands, and has flags that no coordinator has reviewed. */
export function awaitsReview(original: Amendable) {
  if (!original.flags?.length && !original.amendments?.length) return false;
  const { flags = [], isVoid, isReviewed } = applyAmendments(original);
  return flags.length > 0 && !isVoid && !isReviewed;
}
