import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, expect, it, onTestFinished } from 'vitest';

import {
  attemptOn,
  createCaller,
  makeJpeg,
  photoFor,
  setUpOffice,
} from './testing/office';
import { bundleProgram } from './testing/process';
import { makeStorage } from './testing/storage';

const psf = await bundleProgram();
afterAll(psf.remove);

async function setUp() {
  const { env, remove } = await makeStorage();
  onTestFinished(remove);
  await psf.addCoordinator(env);
  const backend = await psf.serve(env);
  const { server, addJob } = await setUpOffice(backend.url);
  const jobs = [await addJob(), await addJob(), await addJob()];
  const phoneAt = ({ url }) => createCaller(url, server.token);
  return { env, backend, jobs, phoneAt };
}

async function makeUpload(job) {
  const bytes = await makeJpeg();
  const attempt = attemptOn(job);
  const photo = photoFor(attempt, bytes);
  return { attempt: { ...attempt, photoIds: [photo.id] }, photo, bytes };
}

/** The backend holds these uploads, each whole and counted once, and no others. */
async function expectStored(phone, uploads) {
  const { items } = (await phone.get('/attempts?assigned=me')).body;
  const byId = (a, b) => a.id.localeCompare(b.id);
  expect(items.sort(byId)).toMatchObject(
    uploads.map(({ attempt }) => attempt).sort(byId)
  );
  for (const job of (await phone.get('/jobs?assigned=me')).body.items) {
    expect(job.attemptCount).toBe(
      items.filter(({ jobId }) => jobId === job.id).length
    );
  }
  for (const { photo, bytes } of uploads) {
    expect(bytes.equals((await phone.get(`/photos/${photo.id}`)).body)).toBe(
      true
    );
  }
}

it(
  'loses nothing it acknowledged to fifty kills under load',
  { timeout: 600_000 },
  async () => {
    const { env, backend: first, jobs, phoneAt } = await setUp();
    let backend = first;
    const acknowledged = [];
    // Like a phone, each keeps its upload over a failure and resends only what
    // was not confirmed.
    const outboxes = Array.from({ length: 8 }, () => ({ upload: null }));
    async function sendNext(phone, outbox) {
      outbox.upload ??= await makeUpload(
        jobs[acknowledged.length % jobs.length]
      );
      const { upload } = outbox;
      const reply = await (
        upload.hasPhoto
          ? phone.post('/attempts', upload.attempt)
          : phone.post('/photos', upload.photo.form)
      ).catch(() => null);
      if (!reply) return false;
      expect([200, 201]).toContain(reply.status);
      if (upload.hasPhoto) {
        acknowledged.push(upload);
        outbox.upload = null;
      }
      upload.hasPhoto = true;
      return true;
    }

    for (let kill = 0; kill < 50; kill++) {
      const phone = phoneAt(backend);
      const target = acknowledged.length + 3;
      const load = Promise.all(
        outboxes.map(async (outbox) => {
          while (await sendNext(phone, outbox));
        })
      );
      while (acknowledged.length < target) await Promise.race([load, sleep(1)]);
      await sleep(kill % 10);
      await backend.stop('SIGKILL');
      await load;
      backend = await psf.serve(env);
    }
    for (const outbox of outboxes) {
      while (outbox.upload) await sendNext(phoneAt(backend), outbox);
    }
    await expectStored(phoneAt(backend), acknowledged);
    await backend.stop();
  }
);

it('keeps each upload once when two processes take it together', async () => {
  const { env, backend, jobs, phoneAt } = await setUp();
  const backends = [backend, await psf.serve(env)];
  const uploads = await Promise.all(
    Array.from({ length: 60 }, (_, n) => makeUpload(jobs[n % jobs.length]))
  );
  const postToBoth = async (path, body) => {
    const replies = await Promise.all(
      backends.map((b) => phoneAt(b).post(path, body))
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 201]);
  };
  await Promise.all(
    uploads.map(async ({ photo, attempt }) => {
      await postToBoth('/photos', photo.form);
      await postToBoth('/attempts', attempt);
    })
  );
  await expectStored(phoneAt(backend), uploads);
  for (const each of backends) await each.stop();
});
