import { normalizedWords, withoutInvisibles } from '@psf/core';

import { normalize } from './normalize';
import {
  DIRECTIONS,
  ROAD_SPELLINGS,
  STREET_TYPES,
  THROUGH_ROADS,
  shortWord,
} from './streetWords';

export { splitAddressLine } from './addressLine';
export { houseKey, readHouse } from './houseNumbers';

// Imported rows and typed addresses pass through the same functions here, and
// then have to be equal. Nothing is matched for merely being alike.

export interface Street {
  before?: string;
  name: string;
  type?: string;
  after?: string;
}

/** What is put right before a street is read. */
const CORRECTIONS: [RegExp, string][] = [
  // The ʻokina of Waiʻanae, which Unicode counts as a letter.
  [/[\u02bb\u02bc\u2018]/g, ''],
  [/^so (?=\S)/, 's '],
  [/^no (?!\d+\b)/, 'n '],
  [/ ([ns])o$/, ' $1'],
  [/\b(hwy|highway|rte|route|rd|road) no (?=\d)/, '$1 '],
  // Utah's `E5625S`.
  [/^([nsew])(?=\d+ ?[nsew]$)/, '$1 '],
  [/^((?:[nsew] |north |south |east |west )?\d+)([nsew])$/, '$1 $2'],
  // `42 nd St`, `1 st Ave` and `3d St`.
  [/(\d) (nd|th|(?:st|rd)(?= (?:st|street|ave|avenue)\b))\b/, '$1$2'],
  [/\b(\d*[23])d(?= (?:st|street|ave|avenue)\b)/, '$1'],
];

/** `E St` and `East St` are two streets, named for a letter and a word. */
const hasStreetName = (words: string[]) =>
  words.length > 1 ||
  words.some(
    (word) => THROUGH_ROADS.includes(word) || !STREET_TYPES.includes(word)
  );

/** Takes a direction of one word, or of two (`North West`), off one end. */
function takeDirection(words: string[], end: 'start' | 'end') {
  for (const count of [2, 1]) {
    const at = end === 'start' ? 0 : words.length - count;
    const letters = words
      .slice(at, at + count)
      .map((word) => DIRECTIONS.get(word) ?? '?');
    const direction = letters.join('');
    const rest = words.toSpliced(at, count);
    if (DIRECTIONS.has(direction) && hasStreetName(rest)) {
      return { direction, rest };
    }
  }
  return { rest: words };
}

/** Releases up to 1.5.0 stored streets as this reads them, so it must not change. */
export function readStreetAsWritten(text: string): Street | null {
  const short = normalizedWords(normalize(text).replaceAll('&', ' and '))
    .map((word) => word.replace(/^0*(\d+)(st|nd|rd|th)$/, '$1'))
    .map(shortWord)
    .join(' ');
  if (!short) return null;
  const words = ROAD_SPELLINGS.reduce(
    (road, [spelling, standard]) => road.replace(spelling, standard),
    short
  ).split(' ');

  const after = takeDirection(words, 'end');
  const before = takeDirection(after.rest, 'start');
  const last = before.rest.at(-1) ?? '';
  const typed = before.rest.length > 1 && STREET_TYPES.includes(last);
  return {
    before: before.direction,
    name: (typed ? before.rest.slice(0, -1) : before.rest).join(' '),
    type: typed ? last : undefined,
    after: after.direction,
  };
}

export const readStreet = (text: string) =>
  readStreetAsWritten(
    CORRECTIONS.reduce(
      (street, [written, meant]) => street.replace(written, meant),
      normalize(text)
    )
  );

export const streetKey = ({ before, name, type, after }: Street) =>
  [before, name, type, after].filter(Boolean).join(' ');

const shortWordsOf = (line: string) =>
  normalizedWords(normalize(withoutInvisibles(line)))
    .map((word) => DIRECTIONS.get(word) ?? shortWord(word))
    .join(' ');

/** Whether two lines, with their units, differ only in what they abbreviate. */
export const isSameLine = (a: string, b: string) =>
  shortWordsOf(a) === shortWordsOf(b);
