import { hasLowAccuracy } from '@psf/core';

import type { AttemptState } from './attemptController';

export type GpsStatus =
  | 'searching'
  | 'none'
  | 'refreshing'
  | 'improving'
  | 'poor'
  | 'good'
  | 'recorded';

export function gpsStatusOf(state: AttemptState): GpsStatus {
  const { gps, draft, plan } = state;
  if (state.isEdit) return 'recorded';
  if (!draft.fix) return gps.isWaitOver ? 'none' : 'searching';
  if (gps.mode === 'refreshing') return 'refreshing';
  if (hasLowAccuracy(draft, plan)) return gps.isWaitOver ? 'poor' : 'improving';
  return gps.mode === 'held' ? 'recorded' : 'good';
}
