import { AuthController } from './auth/authController';
import type { Device } from './device';
import { UserStore } from './session/userStore';

/** Everything that works without a screen: sign-in, the outbox and downloads. */
export interface Runtime {
  device: Device;
  auth: AuthController;
  /** Resolves when the stored session has been read. */
  started: Promise<void>;
}

function createRuntime(device: Device): Runtime {
  const uploader = () => auth.activeSession?.uploader;

  const userStores = new Map<string, UserStore>();
  function userStoreOf(userId: string) {
    const userStore =
      userStores.get(userId) ??
      new UserStore(device, userId, () => void uploader()?.run());
    userStores.set(userId, userStore);
    return userStore;
  }
  const auth: AuthController = new AuthController(device, userStoreOf);

  device.connectivity.onChange(() => {
    if (!device.connectivity.isOffline()) void uploader()?.restart();
  });
  device.appActivity.onChange((isActive) => {
    auth.recordActivity();
    if (isActive) void uploader()?.resume();
  });
  return { device, auth, started: auth.start() };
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
