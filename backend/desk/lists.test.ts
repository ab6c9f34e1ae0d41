import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { JOB_SORTS, JOB_STATUSES, LIMITS, searchJobs } from '@psf/core';

import { startBackend } from '../server';
import { faultsOf } from '../testing/jobOffice';
import { SERVED } from '../testing/office';
import { idsOf, startDeskOffice } from './testing/deskOffice';

// So that these few jobs are read in each of the ways that many would be.
vi.mock('../jobs/list/manyJobs', () => ({ MANY_JOBS: 60 }));
vi.mock('../../core/common/limits', async (original) => ({
  LIMITS: { ...(await original()).LIMITS, countedMatches: 55 },
}));

const desk = await startDeskOffice();
const { office, server, addJob, addJobs, addClient, found, pageOf } = desk;
const { backend, upload, edit, changeStatus, readJob, amend } = desk;

async function addServer(name) {
  const user = await desk.addSignedInUser();
  await office.put(`/users/${user.id}`, { name });
  return user;
}

describe('with jobs of every kind', async () => {
  // Each list is in the order that a sort must give.
  const cases = ['', '26-CV-9', '26-cv-010', '26 CV 11', '26-CV-100', 'A-1'];
  const names = ['ada Lee', 'Ángel Ruiz', 'Bo Lee', 'Đỗ Lee', 'Zed', '李雷'];
  const clients = [];
  for (const name of ['abbot', 'Émile', 'Fox']) {
    clients.push(await addClient(name));
  }
  const servers = [
    { id: null },
    await addServer('ann'),
    await addServer('Ann Lee'),
    await addServer('Òscar'),
  ];
  const inputs = fc.record({
    caseNumber: fc.constantFrom(...cases),
    recipientName: fc.constantFrom(...names),
    clientId: fc.constantFrom(clients[0], ...clients),
    assignedUserId: fc.constantFrom(...idsOf(servers)),
    dueDate: fc.constantFrom('2020-01-05', '2020-11-01', '2900-01-01'),
  });
  const jobs = [];
  const added = await addJobs(
    fc.sample(fc.noBias(inputs), { seed: 1, numRuns: 170 })
  );
  for (const [n, job] of added.entries()) {
    const assignee = servers.find(({ id }) => id === job.assignedUserId);
    const isFlagged = assignee.id !== null && n % 4 === 0;
    if (isFlagged) await upload(job, { flags: ['tooFar'] }, assignee);
    if (assignee.id && n % 7 === 0) await upload(job, SERVED, assignee);
    else if (n % 11 === 0) await changeStatus(job, 'nonserved');
    else if (n % 13 === 0) await changeStatus(job, 'cancelled');
    jobs.push({ ...(await readJob(job)), isFlagged });
  }
  await office.delete(`/jobs/${(await addJob()).id}`);

  const RANKS = {
    dueDate: (job) => Date.parse(job.dueDate),
    caseNumber: (job) => cases.indexOf(job.caseNumber),
    recipient: (job) => names.indexOf(job.recipientName),
    client: (job) => clients.indexOf(job.clientId),
    server: (job) => idsOf(servers).indexOf(job.assignedUserId),
    status: (job) => JOB_STATUSES.toSorted().indexOf(job.status),
    attempts: (job) => job.attemptCount,
    newest: (job) => -jobs.indexOf(job),
  };
  const isOpen = (job) => job.status === 'open';
  const QUEUES = {
    overdue: (job) => isOpen(job) && job.dueDate < '2021',
    unassigned: (job) => isOpen(job) && !job.assignedUserId,
    unattempted: (job) => isOpen(job) && job.attemptCount === 0,
    flagged: (job) => job.isFlagged,
  };

  function expected({ sort, queue, q = '', ...fields }) {
    const isOfOpen = fields.status === 'open' || (queue && queue !== 'flagged');
    const order = sort ?? (isOfOpen ? 'dueDate' : 'newest');
    const rankOf = RANKS[order.replace('-', '')];
    const listed = jobs
      .filter((job) => !queue || QUEUES[queue](job))
      .filter((job) => Object.keys(fields).every((k) => job[k] === fields[k]))
      .sort((a, b) => rankOf(a) - rankOf(b));
    if (order.startsWith('-')) listed.reverse();
    const matches = searchJobs(listed, q);
    return idsOf(sort ? listed.filter((it) => matches.includes(it)) : matches);
  }

  it.each(JOB_SORTS)('sorts by %s, across pages', async (sort) => {
    const filters = [{}, { status: 'open' }, { clientId: clients[0] }];
    for (const filter of [...filters, { q: 'lee' }, { q: 'zed' }]) {
      const query = { ...filter, sort };
      expect(await found(query)).toEqual(expected(query));
    }
  });

  it('combines any filters with any sort', () => {
    const filters = fc.record(
      {
        sort: fc.constantFrom(...JOB_SORTS),
        status: fc.constantFrom('open', ...JOB_STATUSES),
        queue: fc.constantFrom(...Object.keys(QUEUES)),
        clientId: fc.constantFrom(...clients),
        assignedUserId: fc.constantFrom(...idsOf(servers.slice(1))),
        q: fc.constantFrom('houston', 'lee', '26-cv-10', '26', 'nobody', ' '),
      },
      { requiredKeys: [] }
    );
    return fc.assert(
      fc.asyncProperty(filters, fc.nat(63), async (all, kept) => {
        const filter = Object.fromEntries(
          Object.entries(all).filter((_, index) => kept & (1 << index))
        );
        expect(await found(filter)).toEqual(expected(filter));
        expect((await pageOf(filter, '/jobs/ids')).ids).toEqual(
          expected(filter)
        );
      }),
      { seed: 20_270_110, numRuns: 150 }
    );
  });

  it('stops counting only a search, and says so', async () => {
    expect(await pageOf({ q: 'houston' })).toMatchObject({
      total: LIMITS.countedMatches,
      isTotalExact: false,
    });
    expect(await pageOf()).toMatchObject({ total: 170, isTotalExact: true });
  });

  it('takes the cursor of an older release', async () => {
    const { items } = await pageOf({ cursor: '4_2020-01-05' });
    expect(idsOf(items)).toEqual(idsOf(jobs.slice(0, 3)).reverse());
  });

  it('refuses the cursor of another sort, and unknown filters', async () => {
    const { nextCursor } = await pageOf({ sort: 'recipient' });
    for (const [name, query] of [
      ['cursor', `sort=attempts&cursor=${nextCursor}`],
      ['cursor', 'sort=attempts&cursor=1_attemptCount.61'],
      ['cursor', 'sort=recipient&cursor=1_recipientOrder.00'],
      ['sort', 'sort=hazard'],
      ['queue', 'queue=late'],
      ['clientId', 'clientId=abbot'],
    ]) {
      expect(faultsOf(await office.get(`/jobs?${query}`))).toEqual([422, name]);
    }
  });

  it('keeps its place when the last job of a page changes', async () => {
    const all = expected({ sort: 'recipient' });
    const { items, nextCursor: cursor } = await pageOf({ sort: 'recipient' });
    await edit(items.at(-1), { recipientName: 'Aaron' });
    const next = await pageOf({ sort: 'recipient', cursor });
    expect(idsOf(next.items)).toEqual(all.slice(50, 100));
  });
});

