import '@/translation';

import { describe, expect, it } from 'vitest';

import { aJob } from '@/testing/fixtures';

import { anAddress, typedAddress, withAddress } from '../testing/jobValues';
import { MAIN, elm, job, merged, myList, promoted } from '../testing/mergedJob';

it('keeps my fields and takes their others', () => {
  expect(
    merged(
      { recipientName: 'Mine', documents: '' },
      { recipientName: 'Theirs', isRush: true, assignedUserId: null },
      job,
      { keep: 'mine' }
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

  it('in my own save, when I change it back', () => {
    const added = typedAddress('5 New St');
    const saved = promoted(elm, anAddress('5 New St', { id: added.addressId }));
    expect(merged({}, saved, job, { lost: myList(1, 0, added) })).toMatchObject(
      {
        streets: [MAIN, '2 Elm St', '3 Oak St'],
        hasNews: false,
      }
    );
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
    const lost = withAddress(opened, 0, moved);
    expect(merged(lost, saved, opened, { lost })).toMatchObject({
      timeZone: '',
      hasNews: false,
    });
    expect(merged({}, saved, opened, { lost })).toMatchObject({
      ...{ addressLine: opened.addressLine, timeZone: 'America/New_York' },
      hasNews: false,
    });
  });
});
