import type { ApiError } from '@/lib/api/apiError';
import type { Session } from '@/lib/session/session';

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
    const { view, credentials, revoker } = this.parts;
    const session = view.activeSession;
    if (!session) return;
    session.end();
    // Noted before the token is erased, so that a kill cannot leave it valid.
    await revoker.add(session.token);
    void revoker.send();
    await Promise.all([
      this.endSession(credentials.revoke('signedOut')),
      session.userStore.clearDownloads(),
    ]);
  }

  /** After the backend's 401 the token is erased. */
  async handleUnauthorized({ problem }: ApiError, email: string) {
    const { view, credentials, userStoreOf } = this.parts;
    const user = credentials.lastUser;
    const userStore = user?.email === email ? userStoreOf(user.id) : null;
    const reason = problem?.code === 'deactivated' ? 'deactivated' : 'expired';
    const wasChanging = userStore && credentials.cachedSession?.nextVerifier;
    const revoking = userStore && credentials.revoke(reason);
    if (reason === 'expired') {
      return this.endSession(revoking, {
        reason: wasChanging ? 'newPassword' : reason,
      });
    }
    if (!view.activeSession) await userStore?.tryLoad();
    const waitingCount = userStore?.unsentCount() ?? 0;
    await Promise.all([
      this.endSession(revoking, { reason, waitingCount }),
      userStore?.clearDownloads(),
    ]);
  }

  /** Another tab has ended the session, and has stored why. */
  async followOtherTab({ user, userStore }: Session) {
    const { credentials } = this.parts;
    const isLastUser = credentials.lastUser?.id === user.id;
    const reason = isLastUser ? credentials.closedFor : null;
    const ending: AuthState['ending'] =
      reason === 'deactivated'
        ? { reason, waitingCount: userStore.unsentCount() }
        : { reason: reason === 'expired' ? reason : 'otherTab' };
    await Promise.all([
      this.endSession(null, ending),
      credentials.hasLeft(user.id) && userStore.clearDownloads(),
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
