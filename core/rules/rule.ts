import { type InferType, array, number, object, string } from 'yup';

import { LIMITS } from '../common/limits';
import { EXCEPTION_KINDS } from '../common/outcomes';
import { filledText, id, instant, metres, text } from '../common/primitives';
import { YES_NO_FIELDS } from './catalogue';
import { diligenceSchema, weekdays } from './diligenceRule';

export const RULE_TARGETS = [
  'any',
  'service',
  'nonservice',
  'personal',
  'substitute',
  'posted',
] as const;
export type RuleTarget = (typeof RULE_TARGETS)[number];

const age = number().integer().min(1).max(120).nullable();
const county = text().nullable();
const clientId = id().nullable();
const maxDistanceM = metres().integer().min(1).nullable();

export const ruleInputSchema = object({
  id: id(),
  state: filledText(),
  county,
  clientId,
  appliesTo: string().oneOf(RULE_TARGETS).required(),
  requiredFields: array(filledText()).max(LIMITS.fieldsPerRule).required(),
  minPhotos: number().integer().min(0).max(LIMITS.photosPerAttempt).required(),
  maxAccuracyM: metres().integer().min(1).required(),
  maxDistanceM,
  noServiceDays: weekdays(),
  minRecipientAge: age,
  exceptions: array(string().oneOf<string>(EXCEPTION_KINDS).required()),
  diligence: diligenceSchema.nullable().optional().default(undefined),
  mustBeYes: array(string().oneOf<string>(YES_NO_FIELDS).required()),
  /** 0 is the day of the service. */
  mailWithinDays: number().integer().min(0).max(365).nullable(),
  /** Where the rule comes from, such as a statute or a client's letter. */
  source: text().nullable(),
  updatedAt: instant(),
});
export type RuleInput = InferType<typeof ruleInputSchema>;

export const ruleSchema = ruleInputSchema.shape({
  id: id().required(),
  county: county.defined(),
  clientId: clientId.defined(),
  maxDistanceM: maxDistanceM.defined(),
  noServiceDays: weekdays().required(),
  minRecipientAge: age.defined(),
  // A newer backend may know more kinds, and a rule kept from 1.1.0 has no list.
  exceptions: array(string().required()),
  mustBeYes: array(string().required()),
  updatedAt: instant().required(),
});
export type Rule = InferType<typeof ruleSchema>;

/** The parts of a rule that could never apply to its outcome, with why. */
export function findUnusableParts({
  appliesTo,
  diligence,
  mustBeYes,
  mailWithinDays,
}: Pick<
  RuleInput,
  'appliesTo' | 'diligence' | 'mustBeYes' | 'mailWithinDays'
>) {
  const faults: Record<string, string> = {};
  if (appliesTo === 'personal' && diligence) {
    faults.diligence = 'Personal service needs no earlier visits';
  }
  if (appliesTo === 'nonservice') {
    const onlyForService = 'Only a service can need this';
    if (mustBeYes?.length) faults.mustBeYes = onlyForService;
    if (mailWithinDays != null) faults.mailWithinDays = onlyForService;
  }
  return faults;
}
