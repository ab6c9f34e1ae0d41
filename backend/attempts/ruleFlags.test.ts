import { expect, it } from 'vitest';

import { basisOf } from '@psf/core';

import { startJobOffice } from '../testing/jobOffice';
import { DOOR, SERVED, attemptOn } from '../testing/office';

const { server, list, upload, addJobUnder } = await startJobOffice();

const FAR = { lat: DOOR.lat + 0.05 };
const SUBSTITUTE = { ...SERVED, outcome: 'substitute' };
const answering = (field: string, value: string) => ({
  ...SUBSTITUTE,
  details: [{ field, value }],
});

it.each([
  [[], {}, {}],
  [['tooFar'], {}, FAR],
  [['lowAccuracy'], {}, { accuracyM: 51 }],
  [['staleFix'], {}, { fixAt: '2025-03-01T21:00:00.000-06:00' }],
  [['nameDiffers'], {}, { ...SERVED, personServed: 'Kim Lee' }],
  // It is Saturday at the door.
  [
    ['noServiceDay'],
    { noServiceDays: [6] },
    { attemptedAt: '2025-03-02T03:30:00Z' },
  ],
  [['underAge'], { minRecipientAge: 18 }, answering('age', '12')],
  [['answeredNo'], { mustBeYes: ['livesHere'] }, answering('livesHere', 'no')],
  [['diligenceShort'], { diligence: { visits: 2 } }, SUBSTITUTE],
])(
  'gives %j to a program’s attempt, and knows its repeat',
  async (flags, rule, changes) => {
    const job = await addJobUnder([rule]);
    const attempt = attemptOn(job, changes);
    const first = await server.post('/attempts', attempt);
    expect(first.body.raisedFlags ?? []).toEqual(flags);
    expect(first).toMatchObject({ status: 201, body: { ...attempt, flags } });
    expect(await server.post('/attempts', attempt)).toMatchObject({
      status: 200,
      body: { flags },
    });
  }
);

it('shows such an attempt to the office and to its signer', async () => {
  const job = await addJobUnder([{}]);
  const { id } = await upload(job, { ...SERVED, ...FAR, basis: null });
  expect(await list('/attempts?queue=flagged')).toContainEqual(
    expect.objectContaining({ id })
  );
  const { body } = await server.get(
    `/jobs/${job.id}/proofs/${server.id}/service`
  );
  expect(body.draft.flagged).toMatchObject([
    { attemptId: id, flags: ['tooFar'] },
  ]);
});

it('holds an attempt to the rules that its phone had', async () => {
  const job = await addJobUnder([{}]);
  const rules = (await list('/rules')).filter(
    (it) => it.clientId === job.clientId
  );
  expect(
    (await upload(job, { ...FAR, basis: basisOf(job, []) })).flags
  ).toEqual([]);
  expect(
    (await upload(job, { ...FAR, basis: basisOf(job, rules) })).flags
  ).toEqual(['tooFar']);
});

it('waives the distance for one who could not reach the door', async () => {
  const exceptions = [{ kind: 'noDoorAccess', statement: 'A locked gate' }];
  const job = await addJobUnder([{}]);
  const { flags } = await upload(job, { ...FAR, exceptions, basis: null });
  expect(flags).toEqual(['noDoorAccess']);
});

it('gives an app of 1.1.0 no flag for which it would refuse its receipt', async () => {
  const job = await addJobUnder([{}]);
  const rules = (await list('/rules')).filter(
    (it) => it.clientId === job.clientId
  );
  const { caseNumber, ...oldBasis } = basisOf(job, rules);
  const flagsWith = async (basis) =>
    (await upload(job, { ...SERVED, ...FAR, personServed: 'Kim Lee', basis }))
      .raisedFlags;
  expect(await flagsWith(oldBasis)).toEqual(['tooFar']);
  expect(await flagsWith({ ...oldBasis, caseNumber })).toEqual([
    'tooFar',
    'nameDiffers',
  ]);
});

it('does not hold against a resent service the visits that a restore took', async () => {
  const job = await addJobUnder([{ diligence: { visits: 2 } }]);
  const { body } = await server.post('/attempts/resent', {
    attempt: attemptOn(job, SUBSTITUTE),
    photos: [],
  });
  expect(body.flags).toEqual(['sentAfterRestore']);
});
