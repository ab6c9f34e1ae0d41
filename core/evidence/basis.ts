import { type InferType, array, object, string } from 'yup';

import {
  filledText,
  id,
  latitude,
  longitude,
  text,
} from '../common/primitives';
import { zoneOffsetsSchema } from '../common/zones';
import type { JobAddress } from '../jobs/address';
import { mainAddressOf } from '../jobs/addresses';
import type { Job } from '../jobs/job';
import type { Rule } from '../rules/rule';
import { ruleSnapshotSchema } from '../rules/snapshot';

// A phone can hold a snapshot for days after the backend is upgraded, so this
// schema shares nothing with the live job and rule schemas. It may gain an
// optional field or a choice, and may never refuse what they once accepted.

/** The address that an attempt was made at. One added at the door has no pin. */
export const attemptAddressSchema = object({
  lat: latitude().nullable().defined(),
  lon: longitude().nullable().defined(),
  pinSource: string()
    .oneOf(['manual', 'point', 'range', 'visit', 'zip'] as const)
    .nullable()
    .defined(),
  addressLine: filledText(),
  city: filledText(),
  state: filledText(),
  postcode: text().defined(),

  // A form that an earlier release opened may have none of these.
  county: text(),
  /** Null for the job's main address. */
  addressId: id().nullable(),
  addressKind: string().oneOf(['home', 'work', 'other'] as const),
  timeZone: text(),
  zoneOffsets: zoneOffsetsSchema,
});
export type AttemptAddress = InferType<typeof attemptAddressSchema>;

/**
 * The job and rules that an attempt was recorded against. The rules are
 * unmerged, because an edit can change the outcome.
 */
export const basisSchema = attemptAddressSchema.shape({
  recipientName: filledText(),
  rules: array(ruleSnapshotSchema.required()).required(),

  // Nor may it have these.
  caseNumber: text(),
  documents: array(filledText()),
  clientName: text(),
  recipientKind: string().oneOf(['person', 'business'] as const),
});
export type Basis = InferType<typeof basisSchema>;

/** The address's own fields, and no others. */
export const snapshotOfAddress = (
  address: AttemptAddress & { id?: string | null }
): AttemptAddress => ({
  lat: address.lat,
  lon: address.lon,
  pinSource: address.pinSource,
  addressLine: address.addressLine,
  city: address.city,
  state: address.state,
  postcode: address.postcode,
  county: address.county,
  addressId: 'addressId' in address ? address.addressId : address.id,
  addressKind: address.addressKind,
  timeZone: address.timeZone,
  zoneOffsets: address.zoneOffsets,
});

/** Takes the snapshot. `rules` are those that fit the address: see `rulesAt`. */
export function basisOf(
  job: Job,
  rules: readonly Rule[],
  address: JobAddress | AttemptAddress = mainAddressOf(job)
): Basis {
  const live = { ...job, ...snapshotOfAddress(address), rules: [...rules] };
  return basisSchema.cast(live, { stripUnknown: true, assert: false });
}
