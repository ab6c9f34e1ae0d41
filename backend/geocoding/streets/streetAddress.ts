import { normalizedWords } from '@psf/core';

import {
  DIRECTIONS,
  ROAD_SPELLINGS,
  SHORT_SPELLINGS,
  STREET_TYPES,
  THROUGH_ROADS,
} from './streetWords';

// Imported rows and typed addresses pass through the same functions here, and
// then have to be equal. Nothing is matched for merely being alike.

/** `37-12B` is prefix `37-`, number 12 and suffix `b`. */
export interface House {
  prefix: string;
  number: number;
  suffix: string;
}

export interface Street {
  before?: string;
  name: string;
  type?: string;
  after?: string;
}

const HOUSE = String.raw`(\d+-(?=\d)|[nsew]\d+ ?[nsew](?=\d)|[nsew](?=\d))?(\d{1,8})(?:\.0+)?(?:-?([a-z])|[ -](1/2))?`;
const ONLY_HOUSE = new RegExp(`^${HOUSE}$`);
const LEADING_HOUSE = new RegExp(`^(?<house>${HOUSE}) (?<street>.*[a-z].*)`);

const UNIT_WORD =
  'apt|apartment|unit|suite|ste|bldg|building|floor|fl|room|rm|lot|trlr|trailer|spc|space|dept|box|pmb|no';
const UNIT = String.raw`(?:# ?|(?:${UNIT_WORD})(?:[ #-]+|(?=\d)))(?:\S*\d\S*|[a-z])(?= |$)`;
const LEADING_UNIT = new RegExp(`^${UNIT} `);
const TRAILING_UNIT = new RegExp(
  String.raw` (?:${UNIT}|#|\d+(?:st|nd|rd|th) (?:floor|fl)\b).*| (?:rear|upstairs|downstairs|basement|bsmt)$`
);
/** `Main St 4B`. Never after Road or Highway, where a number names the road. */
const BARE_UNIT =
  /(\w\w (?:st|street|ave|avenue|dr|drive|blvd|boulevard|ln|lane|ct|court)) [a-z]?\d+[a-z]?$/;
const ROAD_NUMBER_SIGN =
  /\b(hwy|highway|rte|route|(?:county|co|state) (?:rd|road)) (?:#|no )/;

/** Lower case, one space between words, and `N.W.` as `nw`. */
const normalize = (text: string) =>
  text
    .toLowerCase()
    .replaceAll('½', ' 1/2')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/['’`]/g, '')
    .replace(/\b([a-z])\.([a-z])\b/g, '$1$2')
    .replace(/\.(?!0+\b)/g, ' ')
    .replaceAll('#', ' #')
    .replace(/\s+/g, ' ')
    .trim();

export function readHouse(text: string): House | null {
  const [, prefix = '', digits, letter, half] =
    ONLY_HOUSE.exec(normalize(text)) ?? [];
  if (!digits) return null;
  return {
    prefix: prefix.replace(' ', ''),
    number: Number(digits),
    suffix: letter ?? (half ? ` ${half}` : ''),
  };
}

export const houseKey = ({ prefix, number, suffix }: House) =>
  `${prefix}${number}${suffix}`;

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

export function readStreet(text: string): Street | null {
  const short = normalizedWords(normalize(text).replaceAll('&', ' and '))
    .map((word) => word.replace(/^0*(\d+)(st|nd|rd|th)$/, '$1'))
    .map((word) => SHORT_SPELLINGS.get(word) ?? word)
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

export const streetKey = ({ before, name, type, after }: Street) =>
  [before, name, type, after].filter(Boolean).join(' ');

/** Splits a typed line into house and street, dropping any unit, firm or town. */
export function splitAddressLine(line: string) {
  const parts = line.split(/[,;\n()]/).map(normalize);
  const found = parts.flatMap((part, at) => {
    const next = parts[at + 1] ?? '';
    // Commas that separate nothing: `100, Main St` and `K St, NW`.
    const continues = ONLY_HOUSE.test(part) || DIRECTIONS.has(next);
    const text = (continues ? `${part} ${next}` : part)
      .replace(ROAD_NUMBER_SIGN, '$1 ')
      .replace(LEADING_UNIT, '')
      .replace(TRAILING_UNIT, '');
    const { house, street } = LEADING_HOUSE.exec(text)?.groups ?? {};
    return house && street
      ? [{ house, street: street.replace(BARE_UNIT, '$1') }]
      : [];
  });
  // Two addresses on one line leave it open which is meant.
  return found.length === 1 ? found[0] : undefined;
}

const shortWordsOf = (line: string) =>
  normalizedWords(normalize(line))
    .map((word) => DIRECTIONS.get(word) ?? SHORT_SPELLINGS.get(word) ?? word)
    .join(' ');

/** Whether two lines, with their units, differ only in what they abbreviate. */
export const isSameLine = (a: string, b: string) =>
  shortWordsOf(a) === shortWordsOf(b);
