import type { Address, Job, JobInput, Pin } from '@psf/core';

import { requireClient } from '../clients/service';
import type { Db } from '../db';
import { canonicalCounty, canonicalState } from '../geocoding';
import { invalid } from '../http/errors';
import { collapseSpaces } from '../http/validation';
import { requirePin, sameAddress } from '../places/pins';

/** What a coordinator typed, in the one spelling that phones compare. */
export function jobFields(input: JobInput) {
  const state = canonicalState(input.state);
  return {
    caseNumber: collapseSpaces(input.caseNumber),
    recipientName: collapseSpaces(input.recipientName),
    documents: input.documents.map(collapseSpaces),
    instructions: input.instructions?.trim() ?? '',
    addressLine: collapseSpaces(input.addressLine),
    city: collapseSpaces(input.city),
    state,
    county: canonicalCounty(state, input.county),
    postcode: input.postcode.replace(/\D/g, '').replace(/^\d{5}(?=\d)/, '$&-'),
    clientId: input.clientId,
    assignedUserId: input.assignedUserId,
    dueDate: input.dueDate,
  };
}

/** A job may stay with a deactivated server, but not be given to one. */
export async function requireParties(db: Db, input: JobInput, before?: Job) {
  await requireClient(db, input.clientId);
  if (input.assignedUserId === before?.assignedUserId) return;
  const { active } = await db
    .selectFrom('users')
    .select('active')
    .where('id', '=', input.assignedUserId)
    .executeTakeFirstOrThrow(() => invalid({ assignedUserId: 'No such user' }));
  if (!active) throw invalid({ assignedUserId: 'This user is deactivated' });
}

/**
 * Coordinates make a manual pin, unless they only repeat a geocoded one. Nulls
 * ask for geocoding; otherwise the pin stays for as long as the address does.
 */
export async function choosePin(
  db: Db,
  { lat, lon }: JobInput,
  address: Address,
  before?: Job
): Promise<Pin> {
  if (lat != null || lon != null) {
    if (lat == null) throw invalid({ lat: 'Required with a longitude' });
    if (lon == null) throw invalid({ lon: 'Required with a latitude' });
    if (lat === 0 && lon === 0) throw invalid({ lat: '0,0 is not an address' });
    const isRepeat =
      before?.lat === lat &&
      before.lon === lon &&
      before.pinSource !== 'manual';
    if (!isRepeat) return { lat, lon, pinSource: 'manual' };
  }
  if (before && lat !== null && sameAddress(before, address)) {
    return { lat: before.lat, lon: before.lon, pinSource: before.pinSource };
  }
  return requirePin(db, address);
}
