import { expect, it } from 'vitest';

import { groupPhotos } from './photoGroups';

const aPhoto = (id, takenAt, attempt) => ({ id, takenAt, ...attempt });
const idsIn = (photos) =>
  groupPhotos(photos).map((group) => [
    group.attempt?.id,
    ...group.photos.map(({ id }) => id),
  ]);

it('puts the newest attempt first, and its photos in the order taken', () => {
  // Its time was corrected to before the other's, which was made in another zone.
  const early = {
    attemptId: 'early',
    attemptedAt: '2027-01-04T10:30:00-05:00',
    outcome: 'posted',
  };
  const late = {
    attemptId: 'late',
    attemptedAt: '2027-01-04T10:00:00-06:00',
    outcome: 'personal',
  };
  expect(
    idsIn([
      aPhoto('d', '2027-01-05T09:00:00Z', early),
      aPhoto('c', '2027-01-04T16:01:00Z', late),
      aPhoto('b', '2027-01-04T16:00:00Z', late),
      aPhoto('a', '2027-01-04T15:30:00Z', early),
    ])
  ).toEqual([
    ['late', 'b', 'c'],
    ['early', 'a', 'd'],
  ]);
});

it('leaves the photos of an older backend as they came', () => {
  expect(
    idsIn([
      aPhoto('b', '2027-01-05T09:00:00Z', { attemptId: 'second' }),
      aPhoto('a', '2027-01-04T09:00:00Z', { attemptId: 'first' }),
    ])
  ).toEqual([[undefined, 'b', 'a']]);
});
