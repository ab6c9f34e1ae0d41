import { afterAll, expect, it } from 'vitest';

import { basisOf } from '@psf/core';

import { startTestBackend } from '../testing';
import { attemptOn, ruleInput, setUpOffice } from '../testing/office';

const backend = await startTestBackend();
afterAll(backend.close);
const { office, server, addJob } = await setUpOffice(backend.url);
const job = await addJob();
const basis = basisOf(job, [(await office.post('/rules', ruleInput())).body]);

const upload = (changes = {}, ruleChanges = {}) => {
  const rules = [{ ...basis.rules[0], ...ruleChanges }];
  const body = attemptOn(job, { basis: { ...basis, rules, ...changes } });
  return server.post('/attempts', body);
};

it('stores the copy of a rule that each attempt carries', async () => {
  const stored = [];
  for (const minPhotos of [2, 2, 0, 2]) {
    stored.push((await upload({}, { minPhotos })).body.basis);
  }
  const changed = { ...basis, rules: [{ ...basis.rules[0], minPhotos: 0 }] };
  expect(stored).toEqual([basis, basis, changed, basis]);
});

it('names a fault in or beside a rule that was valid before', async () => {
  await upload();
  const replies = [
    await upload({}, { minPhotos: '2' }),
    await upload({ city: '' }),
  ];
  expect(replies.map(({ status }) => status)).toEqual([422, 422]);
  expect(JSON.stringify(replies[0].body)).toContain('basis.rules[0].minPhotos');
  expect(JSON.stringify(replies[1].body)).toContain('basis.city');
});

it('counts each of many attempts that arrive at once on the jobs at one door', async () => {
  const jobs = [await addJob(), await addJob(), await addJob()];
  const attempts = jobs.flatMap((each) =>
    [1, 2, 3, 4].map(() =>
      attemptOn(each, { basis: basisOf(each, basis.rules) })
    )
  );
  const replies = await Promise.all(
    [...attempts, ...attempts].map((body) => server.post('/attempts', body))
  );
  const count = (status) => replies.filter((it) => it.status === status).length;
  expect([count(201), count(200)]).toEqual([12, 12]);
  for (const { id, version } of jobs) {
    const { body } = await office.get(`/jobs/${id}`);
    expect([body.attemptCount, body.visits.length, body.version]).toEqual([
      4,
      4,
      version + 4,
    ]);
  }
});
