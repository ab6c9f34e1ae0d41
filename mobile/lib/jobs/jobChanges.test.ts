import { describe, expect, it } from 'vitest';

import { answerTo, basisOf } from '@psf/core';

import { aDraft, aJob, aRule } from '@/testing/fixtures';

import '@/translation';

import {
  findJobChanges,
  hasDeclined,
  withNewDetails,
  withOldDetails,
} from './jobChanges';

const job = aJob({ timeZone: 'America/Chicago' });
const moved = { ...job, addressLine: '910 Bagby St', lat: job.lat + 0.001 };
const changesAfter = (change) =>
  findJobChanges(basisOf(job, []), { ...job, ...change });

it('words a corrected address and pin, old beside new', () => {
  expect(changesAfter(moved)).toEqual([
    {
      detail: 'address',
      before: '901 Bagby St, Houston, TX 77002',
      after: '910 Bagby St, Houston, TX 77002',
    },
    {
      detail: 'pin',
      before: '29.760200, -95.369400',
      after: '29.761200, -95.369400\nMoved 111 m',
    },
  ]);
});

it.each([
  ['address', { postcode: '77003' }],
  ['pin', { pinSource: 'zip' }],
  ['recipientName', { recipientName: 'María Álvarez' }],
  ['caseNumber', { caseNumber: '2027-CV-0143' }],
  ['documents', { documents: [] }],
  ['county', { county: 'Fort Bend County' }],
  ['clientName', { clientName: 'Bayou Legal' }],
  ['timeZone', { timeZone: 'America/Denver' }],
])('finds a change of %s', (detail, change) => {
  expect(changesAfter(change)).toMatchObject([{ detail }]);
});

it.each([
  { dueDate: '2099-02-01', instructions: 'Ring twice', version: 9 },
  { addressLine: '901  BAGBY ST' },
  { documents: ['Complaint', 'Summons'] },
  { lat: job.lat + 0.00001, pinSource: 'point' },
])('finds no difference in %j', (change) => {
  expect(changesAfter(change)).toEqual([]);
});

it('does not call a detail changed that an older snapshot lacks', () => {
  expect(findJobChanges(aDraft(job).basis, job)).toEqual([]);
});

it('remembers the old details as chosen until the job changes again', () => {
  const draft = aDraft(job);
  const kept = withOldDetails(draft, moved);
  expect(kept).toMatchObject(draft);
  expect(hasDeclined(draft, moved)).toBe(false);
  expect(hasDeclined(kept, { ...moved, version: 9 })).toBe(true);
  expect(hasDeclined(kept, { ...moved, city: 'Katy' })).toBe(false);
});

describe('the new details', () => {
  const rule = aRule({
    requiredFields: ['Gate code?'],
    exceptions: ['unsafePhoto'],
  });
  const draft = aDraft(job, {
    basis: basisOf(job, [rule]),
    answers: [
      { field: 'Gate code?', value: '4412', outcome: 'nonservice' },
      { field: 'Gate code?', value: '9', outcome: 'posted' },
      { field: 'personServed', value: 'Ana', outcome: 'substitute' },
      { field: 'notes', value: 'Lights on' },
    ],
    exceptions: [{ kind: 'unsafePhoto', statement: 'A loose dog' }],
  });

  it('change the snapshot, and nothing that was entered', () => {
    expect(withNewDetails(withOldDetails(draft, moved), moved, [rule])).toEqual(
      {
        ...draft,
        basis: basisOf(moved, [rule]),
      }
    );
  });

  it('leave an answer where it is when its question is only respelled', () => {
    const respelled = { ...rule, requiredFields: ['gate code?'] };
    expect(withNewDetails(draft, moved, [respelled]).answers).toEqual(
      draft.answers
    );
  });

  it("keep in the notes what another county's rules do not ask for", () => {
    const next = withNewDetails(draft, { ...job, county: 'Travis' }, [rule]);
    expect(next).toMatchObject({ basis: { rules: [] }, exceptions: [] });
    expect(next.answers).toContainEqual(draft.answers[2]);
    expect(answerTo(next, 'notes')).toBe(
      'Lights on\nGate code?: 4412\nGate code? (Posted): 9\nA loose dog'
    );
  });

  it("read the same moment on the new door's clock", () => {
    const zoneOffsets = [{ from: 0, minutes: -420, name: 'MST' }];
    expect(
      withNewDetails(draft, { ...job, zoneOffsets }, [rule])
    ).toMatchObject({
      createdAt: '2027-01-04T08:00:00.000-07:00',
      attemptedAt: '2027-01-04T08:00:00.000-07:00',
    });
  });
});
