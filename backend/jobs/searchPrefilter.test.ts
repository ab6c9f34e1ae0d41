import fc from 'fast-check';
import { expect, it } from 'vitest';

import { parseQuery, searchTextsOf } from '@psf/core';

import { prefilterOf, prefilterTextsOf } from './searchPrefilter';

function rowOf(job) {
  const texts = searchTextsOf(job);
  return { ...texts, ...prefilterTextsOf(texts) };
}

const meets = (row, condition) =>
  condition.some(({ of, substring }) => row[of].includes(substring));

it('passes every job that its condition does', () => {
  const unit = fc.constantFrom(...'0 00 1 10 26 12345 cv a - - :'.split(' '));
  const text = fc.string({ unit, minLength: 1, maxLength: 6 });
  const job = fc.record({ caseNumber: text, addressLine: text });
  const rows = fc.sample(job, { seed: 1, numRuns: 500 }).map(rowOf);
  fc.assert(
    fc.property(text, (query) => {
      for (const condition of parseQuery(query).conditions) {
        const prefilter = prefilterOf(condition);
        const isLost = (row) => meets(row, condition) && !meets(row, prefilter);
        expect(rows.filter(isLost)).toEqual([]);
      }
    }),
    { seed: 1, numRuns: 3000 }
  );
});

it.each(['lee', 'th', '2000', '00002', '2026-CV-99'])(
  'rules out a job that lacks %j',
  (query) => {
    const row = rowOf({
      caseNumber: '2026-CV-01234',
      addressLine: '20 Elm St',
      city: 'Houston',
    });
    expect(meets(row, prefilterOf(parseQuery(query).conditions[0]))).toBe(
      false
    );
  }
);
