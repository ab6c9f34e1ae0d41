import { withoutInvisibles } from '../common/invisibles';
import { normalizedWords } from '../common/text';
import type { Address } from './address';

/** A text with no words, such as an emoji, is only itself. */
const keyOf = (text: string) => normalizedWords(text).join() || text.trim();

/** Compares two texts, ignoring case, accents and punctuation. */
export const sameWords = (a: string, b: string) =>
  a === b || keyOf(a) === keyOf(b);

/** Older releases kept the invisible marks of a pasted address. */
const samePart = (a: string, b: string) =>
  a === b || sameWords(withoutInvisibles(a), withoutInvisibles(b));

const zipOf = ({ postcode }: Address) =>
  withoutInvisibles(postcode).slice(0, 5);

/** A ZIP code that one of them lacks makes no difference. */
export const sameAddress = (a: Address, b: Address) =>
  samePart(a.addressLine, b.addressLine) &&
  samePart(a.city, b.city) &&
  samePart(a.state, b.state) &&
  (!a.postcode || !b.postcode || sameWords(zipOf(a), zipOf(b)));
