import { useEffect, useState } from 'react';

import { useObservable } from '@/lib/hooks/useObservable';
import { type Runtime, getRuntime } from '@/lib/runtime';
import { crashLog } from '@/lib/services/crashLog/crashLog';
import { scheduleListsOnTimer } from '@/lib/services/startup/listScheduling';
import { installOfflineShell } from '@/lib/services/startup/offlineShell';
import { Observable } from '@/lib/storage/observable';
import { thisDevice } from '@/lib/thisDevice';

const NOT_WAITING = new Observable(false);

let launching: Promise<Runtime> | undefined;

async function launch(onOtherTab: () => void) {
  installOfflineShell();
  scheduleListsOnTimer();
  await thisDevice.tabs?.join(onOtherTab);
  const runtime = getRuntime(thisDevice);
  await runtime.started;
  return runtime;
}

/** The runtime, or why there is none to show. Undefined while it starts. */
export function useLaunch() {
  const [state, setState] = useState<Runtime | 'otherTab' | 'failed'>();
  useEffect(() => {
    // Android can mount the app again in a process that is still running.
    launching ??= launch(() => setState('otherTab'));
    launching.then(setState, (error) => {
      crashLog.reportError(error);
      setState('failed');
    });
  }, []);
  const mustWait = useObservable(
    typeof state === 'object' ? state.auth.ownership.mustWait : NOT_WAITING
  );
  return mustWait ? 'otherTab' : state;
}
