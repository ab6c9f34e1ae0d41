import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, beforeEach } from 'vitest';

import { readConfig } from '../../config';
import { openDatabase } from '../../db';
import { makeStorage } from '../../testing/storage';
import { importAddresses } from '../import/service';
import { findPin } from '../service';

const HEADINGS = 'LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE';
export const MAIN = '-95.3601,29.7601,100,N MAIN ST,,HOUSTON,,TX,77002';
export const MAIN_PIN = { lat: 29.7601, lon: -95.3601, pinSource: 'point' };
export const csv = (...rows: string[]) => [HEADINGS, ...rows, ''].join('\n');

// 1,112 m due north, with odd numbers rising on the left and even ones falling.
export const ELM = {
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

/** Gives each test of a file an empty database to import into. */
export function setUpGeocoding() {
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

  async function importFiles(
    files: Record<string, string | Buffer>,
    onProgress?
  ) {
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

  return { getDb: () => db, importFiles, pinFor, sourceFor };
}
