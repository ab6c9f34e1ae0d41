// Tells apart the addresses of a sheet that has several.
import type { ImportField } from '@psf/core';

import { fieldOfHeading, isHidden, plainKey } from './headings';

const PARTS = ['unit', 'city', 'state', 'postcode', 'county'];
const STREET = /(?<!e ?mail )\b(address|street)\b/;
const PART = /\b(unit|apt|suite|city|state|zip|postal|county)\b/;
const HOUSE_NUMBER = /(house|street) number$/;
const FURTHER_LINE = /(address|street)( line)? [23]$/;

export const isAddressPart = (field?: ImportField) =>
  PARTS.includes(field ?? '');

/** The street's column, with a house number before it and further lines after it. */
export function linesOfStreet(headings: string[], street: number) {
  const keyAt = (at: number) => plainKey(headings[at] ?? '');
  const lines = [street];
  while (FURTHER_LINE.test(keyAt(street + lines.length))) {
    lines.push(street + lines.length);
  }
  return HOUSE_NUMBER.test(keyAt(street - 1)) ? [street - 1, ...lines] : lines;
}

/**
 * For each column, whether it goes with `street` or with another address, or
 * undefined if nothing shows it. A part goes with the address that is named as it
 * is (`Mailing city`), or else with the one that it follows.
 */
export function goesWithStreet(headings: string[], street: number) {
  const keys = headings.map(plainKey);
  const firstWords = keys.map((key) => key.split(' ')[0]);
  const own = linesOfStreet(headings, street);
  const others = headings.flatMap((heading, at) =>
    STREET.test(plainKey(heading)) && !own.includes(at) && !isHidden(heading)
      ? at
      : []
  );
  let followsOwn: boolean | undefined;
  return headings.map((heading, at) => {
    const staysInAddress =
      isHidden(heading) ||
      PART.test(keys[at] ?? '') ||
      isAddressPart(fieldOfHeading(heading)?.field);
    if (own.includes(at)) followsOwn = true;
    else if (others.includes(at)) followsOwn = false;
    else if (!staysInAddress) followsOwn = undefined;

    const isNamedAs = (other: number) => firstWords[other] === firstWords[at];
    if (isNamedAs(street)) return true;
    return others.some(isNamedAs) ? false : followsOwn;
  });
}
