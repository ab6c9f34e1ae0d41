import { Mutex } from 'async-mutex';

import { AuthController } from './auth/authController';
import { sendInBackground } from './auth/backgroundUpload';
import type { Device } from './device';
import { UserStore } from './session/userStore';

/** Everything that works without a screen: sign-in, the outbox and downloads. */
export interface Runtime {
  device: Device;
  auth: AuthController;
  /** Resolves when the stored session has been read. */
  started: Promise<void>;
  /** Resolves when nothing more can be sent. It never rejects. */
  sendInBackground(): Promise<void>;
}

function createRuntime(device: Device): Runtime {
  const uploader = () => auth.activeSession?.uploader;

  const userStores = new Map<string, UserStore>();
  function userStoreOf(userId: string) {
    const userStore =
      userStores.get(userId) ??
      new UserStore(device, userId, () => void uploader()?.tryAll());
    userStores.set(userId, userStore);
    return userStore;
  }
  const auth: AuthController = new AuthController(device, userStoreOf);

  auth.state.subscribe(() => {
    if (auth.state.get().phase === 'ready')
      auth.activeSession?.refresher.start();
  });
  device.connectivity.onChange(() => {
    if (!device.connectivity.isOffline()) void uploader()?.restart();
  });
  device.appActivity.onChange((isActive) => {
    auth.recordActivity();
    if (isActive) void uploader()?.restart();
  });
  const started = auth.start();
  const backgroundTask = new Mutex();
  return {
    device,
    auth,
    started,
    sendInBackground: () =>
      backgroundTask.runExclusive(async () => {
        await started;
        await auth.reloadSession();
        await sendInBackground(device, auth, userStoreOf);
      }),
  };
}

const runtimes = new WeakMap<Device, Runtime>();

/**
 * The screens and a background task get the same runtime, whichever asks first,
 * because two outboxes over the same storage would overwrite each other.
 */
export function getRuntime(device: Device) {
  const runtime = runtimes.get(device) ?? createRuntime(device);
  runtimes.set(device, runtime);
  return runtime;
}
