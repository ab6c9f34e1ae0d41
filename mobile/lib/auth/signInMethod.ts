import { type Credentials, type SignInResult, canonicalEmail } from '@psf/core';

import type { ApiError } from '@/lib/api/apiError';
import { hashToken } from '@/lib/api/hashToken';
import type { Device } from '@/lib/device';
import { apiForToken } from '@/lib/session/session';

import type { CachedSession, OfflineCredentials } from './offlineCredentials';
import type { Verifier } from './sessionStorage';

/** One way to sign in, which Retry can repeat. */
export interface SignInMethod {
  email: string;
  /** False for Continue, which asks for no password and brings no new token. */
  isByPassword: boolean;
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
    isByPassword: true,
    askBackend: () =>
      apiForToken(device, null).signIn({ email, password, replaces }),
    verifier: credentials.verifierOf(email, password),
  };
}

/** The Continue button, which uses the cached token. */
export function byCachedSession(
  device: Device,
  credentials: OfflineCredentials,
  { user, token, verifier }: CachedSession
): SignInMethod {
  async function confirm(token: string): Promise<SignInResult> {
    try {
      return { token, user: await apiForToken(device, token).whoAmI() };
    } catch (error) {
      if ((error as ApiError).kind !== 'unauthorized') throw error;
      await credentials.awaitOtherTabs();
      const newer = credentials.cachedSession;
      if (newer?.user.id !== user.id || newer.token === token) throw error;
      return confirm(newer.token);
    }
  }
  return {
    email: user.email,
    isByPassword: false,
    askBackend: () => confirm(token),
    verifier: Promise.resolve(verifier),
  };
}
