// The doors that a typed line can mean, in the keys that an import stores.
import { type AddressLine, splitAddressLine } from './addressLine';
import { type House, readHouse } from './houseNumbers';
import { blockNumberingIn, houseSpellings } from './houseSpellings';
import { nameSpellings } from './nameSpellings';
import { readNumberWords } from './numberWords';
import { readNumberedRoad } from './numberedRoads';
import {
  type Street,
  readStreet,
  readStreetAsWritten,
  streetKey,
} from './streetAddress';
import { DIRECTIONS, STREET_TYPES, namesStreet } from './streetWords';
import { shorterStreets } from './units';

/**
 * One door. Its houses and its street's spellings come likeliest first. One with
 * no houses is never taken: if its street exists, a guess is in doubt.
 */
export interface Reading {
  houses: House[];
  streets: string[];
  /** How much had to be supposed to read the line this way. */
  guesses: number;
}

interface Split {
  houses: House[];
  street: string;
  guesses: number;
}

/** Where the start of what looks like the street may be part of the house's number. */
const OTHER_HOUSES: [RegExp, string][] = [
  // `4922 B Cornell Ave`. N, S, E and W are directions.
  [/^(\d+) (?:- )?(?![nsew])([a-z]) /, '$1$2'],
  // `1 S 280 Summit Ct`.
  [/^(\d{1,2}) ?([nsew]) (\d{3}) (?=[a-z]{3})/, '$1$2$3'],
  // `1951 & 1953 Walnut St`.
  [/^(\d+) (?:[-&/] ?|and )(\d+) /, '$1-$2'],
  // `B12 99 Elm Rd`, where the unit comes first.
  [/^[a-z]{1,2}-?\d+ (\d+) /, '$1'],
];

/** `75 09 31st Ave`. Outside Queens and its like, the first may be a unit. */
const SPACED_BLOCK: [RegExp, string] = [/^(\d{1,3}) (\d\d) /, '$1-$2'];

function splitsOf({ house, street }: AddressLine, postcode: string): Split[] {
  const split = (number: string, name: string, guesses: number) => {
    const read = readHouse(number);
    const houses = read ? houseSpellings(read, postcode) : [];
    return { houses, street: name, guesses };
  };
  const typed = split(house, street, 0);
  const line = `${house} ${street}`;
  // `Seven Oaks Dr` may be a street with no number.
  if (readNumberWords(house)) {
    return [typed, { houses: [], street: line, guesses: 0 }];
  }
  const patterns = blockNumberingIn(postcode)
    ? [...OTHER_HOUSES, SPACED_BLOCK]
    : OTHER_HOUSES;
  const others = patterns.flatMap(([pattern, number]) => {
    const start = pattern.exec(line)?.[0] ?? '';
    const rest = line.slice(start.length);
    return start && namesStreet(rest.split(' '))
      ? [split(start.replace(pattern, number), rest, 1)]
      : [];
  });
  // `100E Main St` is house 100E, or 100 on Main St, or 100 on E Main St.
  const [, number, direction] = /^(\d+)([nsew])$/.exec(house) ?? [];
  if (!number) return [typed, ...others];
  return [
    { ...typed, houses: typed.houses.slice(0, 1) },
    split(number, street, 1),
    split(number, `${direction} ${street}`, 1),
    ...others,
  ];
}

const COMPASS = [...new Set(DIRECTIONS.values())];
/** The types of the streets that most often have a direction. */
const GRID_TYPES = ['st', 'ave', 'rd', 'blvd', 'dr'];
/** On a numbered grid, `N 40th St` and `40th St N` cross each other. */
const ON_A_GRID = /^(?:\d|county rd \d{3})/;

/** The streets that the line may mean as well as a guess, but that are never guessed. */
function rivalsOf(street: Street, text: string): Street[] {
  const { before, name, type, after } = street;
  if (before) return [];
  // `Oak St E` may be apartment E.
  if (after) return / [nsew]$/.test(text) ? [{ name, type }] : [];
  // Whoever leaves out the type may leave out the direction.
  return (type ? [] : GRID_TYPES).flatMap((it) =>
    COMPASS.map((direction) => ({ before: direction, name, type: it }))
  );
}

function readingsOfSplit(split: Split, state: string): Reading[] {
  const { houses, street: text, guesses } = split;
  const [street, written] = [readStreet(text), readStreetAsWritten(text)];
  if (!street || !written) return [];
  const { before, name, type, after } = street;
  const named = (names: string[]) =>
    names.map((it) => ({ ...street, name: it }));
  const road = readNumberedRoad(name, state);
  const own = [
    written,
    ...named([name, ...(road?.spellings ?? nameSpellings(name))]),
  ];
  const changed = (change: Partial<Street>) =>
    own.map((it) => ({ ...it, ...change }));

  const missingTypes = road ? ['rd', 'hwy'] : STREET_TYPES;
  // `Main St E` for `E Main St`.
  const canMoveDirection = !before !== !after && !ON_A_GRID.test(name);
  const guessed = [
    ...(type ? [] : missingTypes.map((it) => changed({ type: it }))),
    ...(canMoveDirection ? [changed({ before: after, after: before })] : []),
    ...(road?.guesses.map(named) ?? []),
  ];
  const rivals = road ? named(road.rivals) : rivalsOf(street, text);
  const keysOf = (streets: Street[]) => [...new Set(streets.map(streetKey))];
  return [
    { houses, streets: keysOf(own), guesses },
    ...guessed.map((it) => ({
      houses,
      streets: keysOf(it),
      guesses: guesses + 1,
    })),
    { houses: [], streets: keysOf(rivals), guesses: guesses + 1 },
  ];
}

/** The 7 of `Ohio 7` is no unit on Ohio Ave. */
const isNumberedRoad = (text: string, state: string) =>
  readNumberedRoad(readStreet(text)?.name ?? '', state) !== null;

/** Every way to read a line in that state and ZIP code, surest first. */
export function readingsOf(line: string, state: string, postcode: string) {
  const parts = splitAddressLine(line);
  return (parts ? splitsOf(parts, postcode) : [])
    .flatMap((split) => [
      split,
      ...(isNumberedRoad(split.street, state)
        ? []
        : shorterStreets(split.street)
      ).map((street) => ({
        ...split,
        street,
        guesses: split.guesses + 1,
      })),
    ])
    .flatMap((split) => readingsOfSplit(split, state))
    .sort((a, b) => a.guesses - b.guesses);
}
