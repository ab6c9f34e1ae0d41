import type { PasswordChange, User } from '@psf/core';

import { ApiError } from '@/lib/api/apiError';
import { createApi } from '@/lib/api/createApi';
import type { Api } from '@/lib/api/types';
import type { Device } from '@/lib/device';
import { RestoreCheck } from '@/lib/outbox/restoreCheck';
import { Uploader } from '@/lib/outbox/uploader';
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
  user: User;
  token: string;
  hasEnded = false;
  private readonly device: Device;
  private readonly onUnauthorized: (error: ApiError) => void;
  private isChangingPassword = false;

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
      onContact: (time) => userStore.recordContact(time),
      wrapCall: (call) => this.guardCall(call),
    });
    const { queue } = userStore;
    this.uploader = new Uploader(device, this.api, queue, () => {});
    const restoreCheck = new RestoreCheck(
      this.api,
      queue,
      () => void this.uploader.run()
    );
    this.synchronizer = new Synchronizer(device, this.api, userStore, {
      sendAll: (onProgress) => this.uploader.sendAll(onProgress),
      beginCheck: restoreCheck.begin,
      syncedIds: () => queue.syncedIds(),
      prune: (ids, jobIds) => queue.prune(ids, jobIds),
    });
  }

  end() {
    if (this.hasEnded) return;
    this.hasEnded = true;
    this.uploader.stop();
    this.userStore.clearFetchedQueries();
  }

  /** A new password ends the old token, and the reply brings another. */
  async changePassword(change: PasswordChange) {
    await this.guardCall(async () => {
      this.isChangingPassword = true;
      try {
        const api = apiForToken(this.device, this.token);
        this.token = (await api.changePassword(change)).token;
      } finally {
        this.isChangingPassword = false;
      }
    });
    void this.uploader.restart();
  }

  /** Drops a reply that comes after the session has ended, and acts on a 401. */
  private async guardCall<Value>(call: () => Promise<Value>) {
    const { token } = this;
    this.throwIfEnded();
    const [result] = await Promise.allSettled([call()]);
    this.throwIfEnded();
    if (result.status === 'fulfilled') {
      void this.uploader.backendAnswered();
      return result.value;
    }

    const error: unknown = result.reason;
    if (error instanceof ApiError && error.kind === 'unauthorized') {
      // A call that crossed a change of password carried the old token.
      if (this.isChangingPassword || token !== this.token) {
        throw new ApiError('unavailable');
      }
      this.onUnauthorized(error);
    }
    throw error;
  }

  private throwIfEnded() {
    if (this.hasEnded) throw new ApiError('unauthorized');
  }
}
