import { expect, it } from 'vitest';

import { suggestCounty } from './suggestCounty';
import { findZipCentre } from './zipCentres';

function ofZip(postcode: string) {
  const { state, lat, lon } = findZipCentre(postcode);
  return suggestCounty({ state, postcode }, { lat, lon, pinSource: 'zip' });
}

const ofDoor = (state: string, postcode: string, lat: number, lon: number) =>
  suggestCounty({ state, postcode }, { lat, lon, pinSource: 'manual' });

it.each([
  ['02134', 'Suffolk County'],
  ['11201', 'Kings County'],
  ['22046', 'Falls Church city'],
  ['63101', 'St. Louis city'],
  ['70112', 'Orleans Parish'],
  // GeoNames has a planning region for the first, and Boise County for the second.
  ['06103', 'Hartford County'],
  ['83646', 'Ada County'],
])('takes ZIP code %s to be in %s', (zip, likely) => {
  expect(ofZip(zip).likely).toBe(likely);
});

it('names one county far from a border, and the neighbours near one', () => {
  expect(ofZip('77002').possible).toEqual(['Harris County']);
  expect(ofZip('02134').possible).toContain('Middlesex County');
  expect(ofZip('77494').possible).toEqual(
    expect.arrayContaining(['Fort Bend County', 'Harris County'])
  );
});

it('goes by an exact pin before the ZIP code', () => {
  expect(ofDoor('TX', '77494', 29.69, -95.83)).toEqual({
    likely: 'Fort Bend County',
    possible: ['Fort Bend County'],
  });
  expect(ofDoor('VA', '22046', 38.8823, -77.1711).likely).toBe(
    'Falls Church city'
  );
});

it('keeps the ZIP code’s county possible for coordinates far from it', () => {
  expect(ofDoor('TX', '77002', 32.7767, -96.797).possible).toEqual([
    'Dallas County',
    'Harris County',
  ]);
});

it('needs no ZIP code for an exact pin', () => {
  expect(ofDoor('PR', '00926', 18.37, -66.05).likely).toBe(
    'San Juan Municipio'
  );
  expect(ofDoor('AK', '', 62.1, -145.5).possible).toEqual([
    'Chugach Census Area',
    'Copper River Census Area',
  ]);
});

it('never names a county of another state', () => {
  expect(ofDoor('TX', '77002', 40.7, -74).likely).toBe('Harris County');
  expect(ofDoor('TX', '', 40.7, -74)).toEqual({ likely: null, possible: [] });
});
