// Reads a body that was sent for review, which may be any JSON at all.
import { type AnyObjectSchema, type InferType, object } from 'yup';

import {
  type ReadableAttempt,
  attemptInputSchema,
  basisSchema,
  id,
} from '@psf/core';

import { HttpError } from '../http/errors';
import { isJsonObject, readInput } from '../http/validation';
import { sha256Of } from '../sha256';

/** An attempt is 5 deep. Thousands of levels would overflow the stack. */
const MAX_DEPTH = 100;

/** Each photo that a body names may be looked for in the photo store. */
const MAX_PHOTOS = 100;

/** Like `readInput`, but returns what is wrong instead of refusing. */
export function tryInput<Schema extends AnyObjectSchema>(
  schema: Schema,
  value: unknown
): { input?: InferType<Schema>; problems: Record<string, string> } {
  try {
    return { input: readInput(schema, value), problems: {} };
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    return { problems: error.fields ?? { body: error.message } };
  }
}

const validFields = <Schema extends AnyObjectSchema>(
  { fields }: Schema,
  value: unknown
): Partial<InferType<Schema>> =>
  Object.assign(
    {},
    ...Object.entries(fields).map(
      ([name, field]) => tryInput(object({ [name]: field }), value).input
    )
  );

const photoIdSchema = id().required().strict();

/** One bad id, or one too many, must not cost an attempt its other photos. */
const validPhotoIds = (ids: unknown): string[] =>
  [...new Set(Array.isArray(ids) ? ids : [])]
    .slice(0, MAX_PHOTOS)
    .filter((photoId) => photoIdSchema.isValidSync(photoId));

function readableParts(body: unknown): ReadableAttempt {
  const { basis, photoIds, ...rest } = isJsonObject(body) ? body : {};
  return {
    ...validFields(attemptInputSchema, rest),
    photoIds: validPhotoIds(photoIds),
    basis: validFields(basisSchema, basis),
  };
}

const LISTED_FIELDS = attemptInputSchema.pick([
  'id',
  'jobId',
  'outcome',
  'nonServiceReason',
  'attemptedAt',
]);
const LISTED_BASIS_FIELDS = basisSchema.pick([
  'caseNumber',
  'recipientName',
  'addressLine',
  'city',
  'state',
  'postcode',
  'zoneOffsets',
]);

/** What a list shows. Checking 50 whole snapshots could hold up every upload. */
export const summarizeBody = (body: unknown): ReadableAttempt => ({
  ...validFields(LISTED_FIELDS, body),
  basis: validFields(LISTED_BASIS_FIELDS, isJsonObject(body) && body.basis),
});

/** `input` is there only if the whole body is valid. */
export function readBody(body: unknown) {
  const { input, problems } = tryInput(attemptInputSchema, body);
  const attempt: ReadableAttempt = input
    ? { ...input, basis: input.basis ?? {} }
    : readableParts(body);
  return { input, problems, attempt };
}

function withSortedKeys(value: unknown, depth = 0): unknown {
  if (depth > MAX_DEPTH) {
    throw new HttpError('tooLarge', `JSON may be at most ${MAX_DEPTH} deep.`);
  }
  const sorted = (item: unknown) => withSortedKeys(item, depth + 1);
  if (Array.isArray(value)) return value.map(sorted);
  if (!isJsonObject(value)) return value;
  return Object.fromEntries(
    Object.keys(value)
      .sort()
      .map((name) => [name, sorted(value[name])])
  );
}

/** Equal for two bodies that differ only in the order of their fields. */
export const digestOf = (body: unknown) =>
  sha256Of(JSON.stringify(withSortedKeys(body)));
