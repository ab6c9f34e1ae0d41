import { describe, expect, it } from 'vitest';

import { READY_MADE_WINDOWS, mainAddressOf } from '@psf/core';

import { aRule } from '@/testing/fixtures';
import { testId } from '@/testing/memoryDevice';

import { adviceText } from './planText';
import { SUGGESTED_STOPS, pickOf, suggestJobs } from './suggestion';
import {
  jobAt,
  monday,
  planningPhone,
  workloadOf,
} from './testing/planningPhone';

const { morning, evening, weekend } = READY_MADE_WINDOWS;

const ruleOf = (diligence) => aRule({ appliesTo: 'substitute', diligence });

/** Each is a day of January and a time, such as `04T08:30`. */
const visits = (...times) => ({
  visits: times.map((time) => ({
    ref: time,
    attemptedAt: `2027-01-${time}:00.000-06:00`,
    addressId: null,
    addressKind: 'home',
  })),
});

function adviceAt(time, job, ...rules) {
  const { advice, door } = pickOf(workloadOf([job], rules), job, monday(time));
  return adviceText(advice, door.address.zoneOffsets)?.text;
}

describe('the advice on a visit', () => {
  const withEvening = { visits: 2, windows: [evening] };
  it.each([
    ['10:00', { visits: 3 }, ['01T09:00'], 'counts as visit 2 of 3.'],
    [
      '17:00',
      withEvening,
      ['01T09:00'],
      'counts: an evening visit is still needed.',
    ],
    [
      '11:59',
      { windows: [morning] },
      [],
      'counts: a morning visit is still needed, before 12:00 PM.',
    ],
    [
      '12:00',
      { windows: [morning] },
      [],
      'would not count: a morning visit is still needed.',
    ],
    [
      '16:59',
      withEvening,
      ['01T09:00'],
      'would not count: an evening visit is still needed. It would from 5:00 PM CST.',
    ],
    [
      '10:00',
      { days: 2 },
      ['04T08:30'],
      'would not count: already tried this morning.',
    ],
    [
      '13:00',
      { hoursApart: 6 },
      ['04T12:15'],
      'would not count: already tried this afternoon. It would from 6:15 PM CST.',
    ],
    [
      '09:30',
      { clockHoursApart: 2 },
      ['01T09:00'],
      'would not count: it is too close to the time of an earlier one. It would from 11:00 AM CST.',
    ],
    [
      '18:00',
      { days: 3, windows: [evening] },
      ['04T08:30'],
      'counts: an evening visit is still needed. Already tried this morning.',
    ],
    [
      '17:30',
      { ...withEvening, hoursApart: 6 },
      ['04T15:00'],
      'would not count: already tried this afternoon. It would from 9:00 PM CST.',
    ],
    [
      '14:00',
      { atHome: 1, windows: [morning, evening] },
      [],
      'counts: a visit at home is still needed.',
    ],
    [
      '10:00',
      { windows: [weekend] },
      ['04T08:30'],
      'would not count: a weekend visit is still needed. Already tried this morning.',
    ],
    [
      '10:00',
      { visits: 2, windows: [weekend] },
      ['04T08:30'],
      'would not count: already tried this morning. 1 of 2 visits. Still needed: a weekend.',
    ],
    [
      '14:00',
      { hoursApart: 24, windows: [morning, evening] },
      ['01T09:00', '01T18:00'],
      'would not count: an evening visit is still needed. It would from 5:00 PM CST.',
    ],
    [
      '14:00',
      { windows: [morning, weekend] },
      [],
      'would not count. 0 of 2 visits. Still needed: a morning and a weekend.',
    ],
  ])('at %s, under %j after %j', (time, diligence, earlier, text) => {
    const job = jobAt(1, visits(...earlier));
    expect(adviceAt(time, job, ruleOf(diligence))).toBe(`A visit now ${text}`);
  });

  it('goes by the clocks at the door', () => {
    const zoneOffsets = [{ from: 0, minutes: -420, name: 'MST' }];
    const job = jobAt(1, { zoneOffsets });
    expect(adviceAt('17:30', job, ruleOf({ windows: [evening] }))).toMatch(
      /would not count.*from 5:00 PM MST/
    );
  });

  it('tells of a rule that is met, a no-service day, and a try under no rule', () => {
    const job = jobAt(1, visits('01T09:00'));
    expect(adviceAt('10:00', job, ruleOf({ visits: 1 }))).toMatch(
      /already meet/
    );
    expect(adviceAt('10:00', job, aRule({ noServiceDays: [1] }))).toBe(
      'Today is a no-service day.'
    );
    expect(adviceAt('10:00', job)).toBeUndefined();
    expect(adviceAt('20:00', jobAt(1, visits('04T18:00')))).toBe(
      'Already tried this evening.'
    );
  });

  it('takes in attempts that are not sent', async () => {
    const [tried, served] = [jobAt(1), jobAt(2)];
    const day = await planningPhone([tried, served]);
    const rule = ruleOf({ days: 2 });
    day.phone.backend.data.rules.set(rule.id, rule);
    await day.sync();
    await day.phone.setOffline();
    await day.phone.saveAttempt(tried);
    await day.phone.saveAttempt(served, { outcome: 'posted' });
    const [job, ...others] = day.workload.openJobs();
    expect([job.id, others]).toEqual([tried.id, []]);
    const { advice } = pickOf(day.workload, job, monday('11:00'));
    expect(advice.verdict.kind).toBe('wouldNotCount');
  });
});

