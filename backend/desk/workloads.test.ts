import { afterEach, expect, it, vi } from 'vitest';

import { userWithWorkloadSchema } from '@psf/core';

import { PASSWORD, SERVED } from '../testing/office';
import { startDeskOffice } from './testing/deskOffice';

const { office, addSignedInUser, addJobs, upload, list, changeAll } =
  await startDeskOffice();
afterEach(() => vi.useRealTimers());

const MINUTE_MS = 60_000;

const rowOf = async ({ id }) =>
  userWithWorkloadSchema.validateSync(
    (await list('/users')).find((user) => user.id === id),
    { strict: true }
  );

it('counts open and overdue jobs, also of a deactivated user', async () => {
  const user = await addSignedInUser();
  const jobs = await addJobs(
    ['2020-01-01', '2020-01-01', '2900-01-01'].map((dueDate) => ({
      dueDate,
      assignedUserId: user.id,
    }))
  );
  await upload(jobs[0], SERVED, user);
  await office.put(`/users/${user.id}`, { active: false });
  expect(await rowOf(user)).toMatchObject({ openJobs: 2, overdueJobs: 1 });
  await changeAll(jobs, { assignedUserId: null });
  expect(await rowOf(user)).toMatchObject({ openJobs: 0, overdueJobs: 0 });
});

it('knows no call from a user who never signed in', async () => {
  const { body } = await office.post('/users', {
    ...{ email: 'new@example.com', name: 'New', role: 'server' },
    password: PASSWORD,
  });
  expect((await rowOf(body)).lastCallAt).toBeNull();
});

it.each([
  ['signing out', (user) => user.post('/auth/logout')],
  ['deactivation', ({ id }) => office.put(`/users/${id}`, { active: false })],
  [
    'a new password',
    ({ id }) => office.put(`/users/${id}`, { password: PASSWORD }),
  ],
])(
  'notes a call every five minutes, and keeps it after %s',
  async (_name, end) => {
    const start = Date.now();
    const moveTo = (minutes) =>
      vi.useFakeTimers({ toFake: ['Date'], now: start + minutes * MINUTE_MS });
    moveTo(0);
    const user = await addSignedInUser();
    async function noteOfCallAt(minutes) {
      moveTo(minutes);
      await user.get('/jobs?assigned=me');
      return (Date.parse((await rowOf(user)).lastCallAt) - start) / MINUTE_MS;
    }
    expect(await noteOfCallAt(4)).toBe(0);
    expect(await noteOfCallAt(6)).toBe(6);
    await end(user);
    expect(await noteOfCallAt(20)).toBe(6);
  }
);
