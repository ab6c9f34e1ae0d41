import { type InferType, array, object, string } from 'yup';

import {
  filledText,
  id,
  latitude,
  longitude,
  text,
} from '../common/primitives';
import { zoneOffsetsSchema } from '../common/zones';
import type { Job } from '../jobs/job';
import type { Rule } from '../rules/rule';
import { ruleSnapshotSchema } from '../rules/snapshot';

// A phone can hold a snapshot for days after the backend is upgraded, so this
// schema shares nothing with the live job and rule schemas. It may gain an
// optional field or a choice, and may never refuse what they once accepted.

/**
 * The job and rules that an attempt was recorded against. The rules are
 * unmerged, because an edit can change the outcome.
 */
export const basisSchema = object({
  lat: latitude().required(),
  lon: longitude().required(),
  pinSource: string()
    .oneOf(['manual', 'point', 'range', 'zip'] as const)
    .required(),
  addressLine: filledText(),
  city: filledText(),
  state: filledText(),
  postcode: filledText(),
  recipientName: filledText(),
  rules: array(ruleSnapshotSchema.required()).required(),

  // A form that 1.1.0 or earlier opened has none of these.
  caseNumber: text(),
  documents: array(filledText()),
  county: text(),
  clientName: text(),
  addressId: id().nullable(),
  timeZone: text(),
  zoneOffsets: zoneOffsetsSchema,
});
export type Basis = InferType<typeof basisSchema>;

/** Takes the snapshot: the schema's fields, and no others. */
export function basisOf(job: Job, rules: readonly Rule[]): Basis {
  const live: Basis = { ...job, rules: [...rules] };
  return basisSchema.cast(live, { stripUnknown: true, assert: false });
}
