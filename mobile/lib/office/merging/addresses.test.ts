import '@/translation';

import { expect, it } from 'vitest';

import { aDoorAddress, typedAddress, withAddress } from '../testing/jobValues';
import {
  MAIN,
  elm,
  job,
  merged,
  myList,
  oak,
  promoted,
} from '../testing/mergedJob';
import { jobEditsIn } from './jobMerge';
import { withEditors } from './review';

it('keeps one added at the door beside my addition and my removal', () => {
  const door = aDoorAddress('4 Door St');
  const result = merged(myList(0, 2, typedAddress('5 New St')), {
    otherAddresses: [elm, oak, door],
  });
  expect(result.streets).toEqual([MAIN, '3 Oak St', '4 Door St', '5 New St']);
  expect(result.otherAddresses[1]).toMatchObject({
    id: door.id,
    lat: door.lat,
  });
  expect(result.hasNews).toBe(true);
});

it('joins one that I typed with the same one from the door', () => {
  const door = { ...aDoorAddress('4 door st'), lat: 29.9 };
  const result = merged(myList(0, 1, 2, typedAddress('4 Door St')), {
    otherAddresses: [elm, oak, door],
  });
  expect(result.otherAddresses.slice(2)).toMatchObject([
    { id: door.id, addressLine: '4 Door St', postcode: '77449', lat: 29.9 },
  ]);
});

it('never gives my new address their pin, zone or ruling', () => {
  const mine = withAddress(job, 1, { addressLine: '9 Far Rd' });
  const theirs = {
    ...elm,
    ...{ lat: 29.1, pinSource: 'manual', isRuledOut: true },
    ...{ timeZone: 'America/Denver', timeZoneSource: 'manual' },
  };
  const result = merged(mine, { otherAddresses: [theirs, oak] }, job, {
    keep: 'mine',
  });
  expect(result.otherAddresses).toMatchObject([
    { addressLine: '9 Far Rd', lat: null, timeZone: '', isRuledOut: false },
    { id: oak.id },
  ]);
});

it.each(['range', 'visit'])(
  'is one value with its %s pin, when they move what I edited',
  (pinSource) => {
    const mine = withAddress(job, 0, {
      addressLine: `${MAIN} Apt 4`,
      coordinates: '',
    });
    const dallas = {
      addressLine: '9 Far Rd',
      city: 'Dallas',
      county: 'Dallas County',
      lat: 32.7,
    };
    const choose = (keep) =>
      merged(mine, { ...dallas, pinSource }, job, { keep });
    expect(choose('theirs')).toMatchObject({
      ...dallas,
      streets: ['9 Far Rd', '2 Elm St', '3 Oak St'],
    });
    expect(choose('mine')).toMatchObject({
      ...{ city: job.city, county: job.county, lat: null },
      streets: [`${MAIN} Apt 4`, '2 Elm St', '3 Oak St'],
    });

    const { changes } = choose('mine');
    const moved = { field: 'address', from: job, to: { ...job, ...dallas } };
    const edits = jobEditsIn([
      {
        kind: 'edited',
        changes: [moved],
        userName: 'Kim',
        at: job.updatedAt,
      },
    ]);
    expect(withEditors(changes, edits)).toMatchObject([
      { by: { userName: 'Kim' } },
    ]);
  }
);

it('asks which of two pins to keep', () => {
  const mine = withAddress(job, 1, { coordinates: '29.2, -95.2' });
  const theirs = {
    otherAddresses: [{ ...elm, lat: 29.1, pinSource: 'manual' }, oak],
  };
  const latOf = (keep) =>
    merged(mine, theirs, job, { keep }).otherAddresses[0].lat;
  expect([latOf('mine'), latOf('theirs')]).toEqual([29.2, 29.1]);
});

it('takes their pin with my ruling on the same address', () => {
  const mine = withAddress(job, 1, { isRuledOut: true });
  const theirs = { ...elm, lat: 29.1, pinSource: 'manual' };
  const result = merged(mine, { otherAddresses: [theirs, oak] });
  expect(result.otherAddresses[0]).toMatchObject({
    lat: 29.1,
    isRuledOut: true,
  });
});

it('asks before removing one that the other side edited', () => {
  const edited = { otherAddresses: [{ ...elm, addressKind: 'work' }, oak] };
  const removedByMe = (keep) =>
    merged(myList(0), edited, job, { keep }).streets;
  const mine = withAddress(job, 1, { addressKind: 'work' });
  const removedByThem = (keep) =>
    merged(mine, { otherAddresses: [] }, job, { keep }).streets;
  expect([removedByMe('mine'), removedByThem('theirs')]).toEqual([
    [MAIN],
    [MAIN],
  ]);
  expect(removedByMe('theirs')).toEqual([MAIN, '2 Elm St']);
  expect(removedByThem('mine')).toEqual([MAIN, '2 Elm St']);
});

it('asks which is the main one, if each chose another', () => {
  const choose = (keep) =>
    merged(myList(2, 1, 0), promoted(elm, oak), job, { keep }).streets;
  expect(choose('mine')).toEqual(['3 Oak St', '2 Elm St', MAIN]);
  expect(choose('theirs')).toEqual(['2 Elm St', MAIN, '3 Oak St']);
});

it('follows an address that they made the main one', () => {
  const mine = withAddress(job, 1, { addressKind: 'work' });
  const result = merged(mine, promoted(elm, oak));
  expect(result.streets).toEqual(['2 Elm St', MAIN, '3 Oak St']);
  expect(result).toMatchObject({ addressKind: 'work', lat: elm.lat });
  const mainOf = (keep) =>
    merged(myList(0, 2), promoted(elm, oak), job, { keep }).streets[0];
  expect([mainOf('mine'), mainOf('theirs')]).toEqual([MAIN, '2 Elm St']);
});

it('keeps my choice of the main one, with their edit of the old one', () => {
  const result = merged(myList(2, 1, 0), { isRuledOut: true });
  expect(result.streets).toEqual(['3 Oak St', MAIN, '2 Elm St']);
  expect(result.isRuledOut).toBe(false);
  expect(result.otherAddresses[0].isRuledOut).toBe(true);
});
