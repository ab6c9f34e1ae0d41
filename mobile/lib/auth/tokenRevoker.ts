import { Mutex } from 'async-mutex';

import { LIMITS } from '@psf/core';

import { hashToken } from '@/lib/api/hashToken';
import type { Device } from '@/lib/device';
import { apiForToken } from '@/lib/session/session';
import { droppedTokenKey } from '@/lib/storage/storageNames';
import { StoredFormat } from '@/lib/storage/storedFormat';
import { StoredMap } from '@/lib/storage/storedMap';

const FIRST_RETRY_MS = 15_000;
const LONGEST_RETRY_MS = 15 * 60_000;

/** When the token was dropped, in epoch milliseconds. */
const format = new StoredFormat<number>({ migrations: [] });

/**
 * Ends at the backend the tokens that this phone has dropped. It keeps only each
 * one's SHA-256, which can end a session and cannot start one. Nothing rejects.
 */
export class TokenRevoker {
  private readonly device: Device;
  private readonly dropped: StoredMap<number>;
  /** Those that a sign-in under way is about to end. */
  private readonly replaced = new Set<string>();
  private readonly mutex = new Mutex();
  private retryMs = FIRST_RETRY_MS;
  private cancelRetry: (() => void) | undefined;

  constructor(device: Device) {
    this.device = device;
    this.dropped = new StoredMap(device.keyValue, droppedTokenKey, format);
  }

  async start() {
    await this.dropped.load().catch(this.device.crashLog.reportError);
    await this.send();
  }

  /** Resolves once the token is noted for the next `send`. */
  add(token: string) {
    const { clock, crashLog } = this.device;
    return this.dropped
      .set(hashToken(token), clock.now())
      .catch(crashLog.reportError);
  }

  /**
   * The backend ends a replaced token when the new one is first used, so it takes
   * a request of its own only if `wasNewTokenUsed` turns out false.
   */
  async addReplaced(token: string, wasNewTokenUsed: Promise<boolean>) {
    const hash = hashToken(token);
    this.replaced.add(hash);
    const [hasEnded] = await Promise.all([wasNewTokenUsed, this.add(token)]);
    this.replaced.delete(hash);
    await (hasEnded ? this.forget(hash) : this.send());
  }

  send() {
    return this.mutex.runExclusive(async () => {
      const { device } = this;
      this.cancelRetry?.();
      const hashes = [...this.dropped.values.keys()]
        .filter((hash) => !this.replaced.has(hash))
        .slice(0, LIMITS.idsPerRequest);
      if (hashes.length === 0 || device.connectivity.isOffline()) return;
      try {
        const ended = await apiForToken(device, null).revokeTokens(hashes);
        this.retryMs = FIRST_RETRY_MS;
        for (const hash of ended) await this.forget(hash);
      } catch {
        // No event tells that a portal was passed, or that the backend is back.
        this.cancelRetry = device.clock.after(
          this.retryMs,
          () => void this.send()
        );
        this.retryMs = Math.min(2 * this.retryMs, LONGEST_RETRY_MS);
      }
    });
  }

  private forget(hash: string) {
    return this.dropped.remove(hash).catch(this.device.crashLog.reportError);
  }
}
