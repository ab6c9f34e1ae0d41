// Which file to get for a county. The backend itself fetches nothing.
import type { CountyFile } from '@psf/core';

import type { Db } from '../db';
import { canonicalState } from '../geocoding';
import {
  type County,
  allCounties,
  countiesIn,
} from '../geocoding/regions/countyAtlas';
import { jobsWithZipPins } from './openJobs';

const NEEDIEST_COUNTIES = 5;
const TIGER_YEAR = 2025;
/** Since 2022, Connecticut's files are for planning regions, not counties. */
const CONNECTICUT_YEAR = 2021;
const WITHOUT_RANGES = ['AS', 'MP'];

function tigerUrlOf({ state, fips }: County) {
  if (WITHOUT_RANGES.includes(state)) return null;
  const year = state === 'CT' ? CONNECTICUT_YEAR : TIGER_YEAR;
  return `https://www2.census.gov/geo/tiger/TIGER${year}/ADDRFEAT/tl_${year}_${fips}_addrfeat.zip`;
}

async function countZipPins(db: Db) {
  const counts = new Map<string, number>();
  for await (const { addresses } of jobsWithZipPins(db)) {
    for (const { state, county } of addresses) {
      const key = `${state} ${county}`;
      counts.set(key, (counts.get(key) ?? 0) + 1);
    }
  }
  return ({ state, name }: County) => counts.get(`${state} ${name}`) ?? 0;
}

/** All of a state's counties, or else those with the most ZIP-centre pins. */
export async function listCountyFiles(db: Db, state?: string) {
  const counties = state ? countiesIn(canonicalState(state)) : allCounties();
  const zipPinsIn = await countZipPins(db);
  const files = counties
    .filter((county) => state || zipPinsIn(county) > 0)
    .map((county): CountyFile => ({
      state: county.state,
      county: county.name,
      fips: county.fips,
      zipPins: zipPinsIn(county),
      tigerUrl: tigerUrlOf(county),
    }))
    .sort((one, other) => one.county.localeCompare(other.county, 'en-US'));
  if (state) return files;
  return files
    .sort((one, other) => other.zipPins - one.zipPins)
    .slice(0, NEEDIEST_COUNTIES);
}
