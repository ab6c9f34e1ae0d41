import {
  type Address,
  MILITARY_MESSAGE,
  type Pin,
  isMilitaryAddress,
  normalizedKey,
  stateName,
  withoutInvisibles,
} from '@psf/core';

import type { Db } from '../db';
import { invalid } from '../http/errors';
import { findImportedPin } from './matching';
import { canonicalState } from './regions/states';
import { findZipCentre, isFarFromTown, zipOf } from './regions/zipCentres';

/** The table of ZIP code centres has none of these. */
const TERRITORY_ZIPS: Record<string, RegExp> = {
  AS: /^96799/,
  GU: /^969[1-3]/,
  MP: /^9695/,
  PR: /^00[679]/,
  VI: /^008/,
};

/** The most exact pin known for an address, or null if there is none. */
export async function findPin(db: Db, address: Address): Promise<Pin | null> {
  const state = canonicalState(address.state);
  const postcode = zipOf(address);
  const zip = findZipCentre(postcode);
  const centre = zip?.state === state ? { lat: zip.lat, lon: zip.lon } : null;
  const area = {
    states: centre ? [state, ''] : [state],
    postcode,
    city: normalizedKey(address.city),
    centre,
  };
  const imported = await findImportedPin(
    db,
    area,
    withoutInvisibles(address.addressLine)
  );
  if (imported || !zip || !centre) return imported;
  if (isFarFromTown(zip, address.city)) {
    throw invalid({
      postcode: `${postcode} is the ZIP code of ${zip.town}, far from ${address.city.trim()}. Check both. If they are right, give ${zip.town} as the city, or give coordinates.`,
    });
  }
  return { ...centre, pinSource: 'zip' };
}

function whyNoPin(address: Address) {
  const isMilitaryZip = findZipCentre(zipOf(address))?.state === '';
  if (isMilitaryZip || isMilitaryAddress(address)) return MILITARY_MESSAGE;
  const state = canonicalState(address.state);
  return TERRITORY_ZIPS[state]?.test(zipOf(address))
    ? `${stateName(state)} is a territory, where a ZIP code gives no pin. Give coordinates, or import an address file that has this address.`
    : 'No location is known for this ZIP code in this state. Check both, or give coordinates.';
}

export async function requirePin(db: Db, address: Address): Promise<Pin> {
  const pin = await findPin(db, address);
  if (pin) return pin;
  throw invalid({ postcode: whyNoPin(address) });
}
