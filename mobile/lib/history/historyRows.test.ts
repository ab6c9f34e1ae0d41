import { expect, it } from 'vitest';

import { historyRows } from './historyRows';

const attempt = { id: 'a', attemptedAt: '2027-03-04T10:00:00-06:00' };
const inReview = { ...attempt, syncState: 'synced', isForReview: true };

it('lists an attempt that was sent for review, and once only after it is filed', () => {
  expect(historyRows([], [inReview])).toMatchObject([
    { syncState: 'inReview', local: inReview },
  ]);
  expect(historyRows([attempt], [inReview])).toMatchObject([
    { syncState: 'synced', attempt },
  ]);
});
