// The phone can hold one attempt several times: in a list, and in receipts.
import { type Attempt, applyAmendments } from '@psf/core';

const amendmentCountOf = ({ amendments = [] }: Attempt) => amendments.length;

/** The job that an attempt is on now. Its own `jobId` is where it was first sent. */
export const jobIdOf = (attempt: Attempt) =>
  amendmentCountOf(attempt) > 0
    ? applyAmendments(attempt).jobId
    : attempt.jobId;

/** Amendments are only ever added, so the copy with more is the newer. */
export function isNewTo(copies: readonly Attempt[], attempt: Attempt) {
  const held = copies.find(({ id }) => id === attempt.id);
  return !held || amendmentCountOf(attempt) > amendmentCountOf(held);
}

/** Each attempt once, as its newest copy. The same list if nothing is new. */
export const withNewestCopies = <Copy extends Attempt>(
  copies: readonly Copy[],
  others: readonly Copy[]
) =>
  others.reduce(
    (list, other) =>
      isNewTo(list, other)
        ? [...list.filter(({ id }) => id !== other.id), other]
        : list,
    copies
  );

/** The same attempts, each with the amendments of any newer copy in `others`. */
export function withLaterAmendments<Copy extends Attempt>(
  copies: readonly Copy[],
  others: readonly Attempt[]
) {
  const updated = copies.flatMap((copy) => {
    const { amendments } = others.find(({ id }) => id === copy.id) ?? copy;
    return amendments === copy.amendments ? [] : { ...copy, amendments };
  });
  return withNewestCopies(copies, updated);
}
