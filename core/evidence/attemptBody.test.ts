import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { NON_SERVICE_REASONS, OUTCOMES } from '../common/outcomes';
import { draftWithRule, fixAt } from '../testing/forms';
import { attemptInputSchema } from './attempt';
import { buildAttempt } from './attemptBody';
import { findProblems } from './attemptCheck';
import { planForm } from './attemptForm';

describe('buildAttempt', () => {
  const answers = {
    personServed: ' Luis Alvarez ',
    relationship: 'spouse',
    doorColor: 'Red',
    'Gate "code" [a.b]?': '1234',
    notes: 'Calm',
  };
  const rule = { appliesTo: 'service', requiredFields: ['Gate "code" [a.b]?'] };

  it('keeps what the outcome shows, trimmed', () => {
    const change = { answers, nonServiceReason: 'vacant' };
    const draft = draftWithRule(rule, { ...change, outcome: 'substitute' });
    expect(buildAttempt(draft)).toMatchObject({
      nonServiceReason: null,
      personServed: 'Luis Alvarez',
      description: null,
      notes: 'Calm',
      details: [
        { field: 'Gate "code" [a.b]?', value: '1234' },
        { field: 'relationship', value: 'spouse' },
      ],
      flags: [],
    });
    expect(buildAttempt({ ...draft, outcome: 'nonservice' })).toMatchObject({
      nonServiceReason: 'vacant',
      personServed: null,
      details: [{ field: 'doorColor', value: 'Red' }],
    });
  });

  it.each([
    ['', 'lowAccuracy'],
    ['Under a carport', 'Under a carport\nlowAccuracy'],
  ])('notes a poor fix after %j', (notes, saved) => {
    const fix = fixAt(0, { accuracyM: 250 });
    expect(
      buildAttempt(draftWithRule({}, { fix, answers: { notes } }))
    ).toMatchObject({ notes: saved, flags: ['lowAccuracy'] });
  });

  it('flags whatever the office should know', () => {
    const draft = draftWithRule(
      { maxDistanceM: 200, noServiceDays: [6], minRecipientAge: 16 },
      {
        outcome: 'substitute',
        answers: { age: '14' },
        fix: fixAt(500, { isMocked: true }),
        attemptedAt: '2027-01-09T20:00:00.000-06:00',
        isTimeEdited: true,
      }
    );
    expect(buildAttempt(draft).flags).toEqual([
      'staleFix',
      'mockLocation',
      'timeEdited',
      'tooFar',
      'noServiceDay',
      'underAge',
    ]);
  });

  it('makes a body that the backend accepts from any form that passes', () => {
    const typed = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('40', '\0', '\ud83d'),
      fc.constantFrom(500, 501, 9988, 9989, 10_000).map((n) => 'x'.repeat(n))
    );
    const formValues = fc.record({
      outcome: fc.constantFrom(...OUTCOMES),
      nonServiceReason: fc.constantFrom(null, ...NON_SERVICE_REASONS),
      fix: fc.nat(300).map((accuracyM) => fixAt(0, { accuracyM })),
      answers: fc.record(
        { notes: typed, description: typed, age: typed, 'Dog?': typed },
        { requiredKeys: ['notes', 'Dog?'] }
      ),
    });
    fc.assert(
      fc.property(formValues, (change) => {
        const draft = draftWithRule({ requiredFields: ['Dog?'] }, change);
        const plan = planForm(draft.basis, draft.outcome);
        const options = { now: Date.now(), isLowAccuracyAllowed: true };
        fc.pre(findProblems(draft, plan, options).length === 0);
        const body = buildAttempt(draft);
        expect(attemptInputSchema.validateSync(body, { strict: true })).toBe(
          body
        );
      }),
      { seed: 77002, numRuns: 300 }
    );
  });
});
