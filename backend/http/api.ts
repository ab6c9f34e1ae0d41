import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { isUtf8 } from 'node:buffer';

import { attemptRoutes } from '../attempts/routes';
import { ANYONE, guardRoutes } from '../auth/guard';
import { authRoutes } from '../auth/routes';
import { clientRoutes } from '../clients/routes';
import { jobRoutes } from '../jobs/routes';
import { photoRoutes } from '../photos/routes';
import { placeRoutes } from '../places/routes';
import { ruleRoutes } from '../rules/routes';
import type { Stores } from '../stores';
import { userRoutes } from '../users/routes';
import { HttpError, notFound } from './errors';

const RESOURCES = [
  authRoutes,
  userRoutes,
  clientRoutes,
  ruleRoutes,
  placeRoutes,
  jobRoutes,
  attemptRoutes,
  photoRoutes,
];

/** Data needs few of a page's headers, and every byte is sent to a phone. */
const HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

export async function api(app: FastifyInstance, { db, media }: Stores) {
  // Below a few packets, compressing costs more than it saves.
  await app.register(compress, { threshold: 4096, globalDecompression: false });

  // A `__proto__` key is harmless, since only known fields are copied.
  const parseJson = app.getDefaultJsonParser('ignore', 'ignore');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, body, done) => {
      // Many clients label even an empty POST or DELETE as JSON.
      if (body.length === 0) done(null);
      else if (isUtf8(body)) void parseJson(request, body.toString(), done);
      else done(new HttpError('malformed', 'The body is not valid UTF-8.'));
    }
  );

  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(HEADERS);
    done();
  });
  guardRoutes(app, db);

  app.get('/health', ANYONE, async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok', service: 'process-server-field' };
  });
  for (const routes of RESOURCES) await app.register(routes, { db, media });
  app.all('/*', ANYONE, () => {
    throw notFound('route');
  });
}
