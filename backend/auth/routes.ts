import type { FastifyInstance } from 'fastify';

import { credentialsSchema, passwordChangeSchema } from '@psf/core';

import { OK } from '../http/replies';
import { readInput } from '../http/validation';
import type { Stores } from '../stores';
import { ANYONE, SIGNED_IN, readBearerToken } from './guard';
import { createPasswordLimiter } from './rateLimit';
import { changePassword, signIn, signOut } from './service';

export async function authRoutes(app: FastifyInstance, { db }: Stores) {
  const withRateLimit = await createPasswordLimiter(app);

  app.post('/auth/login', ANYONE, async ({ body }, reply) => {
    const credentials = readInput(credentialsSchema, body);
    return withRateLimit(reply, credentials.email, () =>
      signIn(db, credentials)
    );
  });

  app.get('/auth/me', SIGNED_IN, async ({ caller }) => caller);

  app.post('/auth/logout', SIGNED_IN, async (request) => {
    await signOut(db, readBearerToken(request));
    return OK;
  });

  app.post('/auth/password', SIGNED_IN, async ({ caller, body }, reply) => {
    const change = readInput(passwordChangeSchema, body);
    return withRateLimit(reply, caller.email, () =>
      changePassword(db, caller, change)
    );
  });
}
