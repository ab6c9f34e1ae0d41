import { expect } from 'vitest';

import { csv, setUpGeocoding } from './addressFiles';

export const PLACES = {
  houston: { city: 'Houston', state: 'TX', postcode: '77002' },
  queens: { city: 'Flushing', state: 'NY', postcode: '11354' },
  oahu: { city: 'Kaneohe', state: 'HI', postcode: '96744' },
  portland: { city: 'Portland', state: 'OR', postcode: '97239' },
  ohio: { city: 'Athens', state: 'OH', postcode: '45701' },
  colorado: { city: 'Fort Collins', state: 'CO', postcode: '80524' },
};

/**
 * Gives a check that imports doors, each as `number|street`, and expects each
 * typed line to find the door beside it, or none.
 */
export function setUpDoors() {
  const { importFiles, pinFor } = setUpGeocoding();
  return async function expectDoors(
    doors: string[],
    lines: Record<string, string | null>,
    place = PLACES.houston
  ) {
    const rows = doors.map(
      (door, at) =>
        `-95,${30 + at},${door.replace('|', ',')},,,,${place.state},${place.postcode}`
    );
    await importFiles({ 'doors.csv': csv(...rows) });
    const found = {};
    for (const line of Object.keys(lines)) {
      const pin = await pinFor(line, place);
      found[line] = pin.pinSource === 'point' ? doors[pin.lat - 30] : null;
    }
    expect(found).toEqual(lines);
  };
}

export const each = (door: string | null, ...lines: string[]) =>
  Object.fromEntries(lines.map((line) => [line, door]));
