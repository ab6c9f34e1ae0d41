import type { FastifyInstance, FastifyRequest } from 'fastify';
import { object, string } from 'yup';

import type { User } from '@psf/core';

import type { Db } from '../db';
import { HttpError } from '../http/errors';
import { readInput } from '../http/validation';
import { authenticate, sessionEnded } from './service';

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

export function readBearerToken(request: FastifyRequest) {
  const header = request.headers.authorization ?? '';
  const token = /^Bearer +(\S+)$/i.exec(header)?.[1];
  if (!token) throw sessionEnded();
  return token;
}

function requireCoordinator(caller: User) {
  if (caller.role !== 'coordinator') {
    throw new HttpError('forbidden', 'Only a coordinator may do this.');
  }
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
