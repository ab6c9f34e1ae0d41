import { expect, it } from 'vitest';

import { basisOf } from '@psf/core';

import { attemptSections } from '@/lib/history/attemptSections';
import { aJob } from '@/testing/fixtures';

import '@/translation';

import { prefilledJobValues, toJobInput } from './jobForm';
import {
  causeText,
  filingEffects,
  filingWarnings,
  isTwin,
  likelyFirst,
  snapshotLines,
  toPartialView,
  unmatchedTitle,
} from './unmatched';

const job = aJob();
const unmatchedWith = (attempt) => ({
  userName: 'Sam',
  receivedAt: '2027-01-04T15:00:00Z',
  attempt: { basis: {}, ...attempt },
});

it('claims nothing about the parts that could not be read', () => {
  const unmatched = unmatchedWith({ lon: -95, basis: { city: 'Houston' } });
  const { place, answers, trail } = attemptSections(toPartialView(unmatched));
  expect([...place, ...answers]).toEqual([]);
  expect(trail.map(({ value }) => value).join()).not.toContain('undefined');
  expect(unmatchedTitle(unmatched)).toBe('Outcome not readable');
  expect(snapshotLines(unmatched.attempt.basis)).toMatchObject([
    { label: 'Address', value: 'Houston' },
  ]);
});

it('words a cause that a later release added', () => {
  expect(causeText({ cause: 'later', userName: 'Sam' }).name).toBe(
    'Refused for another reason'
  );
});

it.each([
  [{ recipientName: job.recipientName.toUpperCase() }, []],
  [{ recipientName: 'Al Other' }, ['The recipient is different']],
  [{ city: 'Katy' }, ['The address is different']],
])('warns before filing on a job with %j: %j', (change, titles) => {
  const unmatched = unmatchedWith({ basis: basisOf(job, []) });
  const warnings = filingWarnings(unmatched, { ...job, ...change });
  expect(warnings.map(({ title }) => title)).toEqual(titles);
});

const AT_THE_DOOR = {
  ...{ addressLine: '7 Oak St', city: 'Katy', state: 'TX', postcode: '' },
  ...{ county: '', lat: null, lon: null, pinSource: null, addressKind: 'work' },
};

it('words a snapshot with no case number, pin, ZIP code or county', () => {
  const basis = basisOf({ ...job, caseNumber: '' }, [], AT_THE_DOOR);
  const lines = snapshotLines(basis).map(({ label, value }) => [label, value]);
  expect(Object.fromEntries(lines)).toMatchObject({
    Address: '7 Oak St, Katy, TX',
    'Map pin': 'None: the address was typed at the door',
    'Case number': 'No case number',
  });
  const view = toPartialView(unmatchedWith({ lat: 29.7, lon: -95.8, basis }));
  expect(view.distanceM).toBeUndefined();
});

it('says what an attempt would add to a job, unless the job has it', () => {
  const basis = basisOf(job, [], AT_THE_DOOR);
  const unmatched = unmatchedWith({ basis, hazard: 'Dog loose' });
  expect(filingEffects(unmatched, job)).toEqual([
    'Its address will be added to the job',
    'Its hazard will be added to the job',
  ]);
  const informed = {
    ...job,
    hazard: 'dog loose',
    otherAddresses: [{ ...AT_THE_DOOR, postcode: '77449' }],
  };
  expect(filingEffects(unmatched, informed)).toEqual([]);
  expect(filingWarnings(unmatched, informed)).toEqual([]);
});

it('knows a twin with no case number by its recipient and address', () => {
  const basis = basisOf({ ...job, caseNumber: '' }, []);
  expect(isTwin(basis, job)).toBe(true);
  expect(isTwin(basis, { ...job, city: 'Katy' })).toBe(false);
  expect(isTwin({ ...basis, caseNumber: 'CV-2' }, job)).toBe(false);
});

it('puts likely jobs first, and lets a search drop them', () => {
  const [a, b, c] = ['a', 'b', 'c'].map((id) => ({ id }));
  expect(likelyFirst([a, b], [c, b], false)).toEqual([a, b, c]);
  expect(likelyFirst([a, b], [c, b], true)).toEqual([b, c]);
});

it("keeps the office's own pin and zone, and invents neither", () => {
  const chosen = { lat: 29.7, lon: -95.3, timeZone: 'America/Denver' };
  expect(toJobInput(prefilledJobValues(chosen))).toMatchObject(chosen);
  expect(toJobInput(prefilledJobValues({}))).toMatchObject({
    lat: null,
    lon: null,
    timeZoneSource: 'pin',
    receivedAt: null,
  });
});
