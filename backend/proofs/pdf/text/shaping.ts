// Turns text into glyphs. Lengths are in ems.
import { type Font, create } from 'fontkit';
import { LRUCache } from 'lru-cache';

import { readFontFile } from './families';
import { bidi } from './letters';

export interface Phrase {
  text: string;
  font: string;
  isRightToLeft: boolean;
}

/** With these features off, each character has one glyph, and the other way round. */
export const unshaped = () =>
  Object.fromEntries(
    'ccmp locl isol init medi fina rlig liga clig calt rtlm kern mark mkmk'
      .split(' ')
      .map((feature) => [feature, false])
  );

const fonts = new Map<string, { bytes: Buffer; font: Font }>();
const widths = new LRUCache<string, number>({
  maxSize: 500_000,
  sizeCalculation: (_width, key) => key.length,
});

export function openFont(name: string) {
  let opened = fonts.get(name);
  if (!opened) {
    const bytes = readFontFile(name);
    const font = create(bytes);
    if ('fonts' in font) throw new Error(`${name} holds several fonts.`);
    opened = { bytes, font };
    fonts.set(name, opened);
  }
  return opened;
}

/** An opening bracket faces the other way in right-to-left text. */
const mirrored = (text: string, font: Font) =>
  text.replace(/./gsu, (character) => {
    const mirror = bidi.getMirroredCharacter(character);
    return mirror && font.hasGlyphForCodePoint(mirror.charCodeAt(0))
      ? mirror
      : character;
  });

function shape({ text, font: name, isRightToLeft }: Phrase) {
  const { font } = openFont(name);
  const run = isRightToLeft
    ? font.layout(mirrored(text, font), { rtlm: false }, null, null, 'rtl')
    : font.layout(text, [], null, null, 'ltr');
  if (run.glyphs.some(({ id }) => id === 0)) {
    throw new Error(`${name} lacks a glyph that a proof needs.`);
  }
  return { run, em: font.unitsPerEm };
}

/** Each word with its space, as pdfmake shapes them, from left to right. */
export function wordsOf(phrase: Phrase): Phrase[] {
  const words = phrase.text
    .split(/(?<= )/)
    .map((text) => ({ ...phrase, text }));
  return phrase.isRightToLeft ? words.reverse() : words;
}

function widthOfWord(word: Phrase) {
  const key = `${word.font} ${word.isRightToLeft} ${word.text}`;
  let width = widths.get(key);
  if (width === undefined) {
    const { run, em } = shape(word);
    width = run.advanceWidth / em;
    widths.set(key, width);
  }
  return width;
}

export const widthOf = (phrase: Phrase) =>
  wordsOf(phrase).reduce((sum, word) => sum + widthOfWord(word), 0);

/** An SVG path in points, which starts at the left of the baseline. */
export function outlineOf(word: Phrase, size: number, degrees = 0) {
  const { run, em } = shape(word);
  const scale = size / em;
  let pen = 0;
  return run.glyphs
    .map(({ path }, index) => {
      const { xOffset = 0, yOffset = 0 } = run.positions[index] ?? {};
      const placed = path.translate(pen + xOffset, yOffset);
      pen += run.positions[index]?.xAdvance ?? 0;
      return placed
        .rotate((degrees * Math.PI) / 180)
        .scale(scale, -scale)
        .toSVG();
    })
    .join('');
}
