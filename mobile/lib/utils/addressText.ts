import { t } from 'i18next';

import { type AddressKind, zoneGroupOf } from '@psf/core';

export const addressKindText = (kind: AddressKind) =>
  t(`fields.addressKind.${kind}`);

export function zoneLabel(timeZone: string) {
  const group = zoneGroupOf(timeZone);
  return group ? t(`office.zone.name.${group}`) : timeZone;
}
