// Finds each of a job's addresses in the form, as it was opened, and as it is stored.
import { t } from 'i18next';

import { addressText, parseCoordinates, sameAddress } from '@psf/core';

import { addressKindText, zoneLabel } from '@/lib/utils/addressText';

import type { AddressValues } from '../addressForm';
import { addressOf } from '../jobPin';
import { type Versions, tidyKey } from './merge';

/** One address. A version is missing where it was not added yet, or was removed. */
export type AddressVersions = Partial<Versions<AddressValues>>;

/** An address with its county, pin and zone, which only make sense together. */
function placeOf(values: AddressValues) {
  const typed = parseCoordinates(values.coordinates);
  return tidyKey({
    ...addressOf(values),
    postcode: values.postcode.replace(/\D/g, ''),
    county: values.county,
    pin: typed.ok ? typed.point : values.coordinates,
    timeZone: values.timeZone,
  });
}

export const hasSamePlace = (a: AddressValues, b: AddressValues) =>
  placeOf(a) === placeOf(b);

export const isSame = (a?: AddressValues, b?: AddressValues) =>
  a && b
    ? hasSamePlace(a, b) &&
      a.addressKind === b.addressKind &&
      a.isRuledOut === b.isRuledOut
    : a === b;

type Match = (ours: AddressVersions, other: AddressValues) => boolean;

// The words come first, because an address that is made the main one loses its id.
const WAYS_TO_MATCH: Match[] = [
  ({ mine }, other) => !!mine && sameAddress(mine, other),
  ({ opened }, other) => !!opened && sameAddress(opened, other),
  ({ mine, opened }, other) => (mine ?? opened)?.addressId === other.addressId,
];

export function matchAddresses(lists: Versions<AddressValues[]>) {
  const inForm = lists.mine.map((mine) => ({
    mine,
    opened: lists.opened.find((it) => it.addressId === mine.addressId),
  }));
  const removed = lists.opened
    .filter((opened) => inForm.every((it) => it.opened !== opened))
    .map((opened) => ({ opened }));
  const known: AddressVersions[] = [...inForm, ...removed];
  const isFree = (other: AddressValues) =>
    known.every((it) => it.theirs !== other);
  for (const isMatch of WAYS_TO_MATCH) {
    for (const ours of known) {
      ours.theirs ??= lists.theirs.find(
        (other) => isFree(other) && isMatch(ours, other)
      );
    }
  }
  const added = lists.theirs.filter(isFree).map((theirs) => ({ theirs }));
  return [...known, ...added] as AddressVersions[];
}

/** All that a choice between two versions decides. */
export function wholeAddressText(address?: AddressValues) {
  if (!address) return t('merging.removed');
  const { county, addressKind, isRuledOut, coordinates, timeZone } = address;
  const details = [
    county,
    addressKindText(addressKind),
    isRuledOut && t('jobs.label.isRuledOut'),
    coordinates.trim()
      ? t('merging.pinAt', { coordinates })
      : t('merging.pinFromAddress'),
    timeZone && zoneLabel(timeZone),
  ];
  return `${addressText(address)}\n${details.filter(Boolean).join(' · ')}`;
}
