// A phone deletes its photos once their attempt is confirmed. Until then it has
// a good copy of each, and `photoNotHeld` makes it upload them again.
import { type Attempt, applyAmendments } from '@psf/core';

import type { Db } from '../db';
import { HttpError } from '../http/errors';
import { type PhotoOwner, wasUploadedFor } from '../photos/attachments';
import { findDamage } from '../photos/files';
import { findPhotos } from '../photos/queries';
import type { Stores } from '../stores';
import { findAttempt } from './queries';

function photoNotHeld({ photoIds }: PhotoOwner, id: string, fault: string) {
  const message = `Photo ${id} ${fault}.`;
  return new HttpError('photoNotHeld', message, {
    [`photoIds[${photoIds.indexOf(id)}]`]: message,
  });
}

const isKnownMissing = (photoId: string, attempt?: Attempt) =>
  attempt &&
  applyAmendments(attempt).missingPhotos?.some(({ id }) => id === photoId);

export async function requireUploadedPhotos(db: Db, attempt: Attempt) {
  const photos = await findPhotos(db, attempt.photoIds);
  for (const photoId of attempt.photoIds) {
    if (isKnownMissing(photoId, attempt)) continue;
    const photo = photos.find(({ id }) => id === photoId);
    if (photo && wasUploadedFor(photo, attempt)) continue;
    throw photoNotHeld(attempt, photoId, 'was not uploaded for this attempt');
  }
}

/** Reads the photo store, so call it outside any transaction. */
export async function requireIntactFiles(
  { db, media }: Stores,
  attempt: PhotoOwner
) {
  const photos = await findPhotos(db, attempt.photoIds);
  const checks = photos
    .filter((photo) => wasUploadedFor(photo, attempt))
    .map(async (photo) => {
      const damage = await findDamage(media, photo);
      if (!damage) return;
      // Nobody has a photo that the attempt was stored without.
      if (isKnownMissing(photo.id, await findAttempt(db, attempt.id))) return;
      const fault = `was uploaded, but its file is now ${damage.state}`;
      throw photoNotHeld(attempt, photo.id, fault).causedBy(damage);
    });
  await Promise.all(checks);
}
