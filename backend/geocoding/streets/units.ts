// What people put after a street: a unit, a floor, a building or a person.
import { isSaint } from '@psf/core';

import { expectsRoadNumber } from './numberedRoads';
import {
  DIRECTIONS,
  ROAD_TYPES,
  SHORT_SPELLINGS,
  STREET_TYPES,
  namesStreet,
  shortWord,
} from './streetWords';

const UNIT_WORD =
  'apt|apartment|unit|suite|ste|bldg|building|floor|fl|room|rm|lot|trlr|trailer|spc|space|dept|box|pmb|no';
const UNIT = String.raw`(?:# ?|(?:${UNIT_WORD})(?:[ #-]+|(?=\d)))(?:\S*\d\S*|[a-z])(?= |$)`;
export const LEADING_UNIT = new RegExp(`^${UNIT}(?: |$)`);
const TRAILING_UNIT = new RegExp(
  String.raw` (?:${UNIT}|#|\d+(?:st|nd|rd|th) (?:floor|fl)\b).*| (?:rear|upstairs|downstairs|basement|bsmt)$`
);
/** `Main St 4B`. Never after Road or Highway, where a number may name the road. */
const BARE_UNIT =
  /(\w\w (?:st|street|ave|avenue|dr|drive|blvd|boulevard|ln|lane|ct|court)) [a-z]?\d+[a-z]?$/;
/** The number is part of these names, in Los Angeles and in the country. */
const NUMBERED_STREET =
  /^(?:(?:north|south|east|west) ave(?:nue)?|(?:county|private|township) \w+) \d+$/;
const ROAD_NUMBER_SIGN =
  /\b(hwy|highway|rte|route|(?:county|co|state) (?:rd|road)) (?:# ?|no )/;

/** Cuts off what can only be a unit. */
export function withoutUnit(text: string) {
  const street = text
    .replace(ROAD_NUMBER_SIGN, '$1 ')
    .replace(TRAILING_UNIT, '');
  return NUMBERED_STREET.test(street)
    ? street
    : street.replace(BARE_UNIT, '$1');
}

const OTHER_UNIT_WORD =
  'apts|flat|bld|flr|lvl|level|ofc|office|condo|lobby|lbby|ph|penthouse|mailbox|lockbox|lbx|pob|msc|mailstop|rr|hc';
export const ENDS_IN_UNIT_WORD = new RegExp(
  `(?:^| )(?:#|${UNIT_WORD}|${OTHER_UNIT_WORD})$`
);
export const FLOOR = String.raw`(?:\d+(?:st|nd|rd|th)?|first|second|third|[a-z]+th|ground|top) (?:floor|flr|fl|level|lvl)\b`;

/** Ends even a street that has no type. */
const STARTS_WITH_UNIT = new RegExp(
  String.raw`^(?:(?:${UNIT_WORD}|${OTHER_UNIT_WORD}|p ?o|attn|attention|c/o)\b|${FLOOR}|[a-z]?-?\d+(?:-?[a-z]{1,2}|-\d+)?(?: |$))`
);
/** `Main St Ext`, `Route 9 Business` and `Avenue N 1/2` are streets of their own. */
const STREET_GOES_ON =
  /^(?:ext|exts|extd|extended|old|alt|alternate|bus|business|spur|conn|connector|cutoff|cut|access|frontage|service|ramp|nth|sth|\d\/\d)$/;
const SUFFIXES = new Set(
  [...SHORT_SPELLINGS.values()].filter((word) => /^\D/.test(word))
);

const MOST_WORDS_OF_A_STREET = 9;

const isDirection = (word = '') =>
  DIRECTIONS.has(word) || word === 'no' || word === 'so';

/** Whether the words could be the rest of the street's name. */
function continuesStreet(type: string, rest: string[]) {
  const [first = '', ...others] = rest;
  const isType = (word = '') => STREET_TYPES.includes(word);
  return (
    STREET_GOES_ON.test(first) ||
    isType(first) ||
    (type === 'st' && isSaint(first)) ||
    rest.some((word) => ROAD_TYPES.includes(word)) ||
    // `Mill Rd Estates`, or `Deer Run Hill Ct`.
    (SUFFIXES.has(first) && others.every(isDirection)) ||
    (!ROAD_TYPES.includes(type) && isType(rest.at(-1)))
  );
}

function canEndAt(words: string[], at: number) {
  const [street, rest] = [words.slice(0, at), words.slice(at)];
  const named = street.slice(
    0,
    street.findLastIndex((it) => !isDirection(it)) + 1
  );
  const type = shortWord(named.at(-1) ?? '');
  const hasType = named.length > 1 && STREET_TYPES.includes(type);
  const text = rest.join(' ');
  const followsRoadNumber =
    /\b(?:hwy|rte|rd) \d+$/.test(named.map(shortWord).join(' ')) &&
    /^[a-z]{3}/.test(text);
  const isRoadNumber =
    /^(?:\d|[a-z]{1,2}\d*(?: |$))/.test(text) && expectsRoadNumber(named);
  return (
    namesStreet(named) &&
    !isDirection(rest[0]) &&
    !isRoadNumber &&
    (hasType || followsRoadNumber || STARTS_WITH_UNIT.test(text)) &&
    !continuesStreet(type, rest.map(shortWord))
  );
}

/** Where else the street may end, if the last of the words are not part of it. */
export function shorterStreets(street: string): string[] {
  const words = street.split(' ');
  const end = words
    .slice(0, MOST_WORDS_OF_A_STREET + 1)
    .findIndex((_word, at) => at > 0 && canEndAt(words, at));
  if (end < 0) return [];
  // `Main St North Tower` may be on Main St, or on Main St N.
  const mayStartName =
    /^(?:north|south|east|west)$/.test(words[end - 1] ?? '') &&
    /^[a-z]{3}/.test(words[end] ?? '') &&
    !STARTS_WITH_UNIT.test(words.slice(end).join(' '));
  return (mayStartName ? [end, end - 1] : [end]).map((at) =>
    words.slice(0, at).join(' ')
  );
}
