import { readdir } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';

import { readConfig } from './config';
import { proofKey } from './media';
import { startBackend } from './server';
import { sha256Of } from './sha256';
import { COORDINATOR } from './testing';
import {
  attemptOn,
  createCaller,
  makeJpeg,
  photoFor,
  setUpOffice,
} from './testing/office';
import { bundleProgram } from './testing/process';
import { addReadyProof, listProofKeys } from './testing/readyProof';
import { emptyStorage } from './testing/startUp';
import { makeStorage } from './testing/storage';
import { addUser } from './users/service';

const psf = await bundleProgram();
afterAll(psf.remove);
const dying = await bundleProgram('backend/testing/dyingMain.ts');
afterAll(dying.remove);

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

it.each([
  ['before the PDF is stored', 0],
  ['while the PDF is written', 0],
  ['after the PDF is stored', 0],
  ['before the commit', 0],
  ['after the commit', 1],
])('leaves a whole proof or none when killed %s', async (DIE_AT, count) => {
  const env = await emptyStorage();
  const config = readConfig(env);
  const backend = await startBackend(config);
  onTestFinished(backend.close);
  await addUser(backend.db, COORDINATOR);
  const people = await setUpOffice(backend.url);
  const { server } = people;
  const { job, sign } = await addReadyProof(people);
  async function expectSigned(times: number) {
    const list = async (part: string) =>
      (await server.get(`/jobs/${job.id}/${part}`)).body.items;
    const [{ versions }] = await list('proofs');
    const events = await list('events');
    expect(versions).toHaveLength(times);
    expect(events.filter((it) => it.kind === 'proofSigned')).toHaveLength(
      times
    );
    for (const { pdfUrl, sha256 } of versions) {
      expect(sha256Of((await server.get(pdfUrl)).body)).toBe(sha256);
    }
  }

  const killed = await dying.serve({ ...env, DIE_AT });
  await expect(sign(createCaller(killed.url, server.token))).rejects.toThrow();
  expect((await killed.stop()).code).toBeNull();
  await expectSigned(count);
  const retry = await sign();
  expect(retry.status).toBe(count ? 200 : 201);
  await expectSigned(1);

  // A backend that starts two days later removes what the kill left.
  const later = Date.now() + 2 * 86_400_000;
  const clock = vi.spyOn(Date, 'now').mockReturnValue(later);
  onTestFinished(() => clock.mockRestore());
  onTestFinished((await startBackend(config)).close);
  const listSignings = () =>
    backend.db.selectFrom('unfinishedSignings').selectAll().execute();
  await expect.poll(listSignings, { timeout: 60_000 }).toEqual([]);
  expect(await listProofKeys(backend.media)).toEqual([proofKey(retry.body)]);
  if (!config.s3) {
    expect(await readdir(backend.media.temporaryFolder)).toEqual([]);
  }
});
