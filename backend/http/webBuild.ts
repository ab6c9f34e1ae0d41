import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { relative } from 'node:path';

import { OFFICE_SECTIONS } from '@psf/core';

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

/** The paths of the app's own links. */
const APP_LINK = new RegExp(`^/(${OFFICE_SECTIONS.join('|')})([/?]|$)`);
/** A browser would show a 404 that has no body, were it found not modified. */
const ALWAYS_WHOLE = { etag: false, lastModified: false, acceptRanges: false };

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
    const wantsPage =
      ['GET', 'HEAD'].includes(request.method) &&
      request.headers.accept?.includes('text/html') &&
      !/^\/api([/?]|$)|^[^?]*\./.test(request.url);
    if (!wantsPage) throw notFound('page');
    if (APP_LINK.test(request.url)) return reply.sendFile('index.html');
    // A person still gets the app, and a monitor is not told that all is well.
    return reply.code(404).sendFile('index.html', ALWAYS_WHOLE);
  });
}
