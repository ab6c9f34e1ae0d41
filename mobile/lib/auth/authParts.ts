import type { Device } from '@/lib/device';
import type { UserStore } from '@/lib/session/userStore';

import { AuthView } from './authView';
import { OfflineCredentials } from './offlineCredentials';
import { OutboxOwners } from './outboxOwners';
import { TokenRevoker } from './tokenRevoker';

/** Builds what signing in, leaving and changing a password all work on. */
export function createAuthParts(
  device: Device,
  userStoreOf: (userId: string) => UserStore
) {
  const credentials = new OfflineCredentials(device);
  const owners = new OutboxOwners(device, userStoreOf);
  const revoker = new TokenRevoker(device);
  const view = new AuthView(credentials, owners);
  return { device, userStoreOf, credentials, owners, revoker, view };
}

export type AuthParts = ReturnType<typeof createAuthParts>;
