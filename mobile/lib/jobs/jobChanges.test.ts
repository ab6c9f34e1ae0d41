import { describe, expect, it } from 'vitest';

import { answerTo, basisOf } from '@psf/core';

import { UNSENT_ADDRESS, workAt } from '@/lib/attempts/testing/openForm';
import { aDraft, aJob, aRule } from '@/testing/fixtures';

import '@/translation';

import {
  changesTitle,
  findDraftChanges,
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

it('tells of a renewed pin as good news, unless more has changed', () => {
  const atZipCenter = { ...basisOf(job, []), lat: 29.75, pinSource: 'zip' };
  const titleOf = (now) => changesTitle(findJobChanges(atZipCenter, now));
  expect(titleOf(job)).toBe('The pin is now more exact');
  expect(titleOf({ ...job, caseNumber: '' })).not.toMatch(/pin/);
});

it.each([
  ['address', { postcode: '77003' }],
  ['pin', { pinSource: 'zip' }],
  ['recipientName', { recipientName: 'María Álvarez' }],
  ['caseNumber', { caseNumber: '2027-CV-0143' }],
  ['documents', { documents: [] }],
  ['county', { county: 'Fort Bend County' }],
  ['clientName', { clientName: 'Bayou Legal' }],
  ['recipientKind', { recipientKind: 'business' }],
  ['caseNumber', { caseNumber: '' }],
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

describe('a draft at another address', () => {
  const work = workAt(4000);
  const withWork = (change = {}) => ({
    ...job,
    otherAddresses: [{ ...work, ...change }],
  });
  const draft = aDraft(job, {
    basis: basisOf(job, [], work),
    addressSource: 'chosen',
  });
  const detailsOf = (from, now) =>
    findDraftChanges(from, now).map(({ detail }) => detail);

  it('has no change when the main one is edited, or its own is ruled out or made main', () => {
    expect(
      detailsOf(draft, { ...withWork(), ...moved, otherAddresses: [work] })
    ).toEqual([]);
    expect(detailsOf(draft, withWork({ isRuledOut: true }))).toEqual([]);
    expect(detailsOf(draft, { ...job, ...work, id: job.id })).toEqual([]);
  });

  it('follows an edit of its own, with the rules of its county', () => {
    const edited = withWork({ addressLine: '21 Mill Rd' });
    const rule = aRule({ county: work.county });
    expect(detailsOf(draft, edited)).toEqual(['address']);
    expect(withNewDetails(draft, edited, [aRule(), rule])).toMatchObject({
      addressSource: 'chosen',
      basis: { addressLine: '21 Mill Rd', addressId: work.id, rules: [rule] },
    });
  });

  it('can keep one that was removed, or be left to choose again', () => {
    expect(findDraftChanges(draft, job)).toEqual([
      {
        detail: 'removed',
        before: '12 Mill Rd, Katy, TX 77494',
        after: 'Removed from the job',
      },
    ]);
    expect(hasDeclined(withOldDetails(draft, job), job)).toBe(true);
    expect(withNewDetails(draft, job, []).addressSource).toBe('unsure');
  });

  it('is asked about a removal that follows a change that it declined', () => {
    const renumbered = { ...withWork(), caseNumber: 'CV-9' };
    const kept = withOldDetails(draft, renumbered);
    expect(hasDeclined(kept, renumbered)).toBe(true);
    expect(hasDeclined(kept, { ...renumbered, otherAddresses: [] })).toBe(
      false
    );
  });

  it('compares only the job when the address was typed, or is not chosen yet', () => {
    const typed = {
      ...draft,
      basis: basisOf(job, [], UNSENT_ADDRESS),
      addressSource: 'typed',
    };
    const changed = { ...moved, caseNumber: 'CV-9' };
    expect(detailsOf(typed, changed)).toEqual(['caseNumber']);
    expect(detailsOf({ ...draft, addressSource: 'unsure' }, changed)).toEqual([
      'caseNumber',
    ]);
    expect(withNewDetails(typed, changed, []).basis).toMatchObject({
      ...UNSENT_ADDRESS,
      caseNumber: 'CV-9',
    });

    const kept = withOldDetails(typed, changed);
    const typedOn = {
      ...kept,
      basis: { ...kept.basis, addressLine: '5 Oak Street' },
    };
    expect(hasDeclined(typedOn, changed)).toBe(true);
  });
});
