import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';

import { startTestBackend } from '../testing';
import { attemptOn, setUpOffice } from '../testing/office';
import { lostAttempt, sendForReview } from './testing/tray';

const backend = await startTestBackend();
afterAll(backend.close);
const { server, addJob, addSignedInUser } = await setUpOffice(backend.url);

it('stores an attempt once, however often it is sent', async () => {
  const attempt = lostAttempt({ lat: 91 });
  const replies = await Promise.all(
    [1, 2, 3, 4].map(() => sendForReview(server, attempt))
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([
    200, 200, 200, 201,
  ]);
  for (const { body } of replies) {
    expect(body).toEqual({
      id: attempt.id,
      receivedAt: replies[0].body.receivedAt,
    });
  }
});

it('does not take an attempt that is already on its job', async () => {
  const attempt = attemptOn(await addJob());
  const { receivedAt } = (await server.post('/attempts', attempt)).body;
  expect(await sendForReview(server, attempt)).toMatchObject({
    status: 200,
    body: { id: attempt.id, receivedAt },
  });
});

it('tells its sender, and nobody else, that the backend holds it', async () => {
  const [attempt, other] = [lostAttempt(), await addSignedInUser()];
  await sendForReview(server, attempt);
  const ids = [attempt.id, randomUUID()];
  const missingFor = async (user) =>
    (await user.post('/attempts/missing', { ids })).body.ids;
  const recentFor = async (user) =>
    (await user.get('/jobs?assigned=me')).body.recentAttemptIds;
  expect(await missingFor(server)).toEqual([ids[1]]);
  expect(await recentFor(server)).toContain(attempt.id);
  expect(await missingFor(other)).toEqual(ids);
  expect(await recentFor(other)).toEqual([]);
});
