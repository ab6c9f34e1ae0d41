import { type Address, type Pin, normalizedKey } from '@psf/core';

import type { Db } from '../db';
import { invalid } from '../http/errors';
import { findImportedPin } from './matching';
import { canonicalState } from './regions/states';
import { findZipCentre, isFarFromTown } from './regions/zipCentres';

/** The most exact pin known for an address, or null if there is none. */
export async function findPin(db: Db, address: Address): Promise<Pin | null> {
  const state = canonicalState(address.state);
  const postcode = address.postcode.trim().slice(0, 5);
  const zip = findZipCentre(postcode);
  const centre = zip?.state === state ? { lat: zip.lat, lon: zip.lon } : null;
  const area = {
    states: centre ? [state, ''] : [state],
    postcode,
    city: normalizedKey(address.city),
    centre,
  };
  const imported = await findImportedPin(db, area, address.addressLine);
  if (imported || !zip || !centre) return imported;
  if (isFarFromTown(zip, address.city)) {
    throw invalid({
      postcode: `${postcode} is the ZIP code of ${zip.town}, far from ${address.city.trim()}. Check both. If they are right, give ${zip.town} as the city, or give coordinates.`,
    });
  }
  return { ...centre, pinSource: 'zip' };
}

export async function requirePin(db: Db, address: Address): Promise<Pin> {
  const pin = await findPin(db, address);
  if (pin) return pin;
  throw invalid({
    postcode:
      'No location is known for this ZIP code in this state. Check both, or give coordinates.',
  });
}
