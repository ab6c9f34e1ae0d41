import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';
import { isUtf8 } from 'node:buffer';
import { constants } from 'node:zlib';

import { HttpError } from './errors';
import { addEtag } from './etag';

/** JSON needs few of a page's security headers, and phones pay for each byte. */
const HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

/** Sets up what every API route shares: parsing, headers, ETags, compression. */
export async function setUpJsonApi(app: FastifyInstance) {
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

  app.addHook('onRequest', async (_request, reply) => {
    reply.headers(HEADERS);
  });
  app.addHook('onSend', addEtag);
  await app.register(compress, {
    // Below a few packets, compressing costs more than it saves.
    threshold: 4096,
    // A list of jobs is 8% smaller than at the default of 4, and gains little above.
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } },
    globalDecompression: false,
  });
}
