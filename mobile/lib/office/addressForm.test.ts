import { describe, expect, it } from 'vitest';

import { mainAddressOf } from '@psf/core';

import { aJob } from '@/testing/fixtures';

import {
  addressValuesOf,
  splitFullAddress,
  toAddressInput,
} from './addressForm';
import { pinWarningFor } from './jobPin';
import { aDoorAddress } from './testing/jobValues';

const ZIP_CENTER = { lat: 29.7594, lon: -95.3594, pinSource: 'zip' };
const manual = mainAddressOf(aJob());
const geocoded = { ...manual, pinSource: 'range' };

const edited = (stored, change = {}) => ({
  ...addressValuesOf(stored),
  ...change,
});
const pinSent = (stored, change) => {
  const { lat, lon } = toAddressInput(edited(stored, change), stored);
  return [lat, lon];
};

describe('a whole address in the street’s field', () => {
  const spread = (addressLine, job = manual) =>
    splitFullAddress(edited(manual, { addressLine }), job);

  it('keeps the county and ZIP code only within the same city', () => {
    expect(spread('2 Elm St, Dallas, TX')).toMatchObject({
      city: 'Dallas',
      county: '',
      postcode: '',
    });
    expect(spread('2 Elm St, HOUSTON, TX')).toMatchObject({
      county: manual.county,
      postcode: manual.postcode,
    });
    expect(spread('2 Elm St, Ada, OK 74820').county).toBe('');
  });

  it('stays as it is in a stored job', () => {
    const addressLine = '2 Elm St, Katy, TX 77449';
    expect(spread(addressLine, { ...manual, addressLine })).toEqual({});
  });
});

describe('the pin', () => {
  it('is taken from a pasted link', () => {
    const coordinates = 'https://www.google.com/maps?q=29.75,-95.36';
    expect(pinSent(geocoded, { coordinates })).toEqual([29.75, -95.36]);
  });

  it('stays while the address does', () => {
    const kept = [geocoded.lat, geocoded.lon];
    expect(pinSent(geocoded, { city: ' HOUSTON' })).toEqual(kept);
  });

  it.each([
    ['a new address', geocoded, { addressLine: '2 Elm St' }],
    ['a request', geocoded, { isPinRenewed: true }],
    ['cleared coordinates', manual, { coordinates: ' ' }],
  ])('is looked up again after %s', (_, job, change) => {
    expect(pinSent(job, change)).toEqual([null, null]);
  });

  it('is in doubt as a new ZIP center, and not as a stored one', () => {
    const job = { ...manual, ...ZIP_CENTER };
    const values = addressValuesOf(job);
    expect(pinWarningFor(values, undefined, ZIP_CENTER).kind).toBe('zipCenter');
    expect(pinWarningFor(values, job, ZIP_CENTER)).toBeNull();
    expect(pinWarningFor(values, undefined, geocoded)).toBeNull();
  });

  it('is in doubt when new coordinates are in another city', () => {
    const doubt = (coordinates, job?) =>
      pinWarningFor(edited(manual, { coordinates }), job, ZIP_CENTER);
    expect(doubt('32.78, -96.80').kind).toBe('farAway');
    expect(doubt('29.80, -95.45')).toBeNull();
    const stored = { ...manual, lat: 32.78, lon: -96.8 };
    expect(doubt('32.78, -96.80', stored)).toBeNull();
  });

  it('is in doubt anew each time the address moves from under it', () => {
    const doubt = (change) => pinWarningFor(edited(manual, change), manual);
    const moved = doubt({ addressLine: '2 Elm St' });
    expect(moved.kind).toBe('oldCoordinates');
    expect(doubt({ addressLine: '9 Oak St' }).key).not.toBe(moved.key);
    expect(doubt({ city: 'Katy', coordinates: '29.7, -95.8' })).toBeNull();
    expect(doubt({})).toBeNull();
  });
});

describe('the pin of a server’s visit', () => {
  const door = aDoorAddress('12 elm');
  const kept = [door.lat, door.lon];
  const doubt = (change) => pinWarningFor(edited(door, change), door);

  it('stays unquestioned when the ZIP code and county are filled in', () => {
    const change = { postcode: '77449', county: 'Harris County' };
    expect(pinSent(door, change)).toEqual(kept);
    expect(doubt(change)).toBeNull();
  });

  it('stays in doubt when the street changes, until it is looked up again', () => {
    const change = { addressLine: '12 Elm St' };
    expect(pinSent(door, change)).toEqual(kept);
    expect(doubt(change).kind).toBe('oldVisit');
    const renewed = { ...change, isPinRenewed: true };
    expect(pinSent(door, renewed)).toEqual([null, null]);
  });
});
