export type LocationAccess = 'granted' | 'approximate' | 'denied' | 'off';

/** A position that the device has just measured. */
export interface Reading {
  lat: number;
  lon: number;
  accuracyM: number | null;
  isMocked: boolean;
}

export interface LocationWatcher {
  /** Whether the system's permission prompt may appear. */
  shouldAsk: boolean;
  /** Called once any prompt is answered, and whenever access may have changed. */
  onAccess(access: LocationAccess): void;
  onReading(reading: Reading): void;
}

/** Watches until the returned function is called. It may never report. */
export type WatchLocation = (watcher: LocationWatcher) => () => void;

/** A position, or why there is none. */
export interface OneReading {
  position: Pick<Reading, 'lat' | 'lon'> | null;
  problem?: 'denied' | 'off' | 'noFix';
}
