import fc from 'fast-check';
import { expect } from 'vitest';

import { problemSchema } from '@psf/core';

const oddValue = (ids: string[]) =>
  fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary', maxLength: 600, size: 'max' }),
    fc.constantFrom(
      undefined,
      null,
      '',
      ' ',
      '\0',
      '\ud800',
      '%',
      '\\',
      '---',
      '__proto__',
      'constructor',
      -1,
      0,
      0.5,
      2 ** 31,
      1e308,
      5e-324,
      [],
      [null],
      {},
      { length: 1 },
      { toString: 1 },
      ...ids,
      '1000-01-01',
      '2999-12-31T23:59:59.999999999+14:00',
      '1000-01-01T00:00Z'
    )
  );

/** The body with one value, at any depth, replaced. */
export function replaceValue(body, place: number, value) {
  const copy = { body: structuredClone(body) };
  const places = [];
  (function walk(parent) {
    for (const key of Object.keys(parent)) {
      places.push([parent, key]);
      if (parent[key] && typeof parent[key] === 'object') walk(parent[key]);
    }
  })(copy);
  const [parent, key] = places[place % places.length];
  parent[key] = value;
  return copy.body;
}

/** Sends odd values, among them the ids of records that exist. */
export const fuzzWith = (ids: string[]) => (numRuns, send) =>
  fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.nat()),
      oddValue(ids),
      async (place, value) => {
        const { status, body } = await send(place, value);
        expect(status).toBeLessThan(500);
        if (status >= 400) problemSchema.validateSync(body);
      }
    ),
    { seed: 20_270_106, numRuns }
  );
