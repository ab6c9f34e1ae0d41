import type { Photo, PhotoMeta } from '@psf/core';

/** A photo on this device has none of these, nor has one from an older backend. */
export type AttemptFacts = Partial<
  Pick<
    Photo,
    | 'attemptId'
    | 'attemptedAt'
    | 'outcome'
    | 'nonServiceReason'
    | 'zoneOffsets'
    | 'isVoid'
  >
>;

export function attemptOfPhoto(photo: AttemptFacts) {
  const { attemptId, attemptedAt, outcome } = photo;
  if (!attemptId || !attemptedAt || !outcome) return undefined;
  const { nonServiceReason, zoneOffsets, isVoid } = photo;
  return {
    id: attemptId,
    attemptedAt,
    outcome,
    nonServiceReason,
    zoneOffsets,
    isVoid,
  };
}

export type PhotoAttempt = NonNullable<ReturnType<typeof attemptOfPhoto>>;

interface PhotoGroup<Shown> {
  attempt?: PhotoAttempt;
  photos: Shown[];
}

/**
 * The newest attempt first, each with its photos in the order taken. Photos that
 * do not describe their attempts stay together, in the order given.
 */
export function groupPhotos<Shown extends PhotoMeta & AttemptFacts>(
  photos: readonly Shown[]
): PhotoGroup<Shown>[] {
  const attempts = photos.map(attemptOfPhoto);
  if (!attempts.every((it) => it !== undefined))
    return [{ photos: [...photos] }];
  return [...new Map(attempts.map((it) => [it.id, it])).values()]
    .sort((a, b) => Date.parse(b.attemptedAt) - Date.parse(a.attemptedAt))
    .map((attempt) => ({
      attempt,
      photos: photos
        .filter(({ attemptId }) => attemptId === attempt.id)
        .sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt)),
    }));
}
