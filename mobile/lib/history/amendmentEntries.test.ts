import { expect, it } from 'vitest';

import { applyAmendments, snapshotOfAddress } from '@psf/core';

import { anAmendment, anAttempt } from '@/lib/amendments/testing/attempts';
import { aJob } from '@/testing/fixtures';

import '@/translation';

import { amendmentEntries } from './amendmentEntries';
import { attemptSections } from './attemptSections';
import { attemptHeading, movedFromText } from './attemptView';

const job = aJob();
const amended = (...amendments) => anAttempt(job, { amendments });
const rowsOf = ({ changes }) => changes.map(Object.values);

it('words who corrected what, when in the zone of the record, and why', () => {
  const same = { field: 'Gate code?', value: '12' };
  const [entry] = amendmentEntries(
    amended(
      anAmendment('correct', {
        replaced: {
          outcome: 'nonservice',
          nonServiceReason: 'noAnswer',
          attemptedAt: '2027-01-04T15:00:00Z',
          details: [same, { field: 'doorColor', value: 'Red' }],
        },
        changes: {
          outcome: 'substitute',
          nonServiceReason: null,
          attemptedAt: '2027-01-04T08:30:00-06:00',
          details: [{ field: 'livesHere', value: 'no' }, same],
        },
        flags: ['timeEdited'],
      })
    )
  );
  expect(entry).toMatchObject({
    title: 'Corrected',
    byline: 'By Dana Reyes, Thu, Apr 1, 2027 at 10:00 AM CDT',
    reason: 'Wrong tap',
    gainedFlags: 'Time changed by hand',
  });
  expect(rowsOf(entry)).toEqual([
    ['Outcome', 'Non-service: No answer', 'Substitute'],
    [
      'Date and time',
      'Mon, Jan 4, 2027 at 9:00 AM CST',
      'Mon, Jan 4, 2027 at 8:30 AM CST',
    ],
    ['Door color', 'Red', null],
    ['Lives at this address', null, 'No'],
  ]);
});

it('names a changed reason apart from the reason for the change', () => {
  const correction = anAmendment('correct', {
    replaced: { nonServiceReason: 'noAnswer' },
    changes: { nonServiceReason: 'vacant' },
  });
  expect(rowsOf(amendmentEntries(amended(correction))[0])).toEqual([
    ['Non-service reason', 'No answer', 'Vacant'],
  ]);
});

it('heads a moved attempt by its new job, and keeps the old job and address in view', () => {
  const to = aJob({
    recipientName: 'Lee Park',
    caseNumber: '',
    addressLine: '5 Elm St',
  });
  const address = snapshotOfAddress(to);
  const original = amended(
    anAmendment('move', { jobId: to.id, from: job, to, address, distanceM: 40 })
  );
  const attempt = applyAmendments(original);
  expect(attemptHeading(attempt)).toBe('Lee Park');
  expect(movedFromText(attempt)).toBe(
    'Moved from Maria Alvarez · 2027-CV-0142'
  );
  expect(rowsOf(amendmentEntries(original)[0])).toEqual([
    ['Job', 'Maria Alvarez · 2027-CV-0142', 'Lee Park'],
    [
      'Address',
      '901 Bagby St, Houston, TX 77002',
      '5 Elm St, Houston, TX 77002',
    ],
    ['Distance', '0 m from the address', '40 m from the address'],
  ]);
});

it('shows corrected papers and a corrected address once, with the first still in the trail', () => {
  const address = snapshotOfAddress(job);
  const original = amended(
    anAmendment('correct', {
      replaced: { papers: job, address, distanceM: 0 },
      changes: {
        papers: { recipientName: 'Lee Park', documents: job.documents },
        address: { ...address, addressLine: '5 Elm St' },
        distanceM: 40,
      },
    })
  );
  expect(rowsOf(amendmentEntries(original)[0])).toEqual([
    [
      'Address',
      '901 Bagby St, Houston, TX 77002',
      '5 Elm St, Houston, TX 77002',
    ],
    ['Distance', '0 m from the address', '40 m from the address'],
    ['Recipient', 'Maria Alvarez', 'Lee Park'],
  ]);
  const attempt = applyAmendments(original);
  expect(attemptHeading(attempt)).toBe('Lee Park · 2027-CV-0142');
  const { answers, trail } = attemptSections(attempt);
  expect(answers[0]).toMatchObject({
    label: 'Recipient, as corrected',
    value: 'Lee Park',
  });
  expect(trail[1].value).toMatch(/^Maria Alvarez, 901 Bagby St/);
});

it('lists a kind that a later release added', () => {
  expect(amendmentEntries(amended(anAmendment('seal')))).toMatchObject([
    { title: 'Amended', reason: 'Wrong tap', changes: [] },
  ]);
});
