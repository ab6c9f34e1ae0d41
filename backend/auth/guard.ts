import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { User } from '@psf/core';

import type { Db } from '../db';
import { batched } from '../db/batched';
import { HttpError } from '../http/errors';
import { findCallers, sessionEnded } from './sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: 'anyone' | 'signedIn';
  }
  interface FastifyRequest {
    /** Set on every route that needs a token. */
    caller: User;
  }
}

export const ANYONE = { config: { access: 'anyone' } } as const;
export const SIGNED_IN = { config: { access: 'signedIn' } } as const;

export function tokenIn(request: FastifyRequest) {
  const header = request.headers.authorization ?? '';
  const token = /^Bearer +(\S+)$/i.exec(header)?.[1];
  if (!token) throw sessionEnded();
  return token;
}

export function requireCoordinator(caller: User) {
  if (caller.role !== 'coordinator') {
    throw new HttpError('forbidden', 'Only a coordinator may do this.');
  }
}

/** A route that names no access is for coordinators only. */
export function guardRoutes(app: FastifyInstance, db: Db) {
  const findCaller = batched<string, User>((tokens) => findCallers(db, tokens));
  app.decorateRequest('caller');
  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'anyone') return;
    request.caller = await findCaller(tokenIn(request));
    if (access !== 'signedIn') requireCoordinator(request.caller);
  });
}
