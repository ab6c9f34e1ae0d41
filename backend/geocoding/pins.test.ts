import { describe, expect, it } from 'vitest';

import { distanceBetween } from '@psf/core';

import {
  ELM,
  MAIN,
  MAIN_PIN,
  csv,
  setUpGeocoding,
} from './testing/addressFiles';
import { tigerZip } from './testing/tigerZip';

const { importFiles, pinFor, sourceFor } = setUpGeocoding();

describe('with nothing imported', () => {
  it('gives the centre of the ZIP code', async () => {
    const pin = await pinFor('901 Bagby St', { postcode: ' 77002-2049' });
    expect(pin.pinSource).toBe('zip');
    expect(distanceBetween(pin, { lat: 29.76, lon: -95.37 })).toBeLessThan(
      2000
    );
  });

  it("refuses a ZIP code from the state's other end", async () => {
    await expect(pinFor('901 Bagby St', { postcode: '75201' })).rejects.toThrow(
      '75201 is the ZIP code of Dallas, far from Houston.'
    );
  });

  it.each([
    ['Saint Louis', 'MO', '63101', '64101'],
    ['St. Louis', 'MO', '63101', '64101'],
    ['ST PAUL', 'MN', '55401', '55802'],
    ['Ft Worth', 'TX', '76102', '77002'],
    ['Mt. Vernon', 'NY', '10550', '14202'],
  ])('takes %s, %s in %s, but not %s', async (city, state, near, far) => {
    const source = (postcode) => sourceFor('1 A St', { city, state, postcode });
    expect(await source(near)).toBe('zip');
    await expect(source(far)).rejects.toThrow(`far from ${city}.`);
  });

  it.each(['Katy', 'BELLAIRE', 'Hunters Creek Village'])(
    'takes a Houston ZIP code for %s',
    async (city) => expect(await sourceFor('1 A St', { city })).toBe('zip')
  );

  it.each([
    ['Brentwood', 'CA', '90049'],
    ['Clinton', 'MI', '48038'],
    ['Washington', 'NJ', '08080'],
  ])('takes %s, %s despite a distant namesake', async (city, state, postcode) =>
    expect(await sourceFor('1 A St', { city, state, postcode })).toBe('zip')
  );

  it.each([
    ['Lehi', 'UT', '84048', 40.4086, -111.9308],
    ['Honolulu', 'HI', '96860', 21.316, -157.8677],
    ['Kailua', 'HI', '96863', 21.316, -157.8677],
  ])('knows %s, %s %s', async (city, state, postcode, lat, lon) => {
    const pin = await pinFor('1 A St', { city, state, postcode });
    expect(pin).toEqual({ lat, lon, pinSource: 'zip' });
  });

  it.each(['10001', '00000', '09012'])(
    'gives Texas no pin in %s',
    async (zip) => {
      expect(await pinFor('901 Bagby St', { postcode: zip })).toBeNull();
    }
  );
});

describe('address points', () => {
  it('match as people type, and come before ranges', async () => {
    const fields = { ...ELM.fields, FULLNAME: 'N Main St' };
    await importFiles({
      'a.csv': csv(MAIN),
      'a.zip': tigerZip([{ ...ELM, fields }]),
    });
    for (const line of ['100 north main street #4', '100-B N Main']) {
      expect(await pinFor(line, { postcode: '77002-1234' })).toEqual(MAIN_PIN);
    }
    expect(await sourceFor('102 N Main St')).toBe('range');
  });

  it('never match another street, house, ZIP code or state', async () => {
    await importFiles({ 'a.csv': csv(MAIN) });
    for (const line of ['100 Main St', '100 N Main Ave', '101 N Main St']) {
      expect(await sourceFor(line)).toBe('zip');
    }
    expect(await sourceFor('100 N Main St', { postcode: '77003' })).toBe('zip');
    expect(await pinFor('100 N Main St', { state: 'OK' })).toBeNull();
  });

  it('need the street type where two streets share a name', async () => {
    await importFiles({
      'a.csv': csv(MAIN, '-95.35,29.75,7,N MAIN CT,,,,,77002'),
    });
    expect(await sourceFor('100 N Main')).toBe('zip');
  });

  it('join the units of one building, but not two far apart', async () => {
    await importFiles({
      'a.csv': csv(
        MAIN,
        MAIN.replace('29.7601', '29.7603'),
        '-95.35,29.75,7,OAK ST,,,,,77002',
        '-95.35,29.76,7,OAK ST,,,,,77002'
      ),
    });
    expect(await pinFor('100 N Main St')).toEqual({
      ...MAIN_PIN,
      lat: 29.7602,
    });
    expect(await sourceFor('7 Oak St')).toBe('zip');
  });

  it('without a ZIP code match by city, but not its namesake', async () => {
    await importFiles({
      'a.csv': csv(
        '-95.3601,29.7601,100,N MAIN ST,,Houston,,,',
        '-91.95,37.32,7,OAK ST,,Houston,,,'
      ),
    });
    expect(await pinFor('100 N Main St')).toEqual(MAIN_PIN);
    expect(await sourceFor('100 N Main St', { city: 'Katy' })).toBe('zip');
    expect(await sourceFor('7 Oak St')).toBe('zip');
  });
});

describe('address ranges', () => {
  it.each([
    ['101 Elm Street', 29.7501, -95.360155],
    ['151 Elm Street', 29.7551, -95.360155],
    ['198 Elm Street', 29.7501, -95.359845],
    ['100 Elm Street', 29.7599, -95.359845],
  ])('place %s along its own side', async (line, lat, lon) => {
    await importFiles({ 'a.zip': tigerZip([ELM]) });
    expect(await pinFor(line)).toEqual({ lat, lon, pinSource: 'range' });
  });

  it('keep the accents of a street', async () => {
    const fields = { ...ELM.fields, FULLNAME: 'Cañon Dr' };
    await importFiles({ 'a.zip': tigerZip([{ ...ELM, fields }]) });
    expect(await sourceFor('151 Canon Dr')).toBe('range');
  });

  it('hold only their own numbers', async () => {
    const odd = { LFROMHN: '37-01', LTOHN: '37-99', RFROMHN: '' };
    const fields = { ...ELM.fields, ...odd };
    await importFiles({ 'a.zip': tigerZip([{ ...ELM, fields }]) });
    const lines = ['37-51', '37-52', '38-51', '51', '37-101'];
    expect(
      await Promise.all(lines.map((house) => sourceFor(`${house} Elm St`)))
    ).toEqual(['range', 'zip', 'zip', 'zip', 'zip']);
  });

  it('give way when two claim one house far apart', async () => {
    const path = ELM.path.map(([lon, lat]) => [lon + 0.01, lat]);
    await importFiles({ 'a.zip': tigerZip([ELM, { ...ELM, path }]) });
    expect(await sourceFor('151 Elm St')).toBe('zip');
  });
});
