import type { FastifyInstance } from 'fastify';

import { credentialsSchema, passwordChangeSchema } from '@psf/core';

import { invalid } from '../http/errors';
import { OK } from '../http/replies';
import { readInput } from '../http/validation';
import type { Stores } from '../stores';
import { changeUser } from '../users/users';
import { ANYONE, SIGNED_IN, tokenIn } from './guard';
import { limitGuesses } from './guessLimit';
import { checkPassword, signIn, signOut } from './sessions';

export async function authRoutes(app: FastifyInstance, { db }: Stores) {
  const limited = await limitGuesses(app);

  app.post('/auth/login', ANYONE, async (request, reply) => {
    const credentials = readInput(credentialsSchema, request.body);
    return limited(reply, credentials.email, () => signIn(db, credentials));
  });

  app.get('/auth/me', SIGNED_IN, async (request) => request.caller);

  app.post('/auth/logout', SIGNED_IN, async (request) => {
    await signOut(db, tokenIn(request));
    return OK;
  });

  app.post('/auth/password', SIGNED_IN, async (request, reply) => {
    const { id, email } = request.caller;
    const change = readInput(passwordChangeSchema, request.body);
    await limited(reply, email, async () => {
      const password = change.currentPassword;
      if (await checkPassword(db, { email, password })) return;
      // Not a 401, which would send the app back to Sign-in.
      throw invalid({ currentPassword: 'Not your current password' });
    });
    await changeUser(db, id, { password: change.newPassword });
    return signIn(db, { email, password: change.newPassword });
  });
}
