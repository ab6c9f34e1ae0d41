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

it('orders attempts by their corrected times', () => {
  const later = { id: 'b', attemptedAt: '2027-03-04T11:00:00-06:00' };
  const changes = { attemptedAt: '2027-03-04T09:00:00-06:00' };
  const amendments = [{ kind: 'correct', changes, flags: [] }];
  const rows = historyRows([attempt, { ...later, amendments }], []);
  expect(rows.map(({ id }) => id)).toEqual(['a', 'b']);
  expect(rows[1].attempt.attemptedAt).toBe(later.attemptedAt);
});
