import { expect, it } from 'vitest';

import { RECORDED_ADDRESS, applyAmendments } from '@psf/core';

import { COORDINATOR, OTHER_SERVER, SERVER, aJob } from '@/testing/fixtures';

import '@/translation';

import { amendmentsOpenTo } from './amendmentRights';
import { jobEffectText } from './jobEffect';
import { moveChoices } from './moveChoices';
import { anAmendment, anAttempt } from './testing/attempts';

const job = aJob();

it.each([
  [SERVER, [], 'correct void'],
  [SERVER, ['void'], 'reinstate'],
  [OTHER_SERVER, [], ''],
  [OTHER_SERVER, ['void'], ''],
  [COORDINATOR, [], 'correct void move review'],
  [COORDINATOR, ['review'], 'correct void move'],
  [COORDINATOR, ['void'], 'reinstate'],
])('offers $name, after %j, only what is allowed', (user, done, offered) => {
  const amendments = done.map((kind) => anAmendment(kind));
  const attempt = anAttempt(job, { flags: ['tooFar'], amendments });
  expect(amendmentsOpenTo(user, attempt).join(' ')).toBe(offered);
});

it('promises that a void reopens the job only when it is sure to', () => {
  const service = applyAmendments(anAttempt(job, { outcome: 'posted' }));
  const served = { status: 'served', attemptCount: 2, visits: [{}] };
  const voiding = (attempt, on) => jobEffectText(attempt, { isVoid: true }, on);

  expect(voiding(service, served)).toMatch(/so the job reopens/);
  expect(voiding(service, { ...served, attemptCount: 3 })).toMatch(/unless/);
  expect(voiding({ ...service, flags: ['jobClosed'] }, served)).toMatch(
    /unless/
  );
  expect(voiding(service, undefined)).toMatch(/unless/);
  expect(voiding(service, { ...served, status: 'cancelled' })).toMatch(/stays/);
  expect(voiding({ ...service, outcome: 'nonservice' }, served)).toBe('');
});

it("proposes the new job's address for a move only if it is nearer the fix", () => {
  const elm = { addressLine: '5 Elm St', lat: 29.77, lon: -95.3694 };
  const target = aJob(elm);
  const atTheRecordedDoor = moveChoices(anAttempt(job), target);
  expect(atTheRecordedDoor.likelyId).toBe(RECORDED_ADDRESS);
  expect(atTheRecordedDoor.choices.map(({ detail }) => detail)).toEqual([
    'As recorded, not on this job · 0 m from the address',
    'Home · 1.1 km from the address',
  ]);
  expect(
    moveChoices(anAttempt(job, { lat: elm.lat }), target).likelyId
  ).toBeNull();
});

it('offers an address that both jobs have once', () => {
  expect(moveChoices(anAttempt(job), aJob()).choices).toMatchObject([
    { id: RECORDED_ADDRESS, detail: 'As recorded · 0 m from the address' },
  ]);
});

it('offers an attempt that is moved back the address that it recorded', () => {
  const address = aJob({ addressLine: '5 Elm St' });
  const amendments = [anAmendment('move', { address, distanceM: null })];
  const noFix = anAttempt(job, { lat: null, lon: null, amendments });
  const { choices, likelyId } = moveChoices(noFix, job);
  expect(choices.map(({ id, detail }) => [id, detail.split(' · ')[0]])).toEqual(
    [
      [RECORDED_ADDRESS, 'As last moved, not on this job'],
      [null, 'As recorded'],
    ]
  );
  expect(likelyId).toBeNull();
});
