import type * as phone from './deviceSettings';

/** A page cannot open its browser's settings. */
export const openDeviceSettings: typeof phone.openDeviceSettings = null;
