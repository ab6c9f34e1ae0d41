import { ValidationError, object } from 'yup';

import {
  type AttemptInput,
  type Draft,
  type Job,
  LIMITS,
  attemptInputSchema,
} from '@psf/core';

import { MAX_VALUE_BYTES } from '@/lib/storage/chunkedStorage';
import { decodeStored, encodeStored } from '@/lib/storage/versionedJson';

import { OutboxError } from './outboxError';
import type { LocalAttempt, UploadFailure } from './types';

export interface DraftRecord {
  stage: 'draft';
  id: string;
  jobId: string;
  job: Job | null;
  content: { form: Draft };
}

interface SavedRecord extends Omit<
  LocalAttempt,
  'syncState' | 'nextRetryAt' | 'failure'
> {
  /** The order of saving, which a changed clock cannot upset. */
  sequence: number;
  sentPhotoIds: string[];
  /** A failure that only the user can clear. */
  rejection: UploadFailure | null;
}

export interface UnsentRecord extends SavedRecord {
  stage: 'unsent';
  content: { form: Draft; body: AttemptInput };
}

export interface SyncedRecord extends SavedRecord {
  stage: 'synced';
}

export type OutboxRecord = DraftRecord | UnsentRecord | SyncedRecord;

// A body is checked in full on Save. Doing so again for every record would
// cost a launch seconds, so reading checks only what the outbox relies on.
const outline = object().test('outline', (value) => {
  const { stage, id, jobId, content, ...rest } = value as OutboxRecord;
  if (typeof id !== 'string' || typeof jobId !== 'string') return false;
  if (stage === 'synced') return true;
  if (!Array.isArray(content.form.photos)) return false;
  return (
    stage === 'draft' ||
    (stage === 'unsent' &&
      Array.isArray(content.body.photoIds) &&
      'sentPhotoIds' in rest)
  );
});

const isLongerThan = (bytes: number, text: string) =>
  text.length * 3 > bytes && new TextEncoder().encode(text).length > bytes;

export function encodeRecord(record: OutboxRecord) {
  const text = encodeStored(record);
  if (isLongerThan(MAX_VALUE_BYTES, text)) throw new OutboxError('tooLarge');
  return text;
}

export const decodeRecord = (text: string | null) =>
  decodeStored<OutboxRecord>(text, outline);

export const photoIdsOf = (record: OutboxRecord | undefined) =>
  record?.content?.form.photos.map((photo) => photo.id) ?? [];

/** Throws for a body that could never be delivered. */
export function checkBody(form: Draft, body: AttemptInput) {
  try {
    attemptInputSchema.validateSync(body, { strict: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new OutboxError('invalid', `${error.path}: ${error.message}`);
  }
  const isOfForm =
    body.id === form.id &&
    body.jobId === form.jobId &&
    body.photoIds.every((id) => form.photos.some((photo) => photo.id === id));
  if (!isOfForm) throw new OutboxError('invalid', 'Not the body of this form');
  if (isLongerThan(LIMITS.jsonBytes, JSON.stringify(body))) {
    throw new OutboxError('tooLarge');
  }
}

export const withPhotoMissingFlag = (body: AttemptInput): AttemptInput => ({
  ...body,
  flags: [...new Set([...(body.flags ?? []), 'photoMissing' as const])],
});
