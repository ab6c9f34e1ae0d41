import type { License, Profile, ProfileChange } from '@psf/core';

import type { Db } from '../db';
import { type Editor, recordEdit } from '../edits/service';
import { canonicalCounty, canonicalState } from '../geocoding';
import { NEVER_UPDATED, applyEdit } from '../http/edits';
import { invalid, renameFields } from '../http/errors';
import { collapseSpaces, joinLines } from '../http/validation';
import { findProfile, saveProfile } from './queries';

export const readProfile = async (db: Db, userId: string): Promise<Profile> =>
  (await findProfile(db, userId)) ?? {
    address: '',
    dateOfBirth: null,
    licenses: [],
    updatedAt: NEVER_UPDATED,
  };

type LicenseInput = NonNullable<ProfileChange['licenses']>[number];

function licenseFields(input: LicenseInput): License {
  const state = canonicalState(input.state);
  const county = input.county?.trim();
  return {
    state,
    number: collapseSpaces(input.number),
    expires: input.expires ?? null,
    county: county ? canonicalCounty(state, county) : '',
  };
}

/** `trx` must hold the user's lock. */
export async function changeProfile(
  trx: Db,
  userId: string,
  change: ProfileChange,
  editor: Editor
) {
  const stored = await readProfile(trx, userId);
  const { address, dateOfBirth, licenses } = { ...stored, ...change };
  if (dateOfBirth && Date.parse(dateOfBirth) > Date.now()) {
    throw invalid({ 'profile.dateOfBirth': 'Is in the future' });
  }
  const profile = applyEdit('profile', stored, change.updatedAt, {
    address: joinLines(address ?? ''),
    dateOfBirth,
    licenses: await Promise.all(
      licenses.map((license, index) =>
        renameFields(
          (name) => `profile.licenses[${index}].${name}`,
          () => licenseFields(license)
        )
      )
    ),
  });
  await saveProfile(trx, userId, profile);
  await recordEdit(trx, { kind: 'profile', id: userId }, editor, {
    from: stored,
    to: profile,
  });
}
