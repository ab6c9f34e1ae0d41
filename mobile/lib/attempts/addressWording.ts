import { t } from 'i18next';

import { type Draft, type Fix, distanceIfKnown } from '@psf/core';

import { addressKindText } from '@/lib/utils/addressText';

import type { ListedAddress } from './addressProposal';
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

/** A fix that is still on its way will probably settle it, so it is no warning yet. */
export const isWaitingForFix = ({ address, gps }: AttemptState) =>
  address.doubt === 'noFix' && !gps.isWaitOver;

export function addressTitle({ address: { basis, source } }: AttemptState) {
  if (source === 'unsure') return t('attempts.address.which');
  return source === 'typed' || source === 'recognized'
    ? t('attempts.address.elsewhere')
    : basis.addressLine;
}

/** How the form came to its address, or why it could not. */
export function addressDetail(state: AttemptState) {
  const { basis, source, doubt } = state.address;
  if (isWaitingForFix(state)) return t('attempts.address.waiting');
  if (doubt) return t(`attempts.address.doubt.${doubt}`);
  if (source === 'typed' || source === 'recognized') {
    return t('attempts.address.typeBelow');
  }
  const isExplained = source === 'nearest' || source === 'chosen';
  return joined(
    basis.addressKind && addressKindText(basis.addressKind),
    isExplained ? t(`attempts.address.${source}`) : basis.city
  );
}
