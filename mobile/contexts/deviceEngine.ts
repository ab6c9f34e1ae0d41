import { AppState } from 'react-native';

import { createHttpTransport } from '@/lib/api/httpTransport';
import { apiUrl } from '@/lib/services/apiUrl';
import { connectivity } from '@/lib/services/connectivity';
import { crashLog } from '@/lib/services/crashLog';
import { fileStore } from '@/lib/services/fileStore';
import { randomId } from '@/lib/services/randomId';
import { secretStore } from '@/lib/services/secretStore';
import { keyValue } from '@/lib/storage/keyValue';
import { Engine } from '@/lib/sync/engine';
import { stretchPassword } from '@/lib/sync/stretchPassword';
import { systemClock } from '@/lib/sync/systemClock';

/** The engine on this device's own services. An app makes only one. */
export function createDeviceEngine() {
  const engine = new Engine({
    clock: systemClock,
    keyValue,
    files: fileStore,
    secrets: secretStore,
    connectivity,
    crashLog,
    transport: createHttpTransport(apiUrl),
    randomId,
    stretch: stretchPassword,
  });
  AppState.addEventListener('change', engine.noteActivity);
  return engine;
}
