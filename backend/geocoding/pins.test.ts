import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { distanceBetween } from '@psf/core';

import { findPin } from '.';
import {
  importAddresses,
  listSources,
  retireSource,
  sweepSources,
} from '../addresses';
import { readConfig } from '../config';
import { openDatabase } from '../db';
import { makeStorage } from '../testing/storage';
import { tigerZip } from './testing/tigerZip';

const HEADINGS = 'LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE';
const MAIN = '-95.3601,29.7601,100,N MAIN ST,,HOUSTON,,TX,77002';
const MAIN_PIN = { lat: 29.7601, lon: -95.3601, pinSource: 'point' };
const csv = (...rows: string[]) => [HEADINGS, ...rows, ''].join('\n');

// 1,112 m due north, with odd numbers rising on the left and even ones falling.
const ELM = {
  path: [
    [-95.36, 29.75],
    [-95.36, 29.751],
    [-95.36, 29.76],
  ],
  fields: {
    FULLNAME: 'Elm St',
    ...{ LFROMHN: '101', LTOHN: '199', PARITYL: 'O', ZIPL: '77002' },
    ...{ RFROMHN: '198', RTOHN: '100', PARITYR: 'E', ZIPR: '77002' },
  },
};

let db;
let storage;

beforeEach(async () => {
  storage = await makeStorage();
  db = await openDatabase(readConfig(storage.env));
});

afterEach(async () => {
  await db.destroy();
  await storage.remove();
});

async function load(files: Record<string, string | Buffer>, onProgress?) {
  for (const [name, content] of Object.entries(files)) {
    await writeFile(join(storage.dataDir, name), content);
  }
  const paths = Object.keys(files).map((name) => join(storage.dataDir, name));
  return importAddresses(db, paths, onProgress);
}

const pinFor = (addressLine: string, rest = {}) =>
  findPin(db, {
    addressLine,
    city: 'Houston',
    state: 'TX',
    postcode: '77002',
    ...rest,
  });
const sourceFor = async (line: string, rest = {}) =>
  (await pinFor(line, rest))?.pinSource;

