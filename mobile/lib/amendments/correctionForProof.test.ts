import { describe, expect, it } from 'vitest';

import { basisOf, mainAddressOf } from '@psf/core';

import { correctionChanges } from '@/lib/history/amendmentText';
import { aRule } from '@/testing/fixtures';

import '@/translation';

import { addressChoices } from './correctionAddress';
import { UNTOUCHED, withoutReverted } from './correctionValues';
import { anAmendment } from './testing/attempts';
import { correct, job, under } from './testing/correct';

const rowsOf = (plan) => correctionChanges(plan, plan.zone).map(Object.values);
const REASSIGNED = { job: undefined };
const PERSONAL = { outcome: 'personal', nonServiceReason: null };

describe('the papers', () => {
  it('are sent whole, and shown as only what differs', () => {
    const plan = correct({}, { documents: ' Citation\n\nExhibit A ' });
    const documents = ['Citation', 'Exhibit A'];
    expect(plan.request).toEqual({
      papers: { recipientName: job.recipientName, documents },
    });
    expect(rowsOf(plan)).toEqual([
      ['Documents', job.documents.join('\n'), 'Citation\nExhibit A'],
    ]);
  });

  it('start from those that the phone showed, whatever the job says now', () => {
    const renamed = { job: { ...job, recipientName: 'Lee Park' } };
    expect(correct({}, {}, renamed)).toMatchObject({
      isEmpty: true,
      papers: { shown: { recipientName: job.recipientName } },
    });
  });

  it('warn of a name that is no longer that of the person served', () => {
    const served = { ...PERSONAL, personServed: job.recipientName };
    expect(correct(served, { recipientName: 'Lee Park' }).flags).toEqual([
      'nameDiffers',
    ]);
  });

  it.each([
    [{ recipientName: ' ' }, 'Recipient: Required'],
    [{ documents: '\n' }, 'Documents: Required'],
    [{ documents: 'A\n'.repeat(51) }, 'Documents: Give at most 50 documents'],
    [
      { documents: `A\n${'b'.repeat(502)}` },
      'Documents: Document 2: 2 characters too long',
    ],
  ])('are checked (%#)', (values, error) => {
    expect(correct({}, values).errors).toEqual([error]);
  });

  it('leave the documents to the job where a move hid them from the author', () => {
    const to = { recipientName: 'Lee Prak' };
    const moved = { amendments: [anAmendment('move', { to })] };
    expect(
      correct(moved, { recipientName: 'Lee Park' }, REASSIGNED)
    ).toMatchObject({
      errors: [],
      request: { papers: { recipientName: 'Lee Park', documents: [] } },
    });
  });

  it("do not undo a colleague's with a field that was changed back", () => {
    const values = { recipientName: job.recipientName, documents: 'Writ' };
    const plan = correct({}, values);
    expect(
      withoutReverted({ ...UNTOUCHED, ...values }, plan.attempt, plan)
    ).toEqual({ ...UNTOUCHED, documents: 'Writ' });
  });
});

describe('the address', () => {
  const work = {
    ...mainAddressOf(job),
    id: 'work',
    addressKind: 'work',
    ...{ addressLine: '5 Mesa St', city: 'El Paso', postcode: '79901' },
    ...{ county: 'El Paso County', lat: job.lat + 0.01 },
    timeZone: 'America/Denver',
    zoneOffsets: [{ from: 0, minutes: -420, name: 'MST' }],
  };
  const withWork = { job: { ...job, otherAddresses: [work] } };
  const choicesOf = (around) => {
    const { attempt, place } = correct({}, {}, around);
    return addressChoices(attempt, place.others).map(({ detail }) => detail);
  };

  it('is offered wherever the job reads otherwise, if only in its county', () => {
    expect(choicesOf({})).toHaveLength(1);
    expect(choicesOf({ job: { ...job, county: 'Waller County' } })).toEqual([
      'On the record now · Harris County · 0 m from the address',
      'Home · Waller County · 0 m from the address',
    ]);
    expect(choicesOf(withWork)[1]).toBe(
      'Work · El Paso County · MST · 1.1 km from the address'
    );
  });

  it('keeps the moment of the attempt, and shows it at the new door', () => {
    const rule = under({ county: 'El Paso County', maxDistanceM: 200 });
    const plan = correct({}, { address: work }, { ...withWork, ...rule });
    expect(Object.keys(plan.request)).toEqual(['address']);
    expect(plan).toMatchObject({ time: '2027-01-04T08:00', flags: ['tooFar'] });
    expect(rowsOf(plan).map(([label]) => label)).toEqual([
      'Address',
      'County',
      'Time zone',
      'Distance',
    ]);
    expect(
      correct({}, { address: work, time: '2027-01-04T07:00' }, withWork).request
        .attemptedAt
    ).toBe('2027-01-04T07:00:00.000-07:00');
  });

  it('must be chosen again once the job has lost it, or has been reassigned', () => {
    const former = { job: { ...withWork.job, isNoLongerAssigned: true } };
    for (const around of [{}, former, REASSIGNED]) {
      expect(correct({}, { address: work }, around)).toMatchObject({
        isEmpty: true,
        place: { others: [] },
        errors: [expect.stringMatching(/^Address: .* Choose again/)],
      });
    }
  });
});

describe('a statement', () => {
  const exceptions = [
    { kind: 'noDoorAccess', statement: 'Gate 🔒' },
    { kind: 'unsafePhoto', statement: 'Dog' },
  ];
  const reworded = (value) =>
    correct({ exceptions }, { statements: [{ field: 'noDoorAccess', value }] });

  it('is reworded, and sent with the others', () => {
    const plan = reworded(' Locked gate ');
    expect(plan.request).toEqual({
      exceptions: [
        { kind: 'noDoorAccess', statement: 'Locked gate' },
        exceptions[1],
      ],
    });
    expect(rowsOf(plan)).toEqual([
      [expect.any(String), 'Gate 🔒', 'Locked gate'],
    ]);
  });

  it('cannot be left blank', () => {
    expect(reworded(' ').errors).toEqual([
      expect.stringMatching(/^Statement: .*: Required$/),
    ]);
  });
});

describe('the field that a proof asks for', () => {
  it.each(['usualAbode', 'Gate code?'])(
    'is %s, though neither the outcome nor a rule offers it',
    (wantedField) => {
      const plan = correct(
        PERSONAL,
        { typed: { [wantedField]: 'yes' } },
        { ...REASSIGNED, wantedField }
      );
      expect(plan.fields.main).toEqual([wantedField, 'notes']);
      expect(plan.request).toEqual({
        details: [{ field: wantedField, value: 'yes' }],
      });
    }
  );

  it('is no question if it is the time', () => {
    const wantedField = 'attemptedAt';
    expect(correct({}, {}, { wantedField }).fields.main).toEqual(['notes']);
  });

  it('can be cleared if it is a question that the office worded unprintably', () => {
    const question = 'Any dog 🐕?';
    const recorded = {
      basis: basisOf(job, [aRule({ requiredFields: [question] })]),
      details: [{ field: question, value: 'No' }],
    };
    const values = { typed: { [question]: '' } };
    expect(correct(recorded, values).errors).toHaveLength(1);
    expect(correct(recorded, values, { wantedField: question })).toMatchObject({
      errors: [],
      request: { details: [] },
    });
  });
});
