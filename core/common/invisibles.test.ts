import { expect, it } from 'vitest';

import { withoutInvisibles } from './invisibles';

it.each([
  ['\ufeff77002\u200b', '77002'],
  ['\u202aHous\u00adton\u202c\u200e', 'Houston'],
  ['Ma\u200din\u2060\u200c\u{e0041}\u0007', 'Main'],
  ['\u200b\u200d\u3164', ''],
  ['1\u00a0Elm\u202fSt', '1 Elm St'],
  ['1 Elm St\vWaco\u2028TX\t1', '1 Elm St\nWaco\nTX\t1'],
])('reads %j as %j', (pasted, seen) => {
  expect(withoutInvisibles(pasted)).toBe(seen);
});

it.each(['Đặng Núñez', 'علی\u200cرضا', '👩\u200d⚖\ufe0f', '❤\ufe0f\u200d🔥'])(
  'leaves %j as it is written',
  (text) => expect(withoutInvisibles(text)).toBe(text)
);
