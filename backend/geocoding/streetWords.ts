import { streetTypeMap } from '@sroussey/parse-address/dist/maps/us/street-type.js';

/** The words that end a street's name, and that people often leave off. */
export const STREET_TYPES = (
  'aly ave blvd byp cir cres ct cv dr expy fwy hwy ln loop path pike pkwy pl ' +
  'plz rd row run sq st ter tpke trce trl walk way xing'
).split(' ');

/** These are named for directions, never letters: `E Fwy` is East Freeway. */
export const THROUGH_ROADS = 'byp expy fwy hwy loop pkwy tpke'.split(' ');

/** The package would make one street of Bay and Bayou, or Ben and Bend. */
const NAMES_IN_THEIR_OWN_RIGHT =
  /^(allee|ally|bay|bea|ben|bergs?|blak|blank|bran|burgs?|cent|cr|express|la|villa)$/;

/** Nor is Brooks Street the same as Brook Street. */
const losesPlural = (word: string, short: string) =>
  /[^s]s$/.test(word) && !short.endsWith('s');

const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh ' +
  'twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth ' +
  'nineteenth twentieth';

/** Each spelling of a word, and the one that stands for them all. */
export const SHORT_SPELLINGS = new Map<string, string>([
  ...Object.entries(streetTypeMap).filter(
    ([word, short]) =>
      !NAMES_IN_THEIR_OWN_RIGHT.test(word) && !losesPlural(word, short)
  ),
  ...ORDINALS.split(' ').map((word, at) => [word, `${at + 1}`] as const),
  ['saint', 'st'],
  ['doctor', 'dr'],
  ['junior', 'jr'],
  ['rt', 'rte'],
]);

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

/** Numbered roads, as written once their words are short. */
export const ROAD_SPELLINGS: [RegExp, string][] = [
  [/\b(?:us|u s)(?: hwy| rte)? ?(?=\d)/, 'us '],
  [/\b(?:interstate|ih|i)(?: hwy)? ?(?=\d)/, 'interstate '],
  [/\b(?:(?:state|st) hwy|sh) ?(?=\d)/, 'state hwy '],
  [/\b(?:(?:county|cnty|co) rd|cr) ?(?=\d)/, 'county rd '],
  [/\b(?:farm to market|fm|f m)(?: rd)? ?(\d+)(?: rd)?/, 'fm $1'],
];
