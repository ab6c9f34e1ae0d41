import { normalizedWords } from '../common/text';
import type { Address } from './address';

/** A text with no words, such as an emoji, is only itself. */
const keyOf = (text: string) => normalizedWords(text).join() || text.trim();

/** Compares two texts, ignoring case, accents and punctuation. */
export const sameWords = (a: string, b: string) =>
  a === b || keyOf(a) === keyOf(b);

/** A ZIP code that one of them lacks makes no difference. */
export const sameAddress = (a: Address, b: Address) =>
  sameWords(a.addressLine, b.addressLine) &&
  sameWords(a.city, b.city) &&
  sameWords(a.state, b.state) &&
  (!a.postcode ||
    !b.postcode ||
    sameWords(a.postcode.slice(0, 5), b.postcode.slice(0, 5)));
