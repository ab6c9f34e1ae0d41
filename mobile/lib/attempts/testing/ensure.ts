import { isDeepStrictEqual } from 'node:util';

export function ensure(isTrue, message) {
  if (!isTrue) throw new Error(message);
}

export const ensureSame = (actual, expected, message) =>
  ensure(
    isDeepStrictEqual(actual, expected),
    `${message}: ${JSON.stringify(actual)}, not ${JSON.stringify(expected)}`
  );
