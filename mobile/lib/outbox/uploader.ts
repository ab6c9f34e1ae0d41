import { ApiError } from '@/lib/api/apiError';
import type { Api } from '@/lib/api/types';
import type { UploadFailureReport } from '@/lib/services/types';

import type { AttemptQueue } from './attemptQueue';
import type { UnsentRecord } from './records';
import { Delivery } from './sendAttempt';
import type { Device } from './types';

/** Sends whatever is due, one attempt at a time, for as long as a session lasts. */
export class Uploader {
  private readonly device: Device;
  private readonly api: Api;
  private readonly queue: AttemptQueue;
  private readonly unsubscribes: (() => void)[];
  private draining: Promise<void> | null = null;
  private restarts = 0;
  private isStopped = false;

  constructor(device: Device, api: Api, queue: AttemptQueue) {
    this.device = device;
    this.api = api;
    this.queue = queue;
    const { connectivity } = device;
    this.unsubscribes = [
      queue.view.subscribe(() => this.wake()),
      connectivity.onChange(() => {
        if (!connectivity.isOffline()) void this.restart();
      }),
    ];
  }

  /** Tries everything that was not rejected. Resolves when nothing is due. */
  async restart() {
    this.restarts += 1;
    this.queue.retries.reset();
    while (this.draining) await this.draining;
  }

  stop() {
    this.isStopped = true;
    for (const unsubscribe of this.unsubscribes) unsubscribe();
    this.queue.markUploading(null);
    this.queue.retries.reset();
  }

  private sendable() {
    const isHeld = this.isStopped || this.device.connectivity.isOffline();
    return isHeld ? [] : this.queue.due();
  }

  private wake() {
    if (this.draining || this.sendable().length === 0) return;
    this.draining = this.drain().finally(() => {
      this.draining = null;
      this.wake();
    });
  }

  private async drain() {
    // Asking first keeps an attempt editable while the backend is down, and
    // costs a long queue one timeout instead of one each.
    const check = { step: 'health', run: this.api.checkHealth } as const;
    if (!(await this.trying(this.sendable(), check))) return;
    for (let [next] = this.sendable(); next; [next] = this.sendable()) {
      const delivery = new Delivery(this.device, this.api, this.queue, next);
      this.queue.markUploading(next.id);
      const isSettled = await this.trying([next], delivery);
      if (!this.isStopped) this.queue.markUploading(null);
      if (!isSettled) return;
    }
  }

  /** Resolves to false, having scheduled the retries, if the work failed. */
  private async trying(
    records: UnsentRecord[],
    work: { step: UploadFailureReport['step']; run(): Promise<void> }
  ) {
    const { restarts } = this;
    try {
      await work.run();
      return true;
    } catch (error) {
      const { connectivity, crashLog } = this.device;
      // A try from before a reconnect says nothing of the new connection.
      const isExcused =
        this.isStopped ||
        connectivity.isOffline() ||
        restarts !== this.restarts;
      if (isExcused) return false;

      const isRemote = error instanceof ApiError;
      const cause = isRemote ? 'unavailable' : 'storage';
      const status = isRemote ? error.status : null;
      crashLog.reportUploadFailure({ step: work.step, cause, status });
      this.queue.retries.postpone(
        records.filter((it) => this.queue.stillAs(it)).map(({ id }) => id),
        { cause, message: null, photoId: null }
      );
      return false;
    }
  }
}
