import { ValidationError } from 'yup';

import {
  type AttemptInput,
  type Draft,
  LIMITS,
  attemptInputSchema,
} from '@psf/core';

import { exceedsBytes } from '@/lib/storage/chunkedStorage';

import { OutboxError } from './outboxError';

/** Throws for a body that the backend would never accept. */
export function checkBody(form: Draft, body: AttemptInput) {
  try {
    attemptInputSchema.validateSync(body, { strict: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new OutboxError('invalid', `${error.path}: ${error.message}`);
  }
  const matchesForm =
    body.id === form.id &&
    body.jobId === form.jobId &&
    body.photoIds.every((id) => form.photos.some((photo) => photo.id === id));
  if (!matchesForm) {
    throw new OutboxError('invalid', 'Not the body of this form');
  }
  if (exceedsBytes(JSON.stringify(body), LIMITS.jsonBytes)) {
    throw new OutboxError('tooLarge');
  }
}
