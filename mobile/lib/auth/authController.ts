import type {
  Credentials,
  PasswordChange,
  SignInResult,
  User,
} from '@psf/core';

import { ApiError } from '@/lib/api/apiError';
import type { Device } from '@/lib/outbox/types';
import { Observable } from '@/lib/storage/observable';

import { type AuthState, SIGNED_OUT, signInErrorOf } from './authState';
import { OfflineCredentials } from './offlineCredentials';
import { Session, apiWith } from './session';
import { type Entry, cachedEntry, typedEntry } from './signInMethod';
import { UserStore } from './userStore';

/** Signs users in and out, and gives each session its outbox and its sync. */
export class AuthController {
  readonly device: Device;
  readonly state = new Observable(SIGNED_OUT);
  /** An ended session stays here, inert, for screens that are still closing. */
  readonly session = new Observable<Session | null>(null);
  private readonly offlineCredentials: OfflineCredentials;
  /** Kept for good: two outboxes over the same records would corrupt them. */
  private readonly userStores = new Map<string, UserStore>();
  /** Held only while the skip dialog is open, for Retry. */
  private stalledEntry: Entry | null = null;

  constructor(device: Device) {
    this.device = device;
    this.offlineCredentials = new OfflineCredentials(device);
  }

  /** Resolves when the stored session has been read. */
  async start() {
    await this.offlineCredentials.load();
    this.showSignIn();
    // Read while the user signs in, so that their jobs are ready.
    const user = this.offlineCredentials.lastUser;
    const loading = user && this.userStoreOf(user.id).tryLoad();
    void loading?.then(() => this.refreshSignIn());
  }

  /** To be called when the app comes to the front, and when it leaves. */
  noteActivity = () => {
    const session = this.live();
    if (!session) return this.refreshSignIn();
    session.userStore.queue.retries.catchUp();
    void this.offlineCredentials.markUsed();
  };

  signIn = (credentials: Credentials) =>
    this.enter(() =>
      typedEntry(this.device, this.offlineCredentials, credentials)
    );

  continueSession = async () => {
    const pass = this.offlineCredentials.recentPass;
    if (pass) await this.enter(() => cachedEntry(this.device, pass));
    else this.refreshSignIn();
  };

  retrySignIn = async () => {
    const { stalledEntry } = this;
    const session = this.live();
    if (!this.state.get().skipDialog) return;
    if (session) await this.syncAtLogin(session);
    else if (stalledEntry) await this.enter(() => stalledEntry);
    if (this.state.get().skipDialog) this.state.patch({ hasRetried: true });
  };

  /** Without Skip, this is the only way back to correct a typing mistake. */
  editCredentials = () => {
    if (this.state.get().skipDialog?.blocker) this.showSignIn();
  };

  skipSync = async () => {
    const { pass } = this.offlineCredentials;
    if (this.state.get().skipDialog?.blocker !== null || !pass) return;
    let session = this.live();
    if (!session) {
      this.showSignIn({ isSigningIn: true });
      session = await this.open(pass);
      if (!session) return;
      void session.uploader.restart();
    }
    const marking = session.userStore.markUnsynced();
    this.show(session, 'ready');
    await Promise.all([marking, this.offlineCredentials.markUsed()]);
  };

  /** Opens the Job List while a slow login sync goes on behind it. */
  leaveSyncRunning = () => {
    const session = this.live();
    if (session && !this.state.get().skipDialog) this.show(session, 'ready');
  };

  lock = async () => {
    if (this.live()) await this.leave(this.offlineCredentials.lock());
  };

  signOut = async () => {
    const session = this.live();
    if (!session) return;
    // Offline the token cannot be revoked, but no copy of it remains.
    void Promise.allSettled([apiWith(this.device, session.token).signOut()]);
    await Promise.all([
      this.leave(this.offlineCredentials.revoke()),
      session.userStore.forgetDownloads(),
    ]);
  };

  /** Rejects with an `ApiError`. */
  changePassword = async (change: PasswordChange) => {
    const session = this.live();
    if (!session) throw new ApiError('unauthorized');
    const { email } = session.user;
    const verifier = this.offlineCredentials.verifierOf(
      email,
      change.newPassword
    );
    await session.changePassword(change);
    await this.offlineCredentials.admit(session, verifier);
  };

