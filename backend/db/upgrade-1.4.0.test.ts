import { beforeAll, describe, expect, it } from 'vitest';

import { jobSchema } from '@psf/core';

import { backUp } from '../backup/backup';
import { readConfig } from '../config';
import { downloadEvidence } from '../evidence/testing/unzip';
import { sha256Of } from '../sha256';
import { emptyStorage } from '../testing/startUp';
// Written by release 1.4.0: a backup's schema, rows and photos, what it was sent,
// an attempt that its app queued, and its replies. It must never be edited.
import released from '../testing/storage-1.4.0.json';
import {
  startOnReleased,
  writeReleasedStorage,
} from './testing/releasedStorage';

const { rows, replies, uploads, amendments, mailings, queued } = released;
const jobOf = (name) =>
  rows.jobs.find(({ recipientName }) => recipientName === name);

describe.each([
  ['storage', false],
  ['backup', true],
])('the %s of 1.4.0', (_name, isRestored) => {
  let backend;
  let office;
  let server;
  const list = async (path) => (await office.get(path)).body.items;
  const listAwaited = async () =>
    (await server.get('/jobs?assigned=me')).body.awaitedProofs;

  beforeAll(async () => {
    const started = await startOnReleased(released, isRestored);
    ({ backend, office, server } = started);
    return started.close;
  });

  it.each(['jobs', 'attempts', 'jobEvents', 'mailings', 'photos'])(
    'keeps each row of %s',
    async (table) => {
      // These two move on with the clock.
      const lasting = ({ listedUntil, unusedSince, ...row }) => row;
      const byId = (a, b) => a.id.localeCompare(b.id);
      const stored = await backend.db.selectFrom(table).selectAll().execute();
      expect(stored.sort(byId)).toMatchObject(
        rows[table].map(lasting).sort(byId)
      );
    }
  );

  it.each(Object.keys(replies))('lists %s as before', async (path) => {
    // The offsets of a job's addresses move on at New Year.
    const lasting = ({ zoneOffsets, otherAddresses, ...rest }) => ({
      ...rest,
      ...(otherAddresses && { otherAddresses: otherAddresses.map(lasting) }),
    });
    expect(await list(path)).toMatchObject(
      path === '/jobs' ? replies[path].map(lasting) : replies[path]
    );
  });

  it('gives a phone its jobs and photos, and awaits no proof', async () => {
    const { items } = (await server.get('/jobs?assigned=me')).body;
    expect(
      items.map((job) => jobSchema.validateSync(job, { strict: true }).id)
    ).toEqual(rows.jobs.filter((it) => it.assignedUserId).map(({ id }) => id));
    for (const { id, sha256 } of rows.photos) {
      expect(sha256Of((await server.get(`/photos/${id}`)).body)).toBe(sha256);
    }
    expect(await listAwaited()).toEqual([]);
  });

  it('recognises every replay', async () => {
    const jobs = await list('/jobs');
    const callers = { coordinator: office, server };
    const replays = [
      ...uploads.map((body) => [server, '/attempts', body]),
      ...amendments.map(({ by, attemptId, body }) => [
        callers[by],
        `/attempts/${attemptId}/amendments`,
        body,
      ]),
      ...mailings.map(({ jobId, body }) => [
        server,
        `/jobs/${jobId}/mailings`,
        body,
      ]),
    ];
    for (const [caller, path, body] of replays) {
      expect([path, (await caller.post(path, body)).status]).toEqual([
        path,
        200,
      ]);
    }
    expect(await list('/jobs')).toEqual(jobs);
  });

  it('gives the evidence of each job whole', async () => {
    for (const job of rows.jobs) {
      expect((await downloadEvidence(office, job)).failed).toEqual([]);
    }
  });

  it('takes the service that a phone had queued, and awaits its proof', async () => {
    const { status, body } = await server.post('/attempts', queued);
    expect([status, body.job.status]).toEqual([201, 'served']);
    expect(await listAwaited()).toMatchObject([
      { jobId: jobOf('Set Aside').id, kind: 'service', reason: 'unsigned' },
    ]);
  });
});

it('is backed up, before the upgrade, in the format that 1.4.0 restores', async () => {
  const config = readConfig(await emptyStorage({ embedded: true }));
  const { DATA_DIR: folder } = await emptyStorage({ embedded: true });
  await writeReleasedStorage(released, config);
  const { version, photoCount } = released.backupManifest;
  expect(await backUp(config, folder)).toMatchObject({
    ...{ version, photoCount },
    lostFiles: [],
  });
});
