import type { Problem } from '@psf/core';

const STATUS_OF = {
  malformed: 400,
  wrongCredentials: 401,
  deactivated: 401,
  sessionEnded: 401,
  forbidden: 403,
  notFound: 404,
  conflict: 409,
  stale: 409,
  tooLarge: 413,
  unsupportedType: 415,
  invalid: 422,
  photoNotHeld: 422,
  tooManyLogins: 429,
  photoDamaged: 500,
  proofDamaged: 500,
  busy: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_OF;

/** A fault that the caller is told about. Any other error is a bare 503. */
export class HttpError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly fields?: Record<string, string>;

  constructor(
    code: ErrorCode,
    message: string,
    fields?: Record<string, string>
  ) {
    super(message);
    this.name = 'HttpError';
    this.code = code;
    this.statusCode = STATUS_OF[code];
    this.fields = fields;
  }

  /** Adds a fault of the backend's own, which only the log is told about. */
  causedBy(cause: Error) {
    this.cause = cause;
    return this;
  }

  toProblem(): Problem {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** The message repeats the fields, for callers that show nothing else. */
export const invalid = (fields: Record<string, string>) =>
  new HttpError(
    'invalid',
    Object.entries(fields)
      .map(([path, fault]) => `${path}: ${fault}`)
      .join('; '),
    fields
  );

/** Runs a check of one part of a body, and reports its faults under other paths. */
export async function renameFields<Value>(
  pathOf: (name: string) => string,
  check: () => Value | Promise<Value>
) {
  try {
    return await check();
  } catch (error) {
    if (!(error instanceof HttpError && error.fields)) throw error;
    const faults = Object.entries(error.fields);
    throw invalid(
      Object.fromEntries(faults.map(([name, fault]) => [pathOf(name), fault]))
    );
  }
}

export async function nullIfInvalid<Value>(find: () => Value | Promise<Value>) {
  try {
    return await find();
  } catch (error) {
    if (error instanceof HttpError) return null;
    throw error;
  }
}

export const notFound = (what: string) =>
  new HttpError('notFound', `No such ${what}.`);

export const stale = (what: string) =>
  new HttpError('stale', `This ${what} has changed since you opened it.`);

export const idTaken = (what: string) =>
  new HttpError('conflict', `A different ${what} already has this id.`);
