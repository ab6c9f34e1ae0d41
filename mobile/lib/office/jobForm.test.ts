import { describe, expect, it } from 'vitest';

import { aJob } from '@/testing/fixtures';

import '@/translation';

import { hasRemoteChanges, mergeEdits } from './forms';
import {
  jobResolverFor,
  jobValuesOf,
  splitFullAddress,
  toJobInput,
} from './jobForm';
import { pinWarningFor } from './jobPin';

const ZIP_CENTER = { lat: 29.7594, lon: -95.3594, pinSource: 'zip' };
const manual = aJob();
const geocoded = aJob({ pinSource: 'range' });

const edited = (job, change = {}) => ({ ...jobValuesOf(job), ...change });
const pinSent = (job, change) => {
  const { lat, lon } = toJobInput(edited(job, change), job);
  return [lat, lon];
};

async function errorsOf(values) {
  const { errors } = await jobResolverFor()(values, undefined, {});
  return Object.fromEntries(
    Object.entries(errors).map(([field, { message }]) => [field, message])
  );
}

describe('the body', () => {
  it('repeats a job that was not touched', () => {
    const job = aJob({
      timeZone: 'America/Denver',
      timeZoneSource: 'manual',
      lat: 29.760212345678,
      instructions: 'Gate 4\nDog',
    });
    expect(job).toMatchObject(toJobInput(jobValuesOf(job), job));
  });

  it('is trimmed, with a document for each line', () => {
    const values = edited(manual, {
      caseNumber: ' CV-1 ',
      postcode: '77002 ',
      documents: 'Citation\n\n  Petition, amended\n',
    });
    expect(toJobInput(values)).toMatchObject({
      caseNumber: 'CV-1',
      postcode: '77002',
      documents: ['Citation', 'Petition, amended'],
    });
  });
});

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
    expect(spread(addressLine, aJob({ addressLine }))).toEqual({});
  });
});

describe('the pin', () => {
  it('is taken from a pasted link', () => {
    const coordinates = 'https://www.google.com/maps/@29.75,-95.36,17z';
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
    const job = aJob(ZIP_CENTER);
    const values = jobValuesOf(job);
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

describe('validation', () => {
  it('calls every blank field required', async () => {
    const required = [
      ...['caseNumber', 'recipientName', 'addressLine', 'city', 'state'],
      ...['county', 'postcode', 'clientId', 'assignedUserId'],
    ];
    expect(await errorsOf(jobValuesOf())).toEqual({
      ...Object.fromEntries(required.map((field) => [field, 'Required'])),
      dueDate: 'Give a real date, with its month, day and year',
    });
  });

  it('puts each error on the field that was typed in', async () => {
    const values = edited(manual, {
      documents: `Summons\n${'x'.repeat(501)}`,
      addressLine: '1 Elm St Waco TX 76701',
      postcode: '7700',
      coordinates: '-95.36, 29.75',
    });
    expect(await errorsOf(values)).toEqual({
      documents: 'Use at most 500 characters',
      addressLine: 'Put a comma before the city, or give only the street here',
      postcode: 'Use five digits, or ZIP+4',
      coordinates: 'Put the latitude first, then the longitude',
    });
  });
});

describe('two coordinators editing at once', () => {
  const opened = jobValuesOf(manual);
  const mine = { ...opened, recipientName: 'Mine', documents: '' };

  it('keeps my fields and takes their others', () => {
    const theirs = { ...opened, recipientName: 'Theirs', city: 'Katy' };
    expect(hasRemoteChanges(opened, mine, theirs)).toBe(true);
    expect(mergeEdits(opened, mine, theirs)).toEqual({ ...mine, city: 'Katy' });
  });

  it('finds no news in an unchanged job, or in my own save', () => {
    expect(hasRemoteChanges(opened, mine, opened)).toBe(false);
    expect(hasRemoteChanges(opened, mine, mine)).toBe(false);
  });
});

it('does not question a stored street, however it was written', async () => {
  const stored = aJob({ addressLine: '350 5th Ave, New York 10118' });
  const errorsWith = async (job) =>
    (await jobResolverFor(job)(jobValuesOf(stored), undefined, {})).errors;
  expect(await errorsWith(stored)).toEqual({});
  expect(await errorsWith(undefined)).toHaveProperty('addressLine');
});
