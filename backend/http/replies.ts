import type { FastifyReply } from 'fastify';

import type { Created } from './edits';

export const OK = { ok: true };

export const sendCreated = <Item>(
  reply: FastifyReply,
  { record, isNew }: Created<Item>
) => reply.code(isNew ? 201 : 200).send(record);
