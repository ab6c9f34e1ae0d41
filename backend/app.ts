import fastify, { type FastifyInstance, LogController } from 'fastify';

import { LIMITS } from '@psf/core';

import { addressFileRoutes } from './addressFiles/routes';
import { attachLatePhoto } from './amendments/latePhotos';
import { amendmentRoutes } from './amendments/routes';
import { attemptRoutes } from './attempts/routes';
import { guardRoutes } from './auth/guard';
import { authRoutes } from './auth/routes';
import { clientRoutes } from './clients/routes';
import { companyRoutes } from './company/routes';
import type { Config } from './config';
import { deskRoutes } from './desk/routes';
import { editRoutes } from './edits/routes';
import { evidenceRoutes } from './evidence/routes';
import { geocodingRoutes } from './geocoding/routes';
import { aliasHealthUrl, healthRoutes } from './health/routes';
import { ANYONE } from './http/access';
import { sendError } from './http/errorHandler';
import { notFound } from './http/errors';
import { setUpJsonApi } from './http/jsonApi';
import { readTlsFiles } from './http/listening';
import { logRequest, loggerOptions } from './http/logging';
import { webBuild } from './http/webBuild';
import { importRoutes } from './imports/routes';
import { jobListRoutes } from './jobList/routes';
import { jobRoutes } from './jobs/routes';
import { mailingRoutes } from './mailings/routes';
import { photoRoutes } from './photos/routes';
import { proofRoutes } from './proofs/routes';
import { ruleRoutes } from './rules/routes';
import type { Stores } from './stores';
import { timelineRoutes } from './timeline/routes';
import { unmatchedRoutes } from './unmatched/routes';
import { userRoutes } from './users/routes';

/** Enough for one of the app's photos at 3 kbit/s. */
const REQUEST_TIMEOUT_MS = 30 * 60 * 1000;

const RESOURCES = [
  healthRoutes,
  authRoutes,
  userRoutes,
  clientRoutes,
  ruleRoutes,
  geocodingRoutes,
  jobRoutes,
  jobListRoutes,
  deskRoutes,
  importRoutes,
  addressFileRoutes,
  attemptRoutes,
  amendmentRoutes,
  mailingRoutes,
  timelineRoutes,
  (app: FastifyInstance, stores: Stores) =>
    photoRoutes(app, stores, attachLatePhoto),
  unmatchedRoutes,
  companyRoutes,
  editRoutes,
  proofRoutes,
  evidenceRoutes,
];

async function api(
  app: FastifyInstance,
  { db, media, location }: Stores & { location: Config }
) {
  await setUpJsonApi(app);
  guardRoutes(app, db);

  for (const routes of RESOURCES)
    await app.register(routes, { db, media, location });
  app.all('/*', ANYONE, () => {
    throw notFound('route');
  });
}

export function buildApp(config: Config, stores: Stores) {
  const app = fastify({
    https: config.tls && readTlsFiles(config.tls),
    trustProxy: config.trustProxy,
    rewriteUrl: aliasHealthUrl,
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    logger: loggerOptions(config.logLevel),
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: sendError,
    return503OnClosing: false,
  });
  app.setErrorHandler(sendError);
  app.addHook('onResponse', logRequest);
  app.register(api, { ...stores, location: config, prefix: '/api' });
  app.register(webBuild, { root: config.webDir });
  return app;
}
