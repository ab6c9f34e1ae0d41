import { replaceEqualDeep } from '@tanstack/react-query';

import type { Credentials, SignInResult, User } from '@psf/core';

import { ApiError } from '@/lib/api/apiError';
import type { Device } from '@/lib/device';
import { Session } from '@/lib/session/session';
import type { UserStore } from '@/lib/session/userStore';

import { createAuthParts } from './authParts';
import { signInErrorOf } from './authState';
import type { AuthView } from './authView';
import { LostAccounts } from './lostAccounts';
import type { OfflineCredentials } from './offlineCredentials';
import type { OutboxOwners } from './outboxOwners';
import { PasswordChanger } from './passwordChanger';
import { SessionCloser } from './sessionCloser';
import { type SignInMethod, byCachedSession, byPassword } from './signInMethod';
import type { TokenRevoker } from './tokenRevoker';

/** Signs users in and out, and decides when to offer the skip dialog. */
export class AuthController {
  readonly state: AuthView['state'];
  readonly session: AuthView['session'];
  readonly passwordChanger: PasswordChanger;
  readonly lostAccounts: LostAccounts;
  private readonly device: Device;
  private readonly credentials: OfflineCredentials;
  private readonly userStoreOf: (userId: string) => UserStore;
  private readonly owners: OutboxOwners;
  private readonly revoker: TokenRevoker;
  private readonly view: AuthView;
  private readonly closer: SessionCloser;
  /** Held only while the skip dialog is open, since it may hold a password. */
  private methodToRetry: SignInMethod | null = null;

  constructor(device: Device, userStoreOf: (userId: string) => UserStore) {
    const parts = createAuthParts(device, userStoreOf);
    this.device = device;
    this.credentials = parts.credentials;
    this.userStoreOf = userStoreOf;
    this.owners = parts.owners;
    this.revoker = parts.revoker;
    this.view = parts.view;
    this.state = parts.view.state;
    this.session = parts.view.session;
    this.closer = new SessionCloser(parts);
    this.passwordChanger = new PasswordChanger(parts);
    this.lostAccounts = new LostAccounts(parts);
    this.state.subscribe(() => {
      if (!this.state.get().skipDialog) this.methodToRetry = null;
    });
  }

  get activeSession() {
    return this.view.activeSession;
  }

  /** The last online sign-in, unless it has been ended. */
  get storedSignIn(): SignInResult | null {
    return this.credentials.cachedSession;
  }

  /** Resolves when the stored session has been read. */
  async start() {
    await this.credentials.load();
    this.view.showSignIn();
    // Read while the user signs in, so that their jobs are ready.
    const user = this.credentials.lastUser;
    const loading = user && this.userStoreOf(user.id).tryLoad();
    void loading?.then(() => this.view.refreshSignIn());
    void this.owners.load().then(() => this.view.refreshSignIn());
    void this.revoker.start();

    const catchUp = () => {
      void this.revoker.send();
      void this.passwordChanger.settle();
    };
    this.device.connectivity.onChange(catchUp);
    this.device.appActivity.onChange(catchUp);
  }

  /** To be called when the app comes to the front, and when it leaves. */
  recordActivity() {
    if (this.activeSession) void this.credentials.markUsed();
    else void this.reloadSession();
  }

  /** A read that failed in a background launch must not last as long as the process. */
  async reloadSession() {
    await this.credentials.load();
    this.view.refreshSignIn();
  }

  signIn = (typed: Credentials) =>
    this.authenticate(() => byPassword(this.device, this.credentials, typed));

  continueSession = async () => {
    const cached = this.credentials.recentSession;
    if (!cached) return this.view.refreshSignIn();
    await this.authenticate(() => byCachedSession(this.device, cached));
  };

  retrySignIn = async () => {
    const { methodToRetry, activeSession } = this;
    if (!this.state.get().skipDialog) return;
    if (activeSession) await this.syncAtLogin(activeSession);
    else if (methodToRetry) await this.authenticate(() => methodToRetry);
    if (this.state.get().skipDialog) this.state.patch({ hasRetried: true });
  };

  /** Without Skip, this is the only way back to correct a typing mistake. */
  editCredentials = () => {
    if (this.state.get().skipDialog?.blocker) this.view.showSignIn();
  };

