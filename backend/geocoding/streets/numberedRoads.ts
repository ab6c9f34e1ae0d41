import { STATE_NAMES } from '@psf/core';

import { DIRECTIONS, shortWord } from './streetWords';

const list = (text: string) => text.split(', ');

/** What stands before the number, in short words, for each system of roads. */
const STATE = list(
  'state rte, state hwy, state rd, st rte, st rd, sr, s r, sth, state'
);
const US = list('us, united states hwy, us rd');
const COUNTY = list(
  'county rd, county hwy, county rte, co rd, co hwy, co rte, cty rd, cty hwy, cth, cr, c r, county'
);
const OTHER_SYSTEMS = [
  list('township rd, township hwy, twp rd, twp hwy'),
  list('rnch rd, rnch to market rd, rnch to market, rm'),
  list('private rd, pvt rd'),
];
const NO_SYSTEM = list('hwy, rte');
/** People call these Highway 12 too, but less often. */
const LOOSELY_HIGHWAYS = list(
  'county rd, county hwy, county rte, co hwy, co rte, fm, interstate'
);

/** Michigan's M-28 and Kansas's K-10. NE-2 would be Northeast 2nd. */
const OWN_SIGNS: Record<string, string> = { MI: 'm', KS: 'k', NE: 'neb' };

const NUMBERED_ROAD = /^(old )?(\D+?)(?: no)?(?: ?(\d+[a-z]?)| ([a-z]{1,2}))$/;

function stateRoads(state: string) {
  const names: Record<string, string | undefined> = STATE_NAMES;
  const own = [OWN_SIGNS[state] ?? state, names[state] ?? state].map((name) =>
    shortWord(name.toLowerCase())
  );
  return [
    ...STATE,
    ...own.flatMap((name) => [name, `${name} hwy`, `${name} rte`]),
  ];
}

/**
 * The spellings of a numbered road's name, and those of each road that it may
 * mean instead: Highway 13 may be a state's or a US highway. `rivals` are
 * never taken, and only cast doubt. Null for a street.
 */
export function readNumberedRoad(name: string, state: string) {
  const [, old = '', kind, digits, letters] = NUMBERED_ROAD.exec(name) ?? [];
  if (!kind) return null;
  const ofState = stateRoads(state);
  const highways = digits ? [ofState, US] : [];
  // In Colorado, `CO Hwy 14` is the state's.
  const ofCounty = COUNTY.filter((words) => !ofState.includes(words));
  const own = [NO_SYSTEM, ofCounty, ...OTHER_SYSTEMS, ...highways].find(
    (system) => system.includes(kind)
  );
  if (!own) return null;
  const spell = (system: string[]) =>
    system.map((words) => `${old}${words} ${digits ?? letters}`);
  const unnamed = highways.includes(own) ? [NO_SYSTEM] : [];
  return {
    spellings: spell(own),
    guesses: (own === NO_SYSTEM ? highways : unnamed).map(spell),
    rivals: own === NO_SYSTEM ? spell(LOOSELY_HIGHWAYS) : [],
  };
}

const ROAD_WORDS = new Set([
  ...[STATE, US, COUNTY, NO_SYSTEM, ...OTHER_SYSTEMS]
    .flat()
    .join(' ')
    .split(' '),
  ...DIRECTIONS.keys(),
  ...list(
    'ave, loop, spur, trl, old, new, farm, frst, park, fire, service, business, interstate, parish, rural, calle, carr, camino'
  ),
]);
const ORDINARY_STREET = /[a-z]{3} (?:ave|st|dr|ln|ct|pl)$/;

/** Whether a number after these words names the road, as in `Ranch Rd 620`. */
export function expectsRoadNumber(words: string[]) {
  const short = words.map((word) => DIRECTIONS.get(word) ?? shortWord(word));
  return (
    !ORDINARY_STREET.test(short.join(' ')) &&
    // A state's code is two letters.
    short.every((word) => ROAD_WORDS.has(word) || /^[a-z]{1,2}$/.test(word))
  );
}