it('picks the address at which a visit counts, and none that is ruled out', () => {
  const other = (km, change = {}) => ({
    ...mainAddressOf(jobAt(km, change)),
    id: testId(),
  });
  const job = jobAt(1, {
    addressKind: 'work',
    otherAddresses: [other(2, { isRuledOut: true }), other(3)],
  });
  const lineUnder = (...rules) =>
    pickOf(workloadOf([job], rules), job, monday('10:00')).door.address
      .addressLine;
  expect(lineUnder()).toBe('1 Elm St');
  expect(lineUnder(ruleOf({ atHome: 1 }))).toBe('3 Elm St');
});

describe('the suggestion', () => {
  const suggested = (jobs, time, ...rules) =>
    suggestJobs(workloadOf(jobs, rules), monday(time)).map(
      (id) => jobs.find((job) => job.id === id).recipientName
    );

  it('has rush and due jobs first, and then those worth a visit now', () => {
    const jobs = Object.entries({
      untried: { dueDate: '2027-01-10' },
      needsEvening: visits('01T09:00'),
      hasEvening: { ...visits('01T18:00'), dueDate: '2027-01-09' },
      tomorrow: { dueDate: '2027-01-05' },
      today: { dueDate: '2027-01-04', ...visits('04T08:00') },
      overdue: { dueDate: '2027-01-01' },
      rush: { isRush: true },
      ruledOut: { isRush: true, isRuledOut: true },
      cancelled: { isRush: true, status: 'cancelled' },
    }).map(([recipientName, change], at) =>
      jobAt(at, { recipientName, ...change })
    );
    const rule = ruleOf({ days: 2, windows: [evening] });
    const first = ['rush', 'overdue', 'today', 'tomorrow'];
    expect(suggested(jobs, '10:00', rule)).toEqual([
      ...first,
      ...['hasEvening', 'untried'],
    ]);
    expect(suggested(jobs, '18:00', rule)).toEqual([
      ...first,
      ...['untried', 'needsEvening', 'hasEvening'],
    ]);
    expect(suggested(jobs, '10:00', aRule({ noServiceDays: [1] }))).toEqual([]);
  });

  it('makes a long detour only for a job that cannot wait', () => {
    const [near, next, far] = [1, 2, 200].map((km) =>
      jobAt(km, { recipientName: `${km} km` })
    );
    const rush = { ...far, isRush: true };
    expect(suggested([near, next, far], '10:00')).toEqual(['1 km', '2 km']);
    expect(suggested([near, next, rush], '10:00')).toHaveLength(3);
    expect(suggested([near, far], '10:00')).toHaveLength(2);
  });

  it('is a day’s work out of 2,000 jobs, with every job at its stops', () => {
    const jobs = Array.from({ length: 2000 }, (_, at) => jobAt(at + 1));
    const neighbor = {
      addressLine: '1 Elm St Apt 2',
      recipientName: 'Next door',
    };
    const names = suggested([...jobs, jobAt(1, neighbor)], '10:00');
    expect(names).toHaveLength(SUGGESTED_STOPS + 1);
    expect(names.at(-1)).toBe('Next door');
  });
});
