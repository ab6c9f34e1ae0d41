import { describe, expect, it } from 'vitest';

import { mainAddressOf } from '@psf/core';

import { aJob } from '@/testing/fixtures';
import { testId } from '@/testing/memoryDevice';

import { jobValuesOf, toJobInput } from './jobForm';
import { jobMerge, withDoorReports } from './jobMerge';
import {
  aDoorAddress,
  aJobWith,
  anAddress,
  typedAddress,
  withAddress,
} from './testing/jobValues';

const [elm, oak] = [anAddress('2 Elm St'), anAddress('3 Oak St')];
const job = aJobWith(elm, oak);
const MAIN = job.addressLine;

/** What would be saved, once my values have met the job that they saved. */
function merged(mine, theirChange, opened = job) {
  const theirs = { ...opened, ...theirChange };
  const { values, hasNews } = jobMerge(testId)(
    jobValuesOf(opened),
    { ...jobValuesOf(opened), ...mine },
    jobValuesOf(theirs)
  );
  const input = toJobInput(values, theirs);
  const streets = values.addresses.map(({ addressLine }) => addressLine);
  const ids = new Set(values.addresses.map(({ addressId }) => addressId));
  expect(ids.size).toBe(streets.length);
  return { ...input, streets, hasNews };
}

const myList = (...indexes) => ({
  addresses: indexes.map((at) => jobValuesOf(job).addresses[at] ?? at),
});

/** The job as the backend stores it once `address` is the main one. */
const promoted = ({ id: _, ...address }, ...rest) => ({
  ...address,
  otherAddresses: [{ ...mainAddressOf(job), id: testId() }, ...rest],
});

it('keeps my fields and takes their others', () => {
  expect(
    merged(
      { recipientName: 'Mine', documents: '' },
      { recipientName: 'Theirs', isRush: true, assignedUserId: null }
    )
  ).toMatchObject({
    ...{ recipientName: 'Mine', documents: [], isRush: true },
    ...{ assignedUserId: null, hasNews: true },
  });
});

describe('hazards', () => {
  it.each([
    ['Dog', 'Dog', 'Dog\nGun', 'Dog\nGun'],
    ['Dog', 'Two dogs', 'Dog\nGun', 'Two dogs\nGun'],
    ['Dog', '', 'Dog\nGun', 'Gun'],
    ['', 'gun!', 'Gun', 'gun!'],
    ['Dog\nIce', 'Dog\nIce\nGun', 'Dog', 'Dog\nGun'],
  ])('from %j, mine %j and theirs %j give %j', (was, mine, theirs, both) => {
    const opened = aJob({ hazard: was });
    const result = merged({ hazard: mine }, { hazard: theirs }, opened);
    expect(result.hazard).toBe(both);
  });
});

describe('addresses', () => {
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
    const result = merged(mine, { otherAddresses: [theirs, oak] });
    expect(result.otherAddresses).toMatchObject([
      { addressLine: '9 Far Rd', lat: null, timeZone: '', isRuledOut: false },
      { id: oak.id },
    ]);
  });

  it('keeps both when they replace the address that I edited', () => {
    const mine = withAddress(job, 0, { coordinates: '29.1, -95.1' });
    const moved = { addressLine: '9 Far Rd', lat: 32.7, pinSource: 'range' };
    const result = merged(mine, moved);
    expect(result).toMatchObject({ addressLine: '9 Far Rd', lat: 32.7 });
    expect(result.otherAddresses[2]).toMatchObject({
      addressLine: MAIN,
      lat: 29.1,
    });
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

  it('removes one only if the other side left it alone', () => {
    const edited = { ...elm, addressKind: 'work' };
    const removedByMe = merged(myList(0), { otherAddresses: [edited, oak] });
    expect(removedByMe.streets).toEqual([MAIN, '2 Elm St']);
    const mine = withAddress(job, 1, { addressKind: 'work' });
    const removedByThem = merged(mine, { otherAddresses: [] });
    expect(removedByThem.streets).toEqual([MAIN, '2 Elm St']);
  });

  it('follows an address that they made the main one', () => {
    const mine = withAddress(job, 1, { addressKind: 'work' });
    const result = merged(mine, promoted(elm, oak));
    expect(result.streets).toEqual(['2 Elm St', MAIN, '3 Oak St']);
    expect(result).toMatchObject({ addressKind: 'work', lat: elm.lat });
    expect(merged(myList(0, 2), promoted(elm, oak)).streets[0]).toBe(
      '2 Elm St'
    );
  });

  it('keeps my choice of the main one, with their edit of the old one', () => {
    const result = merged(myList(2, 1, 0), { isRuledOut: true });
    expect(result.streets).toEqual(['3 Oak St', MAIN, '2 Elm St']);
    expect(result.isRuledOut).toBe(false);
    expect(result.otherAddresses[0].isRuledOut).toBe(true);
  });
});

describe('finds no news', () => {
  it('in a job that has not changed', () => {
    expect(merged(myList(2, 0, typedAddress('5 New St')), {})).toMatchObject({
      streets: ['3 Oak St', MAIN, '5 New St'],
      hasNews: false,
    });
  });

  it('in my own save, whose reply was lost', () => {
    const added = typedAddress('5 New St ', { acceptedPin: '29,-95' });
    const stored = anAddress('5 New St', { id: added.addressId, lat: 29 });
    const result = merged(myList(1, 0, added), promoted(elm, stored));
    expect(result).toMatchObject({
      streets: ['2 Elm St', MAIN, '5 New St '],
      hasNews: false,
    });
    expect(result.otherAddresses[1]).toMatchObject({ id: stored.id, lat: 29 });
  });

  it('nor brings back a zone that lapsed in that save', () => {
    const opened = aJob({
      timeZone: 'America/New_York',
      timeZoneSource: 'manual',
    });
    const moved = { addressLine: '9 Far Rd' };
    const saved = { ...moved, timeZoneSource: 'pin' };
    expect(merged(withAddress(opened, 0, moved), saved, opened)).toMatchObject({
      timeZone: '',
      hasNews: false,
    });
  });
});

it('keeps what attempts added to a job whose creation was not confirmed', () => {
  const input = toJobInput({ ...jobValuesOf(aJobWith(elm)), hazard: 'Ice' });
  const door = aDoorAddress('4 Door St');
  const stored = { ...aJobWith(elm, door), hazard: 'Dog', hasAttempts: true };
  expect(withDoorReports(input, stored)).toMatchObject({
    hazard: 'Ice\nDog',
    otherAddresses: [{ id: elm.id }, { id: door.id }],
  });
});
