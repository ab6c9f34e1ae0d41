import { type Credentials, type SignInResult, canonicalEmail } from '@psf/core';

import { hashToken } from '@/lib/api/hashToken';
import type { Device } from '@/lib/device';
import { apiForToken } from '@/lib/session/session';

import type { CachedSession, OfflineCredentials } from './offlineCredentials';
import type { Verifier } from './sessionStorage';

/** One way to sign in, which Retry can repeat. */
export interface SignInMethod {
  email: string;
  askBackend(): Promise<SignInResult>;
  verifier: Promise<Verifier>;
}

export function byPassword(
  device: Device,
  credentials: OfflineCredentials,
  { email: typed, password }: Credentials
): SignInMethod {
  const email = canonicalEmail(typed);
  const cached = credentials.cachedSession;
  const replaces = cached ? hashToken(cached.token) : undefined;
  return {
    email,
    askBackend: () =>
      apiForToken(device, null).signIn({ email, password, replaces }),
    verifier: credentials.verifierOf(email, password),
  };
}

/** The Continue button, which uses the cached token. */
export const byCachedSession = (
  device: Device,
  { user, token, verifier }: CachedSession
): SignInMethod => ({
  email: user.email,
  askBackend: async () => ({
    token,
    user: await apiForToken(device, token).whoAmI(),
  }),
  verifier: Promise.resolve(verifier),
});
