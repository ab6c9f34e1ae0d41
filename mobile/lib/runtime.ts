import { AppState } from 'react-native';

import { createHttpTransport } from './api/httpTransport';
import { AuthController } from './auth/authController';
import { hashPassword } from './auth/hashPassword';
import { systemClock } from './services/clock/systemClock';
import { apiUrl } from './services/config/apiUrl';
import { crashLog } from './services/crashLog/crashLog';
import { fileStore } from './services/files/fileStore';
import { randomId } from './services/ids/randomId';
import { keyValue } from './services/keyValue/keyValue';
import { connectivity } from './services/network/connectivity';
import { secretStore } from './services/secrets/secretStore';

/** The auth on this device's own services. An app makes only one. */
export function createRuntime() {
  const auth = new AuthController({
    clock: systemClock,
    keyValue,
    files: fileStore,
    secrets: secretStore,
    connectivity,
    crashLog,
    transport: createHttpTransport(apiUrl),
    randomId,
    stretch: hashPassword,
  });
  AppState.addEventListener('change', auth.noteActivity);
  return auth;
}
