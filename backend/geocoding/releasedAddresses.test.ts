import { expect, it } from 'vitest';

import { setUpGeocoding } from './testing/addressFiles';
// Written by `psf addresses import` of release 1.5.0. It must never be edited.
import released from './testing/addresses-1.5.0.json';

const { getDb, pinFor } = setUpGeocoding();

/** Each door's latitude, its line as the file had it, and other ways to type it. */
const DOORS: [number, ...string[]][] = [
  [29.1, '100 N MAIN ST', 'Dana Ruiz 100 No. Main St Upper'],
  [29.2, '0230 OAK ST', '230 Oak St'],
  [29.3, '12 1/2 OAK ST', '12½ Oak St'],
  [29.4, '2210-14 PINE ST', '2210 Pine St', '2210-2214 Pine St'],
  [29.5, '900 STATE ROUTE 35', '900 TX-35', '900 SH 35'],
  [29.6, '5 MC KINNEY ST', '5 McKinney St'],
  [29.7, '5 M L KING BLVD', '5 MLK Jr Blvd'],
  [29.8, '5 TWENTY-FIRST ST', '5 21st St'],
  [29.9, '5 SO RICE AVE', '5 So. Rice'],
  [30.1, '5 HAʻIKŪ RD'],
  [30.2, '860 W 3300S'],
  [30.3, '58 Bay Hwy #14'],
  [30.4, '58 Alder Rd Upper'],
  [30.5, 'W156 N11500 ELM RD', 'W156-N11500 Elm Rd'],
  [29.7551, '151 State Hwy 3', '151 SR 3'],
];

it('finds the addresses that 1.5.0 imported', async () => {
  for (const [table, rows] of Object.entries(released)) {
    await getDb().insertInto(table).values(rows).execute();
  }
  for (const [lat, ...lines] of DOORS) {
    for (const line of lines) {
      expect([line, (await pinFor(line)).lat]).toEqual([line, lat]);
    }
  }
  const queens = { city: 'Flushing', state: 'NY', postcode: '11354' };
  expect((await pinFor('13605 39th Ave', queens)).lat).toBe(40.76);
});
