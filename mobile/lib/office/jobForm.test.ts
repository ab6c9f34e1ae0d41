import { afterEach, describe, expect, it, vi } from 'vitest';

import { aJob, aRule } from '@/testing/fixtures';

import '@/translation';

import {
  UNASSIGNED,
  jobFieldForPath,
  jobValuesOf,
  prefilledJobValues,
  toJobInput,
} from './jobForm';
import { INCOMPLETE_TIME } from './receivedTime';
import { groupByRules } from './rulesByPlace';
import {
  aDoorAddress,
  aJobWith,
  anAddress,
  errorsOf,
  typedAddress,
  withAddress,
} from './testing/jobValues';

const job = aJob();
const edited = (stored, change = {}) => ({ ...jobValuesOf(stored), ...change });
const sent = (stored, change?) => toJobInput(edited(stored, change), stored);

afterEach(() => vi.useRealTimers());

describe('the body', () => {
  it('repeats a job that was not touched', () => {
    const full = aJob({
      ...{ timeZone: 'America/Denver', timeZoneSource: 'manual' },
      ...{ lat: 29.760212345678, instructions: 'Gate 4\nDog' },
      ...{ court: '11th District', plaintiff: 'Ames', defendant: 'Alvarez' },
      ...{ jurisdiction: 'federal', jurisdictionSource: 'manual' },
      ...{ recipientKind: 'business', isRush: true, hazard: 'Dog\nGun' },
      ...{ caseNumber: '', assignedUserId: null, isRuledOut: true },
      documents: ['1. Summons', '- Exhibit A'],
      receivedAt: '2020-11-01T01:30:12.345-06:00',
      otherAddresses: [
        anAddress('2 Elm St', {
          timeZone: 'America/Denver',
          timeZoneSource: 'manual',
        }),
      ],
    });
    expect(full).toMatchObject(sent(full));
  });

  it('is trimmed, with a document for each line', () => {
    const values = {
      ...withAddress(job, 0, { postcode: '77002 ' }),
      caseNumber: ' CV-1 ',
      documents: 'Citation\n\n  Petition, amended\n',
    };
    expect(toJobInput(values)).toMatchObject({
      caseNumber: 'CV-1',
      postcode: '77002',
      documents: ['Citation', 'Petition, amended'],
    });
  });

  it('takes the server off a job', () => {
    expect(sent(job, { assignedUserId: UNASSIGNED }).assignedUserId).toBeNull();
  });

  it('makes no choice of a jurisdiction that follows the address', () => {
    expect(sent(job).jurisdiction).toBe('');
    const chosen = { ...job, jurisdictionSource: 'manual' };
    expect(sent(chosen).jurisdiction).toBe('TX');
  });

  it('sends each pin with its own address when another becomes the main one', () => {
    const other = anAddress('2 Elm St');
    const stored = aJob({ pinSource: 'point', otherAddresses: [other] });
    const addresses = jobValuesOf(stored).addresses.reverse();
    const input = sent(stored, { addresses });
    expect(input).toMatchObject({ addressLine: '2 Elm St', lat: other.lat });
    expect(input.otherAddresses).toMatchObject([
      { addressLine: job.addressLine, lat: job.lat },
    ]);
    expect(input.otherAddresses[0]).not.toHaveProperty('id');
  });
});

describe('the time received', () => {
  const received = aJob({ receivedAt: '2020-03-04T15:00:30.000Z' });

  it('is not invented, and can be changed or cleared', () => {
    expect(sent(job).receivedAt).toBeNull();
    expect(sent(received, { receivedAt: '' }).receivedAt).toBeNull();
    const { receivedAt } = sent(received, { receivedAt: '2020-03-02T08:15' });
    expect(new Date(receivedAt)).toEqual(new Date(2020, 2, 2, 8, 15));
  });

  it('cannot be half typed or in the future, unless it was stored so', async () => {
    vi.useFakeTimers({ now: new Date(2020, 2, 1, 9, 0, 30), toFake: ['Date'] });
    const errorFor = async (receivedAt) =>
      (await errorsOf(edited(job, { receivedAt }), job)).receivedAt;
    expect(await errorFor('2020-03-01T09:00')).toBeUndefined();
    expect(await errorFor('2020-03-01T09:01')).toBe(
      'That time is in the future'
    );
    expect(await errorFor(INCOMPLETE_TIME)).toMatch(/^Give the date and/);
    expect(await errorsOf(edited(received), received)).toEqual({});
  });
});

