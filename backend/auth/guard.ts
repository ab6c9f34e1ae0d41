import type { FastifyInstance, FastifyRequest } from 'fastify';
import { object, string } from 'yup';

import type { Db } from '../db';
import { requireCoordinator } from '../http/access';
import { readInput } from '../http/validation';
import { authenticate, sessionEnded } from './service';

export function readBearerToken(request: FastifyRequest) {
  const header = request.headers.authorization ?? '';
  const token = /^Bearer +(\S+)$/i.exec(header)?.[1];
  if (!token) throw sessionEnded();
  return token;
}

const listScopeSchema = object({ assigned: string().oneOf(['me']) });

/** Anyone may ask for their own list. The whole office's is for coordinators. */
export function asksForOwnList({ query, caller }: FastifyRequest) {
  const { assigned } = readInput(listScopeSchema, query);
  if (!assigned) requireCoordinator(caller);
  return Boolean(assigned);
}

/** A route that names no access is for coordinators only. */
export function guardRoutes(app: FastifyInstance, db: Db) {
  app.decorateRequest('caller');
  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'anyone') return;
    request.caller = await authenticate(db, readBearerToken(request));
    if (access !== 'signedIn') requireCoordinator(request.caller);
  });
}
