import { t } from 'i18next';

import type { AddressKind } from '@psf/core';

export const addressKindText = (kind: AddressKind) =>
  t(`fields.addressKind.${kind}`);
