// What a move tells the servers of its two jobs.
import { expect, it } from 'vitest';

import { attemptSchema } from '@psf/core';

import { startJobOffice } from '../testing/jobOffice';

const { office, server, addSignedInUser, addJob, upload, amend, edit } =
  await startJobOffice();

const FIRST = {
  ...{ caseNumber: 'CV-1111', recipientName: 'Ada First' },
  ...{ addressLine: '11 Alder St', documents: ['Writ of Alder'] },
};
const SECOND = {
  ...{ caseNumber: 'CV-2222', recipientName: 'Bo Second' },
  ...{ addressLine: '22 Birch St', documents: ['Writ of Birch'] },
};
const OF_FIRST = /CV-1111|Ada|Alder/;
const OF_SECOND = /CV-2222|Bo Second|Birch/;

const [heir, colleague] = [await addSignedInUser(), await addSignedInUser()];
const first = await addJob(FIRST);
const second = await addJob({ ...SECOND, assignedUserId: colleague.id });
const attempt = await upload(first);
const papers = { recipientName: 'Ada Respelled', documents: FIRST.documents };
await amend(attempt, 'correct', { changes: { papers, notes: 'A dog' } });
await amend(attempt, 'move', { jobId: second.id, addressId: null });
await edit(first, { assignedUserId: heir.id });

const textOf = async (caller, path: string) =>
  JSON.stringify((await caller.get(path)).body);

it.each([
  `/attempts/${attempt.id}`,
  `/jobs/${second.id}/attempts`,
  '/attempts?assigned=me',
  `/jobs/${second.id}/events`,
])('tells the new job’s server nothing of the old job (%#)', async (path) => {
  const text = await textOf(colleague, path);
  expect(text).not.toMatch(OF_FIRST);
  expect(text).toMatch(/Another job.*22 Birch St/);
});

it('still gives that server an attempt that an app can read', async () => {
  const { body } = await colleague.get(`/attempts/${attempt.id}`);
  expect(attemptSchema.validateSync(body, { strict: true })).toMatchObject({
    amendments: [{ changes: { notes: 'A dog' } }, { jobId: second.id }],
  });
});

it('tells the old job’s server nothing of the new job', async () => {
  const text = await textOf(heir, `/jobs/${first.id}/events`);
  expect(text).not.toMatch(OF_SECOND);
  expect(text).toMatch(/11 Alder St.*Another job/);
});

it('tells its author and the office of both', async () => {
  for (const caller of [server, office]) {
    const text = await textOf(caller, `/attempts/${attempt.id}`);
    expect(text).toMatch(OF_FIRST);
    expect(text).toMatch(OF_SECOND);
  }
});
