import type { Kysely } from 'kysely';

import type { Address, Pin } from '@psf/core';

import { canonicalState } from './states';
import type { GeocodingTables } from './tables';
import { findZipCentre } from './zipCentres';

/** The most exact pin known for an address, or null if there is none. */
export async function findPin<Tables extends GeocodingTables>(
  _db: Kysely<Tables>,
  address: Address
): Promise<Pin | null> {
  const centre = await findZipCentre(address.postcode.trim().slice(0, 5));
  if (centre?.state !== canonicalState(address.state)) return null;
  return { lat: centre.lat, lon: centre.lon, pinSource: 'zip' };
}
