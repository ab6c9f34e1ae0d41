import {
  getCrashlytics,
  recordError,
  setUserId,
} from '@react-native-firebase/crashlytics';

import type { CrashLog } from '@/lib/services/types';

import { redactError } from './redactError';

interface Hermes {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
}

/** Starts Crashlytics, with every way into it passing through `redactError`. */
export function startFirebaseCrashLog(): CrashLog {
  const crashlytics = getCrashlytics();
  const reportError = (error: unknown) =>
    recordError(crashlytics, redactError(error));

  // A development build sends no reports, and its red box needs the message.
  if (!__DEV__) {
    // Starting the library installed its handler, which sends errors as they are.
    const sendAndCrash = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      sendAndCrash(redactError(error), isFatal)
    );
    // The library watches only the polyfill's promises, which Hermes never uses.
    (HermesInternal as Hermes | null)?.enablePromiseRejectionTracker?.({
      allRejections: true,
      onUnhandled: (_id, reason) => reportError(reason),
    });
  }

  return {
    reportError,
    identify(userId) {
      setUserId(crashlytics, userId ?? '').catch(reportError);
    },
    reportUploadFailure({ step, cause, status }) {
      const word = /^[a-z]+$/i.test(cause) ? cause : 'other';
      const summary = `Upload failed: ${step}, ${word}, ${status ?? 'no reply'}`;
      // The third argument groups reports by this, not by their one stack.
      recordError(crashlytics, new Error(summary), summary);
    },
  };
}