  /** Follows a change to the signed-in user's own name or email. */
  noteProfile = ({ id, name, email }: User) => {
    const session = this.live();
    if (session?.user.id !== id) return;
    session.user = { ...session.user, name, email };
    this.state.patch({ user: session.user });
    void this.offlineCredentials.rename(session.user);
  };

  private async enter(makeEntry: () => Entry) {
    if (this.live() || this.state.get().isSigningIn) return;
    const entry = makeEntry();
    this.showSignIn({ isSigningIn: true });
    const grant = this.device.connectivity.isOffline()
      ? new ApiError('unavailable')
      : await entry.authenticate().catch((error: ApiError) => error);
    if (grant instanceof Error) return this.turnAway(grant, entry);
    const session = await this.open(grant);
    if (!session) return;
    const previous = this.offlineCredentials.lastUser;
    if (previous && previous.id !== session.user.id) {
      void this.userStoreOf(previous.id).forgetDownloads();
    }
    await this.syncAtLogin(
      session,
      this.offlineCredentials.admit(grant, entry.verifier)
    );
  }

  /** Shows why there is no way in, or offers to skip. */
  private async turnAway(error: ApiError, entry: Entry) {
    const signInError = signInErrorOf(error);
    if (signInError) return this.showSignIn({ signInError });
    if (error.kind === 'unauthorized') return this.expel(error, entry.email);
    const blocker = await this.offlineCredentials.skipBlocker(
      entry.email,
      entry.verifier
    );
    this.showSignIn({ skipDialog: { blocker } });
    this.stalledEntry = entry;
  }

  private async open(grant: SignInResult) {
    const userStore = this.userStoreOf(grant.user.id);
    if (!(await userStore.tryLoad())) {
      this.showSignIn({ signInError: { cause: 'storage', message: null } });
      return null;
    }
    const session = new Session(this.device, userStore, grant, (error) => {
      void this.expel(error, session.user.email);
    });
    this.device.crashLog.identify(grant.user.id);
    this.session.set(session);
    return session;
  }

  private async syncAtLogin(session: Session, admitting?: Promise<void>) {
    const syncing = session.synchronizer.run();
    this.show(session, 'loginSync');
    const [failure] = await Promise.all([syncing, admitting]);
    if (session.hasEnded) return;
    if (failure === 'unavailable' && this.state.get().phase === 'loginSync') {
      return this.state.patch({ skipDialog: { blocker: null } });
    }
    if (failure) void session.userStore.markUnsynced();
    this.show(session, 'ready');
  }

  /** The backend's 401: the token is dead, and the outbox stays. */
  private async expel({ problem }: ApiError, email: string) {
    const user = this.offlineCredentials.lastUser;
    const userStore = user?.email === email ? this.userStoreOf(user.id) : null;
    const revoking = userStore && this.offlineCredentials.revoke();
    if (problem?.code !== 'deactivated') {
      return this.leave(revoking, { reason: 'expired' });
    }
    if (!this.live()) await userStore?.tryLoad();
    const waitingCount = userStore?.unsentCount() ?? 0;
    await Promise.all([
      this.leave(revoking, { reason: 'deactivated', waitingCount }),
      userStore?.forgetDownloads(),
    ]);
  }

  private async leave(
    storing: Promise<void> | null,
    ending: AuthState['ending'] = null
  ) {
    this.live()?.end();
    this.device.crashLog.identify(null);
    this.showSignIn({ ending });
    await storing;
  }

  private showSignIn(change: Partial<AuthState> = {}) {
    this.stalledEntry = null;
    this.state.set({ ...SIGNED_OUT, ...this.aboutLastUser(), ...change });
  }

  private refreshSignIn() {
    if (!this.live()) this.state.patch(this.aboutLastUser());
  }

  private aboutLastUser() {
    const { lastUser, recentPass } = this.offlineCredentials;
    return {
      lastEmail: lastUser?.email ?? '',
      continueAs: recentPass?.user ?? null,
      waitingCount: lastUser ? this.userStoreOf(lastUser.id).unsentCount() : 0,
    };
  }

  private show({ user, hasEnded }: Session, phase: AuthState['phase']) {
    if (hasEnded) return;
    this.state.set({ ...SIGNED_OUT, phase, user, lastEmail: user.email });
  }

  private userStoreOf(userId: string) {
    const userStore =
      this.userStores.get(userId) ?? new UserStore(this.device, userId);
    this.userStores.set(userId, userStore);
    return userStore;
  }

  private live() {
    const session = this.session.get();
    return session && !session.hasEnded ? session : null;
  }
}
