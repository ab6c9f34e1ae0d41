import { oneLine } from '../common/invisibles';
import { normalizedKey } from '../common/text';
import { MILITARY_STATES, isMilitaryState } from '../geography/military';
import { findStateCode } from '../geography/states';
import type { Address } from './address';
import {
  endsStreet,
  isInDoubt,
  isLikeCity,
  mayBeginTown,
  townKeyOf,
} from './splitAddressWords';

/** The towns in and around a five-digit ZIP code, its own first. */
export type TownLookup = (zip: string) => readonly string[];

const COUNTRY = /,? (u\.?s\.?(a\.?)?|united states( of america)?)$/i;
const ZIP = /(?:,| -)? (\d{5}|[1-9]\d{3})([ \u2010-\u2015-]?\d{4})?[.-]?$/;
/** Their ZIP codes begin with a zero, which a spreadsheet drops. */
const ZERO_STATES = ['CT', 'MA', 'ME', 'NH', 'NJ', 'RI', 'VT'];
// A petition names it between the city and the state.
const COUNTY = /^\D+ (county|parish)$/i;
const MAX_STATE_WORDS = 3;
const MAX_CITY_WORDS = 5;

const keysOf = (words: string[]) =>
  words.map((word) => (word.startsWith('#') ? '#' : '') + normalizedKey(word));

const withoutComma = (text: string) => text.replace(/,$/, '');

const stateCodeOf = (text: string) =>
  isMilitaryState(text)
    ? Object.entries(MILITARY_STATES).find((names) =>
        names.some((name) => normalizedKey(name) === normalizedKey(text))
      )?.[0]
    : findStateCode(text);

/** The state that ends a text, and what comes before it. */
function takeState(text: string) {
  const words = text.split(' ');
  for (let count = MAX_STATE_WORDS; count > 0; count -= 1) {
    const named = words.slice(-count).join(' ');
    // `Washington DC` is a city and a state.
    const isOneName =
      /^[a-z][a-z. ]*$/i.test(named) && !/^wash.* /i.test(named);
    const state = isOneName && words.length > count && stateCodeOf(named);
    if (state) return { state, rest: words.slice(0, -count).join(' ') };
  }
  return null;
}

/** A form may add the state to a city that already had it. New York is both. */
function withoutRepeatedState(text: string, state: string) {
  const again = state === 'NY' ? null : takeState(text);
  return again?.state === state ? withoutComma(again.rest) : text;
}

const keyOfTown = (town: string) => townKeyOf(keysOf(town.split(' ')));

const KIND_OF_TOWN =
  /^(city|town|village) of | (city|township|twp\.?|boro(ugh)?)$/i;
const PARTS_OF_NEW_YORK = /^(manhattan|queens|(the )?bronx|n\.?y\.?c?\.?)$/i;

/**
 * Whether a city that was split off is none of its ZIP code's towns, and so may
 * be a building: nothing else tells `Willow Creek` from a town. The post office
 * leaves out many real ones, so this is a reason to ask, not to refuse.
 */
export function isUnknownTown(city: string, towns: readonly string[]) {
  const names = [
    city,
    city.replace(KIND_OF_TOWN, ''),
    city.replace(PARTS_OF_NEW_YORK, 'New York'),
  ].map(keyOfTown);
  return towns.length > 0 && !towns.some((it) => names.includes(keyOfTown(it)));
}

/** How many of the last words are a known town: 0 if none, null if it is in doubt. */
function knownTownLength(keys: string[], towns: readonly string[]) {
  const endings = keys
    .slice(-MAX_CITY_WORDS)
    .map((_, at, last) => townKeyOf(last.slice(-at - 1)));
  const lengths = towns.map((town) => endings.indexOf(keyOfTown(town)) + 1);
  const [own = 0] = lengths;
  const longest = Math.max(0, ...lengths);
  const before = keys.length - longest - 1;
  if (longest === 0 || before < 0) return longest;
  // `Main St W Chester` in the ZIP code of Chester, or `Oak St North Miami`.
  if ((own > 0 && own < longest) || mayBeginTown(keys[before] ?? '')) {
    return null;
  }
  return own > 0 || endsStreet(keys, before) ? longest : 0;
}

/** How many of the last words are the city, going by what comes before them. */
function lengthAfterStreet(keys: string[]) {
  for (let length = 1; length < MAX_CITY_WORDS; length += 1) {
    const start = keys.length - length;
    if (!endsStreet(keys, start - 1)) continue;
    return !isInDoubt(keys, start) && isLikeCity(keys.slice(start))
      ? length
      : null;
  }
  return null;
}

/** The street line and the city, if it is certain where the city begins. */
function takeCity(text: string, towns: readonly string[]) {
  const parts = text.split(', ');
  if (parts.length > 1 && COUNTY.test(parts.at(-1) ?? '')) parts.pop();
  const words = parts.join(', ').split(' ');
  const keys = keysOf(words);
  const lastPart = keys.slice(-(parts.at(-1) ?? '').split(' ').length);

  const isSetOff =
    parts.length > 1 &&
    lastPart.length <= MAX_CITY_WORDS &&
    (isLikeCity(lastPart) ||
      knownTownLength(lastPart, towns) === lastPart.length);
  const known = isSetOff ? lastPart.length : knownTownLength(keys, towns);
  const length = known === 0 ? lengthAfterStreet(keys) : known;
  if (!length || length > lastPart.length || length >= words.length) {
    return null;
  }
  return {
    addressLine: withoutComma(words.slice(0, -length).join(' ')),
    city: words.slice(-length).join(' '),
  };
}

/**
 * The parts of a whole address, as an envelope, a map app or a spreadsheet gives
 * it. Null for a street alone, and `unclear` unless it is certain which words are
 * the city. With `townsOf`, that is certain more often.
 */
export function splitAddress(
  typed: string,
  townsOf?: TownLookup
): Address | 'unclear' | null {
  const whole = oneLine(typed)
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean)
    .join(', ')
    .replace(COUNTRY, '');
  const zip = ZIP.exec(whole);
  const named = takeState(whole.slice(0, zip?.index));
  if (!named) return null;

  const { state } = named;
  // With no ZIP code, "12 Oak Ct" is a street and not in Connecticut.
  if (!zip && !named.rest.endsWith(',')) return null;
  const [, digits = '', plus4 = ''] = zip ?? [];
  if (digits.length === 4 && !ZERO_STATES.includes(state)) return null;

  const zip5 = digits && digits.padStart(5, '0');
  const rest = withoutRepeatedState(withoutComma(named.rest), state);
  const place = takeCity(rest, (zip && townsOf?.(zip5)) || []);
  if (!place) return digits.length === 5 ? 'unclear' : null;
  const postcode = plus4 ? `${zip5}-${plus4.slice(-4)}` : zip5;
  return { ...place, state, postcode };
}
