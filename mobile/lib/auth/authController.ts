import type {
  Credentials,
  PasswordChange,
  SignInResult,
  User,
} from '@psf/core';

import { ApiError } from '@/lib/api/apiError';
import type { Device } from '@/lib/device';
import { Session, apiForToken } from '@/lib/session/session';
import type { UserStore } from '@/lib/session/userStore';
import { Observable } from '@/lib/storage/observable';

import { type AuthState, SIGNED_OUT, signInErrorOf } from './authState';
import { OfflineCredentials } from './offlineCredentials';
import { type SignInMethod, byCachedSession, byPassword } from './signInMethod';

/** Signs users in and out, and decides when to offer the skip dialog. */
export class AuthController {
  readonly state = new Observable(SIGNED_OUT);
  /** An ended session stays here, inert, for screens that are still closing. */
  readonly session = new Observable<Session | null>(null);
  private readonly device: Device;
  private readonly credentials: OfflineCredentials;
  private readonly userStoreOf: (userId: string) => UserStore;
  /** Held only while the skip dialog is open. */
  private methodToRetry: SignInMethod | null = null;

  constructor(device: Device, userStoreOf: (userId: string) => UserStore) {
    this.device = device;
    this.credentials = new OfflineCredentials(device);
    this.userStoreOf = userStoreOf;
  }

  get activeSession() {
    const session = this.session.get();
    return session && !session.hasEnded ? session : null;
  }

  /** Resolves when the stored session has been read. */
  async start() {
    await this.credentials.load();
    this.showSignIn();
    // Read while the user signs in, so that their jobs are ready.
    const user = this.credentials.lastUser;
    const loading = user && this.userStoreOf(user.id).tryLoad();
    void loading?.then(() => this.refreshSignIn());
  }

  /** To be called when the app comes to the front, and when it leaves. */
  recordActivity() {
    if (this.activeSession) void this.credentials.markUsed();
    else this.refreshSignIn();
  }

  signIn = (typed: Credentials) =>
    this.authenticate(() => byPassword(this.device, this.credentials, typed));

  continueSession = async () => {
    const cached = this.credentials.recentSession;
    if (!cached) return this.refreshSignIn();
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
    if (this.state.get().skipDialog?.blocker) this.showSignIn();
  };

  skipSync = async () => {
    const { cachedSession } = this.credentials;
    if (this.state.get().skipDialog?.blocker !== null || !cachedSession) return;
    let session = this.activeSession;
    if (!session) {
      this.showSignIn({ isSigningIn: true });
      session = await this.openSession(cachedSession);
      if (!session) return;
      void session.uploader.resume();
    }
    const marking = session.userStore.markUnsynced();
    this.showSession(session, 'ready');
    await Promise.all([marking, this.credentials.markUsed()]);
  };

  /** Opens the Job List while a slow login sync goes on behind it. */
  leaveSyncRunning = () => {
    const session = this.activeSession;
    if (!session || this.state.get().skipDialog) return;
    this.showSession(session, 'ready');
  };

  lock = async () => {
    if (this.activeSession) await this.endSession(this.credentials.lock());
  };

  signOut = async () => {
    const { activeSession: session, device } = this;
    if (!session) return;
    // Offline the token cannot be revoked, but no copy of it remains.
    void Promise.allSettled([apiForToken(device, session.token).signOut()]);
    await Promise.all([
      this.endSession(this.credentials.revoke()),
      session.userStore.clearDownloads(),
    ]);
  };

  /** Rejects with an `ApiError`. */
  changePassword = async (change: PasswordChange) => {
    const session = this.activeSession;
    if (!session) throw new ApiError('unauthorized');
    const { email } = session.user;
    const verifier = this.credentials.verifierOf(email, change.newPassword);
    await session.changePassword(change);
    await this.credentials.remember(session, verifier);
  };

