import { expect, it } from 'vitest';

import { LIMITS } from '@psf/core';

import { ruleInput } from '../testing/office';
import { requireRoomFor } from './sizeLimit';

/** The longest question that another rule can ask beside this one. */
function roomBeside(changes) {
  const stored = ruleInput({ requiredFields: [], mustBeYes: [], ...changes });
  let [fits, tooLong]: number[] = [0, LIMITS.ruleBytesPerJob];
  while (tooLong - fits > 1) {
    const length = Math.floor((fits + tooLong) / 2);
    const rule = ruleInput({ id: 'new', requiredFields: ['?'.repeat(length)] });
    try {
      requireRoomFor(rule, [stored]);
      fits = length;
    } catch {
      tooLong = length;
    }
  }
  return fits;
}

it('leaves room for the answer to a field that must be Yes', () => {
  const fields = ['livesHere', 'toldContents'];
  const room = roomBeside({ mustBeYes: fields });
  expect(room).toBe(roomBeside({ requiredFields: fields }));
  expect(room).toBeLessThan(roomBeside({}));
});

it('counts diligence, but not the source, which no attempt carries', () => {
  const room = roomBeside({});
  expect(roomBeside({ diligence: { visits: 3 } })).toBeLessThan(room);
  expect(roomBeside({ source: 'x'.repeat(500) })).toBe(room);
});
