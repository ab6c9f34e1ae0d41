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
const QUOTATION = `“(\\P{L}{0,20}${RIGHT_TO_LEFT.source}[^”]*)(”?)`;
const COMMA_BEFORE_NUMBER = ',(?= [\\d(+])';
/** After one letter, it ends an initial or a title. */
const FULL_STOP = '(?<=[\\p{L}\\p{M})]{2})\\.(?= )';
const QUOTATION_OR_PAUSE = new RegExp(
  [QUOTATION, COMMA_BEFORE_NUMBER, FULL_STOP].join('|'),
  'gu'
);
/** Such as "(713) 555-0142", and the number of "1200 Main St". */
const AMERICAN_NUMBER = /(\(\d{3}\) ?)?\d+(-\d+)+|\d+(?= [A-Z])/g;
const START_OF_ISOLATE = '\u2067';
const END_OF_ISOLATE = '\u2069';

export const isOdd = (level: number) => level % 2 === 1;

/**
 * A right-to-left quotation keeps its own numbers and full stop. Outside one, an
 * Arabic name does not run on into a number after a comma, or the next sentence.
 */
const asEnglishSentence = (text: string) =>
  text.replace(QUOTATION_OR_PAUSE, (_match, quoted?: string, end?: string) =>
    quoted ? START_OF_ISOLATE + quoted + (end && END_OF_ISOLATE) : 'a'
  );

/** The levels are those of a stand-in of the same length, which holds hints. */
function findLevels(text: string, direction: 'ltr' | 'auto') {
  if (!RIGHT_TO_LEFT.test(text)) return { levels: [], level: 0 };
  // After Arabic, 555-0142 would otherwise print as 0142-555.
  const standIn = text.replace(AMERICAN_NUMBER, (it) => 'a'.repeat(it.length));
  const { levels, paragraphs } = bidi.getEmbeddingLevels(
    direction === 'ltr' ? asEnglishSentence(standIn) : standIn,
    direction
  );
  return { levels, level: paragraphs[0]?.level ?? 0 };
}

function toLetters(text: string, level: number, preferred?: Family): Letter[] {
  const family =
    preferred && canPrint(preferred, text) ? preferred : findFamily(text);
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
  let script: Family | undefined;
  for (const { 0: letter, index } of text.matchAll(LETTER)) {
    const depth = levels[index] ?? 0;
    const last = letters.at(-1)?.family;
    if (last?.isRightToLeft) script = last;
    // A right-to-left phrase keeps one font, or a reader would take it for several.
    const isInPhrase = isOdd(depth) || (depth > 0 && last === script);
    letters.push(...toLetters(letter, depth, isInPhrase ? script : undefined));
  }
  return { letters, level };
}
