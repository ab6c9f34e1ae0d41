import type { SignInResult, User } from '@psf/core';

import { Session } from '@/lib/session/session';

import type { AuthParts } from './authParts';
import type { SessionCloser } from './sessionCloser';
import type { SessionFollower } from './sessionFollower';
import type { Verifier } from './sessionStorage';

/** The ways in which a session begins, once its user has been let in. */
export class SessionOpener {
  private readonly parts: AuthParts;
  private readonly closer: SessionCloser;
  private readonly follower: SessionFollower;

  constructor(
    parts: AuthParts,
    closer: SessionCloser,
    follower: SessionFollower
  ) {
    this.parts = parts;
    this.closer = closer;
    this.follower = follower;
  }

  /** Puts a session that the backend has just begun in the cached one's place. */
  async replaceSession(result: SignInResult, verifier: Promise<Verifier>) {
    const { credentials, owners, revoker, userStoreOf } = this.parts;
    const { lastUser, cachedSession: cached } = credentials;
    const leaver = lastUser?.id === result.user.id ? null : lastUser;
    if (leaver) await owners.keepName(leaver);
    const session = await this.open(result);
    if (!session) await revoker.add(result.token);
    void revoker.send();
    if (!session) return;

    if (leaver) void userStoreOf(leaver.id).clearDownloads();
    const remembering = credentials.remember(result, verifier);
    const syncing = this.syncAtLogin(session, this.thenTellTabs(remembering));
    if (cached) void revoker.addReplaced(cached.token, syncing);
    await syncing;
  }

  /** Takes up the cached session, which the backend has confirmed. */
  async continueSession(result: SignInResult) {
    const { credentials, revoker } = this.parts;
    const session = await this.open(result);
    void revoker.send();
    if (!session) return;
    const resuming = credentials.resume(result);
    const syncing = this.syncAtLogin(session, this.thenTellTabs(resuming));
    // Another tab may have ended or renewed it while the backend was asked.
    this.follower.follow(result.token);
    await syncing;
  }

  /** Only the password lifts a lock, which another tab may have set meanwhile. */
  async skipSync(cached: SignInResult, isByPassword: boolean) {
    const { view, credentials } = this.parts;
    let session = view.activeSession;
    if (!session) {
      view.showSignIn({ isSigningIn: true });
      session = await this.open(cached);
      if (!session) return;
      void session.uploader.resume();
    }
    const marking = session.userStore.markUnsynced();
    view.showSession(session, 'ready');
    const storing = isByPassword
      ? credentials.unlock(cached.token)
      : credentials.markUsed();
    this.follower.follow(cached.token);
    await Promise.all([marking, this.thenTellTabs(storing)]);
  }

  /** Resolves to whether the sync went through. */
  async syncAtLogin(session: Session, storing?: Promise<void>) {
    const { view } = this.parts;
    const { synchronizer, userStore } = session;
    const syncing = synchronizer.run();
    // A tab that stores nothing has nothing to wait for.
    view.showSession(
      session,
      userStore.isReadOnly.get() ? 'ready' : 'loginSync'
    );
    const [failure] = await Promise.all([syncing, storing]);
    if (session.hasEnded) return false;
    if (failure === 'unavailable' && view.state.get().phase === 'loginSync') {
      view.state.patch({ skipDialog: { blocker: null } });
      return false;
    }
    if (failure) void userStore.markUnsynced();
    view.showSession(session, 'ready');
    return !failure;
  }

  /** Follows a change to the signed-in user's own name, email or role. */
  updateOwnProfile(user: User | undefined) {
    const { view, credentials } = this.parts;
    if (user && view.showUser(user)) void credentials.updateUser(user);
  }

  private async open(signedIn: SignInResult) {
    const { device, view, credentials, userStoreOf } = this.parts;
    const userStore = userStoreOf(signedIn.user.id);
    if (!(await userStore.tryLoad())) {
      view.showSignIn({ signInError: { cause: 'storage', message: null } });
      return null;
    }
    const session = new Session(device, userStore, signedIn, (error) => {
      void this.closer.handleUnauthorized(error, session.user.email);
    });
    session.awaitOtherTabs = credentials.awaitOtherTabs;
    device.crashLog.identify(signedIn.user.id);
    const { user } = session.synchronizer;
    user.subscribe(() => this.updateOwnProfile(user.get()));
    view.session.set(session);
    return session;
  }

  private async thenTellTabs(storing: Promise<void>) {
    const { device, view } = this.parts;
    await storing;
    if (view.activeSession) device.tabs?.tell('signIn');
  }
}
