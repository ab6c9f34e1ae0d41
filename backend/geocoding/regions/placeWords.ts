import { normalizedWords, withoutInvisibles } from '@psf/core';

const SHORT_WORDS = new Map([
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['fort', 'ft'],
  ['mount', 'mt'],
  ['co', 'county'],
  ['cnty', 'county'],
  ['cty', 'county'],
  ['par', 'parish'],
]);

/** The words of a town's or county's name, each in one spelling. */
export const placeWords = (text: string) =>
  normalizedWords(withoutInvisibles(text).replaceAll('&', ' and ')).map(
    (word) => SHORT_WORDS.get(word) ?? word
  );
