import { describe, expect, it } from 'vitest';

import {
  ELM,
  MAIN,
  MAIN_PIN,
  csv,
  setUpGeocoding,
} from '../testing/addressFiles';
import { tigerZip } from '../testing/tigerZip';
import { deleteRetiredSources, listSources, retireSource } from './service';

const { getDb, importFiles, pinFor, sourceFor } = setUpGeocoding();

const everyRow = () =>
  Promise.all(
    ['addressSources', 'addressPoints', 'addressRanges'].map((table) =>
      getDb().selectFrom(table).selectAll().execute()
    )
  );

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
    await importFiles({ 'a.csv': content });
    expect(await pinFor('100 N Main St')).toEqual(MAIN_PIN);
  });

  it('restores the zero that a spreadsheet dropped', async () => {
    await importFiles({ 'a.csv': csv('-71.06,42.36,1,BEACON ST,,,,,2108') });
    const boston = { state: 'MA', postcode: '02108' };
    expect(await sourceFor('1 Beacon St', boston)).toBe('point');
  });

  it.each([
    ['12,345', '-95.36;29.76', 12345],
    ['2,000.00', '-95.36;29.76', 2000],
    ['2.000', '-95,36;29,76', 2000],
    ['12\u202f345', '-95,36;29,76', 12345],
    ['2.000', '-95.36;29.76', 2],
  ])('reads house %s beside %s as %i', async (number, place, house) => {
    await importFiles({
      'a.csv': `LON;LAT;NUMBER;STREET;ZIP\n${place};${number};A ST;77002`,
    });
    expect(await sourceFor(`${house} A St`)).toBe('point');
  });

  it('counts the rows that name no door', async () => {
    const rows = [MAIN, MAIN.replace('100', ''), '0,0,1,A ST,,,,,77002'];
    const [{ count, skips }] = await importFiles({ 'a.csv': csv(...rows) });
    expect(count).toBe(1);
    expect(skips.map(({ reason, first }) => `${first}: ${reason}`)).toEqual([
      'line 3: no house number or street',
      'line 4: coordinates outside the United States',
    ]);
  });

  it('replaces the same file and county, and keeps the rest', async () => {
    await importFiles({ 'statewide.csv': csv(MAIN), 'a.zip': tigerZip([ELM]) });
    await importFiles({
      'statewide.csv': csv('-71.06,42.36,1,B ST,,,,,02108'),
    });
    expect(await pinFor('100 N Main St')).toEqual(MAIN_PIN);

    const oak = { ...ELM, fields: { ...ELM.fields, FULLNAME: 'Oak St' } };
    await importFiles({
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
    await importFiles({ 'a.csv': csv(MAIN) });
    const seen = [];
    await importFiles(
      { 'a.csv': csv(MAIN.replace('29.7601', '29.7602')) },
      () => seen.push(pinFor('100 N Main St'))
    );
    expect(await Promise.all(seen)).toEqual([MAIN_PIN]);
  });

  it('removes one import, and what a killed import left', async () => {
    await importFiles({ 'a.csv': csv(MAIN), 'a.zip': tigerZip([ELM]) });
    expect(await retireSource(getDb(), { name: 'TX/a.csv' })).toBe(true);
    expect(await listSources(getDb())).toMatchObject([{ name: 'TIGER/48201' }]);
    await getDb()
      .updateTable('addressSources')
      .set({ status: 'loading', touchedAt: '2020-01-01T00:00:00.000Z' })
      .where('status', '=', 'live')
      .execute();
    await deleteRetiredSources(getDb());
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
    await importFiles({ 'a.csv': csv(MAIN) });
    const before = await everyRow();
    await expect(
      importFiles({ 'a.csv': csv(MAIN.replace('100', '200')), [name]: content })
    ).rejects.toThrow(cause);
    expect(await everyRow()).toEqual(before);
  });
});
