import type { CrashLog } from './types';

/** For the web, tests, and builds with no Firebase files. */
export const silentCrashLog: CrashLog = {
  identify() {},
  reportError() {},
  reportUploadFailure() {},
};
