import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { relative } from 'node:path';

import { notFound } from '../refusal';

/** Expo names the files in these folders by their content. */
const HASHED = /^(_expo[\\/]static|assets)[\\/]/;

export async function webBuild(
  app: FastifyInstance,
  { root }: { root: string }
) {
  await app.register(serveStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'allow',
    setHeaders: (response, path) =>
      response.setHeader(
        'cache-control',
        HASHED.test(relative(root, path))
          ? 'public, max-age=31536000, immutable'
          : 'no-cache'
      ),
  });

  app.setNotFoundHandler((request, reply) => {
    // A missing script must not be answered, and then cached, as the page.
    const isScreen =
      ['GET', 'HEAD'].includes(request.method) &&
      !/^\/api([/?]|$)|^[^?]*\./.test(request.url);
    if (!isScreen) throw notFound('page');
    return reply.sendFile('index.html');
  });
}
