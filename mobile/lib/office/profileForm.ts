import { differenceInCalendarDays, parseISO } from 'date-fns';
import { t } from 'i18next';

import {
  type License,
  type Profile,
  type ProfileChange,
  normalizedKey,
  profileChangeSchema,
  stampWithOffset,
} from '@psf/core';

import { resolverFor } from './forms';
import { type ParsedDay, dayAsTyped, parseDay } from './parseDay';

const EXPIRY_WARNING_DAYS = 30;

/** Days are held as they are typed. */
export type LicenseValues = Record<keyof License, string>;

export interface ProfileValues {
  address: string;
  dateOfBirth: string;
  licenses: LicenseValues[];
}

export const licenseValuesOf = (license?: License): LicenseValues => ({
  state: license?.state ?? '',
  number: license?.number ?? '',
  expires: dayAsTyped(license?.expires ?? null),
  county: license?.county ?? '',
});

export const profileValuesOf = ({
  profile,
}: {
  profile: Profile;
}): ProfileValues => ({
  address: profile.address,
  dateOfBirth: dayAsTyped(profile.dateOfBirth),
  licenses: profile.licenses.map(licenseValuesOf),
});

const today = () => stampWithOffset(Date.now()).slice(0, 10);

export const parseBirthDate = (typed: string) => parseDay(typed, today());

export const toProfileChange = ({
  address,
  dateOfBirth,
  licenses,
}: Partial<ProfileValues>): ProfileChange => ({
  ...(address !== undefined && { address }),
  ...(dateOfBirth !== undefined && {
    dateOfBirth: parseBirthDate(dateOfBirth).day,
  }),
  ...(licenses && {
    licenses: licenses.map((license) => ({
      ...license,
      expires: parseDay(license.expires).day,
    })),
  }),
});

const daysIn = (values: ProfileValues): [field: string, ParsedDay][] => [
  ['dateOfBirth', parseBirthDate(values.dateOfBirth)],
  ...values.licenses.map(({ expires }, index): [string, ParsedDay] => [
    `licenses.${index}.expires`,
    parseDay(expires),
  ]),
];

/** Every day that can be read, in the one spelling. */
export const respellDays = (values: ProfileValues) =>
  Object.fromEntries(
    daysIn(values).flatMap(([field, { day }]) =>
      day ? [[field, dayAsTyped(day)]] : []
    )
  );

export const licenseKey = ({ state, county, number }: LicenseValues) =>
  [state, county, normalizedKey(number)].join();

function findTypingFaults(values: ProfileValues) {
  const faults: Record<string, string> = {};
  for (const [field, { fault }] of daysIn(values)) {
    if (fault) faults[field] = fault;
  }
  const keys = values.licenses.map((it) => it.number.trim() && licenseKey(it));
  keys.forEach((key, index) => {
    if (key && keys.indexOf(key) < index) {
      faults[`licenses.${index}.number`] = t('profile.license.repeated');
    }
  });
  return faults;
}

/** `profile.licenses[2].state` is shown by `licenses.2.state`. */
export const profileFieldFor = (path: string) =>
  path.replace(/^profile\./, '').replace(/\[(\d+)\]/, '.$1');

export const profileResolver = resolverFor<ProfileValues>(
  profileChangeSchema,
  toProfileChange,
  findTypingFaults,
  profileFieldFor
);

/** For a license that has expired, or soon will. It is valid on its last day. */
export function expiryMark(typedExpiry: string, on = today()) {
  const { day } = parseDay(typedExpiry);
  if (!day) return null;
  const count = differenceInCalendarDays(parseISO(day), parseISO(on));
  if (count > EXPIRY_WARNING_DAYS) return null;
  return count < 0
    ? { label: t('profile.license.expired'), isExpired: true }
    : { label: t('profile.license.expiring', { count }), isExpired: false };
}
