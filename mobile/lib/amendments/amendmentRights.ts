import {
  type AmendmentKind,
  type Attempt,
  type User,
  applyAmendments,
} from '@psf/core';

/** What this user can do to the attempt as it stands. The backend has the last word. */
export function amendmentsOpenTo(
  user: Pick<User, 'id' | 'role'> | null | undefined,
  original: Attempt
): AmendmentKind[] {
  const { userId, isVoid, isReviewed, flags } = applyAmendments(original);
  const isCoordinator = user?.role === 'coordinator';
  if (!isCoordinator && user?.id !== userId) return [];
  if (isVoid) return ['reinstate'];
  if (!isCoordinator) return ['correct', 'void'];
  const review = flags.length > 0 && !isReviewed ? (['review'] as const) : [];
  return ['correct', 'void', 'move', ...review];
}
