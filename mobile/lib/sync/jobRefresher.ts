import { Mutex } from 'async-mutex';

import type { Device } from '@/lib/device';

const INTERVAL_MS = 60_000;

/** Unlocking a phone, for one, is both a foreground and a reconnect. */
export const GATHER_MS = 100;

/** Decides when one session's jobs are refreshed between its syncs. */
export class JobRefresher {
  private readonly device: Device;
  private readonly refreshJobs: () => Promise<void>;
  private readonly mutex = new Mutex();
  /** Null until it starts, and again once it stops. */
  private subscriptions: (() => void)[] | null = null;
  private cancelTimer: (() => void) | undefined;
  private isRequested = false;

  /** `refreshJobs` must not reject. */
  constructor(device: Device, refreshJobs: () => Promise<void>) {
    this.device = device;
    this.refreshJobs = refreshJobs;
  }

  start() {
    if (this.subscriptions) return;
    const { appActivity, connectivity } = this.device;
    this.subscriptions = [
      appActivity.onChange(this.request),
      connectivity.onChange(this.request),
    ];
    this.startInterval();
  }

  stop() {
    this.subscriptions?.forEach((unsubscribe) => unsubscribe());
    this.subscriptions = null;
    this.cancelTimer?.();
  }

  /**
   * Calls that come together share a refresh. One that comes during a refresh
   * causes one more, since the backend may already have answered.
   */
  request = () => {
    if (this.isRequested || !this.isAllowed()) return;
    this.isRequested = true;
    this.setTimer(GATHER_MS, () => void this.mutex.runExclusive(this.refresh));
  };

  private refresh = async () => {
    this.isRequested = false;
    if (!this.isAllowed()) return;
    this.startInterval();
    await this.refreshJobs();
  };

  private isAllowed() {
    const { appActivity, connectivity } = this.device;
    return (
      this.subscriptions !== null &&
      appActivity.isActive() &&
      !connectivity.isOffline()
    );
  }

  private startInterval() {
    this.setTimer(INTERVAL_MS - GATHER_MS, this.request);
  }

  private setTimer(ms: number, callback: () => void) {
    this.cancelTimer?.();
    this.cancelTimer = this.device.clock.after(ms, callback);
  }
}
