import { type InferType, array, object, string } from 'yup';

import { LIMITS } from '../common/limits';
import { calendarDay, filledText, instant, text } from '../common/primitives';

const licenseInputSchema = object({
  state: filledText(),
  number: filledText(),
  /** Its last valid day. */
  expires: calendarDay().nullable(),
  /** Where a county issued it. */
  county: text().nullable(),
});

/** Only the fields that are present change. `licenses` replaces the whole list. */
export const profileChangeSchema = object({
  address: text().nullable(),
  dateOfBirth: calendarDay().nullable(),
  licenses: array(licenseInputSchema.required()).max(LIMITS.licensesPerUser),
  updatedAt: instant(),
});
export type ProfileChange = InferType<typeof profileChangeSchema>;

const licenseSchema = licenseInputSchema.shape({
  expires: calendarDay().nullable().defined(),
  county: string().defined(),
});
export type License = InferType<typeof licenseSchema>;

export const profileSchema = object({
  address: string().defined(),
  dateOfBirth: calendarDay().nullable().defined(),
  licenses: array(licenseSchema.required()).required(),
  updatedAt: instant().required(),
});
/** What a proof says of its signer. Only they and coordinators may read it. */
export type Profile = InferType<typeof profileSchema>;
