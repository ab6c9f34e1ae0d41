import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import type { Problem } from '@psf/core';

import { ANYONE } from '../http/access';
import type { Stores } from '../stores';

/** Phones know this code, and go on to send what needs no photo. */
const PHOTO_STORE_DOWN: Problem = {
  code: 'photoStoreDown',
  message: "Photos cannot be stored. The backend's log says why.",
};

/** Leads the paths that monitors try by default to the real check. */
export const aliasHealthUrl = ({ url = '/' }) =>
  url.replace(/^\/healthz?\/?(?=\?|$)/, '/api/health');

export async function healthRoutes(
  app: FastifyInstance,
  { db, media }: Stores
) {
  app.get('/health', ANYONE, async (request, reply) => {
    await sql`select 1`.execute(db);
    const fault = await media.findFault();
    if (!fault) return { status: 'ok', service: 'process-server-field' };
    request.log.error({ err: fault }, 'the photo store is down');
    reply.code(503);
    return PHOTO_STORE_DOWN;
  });
}
