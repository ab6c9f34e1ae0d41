import type Sqlite from 'better-sqlite3';

import {
  type Attempt,
  type SignedProof,
  applyAmendments,
  formatWallClock,
  offsetsOfRecord,
  toZone,
  zoneNameOf,
} from '@psf/core';

import { type MediaFile, keyOf } from '../media';
import { hasTable, readCopy } from './mediaFiles';

export interface NamedFile {
  key: string;
  /** Its attempt or signing, in words by which the office can find it. */
  name: string;
  isUsed: boolean;
}

type Row<Column extends string> = Record<Column, string>;
export type JobRow = Row<'caseNumber' | 'recipientName' | 'record'>;

const TIME = 'MMM d, yyyy, h:mm a';

export const jobName = ({
  caseNumber,
  recipientName,
}: Omit<JobRow, 'record'>) =>
  [caseNumber, recipientName].filter(Boolean).join(', ');

export function attemptName(attempt: Attempt) {
  const offsets = offsetsOfRecord(attempt);
  const stamp = toZone(attempt.attemptedAt, offsets);
  const time = `${formatWallClock(stamp, TIME)} ${zoneNameOf(stamp, offsets)}`;
  return `the attempt of ${time} by ${attempt.userName}`;
}

function nameOnJob(database: Sqlite.Database, photo: MediaFile) {
  const row = database
    .prepare<MediaFile, JobRow>(
      `select caseNumber, recipientName, record
      from attempts join jobs on jobs.id = jobId
      where attempts.id = (select attemptId from photos where id = :id)
        and instr(record, :id)`
    )
    .get(photo);
  return row && `${jobName(row)}: ${attemptName(JSON.parse(row.record))}`;
}

function nameInTray(database: Sqlite.Database, photo: MediaFile) {
  if (!hasTable(database, 'unmatchedAttempts')) return undefined;
  const row = database
    .prepare<MediaFile, Row<'name' | 'receivedAt'>>(
      `select name, receivedAt
      from unmatchedAttempts join users on users.id = userId
      where attemptId = (select attemptId from photos where id = :id)
        and instr(photoIds, :id)`
    )
    .get(photo);
  return (
    row && `The attempt that ${row.name} sent for review at ${row.receivedAt}`
  );
}

function nameOfProof(database: Sqlite.Database, file: MediaFile) {
  const row = database
    .prepare<MediaFile, JobRow>(
      `select caseNumber, recipientName, record
      from proofs join jobs on jobs.id = jobId where proofs.id = :id`
    )
    .get(file);
  if (!row) return undefined;
  const { title, userName, signedAt }: SignedProof = JSON.parse(row.record);
  return `${jobName(row)}: the ${title} of ${formatWallClock(signedAt, TIME)} by ${userName}`;
}

function listRecordedLosses(database: Sqlite.Database) {
  const ids = database.prepare(
    `select record ->> '$.photo.id' from jobEvents
    where instr(record, '"kind":"photoLost"')`
  );
  return new Set(ids.pluck().all());
}

function isMissingFromAttempt(database: Sqlite.Database, photo: MediaFile) {
  const row = database
    .prepare<MediaFile, Row<'record' | 'amendments'>>(
      `select record, amendments from attempts
      where id = (select attemptId from photos where id = :id)`
    )
    .get(photo);
  if (!row) return false;
  const { missingPhotos = [] } = applyAmendments<Attempt>({
    ...JSON.parse(row.record),
    amendments: JSON.parse(row.amendments),
  });
  return missingPhotos.some(({ id }) => id === photo.id);
}

/** Leaves out the photos that the record already gives as lost, so that only news fails a command. */
export const withoutKnownLosses = (folder: string, files: MediaFile[]) =>
  readCopy(folder, (database) => {
    if (files.length === 0 || !hasTable(database, 'jobEvents')) return files;
    const recorded = listRecordedLosses(database);
    return files.filter(
      (file) => !recorded.has(file.id) && !isMissingFromAttempt(database, file)
    );
  });

export const nameFiles = (folder: string, files: MediaFile[]): NamedFile[] =>
  readCopy(folder, (database) =>
    files.map((file) => {
      const name =
        file.kind === 'proof'
          ? nameOfProof(database, file)
          : (nameOnJob(database, file) ?? nameInTray(database, file));
      return {
        key: keyOf(file),
        name: name ?? 'A photo that no attempt names yet',
        isUsed: Boolean(name),
      };
    })
  );