const everyRow = () =>
  Promise.all(
    ['addressSources', 'addressPoints', 'addressRanges'].map((table) =>
      db.selectFrom(table).selectAll().execute()
    )
  );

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
    await load({ 'a.csv': csv(MAIN), 'a.zip': tigerZip([{ ...ELM, fields }]) });
    for (const line of ['100 north main street #4', '100-B N Main']) {
      expect(await pinFor(line, { postcode: '77002-1234' })).toEqual(MAIN_PIN);
    }
    expect(await sourceFor('102 N Main St')).toBe('range');
  });

  it('never match another street, house, ZIP code or state', async () => {
    await load({ 'a.csv': csv(MAIN) });
    for (const line of ['100 Main St', '100 N Main Ave', '101 N Main St']) {
      expect(await sourceFor(line)).toBe('zip');
    }
    expect(await sourceFor('100 N Main St', { postcode: '77003' })).toBe('zip');
    expect(await pinFor('100 N Main St', { state: 'OK' })).toBeNull();
  });

  it('need the street type where two streets share a name', async () => {
    await load({ 'a.csv': csv(MAIN, '-95.35,29.75,7,N MAIN CT,,,,,77002') });
    expect(await sourceFor('100 N Main')).toBe('zip');
  });

  it('join the units of one building, but not two far apart', async () => {
    await load({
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
    await load({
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
    await load({ 'a.zip': tigerZip([ELM]) });
    expect(await pinFor(line)).toEqual({ lat, lon, pinSource: 'range' });
  });

  it('keep the accents of a street', async () => {
    const fields = { ...ELM.fields, FULLNAME: 'Cañon Dr' };
    await load({ 'a.zip': tigerZip([{ ...ELM, fields }]) });
    expect(await sourceFor('151 Canon Dr')).toBe('range');
  });

  it('hold only their own numbers', async () => {
    const odd = { LFROMHN: '37-01', LTOHN: '37-99', RFROMHN: '' };
    const fields = { ...ELM.fields, ...odd };
    await load({ 'a.zip': tigerZip([{ ...ELM, fields }]) });
    const lines = ['37-51', '37-52', '38-51', '51', '37-101'];
    expect(
      await Promise.all(lines.map((house) => sourceFor(`${house} Elm St`)))
    ).toEqual(['range', 'zip', 'zip', 'zip', 'zip']);
  });

  it('give way when two claim one house far apart', async () => {
    const path = ELM.path.map(([lon, lat]) => [lon + 0.01, lat]);
    await load({ 'a.zip': tigerZip([ELM, { ...ELM, path }]) });
    expect(await sourceFor('151 Elm St')).toBe('zip');
  });
});

describe('importing', () => {
  it.each([
    ['a BOM and CRLF', `\ufeff${csv(MAIN).replaceAll('\n', '\r\n')}`],
    ['UTF-16', Buffer.from(`\ufeff${csv(MAIN)}`, 'utf16le')],
    ['decimal commas', csv(MAIN).replaceAll(',', ';').replaceAll('.', ',')],
    ['a title and empty rows', `Harris\n\n${csv('', MAIN, ',,,')}`],
    [
      'one address column',
      'Zip\tAddress\tLatitude\tLongitude\n770021234\t100 N Main St\t29.7601\t-95.3601',
    ],
  ])('reads a CSV with %s', async (_form, content) => {
    await load({ 'a.csv': content });
    expect(await pinFor('100 N Main St')).toEqual(MAIN_PIN);
  });

  it('restores the zero that a spreadsheet dropped', async () => {
    await load({ 'a.csv': csv('-71.06,42.36,1,BEACON ST,,,,,2108') });
    const boston = { state: 'MA', postcode: '02108' };
    expect(await sourceFor('1 Beacon St', boston)).toBe('point');
  });

  it.each([
    ['12,345', '-95.36;29.76', 12345],
    ['2,000.00', '-95.36;29.76', 2000],
    ['2.000', '-95,36;29,76', 2000],
    ['2.000', '-95.36;29.76', 2],
  ])('reads house %s beside %s as %i', async (number, place, house) => {
    await load({
      'a.csv': `LON;LAT;NUMBER;STREET;ZIP\n${place};${number};A ST;77002`,
    });
    expect(await sourceFor(`${house} A St`)).toBe('point');
  });

  it('counts the rows that name no door', async () => {
    const rows = [MAIN, MAIN.replace('100', ''), '0,0,1,A ST,,,,,77002'];
    const [{ count, skips }] = await load({ 'a.csv': csv(...rows) });
    expect(count).toBe(1);
    expect(skips.map(({ reason, first }) => `${first}: ${reason}`)).toEqual([
      'line 3: no house number or street',
      'line 4: coordinates outside the United States',
    ]);
  });

  it('replaces the same file and county, and keeps the rest', async () => {
    await load({ 'statewide.csv': csv(MAIN), 'a.zip': tigerZip([ELM]) });
    await load({ 'statewide.csv': csv('-71.06,42.36,1,B ST,,,,,02108') });
    expect(await pinFor('100 N Main St')).toEqual(MAIN_PIN);

    const oak = { ...ELM, fields: { ...ELM.fields, FULLNAME: 'Oak St' } };
    await load({
      'statewide.csv': csv(MAIN.replace('100', '200')),
      'b.zip': tigerZip([oak], { name: 'tl_2025_48201_addrfeat' }),
    });
    const lines = [
      '100 N Main St',
      '200 N Main St',
      '151 Elm St',
      '151 Oak St',
    ];
    expect(await Promise.all(lines.map((line) => sourceFor(line)))).toEqual([
      'zip',
      'point',
      'zip',
      'range',
    ]);
    expect((await everyRow()).map((rows) => rows.length)).toEqual([3, 2, 2]);
  });

  it('shows nothing of a file until all of it is in', async () => {
    await load({ 'a.csv': csv(MAIN) });
    const seen = [];
    await load({ 'a.csv': csv(MAIN.replace('29.7601', '29.7602')) }, () =>
      seen.push(pinFor('100 N Main St'))
    );
    expect(await Promise.all(seen)).toEqual([MAIN_PIN]);
  });

  it('removes one import, and what a killed import left', async () => {
    await load({ 'a.csv': csv(MAIN), 'a.zip': tigerZip([ELM]) });
    expect(await retireSource(db, 'TX/a.csv')).toBe(true);
    expect(await listSources(db)).toMatchObject([{ name: 'TIGER/48201' }]);
    await db
      .updateTable('addressSources')
      .set({ status: 'loading', touchedAt: '2020-01-01T00:00:00.000Z' })
      .where('status', '=', 'live')
      .execute();
    await sweepSources(db);
    expect(await everyRow()).toEqual([[], [], []]);
  });

  const flipped = tigerZip([ELM]);
  flipped[flipped.indexOf('Elm St')] = 0x41;

  it.each([
    ['b.csv', '', 'no row of headings has LON'],
    ['b.csv', csv(), 'it has no rows'],
    [
      'b.csv',
      csv(MAIN, MAIN.replace('29.7601', 'n/a')),
      'line 3: LAT is "n/a"',
    ],
    [
      'b.csv',
      csv(MAIN, MAIN.replace('ST,', 'ST,REAR,')),
      'line 3 has 10 cells',
    ],
    ['b.csv', csv(MAIN) + MAIN.slice(0, 28), 'stops partway'],
    ['b.csv', csv(MAIN, '"open'), 'Quote Not Closed'],
    ['b.csv', csv('29.76,-95.36,1,A ST,,,,,77002'), 'LAT and LON swapped'],
    ['b.zip', tigerZip([ELM]).subarray(0, 400), 'not a whole zip file'],
    ['b.zip', flipped, 'a checksum is wrong'],
    ['b.zip', tigerZip([ELM], { columns: ['FULLNAME'] }), 'no LFROMHN column'],
  ])('changes nothing for bad file %#, %s', async (name, content, cause) => {
    await load({ 'a.csv': csv(MAIN) });
    const before = await everyRow();
    await expect(
      load({ 'a.csv': csv(MAIN.replace('100', '200')), [name]: content })
    ).rejects.toThrow(cause);
    expect(await everyRow()).toEqual(before);
  });
});
