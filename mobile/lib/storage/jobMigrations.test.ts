import { expect, it } from 'vitest';

import { aJob } from '@/testing/fixtures';

import { addAddressesAndVisits } from './jobMigrations';

it('keeps all that a later backend had already sent of a job', () => {
  const job = aJob({
    ...{ jurisdiction: 'federal', hazard: 'Dog loose', isRush: true },
    ...{ addressKind: 'work', attemptCount: 1, hasAttempts: true },
  });
  expect(addAddressesAndVisits(job)).toEqual(job);
});
