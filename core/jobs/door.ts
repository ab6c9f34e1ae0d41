// Whether two jobs share a building, or a door in it. Clients spell one address
// in many ways, but a doubtful pair counts as two: a wrong match would offer to
// record a visit to a door that nobody knocked on.
import { withoutInvisibles } from '../common/invisibles';
import { fold } from '../common/text';
import type { Address } from './address';
import { isRouteWord, townKeyOf } from './splitAddressWords';

const spellings = (short: Record<string, string>) =>
  new Map(
    Object.entries(short).flatMap(([word, others]) =>
      [word, ...others.split(' ')].map((it) => [it, word] as const)
    )
  );

const STREET_WORDS = spellings({
  ave: 'av avenue',
  blvd: 'boulevard',
  cir: 'circle',
  ct: 'crt court',
  dr: 'drive',
  expy: 'expressway',
  fwy: 'freeway',
  hwy: 'highway',
  ln: 'lane',
  pkwy: 'parkway',
  pl: 'place',
  plz: 'plaza',
  rd: 'road',
  rte: 'rt route',
  sq: 'square',
  st: 'street saint',
  ter: 'terrace',
  tpke: 'turnpike',
  trl: 'trail',
  n: 'north',
  s: 'south',
  e: 'east',
  w: 'west',
  ne: 'northeast',
  nw: 'northwest',
  se: 'southeast',
  sw: 'southwest',
  '1st': 'first',
  '2nd': 'second',
  '3rd': 'third',
  '4th': 'fourth',
  '5th': 'fifth',
  '6th': 'sixth',
  '7th': 'seventh',
  '8th': 'eighth',
  '9th': 'ninth',
  '10th': 'tenth',
});

const UNIT_WORDS = spellings({
  unit: 'apt apartment ste suite no number',
  bldg: 'building',
  fl: 'flr floor',
  rm: 'room',
  lot: 'spc space trlr trailer',
});

const wordsOf = (text: string) =>
  fold(
    withoutInvisibles(text)
      .replace(/\b([ns])\.([ew])\b/gi, '$1$2')
      .replace(/['’]/g, '')
      .replaceAll('#', ' unit ')
  ).split(' ');

/** A unit's word comes after the house and a name, and before a number or letter. */
function startsUnit(word: string, at: number, words: string[]) {
  const next = words[at + 1] ?? '';
  return (
    at >= 2 &&
    UNIT_WORDS.has(word) &&
    !isRouteWord(words[at - 1] ?? '') &&
    (/\d|^[a-z]$/.test(next) || UNIT_WORDS.has(next))
  );
}

const COMPASS_POINT = /^(north|south|east|west)$/;

/** North Main Street is N Main St, but East Street is not E Street. */
function shortStreet(words: string[]) {
  const short = words.map((word) => STREET_WORDS.get(word) ?? word);
  const [house = '', name = '', type = '', ...rest] = words;
  const isNamedForPoint =
    COMPASS_POINT.test(name) &&
    /^(st|ave|rd|dr|ln)$/.test(STREET_WORDS.get(type) ?? '') &&
    rest.length === 0;
  return isNamedForPoint ? [house, name, ...short.slice(2)] : short;
}

export const isStreetWord = (word: string) => STREET_WORDS.has(word);

export function keysOf({ addressLine, city, state, postcode }: Address) {
  const words = wordsOf(addressLine);
  const found = words.findIndex(startsUnit);
  const end = found < 0 ? words.length : found;
  const street = shortStreet(words.slice(0, end));
  const unit = words
    .slice(end)
    .map((word) => UNIT_WORDS.get(word) ?? word)
    .join(' ')
    .replace(/\bunit( unit)+\b/g, 'unit')
    // 4-B is 4B, but 1-12 is not 11-2.
    .replace(/(\D) | (\D)/g, '$1$2');
  const building = [
    street.join(' ') || addressLine,
    townKeyOf(wordsOf(city)),
    fold(state),
    withoutInvisibles(postcode).trim().slice(0, 5),
  ].join('|');
  return { building, street, unit };
}

/** Equal for two spellings of one street address, whatever their units. */
export const buildingKey = (address: Address) => keysOf(address).building;

/** Equal when the unit is the same too. No unit is a door of its own. */
export function doorKey(address: Address) {
  const { building, unit } = keysOf(address);
  return `${building}|${unit}`;
}

const firstNumberOf = ({ addressLine }: Address) =>
  /\d+/.exec(addressLine)?.[0];

/** As `doorKey`, but an address that a server typed may lack its ZIP code. */
export function sameDoor(a: Address, b: Address) {
  // This settles nearly every pair of a caseload, and far sooner than the keys.
  if (firstNumberOf(a) !== firstNumberOf(b)) return false;
  return a.postcode && b.postcode
    ? doorKey(a) === doorKey(b)
    : doorKey({ ...a, postcode: '' }) === doorKey({ ...b, postcode: '' });
}
