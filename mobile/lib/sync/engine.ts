import {
  type Credentials,
  type Grant,
  type PasswordChange,
  canonicalEmail,
} from '@psf/core';

import { ApiError } from '@/lib/api/apiError';
import { Observable } from '@/lib/storage/observable';
import { SessionVault, type Verifier } from '@/lib/storage/sessionVault';

import { Session, apiWith } from './session';
import {
  SIGNED_OUT,
  type SessionState,
  type SkipBlocker,
  signInErrorOf,
} from './sessionState';
import type { Device } from './types';
import { Workspace } from './workspace';

const CONTINUE_WITHIN_MS = 12 * 60 * 60_000;

/** A way in: typed credentials, or Continue. */
interface Entry {
  email: string;
  authenticate(): Promise<Grant>;
  verifier: Promise<Verifier>;
}

/** Signs users in and out, and gives each session its outbox and its sync. */
export class Engine {
  readonly device: Device;
  readonly state = new Observable(SIGNED_OUT);
  /** An ended session stays here, inert, for screens that are still closing. */
  readonly session = new Observable<Session | null>(null);
  private readonly vault: SessionVault;
  /** Kept for good: two outboxes over the same records would corrupt them. */
  private readonly workspaces = new Map<string, Workspace>();
  /** Held only while the skip dialog is open, for Retry. */
  private stalledEntry: Entry | null = null;

  constructor(device: Device) {
    this.device = device;
    this.vault = new SessionVault(device.keyValue, device.secrets);
  }

  /** Resolves when the stored session has been read. */
  async start() {
    await this.quietly(this.vault.load());
    this.showSignIn();
    // Read while the user signs in, so that their jobs are ready.
    const user = this.vault.cached?.user;
    if (user) void this.quietly(this.workspaceOf(user.id).load());
  }

  /** To be called when the app comes to the front, and when it leaves. */
  noteActivity = () => {
    const session = this.live();
    if (!session) return this.state.patch({ continueAs: this.continuable() });
    session.workspace.queue.retries.catchUp();
    void this.markUsed();
  };

  signIn = async ({ email: typed, password }: Credentials) => {
    if (!this.isIdle()) return;
    const email = canonicalEmail(typed);
    // With the stored salt, one slow hash both checks and renews the verifier.
    const salt = this.cachedFor(email)?.keys?.verifier.salt;
    await this.enter({
      email,
      authenticate: () =>
        apiWith(this.device, null).signIn({ email, password }),
      verifier: this.verifierOf(password, salt),
    });
  };

  continueSession = async () => {
    if (!this.isIdle()) return;
    const user = this.continuable();
    const keys = this.vault.cached?.keys;
    if (!user || !keys) return this.state.patch({ continueAs: null });
    const { token, verifier } = keys;
    await this.enter({
      email: user.email,
      authenticate: async () => ({
        token,
        user: await apiWith(this.device, token).whoAmI(),
      }),
      verifier: Promise.resolve(verifier),
    });
  };

  retrySignIn = async () => {
    if (!this.state.get().skipDialog) return;
    const session = this.live();
    if (session) await this.syncAtLogin(session);
    else if (this.stalledEntry) await this.enter(this.stalledEntry);
  };

  /** Without Skip, this is the only way back to correct a typing mistake. */
  editCredentials = () => {
    if (!this.state.get().skipDialog?.blocker) return;
    this.stalledEntry = null;
    this.showSignIn();
  };

  skipSync = async () => {
    const { cached } = this.vault;
    if (this.state.get().skipDialog?.blocker !== null || !cached?.keys) return;
    let session = this.live();
    this.stalledEntry = null;
    this.state.patch({ skipDialog: null, isSigningIn: !session });
    try {
      const { user, keys } = cached;
      session ??= await this.open({ user, token: keys.token });
    } catch (error) {
      return this.fail(error);
    }
    const stored = Promise.all([this.markUsed(), this.markUnsynced(session)]);
    this.show(session, 'ready');
    void session.uploader.restart();
    await stored;
  };

  /** Opens the Job List while a slow login sync goes on behind it. */
  leaveSyncRunning = () => {
    const session = this.live();
    if (session && !this.state.get().skipDialog) this.show(session, 'ready');
  };

  lock = async () => {
    if (this.live()) await this.leave({ usedAt: null });
  };

  signOut = async () => {
    const session = this.live();
    if (!session) return;
    // Offline the token cannot be revoked, but no copy of it remains.
    apiWith(this.device, session.token)
      .signOut()
      .catch(() => {});
    await Promise.all([
      this.leave({ keys: null }),
      this.quietly(session.workspace.forgetDownloads()),
    ]);
  };

  /** Rejects with an `ApiError`. */
  changePassword = async (change: PasswordChange) => {
    const session = this.live();
    if (!session) throw new ApiError('unauthorized');
    const [verifier] = await Promise.all([
      this.verifierOf(change.newPassword),
      session.changePassword(change),
    ]);
    await this.remember(session, verifier);
  };

