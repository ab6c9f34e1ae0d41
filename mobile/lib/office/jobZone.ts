import type { Address } from '@psf/core';

import { isSamePlace } from './jobPin';

/** The values of an address that decide its time zone. */
export interface ZoneValues extends Address {
  /** The office's choice. Blank leaves it to the pin. */
  timeZone: string;
  /** The choice was made in this form, rather than stored with the job. */
  isZonePicked: boolean;
}

/** A stored choice was made for the stored address, so it lapses with it. */
export const zoneToSave = (values: ZoneValues, stored?: Address) =>
  !stored || values.isZonePicked || isSamePlace(values, stored)
    ? values.timeZone
    : '';

export { zoneLabel } from '@/lib/utils/addressText';
