import fc from 'fast-check';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { JOB_STATUSES, SEARCHED_FIELDS, searchJobs } from '@psf/core';

import { inTransaction } from '../db';
import { startBackend } from '../server';
import { SERVED, WORKPLACE, attemptOn } from '../testing/office';
import { createJob, deleteJob, updateJob } from './service';
import { changeJobStatus } from './status';
import { idsOf, startOffice } from './testing/searchOffice';

describe('a search', async () => {
  const { backend, office, server, client, addJob, jobInput, found } =
    await startOffice();
  afterAll(backend.close);
  await office.put(`/clients/${client.id}`, { name: 'Baker & Lowe' });
  const job = await addJob({
    caseNumber: '4:26-CV-00917',
    recipientName: 'José O’Neil-Núñez Đỗ 李雷',
    addressLine: '55 Elm St',
  });

  it.each([
    ...[
      'jose',
      'ose',
      'NUÑEZ, jos',
      "o'neil",
      'oneil',
      'neil nunez',
      'do',
      '李',
    ],
    ...['4:26-cv-00917', '426CV009', 'cv 00917', 'CV-00917', '00917', '917'],
    ...['4:26-cv-917', '4:26-cv-00917-ABC', ' jose  009 ', '55 elm lowe'],
    ...['jose\\', 'jo\0se', 'jose '.repeat(1000)],
  ])('finds the job by query %#', async (q) => {
    expect(await found({ q })).toEqual([job.id]);
  });

  it.each(['seo', 'jose smith', 'j%e', 'j_se', "' or 1=1 --"])(
    'for %j does not',
    async (q) => expect(await found({ q })).toEqual([])
  );

  it('gives whole jobs', async () => {
    expect((await office.get('/jobs?q=jose')).body.items).toEqual([job]);
  });

  it('stores the longest fields, which folding makes longer still', async () => {
    const hangul = (n) => String.fromCodePoint(0xac01 + ((n * 7919) % 11_000));
    const caseNumber = Array.from({ length: 500 }, (_, n) => hangul(n)).join(
      ''
    );
    const { id } = await addJob({ caseNumber, recipientName: '½'.repeat(500) });
    expect(await found({ q: caseNumber })).toEqual([id]);
  });

  it('follows an edit, a deletion and an attempt', async () => {
    const { id } = await addJob({ recipientName: 'Wrong Spelling' });
    await office.put(
      `/jobs/${id}`,
      jobInput({ recipientName: 'Right Spelling' })
    );
    expect(await found({ q: 'wrong' })).toEqual([]);
    expect(await found({ q: 'right spell' })).toEqual([id]);
    await office.delete(`/jobs/${id}`);
    expect(await found({ q: 'right' })).toEqual([]);
    await server.post('/attempts', attemptOn({ id }));
    expect(await found({ q: 'right', status: 'cancelled' })).toEqual([id]);
    await office.post(`/jobs/${id}/status`, { status: 'open' });
    expect(await found({ q: 'right', status: 'open' })).toEqual([id]);
    await server.post('/attempts', attemptOn({ id }, SERVED));
    expect(await found({ q: 'right', status: 'open' })).toEqual([]);
    expect(await found({ q: 'right', status: 'served' })).toEqual([id]);
  });

  it("finds a client's reference and another address, until they are gone", async () => {
    const { id } = await addJob({
      clientReference: 'HP-7731',
      otherAddresses: [WORKPLACE],
    });
    expect(await found({ q: 'hp7731 sugar land 77479' })).toEqual([id]);
    await office.put(
      `/jobs/${id}`,
      jobInput({ clientReference: null, otherAddresses: [] })
    );
    expect(await found({ q: 'hp7731' })).toEqual([]);
    expect(await found({ q: 'sugar' })).toEqual([]);
  });

  it("follows a client's new name, also for jobs that are saved meanwhile", async () => {
    const clientId = (await office.post('/clients', { name: 'Oldfirm' })).body
      .id;
    const [closed, edited] = [
      await addJob({ clientId }),
      await addJob({ clientId }),
    ];
    await office.post(`/jobs/${closed.id}/status`, { status: 'cancelled' });
    const [added] = await Promise.all([
      addJob({ clientId }),
      office.put(`/clients/${clientId}`, { name: 'Newfirm' }),
      office.put(`/jobs/${edited.id}`, { ...edited, city: 'Katy' }),
    ]);
    expect(await found({ q: 'oldfirm' })).toEqual([]);
    expect(await found({ q: 'newfirm' })).toEqual(
      idsOf([added, edited, closed])
    );
    expect(await found({ q: 'newfirm katy' })).toEqual([edited.id]);
  });

  it('has its missing rows filled in by backends that start together', async () => {
    const rows = backend.db.selectFrom('jobSearch').selectAll().orderBy('seq');
    await addJob();
    const before = await rows.execute();
    await backend.db.deleteFrom('jobSearch').where('seq', '!=', 2).execute();
    const started = await Promise.all(
      [1, 2].map(() => startBackend(backend.config))
    );
    await Promise.all(started.map((other) => other.close()));
    expect(await rows.execute()).toEqual(before);
  });
});

