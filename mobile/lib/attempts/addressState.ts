import type { Basis, Draft } from '@psf/core';

import type { Doubt, ListedAddress } from './addressProposal';
import type { GpsState } from './gpsTracker';

export interface AddressState {
  basis: Basis;
  source: Draft['addressSource'];
  /** Why the server must choose. */
  doubt: Doubt | null;
  listed: ListedAddress[];
  /** The job has more than one, counting those that unsent attempts add. */
  hasSeveral: boolean;
  isRuledOut: boolean;
  isFarFromAll: boolean;
  /** The address that the fix is at, when that is not the attempt's. */
  atFix: ListedAddress | null;
  /** The fix moved there after the address was settled, so Save asks again. */
  isContradicted: boolean;
}

export const isTypingAddress = (source: Draft['addressSource']) =>
  source === 'typed' || source === 'recognized';

/** Until the form hears of its job. */
export const storedAddressState = ({
  basis,
  addressSource: source,
}: Draft): AddressState => ({
  basis,
  source,
  doubt: source === 'unsure' ? 'noFix' : null,
  listed: [],
  hasSeveral: false,
  isRuledOut: false,
  isFarFromAll: false,
  atFix: null,
  isContradicted: false,
});

/** A fix that is still on its way will probably settle it, so it is no question yet. */
export const isAskingAddress = ({
  address: { doubt },
  gps,
}: {
  address: AddressState;
  gps: GpsState;
}) => doubt !== null && (doubt !== 'noFix' || gps.isWaitOver);
