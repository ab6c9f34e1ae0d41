import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';

import { HOUSTON, startImportOffice } from '../imports/testing/importOffice';
import { workbookOf } from '../imports/testing/workbooks';
import { bundleProgram } from '../testing/process';

const psf = await bundleProgram();
afterAll(psf.remove);
const folder = await mkdtemp(join(tmpdir(), 'psf-import-'));
afterAll(() => rm(folder, { recursive: true }));
const { backend, server, client, list, eventsOf } = await startImportOffice();

async function run(content: string | Buffer, ...options: string[]) {
  const path = join(folder, randomUUID());
  await writeFile(path, content);
  const name = client.name.toUpperCase();
  return psf.run(
    ['jobs', 'import', path, '--client', name, ...options],
    backend.storage.env
  );
}
const jobsNamed = (name: string) => list(`/jobs?q=${name}`);
const DUE = ['--due', 'March 4, 2099'];

it('shows the jobs in a dry run, then imports them once', async () => {
  const file = `Name;Address;Balance\nOlga;${HOUSTON};9\nTotal;;9`;
  const dry = await run(file, ...DUE, '--dry-run');
  expect(dry.stdout).toContain(`Olga\t${HOUSTON}\tHarris County`);
  expect(dry.stderr).toBe(
    'Columns not imported: C (Balance).\nRow 3 is skipped: a total.\n'
  );
  expect(await jobsNamed('Olga')).toEqual([]);

  const options = [...DUE, '--server', server.email];
  expect((await run(file, ...options)).stdout).toBe('Imported 1 job.\n');
  expect(await run(file, ...options)).toMatchObject({
    code: 0,
    stdout: 'Imported 0 jobs, passing over 1 duplicate.\n',
  });
  const jobs = await jobsNamed('Olga');
  expect(jobs).toMatchObject([
    { assignedUserId: server.id, dueDate: '2099-03-04', receivedAt: null },
  ]);
  expect((await eventsOf(jobs[0]))[0].userName).toBe('psf jobs import');
});

it('names each fault and imports nothing', async () => {
  const file = `Name;Address;Due\nPia;${HOUSTON};25/3/99\nPia Two;${HOUSTON};3/4/99`;
  const refused = await run(file);
  expect(refused.code).toBe(1);
  expect(refused.stderr).toMatch(
    /Cell C3: .*\nGive --dates.*\nNothing was imported/
  );
  expect(await jobsNamed('Pia')).toEqual([]);
  expect((await run(file, '--dates', 'day-first')).stdout).toBe(
    'Imported 2 jobs.\n'
  );
});

it('asks which of two sheets of jobs is meant', async () => {
  const sheet = (name: string) => [
    ['Name', 'Address'],
    [name, HOUSTON],
  ];
  const file = workbookOf({ March: sheet('Quin'), April: sheet('Rosa') });
  expect((await run(file, ...DUE)).stderr).toContain(
    '--sheet with one of "March", "April"'
  );
  await run(file, ...DUE, '--sheet', 'april', '--received-now');
  expect(await jobsNamed('Rosa')).toMatchObject([
    { receivedAt: expect.any(String) },
  ]);
});

it.each([
  [[], 'Give --due'],
  [[...DUE, '--client', 'Nobody'], 'No client is named "Nobody"'],
  [[...DUE, '--server', 'no@example.com'], 'No active user'],
])('refuses the options %j', async (options, message) => {
  const { code, stderr } = await run(
    `Name;Address\nSol;${HOUSTON}`,
    ...options
  );
  expect([code, stderr]).toEqual([1, expect.stringContaining(message)]);
});
