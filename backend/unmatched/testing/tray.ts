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
  return photo;
}

/** Sends an attempt for review, and gives the coordinator's calls on it. */
export async function addToTray(
  office,
  sender,
  attempt,
  photos = [],
  headers = {}
) {
  const { status } = await sendForReview(sender, attempt, photos, headers);
  if (status !== 201) throw new Error(`Sending for review gave ${status}`);
  const [{ id }] = (await office.get('/unmatched-attempts')).body.items;
  const path = `/unmatched-attempts/${id}`;
  return {
    id,
    path,
    read: async () => (await office.get(path)).body,
    file: (job, caller = office) =>
      caller.post(`${path}/file`, { jobId: job.id }),
    makeJob: (input, caller = office) => caller.post(`${path}/job`, input),
    void: (reason = 'A test', caller = office) =>
      caller.post(`${path}/void`, { reason }),
    undoVoid: () => office.delete(`${path}/void`),
  };
}
