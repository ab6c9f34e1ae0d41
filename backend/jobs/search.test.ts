import { afterAll, describe, expect, it } from 'vitest';

import { inTransaction } from '../db';
import { startTestBackend } from '../testing';
import { SERVED, attemptOn, openOffice } from '../testing/office';
import { searchTextOf } from './jobWords';
import { createJob, deleteJob, setJobStatus, updateJob } from './jobs';
import { searchJobs } from './search';

const backend = await startTestBackend();
afterAll(backend.close);
const { office, server, addJob, jobInput } = await openOffice(backend.url);

const overHttp = async (search) =>
  (await office.get(`/jobs?${new URLSearchParams(search)}`)).body;

async function found(search, ask = overHttp) {
  const ids = [];
  let cursor;
  do {
    const page = await ask({ ...search, ...(cursor && { cursor }) });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

describe('a search', async () => {
  const job = await addJob({
    caseNumber: '4:26-CV-00917',
    recipientName: 'José O’Neil-Núñez 李雷',
  });

  it.each([
    'jose',
    'NUÑEZ, jos',
    "o'neil",
    'oneil',
    'neil nunez',
    '李',
    '4:26-cv-00917',
    '426CV009',
    'cv 00917',
    'CV-00917',
    '00917',
    ' jose  009 ',
  ])('for %j finds the job', async (q) => {
    expect(await found({ q })).toEqual([job.id]);
  });

  it.each(['ose', 'jose smith', 'j%e', 'j_se', "' or 1=1 --"])(
    'for %j does not',
    async (q) => {
      expect(await found({ q })).toEqual([]);
    }
  );

  it('follows an edit', async () => {
    const { id } = await addJob({ recipientName: 'Wrong Spelling' });
    await office.put(
      `/jobs/${id}`,
      jobInput({ recipientName: 'Right Spelling' })
    );
    expect(await found({ q: 'wrong' })).toEqual([]);
    expect(await found({ q: 'right spell' })).toEqual([id]);
    await office.delete(`/jobs/${id}`);
    expect(await found({ q: 'right' })).toEqual([]);
  });
});

it('agrees with a plain reading of every job, by each way of finding', async () => {
  const NAMES = ['Maria Martin', 'Mark Garcia', 'Li Mar', 'Ana Garcia-Marsh'];
  const jobs = [];
  const create = async (trx, n) => {
    const input = jobInput({
      caseNumber: `${n < 150 ? 1991 : 1992}-K-${n}`,
      recipientName: `${NAMES[n % 7] ?? 'Marta Many'} Zed`,
      dueDate: `2027-03-${10 + ((n * 7) % 19)}`,
    });
    let { record } = await createJob(trx, input);
    const { id } = record;
    if (n % 11 === 0) {
      record = await updateJob(trx, id, {
        ...input,
        recipientName: 'Garcia Maria Zed',
      });
    }
    if (n % 5 === 0)
      record = await setJobStatus(trx, id, { status: 'cancelled' });
    if (n % 20 === 0) record = await setJobStatus(trx, id, { status: 'open' });
    if (n % 100 === 1) await deleteJob(trx, id);
    else jobs.push(record);
  };
  await inTransaction(backend.db, async (trx) => {
    for (let n = 0; n < 500; n++) await create(trx, n);
  });
  const served = jobs.filter(
    ({ status }, n) => n % 4 === 0 && status === 'open'
  );
  await Promise.all(
    served.map((job) => server.post('/attempts', attemptOn(job, SERVED)))
  );
  for (const job of served) job.status = 'served';
  for (const job of served.slice(0, 9)) {
    await office.post(`/jobs/${job.id}/status`, { status: 'open' });
    job.status = 'open';
  }

  const queries = [
    ...['zed', 'mar', 'maria', 'garcia', '1991', '199', '1991k1', 'k4 z'],
    ...[
      'maria martin',
      'mar maria',
      'garcia ma',
      'li ma',
      'marsh garcia',
      '1991 zed',
    ],
  ];
  for (const q of queries) {
    const matches = jobs.filter((job) =>
      q.split(' ').every((term) => searchTextOf(job).includes(` ${term}`))
    );
    expect(matches.length).toBeGreaterThan(0);
    for (const status of [undefined, 'open', 'served', 'cancelled']) {
      const listed = matches.filter(
        (job) => (status ?? job.status) === job.status
      );
      if (status === 'open')
        listed.sort((a, b) => a.dueDate.localeCompare(b.dueDate));
      else listed.reverse();
      for (const most of [undefined, { open: 20, other: 20 }]) {
        const ask = (search) => searchJobs(backend.db, search, most);
        expect(await found({ q, status }, ask), `${q}, ${status}`).toEqual(
          listed.map(({ id }) => id)
        );
      }
    }
  }
  expect(await found({ q: 'zed' })).toHaveLength(jobs.length);
});
