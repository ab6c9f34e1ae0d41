import { describe, expect, it } from 'vitest';

import { visitRefOf } from '@psf/core';

import { aJob, aRule } from '@/testing/fixtures';
import { testId } from '@/testing/memoryDevice';

import '@/translation';

import { findJobChanges } from './jobChanges';
import {
  atFormerMain,
  droppedAddresses,
  headlineOf,
  placesOf,
  placesToTry,
  visitsAt,
} from './jobPlaces';
import { caseLinesOf, mailingDueOf } from './jobText';
import { groupByRules, noServiceWarning, placeNames } from './placeRules';
import { statusActionsOf } from './statusActions';

const anAddress = (addressLine, change = {}) => ({
  ...aJob(),
  id: testId(),
  addressLine,
  ...change,
});
const work = anAddress('5 Mill Rd', { addressKind: 'work' });
const reno = anAddress('8 Pine St', { state: 'NV', county: 'Washoe County' });
const door = { ...anAddress('2 Elm St'), lat: null, addressId: testId() };
const ruledOut = (address) => ({ ...address, isRuledOut: true });

describe('the address that names a job', () => {
  const main = '901 Bagby St, Houston, TX 77002';
  it.each([
    [{}, [], main, ''],
    [{ otherAddresses: [work, reno] }, [], main, '2 more addresses'],
    [{ otherAddresses: [ruledOut(work)] }, [door], main, '1 more address'],
    [
      { isRuledOut: true, otherAddresses: [work] },
      [],
      'Work: 5 Mill Rd, Houston, TX 77002',
      '',
    ],
    [{ isRuledOut: true }, [door], '2 Elm St, Houston, TX 77002', ''],
    [{ isRuledOut: true }, [], `Ruled out: ${main}`, ''],
    [
      { isRuledOut: true, otherAddresses: [ruledOut(work)] },
      [],
      `Ruled out: ${main}`,
      'Every address is ruled out',
    ],
  ])(
    'is one still to try, or says that it is not: %#',
    (job, doorAddresses, text, more) => {
      const places = placesOf(aJob(job), doorAddresses);
      expect(headlineOf(places)).toMatchObject({ text, more });
    }
  );
});

it('gives each address its own visits, also one that is not sent yet', () => {
  const visits = [null, work.id, undefined, undefined].map((addressId) => ({
    ref: visitRefOf({ id: testId() }),
    addressId,
  }));
  const local = [{ id: visits[2].ref, content: { form: { basis: door } } }];
  const job = aJob({ otherAddresses: [work] });
  const places = placesOf(job, [door]);
  expect(places.map((it) => visitsAt(it, visits, local))).toEqual(
    visits.slice(0, 3).map((visit) => [visit])
  );
});

it('notices an address that the office has taken back', () => {
  const before = aJob({ otherAddresses: [work, ruledOut(reno)] });
  const dropped = (change) =>
    droppedAddresses(before, { ...before, ...change }).map(
      (it) => it.addressLine
    );
  expect(dropped({ addressLine: '1 New St' })).toEqual([]);
  expect(dropped({ otherAddresses: [] })).toEqual(['5 Mill Rd']);
  expect(dropped({ isRuledOut: true })).toEqual(['901 Bagby St']);
});

it('takes no swap of the main address for a new one', () => {
  const before = aJob({ otherAddresses: [work] });
  const changes = (otherAddresses) =>
    findJobChanges(before, atFormerMain(before, { ...work, otherAddresses }));
  expect(changes([anAddress(before.addressLine)])).toEqual([]);
  expect(changes([])).toMatchObject([{ detail: 'address' }]);
});

describe('rules at several addresses', () => {
  const job = aJob({ otherAddresses: [reno, work] });
  const places = placesOf(job, []);
  const texas = aRule({ county: null, noServiceDays: [0] });
  const [SATURDAY, SUNDAY] = ['2027-01-09', '2027-01-10'];
  const why = 'The office rule for Texas allows no service on Sunday.';

  it('are told apart only where they differ', () => {
    expect(groupByRules(job, [], places)).toHaveLength(1);
    expect(groupByRules(job, [texas], places).map(placeNames)).toEqual([
      '901 Bagby St and 5 Mill Rd',
      '8 Pine St',
    ]);
  });

  it('forbid service by the day at each door', () => {
    const warn = (...todays) => noServiceWarning(job, [texas], places, todays);
    expect(warn(SATURDAY, SUNDAY, SATURDAY)).toBeNull();
    expect(warn(SATURDAY, SUNDAY, SUNDAY)).toEqual({
      title: 'Today is a no-service day at 1 address',
      detail: `5 Mill Rd: ${why}`,
    });
  });

  it('are those of the form at an address with no county', () => {
    const harris = aRule({ noServiceDays: [0] });
    const both = placesOf(aJob(), [{ ...door, county: '' }]);
    expect(groupByRules(aJob(), [harris], both)).toHaveLength(1);
    expect(
      noServiceWarning(aJob(), [harris], both, [SUNDAY, SUNDAY]).title
    ).toBe('Today is a no-service day');
  });

  it('name no address when those still to try agree', () => {
    const left = placesToTry(
      placesOf({ ...job, otherAddresses: [ruledOut(reno), work] }, [])
    );
    expect(noServiceWarning(job, [texas], left, [SUNDAY, SUNDAY])).toEqual({
      title: 'Today is a no-service day',
      detail: why,
    });
  });
});

it('lists only the facts of the case that are filled in', () => {
  const valuesOf = (job) => caseLinesOf(aJob(job)).map(({ value }) => value);
  expect(valuesOf({})).toEqual(['Baker & Lowe']);
  expect(valuesOf({ jurisdiction: 'federal', plaintiff: 'Acme' })).toEqual([
    'Federal',
    'Acme',
    'Baker & Lowe',
  ]);
  expect(valuesOf({ court: '55th District' })).toContain('Texas');
});

it('names no zone for a time from before its offsets', () => {
  const zoneOffsets = [
    { from: Date.parse('2026-07-01'), minutes: -300, name: 'CDT' },
  ];
  const received = (receivedAt) =>
    caseLinesOf(aJob({ receivedAt, zoneOffsets })).at(-1).value;
  expect(received('2026-07-15T19:00:00Z')).toMatch(/at 2:00 PM CDT$/);
  expect(received('2025-01-15T14:00:00-06:00')).toMatch(
    /at 2:00 PM( \(UTC-06:00\))?$/
  );
});

it.each([
  ['2027-01-11', 'Mailing due Jan 12', 'warning'],
  ['2027-01-12', 'Mailing due today', 'warning'],
  ['2028-01-01', 'Mailing due Jan 12, 2027: overdue', 'danger'],
])('words a mailing that is due, on %s', (today, text, variant) => {
  expect(mailingDueOf('2027-01-12', today)).toEqual({ text, variant });
});

it.each([
  ['open', false, ['close', 'cancel']],
  ['open', true, ['close', 'cancel', 'restore']],
  ['served', false, ['setAside']],
  ['cancelled', false, ['reopen']],
  ['nonserved', true, ['reopen', 'restore']],
])(
  'offers a job that is %s (set aside: %s) %j',
  (status, isServiceSetAside, actions) => {
    expect(statusActionsOf({ status, isServiceSetAside })).toEqual(actions);
  }
);
