import { afterAll, describe, expect, it } from 'vitest';

import { inTransaction } from '../db';
import { startTestBackend } from '../testing';
import { openOffice } from '../testing/office';
import { createJob, deleteJob, setJobStatus } from './jobs';
import { searchJobs } from './search';

const backend = await startTestBackend();
afterAll(backend.close);
const { office, addJob, jobInput } = await openOffice(backend.url);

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

it('pages through common and rare words alike, in order', async () => {
  const jobs = [];
  await inTransaction(backend.db, async (trx) => {
    for (let n = 0; n < 500; n++) {
      const { record } = await createJob(
        trx,
        jobInput({
          recipientName: `Many ${n % 7 === 0 ? 'Few' : 'Others'} ${n < 200 ? 'Early' : ''}`,
          dueDate: `2027-03-${10 + ((n * 7) % 19)}`,
        })
      );
      if (n % 5 === 0)
        await setJobStatus(trx, record.id, { status: 'cancelled' });
      if (n % 100 === 1) await deleteJob(trx, record.id);
      else jobs.push({ ...record, isOpen: n % 5 !== 0 });
    }
  });
  const ids = (list) => list.map(({ id }) => id);
  for (const q of ['many', 'few', 'early', 'many few', 'others early']) {
    const matches = jobs.filter((job) =>
      job.recipientName.toLowerCase().includes(q)
    );
    const open = matches.filter(({ isOpen }) => isOpen);
    // With words counted as common from 100 matches, each way of finding runs.
    for (const ask of [
      overHttp,
      (search) => searchJobs(backend.db, search, 100),
    ]) {
      expect(await found({ q }, ask)).toEqual(ids(matches).reverse());
      expect(await found({ q, status: 'cancelled' }, ask)).toEqual(
        ids(matches.filter(({ isOpen }) => !isOpen)).reverse()
      );
      expect(await found({ q, status: 'open' }, ask)).toEqual(
        ids(open.toSorted((a, b) => a.dueDate.localeCompare(b.dueDate)))
      );
    }
  }
});
