import { describe, expect, it } from 'vitest';

import { aRule } from '@/testing/fixtures';

import '@/translation';

import {
  accuracyText,
  answerText,
  distanceText,
  fieldLabel,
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
