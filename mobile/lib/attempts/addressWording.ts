import { t } from 'i18next';

import { type Draft, type Fix, distanceIfKnown } from '@psf/core';

import { addressKindText } from '@/lib/utils/addressText';

import type { ListedAddress } from './addressProposal';
import { isAskingAddress, isTypingAddress } from './addressState';
import type { AttemptState } from './attemptController';
import { distanceText } from './wording';

const joined = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

/** The line under the screen's title. It names no address that is not settled. */
export const formSubtitle = ({ basis, addressSource }: Draft) =>
  joined(
    basis.recipientName,
    addressSource === 'typed'
      ? t('attempts.address.elsewhere')
      : addressSource !== 'unsure' && basis.addressLine
  );

/** "Work · 40 m from the address". */
export function listedAddressDetail(address: ListedAddress, fix: Fix | null) {
  const metres = fix && distanceIfKnown(fix, address);
  return joined(
    address.addressKind && addressKindText(address.addressKind),
    metres !== null && distanceText(metres, address.pinSource)
  );
}

export function addressTitle({ address: { basis, source } }: AttemptState) {
  if (source === 'unsure') return t('attempts.address.which');
  return isTypingAddress(source)
    ? t('attempts.address.elsewhere')
    : basis.addressLine;
}

/** How the form came to its address, or why it could not. */
export function addressDetail(state: AttemptState) {
  const { basis, source, doubt, isFarFromAll } = state.address;
  if (doubt) {
    return isAskingAddress(state)
      ? t(
          `attempts.address.doubt.${isFarFromAll && doubt === 'equallyNear' ? 'far' : doubt}`
        )
      : t('attempts.address.waiting');
  }
  if (isTypingAddress(source)) {
    return t('attempts.address.typeBelow');
  }
  const kind = basis.addressKind && addressKindText(basis.addressKind);
  return source === 'nearest' || source === 'chosen'
    ? joined(kind ?? basis.city, t(`attempts.address.${source}`))
    : joined(kind, basis.city);
}