it.each([49, 50, 51, 101])(
  'puts %i jobs of an exact case number first, across pages',
  async (count) => {
    const { backend, office, jobInput, found } = await startOffice();
    onTestFinished(backend.close);
    const [exact, others] = [[], []];
    await inTransaction(backend.db, async (trx) => {
      const add = async (caseNumber) =>
        (await createJob(trx, office, jobInput({ caseNumber }))).record.id;
      while (exact.length < count) {
        exact.push(await add('24-CV-012'));
        others.push(await add('24-CV-120'));
      }
    });
    const q = '24-cv-12';
    expect(await found({ q, status: 'open' })).toEqual([...exact, ...others]);
    expect(await found({ q })).toEqual([...others, ...exact].reverse());
  }
);

describe('with random jobs and queries', () => {
  const joined = (parts, separators) =>
    fc
      .array(fc.tuple(parts, fc.constantFrom(...separators)), {
        minLength: 1,
        maxLength: 3,
      })
      .map((pairs) => pairs.flat().join(''));
  const oddText = fc
    .string({ unit: 'grapheme', maxLength: 3 })
    .map((text) => `x${text}`);
  const name = joined(
    fc.oneof(
      {
        weight: 5,
        arbitrary: fc.constantFrom(
          ...'Ana Đặng de La O’Neil Weiß 李雷 100% a_b c\\d'.split(' ')
        ),
      },
      oddText
    ),
    [' ', '-', '']
  );
  const caseNumber = joined(
    fc.constantFrom(...'4:26 CV 12 012 120 0 24-CV-12 ABC'.split(' ')),
    ['-', '', ' ']
  );
  const fields = fc.record({
    caseNumber: fc.option(caseNumber),
    clientReference: fc.option(caseNumber, { freq: 2 }),
    recipientName: name,
    addressLine: fc.oneof(name, caseNumber),
    postcode: fc.constantFrom('01200', '77002-0012'),
    dueDate: fc.constantFrom('2027-03-01', '2027-03-02', '2027-11-01'),
  });
  const history = fc.record({
    created: fields,
    edited: fc.option(fields, { freq: 2 }),
    status: fc.constantFrom(
      'open',
      'open',
      'nonserved',
      'cancelled',
      'deleted'
    ),
  });

  async function addJobs(db, office, jobInput, histories) {
    const jobs = [];
    for (const { created, edited, status } of histories) {
      const { id } = (await createJob(db, office, jobInput(created))).record;
      if (edited) await updateJob(db, office, id, jobInput(edited));
      if (status === 'deleted') await deleteJob(db, office, id);
      else jobs.push(await changeJobStatus(db, office, id, { status }));
    }
    return jobs;
  }

  // The Job List calls `searchJobs`. CI runs this on SQLite and on PostgreSQL.
  it('the database gives the same jobs as a phone, in order', async () => {
    const { backend, office, jobInput, found } = await startOffice();
    onTestFinished(backend.close);
    const seed = 20_270_110;
    const jobs = await inTransaction(backend.db, (trx) =>
      addJobs(trx, office, jobInput, fc.sample(history, { seed, numRuns: 250 }))
    );
    const partOfAJob = fc
      .tuple(fc.constantFrom(...jobs), fc.nat(40), fc.nat(12))
      .map(([job, start, length]) =>
        SEARCHED_FIELDS.map((field) => job[field])
          .join(' ')
          .slice(start, start + length)
      );
    const query = joined(fc.oneof(name, caseNumber, partOfAJob), [' ', '']);
    const status = fc.option(fc.constantFrom(...JOB_STATUSES), { freq: 2 });

    const counts = [];
    async function expectSameJobs(q, status) {
      const listed = jobs.filter((job) => !status || job.status === status);
      if (status === 'open')
        listed.sort((a, b) => a.dueDate.localeCompare(b.dueDate));
      else listed.reverse();
      const ids = await found({ q, ...(status && { status }) });
      expect(ids).toEqual(idsOf(searchJobs(listed, q)));
      counts.push(ids.length);
    }
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(query, caseNumber, partOfAJob),
        status,
        expectSameJobs
      ),
      { seed, numRuns: 300 }
    );
    expect(Math.min(...counts)).toBe(0);
    expect(Math.max(...counts)).toBeGreaterThan(100);
  });
});
