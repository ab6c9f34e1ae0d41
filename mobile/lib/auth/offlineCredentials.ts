import type { PasswordChange, SignInResult, User } from '@psf/core';

import type { Device } from '@/lib/device';

import type { RevokeReason, SkipBlocker } from './authState';
import {
  type SessionEdit,
  type SessionListener,
  type SessionSecrets,
  SessionStorage,
  type StoredSession,
  type Verifier,
} from './sessionStorage';

const CONTINUE_WITHIN_MS = 12 * 60 * 60_000;

export type CachedSession = SessionSecrets & { user: User };

const isOpen = ({ usedAt, revokedFor }: StoredSession) =>
  usedAt !== null && revokedFor === null;

const hasToken = (token: string | undefined) => (stored: StoredSession) =>
  stored.secrets?.token === token;

/**
 * Decides who may use the cached session. Its writes never reject: a failed
 * one loses no work, and must not lock anyone out. Each says what it applies to,
 * because a browser's other tabs may have changed the session first.
 */
export class OfflineCredentials {
  private readonly device: Device;
  private readonly storage: SessionStorage;
  /** Rises whenever a session begins or is revoked. */
  private generation = 0;

  constructor(device: Device) {
    this.device = device;
    this.storage = new SessionStorage(device);
  }

  load() {
    return this.storage.load().catch(this.device.crashLog.reportError);
  }

  onChangeElsewhere(listener: SessionListener) {
    this.storage.onChangeElsewhere = listener;
  }

  /** Keeps other tabs from acting on a 401 until `work` has stored the new token. */
  whileReplacingToken<Value>(work: () => Promise<Value>) {
    return this.device.tabs?.exclusively('token', work) ?? work();
  }

  /** Resolves once any token that another tab is replacing has been read. */
  awaitOtherTabs = async () => {
    await this.device.tabs?.exclusively('token', async () => this.load());
  };

  get lastUser() {
    return this.storage.current?.user ?? null;
  }

  get cachedSession(): CachedSession | null {
    const { user, secrets } = this.storage.current ?? {};
    return user && secrets ? { user, ...secrets } : null;
  }

  /** Why the last user's session is not open. Null if it is, or is being stored. */
  get closedFor() {
    const { current } = this.storage;
    return !current || isOpen(current)
      ? null
      : (current.revokedFor ?? 'locked');
  }

  /** Whether this user has left in one of the ways that erase their downloads. */
  hasLeft(userId: string) {
    const { lastUser, closedFor } = this;
    if (lastUser && lastUser.id !== userId) return true;
    return closedFor === 'signedOut' || closedFor === 'deactivated';
  }

  /** The cached session, but only while Continue is allowed. */
  get recentSession() {
    const usedAt = this.storage.current?.usedAt ?? -Infinity;
    const age = Math.abs(this.device.clock.now() - usedAt);
    return age < CONTINUE_WITHIN_MS ? this.cachedSession : null;
  }

  /** With the stored salt, one slow hash both checks and renews a verifier. */
  async verifierOf(email: string, password: string): Promise<Verifier> {
    const { cachedSession: cached, device } = this;
    const salt =
      cached?.user.email === email ? cached.verifier.salt : device.randomId();
    return { salt, hash: await device.hashPassword(password, salt) };
  }

  async skipBlocker(
    email: string,
    typed: Promise<Verifier>
  ): Promise<SkipBlocker | null> {
    const { current } = this.storage;
    if (!current) return 'noSession';
    if (current.user.email !== email) return 'otherEmail';
    if (!current.secrets) return current.revokedFor ?? 'expired';
    const { verifier, nextVerifier } = current.secrets;
    const { hash } = await typed;
    const isRight = hash === verifier.hash || hash === nextVerifier?.hash;
    return isRight ? null : 'wrongPassword';
  }

  /**
   * The old token is dropped at once, and with it another user's verifier. The
   * new verifier is stored when its slow hash is ready.
   */
  async remember({ user, token }: SignInResult, hashing: Promise<Verifier>) {
    const usedAt = this.device.clock.now();
    this.generation += 1;
    const { generation } = this;
    const storing = this.edit((stored) => {
      const own = stored?.user.id === user.id ? stored.secrets : null;
      const secrets = own && { ...own, token };
      return { user, secrets, usedAt, revokedFor: null };
    });
    const [verifier] = await Promise.all([
      hashing,
      this.whileReplacingToken(() => storing),
    ]);
    // Signing out, or a 401, while the hash was made must not be undone.
    if (generation !== this.generation) return;
    await this.update(
      { secrets: { token, verifier, nextVerifier: null } },
      (it) =>
        it.user.id === user.id &&
        !it.revokedFor &&
        (!it.secrets || it.secrets.token === token)
    );
  }

  /** The backend has confirmed the cached token, so the password has not changed. */
  async resume({ user, token }: SignInResult) {
    if (this.cachedSession?.token !== token) return;
    await Promise.all([
      this.changeSecrets({ nextVerifier: null }),
      this.update({ user, usedAt: this.device.clock.now() }, isOpen),
    ]);
  }

  /**
   * Lets Skip take a new password beside the old, in case the app never learns
   * whether it changed. Resolves to the new password's verifier.
   */
  async expectPassword({ email }: User, change: PasswordChange) {
    const { hash } = await this.verifierOf(email, change.currentPassword);
    const nextVerifier = await this.verifierOf(email, change.newPassword);
    // Otherwise anyone who held the phone could give it a password of their own.
    if (hash === this.cachedSession?.verifier.hash) {
      await this.changeSecrets({ nextVerifier });
    }
    return nextVerifier;
  }

  async changeSecrets(change: Partial<SessionSecrets>) {
    const token = this.cachedSession?.token;
    await this.edit((stored) =>
      stored?.secrets && stored.secrets.token === token
        ? { ...stored, secrets: { ...stored.secrets, ...change } }
        : stored
    );
  }

  updateUser(user: User) {
    return this.update({ user }, (stored) => stored.user.id === user.id);
  }

  markUsed() {
    return this.update({ usedAt: this.device.clock.now() }, isOpen);
  }

  /** Ends Continue, so that the password is asked for. */
  lock() {
    return this.update({ usedAt: null });
  }

  /** For when the password has been checked against the cached session. */
  unlock(token: string) {
    return this.update({ usedAt: this.device.clock.now() }, hasToken(token));
  }

  revoke(revokedFor: RevokeReason) {
    const isRefusedToken = hasToken(this.cachedSession?.token);
    this.generation += 1;
    return this.update(
      { secrets: null, revokedFor },
      // A 401 says nothing of a newer token, nor of why an earlier one was erased.
      (it) => revokedFor !== 'expired' || (isRefusedToken(it) && !it.revokedFor)
    );
  }

  /** Changes the last user's session, and never that of someone who came since. */
  private update(
    change: Partial<StoredSession>,
    appliesTo: (stored: StoredSession) => boolean = () => true
  ) {
    const userId = this.lastUser?.id;
    return this.edit((stored) =>
      stored && stored.user.id === userId && appliesTo(stored)
        ? { ...stored, ...change }
        : stored
    );
  }

  private edit(edit: SessionEdit) {
    return this.storage.edit(edit).catch(this.device.crashLog.reportError);
  }
}
