import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { aRule } from '@/testing/fixtures';

import '@/translation';

import {
  accuracyText,
  answerText,
  distanceText,
  exactLengthText,
  fieldLabel,
  lengthText,
  outcomeText,
  requirementSource,
} from './wording';

describe('wording', () => {
  it.each(['common.save', '$t(common.save) {{x}}', 'constructor'])(
    'shows the question %s as typed',
    (question) => expect(fieldLabel(question)).toBe(question)
  );

  it('words a choice, and leaves typed text that looks like one', () => {
    expect(answerText({ field: 'hair', value: 'gray' })).toBe('Gray');
    expect(answerText({ field: 'livesHere', value: 'no' })).toBe('No');
    expect(answerText({ field: 'doorColor', value: 'gray' })).toBe('gray');
  });

  it.each([
    [null, 'default rule'],
    [aRule({ county: null }), 'office rule for Texas'],
    [aRule({ county: 'Harris County' }), 'office rule for Harris County'],
    [aRule({ clientId: 'ours' }), 'office rule for Baker & Lowe'],
  ])('names a rule as the office’s, not as the law (%#)', (rule, source) => {
    expect(requirementSource({ rule }, 'Baker & Lowe')).toBe(source);
  });

  it('gives a reason only with non-service', () => {
    const nonServiceReason = 'noAnswer';
    expect(outcomeText({ outcome: 'nonservice', nonServiceReason })).toBe(
      'Non-service: No answer'
    );
    expect(outcomeText({ outcome: 'posted', nonServiceReason })).toBe('Posted');
  });

  it('words lengths', () => {
    expect(distanceText(499.6, 'point')).toBe('500 m from the address');
    expect(distanceText(999.6, 'manual')).toBe('1 km from the address');
    expect(distanceText(1540, 'zip')).toBe('1.5 km from ZIP center');
    expect(accuracyText(100.2)).toBe('±101 m');
  });
});

describe('a length beside its limit', () => {
  it.each([
    [200.3, 200, '201 m', '200 m'],
    [199.7, 200, '200 m', '200 m'],
    [999.2, 999, '1 km', '999 m'],
    [1020, 1000, '1.02 km', '1 km'],
    [1250, 1250, '1.25 km', '1.25 km'],
    [1250.2, 1250, '1.3 km', '1.25 km'],
    [1240.2, 1240, '1.241 km', '1.24 km'],
  ])('%d m against %d m reads %s against %s', (metres, limit, ...texts) => {
    expect([lengthText(metres, limit), exactLengthText(limit)]).toEqual(texts);
  });

  it('reads as past the limit exactly when it is', () => {
    const read = (text) =>
      parseFloat(text.replace('±', '')) * (text.endsWith('km') ? 1000 : 1);
    const limits = fc.oneof(
      fc.integer({ min: 1, max: 3000 }),
      fc.integer({ min: 1, max: 20_100_000 })
    );
    const tenths = fc.integer({ min: -1000, max: 1000 });
    fc.assert(
      fc.property(limits, tenths, (limit, offset) => {
        const metres = Math.max(0, limit + offset / 10);
        for (const word of [lengthText, accuracyText]) {
          const readsPast =
            read(word(metres, limit)) > read(exactLengthText(limit));
          expect(readsPast).toBe(metres > limit);
        }
      }),
      { seed: 1, numRuns: 2000 }
    );
  });
});
