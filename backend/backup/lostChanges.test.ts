// A restore takes what no phone sends again, and must never do so in silence.
import Sqlite from 'better-sqlite3';
import { readFile, writeFile } from 'node:fs/promises';
import { beforeEach, expect, it } from 'vitest';

import { sqliteFileIn } from '../config';
import { SERVED, attemptOn, mailingInput } from '../testing/office';
import { CASE } from '../testing/proofInputs';
import { fillInSettings, signingFor } from '../testing/readyProof';
import { backUp } from './backup';
import { lostChangesIn, restore } from './restore';
import { startLiveOffice } from './testing/liveOffice';

let live;
let job;
let visit;
let service;

const amend = ({ id }, amendment) =>
  live.office.post(`/attempts/${id}/amendments`, amendment);
const restoreInPlace = () =>
  restore(live.config, live.folder, { replace: true });

beforeEach(async () => {
  live = await startLiveOffice();
  const { office, server } = live;
  await fillInSettings(office, server);
  job = await live.addJob(CASE);
  visit = attemptOn(job, { attemptedAt: '2025-02-27T10:00:00-06:00' });
  await server.post('/attempts', visit);
  await amend(visit, {
    kind: 'correct',
    reason: 'Kept',
    changes: { notes: 'A' },
  });
  await backUp(live.config, live.folder);

  service = attemptOn(job, SERVED);
  await server.post('/attempts', service);
  await server.post(`/jobs/${job.id}/mailings`, mailingInput());
  await (
    await signingFor(server, job)
  )();
  await amend(visit, {
    kind: 'correct',
    reason: 'A slip',
    changes: { notes: 'B' },
  });
  await amend(visit, { kind: 'move', reason: 'Misfiled', jobId: live.job.id });
  await amend(service, { kind: 'void', reason: 'Wrong\ndoor' });
  await live.stop();
});

it('lists what the replaced database had, and keeps that list', async () => {
  const { lostChanges, setAsideIn } = await restoreInPlace();
  const VISIT = 'the attempt of Feb 27, 2025, 10:00 AM CST by Sam Server';
  const by = live.office.name;
  expect(lostChanges.map((line) => line.split('Dana Whitfield: ')[1])).toEqual([
    'Sam Server recorded a mailing of 2025-03-03 by Sam Server, from Houston to Dana Whitfield, 901 Bagby St, Houston, TX 77002 (firstClass)',
    'Sam Server signed the Return of Service',
    `${by} corrected ${VISIT} to {"notes":"B"}. Reason: A slip`,
    `${by} moved ${VISIT} to 2026-CV-01234, Dana Whitfield. Reason: Misfiled`,
    `${by} voided the attempt of Mar 1, 2025, 9:30 PM CST by Sam Server. Reason: Wrong door`,
    `${by} reopened the job. Reason: Wrong door`,
  ]);
  expect(await readFile(lostChangesIn(setAsideIn), 'utf8')).toBe(
    `${lostChanges.join('\n')}\n`
  );
});

it('lists the jobs that were made or changed since the backup', async () => {
  live = await startLiveOffice();
  await backUp(live.config, live.folder);
  const added = await live.addJob({ recipientName: 'Ana Ruiz' });
  const edit = { hazard: 'Dog', isRuledOut: true, assignedUserId: null };
  await live.office.put(`/jobs/${added.id}`, { ...added, ...edit });
  await live.stop();

  const { lostChanges } = await restoreInPlace();
  const by = live.office.name;
  expect(lostChanges.map((line) => line.split('Ana Ruiz: ')[1])).toEqual([
    `${by} created the job`,
    `${by} assigned the job to Sam Server`,
    `${by} edited the job: hazard to "Dog"; address to 901 Bagby St, Houston, TX 77002 (Harris County, home, pinned at 29.7604, -95.3698, ruled out)`,
    `${by} assigned the job to nobody`,
  ]);
});

it('names a server who has left and can sign in again, and one who is gone', async () => {
  live = await startLiveOffice();
  await backUp(live.config, live.folder);
  const { id, email } = live.server;
  const hired = await live.addSignedInUser();
  await live.office.put(`/users/${id}`, { active: false });
  await live.stop();

  expect(new Set((await restoreInPlace()).lostChanges)).toEqual(
    new Set([
      `Sam Server (${hired.email}) was added as a server`,
      `Sam Server (${email}) was deactivated, and can sign in again until you run: psf user deactivate ${email}`,
    ])
  );
});

it('flags a service that stands again, and warns its signer, even with no database to read', async () => {
  await writeFile(
    sqliteFileIn(live.config.dataDir),
    'Not a database'.repeat(999)
  );
  expect((await restoreInPlace()).lostChanges).toBeNull();

  await live.withRestored(live.config, async (server) => {
    const noticesOf = async ({ id }) =>
      (await server.get(`/jobs/${id}/proofs`)).body.items[0].notices.map(
        ({ code }) => code
      );
    const { body } = await server.post('/attempts/resent', {
      attempt: service,
      photos: [],
    });
    expect([body.job.status, body.flags]).toEqual([
      'served',
      ['sentAfterRestore'],
    ]);
    expect((await server.post('/attempts', service)).status).toBe(200);
    expect(await noticesOf(job)).toContain('restored');

    await (
      await signingFor(server, job)
    )();
    expect(await noticesOf(job)).not.toContain('restored');
    const createdAt = new Date().toISOString();
    await server.post('/attempts', attemptOn(live.job, { createdAt }));
    expect(await noticesOf(live.job)).not.toContain('restored');
  });
});

it('restores over a database that opens, but has lost a table', async () => {
  const database = new Sqlite(sqliteFileIn(live.config.dataDir));
  database.exec('alter table jobs rename to mangled');
  database.close();
  expect((await restoreInPlace()).lostChanges).toBeNull();
});
