// Joins this form's addresses with those that someone else saved meanwhile.
import { parseCoordinates, sameAddress } from '@psf/core';

import type { AddressValues } from './addressForm';
import { type Merged, isEqual } from './forms';
import { addressOf } from './jobPin';
import { zoneToSave } from './jobZone';

/** An address with its county, pin and zone, which only make sense together. */
function placeOf(values: AddressValues) {
  const typed = parseCoordinates(values.coordinates);
  return {
    ...addressOf(values),
    postcode: values.postcode.replace(/\D/g, ''),
    county: values.county,
    pin: typed.ok ? typed.point : values.coordinates.trim(),
    timeZone: values.timeZone,
  };
}

const isSame = (a: AddressValues, b: AddressValues) =>
  isEqual(placeOf(a), placeOf(b)) &&
  a.addressKind === b.addressKind &&
  a.isRuledOut === b.isRuledOut;

const has = (list: AddressValues[], wanted: AddressValues) =>
  list.some((address) => isSame(address, wanted));

/** One address of this form, as it was opened and as it is stored now. */
interface Versions {
  mine: AddressValues;
  opened?: AddressValues;
  theirs?: AddressValues;
}

// The words come first, because an address that is made the main one loses its id.
const WAYS_TO_MATCH: ((ours: Versions, other: AddressValues) => boolean)[] = [
  ({ mine }, other) => sameAddress(mine, other),
  ({ opened }, other) => !!opened && sameAddress(opened, other),
  ({ mine }, other) => mine.addressId === other.addressId,
];

function matchVersions(
  openedList: AddressValues[],
  myList: AddressValues[],
  theirList: AddressValues[]
) {
  const matched = myList.map((typed): Versions => {
    const opened = openedList.find((it) => it.addressId === typed.addressId);
    // A zone that lapsed with my new address must not come back with theirs.
    return { opened, mine: { ...typed, timeZone: zoneToSave(typed, opened) } };
  });
  for (const isMatch of WAYS_TO_MATCH) {
    for (const ours of matched) {
      ours.theirs ??= theirList.find(
        (other) =>
          isMatch(ours, other) && matched.every((it) => it.theirs !== other)
      );
    }
  }
  return matched;
}

const isMyPlace = ({ mine, opened }: Versions) =>
  !opened ||
  !isEqual(placeOf(mine), placeOf(opened)) ||
  mine.isPinRenewed !== opened.isPinRenewed;

const isEdited = (ours: Versions) =>
  isMyPlace(ours) || !(ours.opened && isSame(ours.mine, ours.opened));

/** Null if they have put another place where I edited this one. Then both stay. */
function combine(ours: Versions, theirs: AddressValues): AddressValues | null {
  const { mine, opened } = ours;
  const { addressId } = theirs;
  if (!isEdited(ours)) return theirs;
  if (!sameAddress(mine, theirs)) {
    const isOldPlace = opened && sameAddress(opened, theirs);
    return isOldPlace ? { ...mine, addressId } : null;
  }
  const newest = <Field extends keyof AddressValues>(field: Field) =>
    (mine[field] === opened?.[field] ? theirs : mine)[field];
  return {
    ...(isMyPlace(ours) ? mine : theirs),
    addressId,
    addressKind: newest('addressKind'),
    isRuledOut: newest('isRuledOut'),
  };
}

const isSameMain = ([a]: AddressValues[], [b]: AddressValues[]) =>
  !!a && !!b && sameAddress(a, b);

/** Whether they added, changed, removed or promoted anything that I did not. */
const hasNews = (
  opened: AddressValues[],
  mine: AddressValues[],
  theirs: AddressValues[]
) =>
  theirs.some((it) => !has(opened, it) && !has(mine, it)) ||
  opened.some((it) => !has(theirs, it) && has(mine, it)) ||
  (!isSameMain(theirs, opened) && !isSameMain(theirs, mine));

/**
 * Each list has its main address first. No address that either side added or
 * changed is lost. The result has their ids, since it is saved over their job.
 */
export function mergeAddresses(
  opened: AddressValues[],
  mine: AddressValues[],
  theirs: AddressValues[],
  newId: () => string
): Merged<AddressValues[]> {
  const matched = matchVersions(opened, mine, theirs);
  const [openedMain, ...openedOthers] = opened;
  const [theirMain] = theirs;
  const isPromotedByMe = mine[0]?.addressId !== openedMain?.addressId;
  const isPromotedByThem = openedOthers.some((it) => isSameMain([it], theirs));

  const combined = new Map<AddressValues | undefined, AddressValues>();
  const onlyMine: AddressValues[] = [];
  const myResults = matched.map((ours, index) => {
    const both = ours.theirs && combine(ours, ours.theirs);
    if (both) {
      combined.set(ours.theirs, both);
      return both;
    }
    if (!isEdited(ours) && !(index === 0 && isPromotedByMe)) return undefined;
    const isIdTaken = theirs.some((it) => it.addressId === ours.mine.addressId);
    const kept = isIdTaken ? { ...ours.mine, addressId: newId() } : ours.mine;
    onlyMine.push(kept);
    return kept;
  });
  // What is left of theirs is what I removed, unless they added or changed it.
  const theirResults = theirs.map((it) => {
    const isNews = !has(opened, it) || (it === theirMain && isPromotedByThem);
    return combined.get(it) ?? (isNews ? it : undefined);
  });

  const isMainMine =
    isPromotedByMe || (!isSameMain(mine, opened) && !isPromotedByThem);
  const main = (isMainMine ? myResults : theirResults)[0] ?? myResults[0];
  const all = new Set([main, ...theirResults, ...onlyMine]);
  return {
    values: [...all].filter((address) => address !== undefined),
    hasNews: hasNews(
      opened,
      matched.map((ours) => ours.mine),
      theirs
    ),
  };
}
