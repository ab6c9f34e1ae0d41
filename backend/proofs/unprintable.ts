import { findUnprintable } from './pdf';

const MOST_NAMED = 3;

const withCodePoint = (character: string) => {
  const hex = character.codePointAt(0)?.toString(16).toUpperCase() ?? '';
  return `“${character}” (U+${hex.padStart(4, '0')})`;
};

/** Names the characters of a text that no font has. Null if it can be printed. */
export function describeUnprintable(text: string) {
  const characters = findUnprintable(text);
  if (characters.length === 0) return null;
  const named = characters.slice(0, MOST_NAMED).map(withCodePoint).join(', ');
  const others = characters.length > MOST_NAMED ? ' and others' : '';
  return `${named}${others}, which a proof cannot print`;
}
