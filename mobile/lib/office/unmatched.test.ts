import { expect, it } from 'vitest';

import { basisOf } from '@psf/core';

import { attemptSections } from '@/lib/history/attemptSections';
import { aJob } from '@/testing/fixtures';

import '@/translation';

import { prefilledJobValues, toJobInput } from './jobForm';
import {
  causeText,
  filingWarnings,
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
  });
});
