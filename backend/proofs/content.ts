// All that the next proof would print: the record's facts, and the settings of the day.
import {
  type ClosingField,
  type Company,
  type License,
  type ProofExhibit,
  type ProofKind,
  type Wording,
  findAddress,
  stampInZone,
} from '@psf/core';

import { doorOffsetsOf } from '../attempts/standing';
import { readSettings } from '../company/queries';
import { companyIn } from '../company/service';
import type { Db } from '../db';
import { zoneOffsetsOf } from '../geocoding';
import { findPhotos } from '../photos/queries';
import { sha256Of } from '../sha256';
import { findLastRestore } from '../unusedPhotos/queries';
import { readUser } from '../users/service';
import {
  type DoorTime,
  type JobRecord,
  type ProofFacts,
  doorTime,
} from './facts';
import type { StoredProof } from './queries';
import type { ProofStanding } from './standing';
import { wordingIn } from './wordings';

export interface Door {
  state: string;
  /** Empty if neither the server nor the office has given it. */
  county: string;
}

export interface PhotoFacts {
  file: ProofExhibit['photo'];
  attemptId: string;
  time: DoorTime;
  lat: number | null;
  lon: number | null;
}

export interface ProofContent {
  kind: ProofKind;
  facts: ProofFacts;
  /** Oldest first. */
  earlier: StoredProof[];
  signer: { name: string; address: string; dateOfBirth: string | null };
  /** The signer's, for the states of these doors. Expired ones are among them. */
  licenses: License[];
  company: Company;
  wording: Wording;
  /** In the order of the attempts. */
  photos: PhotoFacts[];
  /** Those that the office has recorded as lost. They are not among `photos`. */
  lostPhotos: PhotoFacts[];
  doors: Door[];
  /** The last door's, which is also taken for the place of signing. */
  timeZone: string;
  today: string;
  /** When the office last restored a backup. */
  restoredAt: number | null;
}

async function loadPhotos(
  db: Db,
  { job, attempts }: JobRecord,
  facts: ProofFacts
) {
  const rows = await findPhotos(
    db,
    facts.attempts.flatMap((it) => it.photoIds)
  );
  const byId = new Map(rows.map((row) => [row.id, row]));
  return facts.attempts.flatMap(({ id: attemptId, photoIds }) => {
    const attempt = attempts.find(({ id }) => id === attemptId);
    const offsets = attempt && doorOffsetsOf(attempt, job);
    return photoIds
      .flatMap((id) => byId.get(id) ?? [])
      .map(({ id, sha256, takenAt, lat, lon }): PhotoFacts => ({
        ...{ attemptId, lat, lon },
        file: { id, sha256 },
        time: doorTime(takenAt, offsets),
      }));
  });
}

/** Of one state's licenses, those of the doors' own counties, if there are any. */
function licensesAt(doors: Door[], licenses: License[]) {
  const isOfADoor = (license: License) =>
    doors.some(
      (it) => it.state === license.state && it.county === license.county
    );
  return licenses.filter(
    (license) =>
      doors.some(({ state }) => state === license.state) &&
      (!license.county ||
        isOfADoor(license) ||
        !licenses.some(
          (it) => it.state === license.state && it.county && isOfADoor(it)
        ))
  );
}

export async function loadContent(
  db: Db,
  record: JobRecord,
  { userId, kind, versions }: ProofStanding,
  facts: ProofFacts,
  lostPhotoIds: string[]
): Promise<ProofContent> {
  const { job } = record;
  const settings = await readSettings(db);
  const { name, profile } = await readUser(db, userId);
  // The office may since have given the county of an address typed at the door.
  const addresses = facts.attempts.map(({ address }) => ({
    timeZone: job.timeZone,
    ...address,
    ...findAddress(job, address),
  }));
  const doors = addresses.map(({ state, county }) => ({ state, county }));
  const timeZone = addresses.at(-1)?.timeZone ?? 'UTC';
  const photos = await loadPhotos(db, record, facts);
  const isLost = ({ file }: PhotoFacts) => lostPhotoIds.includes(file.id);
  return {
    ...{ kind, facts, doors, timeZone },
    earlier: versions,
    signer: {
      name,
      address: profile.address,
      dateOfBirth: profile.dateOfBirth,
    },
    licenses: licensesAt(doors, profile.licenses),
    company: companyIn(settings),
    wording: wordingIn(settings, facts.caption.jurisdiction),
    photos: photos.filter((photo) => !isLost(photo)),
    lostPhotos: photos.filter(isLost),
    restoredAt: (await findLastRestore(db))?.restoredAt ?? null,
    today: stampInZone(Date.now(), zoneOffsetsOf(timeZone)).slice(0, 10),
  };
}

export const currentLicenses = ({ licenses, today }: ProofContent) =>
  licenses.filter(({ expires }) => expires === null || expires >= today);

export const closingHas = ({ closing }: Wording, field: ClosingField) =>
  closing.includes(`{${field}}`);

/** These were true when a proof was signed, so a change does not outdate it. */
export function settingsHashOf({
  signer,
  licenses,
  company,
  wording,
}: ProofContent) {
  const { name, address, phone, license } = company;
  const { closing, hasNotaryBlock } = wording;
  return sha256Of(
    JSON.stringify([
      signer.name,
      closingHas(wording, 'address') && signer.address,
      closingHas(wording, 'dateOfBirth') && signer.dateOfBirth,
      licenses,
      name,
      address,
      phone,
      license,
      closing,
      hasNotaryBlock,
    ])
  );
}
