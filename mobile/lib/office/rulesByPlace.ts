import { type Rule, rulesAt } from '@psf/core';

import type { AddressValues } from './addressForm';

export interface PlaceGroup {
  /** Of the first of its addresses. The others get the same rules. */
  state: string;
  county: string;
  streets: string[];
  hasNoCounty: boolean;
}

/** The addresses that name a state, grouped by the rules that they get. */
export function groupByRules(
  addresses: Pick<AddressValues, 'addressLine' | 'state' | 'county'>[],
  rules: readonly Rule[],
  clientId: string
) {
  const groups = new Map<string, PlaceGroup>();
  for (const { addressLine, state, county } of addresses) {
    if (!state) continue;
    const fitting = rulesAt(rules, { clientId }, { state, county });
    // One with no county stands apart, since completing it may bring more rules.
    const hasNoCounty = county === '';
    const key = [hasNoCounty, ...fitting.map(({ id }) => id)].join();
    const group = groups.get(key) ?? {
      state,
      county,
      streets: [],
      hasNoCounty,
    };
    group.streets.push(addressLine.trim() || county || state);
    groups.set(key, group);
  }
  return [...groups.values()];
}
