import type { FastifyReply, FastifyRequest } from 'fastify';
import { object, string } from 'yup';

import { type Page, id } from '@psf/core';

import type { Created } from '../edits';
import { readInput } from './validation';

export const OK = { ok: true };
export const PAGE_SIZE = 50;

const idParamSchema = object({ id: id().required() });

export const idIn = (request: FastifyRequest) =>
  readInput(idParamSchema, request.params).id;

export const cursorText = (form: RegExp) =>
  string().matches(form, 'Must be the nextCursor of an earlier page');

export const wholeList = <Item>(items: Item[]): Page<Item> => ({
  items,
  nextCursor: null,
});

/** Takes one row more than a page, which tells whether another page follows. */
export function pageOf<Row>(
  rows: Row[],
  cursorOf: (last: Row) => string
): Page<Row> {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE),
    nextCursor: last === undefined ? null : cursorOf(last),
  };
}

export const sendJson = (reply: FastifyReply, json: string) =>
  reply.type('application/json; charset=utf-8').send(json);

/** Sends records that are stored as JSON without parsing them. */
export const sendRecords = (
  reply: FastifyReply,
  records: string[],
  nextCursor: string | null = null
) =>
  sendJson(
    reply,
    `{"items":[${records.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`
  );

/** A stored JSON object with more fields. */
export const withFields = (record: string, fields: object) =>
  `${record.slice(0, -1)},${JSON.stringify(fields).slice(1)}`;

export const sendCreated = <Item>(
  reply: FastifyReply,
  { record, isNew }: Created<Item>
) => reply.code(isNew ? 201 : 200).send(record);

export const setVersion = (reply: FastifyReply, version: string) =>
  reply.header('etag', `W/"${version}"`);

/** Sets the ETag, and says whether the caller has this version already. */
export function etagMatches(reply: FastifyReply, version: string) {
  setVersion(reply, version);
  return reply.request.headers['if-none-match']?.includes(`"${version}"`);
}
