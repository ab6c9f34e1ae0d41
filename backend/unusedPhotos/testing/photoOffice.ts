import { expect, vi } from 'vitest';

import { photoKey } from '../../media';
import { startTestBackend } from '../../testing';
import {
  attemptOn,
  makeJpeg,
  photoFor,
  setUpOffice,
} from '../../testing/office';
import { storedBytes } from '../../testing/storage';

/** A backend with one job, whose clock a test can move on. */
export async function startPhotoOffice() {
  const backend = await startTestBackend();
  const people = await setUpOffice(backend.url);
  const { server, addJob } = people;
  const job = await addJob();
  const realNow = Date.now;
  let offset = 0;
  vi.spyOn(Date, 'now').mockImplementation(() => realNow() + offset);

  return {
    backend,
    people,
    server,
    job,
    async passDays(days: number) {
      offset += Math.round(days * 24 * 60 * 60 * 1000);
      // The users stay signed in, as they would by working every day.
      const usedAt = Date.now();
      await backend.db.updateTable('sessions').set({ usedAt }).execute();
    },
    async upload(attempt = attemptOn(job), changes = {}) {
      const bytes = await makeJpeg();
      const photo = photoFor(attempt, bytes, changes);
      expect((await server.post('/photos', photo.form)).status).toBe(201);
      return { ...photo, attempt, bytes };
    },
    send: ({ id, attempt }) =>
      server.post('/attempts', { ...attempt, photoIds: [id] }),
    resend: ({ id, attempt, takenAt, lat, lon, sha256 }) =>
      server.post('/attempts/resent', {
        attempt: { ...attempt, photoIds: [id] },
        photos: [{ id, takenAt, lat, lon, sha256 }],
      }),
    /** Those of the photos whose files are in the store. */
    async stored(...photos) {
      const files = await Promise.all(
        photos.map((photo) => storedBytes(backend.media, photoKey(photo)))
      );
      return photos.filter((_photo, index) => files[index]);
    },
    close() {
      vi.restoreAllMocks();
      return backend.close();
    },
  };
}
