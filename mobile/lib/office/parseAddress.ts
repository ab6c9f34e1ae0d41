import { type Address, STATE_NAMES, normalizedKey } from '@psf/core';

const STATE_CODES = new Map(
  Object.entries(STATE_NAMES).flatMap(([code, name]) => [
    [normalizedKey(code), code],
    [normalizedKey(name), code],
  ])
);

const COUNTRY = /,? (u\.?s\.?(a\.?)?|united states( of america)?)$/i;
const ZIP = /,? (\d{5}([ -]?\d{4})?)\.?$/;
const STATE = new RegExp(
  `(,?) ([a-z]\\.?[a-z]|${Object.values(STATE_NAMES).join('|')})\\.?$`,
  'i'
);
const NO_CITY = /\d|^#|^(apt|apartment|suite|unit|ste\.? \w)\b/i;
// A petition names it between the city and the state.
const COUNTY = /, [^,\d]+ (county|parish)$/i;

/** On one line, with a comma where each line ended. */
export const oneLine = (typed: string) =>
  typed
    .split(/[\r\n]/)
    .map((line) => line.replace(/\s+/g, ' ').trim().replace(/ ?,$/, ''))
    .filter(Boolean)
    .join(', ');

/**
 * The parts of a whole address, as an envelope or a map app gives it. Null for
 * a street alone, and `unclear` if nothing shows where the city begins.
 */
export function parseAddress(typed: string): Address | 'unclear' | null {
  const whole = oneLine(typed).replace(/ ?, ?/g, ', ').replace(COUNTRY, '');
  const zip = ZIP.exec(whole);
  const beforeZip = whole.slice(0, zip?.index);
  const named = STATE.exec(beforeZip);
  const state = STATE_CODES.get(normalizedKey(named?.[2] ?? ''));
  if (!named || !state) return null;

  const parts = beforeZip.slice(0, named.index).replace(COUNTY, '').split(', ');
  const city = parts.pop() ?? '';
  // With no ZIP code, "12 Oak Ct" is a street and not in Connecticut.
  const hasCity = parts.length > 0 && !NO_CITY.test(city);
  if (!zip && !(hasCity && named[1])) return null;
  if (!hasCity) return 'unclear';
  return {
    addressLine: parts.join(', '),
    city,
    state,
    postcode: zip?.[1] ?? '',
  };
}
