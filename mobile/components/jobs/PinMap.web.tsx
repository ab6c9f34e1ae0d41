import type { PinMap as PhoneMap } from './PinMap';

/** A browser gets the pin as text only. */
export const PinMap: typeof PhoneMap = () => null;
