import type { ApiError } from '@/lib/api/apiError';
import { apiForToken } from '@/lib/session/session';

import type { AuthParts } from './authParts';
import type { AuthState } from './authState';

/** The ways in which a session ends. Each keeps the user's outbox. */
export class SessionCloser {
  private readonly parts: AuthParts;

  constructor(parts: AuthParts) {
    this.parts = parts;
  }

  async lock() {
    const { view, credentials } = this.parts;
    if (view.activeSession) await this.endSession(credentials.lock());
  }

  async signOut() {
    const { view, credentials, device } = this.parts;
    const session = view.activeSession;
    if (!session) return;
    // Offline the token cannot be revoked, but no copy of it remains.
    void Promise.allSettled([apiForToken(device, session.token).signOut()]);
    await Promise.all([
      this.endSession(credentials.revoke()),
      session.userStore.clearDownloads(),
    ]);
  }

  /** After the backend's 401 the token is erased. */
  async handleUnauthorized({ problem }: ApiError, email: string) {
    const { view, credentials, userStoreOf } = this.parts;
    const user = credentials.lastUser;
    const userStore = user?.email === email ? userStoreOf(user.id) : null;
    const revoking = userStore && credentials.revoke();
    if (problem?.code !== 'deactivated') {
      return this.endSession(revoking, { reason: 'expired' });
    }
    if (!view.activeSession) await userStore?.tryLoad();
    const waitingCount = userStore?.unsentCount() ?? 0;
    await Promise.all([
      this.endSession(revoking, { reason: 'deactivated', waitingCount }),
      userStore?.clearDownloads(),
    ]);
  }

  private async endSession(
    storing: Promise<void> | null,
    ending: AuthState['ending'] = null
  ) {
    const { view, device } = this.parts;
    view.activeSession?.end();
    device.crashLog.identify(null);
    view.showSignIn({ ending });
    await storing;
  }
}
