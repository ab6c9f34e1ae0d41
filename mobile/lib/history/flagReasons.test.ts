import { expect, it } from 'vitest';

import { applyAmendments } from '@psf/core';

import { anAmendment, anAttempt } from '@/lib/amendments/testing/attempts';
import { aJob, aRule } from '@/testing/fixtures';

import '@/translation';

import { flagReasons } from './flagReasons';

const job = aJob();
const FAR = { lat: job.lat + 0.004, lon: job.lon, distanceM: 445 };
const SERVED = { outcome: 'personal', nonServiceReason: null };
const RULE = 'office rule for Harris County';

const reasonOf = (flag, change, rule = {}, officeRules = []) =>
  flagReasons(
    applyAmendments(
      anAttempt(job, { flags: [flag], ...change }, [aRule(rule)])
    ),
    job,
    officeRules
  )[0].reason;

it.each([
  [
    'tooFar',
    FAR,
    { maxDistanceM: 150 },
    `445 m from the address. The ${RULE} sets a limit of 150 m.`,
  ],
  [
    'lowAccuracy',
    { accuracyM: 140.2 },
    { maxAccuracyM: 50 },
    `The fix is ±141 m. The ${RULE} sets a limit of 50 m.`,
  ],
  [
    'noServiceDay',
    SERVED,
    { noServiceDays: [1] },
    `Monday is a no-service day. This is the ${RULE}.`,
  ],
  [
    'nameDiffers',
    { ...SERVED, personServed: 'Bo Chen' },
    {},
    'The person served is given as Bo Chen. The papers are for Maria Alvarez.',
  ],
  [
    'diligenceShort',
    { ...SERVED, outcome: 'posted' },
    { diligence: { visits: 2 } },
    expect.stringMatching(/^0 of 2 visits\./),
  ],
  [
    'staleFix',
    { fixAt: '2027-01-04T17:00:27Z' },
    {},
    'The fix is 2 hours from the attempt’s time. It was taken Jan 4, 11:00 AM CST.',
  ],
  [
    'noDoorAccess',
    { ...FAR, exceptions: [{ kind: 'noDoorAccess', statement: 'Gate' }] },
    {},
    '445 m from the address. Statement: Gate',
  ],
  ['lowAccuracy', { accuracyM: 180, basis: null }, {}, 'The fix is ±180 m.'],
  ['laterFlag', {}, {}, ''],
])('explains %s', (flag, change, rule, reason) => {
  expect(reasonOf(flag, change, rule)).toEqual(reason);
});

it('gives the limit that the phone had, though the office has changed it', () => {
  const now = [aRule({ maxDistanceM: 20 })];
  expect(reasonOf('tooFar', FAR, { maxDistanceM: 150 }, now)).toMatch(/150 m/);
});

it('says that a flag is from before the correction that answered it', () => {
  const changes = { personServed: 'Maria Alvarez' };
  const amendments = [anAmendment('correct', { changes })];
  expect(
    reasonOf('nameDiffers', { ...SERVED, personServed: 'Bo Chen', amendments })
  ).toBe('It was raised before the attempt was amended.');
});

it('names the client whose rule the phone had', () => {
  const rule = aRule({ maxDistanceM: 150, clientId: job.clientId });
  const attempt = anAttempt(job, { ...FAR, flags: ['tooFar'] }, [rule]);
  const passedOn = { ...job, clientId: 'other', clientName: 'Other LLP' };
  const [{ reason }] = flagReasons(applyAmendments(attempt), passedOn);
  expect(reason).toContain(job.clientName);
});

it.each([
  [[], 'It reached the office Jan 4, 10:00 AM CST.'],
  [
    [anAmendment('correct', { changes: SERVED, flags: ['jobClosed'] })],
    'It was corrected to a service Apr 1, 10:00 AM CDT, after the job closed.',
  ],
])('says when the attempt met a closed job', (amendments, reason) => {
  expect(reasonOf('jobClosed', { amendments })).toBe(reason);
});

it('says so when the visits that were short no longer are', () => {
  const visits = [
    { attemptedAt: '2027-01-02T09:00:00-06:00', addressId: null },
  ];
  const attempt = anAttempt(
    job,
    { ...SERVED, outcome: 'posted', flags: ['diligenceShort'] },
    [aRule({ diligence: { visits: 1 } })]
  );
  const [{ reason }] = flagReasons(applyAmendments(attempt), {
    ...job,
    visits,
  });
  expect(reason).toBe('The visits that the job has now do not fall short.');
});
