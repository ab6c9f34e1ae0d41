import { expect, it } from 'vitest';

import enUS from './en-US';

const keysOf = (value, path) =>
  typeof value === 'string'
    ? [path]
    : Object.entries(value).flatMap(([key, inner]) =>
        keysOf(inner, `${path}.${key}`)
      );

// With a form missing, i18next would show the key itself.
it('words every count for one and for many', () => {
  const keys = keysOf(enUS, '');
  const needed = keys
    .flatMap((key) => /^(.*)_(zero|one|other)$/.exec(key)?.[1] ?? [])
    .flatMap((stem) => [`${stem}_one`, `${stem}_other`]);
  expect(needed).not.toEqual([]);
  expect(needed.filter((key) => !keys.includes(key))).toEqual([]);
});