  private async enter(entry: Entry) {
    this.stalledEntry = null;
    this.showSignIn({ isSigningIn: true });
    let session: Session;
    try {
      if (this.device.connectivity.isOffline()) {
        throw new ApiError('unavailable');
      }
      const grant = await entry.authenticate();
      const verifier = await entry.verifier;
      const previous = this.vault.cached?.user;
      session = await this.open(grant);
      if (previous && previous.id !== grant.user.id) {
        void this.quietly(this.workspaceOf(previous.id).forgetDownloads());
      }
      await this.remember(session, verifier);
    } catch (error) {
      return this.fail(error, entry);
    }
    await this.syncAtLogin(session);
  }

  private async fail(error: unknown, entry?: Entry) {
    if (!(error instanceof ApiError)) this.device.crashLog.reportError(error);
    const signInError = signInErrorOf(error);
    if (signInError || !entry) return this.showSignIn({ signInError });
    if (error instanceof ApiError && error.kind === 'unauthorized') {
      return this.expel(error, entry.email);
    }
    const blocker = await this.blockerFor(entry);
    this.stalledEntry = entry;
    this.showSignIn({ skipDialog: { blocker } });
  }

  private async blockerFor(entry: Entry): Promise<SkipBlocker | null> {
    const keys = this.vault.cached?.keys;
    if (!keys) return 'noSession';
    if (!this.cachedFor(entry.email)) return 'otherEmail';
    const { hash } = await entry.verifier;
    return hash === keys.verifier.hash ? null : 'wrongPassword';
  }

  private async open(grant: Grant) {
    const workspace = this.workspaceOf(grant.user.id);
    await workspace.load();
    const session = new Session(this.device, workspace, grant, (error) => {
      void this.expel(error, grant.user.email);
    });
    this.device.crashLog.identify(grant.user.id);
    this.session.set(session);
    return session;
  }

  private async syncAtLogin(session: Session) {
    const syncing = session.synchronizer.run();
    this.show(session, 'loginSync');
    const failure = await syncing;
    if (session.hasEnded) return;
    if (failure === 'unavailable' && this.state.get().phase === 'loginSync') {
      return this.state.patch({ skipDialog: { blocker: null } });
    }
    if (failure) void this.markUnsynced(session);
    this.show(session, 'ready');
  }

  /** The backend's 401: the keys are dead, and the outbox stays. */
  private async expel(error: ApiError, email: string) {
    const user = this.cachedFor(email)?.user;
    const workspace = user && this.workspaceOf(user.id);
    const change = user ? { keys: null } : {};
    if (error.problem?.code !== 'deactivated') {
      return this.leave(change, { ending: { reason: 'expired' } });
    }
    if (workspace && !this.live()) await this.quietly(workspace.load());
    const waitingCount = workspace?.unsentCount() ?? 0;
    await Promise.all([
      this.leave(change, { ending: { reason: 'deactivated', waitingCount } }),
      workspace && this.quietly(workspace.forgetDownloads()),
    ]);
  }

  private leave(
    change: Parameters<SessionVault['amend']>[0],
    shown: Partial<SessionState> = {}
  ) {
    this.live()?.end();
    this.device.crashLog.identify(null);
    const stored = this.quietly(this.vault.amend(change));
    this.showSignIn(shown);
    return stored;
  }

  private showSignIn(change: Partial<SessionState> = {}) {
    this.state.set({
      ...SIGNED_OUT,
      lastEmail: this.vault.cached?.user.email ?? '',
      continueAs: this.continuable(),
      ...change,
    });
  }

  private show({ user, hasEnded }: Session, phase: SessionState['phase']) {
    if (hasEnded) return;
    this.state.set({ ...SIGNED_OUT, phase, user, lastEmail: user.email });
  }

  private continuable() {
    const { user = null, keys, usedAt } = this.vault.cached ?? {};
    if (!keys || usedAt == null) return null;
    const age = Math.abs(this.device.clock.now() - usedAt);
    return age < CONTINUE_WITHIN_MS ? user : null;
  }

  private cachedFor(email: string) {
    const { cached } = this.vault;
    return cached?.user.email === email ? cached : null;
  }

  private async verifierOf(password: string, salt = this.device.randomId()) {
    return { salt, hash: await this.device.stretch(password, salt) };
  }

  private async remember(session: Session, verifier: Verifier) {
    if (session.hasEnded) return;
    const { user, token } = session;
    const usedAt = this.device.clock.now();
    await this.quietly(
      this.vault.keep({ user, keys: { token, verifier }, usedAt })
    );
  }

  private markUsed() {
    return this.quietly(this.vault.amend({ usedAt: this.device.clock.now() }));
  }

  private markUnsynced({ workspace }: Session) {
    return this.quietly(workspace.settings.patch({ offlineMode: true }));
  }

  private workspaceOf(userId: string) {
    const workspace =
      this.workspaces.get(userId) ?? new Workspace(this.device, userId);
    this.workspaces.set(userId, workspace);
    return workspace;
  }

  private live() {
    const session = this.session.get();
    return session && !session.hasEnded ? session : null;
  }

  private isIdle() {
    return !this.live() && !this.state.get().isSigningIn;
  }

  /** For a write whose failure loses no work, and must lock nobody out. */
  private quietly(work: Promise<void>) {
    return work.catch(this.device.crashLog.reportError);
  }
}