  /** Follows a change to the signed-in user's own name or email. */
  updateOwnProfile = ({ id, name, email }: User) => {
    const session = this.activeSession;
    if (session?.user.id !== id) return;
    session.user = { ...session.user, name, email };
    this.state.patch({ user: session.user });
    void this.credentials.updateUser(session.user);
  };

  private async authenticate(chooseMethod: () => SignInMethod) {
    if (this.activeSession || this.state.get().isSigningIn) return;
    const method = chooseMethod();
    this.showSignIn({ isSigningIn: true });
    const result = this.device.connectivity.isOffline()
      ? new ApiError('unavailable')
      : await method.askBackend().catch((error: ApiError) => error);
    if (result instanceof Error) {
      return this.handleSignInFailure(result, method);
    }
    const session = await this.openSession(result);
    if (!session) return;
    const previous = this.credentials.lastUser;
    if (previous && previous.id !== session.user.id) {
      void this.userStoreOf(previous.id).clearDownloads();
    }
    const remembering = this.credentials.remember(result, method.verifier);
    await this.syncAtLogin(session, remembering);
  }

  /** Shows why the sign-in failed, or offers to skip the sync. */
  private async handleSignInFailure(error: ApiError, method: SignInMethod) {
    const { email, verifier } = method;
    const signInError = signInErrorOf(error);
    if (signInError) return this.showSignIn({ signInError });
    if (error.kind === 'unauthorized') {
      return this.handleUnauthorized(error, email);
    }
    const blocker = await this.credentials.skipBlocker(email, verifier);
    this.showSignIn({ skipDialog: { blocker } });
    this.methodToRetry = method;
  }

  private async openSession(signedIn: SignInResult) {
    const userStore = this.userStoreOf(signedIn.user.id);
    if (!(await userStore.tryLoad())) {
      this.showSignIn({ signInError: { cause: 'storage', message: null } });
      return null;
    }
    const session = new Session(this.device, userStore, signedIn, (error) => {
      void this.handleUnauthorized(error, session.user.email);
    });
    this.device.crashLog.identify(signedIn.user.id);
    this.session.set(session);
    return session;
  }

  private async syncAtLogin(session: Session, remembering?: Promise<void>) {
    const syncing = session.synchronizer.run();
    this.showSession(session, 'loginSync');
    const [failure] = await Promise.all([syncing, remembering]);
    if (session.hasEnded) return;
    if (failure === 'unavailable' && this.state.get().phase === 'loginSync') {
      return this.state.patch({ skipDialog: { blocker: null } });
    }
    if (failure) void session.userStore.markUnsynced();
    this.showSession(session, 'ready');
  }

  /** After the backend's 401 the token is erased, but the outbox is kept. */
  private async handleUnauthorized({ problem }: ApiError, email: string) {
    const user = this.credentials.lastUser;
    const userStore = user?.email === email ? this.userStoreOf(user.id) : null;
    const revoking = userStore && this.credentials.revoke();
    if (problem?.code !== 'deactivated') {
      return this.endSession(revoking, { reason: 'expired' });
    }
    if (!this.activeSession) await userStore?.tryLoad();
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
    this.activeSession?.end();
    this.device.crashLog.identify(null);
    this.showSignIn({ ending });
    await storing;
  }

  private showSignIn(change: Partial<AuthState> = {}) {
    this.methodToRetry = null;
    this.state.set({ ...SIGNED_OUT, ...this.lastUserState(), ...change });
  }

  private refreshSignIn() {
    if (!this.activeSession) this.state.patch(this.lastUserState());
  }

  private lastUserState() {
    const { lastUser, recentSession } = this.credentials;
    return {
      lastEmail: lastUser?.email ?? '',
      continueAs: recentSession?.user ?? null,
      waitingCount: lastUser ? this.userStoreOf(lastUser.id).unsentCount() : 0,
    };
  }

  private showSession({ user, hasEnded }: Session, phase: AuthState['phase']) {
    if (hasEnded) return;
    this.state.set({ ...SIGNED_OUT, phase, user, lastEmail: user.email });
  }
}
