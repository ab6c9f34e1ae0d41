// Joins a job form's addresses with those that someone else saved meanwhile.
import { t } from 'i18next';

import { type Address, addressText, sameAddress } from '@psf/core';

import type { AddressValues } from '../addressForm';
import type { JobValues } from '../jobForm';
import { zoneToSave } from '../jobZone';
import {
  type AddressVersions,
  hasSamePlace,
  isSame,
  matchAddresses,
  wholeAddressText,
} from './addressVersions';
import type { Change, Choices, Merged, Part, Versions } from './merge';

const MAIN = 'mainAddress';

/** An address's id can change, so its edits are traced by its words. */
export const addressSource = (address: Address) =>
  `address ${addressText(address)}`;

const sourcesOf = (...versions: (AddressValues | undefined)[]) =>
  versions.flatMap((address) => (address ? addressSource(address) : []));

/** My version, to be saved over theirs without taking its pin or losing its zone. */
function mineOver({ mine, theirs }: AddressVersions) {
  if (!mine || !theirs) return mine;
  return {
    ...mine,
    addressId: theirs.addressId,
    ...(!sameAddress(mine, theirs) && {
      isZonePicked: mine.timeZone !== '',
    }),
  };
}

const isMyPlace = (mine: AddressValues, opened?: AddressValues) =>
  !opened ||
  !hasSamePlace(mine, opened) ||
  mine.isPinRenewed !== opened.isPinRenewed;

/** Both people's edits of one address, if they are of different things. */
function join({ opened, mine, theirs }: AddressVersions) {
  if (!mine || !theirs || !sameAddress(mine, theirs)) return undefined;
  // One that a server added at the door has no pin or zone of the office's.
  const isTheirPlace = opened
    ? !hasSamePlace(theirs, opened)
    : theirs.coordinates !== '' || theirs.timeZone !== '';
  const isMine = isMyPlace(mine, opened);
  const kinds = new Set([opened, mine, theirs].map((it) => it?.addressKind));
  if (isMine && isTheirPlace && !hasSamePlace(mine, theirs)) return undefined;
  if (opened && kinds.size === 3) return undefined;
  const newest = <Field extends keyof AddressValues>(field: Field) =>
    (mine[field] === opened?.[field] ? theirs : mine)[field];
  return {
    ...(isMine ? mine : theirs),
    addressId: theirs.addressId,
    addressKind: newest('addressKind'),
    isRuledOut: newest('isRuledOut'),
  };
}

/** The address that each version has first. */
type Mains = Versions<AddressVersions | undefined>;

function mergeOne(
  address: AddressVersions,
  key: string,
  mains: Mains,
  choices: Choices
): { kept?: AddressValues; change?: Change } {
  const { opened, mine, theirs } = address;
  // Making an address the main one is an edit that its removal would undo.
  const isPromoted = (side: keyof Mains) =>
    mains[side] === address && mains.opened !== address;
  const isMyEdit =
    !isSame(mine, opened) ||
    (!!mine && isMyPlace(mine, opened)) ||
    (!theirs && isPromoted('mine'));
  const isTheirEdit =
    !isSame(theirs, opened) || (!mine && isPromoted('theirs'));
  if (!isTheirEdit || isSame(mine, theirs)) {
    return { kept: isMyEdit ? mineOver(address) : theirs };
  }

  const isMain = mains.theirs === address;
  const change: Change = {
    key,
    label: t(isMain ? 'jobs.address.main' : 'merging.otherAddress'),
    sources: sourcesOf(theirs ?? opened),
    theirs: wholeAddressText(theirs),
    ...(opened && { was: wholeAddressText(opened) }),
  };
  const joined = isMyEdit && join(address);
  if (!isMyEdit || joined) return { kept: joined || theirs, change };
  const chosen = mineOver(address);
  // A pin where a server stood outlasts new words, unless it is renewed.
  const isElsewhere = !!chosen && !!theirs && !sameAddress(chosen, theirs);
  const myChoice = isElsewhere ? { ...chosen, isPinRenewed: true } : chosen;
  return {
    kept: choices[key] === 'theirs' ? theirs : myChoice,
    change: { ...change, mine: wholeAddressText(mine) },
  };
}

function mergeMain({ opened, mine, theirs }: Mains, choices: Choices) {
  if (theirs === opened || theirs === mine) return { main: mine };
  const isConflict = mine !== opened;
  const textOf = (address?: AddressValues) =>
    address ? addressText(address) : '';
  const change: Change = {
    key: MAIN,
    label: t('merging.whichIsMain'),
    sources: sourcesOf(theirs?.theirs),
    theirs: textOf(theirs?.theirs),
    was: textOf(opened?.opened),
    ...(isConflict && { mine: textOf(mine?.mine) }),
  };
  const isMine = isConflict && choices[MAIN] !== 'theirs';
  return { main: isMine ? mine : theirs, change };
}

/** Each list has its main address first. The result has their ids, since it is saved over their job. */
function mergeAddresses(
  lists: Versions<AddressValues[]>,
  choices: Choices,
  newId: () => string
): Merged<AddressValues[]> {
  const all = matchAddresses(lists);
  const listOf = (side: keyof Mains) =>
    lists[side].map((values) => all.find((it) => it[side] === values));
  const [opened] = listOf('opened');
  const [mine] = listOf('mine');
  const mains = { opened, mine, theirs: listOf('theirs')[0] };
  const results = new Map(
    all.map((address, index) => [
      address,
      mergeOne(address, `addresses ${index}`, mains, choices),
    ])
  );
  const { main, change } = mergeMain(mains, choices);

  // If the chosen main address is gone, the other person's takes its place.
  const first = [main, mine, mains.theirs].find(
    (it) => it && results.get(it)?.kept
  );
  const values = [...new Set([first, ...listOf('theirs'), ...all])].flatMap(
    (address) => {
      const kept = address && results.get(address)?.kept;
      if (!kept) return [];
      const isIdTaken =
        !address.theirs &&
        lists.theirs.some((it) => it.addressId === kept.addressId);
      return isIdTaken ? { ...kept, addressId: newId() } : kept;
    }
  );
  return {
    values: values.length > 0 ? values : lists.theirs,
    changes: [...results.values(), { change }].flatMap((it) => it.change ?? []),
  };
}

export const addressesPart = (newId: () => string): Part<JobValues> => ({
  fields: ['addresses'],
  // A zone that lapsed with a new address must not come back in a merge.
  asSaved: (values, opened) => ({
    ...values,
    addresses: values.addresses.map((address) => ({
      ...address,
      timeZone: zoneToSave(
        address,
        opened.addresses.find((it) => it.addressId === address.addressId)
      ),
    })),
  }),
  merge: ({ opened, mine, theirs }, choices) => {
    const lists = {
      opened: opened.addresses,
      mine: mine.addresses,
      theirs: theirs.addresses,
    };
    const { values, changes } = mergeAddresses(lists, choices, newId);
    return { values: { addresses: values }, changes };
  },
});
