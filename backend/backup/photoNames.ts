import type Sqlite from 'better-sqlite3';

import {
  type Attempt,
  formatWallClock,
  offsetsOfRecord,
  toZone,
  zoneNameOf,
} from '@psf/core';

import { photoKey } from '../media';
import { type Photo, readCopy } from './photos';

export interface NamedPhoto {
  key: string;
  /** Its attempt, in words by which the office can find it. */
  name: string;
  isUsed: boolean;
}

type Row<Column extends string> = Record<Column, string>;

function nameOnJob(database: Sqlite.Database, photo: Photo) {
  const row = database
    .prepare<Photo, Row<'caseNumber' | 'recipientName' | 'record'>>(
      `select caseNumber, recipientName, record
      from attempts join jobs on jobs.id = jobId
      where attempts.id = :attemptId and instr(record, :id)`
    )
    .get(photo);
  if (!row) return undefined;
  const attempt: Attempt = JSON.parse(row.record);
  const offsets = offsetsOfRecord(attempt);
  const stamp = toZone(attempt.attemptedAt, offsets);
  const time = `${formatWallClock(stamp, 'MMM d, yyyy, h:mm a')} ${zoneNameOf(stamp, offsets)}`;
  const job = [row.caseNumber, row.recipientName].filter(Boolean).join(', ');
  return `${job}: the attempt of ${time} by ${attempt.userName}`;
}

function nameInTray(database: Sqlite.Database, photo: Photo) {
  // A database of release 1.1.0 has no tray.
  const hasTray = database
    .prepare("select 1 from sqlite_schema where name = 'unmatchedAttempts'")
    .get();
  if (!hasTray) return undefined;
  const row = database
    .prepare<Photo, Row<'name' | 'receivedAt'>>(
      `select name, receivedAt
      from unmatchedAttempts join users on users.id = userId
      where attemptId = :attemptId and instr(photoIds, :id)`
    )
    .get(photo);
  return (
    row && `The attempt that ${row.name} sent for review at ${row.receivedAt}`
  );
}

export const namePhotos = (folder: string, photos: Photo[]): NamedPhoto[] =>
  readCopy(folder, (database) =>
    photos.map((photo) => {
      const name = nameOnJob(database, photo) ?? nameInTray(database, photo);
      return {
        key: photoKey(photo),
        name: name ?? 'A photo that no attempt names yet',
        isUsed: Boolean(name),
      };
    })
  );
