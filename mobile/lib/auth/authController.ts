import type { Credentials, SignInResult, User } from '@psf/core';

import { ApiError } from '@/lib/api/apiError';
import type { Device } from '@/lib/device';
import type { UserStore } from '@/lib/session/userStore';

import { type AuthParts, createAuthParts } from './authParts';
import { signInErrorOf } from './authState';
import type { AuthView } from './authView';
import { LostAccounts } from './lostAccounts';
import type { OfflineCredentials } from './offlineCredentials';
import { OutboxOwnership } from './outboxOwnership';
import { PasswordChanger } from './passwordChanger';
import { SessionCloser } from './sessionCloser';
import { SessionFollower } from './sessionFollower';
import { SessionOpener } from './sessionOpener';
import { type SignInMethod, byCachedSession, byPassword } from './signInMethod';

/** Signs users in and out, and decides when to offer the skip dialog. */
export class AuthController {
  readonly state: AuthView['state'];
  readonly session: AuthView['session'];
  readonly passwordChanger: PasswordChanger;
  readonly lostAccounts: LostAccounts;
  readonly ownership: OutboxOwnership;
  private readonly parts: AuthParts;
  private readonly device: Device;
  private readonly credentials: OfflineCredentials;
  private readonly view: AuthView;
  private readonly closer: SessionCloser;
  private readonly follower: SessionFollower;
  private readonly opener: SessionOpener;
  /** Held only while the skip dialog is open, since it may hold a password. */
  private methodToRetry: SignInMethod | null = null;

  constructor(device: Device, userStoreOf: (userId: string) => UserStore) {
    const parts = createAuthParts(device, userStoreOf);
    this.parts = parts;
    this.device = device;
    this.credentials = parts.credentials;
    this.view = parts.view;
    this.state = parts.view.state;
    this.session = parts.view.session;
    this.closer = new SessionCloser(parts);
    this.follower = new SessionFollower(parts, this.closer);
    this.opener = new SessionOpener(parts, this.closer, this.follower);
    this.ownership = new OutboxOwnership(parts);
    this.passwordChanger = new PasswordChanger(parts);
    this.lostAccounts = new LostAccounts(parts, this.ownership.isOwner);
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
    const { userStoreOf, owners, revoker } = this.parts;
    await this.credentials.load();
    this.view.showSignIn();
    // Read while the user signs in, so that their jobs are ready.
    const user = this.credentials.lastUser;
    const loading = user && userStoreOf(user.id).tryLoad();
    void loading?.then(() => this.view.refreshSignIn());
    void owners.load().then(() => this.view.refreshSignIn());
    void revoker.start();

    const catchUp = () => {
      void revoker.send();
      void this.passwordChanger.settle();
    };
    this.device.connectivity.onChange(catchUp);
    this.device.appActivity.onChange(catchUp);

    const { ownership, follower } = this;
    follower.start({
      onReplaced: () => void ownership.tidyUp(),
      onSignIn: () => void this.joinOtherTab(),
    });
    // Other tabs may be at work on the session, and only the owner uploads.
    ownership.isOwner.subscribe(() => {
      const { continueAs } = this.state.get();
      if (continueAs?.role === 'coordinator') void this.continueSession();
    });
    ownership.start();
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
    await this.authenticate(() =>
      byCachedSession(this.device, this.credentials, cached)
    );
  };

  retrySignIn = async () => {
    const { methodToRetry, activeSession } = this;
    if (!this.state.get().skipDialog) return;
    if (activeSession) await this.opener.syncAtLogin(activeSession);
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
    await this.opener.skipSync(
      cachedSession,
      !!this.methodToRetry?.isByPassword
    );
  };

  /** Opens the Job List while a slow login sync goes on behind it. */
  leaveSyncRunning = () => {
    const session = this.activeSession;
    if (!session || this.state.get().skipDialog) return;
    this.view.showSession(session, 'ready');
  };

  lock = () => this.closer.lock();

  signOut = () => this.closer.signOut();

  updateOwnProfile = (user: User) => this.opener.updateOwnProfile(user);

  /** It skips the sync unasked, or a hidden owner would wait at the dialog and send nothing. */
  private async joinOtherTab() {
    const isWaiting = this.ownership.mustWait.get();
    if (isWaiting || !this.state.get().continueAs) return;
    await this.continueSession();
    if (!this.activeSession) await this.skipSync();
  }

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
    await (method.isByPassword
      ? this.opener.replaceSession(result, method.verifier)
      : this.opener.continueSession(result));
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
}
