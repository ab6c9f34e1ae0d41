import type { SignInResult, User } from '@psf/core';

import type { Device } from '@/lib/device';

import type { SkipBlocker } from './authState';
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
  private revokeCount = 0;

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
    const { cachedSession: cached } = this;
    if (!cached) return 'noSession';
    if (cached.user.email !== email) return 'otherEmail';
    return (await typed).hash === cached.verifier.hash ? null : 'wrongPassword';
  }

  /**
   * Another user's secrets are erased at once. This user's are stored when the
   * slow hash is ready.
   */
  async remember({ user, token }: SignInResult, hashing: Promise<Verifier>) {
    const { current } = this.storage;
    const secrets = current?.user.id === user.id ? current.secrets : null;
    const session = { user, secrets, usedAt: this.device.clock.now() };
    const { revokeCount } = this;
    const [verifier] = await Promise.all([hashing, this.save(session)]);
    // Signing out, or a 401, while the hash was made must not be undone.
    if (revokeCount !== this.revokeCount || this.lastUser !== user) return;
    await this.update({ secrets: { token, verifier } });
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

  revoke() {
    this.revokeCount += 1;
    return this.update({ secrets: null });
  }

  private async update(change: Partial<StoredSession>) {
    const { current } = this.storage;
    if (current) await this.save({ ...current, ...change });
  }

  private save(session: StoredSession) {
    return this.storage.save(session).catch(this.device.crashLog.reportError);
  }
}
