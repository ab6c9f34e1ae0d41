// Finds the house and the street among whatever else a typed line holds.
import { LIMITS } from '@psf/core';

import { HOUSE, readHouse } from './houseNumbers';
import { normalize } from './normalize';
import { DIRECTIONS, ROAD_TYPES, namesStreet, shortWord } from './streetWords';
import { ENDS_IN_UNIT_WORD, FLOOR, LEADING_UNIT, withoutUnit } from './units';

export interface AddressLine {
  house: string;
  street: string;
}

/** Of several on one line, the address of the highest rank is meant. */
const RANKS = { leading: 3, afterWords: 2, building: 1, doubtful: 0 };
type Found = AddressLine & { rank: number };

const LEADING_HOUSE = new RegExp(`^(?<house>${HOUSE}) (?<street>.*[a-z].*)`);
/** `2 Example Center`. A Place or a Square with a longer number is more often a street. */
const BUILDING = String.raw`(?:\S+ .+? (?:center|centre|ctr|plaza|plz|towers?|building|bldg|hall)|(?:\d|[a-z]+) .+? (?:place|pl|square|sq))`;
const ONLY_BUILDING = new RegExp(`^${BUILDING}$`);
const AFTER_BUILDING = new RegExp(`^${BUILDING} (\\d.*)`);
const ENDS_IN_FLOOR = new RegExp(`(?:^| )${FLOOR}$`);
/** The numbered parts of an airport, a marina, a camp or a mall. */
const PART_OF_SITE =
  /(?:^| )(?:hangar|gate|terminal|pier|dock|slip|cabin|site|stall|booth|store)$/;
/** A number after these is a road's, a distance, or another house than the one meant. */
const NOT_BEFORE_HOUSE =
  /(?:^| )(?:hwy|highway|rte?|route|rd|road|us|sr|cr|fm|interstate|old|mile|mi|km|exit|block|from|near|behind|beside|past|opposite|formerly|not|to|and|&)$|^(?:[nsew]{1,2}|north|south|east|west)$/;

/** The address that a text starts with. */
function readLeading(text: string): AddressLine | undefined {
  const spaced = text.replace(/^(\d+)-(?=\d+(?:st|nd|rd|th) )/, '$1 ');
  const { house, street } = LEADING_HOUSE.exec(spaced)?.groups ?? {};
  if (!house || !street) return undefined;
  // In `3 Fl 45 Court Sq`, either number may be the floor.
  if (/^\d\d? (?:fl|floor) \d/.test(text)) return { house, street };
  // `412 Unit 100 Emmett St`, but not `412 No 2 Rd` or Florida's `412 FL-50`.
  const rest = street.replace(LEADING_UNIT, '');
  if (!rest && !/^fl\b/.test(street)) return undefined;
  return { house, street: namesStreet(rest.split(' ')) ? rest : street };
}

/** The parts between commas, but for those of `100, Main St` and `K St, NW`. */
function partsOf(line: string) {
  const parts: string[] = [];
  for (const part of line.split(/[,;\n()]/).map(normalize)) {
    const last = parts.at(-1) ?? '';
    const followsHouse =
      readHouse(last) &&
      (/^\d/.test(last) || !/^\d+ /.test(part)) &&
      !parts.some(readLeading);
    const isDirection =
      /^(?:[ns] ?[ew]|(?:north|south) ?(?:east|west))\b/.test(part) ||
      DIRECTIONS.has(withoutUnit(part));
    if (last && (followsHouse || isDirection)) {
      parts[parts.length - 1] = `${last} ${part}`.trim();
    } else {
      parts.push(part);
    }
  }
  return parts;
}

function ranked({ house, street: text }: AddressLine, isLeading: boolean) {
  const street = withoutUnit(text);
  const words = street.split(' ');
  const isRoad = words.some(
    (word, at) => at > 0 && ROAD_TYPES.includes(shortWord(word))
  );
  let rank = isRoad ? RANKS.afterWords : RANKS.doubtful;
  if (isLeading && /^[nsew]?\d/.test(house) && namesStreet(words)) {
    rank = RANKS.leading;
  }
  if (!isRoad && ONLY_BUILDING.test(`${house} ${street}`)) {
    rank = RANKS.building;
  }
  return { house, street, rank };
}

/** `Acme Corp 100 Main St`. */
function readAfterWords(part: string) {
  for (const { index } of part.matchAll(/ /g)) {
    const [before, text] = [part.slice(0, index), part.slice(index + 1)];
    const isOtherNumber =
      NOT_BEFORE_HOUSE.test(before) ||
      PART_OF_SITE.test(before) ||
      (ENDS_IN_UNIT_WORD.test(before) && !ENDS_IN_FLOOR.test(before)) ||
      // `Studio 54 100 Main St`, or an initial before the house.
      /^\S+ \d+ \S+ \S|^[a-z] /.test(text);
    const found = !isOtherNumber && readLeading(text);
    if (found && namesStreet(found.street.split(' '))) return found;
  }
  return undefined;
}

function addressesIn(part: string): Found[] {
  const leading = readLeading(part.replace(LEADING_UNIT, ''));
  const first =
    leading ?? readAfterWords(part) ?? readLeading(part.replace(/^# ?/, ''));
  if (!first) return [];
  // `1 Lincoln Center 5400 LBJ Fwy`.
  const [, rest = ''] =
    AFTER_BUILDING.exec(`${first.house} ${first.street}`) ?? [];
  const second = readLeading(rest);
  const door = second && ranked(second, false);
  return [door?.rank === RANKS.afterWords ? door : ranked(first, !!leading)];
}

/** Splits a typed line into house and street, dropping any unit, firm or town. */
export function splitAddressLine(line: string): AddressLine | undefined {
  if (line.length > LIMITS.textLength) return undefined;
  const [best, next] = partsOf(line)
    .flatMap(addressesIn)
    .sort((a, b) => b.rank - a.rank);
  // Two addresses on one line leave it open which is meant.
  if (!best || best.rank === next?.rank) return undefined;
  return { house: best.house, street: best.street };
}
