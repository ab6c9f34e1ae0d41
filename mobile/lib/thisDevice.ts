import { createHttpTransport } from './api/httpTransport';
import { hashPassword } from './auth/hashPassword';
import type { Device } from './device';
import { appActivity } from './services/appActivity/appActivity';
import { systemClock } from './services/clock/systemClock';
import { apiUrl } from './services/config/apiUrl';
import { crashLog } from './services/crashLog/crashLog';
import { fileStore } from './services/files/fileStore';
import { randomId } from './services/ids/randomId';
import { keyValue } from './services/keyValue/keyValue';
import { connectivity } from './services/network/connectivity';
import { secretStore } from './services/secrets/secretStore';
import { tabs } from './services/tabs/tabs';

/** The services of the phone or browser that the app is running on. */
export const thisDevice: Device = {
  clock: systemClock,
  keyValue,
  files: fileStore,
  secrets: secretStore,
  connectivity,
  appActivity,
  crashLog,
  transport: createHttpTransport(apiUrl),
  tabs,
  randomId,
  hashPassword,
};
