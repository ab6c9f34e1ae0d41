import { ApiError } from '@/lib/api/apiError';

const problemOf = (error: unknown) =>
  error instanceof ApiError ? error.problem : null;

export const hasErrorCode = (code: string, error: unknown) =>
  problemOf(error)?.code === code;

/** The backend refused because the record is no longer as the caller saw it. */
export const isConflict = (error: unknown) =>
  hasErrorCode('stale', error) || hasErrorCode('conflict', error);

/** What the backend found wrong, as pairs of an API path and a message. */
export const fieldErrorsOf = (error: unknown) =>
  Object.entries(problemOf(error)?.fields ?? {});

/** Lets a delete succeed when the record has already been deleted. */
export function ignoreNotFound(error: unknown) {
  if (!hasErrorCode('notFound', error)) throw error;
}

/** An error in one field that is found only while saving. */
export class FieldSaveError extends Error {
  readonly field: string;

  constructor(field: string, message: string) {
    super(message);
    this.name = 'FieldSaveError';
    this.field = field;
  }
}

/** A save went through, but the form was changed while it did. */
export class EditedWhileSavingError extends Error {}

/** A new record is already stored, with other values, as after a lost reply. */
export class AlreadyCreatedError extends Error {
  readonly id: string;

  constructor(id: string, message: string) {
    super(message);
    this.name = 'AlreadyCreatedError';
    this.id = id;
  }
}
