import type * as Office from './OfficeNavigator';

/** A phone's bundle holds the office's code, and evaluates it only now. */
export const loadOffice = async () =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  require('./OfficeNavigator') as typeof Office;

/** Set where a fresh start can mend a load that failed. */
export const reloadApp: (() => void) | undefined = undefined;