describe('validation', () => {
  it('asks for all that a job needs, which a case number is not', async () => {
    const required = [
      ...['recipientName', 'clientId'],
      ...['addressLine', 'city', 'state', 'county', 'postcode'].map(
        (field) => `addresses.0.${field}`
      ),
    ];
    expect(await errorsOf(prefilledJobValues({}))).toEqual({
      ...Object.fromEntries(required.map((field) => [field, 'Required'])),
      assignedUserId: 'Choose a server, or Unassigned',
      dueDate: 'Give a real date, with its month, day and year',
    });
  });

  it.each([0, 2])('puts each error on the field of address %i', async (at) => {
    const stored = aJobWith(anAddress('2 Elm St'), anAddress('3 Oak St'));
    const values = withAddress(stored, at, {
      addressLine: '12 Oak St, Rear, TX 77002',
      postcode: '7700',
      county: '',
      coordinates: '-95.36, 29.75',
    });
    values.documents = `Summons\n${'x'.repeat(501)}`;
    expect(await errorsOf(values, stored)).toEqual({
      documents: 'Use at most 500 characters',
      [`addresses.${at}.addressLine`]:
        'The city is missing or unclear. Put a comma before the city, or give only the street here',
      [`addresses.${at}.postcode`]: 'Use five digits, or ZIP+4',
      [`addresses.${at}.county`]: 'Required',
      [`addresses.${at}.coordinates`]:
        'Put the latitude first, then the longitude',
    });
  });

  it('does not question a stored street, however it was written', async () => {
    const stored = aJob({ addressLine: '350 5th Ave, New York 10118' });
    expect(await errorsOf(jobValuesOf(stored), stored)).toEqual({});
    expect(Object.keys(await errorsOf(jobValuesOf(stored)))).toEqual([
      'addresses.0.addressLine',
    ]);
  });

  it('lets a door’s address lack its ZIP code and county, except as the main one', async () => {
    const stored = aJobWith(aDoorAddress('2 Elm St'));
    const values = jobValuesOf(stored);
    expect(await errorsOf(values, stored)).toEqual({});
    values.addresses.reverse();
    expect(await errorsOf(values, stored)).toEqual({
      'addresses.0.postcode': 'Required',
      'addresses.0.county': 'Required',
    });
  });

  it('says how many addresses are too many', async () => {
    const values = jobValuesOf(job);
    for (let n = 1; n <= 11; n++) values.addresses.push(typedAddress(`${n} A`));
    expect(await errorsOf(values, job)).toEqual({
      'addresses.root':
        'A job can have at most 10 other addresses. Remove 1 to save.',
    });
  });
});

it.each([
  ['county', 'addresses.0.county'],
  ['lat', 'addresses.0.coordinates'],
  ['otherAddresses[1].county', 'addresses.2.county'],
  ['otherAddresses[9].lon', 'addresses.10.coordinates'],
  ['otherAddresses[0].id', 'addresses.1.addressLine'],
  ['otherAddresses', 'addresses.root'],
  ['documents[2]', 'documents'],
])('shows the backend’s fault in %s at %s', (path, field) => {
  expect(jobFieldForPath(path)).toBe(field);
});

it('previews the rules once for all the addresses that share them', () => {
  const addresses = [
    anAddress('1 A St'),
    anAddress('2 B St', { county: 'Waller County' }),
    anAddress('3 C St'),
    aDoorAddress('4 D St'),
    anAddress('', { state: '' }),
  ];
  const groups = groupByRules(addresses, [aRule()], job.clientId);
  expect(groups.map(({ streets }) => streets)).toEqual([
    ['1 A St', '3 C St'],
    ['2 B St'],
    ['4 D St'],
  ]);
});
