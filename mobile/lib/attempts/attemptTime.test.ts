import { expect, it } from 'vitest';

import { toTimestamp } from './attemptTime';

it.each(['', '0002-03-15T09:30', '2027-02-30T09:30', '20277-03-15T09:30'])(
  'finds no time in %j',
  (localTime) => expect(toTimestamp(localTime, undefined)).toBeNull()
);
