import type { ScheduleInBackground } from '@/lib/services/types';

/** A hidden tab goes on sending by itself, and a closed one cannot. */
export const scheduleInBackground: ScheduleInBackground = () => {};
