// What the office sets once, and every proof then prints.
import { type InferType, boolean, object, string } from 'yup';

import { LIMITS } from '../common/limits';
import { instant, text } from '../common/primitives';

/** Only the fields that are present change. */
export const companyChangeSchema = object({
  name: text(),
  address: text(),
  phone: text(),
  license: text(),
  updatedAt: instant(),
});
export type CompanyChange = InferType<typeof companyChangeSchema>;

export const companySchema = object({
  name: string().defined(),
  address: string().defined(),
  phone: string().defined(),
  license: string().defined(),
  updatedAt: instant().required(),
});
export type Company = InferType<typeof companySchema>;

/** The wording of every state that has none of its own. */
export const GENERAL_WORDING = 'general';

/** A closing names these in braces, as in `{name}`. All else is printed as typed. */
export const CLOSING_FIELDS = [
  'name',
  'dateOfBirth',
  'address',
  'document',
  'county',
  'state',
  'date',
  'day',
  'month',
  'year',
] as const;
export type ClosingField = (typeof CLOSING_FIELDS)[number];

const CLOSING_FIELD = new RegExp(`\\{(${CLOSING_FIELDS.join('|')})\\}`, 'g');

/** In one pass, so that braces in a value stay text. */
export const fillClosing = (
  closing: string,
  values: Record<ClosingField, string>
) => closing.replace(CLOSING_FIELD, (_, field: ClosingField) => values[field]);

/** Only the fields that are present change. Null puts the standard back. */
export const wordingChangeSchema = object({
  closing: text(LIMITS.statementLength).matches(/\S/, 'Required').nullable(),
  hasNotaryBlock: boolean().nullable(),
  updatedAt: instant(),
});
export type WordingChange = InferType<typeof wordingChangeSchema>;

const ending = object({
  closing: string().required(),
  hasNotaryBlock: boolean().required(),
});

export const wordingSchema = ending.shape({
  /** A state's code, `federal` or `general`. */
  jurisdiction: string().required(),
  /** What it is without the office's changes. */
  standard: ending.required(),
  /** The law behind the standard closing. Null where that is the general one. */
  law: string().nullable().defined(),
  updatedAt: instant().required(),
});
export type Wording = InferType<typeof wordingSchema>;
