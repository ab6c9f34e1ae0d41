import { expect, it } from 'vitest';

import { faultsOf, startJobOffice } from '../testing/jobOffice';

const { office, addJob, jobInput } = await startJobOffice();

const NO_PIN = { lat: null, lon: null };
const post = (changes) => office.post('/jobs', jobInput(changes));

it('drops the invisible characters that come with a paste', async () => {
  const job = await addJob({
    ...NO_PIN,
    recipientName: '\u202aAna Ru\u00adiz\u202c',
    caseNumber: 'CV-\u200b7',
    documents: ['Citation\u200b', '\u200b'],
    addressLine: '901\u00a0Bag\u200bby St',
    city: 'Hous\u00adton\u200e',
    state: '\ufeffTX',
    postcode: '\u200b770\u200b02\u20112049',
    county: 'Har\u2060ris',
  });
  expect(job).toMatchObject({
    recipientName: 'Ana Ruiz',
    caseNumber: 'CV-7',
    documents: ['Citation'],
    addressLine: '901 Bagby St',
    city: 'Houston',
    state: 'TX',
    postcode: '77002-2049',
    county: 'Harris County',
    pinSource: 'zip',
  });
});

it.each(['recipientName', 'addressLine', 'city', 'county'])(
  'takes a %s of nothing but them for blank',
  async (field) => {
    expect(faultsOf(await post({ [field]: '\u200b' }))).toEqual([422, field]);
  }
);

it.each([
  ['San Juan', 'PR', '00926', 'Puerto Rico is a territory'],
  ['Hagåtña', 'GU', '96910', 'Guam is a territory'],
  ['Christiansted', 'VI', '00820', 'Give coordinates, or import'],
  ['San Juan', 'PR', '77002', 'Check both'],
  ['APO', 'AE', '09012', 'no place to serve'],
  ['FPO', 'Armed Forces Pacific', '96349', 'no place to serve'],
  ['APO', 'NY', '09012', 'no place to serve'],
])('says why %s, %s %s has no pin', async (city, state, postcode, why) => {
  const address = { addressLine: '1 A St', city, state, postcode };
  const { status, body } = await office.post('/pins', address);
  expect([status, body.message]).toEqual([422, expect.stringContaining(why)]);
});

it('takes a job in a territory with coordinates, and names its county', async () => {
  const place = { state: 'PR', postcode: '00926', lat: 18.37, lon: -66.05 };
  const { body } = await office.post('/county-suggestions', {
    ...place,
    pinSource: 'manual',
  });
  expect(
    await addJob({ ...place, city: 'San Juan', county: body.likely })
  ).toMatchObject({
    county: 'San Juan Municipio',
  });
});

it('stores a county that does not fit, since a program cannot be asked', async () => {
  expect((await addJob({ county: 'Dallas' })).county).toBe('Dallas County');
});

it('lists the towns around a ZIP code, its own first', async () => {
  const townsOf = async (postcode) =>
    (await office.post('/towns', { postcode })).body.towns;
  expect((await townsOf('77401-1234')).slice(0, 2)).toEqual([
    'Bellaire',
    'Houston',
  ]);
  expect(await townsOf('00001')).toEqual([]);
});
