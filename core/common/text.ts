const withoutCaseOrAccents = (text: string) =>
  text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

const wordsOf = (text: string): string[] => text.match(/[\p{L}\p{N}]+/gu) ?? [];

/**
 * The words of a text, without case, accents or punctuation. Imported addresses
 * are stored in this form, so its results must never change.
 */
export const normalizedWords = (text: string) =>
  wordsOf(withoutCaseOrAccents(text));

/** `normalizedWords`, run together: `St. Louis` is `stlouis`. */
export const normalizedKey = (text: string) => normalizedWords(text).join('');

/** What people type for letters that Unicode does not count as accented. */
const PLAIN_SPELLINGS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ə: 'a',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ŧ: 't',
  þ: 'th',
  ς: 'σ',
  // Apostrophes such as the ʻokina, which Unicode counts as letters.
  '\u02bb': "'",
  '\u02bc': "'",
  '\u02be': "'",
  '\u02bf': "'",
};
const SPECIAL_LETTERS = new RegExp(Object.keys(PLAIN_SPELLINGS).join('|'), 'g');

/** The words of a text for searching, with a space between: `Đặng` is `dang`. */
export function fold(text: string) {
  // Most text is ASCII, and a phone folds it several times faster this way.
  if (/^[ -~]*$/.test(text)) {
    return text
      .toLowerCase()
      .replace(/[^a-z\d]+/g, ' ')
      .trim();
  }
  const plain = withoutCaseOrAccents(text).replace(
    SPECIAL_LETTERS,
    (letter) => PLAIN_SPELLINGS[letter] ?? letter
  );
  return wordsOf(plain).join(' ');
}

/** A folded text without its spaces. */
export const foldedKey = (text: string) => fold(text).replaceAll(' ', '');

/** Builds a test of whether a `foldedKey` holds every word of a query. */
export function keyMatcher(query: string) {
  const words = fold(query).split(' ');
  return (key: string) => words.every((word) => key.includes(word));
}
