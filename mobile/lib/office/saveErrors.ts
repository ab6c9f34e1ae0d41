import { ApiError } from '@/lib/api/apiError';

const problemOf = (error: unknown) =>
  error instanceof ApiError ? error.problem : null;

export const hasErrorCode = (code: string, error: unknown) =>
  problemOf(error)?.code === code;

/** What the backend found wrong, as pairs of an API path and its words. */
export const fieldErrorsOf = (error: unknown) =>
  Object.entries(problemOf(error)?.fields ?? {});

/** For a delete, which has its way if the record has already gone. */
export function ignoreNotFound(error: unknown) {
  if (!hasErrorCode('notFound', error)) throw error;
}

/** A fault in one field, found only while saving. */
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
