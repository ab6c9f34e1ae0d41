import { ObjectSchema, type Schema, boolean, object, string } from 'yup';

import {
  type JobTotal,
  type Page,
  attemptReceiptSchema,
  jobListExtrasSchema,
  jobSchema,
  problemSchema,
} from '@psf/core';

import { ApiError } from './apiError';
import type { ApiReply } from './transport';
import type { AssignedJobs, Confirmation, ListWithEtag } from './types';

/** Turns a reply into its value, or throws the `ApiError` that it stands for. */
export type Reader<Value> = (reply: ApiReply) => Value;

const TEMPORARY_STATUSES = [408, 429];

export const healthSchema = object({
  service: string().oneOf(['process-server-field']).required(),
});
export const doneSchema = object({ ok: boolean().isTrue().required() });

const arrivalSchema = attemptReceiptSchema.pick(['receivedAt']);

const fits = <Value>(schema: Schema<Value>, value: unknown): value is Value =>
  value != null && schema.isValidSync(value, { strict: true });

/** Only the API's own JSON can refuse a request or end a session. */
export function failureOf({ status, body }: Pick<ApiReply, 'status' | 'body'>) {
  const problem = status >= 400 && fits(problemSchema, body) ? body : null;
  if (!problem || status >= 500 || TEMPORARY_STATUSES.includes(status)) {
    return new ApiError('unavailable', status, problem);
  }
  const kind = status === 401 ? 'unauthorized' : 'refused';
  return new ApiError(kind, status, problem);
}

const isSuccess = ({ status }: ApiReply) => status === 200 || status === 201;

/** `echo` holds values that the reply must repeat to count as confirmation. */
export const record =
  <Value>(schema: Schema<Value>, echo: Partial<Value> = {}): Reader<Value> =>
  (reply) => {
    const { body } = reply;
    const names = Object.keys(echo) as (keyof Value)[];
    if (
      isSuccess(reply) &&
      fits(schema, body) &&
      names.every((name) => body[name] === echo[name])
    ) {
      return body;
    }
    throw failureOf(reply);
  };

/**
 * The echoed id alone confirms an upload, so that no later backend can make a
 * delivered attempt look lost.
 */
export const confirmationOf =
  (id: string, sentAt: number): Reader<Confirmation> =>
  (reply) => {
    const body: unknown = record(object({ id: string() }), { id })(reply);
    return {
      receivedAt: fits(arrivalSchema, body)
        ? Date.parse(body.receivedAt)
        : sentAt,
      receipt: fits(attemptReceiptSchema, body) ? body : null,
    };
  };

function hasFieldsOf(schema: Schema, item: unknown) {
  if (!(schema instanceof ObjectSchema)) return fits(schema, item);
  return Object.entries(schema.describe().fields).every(
    ([name, field]) =>
      name in Object(item) || ('optional' in field && field.optional)
  );
}

/**
 * The names of the first record's fields tell the backend from anything else.
 * Values go unchecked, so that one from a later release cannot stop a sync.
 */
export const page =
  <Item>(schema: Schema<Item>): Reader<Page<Item>> =>
  (reply) => {
    const { items, nextCursor } = (reply.body ?? {}) as Partial<Page<Item>>;
    if (
      isSuccess(reply) &&
      Array.isArray(items) &&
      (items.length === 0 || hasFieldsOf(schema, items[0]))
    ) {
      return { items, nextCursor: nextCursor ?? null };
    }
    throw failureOf(reply);
  };

/** A page that says how many items its whole list has. */
export const countedPage =
  <Item>(schema: Schema<Item>): Reader<Page<Item> & JobTotal> =>
  (reply) => {
    const { items, nextCursor } = page(schema)(reply);
    const { total = items.length, isTotalExact = true } =
      reply.body as Partial<JobTotal>;
    return { items, nextCursor, total, isTotalExact };
  };

export const listWithEtag =
  <Item>(schema: Schema<Item>): Reader<ListWithEtag<Item>> =>
  (reply) => ({ items: page(schema)(reply).items, etag: reply.etag });

/** Leaves out any field beside the jobs that is missing or cannot be read. */
export const assignedJobs: Reader<AssignedJobs> = (reply) => {
  const jobs = listWithEtag(jobSchema)(reply);
  const body = reply.body as Record<string, unknown>;
  const extras = Object.entries(jobListExtrasSchema.fields)
    .filter(([name, schema]) => fits(schema as Schema, body[name]))
    .map(([name]) => [name, body[name]]);
  return { ...jobs, ...Object.fromEntries(extras) };
};

/** Gives null for the 304 that answers a request with this `etag`. */
export const unlessUnchanged =
  <Value>(read: Reader<Value>, etag: string | null): Reader<Value | null> =>
  (reply) =>
    etag !== null && reply.status === 304 ? null : read(reply);
