import { expect, it } from 'vitest';

import { ELM, setUpGeocoding } from './testing/addressFiles';
import { tigerZip } from './testing/tigerZip';

const { importFiles, pinFor, sourceFor } = setUpGeocoding();

/** The odd side of Elm St, moved east by so many degrees. */
const oddSide = (fields: Record<string, string>, east = 0) => ({
  path: ELM.path.map(([lon, lat]) => [lon + east, lat]),
  fields: { ...ELM.fields, RFROMHN: '', ...fields },
});
const importRanges = (...segments) =>
  importFiles({ 'a.zip': tigerZip(segments) });

it('puts a house just past a range at its end, within the block', async () => {
  await importRanges(oddSide({ LFROMHN: '103', LTOHN: '141' }));
  expect(await pinFor('151 Elm St')).toEqual(await pinFor('141 Elm St'));
  expect(await pinFor('101 Elm St')).toEqual(await pinFor('103 Elm St'));
  for (const house of [153, 99, 142]) {
    expect(await sourceFor(`${house} Elm St`)).toBe('zip');
  }
});

it('reads a hyphen as a unit or a second number of the building', async () => {
  await importRanges(ELM);
  for (const house of ['151-3', '151-53', '151-C2']) {
    expect(await pinFor(`${house} Elm St`)).toEqual(await pinFor('151 Elm St'));
  }
});

it.each([
  ['the next ZIP code of the town', '77003', 0, 'range'],
  ['a far part of the town', '77015', 0.15, 'zip'],
])('looks for a range in %s (%s)', async (_where, ZIPL, east, source) => {
  await importRanges(oddSide({ ZIPL }, east));
  expect(await sourceFor('151 Elm St')).toBe(source);
});

it("takes no other town's street of the same name nearby", async () => {
  const somerville = [-71.1, 42.38];
  await importFiles({
    'b.zip': tigerZip(
      [{ ...oddSide({ ZIPL: '02143' }), path: [somerville, [-71.1, 42.381]] }],
      { name: 'tl_2024_25017_addrfeat' }
    ),
  });
  const sourceIn = (city, postcode) =>
    sourceFor('151 Elm St', { city, state: 'MA', postcode });
  expect(await sourceIn('Somerville', '02144')).toBe('range');
  expect(await sourceIn('Cambridge', '02139')).toBe('zip');
});

it("prefers the ZIP code's own range, and takes neither of two others", async () => {
  await importRanges(
    oddSide({ ZIPL: '77003' }),
    oddSide({ ZIPL: '77004' }, 0.01)
  );
  const pin = await pinFor('151 Elm St', { postcode: '77004' });
  expect(pin).toMatchObject({ lon: -95.350155, pinSource: 'range' });
  expect(await sourceFor('151 Elm St')).toBe('zip');
});
