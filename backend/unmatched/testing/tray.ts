import { randomUUID } from 'node:crypto';

import { DOOR, attemptOn, makeJpeg, photoFor } from '../../testing/office';

export const BASIS = {
  ...DOOR,
  pinSource: 'manual',
  addressLine: '901 Bagby St',
  city: 'Houston',
  state: 'TX',
  postcode: '77002',
  recipientName: 'Dana Whitfield',
  caseNumber: '2026-CV-01234',
  documents: ['Citation', 'Petition'],
  county: 'Harris',
  rules: [],
};

/** An attempt on a job that the backend does not have. */
export const lostAttempt = (changes = {}) =>
  attemptOn({ id: randomUUID() }, { basis: BASIS, ...changes });

export const sendForReview = (sender, attempt, photos = [], headers = {}) =>
  sender.post(
    '/unmatched-attempts',
    { attempt, photos, refusal: 'No such job.' },
    headers
  );

/** Uploads a photo for review, and names it in the attempt. */
export async function addPhoto(sender, attempt) {
  const jpeg = await makeJpeg();
  const { form, ...photo } = photoFor(attempt, jpeg, { forReview: true });
  await sender.post('/photos', form);
  attempt.photoIds = [...attempt.photoIds, photo.id];
  return { ...photo, form, jpeg };
}
