import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';

import { readConfig } from '../../config';
import { photoKey } from '../../media';
import { startBackend } from '../../server';
import { COORDINATOR } from '../../testing';
import {
  attemptOn,
  makeJpeg,
  photoFor,
  setUpOffice,
  signInAt,
} from '../../testing/office';
import { makeStorage } from '../../testing/storage';
import { addUser } from '../../users/service';

/** A running backend, with folders beside its own for backups and a restore. */
export async function startLiveOffice() {
  const storage = await makeStorage({ embedded: true });
  const pathOf = (...names: string[]) => join(storage.dataDir, ...names);
  const env = { ...storage.env, DATA_DIR: pathOf('data') };
  const config = readConfig(env);
  const backend = await startBackend(config);
  let closing;
  const stop = () => (closing ??= backend.close());
  onTestFinished(() => stop().then(storage.remove));
  await addUser(backend.db, COORDINATOR);
  const people = await setUpOffice(backend.url);
  const { server } = people;
  const job = await people.addJob();

  return {
    ...people,
    env,
    config,
    db: backend.db,
    job,
    stop,
    pathOf,
    folder: pathOf('backups', 'monday'),
    target: { ...config, dataDir: pathOf('restored') },
    async upload() {
      const bytes = await makeJpeg();
      const draft = attemptOn(job);
      const { form, attemptId, jobId, ...photo } = photoFor(draft, bytes);
      const attempt = { ...draft, photoIds: [photo.id] };
      expect((await server.post('/photos', form)).status).toBe(201);
      expect((await server.post('/attempts', attempt)).status).toBe(201);
      return { attempt, photo, bytes, key: photoKey(photo) };
    },
    /** Starts a backend on restored data, and signs the server in. */
    async withRestored(restoredConfig, check) {
      const restored = await startBackend(restoredConfig);
      try {
        await check(await signInAt(restored.url, server.email), restored);
      } finally {
        await restored.close();
      }
    },
  };
}

export async function expectPhotos(caller, sent) {
  for (const { photo, bytes } of sent) {
    expect((await caller.get(`/photos/${photo.id}`)).body).toEqual(bytes);
  }
}

/** Alters a file in place, as a failing disk does, and so each link to it. */
export const rot = async (path: string) =>
  writeFile(path, (await readFile(path)).subarray(0, -5));
