import { type Address, type Pin, normalizedWords } from '@psf/core';

import type { Db } from '../db';
import { findPin } from '../geocoding';
import { invalid } from '../http/errors';

/** Case, accents and punctuation make no other name or place. */
export const sameWords = (a: string, b: string) =>
  a === b || normalizedWords(a).join() === normalizedWords(b).join();

export const sameAddress = (a: Address, b: Address) =>
  sameWords(a.addressLine, b.addressLine) &&
  sameWords(a.city, b.city) &&
  sameWords(a.state, b.state) &&
  sameWords(a.postcode.slice(0, 5), b.postcode.slice(0, 5));

export async function requirePin(db: Db, address: Address): Promise<Pin> {
  const pin = await findPin(db, address);
  if (pin) return pin;
  throw invalid({
    postcode:
      'No location is known for this ZIP code in this state. Check both, or give coordinates.',
  });
}
