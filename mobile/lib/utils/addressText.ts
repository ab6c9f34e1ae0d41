import { t } from 'i18next';

import type { Address, AddressKind } from '@psf/core';

export const addressText = ({
  addressLine,
  city,
  state = '',
  postcode = '',
}: Partial<Address>) =>
  [addressLine, city, `${state} ${postcode}`.trim()].filter(Boolean).join(', ');

export const addressKindText = (kind: AddressKind) =>
  t(`fields.addressKind.${kind}`);
