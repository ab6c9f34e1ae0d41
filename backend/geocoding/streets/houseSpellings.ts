// The numbers under which an address file may hold a typed house. What a hyphen
// or a leading zero means depends on the place.
import type { House } from './houseNumbers';

/** ZIP codes where a hyphen follows the number of a block, and where it goes. */
const BLOCK_NUMBERING: [RegExp, RegExp][] = [
  // Queens, and Fair Lawn in New Jersey.
  [/^(?:1100[45]|11[1346]|07410)/, /^(\d{1,3})(\d\d)$/],
  // Hawaii.
  [/^96[78]/, /^(\d\d)(\d{3,4})$/],
];

export const blockNumberingIn = (postcode: string) =>
  BLOCK_NUMBERING.find(([zip]) => zip.test(postcode))?.[1];

/** In Portland, 0110 and 110 are two houses. Elsewhere the zero is padding. */
const ZERO_COUNTS = /^972/;

/** How far apart the numbers of one building can be, as in `1941-43`. */
const WIDEST_TYPED_SPAN = 40;
const WIDEST_STORED_SPAN = 10;

const numbered = (number: number, prefix = ''): House => ({
  prefix,
  number,
  suffix: '',
});

/** `1941-1943` and `1941-43`. */
const spellSpan = (first: number, last: number) =>
  (last < 100 ? [last] : [last, last % 100]).map((end) =>
    numbered(end, `${first}-`)
  );

function spansAround(number: number) {
  const spans: House[] = [];
  for (let width = 2; width <= WIDEST_STORED_SPAN; width += 2) {
    for (let first = number; first >= Math.max(1, number - width); first -= 2) {
      // `203-5` may be a unit of 203, so it does not stand for 205.
      spans.push(
        ...spellSpan(first, first + width).filter(
          (span) => first === number || span.number >= 10
        )
      );
    }
  }
  return spans;
}

/** `1951-53` is two numbers of one building, and `551-3` a unit of 551. */
function partsOfHyphenated(first: number, second: number) {
  const last =
    second < 100 && first >= 100 ? first - (first % 100) + second : second;
  const width = last - first;
  if (width > 0 && width <= WIDEST_TYPED_SPAN && width % 2 === 0) {
    const ends = second < 10 ? [first] : [first, last];
    return [...spellSpan(first, last), ...ends.map((end) => numbered(end))];
  }
  // In `4-59` the unit may be the one that comes first.
  return second < first + WIDEST_STORED_SPAN ? [numbered(first)] : [];
}

/** `75-09` and `7509`. */
function blockSpellings({ prefix, number }: House, pattern: RegExp) {
  const digits = prefix
    ? [2, 3].map((width) => prefix + `${number}`.padStart(width, '0'))
    : [`${number}`];
  return digits.flatMap((text) => {
    const [whole, block, lot] = pattern.exec(text.replace('-', '')) ?? [];
    if (!whole) return [];
    if (!prefix) return [numbered(Number(lot), `${block}-`)];
    return prefix === `${block}-` ? [numbered(Number(whole))] : [];
  });
}

function otherNumbers(house: House, postcode: string): House[] {
  const { prefix, number } = house;
  if (/[a-z]/.test(prefix)) return [];
  const padded = ZERO_COUNTS.test(postcode)
    ? []
    : [numbered(number, prefix ? '' : '0')];
  if (prefix === '0') return padded;

  const blocks = blockNumberingIn(postcode);
  if (blocks) {
    return [...blockSpellings(house, blocks), ...(prefix ? [] : padded)];
  }
  return prefix
    ? partsOfHyphenated(parseInt(prefix, 10), number)
    : [...padded, ...spansAround(number)];
}

/** The house as typed, then what else it can be, likeliest first. */
export function houseSpellings(house: House, postcode: string): House[] {
  const unlettered = { ...house, suffix: '' };
  const numbers = [unlettered, ...otherNumbers(unlettered, postcode)];
  // 4301-B is more often a suite of 4301 than a house with its own point.
  const { suffix } = house;
  return suffix
    ? [...numbers.slice(0, 2).map((it) => ({ ...it, suffix })), ...numbers]
    : numbers;
}
