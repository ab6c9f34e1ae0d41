import { normalize } from './normalize';
import { NUMBER_IN_WORDS, readNumberWords } from './numberWords';

/** `37-12B` is prefix `37-`, number 12 and suffix `b`. */
export interface House {
  prefix: string;
  number: number;
  suffix: string;
}

const PREFIXES = [
  // Queens and Hawaii, and also the first number of `1941-43`.
  String.raw`\d{1,8}-`,
  // The grids of Wisconsin (`W156 N11500`) and Illinois (`1S280`).
  String.raw`[nsew] ?\d{1,8}[ -]?[nsew](?: (?=\d{3}))?`,
  String.raw`\d{1,3} ?[nsew] (?=\d{3}$)|\d{1,3}[nsew]`,
  // `G-1077` in Flint, `N 1234` in Wisconsin and `AB12` in Puerto Rico.
  String.raw`[a-z]{1,2}-?|[a-z] `,
  // Portland's `0110`. More zeros than one are padding.
  String.raw`0(?=[1-9]\d)`,
];
const FRACTION = '(?:1/[234]|3/4)';
const SUFFIX = String.raw`-?[a-z]| [a-z]$|-[a-z]\d{1,3}|[ -]${FRACTION}[a-z]?`;

/** A house number in normalized text. A letter set apart counts only at the end. */
export const HOUSE = String.raw`(?:(${PREFIXES.join('|')})?(\d{1,8})(?:\.0+)?(${SUFFIX})?|${NUMBER_IN_WORDS})`;
const ONLY_HOUSE = new RegExp(`^${HOUSE}$`);

export function readHouse(text: string): House | null {
  const [whole, prefix = '', digits, suffix = ''] =
    ONLY_HOUSE.exec(normalize(text)) ?? [];
  if (!whole) return null;
  return {
    prefix: /[a-z]/.test(prefix) ? prefix.replace(/[ -]/g, '') : prefix,
    number: digits ? Number(digits) : readNumberWords(whole),
    suffix: suffix.replace(/^[ -]/, suffix.includes('/') ? ' ' : ''),
  };
}

export const houseKey = ({ prefix, number, suffix }: House) =>
  `${prefix}${number}${suffix}`;
