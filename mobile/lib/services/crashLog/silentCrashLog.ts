import type { CrashLog } from '@/lib/services/types';

/** For the web, tests, and builds with no Firebase files. */
export const silentCrashLog: CrashLog = {
  identify() {},
  reportError() {},
  reportUploadFailure() {},
};
