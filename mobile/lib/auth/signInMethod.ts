import { type Credentials, type SignInResult, canonicalEmail } from '@psf/core';

import type { Device } from '@/lib/outbox/types';

import type { OfflineCredentials } from './offlineCredentials';
import { apiWith } from './session';
import type { Keys, Verifier } from './sessionStorage';

/** A way in, which Retry can repeat. */
export interface Entry {
  email: string;
  authenticate(): Promise<SignInResult>;
  verifier: Promise<Verifier>;
}

export function typedEntry(
  device: Device,
  offlineCredentials: OfflineCredentials,
  { email: typed, password }: Credentials
): Entry {
  const email = canonicalEmail(typed);
  return {
    email,
    authenticate: () => apiWith(device, null).signIn({ email, password }),
    verifier: offlineCredentials.verifierOf(email, password),
  };
}

/** Continue, on the cached token. */
export const cachedEntry = (
  device: Device,
  { user, token, verifier }: SignInResult & Keys
): Entry => ({
  email: user.email,
  authenticate: async () => ({
    token,
    user: await apiWith(device, token).whoAmI(),
  }),
  verifier: Promise.resolve(verifier),
});
