/** Lower case, without accents. */
const fold = (text: string) =>
  text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

/** The words of a text, ignoring case, accents and punctuation. */
export const searchWords = (text: string): string[] =>
  fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];

/** A text with nothing but its letters and digits: `2026-CV-01` is `2026cv01`. */
export const searchKey = (text: string) => searchWords(text).join('');

/** Builds a test for keys (see `searchKey`) that hold every word of a query. */
export function keyMatcher(query: string) {
  const words = searchWords(query);
  return (key: string) => words.every((word) => key.includes(word));
}
