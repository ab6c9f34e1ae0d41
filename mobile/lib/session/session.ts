import type { AmendmentInput, User } from '@psf/core';

import { ApiError } from '@/lib/api/apiError';
import { type Api, createApi } from '@/lib/api/createApi';
import type { Device } from '@/lib/device';
import { RestoreCheck } from '@/lib/outbox/restoreCheck';
import { Uploader } from '@/lib/outbox/uploader';
import { JobRefresher } from '@/lib/sync/jobRefresher';
import { Synchronizer } from '@/lib/sync/synchronizer';

import type { UserStore } from './userStore';

/** The API outside a session, where a 401 signs nobody out. */
export const apiForToken = (device: Device, token: string | null) =>
  createApi(device.transport, { token: () => token, now: device.clock.now });

/** One user's time between signing in and leaving. */
export class Session {
  readonly userStore: UserStore;
  readonly api: Api;
  readonly uploader: Uploader;
  readonly synchronizer: Synchronizer;
  readonly refresher: JobRefresher;
  user: User;
  token: string;
  hasEnded = false;
  /** Set while a change of password may have ended the token. It is tried on a 401. */
  recoverToken: (() => Promise<void>) | null = null;
  /** In a browser, awaited on a 401: another tab may have replaced the token. */
  awaitOtherTabs: (() => Promise<void>) | null = null;
  private readonly device: Device;
  private readonly onUnauthorized: (error: ApiError) => void;

  constructor(
    device: Device,
    userStore: UserStore,
    { user, token }: { user: User; token: string },
    onUnauthorized: (error: ApiError) => void
  ) {
    this.device = device;
    this.userStore = userStore;
    this.user = user;
    this.token = token;
    this.onUnauthorized = onUnauthorized;
    this.api = createApi(device.transport, {
      token: () => this.token,
      now: device.clock.now,
      isOffline: () => device.connectivity.isOffline(),
      onContact: (time) => userStore.recordContact(time),
      wrapCall: (call) => this.guardCall(call),
    });
    const { queue } = userStore;
    this.refresher = new JobRefresher(device, () =>
      this.synchronizer.refreshJobs()
    );
    this.uploader = new Uploader(
      device,
      this.api,
      queue,
      this.refresher.request
    );
    const restoreCheck = new RestoreCheck(
      this.api,
      queue,
      () => void this.uploader.run()
    );
    this.synchronizer = new Synchronizer(device, this.api, userStore, {
      sendAll: (onProgress) => {
        if (userStore.isReadOnly.get()) device.tabs?.tell('sync');
        return this.uploader.sendAll(onProgress);
      },
      beginRestoreCheck: restoreCheck.begin,
      syncedIds: () => queue.syncedIds(),
      receipts: () => queue.receipts(),
      prune: (ids, jobIds) => userStore.pruneSent(ids, jobIds),
    });
  }

  /** Rejects only if the call does. What the phone holds then follows the reply. */
  async amendAttempt(id: string, amendment: AmendmentInput) {
    try {
      const receipt = await this.api.amendAttempt(id, amendment);
      this.userStore.showAmended(receipt);
      await Promise.all([
        this.synchronizer.keepAmended(receipt),
        this.userStore.queue.keepAmended(receipt),
      ]).catch(this.device.crashLog.reportError);
      return receipt;
    } finally {
      // A move changes a second job, and a call that failed may have gone through.
      void this.synchronizer.refreshJobs();
    }
  }

  end() {
    if (this.hasEnded) return;
    this.hasEnded = true;
    this.uploader.stop();
    this.refresher.stop();
    this.userStore.clearFetchedQueries();
  }

  /** Drops a reply that comes after the session has ended, and acts on a 401. */
  private async guardCall<Value>(call: () => Promise<Value>): Promise<Value> {
    const { token } = this;
    this.throwIfEnded();
    const [result] = await Promise.allSettled([call()]);
    this.throwIfEnded();
    if (result.status === 'fulfilled') {
      void this.uploader.backendAnswered({
        isUnchanged: result.value === null,
      });
      return result.value;
    }

    const error: unknown = result.reason;
    if (error instanceof ApiError && error.kind === 'unauthorized') {
      await this.recoverToken?.();
      await this.awaitOtherTabs?.();
      // A call that crossed a change of password carried the old token.
      if (token !== this.token) return this.guardCall(call);
      this.throwIfEnded();
      this.onUnauthorized(error);
    }
    throw error;
  }

  private throwIfEnded() {
    if (this.hasEnded) throw new ApiError('unauthorized');
  }
}
