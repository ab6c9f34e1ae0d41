import { buildSettings } from '@/lib/services/config/buildSettings';
import type { CrashLog } from '@/lib/services/types';

import type * as Firebase from './firebaseCrashLog';
import { silentCrashLog } from './silentCrashLog';

// Loaded only when it was linked, since importing it reaches for native code.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const loadFirebase = () => require('./firebaseCrashLog') as typeof Firebase;

export const crashLog: CrashLog = buildSettings.hasFirebase
  ? loadFirebase().startFirebaseCrashLog()
  : silentCrashLog;
