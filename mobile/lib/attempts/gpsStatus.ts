import { distanceBetween, hasLowAccuracy, isSameSpot } from '@psf/core';

import type { AttemptState } from './attemptController';

export type GpsStatus =
  | 'searching'
  | 'none'
  | 'excused'
  | 'refreshing'
  | 'improving'
  | 'poor'
  | 'good'
  | 'recorded';

export function gpsStatusOf(state: AttemptState): GpsStatus {
  const { gps, draft, plan } = state;
  if (state.isEdit) return draft.fix ? 'recorded' : 'excused';
  if (!draft.fix) return gps.isWaitOver ? 'none' : 'searching';
  if (gps.mode === 'refreshing') return 'refreshing';
  if (hasLowAccuracy(draft, plan)) return gps.isWaitOver ? 'poor' : 'improving';
  return gps.mode === 'improving' ? 'good' : 'recorded';
}

/** How far the phone now is from the fix, unless it is at the same spot. */
export const movedSinceFix = ({
  draft: { fix },
  gps: { latest },
}: AttemptState) =>
  fix && latest && !isSameSpot(fix, latest)
    ? distanceBetween(fix, latest)
    : null;
