import {
  type AttemptAddress,
  type Basis,
  type Draft,
  type Visit,
  basisOf,
  sameAddress,
  snapshotOfAddress,
  wasAddedAtTheDoor,
} from '@psf/core';

import type { KnownJob } from './addressList';
import { rulesForVisit, zoneAtTheDoor } from './doorAddress';

export type PlaceAndTime = Pick<Visit, 'fix' | 'at'>;

const scopeOf = ({ state, county }: AttemptAddress) => `${state} ${county}`;

/**
 * Makes a form's snapshot for any address. The recipient and the papers stay as
 * the form opened with them, and so do the rules of the county that it opened in.
 */
export function createBasisMaker(stored: Draft) {
  const opened = stored.basis;
  // One list for each county also means one plan, so no field is redrawn.
  const rulesByScope = new Map([[scopeOf(opened), opened.rules]]);

  function rulesFor(address: AttemptAddress, known: KnownJob | undefined) {
    const kept = rulesByScope.get(scopeOf(address));
    if (kept || !known) return kept ?? opened.rules;
    const fitting = rulesForVisit(known.rules, known.job, address);
    const { rules } = basisOf(known.job, fitting);
    rulesByScope.set(scopeOf(address), rules);
    return rules;
  }

  function zoneFor(
    { state }: AttemptAddress,
    visit: PlaceAndTime,
    known: KnownJob | undefined
  ) {
    // The phone may be in another zone by the time that the form is opened again.
    const isAsStored =
      wasAddedAtTheDoor(opened) &&
      opened.state === state &&
      stored.fix?.at === visit.fix?.at;
    return isAsStored
      ? { timeZone: opened.timeZone, zoneOffsets: opened.zoneOffsets }
      : zoneAtTheDoor(known?.job, state, visit);
  }

  /** `snapshots` are of pinned addresses. One is reused whatever the job says now. */
  return (
    address: AttemptAddress,
    visit: PlaceAndTime,
    known: KnownJob | undefined,
    snapshots: readonly Basis[]
  ): Basis => {
    const isPinned = !wasAddedAtTheDoor(address);
    const kept = isPinned && snapshots.find((it) => sameAddress(it, address));
    if (kept) return kept;
    return {
      ...opened,
      ...snapshotOfAddress(address),
      ...(!isPinned && zoneFor(address, visit, known)),
      rules: rulesFor(address, known),
    };
  };
}
