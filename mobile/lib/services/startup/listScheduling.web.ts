import { InteractionManager } from 'react-native';

/**
 * Has lists draw their next rows on a timer. By default they wait for an idle
 * callback, which Chromium can hold back after a scroll, so a list ends early.
 */
export const scheduleListsOnTimer = () => InteractionManager.setDeadline(16);
