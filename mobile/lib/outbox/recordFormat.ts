import { object } from 'yup';

import { MAX_VALUE_BYTES, exceedsBytes } from '@/lib/storage/chunkedStorage';
import { StoredFormat } from '@/lib/storage/storedFormat';

import { OutboxError } from './outboxError';
import {
  toVersion2,
  toVersion3,
  toVersion4,
  toVersion5,
} from './recordMigrations';
import { type OutboxRecord, isSynced } from './records';
import { storedState } from './uploadState';

// A body is checked in full on Save. Doing so again for every record would
// cost a launch seconds, so reading checks only what the outbox relies on.
function isUsable(record: OutboxRecord) {
  const { id, jobId } = record;
  if (typeof id !== 'string' || typeof jobId !== 'string') return false;
  if (isSynced(record)) return true;
  if (!Array.isArray(record.content?.form.photos)) return false;
  return (
    record.stage === 'draft' ||
    (record.stage === 'saved' &&
      Array.isArray(record.content.body.photoIds) &&
      Array.isArray(record.upload.sentPhotoIds) &&
      (record.upload.unsavedEdit === null ||
        Array.isArray(record.upload.unsavedEdit.photos)))
  );
}

const format = new StoredFormat<OutboxRecord>({
  migrations: [toVersion2, toVersion3, toVersion4, toVersion5],
  schema: object().test((value) => isUsable(value as OutboxRecord)),
});

export function encodeRecord(record: OutboxRecord) {
  const text = format.encode(
    record.stage === 'draft'
      ? record
      : { ...record, upload: storedState(record.upload) }
  );
  if (exceedsBytes(text, MAX_VALUE_BYTES)) throw new OutboxError('tooLarge');
  return text;
}

export const decodeRecord = (text: string | null) => format.decode(text);
