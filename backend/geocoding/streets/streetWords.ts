import uspsSuffixes from 'street-types';

import { normalizedKey } from '@psf/core';

// Imported streets are stored in these spellings, and would stop matching if
// one changed. So package.json names one exact version of the list.

/** The words that end a street's name, and that people often leave off. */
export const STREET_TYPES = (
  'aly ave blvd byp cir cres ct cv dr expy fwy hwy ln loop path pike pkwy pl ' +
  'plz rd row run sq st ter tpke trce trl walk way xing'
).split(' ');

/** The types that seldom end the name of a building or an estate. */
export const ROAD_TYPES =
  'ave blvd dr expy fwy hwy ln pike pkwy rd rte st tpke way'.split(' ');

/** These are named for directions, never letters: `E Fwy` is East Freeway. */
export const THROUGH_ROADS = 'byp expy fwy hwy loop pkwy tpke'.split(' ');

/** USPS would make one street of Ally and Alley, or Cent and Center. */
const KEPT_AS_WRITTEN =
  /^(allee|ally|bluffs|brooks|burgs?|cent|express|falls|mdw|trailer)$/;

/** Nor is Brooks Street the same as Brook Street. */
const losesPlural = (word: string, short: string) =>
  /[^s]s$/.test(word) && !short.endsWith('s');

/** In common use, though not on the USPS list. */
const OTHER_SPELLINGS = {
  bgs: 'brg',
  bldg: 'bld building buildng',
  blf: 'bl',
  blvd: 'boulev boulevd boulvd bvd',
  bnd: 'bd',
  cres: 'crecent cresent crscnt',
  crk: 'ck',
  cswy: 'causway',
  ct: 'crt',
  falls: 'fls',
  hts: 'height hgts',
  hvn: 'havn',
  park: 'pk',
  plns: 'plaines',
  pr: 'prarie',
  stra: 'strave',
  ter: 'te',
  tpke: 'tpk trpk',
  trl: 'tr',
  xing: 'crssing',
};

const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh ' +
  'twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth ' +
  'nineteenth twentieth';

/** Each spelling of a word, and the one that stands for them all. */
export const SHORT_SPELLINGS = new Map<string, string>([
  ...uspsSuffixes
    .flatMap(({ suffix, abbrs, standardAbbr }) =>
      [suffix, ...abbrs].map(
        (word) => [normalizedKey(word), normalizedKey(standardAbbr)] as const
      )
    )
    .filter(
      ([word, short]) =>
        !KEPT_AS_WRITTEN.test(word) && !losesPlural(word, short)
    ),
  ...Object.entries(OTHER_SPELLINGS).flatMap(([short, words]) =>
    words.split(' ').map((word) => [word, short] as const)
  ),
  ...ORDINALS.split(' ').map((word, at) => [word, `${at + 1}`] as const),
  ['saint', 'st'],
  ['doctor', 'dr'],
  ['junior', 'jr'],
  ['rt', 'rte'],
]);

export const shortWord = (word: string) => SHORT_SPELLINGS.get(word) ?? word;

export const DIRECTIONS = new Map(
  Object.entries({
    n: 'north',
    s: 'south',
    e: 'east',
    w: 'west',
    ne: 'northeast',
    nw: 'northwest',
    se: 'southeast',
    sw: 'southwest',
  }).flatMap(([short, long]) => [
    [short, short],
    [long, short],
  ])
);

/** Whether the words are more than a direction, a type or a letter by itself. */
export const namesStreet = (words: string[]) =>
  words.length > 1 ||
  words.some(
    (word) =>
      word.length > 1 &&
      !DIRECTIONS.has(word) &&
      !STREET_TYPES.includes(shortWord(word))
  );

/** Numbered roads, as written once their words are short. */
export const ROAD_SPELLINGS: [RegExp, string][] = [
  [/\b(?:us|u s)(?: hwy| rte)? ?(?=\d)/, 'us '],
  [/\b(?:interstate|ih|i)(?: hwy)? ?(?=\d)/, 'interstate '],
  [/\b(?:(?:state|st) hwy|sh) ?(?=\d)/, 'state hwy '],
  [/\b(?:(?:county|cnty|co) rd|cr) ?(?=\d)/, 'county rd '],
  [/\b(?:farm to market|fm|f m)(?: rd)? ?(\d+)(?: rd)?/, 'fm $1'],
];
