import { type Credentials, type Grant, canonicalEmail } from '@psf/core';

import type { Keys, Verifier } from '@/lib/storage/sessionVault';

import type { Keyring } from './keyring';
import { apiWith } from './session';
import type { Device } from './types';

/** A way in, which Retry can repeat. */
export interface Entry {
  email: string;
  authenticate(): Promise<Grant>;
  verifier: Promise<Verifier>;
}

export function typedEntry(
  device: Device,
  keyring: Keyring,
  { email: typed, password }: Credentials
): Entry {
  const email = canonicalEmail(typed);
  return {
    email,
    authenticate: () => apiWith(device, null).signIn({ email, password }),
    verifier: keyring.verifierOf(email, password),
  };
}

/** Continue, on the cached token. */
export const cachedEntry = (
  device: Device,
  { user, token, verifier }: Grant & Keys
): Entry => ({
  email: user.email,
  authenticate: async () => ({
    token,
    user: await apiWith(device, token).whoAmI(),
  }),
  verifier: Promise.resolve(verifier),
});
