import { describe, expect, it } from 'vitest';

import { toRuleInput } from './ruleForm';
import { ruleSentence } from './ruleSentence';
import { ruleLines } from './ruleText';
import { diligent, strict, typed } from './testing/rules';

it('sums a rule up with its exact figures', () => {
  expect(ruleLines(strict)).toEqual([
    'No photo needed · GPS ±100\u00a0m · Within 1049\u00a0m',
    'Record: Person served, Description, Gate code [if "any"]?',
    'No service on Sunday, Saturday · Substitute 16 or older',
    'Exceptions allowed: No GPS fix · noName',
  ]);
});

describe('the words for a rule', () => {
  const visits =
    'Before a substitute: 4 visits, on 3 different days, at least 1.5 hours apart, ' +
    'at times of day that differ by 1 hour or more, 2 of them at home, ' +
    'including an evening (2 times), a visit on Saturday from 9:30 AM to 1:00 PM ' +
    'and a visit on Monday or Friday';

  it('are the same in the list and in the sentence', () => {
    expect(ruleLines(diligent).slice(2)).toEqual([
      'Check that “Lives at this address” is true',
      visits,
      'Mail a copy the same day',
    ]);
    expect(ruleSentence(diligent, 'Baker & Lowe')).toBe(
      'At a substitute service in Harris County, Texas for Baker & Lowe, the server must ' +
        'take 1 photo, get a GPS fix good to 100 m, record “Person served”, ' +
        `check that “Lives at this address” is true and mail a copy the same day. ${visits}.`
    );
  });

  it('leave out what cannot be read yet, and ask no mailing of a non-service', () => {
    const values = typed({
      state: '',
      minPhotos: '',
      maxAccuracyM: 'x',
      minRecipientAge: '?',
      visits: 'x',
      mailWithinDays: '10',
    });
    expect(ruleSentence(toRuleInput(values))).toBe(
      'At every attempt, the server must get a GPS fix. ' +
        'If the papers are served, the server must also mail a copy within 10 days.'
    );
  });
});
