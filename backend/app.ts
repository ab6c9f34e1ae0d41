import fastify, { LogController } from 'fastify';
import { readFileSync } from 'node:fs';

import { LIMITS } from '@psf/core';

import type { Config } from './config';
import { api } from './http/api';
import { answerFailure } from './http/failures';
import { logRequest, loggerOptions } from './http/logging';
import { webBuild } from './http/webBuild';
import type { Stores } from './stores';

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
  app.register(api, { ...stores, prefix: '/api' });
  app.register(webBuild, { root: config.webDir });
  return app;
}