  skipSync = async () => {
    const { cachedSession } = this.credentials;
    if (this.state.get().skipDialog?.blocker !== null || !cachedSession) return;
    let session = this.activeSession;
    if (!session) {
      this.view.showSignIn({ isSigningIn: true });
      session = await this.openSession(cachedSession);
      if (!session) return;
      void session.uploader.resume();
    }
    const marking = session.userStore.markUnsynced();
    this.view.showSession(session, 'ready');
    await Promise.all([marking, this.credentials.markUsed()]);
  };

  /** Opens the Job List while a slow login sync goes on behind it. */
  leaveSyncRunning = () => {
    const session = this.activeSession;
    if (!session || this.state.get().skipDialog) return;
    this.view.showSession(session, 'ready');
  };

  lock = () => this.closer.lock();

  signOut = () => this.closer.signOut();

  /** Follows a change to the signed-in user's own name, email or role. */
  updateOwnProfile = (user: User | undefined) => {
    const session = this.activeSession;
    if (!user || session?.user.id !== user.id) return;
    if (replaceEqualDeep(session.user, user) === session.user) return;
    session.user = user;
    this.state.patch({ user: session.user });
    void this.credentials.updateUser(session.user);
  };

  private async authenticate(chooseMethod: () => SignInMethod) {
    if (this.activeSession || this.state.get().isSigningIn) return;
    const method = chooseMethod();
    this.view.showSignIn({ isSigningIn: true });
    const result = this.device.connectivity.isOffline()
      ? new ApiError('unavailable')
      : await method.askBackend().catch((error: ApiError) => error);
    if (result instanceof Error) {
      return this.handleSignInFailure(result, method);
    }
    await this.handleSignIn(result, method);
  }

  /** Puts a session that the backend has confirmed in the cached one's place. */
  private async handleSignIn(result: SignInResult, method: SignInMethod) {
    const { lastUser, cachedSession: cached } = this.credentials;
    const leaver = lastUser?.id === result.user.id ? null : lastUser;
    const isNewToken = cached?.token !== result.token;
    if (leaver) await this.owners.keepName(leaver);
    const session = await this.openSession(result);
    if (!session && isNewToken) await this.revoker.add(result.token);
    void this.revoker.send();
    if (!session) return;

    if (leaver) void this.userStoreOf(leaver.id).clearDownloads();
    const remembering = this.credentials.remember(result, method.verifier);
    const syncing = this.syncAtLogin(session, remembering);
    if (cached && isNewToken) {
      void this.revoker.addReplaced(cached.token, syncing);
    }
    await syncing;
  }

  /** Shows why the sign-in failed, or offers to skip the sync. */
  private async handleSignInFailure(error: ApiError, method: SignInMethod) {
    const { email, verifier } = method;
    const signInError = signInErrorOf(error);
    if (signInError) return this.view.showSignIn({ signInError });
    if (error.kind === 'unauthorized') {
      return this.closer.handleUnauthorized(error, email);
    }
    const blocker = await this.credentials.skipBlocker(email, verifier);
    this.view.showSignIn({ skipDialog: { blocker } });
    this.methodToRetry = method;
  }

  private async openSession(signedIn: SignInResult) {
    const userStore = this.userStoreOf(signedIn.user.id);
    if (!(await userStore.tryLoad())) {
      this.view.showSignIn({
        signInError: { cause: 'storage', message: null },
      });
      return null;
    }
    const session = new Session(this.device, userStore, signedIn, (error) => {
      void this.closer.handleUnauthorized(error, session.user.email);
    });
    this.device.crashLog.identify(signedIn.user.id);
    const { user } = session.synchronizer;
    user.subscribe(() => this.updateOwnProfile(user.get()));
    this.session.set(session);
    return session;
  }

  /** Resolves to whether the sync went through. */
  private async syncAtLogin(session: Session, remembering?: Promise<void>) {
    const syncing = session.synchronizer.run();
    this.view.showSession(session, 'loginSync');
    const [failure] = await Promise.all([syncing, remembering]);
    if (session.hasEnded) return false;
    if (failure === 'unavailable' && this.state.get().phase === 'loginSync') {
      this.state.patch({ skipDialog: { blocker: null } });
      return false;
    }
    if (failure) void session.userStore.markUnsynced();
    this.view.showSession(session, 'ready');
    return !failure;
  }
}
