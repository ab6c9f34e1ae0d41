// Who may call a route. `auth/guard.ts` holds every request to it.
import type { User } from '@psf/core';

import { HttpError } from './errors';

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

export function requireCoordinator(caller: User) {
  if (caller.role !== 'coordinator') {
    throw new HttpError('forbidden', 'Only a coordinator may do this.');
  }
}

export function requireSelfOrCoordinator(caller: User, userId: string) {
  if (caller.id !== userId) requireCoordinator(caller);
}
