import type { FastifyInstance } from 'fastify';

import {
  passwordChangeSchema,
  signInRequestSchema,
  tokenHashesSchema,
  userIdsSchema,
} from '@psf/core';

import { ANYONE, SIGNED_IN } from '../http/access';
import { OK } from '../http/replies';
import { readInput } from '../http/validation';
import type { Stores } from '../stores';
import { findMissingUserIds } from '../users/service';
import { dropForwardedPorts } from './clientAddress';
import { readBearerToken } from './guard';
import { createPasswordLimiter } from './rateLimit';
import { changePassword, revokeTokens, signIn, signOut } from './service';

export async function authRoutes(app: FastifyInstance, { db }: Stores) {
  const limitFor = createPasswordLimiter();
  app.addHook('onRequest', dropForwardedPorts);

  app.post('/auth/login', ANYONE, async ({ body }, reply) =>
    signIn(db, readInput(signInRequestSchema, body), limitFor(reply))
  );

  app.get('/auth/me', SIGNED_IN, async ({ caller }) => caller);

  app.post('/auth/logout', SIGNED_IN, async (request) => {
    await signOut(db, readBearerToken(request));
    return OK;
  });

  // Only someone who held a token knows its hash, so no token is needed.
  app.post('/auth/revoke', ANYONE, async ({ body }) => {
    const { tokenHashes } = readInput(tokenHashesSchema, body);
    await revokeTokens(db, tokenHashes);
    return { tokenHashes };
  });

  app.post('/auth/password', SIGNED_IN, async ({ caller, body }, reply) => {
    const change = readInput(passwordChangeSchema, body);
    return changePassword(db, caller, change, limitFor(reply));
  });

  app.post('/auth/missing-users', SIGNED_IN, async ({ body }) => ({
    ids: await findMissingUserIds(db, readInput(userIdsSchema, body).ids),
  }));
}
