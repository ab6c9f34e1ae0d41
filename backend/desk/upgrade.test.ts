import { expect, it, onTestFinished } from 'vitest';

import { startOnFirstRelease } from '../db/testing/firstRelease';
import { startOnReleased } from '../db/testing/releasedStorage';
import release11 from '../testing/storage-1.1.0.json';
import release13 from '../testing/storage-1.3.0.json';
import release14 from '../testing/storage-1.4.0.json';
import { readersFor } from './testing/deskOffice';

/** Due dates move far off, but for that of the first job, which is open. */
async function startOn(released, changeRows = (_rows) => undefined) {
  const copy = structuredClone(released);
  for (const table of ['jobs', 'jobSearch']) {
    copy.rows[table]?.forEach((row, index) => {
      row.dueDate = index ? '2900-01-01' : '2020-01-01';
    });
  }
  changeRows(copy.rows);
  const { office, close } = await startOnReleased(copy, false);
  onTestFinished(close);
  return readersFor(office);
}

const USUAL = {
  ...{ overdue: 1, unassigned: 0, unattempted: 0, mailing: 0, proof: 0 },
  ...{ flagged: 0, flaggedAttempts: 0, unmatched: 0 },
};

it.each([
  ['1.1.0', release11, 4, { flagged: 1, flaggedAttempts: 1 }],
  ['1.3.0', release13, 7, { unmatched: 1 }],
  ['1.4.0', release14, 9, { unassigned: 1, unattempted: 2, mailing: 1 }],
])('counts what %s stored', async (_name, released, total, counts) => {
  const { countQueues, found, pageOf } = await startOn(released);
  expect(await countQueues()).toEqual({ ...USUAL, ...counts });
  expect(await found({ sort: 'recipient' })).toHaveLength(total);
  const { items } = await pageOf({}, '/users');
  expect(items.find(({ email }) => email === 'sam@example.com')).toMatchObject({
    overdueJobs: 1,
    lastCallAt: expect.any(String),
  });
});

it('reads the flags of 1.4.0 through their amendments', async () => {
  const { attempts } = release14.rows;
  const { countQueues, found } = await startOn(release14, (rows) => {
    for (const row of rows.attempts) {
      row.record = row.record.replace('"flags":[]', '"flags":["tooFar"]');
    }
  });
  const awaiting = attempts.filter(
    ({ amendments }) => !/"kind":"(void|review)"/.test(amendments)
  );
  expect(awaiting).toHaveLength(attempts.length - 2);
  expect(await countQueues()).toMatchObject({
    flaggedAttempts: awaiting.length,
  });
  expect(new Set(await found({ queue: 'flagged' }))).toEqual(
    new Set(awaiting.map(({ jobId }) => jobId))
  );
});

it('takes the last upload as the last call of a user with no session left', async () => {
  const { id } = release14.rows.users.find(({ name }) => name.includes('Sam'));
  const { pageOf } = await startOn(release14, (rows) => {
    rows.sessions = rows.sessions.filter(({ userId }) => userId !== id);
  });
  const last = release14.rows.attempts.findLast(({ userId }) => userId === id);
  const { items } = await pageOf({}, '/users');
  expect(items.find((user) => user.id === id).lastCallAt).toBe(
    JSON.parse(last.record).receivedAt
  );
});

it('counts what the first release stored', async () => {
  const { pageOf } = readersFor((await startOnFirstRelease()).office);
  expect((await pageOf()).total).toBe(880);
  expect((await pageOf({}, '/queues')).unattempted).toBe(219);
});
