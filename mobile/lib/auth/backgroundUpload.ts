import type { Device } from '@/lib/device';
import { Session } from '@/lib/session/session';
import type { UserStore } from '@/lib/session/userStore';

import type { AuthController } from './authController';

/**
 * Sends the outbox with no screen open. The system may have launched the app
 * just for this, so with nobody signed in it uses the stored token.
 */
export async function sendInBackground(
  device: Device,
  auth: AuthController,
  userStoreOf: (userId: string) => UserStore
) {
  const stored = auth.storedSignIn;
  const userStore = stored && userStoreOf(stored.user.id);
  const isLoaded = await userStore?.tryLoad();
  if (auth.activeSession) return auth.activeSession.uploader.restart();
  if (!userStore || !isLoaded || auth.storedSignIn?.token !== stored.token) {
    return;
  }

  const session: Session = new Session(device, userStore, stored, () =>
    session.end()
  );
  // One uploader at a time: a user who signs in takes the outbox over.
  const unsubscribe = auth.session.subscribe(() => session.end());
  await session.uploader.restart();
  unsubscribe();
  session.end();
}
