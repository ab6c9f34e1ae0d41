import type { FastifyReply } from 'fastify';

import type { Created } from './edits';

export const OK = { ok: true };

export const sendCreated = <Item>(
  reply: FastifyReply,
  { record, isNew }: Created<Item>
) => reply.code(isNew ? 201 : 200).send(record);

/** `fileName` must be plain ASCII with no quotes. */
export const asDownload = (
  reply: FastifyReply,
  type: string,
  fileName: string
) =>
  reply
    .type(type)
    .header('content-disposition', `attachment; filename="${fileName}"`);
