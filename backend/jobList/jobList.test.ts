import { afterAll, expect, it, vi } from 'vitest';

import { startTestBackend } from '../testing';
import { attemptOn, ruleInput, setUpOffice } from '../testing/office';

const backend = await startTestBackend();
afterAll(backend.close);
const { office, server, client, addSignedInUser, addJob } = await setUpOffice(
  backend.url
);

const reassign = (job) =>
  office.put(`/jobs/${job.id}`, { ...job, assignedUserId: server.id });

it('answers 304 until anything in it changes', async () => {
  const user = await addSignedInUser();
  const mine = { assignedUserId: user.id };
  let etag = '';
  async function changedList() {
    const list = () => user.get('/jobs?assigned=me', { 'if-none-match': etag });
    const fresh = await list();
    etag = fresh.headers.get('etag');
    await addJob();
    expect((await list()).status).toBe(304);
    return fresh.body.items;
  }
  expect(await changedList()).toEqual([]);
  const job = await addJob(mine);
  expect(await changedList()).toEqual([job]);
  await user.post('/attempts', attemptOn(job));
  expect(await changedList()).toMatchObject([{ attemptCount: 1 }]);
  await office.put(`/clients/${client.id}`, { name: 'Renamed' });
  expect(await changedList()).toMatchObject([{ clientName: 'Renamed' }]);
  await reassign(job);
  const other = await addJob(mine);
  expect(await changedList()).toEqual([other]);
  await office.delete(`/jobs/${other.id}`);
  expect(await changedList()).toEqual([]);
});

it('also changes with the caller, the rules and their own attempts', async () => {
  const user = await addSignedInUser();
  const job = await addJob({ assignedUserId: user.id });
  await reassign(job);
  let etag = '';
  async function changedList() {
    const { body, headers } = await user.get('/jobs?assigned=me', {
      'if-none-match': etag,
    });
    etag = headers.get('etag');
    return body;
  }
  const rulesEtag = async () => (await user.get('/rules')).headers.get('etag');
  expect(await changedList()).toEqual({
    items: [],
    nextCursor: null,
    user: (await user.get('/auth/me')).body,
    rulesEtag: await rulesEtag(),
    recentAttemptIds: [],
    awaitedProofs: [],
  });

  await office.post('/rules', ruleInput());
  expect((await changedList()).rulesEtag).toBe(await rulesEtag());
  const attempt = attemptOn(job);
  await user.post('/attempts', attempt);
  expect((await changedList()).recentAttemptIds).toEqual([attempt.id]);
  await office.put(`/users/${user.id}`, { role: 'coordinator' });
  expect((await changedList()).user.role).toBe('coordinator');
});

it('keeps a closed job for 30 days, and an open one for good', async ({
  onTestFinished,
}) => {
  const user = await addSignedInUser();
  const mine = { assignedUserId: user.id };
  const [open, closed] = [await addJob(mine), await addJob(mine)];
  await office.post(`/jobs/${closed.id}/status`, { status: 'cancelled' });
  onTestFinished(() => vi.useRealTimers());
  async function idsAfter(days) {
    vi.setSystemTime(Date.now() + days * 86_400_000);
    return (await user.get('/jobs?assigned=me')).body.items.map(({ id }) => id);
  }
  expect(await idsAfter(29)).toEqual([open.id, closed.id]);
  expect(await idsAfter(2)).toEqual([open.id]);
});
