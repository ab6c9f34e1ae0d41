import type { PasswordChange, User } from '@psf/core';

import { ApiError } from '@/lib/api/apiError';
import { createApi } from '@/lib/api/createApi';
import type { Api } from '@/lib/api/types';
import type { Device } from '@/lib/outbox/types';
import { Uploader } from '@/lib/outbox/uploader';
import { Synchronizer } from '@/lib/sync/synchronizer';

import type { UserStore } from './userStore';

/** The API for one token, with nothing watching it. */
export const apiWith = (device: Device, token: string | null) =>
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
  private readonly onRefused: (error: ApiError) => void;
  private isRenewing = false;

  constructor(
    device: Device,
    userStore: UserStore,
    { user, token }: { user: User; token: string },
    onRefused: (error: ApiError) => void
  ) {
    this.device = device;
    this.userStore = userStore;
    this.user = user;
    this.token = token;
    this.onRefused = onRefused;
    this.api = createApi(device.transport, {
      token: () => this.token,
      now: device.clock.now,
      supervise: (call) => this.supervise(call),
    });
    this.uploader = new Uploader(device, this.api, userStore.queue);
    this.synchronizer = new Synchronizer(
      device,
      this.api,
      userStore,
      this.uploader
    );
  }

  end() {
    this.hasEnded = true;
    this.uploader.stop();
    this.userStore.forgetFetches();
  }

  /** A new password ends the old token, and the reply brings another. */
  async changePassword(change: PasswordChange) {
    await this.supervise(async () => {
      this.isRenewing = true;
      try {
        const api = apiWith(this.device, this.token);
        this.token = (await api.changePassword(change)).token;
      } finally {
        this.isRenewing = false;
      }
    });
    void this.uploader.restart();
  }

  private async supervise<Value>(call: () => Promise<Value>) {
    const { token } = this;
    this.checkLive();
    const [result] = await Promise.allSettled([call()]);
    this.checkLive();
    if (result.status === 'fulfilled') return result.value;

    const error: unknown = result.reason;
    if (error instanceof ApiError && error.kind === 'unauthorized') {
      // A call that crossed a change of password carried the old token.
      if (this.isRenewing || token !== this.token) {
        throw new ApiError('unavailable');
      }
      this.uploader.stop();
      // An edit is no draft: leaving for Sign-in now would drop its changes.
      this.userStore.queue.afterEdits(() => {
        if (!this.hasEnded) this.onRefused(error);
      });
    }
    throw error;
  }

  private checkLive() {
    if (this.hasEnded) throw new ApiError('unauthorized');
  }
}
