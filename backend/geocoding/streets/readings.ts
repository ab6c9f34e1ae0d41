// The doors that a typed line can mean, in the keys that an import stores.
import { type AddressLine, splitAddressLine } from './addressLine';
import { type House, readHouse } from './houseNumbers';
import { houseSpellings } from './houseSpellings';
import { nameSpellings } from './nameSpellings';
import { readNumberedRoad } from './numberedRoads';
import {
  type Street,
  readStreet,
  readStreetAsWritten,
  streetKey,
} from './streetAddress';
import { STREET_TYPES, namesStreet } from './streetWords';
import { shorterStreets } from './units';

/** One door. Its houses and its street's spellings come likeliest first. */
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
  // `1951 & 1953 Walnut St`, and `75 09 31st Ave`.
  [/^(\d+) (?:[-&/] ?|and |(?=0\d |\d\d \d))(\d+) /, '$1-$2'],
  // `B12 99 Elm Rd`, where the unit comes first.
  [/^[a-z]{1,2}-?\d+ (\d+) /, '$1'],
];

function splitsOf({ house, street }: AddressLine, postcode: string): Split[] {
  const split = (number: string, name: string, guesses: number) => {
    const read = readHouse(number);
    const houses = read ? houseSpellings(read, postcode) : [];
    return { houses, street: name, guesses };
  };
  const typed = split(house, street, 0);
  const line = `${house} ${street}`;
  const others = OTHER_HOUSES.flatMap(([pattern, number]) => {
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

/** The spellings of a street, then those of each street that it may stand for. */
function streetsOf(text: string, state: string): Street[][] {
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
  // `Main St E` for `E Main St`. On a numbered grid the two cross each other.
  const canMoveDirection = !before !== !after && !/^\d/.test(name);
  return [
    own,
    ...(type ? [] : missingTypes.map((it) => changed({ type: it }))),
    ...(canMoveDirection ? [changed({ before: after, after: before })] : []),
    ...(road?.guesses.map(named) ?? []),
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
    .flatMap(({ houses, street, guesses }) =>
      streetsOf(street, state).map((spellings, at): Reading => ({
        houses,
        streets: [...new Set(spellings.map(streetKey))],
        guesses: guesses + Math.min(at, 1),
      }))
    )
    .sort((a, b) => a.guesses - b.guesses);
}
