import type { Tabs } from './types';

/** A phone runs one copy of an app. */
export const tabs: Tabs | undefined = undefined;
