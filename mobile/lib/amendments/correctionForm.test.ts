import { describe, expect, it } from 'vitest';

import { applyAmendments, completeCorrection, visitRefOf } from '@psf/core';

import '@/translation';

import { UNTOUCHED, withoutReverted } from './correctionValues';
import { anAmendment, anAttempt } from './testing/attempts';
import { correct, job, under } from './testing/correct';

const SUBSTITUTE = {
  outcome: 'substitute',
  nonServiceReason: null,
  personServed: 'Ana Ruiz',
  notes: ' As typed ',
  details: [
    { field: 'vehicles', value: 'Blue van' },
    { field: 'Gate code?', value: '12' },
    { field: 'age', value: '40' },
  ],
};

describe('the correction', () => {
  it('is empty while the form reads as the record, whatever its seconds and spaces', () => {
    expect(correct(SUBSTITUTE, {}).isEmpty).toBe(true);
    const retyped = {
      outcome: 'substitute',
      time: '2027-01-04T09:00',
      typed: { personServed: 'Ana Ruiz ', notes: ' As typed ', hair: '' },
    };
    expect(correct(SUBSTITUTE, retyped).isEmpty).toBe(true);
  });

  it('holds only what changed, with the time read at the door', () => {
    const values = {
      time: '2027-01-03T18:30',
      typed: { personServed: ' Ana Diaz ' },
    };
    expect(correct(SUBSTITUTE, values).request).toEqual({
      attemptedAt: '2027-01-03T18:30:00.000-06:00',
      personServed: 'Ana Diaz',
    });
  });

  it('drops the answers that a new outcome never asks for, typed or recorded', () => {
    const { dropped, corrected } = correct(SUBSTITUTE, {
      outcome: 'nonservice',
      nonServiceReason: 'refused',
      typed: { hair: 'gray' },
    });
    expect(dropped.map(({ field }) => field)).toEqual(['personServed', 'age']);
    expect(corrected.personServed).toBeNull();
    expect(corrected.details).toEqual(SUBSTITUTE.details.slice(0, 2));
  });

  it('keeps an answer that a rule requires of the new outcome, at the backend too', () => {
    const { attempt, request, changes, dropped } = correct(
      SUBSTITUTE,
      { outcome: 'personal' },
      under({ requiredFields: ['vehicles'] })
    );
    expect(dropped).toEqual([]);
    expect(changes).toEqual({ outcome: 'personal' });
    expect(completeCorrection(attempt, request).changes).toEqual(changes);
  });

  it("leaves a colleague's newer answer alone", () => {
    const details = [{ field: 'age', value: '45' }];
    const amendments = [anAmendment('correct', { changes: { details } })];
    const { changes } = correct(
      { ...SUBSTITUTE, amendments },
      { typed: { hair: 'gray' } }
    );
    expect(changes).toEqual({
      details: [...details, { field: 'hair', value: 'gray' }],
    });
  });
});

it('forgets what was changed and then changed back', () => {
  const age = { field: 'age', value: '' };
  const values = {
    ...{ outcome: 'substitute', time: '2027-01-04T09:00', reason: 'A slip' },
    answers: [
      { field: 'personServed', value: 'Ana Ruiz ' },
      { field: 'hair', value: '' },
      age,
    ],
  };
  const attempt = applyAmendments(anAttempt(job, SUBSTITUTE));
  expect(
    withoutReverted(
      { ...UNTOUCHED, ...values },
      attempt,
      correct(SUBSTITUTE, values)
    )
  ).toEqual({
    ...UNTOUCHED,
    reason: 'A slip',
    answers: [age],
  });
});

it("offers each of the office's questions once, as the attempt spelled it", () => {
  const rule = under({ requiredFields: ['GATE CODE?', 'Any dog?'] });
  expect(correct(SUBSTITUTE, {}, rule).fields.main).toEqual([
    'personServed',
    'age',
    'vehicles',
    'Gate code?',
    'Any dog?',
    'notes',
  ]);
});

describe('the check', () => {
  it('requires a field for a new outcome, or where it had an answer', () => {
    const rule = under({ requiredFields: ['personServed'] });
    const required = ['Person served: Required'];
    expect(correct({}, { typed: { notes: 'Dark' } }, rule).errors).toEqual([]);
    expect(correct({}, { outcome: 'personal' }, rule).errors).toEqual(required);
    expect(
      correct(SUBSTITUTE, { typed: { personServed: ' ' } }, rule).errors
    ).toEqual(required);
  });

  it.each([
    [{ outcome: 'nonservice' }, 'Reason: Choose a reason'],
    [
      {
        outcome: 'nonservice',
        nonServiceReason: 'other',
        typed: { notes: '' },
      },
      'Notes: Required',
    ],
    [
      { typed: { age: '40s' } },
      'Approximate age: Enter one whole number up to 120, such as 35',
    ],
    [
      { typed: { vehicles: 'x'.repeat(501) } },
      'Vehicles seen: 1 character too long',
    ],
    [{ time: '' }, 'Date and time: Enter a full date and time'],
    [{ time: '2027-01-06T12:01' }, 'Date and time: This time has not come yet'],
    [
      { time: '2027-01-04T10:06' },
      'Date and time: This is after the attempt reached the office, on Jan 4, 10:00 AM CST',
    ],
  ])('names the fault in case %#', (values, error) => {
    expect(correct(SUBSTITUTE, values).errors).toEqual([error]);
  });
});

describe('the warnings', () => {
  it('are only those that the correction earns', () => {
    const rule = under({ minRecipientAge: 50, noServiceDays: [0] });
    const onSunday = { time: '2027-01-03T23:30' };
    expect(correct(SUBSTITUTE, onSunday, rule).flags).toEqual(['noServiceDay']);
  });

  it("go by the job's day for an old record that holds no zone", () => {
    // Sunday evening at the door.
    const old = { basis: null, attemptedAt: '2027-01-04T02:00:00Z' };
    const zoneOffsets = [{ from: 0, minutes: -360, name: 'CST' }];
    const around = {
      ...under({ appliesTo: 'posted', noServiceDays: [0] }),
      job: { ...job, zoneOffsets },
    };
    const { flags, changes } = correct(old, { outcome: 'posted' }, around);
    expect(flags).toEqual(['noServiceDay']);
    expect(changes).toEqual({ outcome: 'posted', nonServiceReason: null });
  });

  it('do not count the attempt as a visit before itself', () => {
    const id = 'this-attempt';
    const visit = {
      ref: visitRefOf({ id }),
      attemptedAt: '2027-01-01T09:00:00-06:00',
      addressKind: 'home',
    };
    const flagsAfter = (visits) =>
      correct(
        { id },
        { outcome: 'posted' },
        { ...under({ diligence: { visits: 1 } }), job: { ...job, visits } }
      ).flags;
    expect(flagsAfter([visit])).toEqual(['diligenceShort']);
    expect(flagsAfter([{ ...visit, ref: 'another' }])).toEqual([]);
  });
});
