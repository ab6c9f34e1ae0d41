import helmet from '@fastify/helmet';
import fastify, { LogController } from 'fastify';
import { readFileSync } from 'node:fs';

import { LIMITS } from '@psf/core';

import type { Config } from './config';
import { api } from './http/api';
import { answerFailure } from './http/failures';
import { logRequest, loggerOptions } from './http/logging';
import { webBuild } from './http/webBuild';
import type { Stores } from './stores';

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

/** A little longer than the app gives a photo. */
const REQUEST_TIMEOUT_MS = 6 * 60 * 1000;

export function buildApp(config: Config, stores: Stores) {
  const app = fastify({
    https: config.tls && {
      cert: readFileSync(config.tls.certFile),
      key: readFileSync(config.tls.keyFile),
    },
    trustProxy: config.trustProxy,
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    logger: loggerOptions(config.logLevel),
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: answerFailure,
    return503OnClosing: false,
  });
  app.setErrorHandler(answerFailure);
  app.addHook('onResponse', logRequest);
  app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    // The company's other subdomains are not ours to bind.
    strictTransportSecurity: { includeSubDomains: false },
  });
  app.register(api, { ...stores, prefix: '/api' });
  app.register(webBuild, { root: config.webDir });
  return app;
}
