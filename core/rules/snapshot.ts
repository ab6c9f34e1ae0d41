import { type InferType, array, number, object, string } from 'yup';

import { filledText, id, instant, metres, text } from '../common/primitives';

const count = () => number().integer().min(0);

const diligenceSnapshotSchema = object({
  visits: count().nullable(),
  days: count().nullable(),
  hoursApart: number().min(0).nullable(),
  clockHoursApart: number().min(0).nullable(),
  atHome: count().nullable(),
  windows: array(
    object({
      days: array(count().max(6).required()).required(),
      from: filledText(),
      to: filledText(),
    }).required()
  )
    // The work of matching visits to windows doubles with each.
    .max(6)
    .nullable(),
});

/**
 * A rule in an attempt's basis. Like the rest of the basis it shares nothing
 * with the live schema, and may never refuse what it once accepted.
 */
export const ruleSnapshotSchema = object({
  id: id().required(),
  state: filledText(),
  county: text().nullable().defined(),
  clientId: id().nullable().defined(),
  appliesTo: string()
    .oneOf([
      'any',
      'service',
      'nonservice',
      'personal',
      'substitute',
      'posted',
    ] as const)
    .required(),
  requiredFields: array(filledText()).required(),
  minPhotos: count().required(),
  maxAccuracyM: metres().required(),
  maxDistanceM: metres().nullable().defined(),
  noServiceDays: array(count().max(6).required()).required(),
  minRecipientAge: count().nullable().defined(),
  updatedAt: instant().required(),
  exceptions: array(filledText()),
  diligence: diligenceSnapshotSchema.nullable().optional().default(undefined),
  mustBeYes: array(filledText()),
  mailWithinDays: count().max(36_500).nullable(),
});
/** A rule as a form keeps it. A live `Rule` has all of these fields too. */
export type RuleSnapshot = InferType<typeof ruleSnapshotSchema>;
