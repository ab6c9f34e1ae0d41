import type { Device } from '@/lib/device';
import type { UserStore } from '@/lib/session/userStore';

import { AuthView } from './authView';
import { OfflineCredentials } from './offlineCredentials';

/** Builds what signing in, leaving and changing a password all work on. */
export function createAuthParts(
  device: Device,
  userStoreOf: (userId: string) => UserStore
) {
  const credentials = new OfflineCredentials(device);
  const view = new AuthView(credentials, userStoreOf);
  return { device, userStoreOf, credentials, view };
}

export type AuthParts = ReturnType<typeof createAuthParts>;
