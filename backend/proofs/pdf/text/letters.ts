import bidiFactory from 'bidi-js';

import { type Family, canPrint, findFamily } from './families';

/** A character with its accents. */
export interface Letter {
  text: string;
  family: Family;
  /** Of Unicode's bidirectional algorithm. An odd one runs right to left. */
  level: number;
}

export const bidi = bidiFactory();

const LETTER = /.[\p{M}\u200c\u200d]{0,8}/gsu;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff]/;
const COMMA_BEFORE_NUMBER = /,(?= [\d(+])/g;

export const isOdd = (level: number) => level % 2 === 1;

function findLevels(text: string, direction: 'ltr' | 'auto') {
  if (!RIGHT_TO_LEFT.test(text)) return { levels: [], level: 0 };
  // A phone or house number after an Arabic name is no part of that name.
  const guarded =
    direction === 'ltr' ? text.replace(COMMA_BEFORE_NUMBER, 'a') : text;
  const { levels, paragraphs } = bidi.getEmbeddingLevels(guarded, direction);
  return { levels, level: paragraphs[0]?.level ?? 0 };
}

function toLetters(text: string, level: number, last?: Letter): Letter[] {
  // A right-to-left phrase keeps one font, or a reader would take it for several.
  const continues =
    level > 0 && last?.family.isRightToLeft && canPrint(last.family, text);
  const family = continues ? last.family : findFamily(text);
  if (family) return [{ text, family, level }];
  const characters = [...text];
  if (characters.length > 1) {
    return characters.flatMap((it) => toLetters(it, level));
  }
  const hex = text.codePointAt(0)?.toString(16).toUpperCase();
  throw new Error(`No font has the character U+${hex}.`);
}

/** Reads a text that has no line break. Throws if a character is unprintable. */
export function readLetters(text: string, direction: 'ltr' | 'auto') {
  const { levels, level } = findLevels(text, direction);
  const letters: Letter[] = [];
  for (const { 0: letter, index } of text.matchAll(LETTER)) {
    letters.push(...toLetters(letter, levels[index] ?? 0, letters.at(-1)));
  }
  return { letters, level };
}

/** Splits a list wherever an item does not belong with the one before it. */
export function groupNeighbors<Item>(
  items: Item[],
  belongTogether: (last: Item, next: Item) => boolean
) {
  const groups: [Item, ...Item[]][] = [];
  for (const item of items) {
    const group = groups.at(-1);
    const last = group?.at(-1);
    if (group && last && belongTogether(last, item)) group.push(item);
    else groups.push([item]);
  }
  return groups;
}
