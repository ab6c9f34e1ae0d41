import type { SignInResult, User } from '@psf/core';

import type { Device } from '@/lib/outbox/types';

import type { SkipBlocker } from './authState';
import {
  type CachedSession,
  SessionStorage,
  type Verifier,
} from './sessionStorage';

const CONTINUE_WITHIN_MS = 12 * 60 * 60_000;

/**
 * Decides who may come in on the cached session. Its writes never reject: one
 * that fails loses no work, and must lock nobody out.
 */
export class OfflineCredentials {
  private readonly device: Device;
  private readonly vault: SessionStorage;
  private revocations = 0;

  constructor(device: Device) {
    this.device = device;
    this.vault = new SessionStorage(device.keyValue, device.secrets);
  }

  load() {
    return this.vault.load().catch(this.device.crashLog.reportError);
  }

  get lastUser() {
    return this.vault.cached?.user ?? null;
  }

  /** The cached token and user, with the verifier of their password. */
  get pass() {
    const { user, keys } = this.vault.cached ?? {};
    return user && keys ? { user, ...keys } : null;
  }

  /** The same, only while Continue is allowed. */
  get recentPass() {
    const usedAt = this.vault.cached?.usedAt ?? -Infinity;
    const age = Math.abs(this.device.clock.now() - usedAt);
    return age < CONTINUE_WITHIN_MS ? this.pass : null;
  }

  /** With the stored salt, one slow hash both checks and renews a verifier. */
  async verifierOf(email: string, password: string): Promise<Verifier> {
    const { pass, device } = this;
    const salt =
      pass?.user.email === email ? pass.verifier.salt : device.randomId();
    return { salt, hash: await device.stretch(password, salt) };
  }

  async skipBlocker(
    email: string,
    typed: Promise<Verifier>
  ): Promise<SkipBlocker | null> {
    const { pass } = this;
    if (!pass) return 'noSession';
    if (pass.user.email !== email) return 'otherEmail';
    return (await typed).hash === pass.verifier.hash ? null : 'wrongPassword';
  }

  /** The last user's pass goes at once, and the new one follows its hash. */
  async admit({ user, token }: SignInResult, proof: Promise<Verifier>) {
    const isReturning = this.lastUser?.id === user.id;
    const keys = isReturning ? (this.vault.cached?.keys ?? null) : null;
    const admitted = { user, keys, usedAt: this.device.clock.now() };
    const { revocations } = this;
    const [verifier] = await Promise.all([proof, this.keep(admitted)]);
    // Signing out, or a 401, while the hash was made must not be undone.
    if (revocations !== this.revocations || this.lastUser !== user) return;
    await this.amend({ keys: { token, verifier } });
  }

  rename(user: User) {
    return this.amend({ user });
  }

  markUsed() {
    return this.amend({ usedAt: this.device.clock.now() });
  }

  /** Ends Continue, so that the password is asked for. */
  lock() {
    return this.amend({ usedAt: null });
  }

  revoke() {
    this.revocations += 1;
    return this.amend({ keys: null });
  }

  private async amend(change: Partial<CachedSession>) {
    const { cached } = this.vault;
    if (cached) await this.keep({ ...cached, ...change });
  }

  private keep(session: CachedSession) {
    return this.vault.keep(session).catch(this.device.crashLog.reportError);
  }
}
