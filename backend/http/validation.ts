import type { FastifyRequest } from 'fastify';
import {
  type AnyObjectSchema,
  ArraySchema,
  type InferType,
  ObjectSchema,
  ValidationError,
  object,
} from 'yup';

import { id } from '@psf/core';

import { HttpError, invalid } from './errors';

const MANY_LIST_ITEMS = 2000;
const MAX_REPORTED_ERRORS = 20;

export const isJsonObject = (
  value: unknown
): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** A copy with only the schema's fields, at every depth, in its order. */
function knownFields(
  schema: unknown,
  value: unknown,
  seen: { items: number }
): unknown {
  if (schema instanceof ArraySchema && Array.isArray(value)) {
    seen.items += value.length;
    return value.map((item) => knownFields(schema.innerType, item, seen));
  }
  if (!(schema instanceof ObjectSchema && isJsonObject(value))) return value;
  const copy: Record<string, unknown> = {};
  for (const name in schema.fields) {
    if (value[name] === undefined) continue;
    copy[name] = knownFields(schema.fields[name], value[name], seen);
  }
  return copy;
}

const tooLongToCheck = ({ path = 'body', message }: ValidationError) =>
  new HttpError(
    'tooLarge',
    `This request lists too many items to report every fault. The first is ${path}: ${message}`,
    { [path]: message }
  );

/** Checks input without converting it, and drops the fields it does not know. */
export function readInput<Schema extends AnyObjectSchema>(
  schema: Schema,
  input: unknown
): InferType<Schema> {
  if (!isJsonObject(input)) throw invalid({ body: 'Must be a JSON object' });
  const seen = { items: 0 };
  const known = knownFields(schema, input, seen);
  // Finding each fault in 100,000 junk items would stall every other request.
  // A valid body is never refused for its items, since a phone may have saved it.
  const isLong = seen.items > MANY_LIST_ITEMS;
  try {
    return schema.validateSync(known, {
      strict: true,
      abortEarly: isLong,
      disableStackTrace: true,
    });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    if (isLong) throw tooLongToCheck(error);
    const fields: Record<string, string> = {};
    for (const { path, message } of error.inner.slice(0, MAX_REPORTED_ERRORS)) {
      fields[path || 'body'] ??= message;
    }
    throw invalid(fields);
  }
}

const idParamSchema = object({ id: id().required() });

export const readIdParam = (request: FastifyRequest) =>
  readInput(idParamSchema, request.params).id;

/** One line of typed text, without stray spaces. */
export const collapseSpaces = (text: string) =>
  text.trim().replace(/\s+/g, ' ');

/** An address on one line, however many it was typed on. */
export const joinLines = (text: string) =>
  collapseSpaces(
    text
      .trim()
      .split(/[\r\n]+/)
      .map((line) => line.trim().replace(/,$/, ''))
      .filter(Boolean)
      .join(', ')
  );
