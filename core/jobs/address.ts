import { type InferType, array, boolean, object, string } from 'yup';

import { withoutInvisibles } from '../common/invisibles';
import {
  filledText,
  id,
  latitude,
  longitude,
  text,
} from '../common/primitives';
import { zoneOffsetsSchema } from '../common/zones';

export const ADDRESS_KINDS = ['home', 'work', 'other'] as const;
export type AddressKind = (typeof ADDRESS_KINDS)[number];

/** Where an address's coordinates came from. `visit` is a server's GPS fix. */
export const PIN_SOURCES = [
  'manual',
  'point',
  'range',
  'visit',
  'zip',
] as const;
export type PinSource = (typeof PIN_SOURCES)[number];

const POSTCODE = /^\d{5}([\s\u2010-\u2015-]*\d{4})?$/;

export const postcodeOrEmpty = () =>
  text().test(
    'postcode',
    'Use five digits, or ZIP+4',
    (value) => !value || POSTCODE.test(withoutInvisibles(value).trim())
  );

export const streetAddressSchema = object({
  addressLine: filledText(),
  city: filledText(),
  state: filledText(),
  postcode: filledText().concat(postcodeOrEmpty()).required(),
});
export type Address = InferType<typeof streetAddressSchema>;

export const addressText = ({
  addressLine,
  city,
  state = '',
  postcode = '',
}: Partial<Address>) =>
  [addressLine, city, `${state} ${postcode}`.trim()].filter(Boolean).join(', ');

export const pinSchema = object({
  lat: latitude().required(),
  lon: longitude().required(),
  pinSource: string().oneOf(PIN_SOURCES).required(),
});
export type Pin = InferType<typeof pinSchema>;

/** The IANA time zone at a pin, such as `America/Chicago`. */
export const pinZoneSchema = object({ timeZone: filledText() });

/** The towns in and around a ZIP code, its own first. */
export const townsSchema = object({
  towns: array(string().required()).required(),
});

/** With `lat` and `lon` the pin is manual; without, the backend geocodes. */
export const addressInputSchema = streetAddressSchema.shape({
  county: filledText(),
  addressKind: string().oneOf(ADDRESS_KINDS),
  isRuledOut: boolean(),
  lat: latitude().nullable(),
  lon: longitude().nullable(),
  /** Null or empty asks for the pin's zone. */
  timeZone: text().nullable(),
  /** `manual` when the office chose the time zone. */
  timeZoneSource: string().oneOf(['pin', 'manual'] as const),
});
export type AddressInput = InferType<typeof addressInputSchema>;

// A server who adds an address at the door may not know these two.
const unknownAtTheDoor = {
  postcode: postcodeOrEmpty().defined(),
  county: text().defined(),
};

export const otherAddressInputSchema = addressInputSchema.shape({
  id: id(),
  ...unknownAtTheDoor,
});
export type OtherAddressInput = InferType<typeof otherAddressInputSchema>;

/** The main address is these fields of the job itself. */
export const pinnedAddressSchema = addressInputSchema.concat(pinSchema).shape({
  addressKind: string().oneOf(ADDRESS_KINDS).required(),
  isRuledOut: boolean().required(),
  // A job that 1.1.0 stored on a phone has no zone until the next sync.
  timeZone: string(),
  zoneOffsets: zoneOffsetsSchema,
});
export type AddressFields = InferType<typeof pinnedAddressSchema>;

export const otherAddressSchema = pinnedAddressSchema.shape({
  id: id().required(),
  ...unknownAtTheDoor,
});
export type OtherAddress = InferType<typeof otherAddressSchema>;

/** Any one of a job's addresses. The main one has a null id. */
export type JobAddress = AddressFields & { id: string | null };