it('sorts by the present names of clients and servers', async () => {
  const users = [await addServer('Bea'), await addServer('Cal')];
  const clientIds = [await addClient('Bell'), await addClient('Cole')];
  const recipientName = 'Renamed';
  const [first, second] = await addJobs(
    [0, 1].map((n) => ({
      ...{ recipientName, clientId: clientIds[n] },
      assignedUserId: users[n].id,
    }))
  );
  await office.put(`/users/${users[0].id}`, { name: 'Dee' });
  await office.put(`/clients/${clientIds[0]}`, { name: 'Dunn' });
  for (const sort of ['client', 'server']) {
    expect(await found({ q: recipientName, sort })).toEqual(
      idsOf([second, first])
    );
  }
});

it('keeps the list as it would be if it were made afresh', async () => {
  const [deleted, moved, target] = await addJobs([{}, {}, {}]);
  await office.delete(`/jobs/${deleted.id}`);
  await upload(deleted);
  const service = await upload(moved, { ...SERVED, hazard: 'A dog' });
  await amend(service, 'move', { jobId: target.id });
  await edit(moved, { timeZone: 'Pacific/Guam', caseNumber: 'New 7' });
  await desk.changeAll([moved, target], {
    ...{ dueDate: '2031-01-01', assignedUserId: office.id },
  });
  await desk.changeAll([moved], { status: 'cancelled', isRush: true });
  await desk.countQueues();
  await office.put(`/users/${server.id}`, { name: 'Sam Renamed' });

  const { db } = backend;
  const readRows = () =>
    Promise.all([
      db.selectFrom('jobList').selectAll().orderBy('seq').execute(),
      db
        .selectFrom('jobSearch')
        .selectAll()
        .where('status', '!=', 'deleted')
        .orderBy('seq')
        .execute(),
    ]);
  const before = await readRows();
  await db.deleteFrom('jobList').execute();
  await db.deleteFrom('jobSearch').execute();
  const started = await Promise.all(
    [1, 2].map(() => startBackend(backend.config))
  );
  await Promise.all(started.map((other) => other.close()));
  expect(await readRows()).toEqual(before);
});
