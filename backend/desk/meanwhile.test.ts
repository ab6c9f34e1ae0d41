// The office's list stays true when two things happen at once.
import { setTimeout } from 'node:timers/promises';
import { expect, it } from 'vitest';

import { inTransaction } from '../db';
import { changeJobs } from '../jobs/bulk';
import { fillListTable } from '../jobs/list/table';
import { deleteJob } from '../jobs/service';
import { SERVED } from '../testing/office';
import { finishRenames } from '../users/serverOrder';
import { idsOf, startDeskOffice } from './testing/deskOffice';

const desk = await startDeskOffice();
const { backend, office, addSignedInUser, addClient, addJobs, found } = desk;
const { db } = backend;

/** Gives `work` the chance to finish first, which it cannot if it must wait for a lock. */
const letRun = (work) => Promise.race([work, setTimeout(300)]);

const rename = ({ id }, name) => office.put(`/users/${id}`, { name });

/** Ann has the first job, and Max the second. */
async function addTwoServers() {
  const clientId = await addClient();
  const [ann, max] = [await addSignedInUser(), await addSignedInUser()];
  await rename(ann, 'Ann');
  await rename(max, 'Max');
  const jobs = await addJobs(
    [ann, max].map(({ id }) => ({ clientId, assignedUserId: id }))
  );
  const byServer = () => found({ clientId, sort: 'server' });
  return { clientId, ann, max, jobs, byServer };
}

it('leaves out a job that is deleted while the list is being filled', async () => {
  const clientId = await addClient();
  const [kept, deleted] = await addJobs([{ clientId }, { clientId }]);
  await db.deleteFrom('jobList').execute();
  let deleting;
  await fillListTable(
    db.withPlugin({
      transformQuery: ({ node }) => node,
      async transformResult({ result }) {
        if (result.rows[0]?.recipientName) {
          await letRun((deleting ??= deleteJob(db, office, deleted.id)));
        }
        return result;
      },
    })
  );
  await deleting;
  expect(await found({ clientId })).toEqual([kept.id]);
});

it('sorts by the new name a job that was being assigned during a rename', async () => {
  const { clientId, ann, jobs, byServer } = await addTwoServers();
  const [given] = await addJobs([{ clientId, assignedUserId: null }]);
  let renaming;
  await inTransaction(db, async (trx) => {
    const change = { assignedUserId: ann.id };
    await changeJobs(trx, office, { ids: [given.id], change });
    await letRun((renaming = rename(ann, 'Zoe')));
  });
  expect((await renaming).status).toBe(200);
  expect(await byServer()).toEqual(idsOf([jobs[1], jobs[0], given]));
});

it('finishes a rename that was cut short', async () => {
  const { ann, jobs, byServer } = await addTwoServers();
  await db
    .updateTable('users')
    .set({ name: 'Zoe' })
    .where('id', '=', ann.id)
    .execute();
  await finishRenames(db);
  expect(await byServer()).toEqual(idsOf(jobs).toReversed());
});

it('takes every upload beside bulk changes and renames', async () => {
  const { clientId, ann, max } = await addTwoServers();
  const jobs = await addJobs(
    Array(8).fill({ clientId, assignedUserId: ann.id })
  );
  const others = await Promise.all(
    jobs.flatMap((job, n) => [
      desk.upload(job, SERVED, ann).then(() => undefined),
      desk.changeAll(jobs.toReversed(), {
        assignedUserId: [ann, max][n % 2].id,
      }),
      rename(ann, `Ann ${n}`),
      office.put(`/clients/${clientId}`, { name: `Firm ${n}` }),
      office.get('/queues'),
    ])
  );
  expect(others.filter((reply) => reply && reply.status >= 500)).toEqual([]);
  expect(await found({ clientId, status: 'served' })).toHaveLength(8);

  const readRows = () =>
    db.selectFrom('jobList').selectAll().orderBy('seq').execute();
  const kept = await readRows();
  await db.deleteFrom('jobList').execute();
  await fillListTable(db);
  expect(kept).toEqual(await readRows());
});
