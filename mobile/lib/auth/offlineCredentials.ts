import type { PasswordChange, SignInResult, User } from '@psf/core';

import type { Device } from '@/lib/device';

import type { RevokeReason, SkipBlocker } from './authState';
import {
  type SessionSecrets,
  SessionStorage,
  type StoredSession,
  type Verifier,
} from './sessionStorage';

const CONTINUE_WITHIN_MS = 12 * 60 * 60_000;

export type CachedSession = SessionSecrets & { user: User };

/**
 * Decides who may use the cached session. Its writes never reject: a failed
 * one loses no work, and must not lock anyone out.
 */
export class OfflineCredentials {
  private readonly device: Device;
  private readonly storage: SessionStorage;
  /** Rises whenever a session begins or is revoked. */
  private generation = 0;

  constructor(device: Device) {
    this.device = device;
    this.storage = new SessionStorage(device.keyValue, device.secrets);
  }

  load() {
    return this.storage.load().catch(this.device.crashLog.reportError);
  }

  get lastUser() {
    return this.storage.current?.user ?? null;
  }

  get cachedSession(): CachedSession | null {
    const { user, secrets } = this.storage.current ?? {};
    return user && secrets ? { user, ...secrets } : null;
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
    const { current } = this.storage;
    const own = current?.user.id === user.id ? current.secrets : null;
    this.generation += 1;
    const { generation } = this;
    const [verifier] = await Promise.all([
      hashing,
      this.save({
        user,
        secrets: own && own.token !== token ? { ...own, token } : own,
        usedAt: this.device.clock.now(),
        revokedFor: null,
      }),
    ]);
    // Signing out, or a 401, while the hash was made must not be undone.
    if (generation !== this.generation) return;
    await this.update({ secrets: { token, verifier, nextVerifier: null } });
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
    const secrets = this.storage.current?.secrets;
    if (secrets) await this.update({ secrets: { ...secrets, ...change } });
  }

  updateUser(user: User) {
    return this.update({ user });
  }

  markUsed() {
    return this.update({ usedAt: this.device.clock.now() });
  }

  /** Ends Continue, so that the password is asked for. */
  lock() {
    return this.update({ usedAt: null });
  }

  revoke(revokedFor: RevokeReason) {
    this.generation += 1;
    return this.update({ secrets: null, revokedFor });
  }

  private async update(change: Partial<StoredSession>) {
    const { current } = this.storage;
    if (current) await this.save({ ...current, ...change });
  }

  private save(session: StoredSession) {
    return this.storage.save(session).catch(this.device.crashLog.reportError);
  }
}
