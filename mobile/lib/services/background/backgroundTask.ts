import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { crashLog } from '@/lib/services/crashLog/crashLog';
import { refreshNetworkState } from '@/lib/services/network/connectivity';
import type { ScheduleInBackground } from '@/lib/services/types';

/** The phone stores this name, and keeps it through an update of the app. */
const TASK_NAME = 'send-attempts';
/** The shortest that Android allows. The library's default is half a day or more. */
const INTERVAL_MINUTES = 15;

export const scheduleInBackground: ScheduleInBackground = (work) => {
  defineTask(TASK_NAME, async () => {
    // The app wakes believing whatever it last heard of the network.
    await refreshNetworkState();
    await work();
    return BackgroundTaskResult.Success;
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }).catch(
    crashLog.reportError
  );
};
