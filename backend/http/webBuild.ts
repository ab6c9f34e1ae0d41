import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { relative } from 'node:path';

import { notFound } from './errors';

const SELF = ["'self'"];
const NONE = ["'none'"];
/** A photo that was just taken is read from a blob: or data: URL. */
const LOCAL = [...SELF, 'blob:', 'data:'];

/** The web build keeps its token in the origin, so nothing remote may run. */
const CONTENT_POLICY = {
  defaultSrc: NONE,
  scriptSrc: SELF,
  workerSrc: SELF,
  manifestSrc: SELF,
  fontSrc: SELF,
  styleSrc: [...SELF, "'unsafe-inline'"],
  imgSrc: LOCAL,
  mediaSrc: LOCAL,
  connectSrc: LOCAL,
  baseUri: NONE,
  formAction: NONE,
  frameAncestors: NONE,
};

/** Expo names the files in these folders by their content. */
const HASHED = /^(_expo[\\/]static|assets)[\\/]/;

export async function webBuild(
  app: FastifyInstance,
  { root }: { root: string }
) {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    // The company's other subdomains are not ours to bind.
    strictTransportSecurity: { includeSubDomains: false },
  });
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
