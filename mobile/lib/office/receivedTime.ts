// When the papers were received, as the coordinator's own clock reads it.
import { parseISO } from 'date-fns';
import { t } from 'i18next';

import { stampWithOffset } from '@psf/core';

import { toLocalTime, toTimestamp } from '@/lib/attempts/attemptTime';

/** The field's value while it is half filled in, which a browser reports as blank. */
export const INCOMPLETE_TIME = 'incomplete';

export const receivedValueOf = (stamp: string | null | undefined) =>
  stamp ? toLocalTime(stampWithOffset(parseISO(stamp))) : '';

/** The field shows no seconds, so an unchanged time is sent back as it was stored. */
export const receivedToSave = (value: string, stored: string | null = null) =>
  value === receivedValueOf(stored) ? stored : toTimestamp(value, undefined);

export function receivedError(value: string, stored?: string | null) {
  if (value === '' || value === receivedValueOf(stored)) return undefined;
  const stamp = receivedToSave(value);
  if (!stamp) return t('jobEditor.received.incomplete');
  return Date.parse(stamp) > Date.now()
    ? t('jobEditor.received.future')
    : undefined;
}
