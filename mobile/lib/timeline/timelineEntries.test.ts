import { describe, expect, it } from 'vitest';

import { mainAddressOf } from '@psf/core';

import { COORDINATOR, OTHER_SERVER, SERVER, aJob } from '@/testing/fixtures';
import { testId } from '@/testing/memoryDevice';

import '@/translation';

import { isOlderThanTimeline, timelineEntries } from './timelineEntries';

const CENTRAL = [{ from: 0, minutes: -360, name: 'CST' }];
const MOUNTAIN = [{ from: 0, minutes: -420, name: 'MST' }];
const AT = '2027-01-05T02:30:00.000Z';
const anEvent = (kind, content = {}) => ({
  ...{ id: testId(), kind, at: AT, userName: 'Lee Tran' },
  ...content,
});
const entryOf = (...event) =>
  timelineEntries([anEvent(...event)], CENTRAL, SERVER)[0];
const changesOf = (...changes) =>
  entryOf('edited', { changes }).changes.map(Object.values);

it('words an edit’s old and new values as the job shows them', () => {
  expect(
    changesOf(
      { field: 'caseNumber', from: '', to: 'CV-9' },
      { field: 'dueDate', from: '2027-01-08', to: '2027-01-09' },
      { field: 'isRush', from: false, to: true },
      { field: 'jurisdiction', from: 'TX', to: 'federal' },
      { field: 'receivedAt', from: null, to: AT },
      { field: 'documents', from: ['A'], to: ['A', 'B'] },
      { field: 'clientName', from: 'Old & Co', to: '$t(jobs.title)' },
      { field: 'fee', from: '40', to: '55' }
    )
  ).toEqual([
    ['Case number', null, 'CV-9'],
    ['Due date', 'Fri, Jan 8, 2027', 'Sat, Jan 9, 2027'],
    ['Rush', 'No', 'Yes'],
    ['Jurisdiction', 'Texas', 'Federal'],
    ['Papers received', null, 'Mon, Jan 4, 2027 at 8:30 PM CST'],
    ['Documents', 'A', 'A\nB'],
    ['Client', 'Old & Co', '$t(jobs.title)'],
    ['fee', '40', '55'],
  ]);
});

it('gives only the parts of an address that changed', () => {
  const home = mainAddressOf(aJob());
  const work = { ...home, id: testId(), addressKind: 'work' };
  expect(
    changesOf(
      { field: 'address', from: home, to: { ...home, isRuledOut: true } },
      {
        field: 'otherAddress',
        from: null,
        to: { ...work, addressLine: '2 Elm St' },
      },
      {
        field: 'otherAddress',
        from: { ...work, addressLine: '3 Oak St' },
        to: null,
      }
    )
  ).toEqual([
    ['Ruled out (901 Bagby St)', 'No', 'Yes'],
    ['Address added', null, 'Work: 2 Elm St, Houston, TX 77002'],
    ['Address removed', 'Work: 3 Oak St, Houston, TX 77002', null],
  ]);
});

it('says of a new main address only what changed about each place', () => {
  const home = mainAddressOf(aJob());
  const work = {
    ...home,
    id: testId(),
    addressLine: '2 Elm St',
    county: 'Waller County',
    addressKind: 'work',
  };
  const promotion = [
    { field: 'address', from: home, to: { ...work, id: null } },
    { field: 'otherAddress', from: work, to: null },
  ];
  const newMain = [
    'Main address',
    '901 Bagby St, Houston, TX 77002',
    '2 Elm St, Houston, TX 77002',
  ];
  const demoted = { ...home, id: testId(), isRuledOut: true };
  expect(
    changesOf(...promotion, { field: 'otherAddress', from: null, to: demoted })
  ).toEqual([newMain, ['Ruled out (901 Bagby St)', 'No', 'Yes']]);
  expect(changesOf(...promotion)).toEqual([
    newMain,
    ['Address removed', 'Home: 901 Bagby St, Houston, TX 77002', null],
  ]);
});

it('says who reopened a job, from what and why', () => {
  expect(
    entryOf('reopened', { from: 'served', to: 'open', reason: 'Quashed' })
  ).toMatchObject({
    title: 'Reopened',
    lines: ['Was: Served', 'Reason: Quashed'],
    byline: 'Mon, Jan 4, 2027 at 8:30 PM CST\nBy Lee Tran',
  });
});

it('shows an attempt as first recorded, at its own door’s time, and what became of it', () => {
  const attempt = {
    ...{ id: testId(), outcome: 'posted', attemptedAt: AT, isVoid: true },
    address: { ...aJob(), zoneOffsets: MOUNTAIN },
  };
  const amendment = {
    ...{ kind: 'correct', reason: 'A slip' },
    ...{ replaced: { notes: '' }, changes: { notes: 'On the gate' } },
  };
  const [corrected, attempted] = timelineEntries(
    [
      anEvent('attempted', { attempt }),
      anEvent('amended', { attempt, amendment }),
    ],
    CENTRAL,
    SERVER
  );
  expect(attempted).toMatchObject({
    marks: ['Void', 'Corrected'],
    isStruckOut: true,
    attemptId: attempt.id,
  });
  expect(attempted.lines[0]).toBe('Attempted Jan 4, 7:30 PM MST');
  expect(corrected.lines[0]).toMatch(/^First recorded as Posted/);
  expect(corrected.changes).toEqual([
    { label: 'Notes', from: null, to: 'On the gate' },
  ]);
});

it('shows a kind that it does not know by its name', () => {
  expect(entryOf('invoiced').title).toBe('invoiced');
});

it('knows a job that is older than its timeline', () => {
  expect(isOlderThanTimeline([])).toBe(true);
  expect(isOlderThanTimeline([anEvent('edited')])).toBe(true);
  expect(isOlderThanTimeline([anEvent('created')])).toBe(false);
});

describe('a signed proof', () => {
  const proof = {
    id: testId(),
    kind: 'service',
    title: 'Return of Service',
    userId: SERVER.id,
    userName: SERVER.name,
  };

  it.each([
    [false, 'Proof signed', ['Return of Service']],
    [
      true,
      'Proof signed on paper',
      ['Return of Service', 'Signed in ink by Dana Reyes'],
    ],
  ])('says whether it is on paper: %s', (isOnPaper, title, lines) => {
    expect(entryOf('proofSigned', { proof, isOnPaper })).toMatchObject({
      title,
      lines,
    });
  });

  it('opens only for its signer and coordinators', () => {
    const events = [anEvent('proofSigned', { proof, isOnPaper: false })];
    const openedBy = (reader) =>
      timelineEntries(events, CENTRAL, reader)[0].proof;
    expect([SERVER, COORDINATOR, OTHER_SERVER].map(openedBy)).toEqual([
      proof,
      proof,
      undefined,
    ]);
  });
});
