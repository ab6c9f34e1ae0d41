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

interface Shape {
  glyphs: { id: number; x: number; y: number }[];
  width: number;
}

/** With these features off, each character has one glyph, and the other way round. */
export const unshaped = () =>
  Object.fromEntries(
    'ccmp locl isol init medi fina rlig liga clig calt rtlm kern mark mkmk'
      .split(' ')
      .map((feature) => [feature, false])
  );

const fonts = new Map<string, { bytes: Buffer; font: Font }>();
const shapes = new LRUCache<string, Shape>({
  maxSize: 100_000,
  sizeCalculation: ({ glyphs }) => glyphs.length + 1,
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

function shape({ text, font: name, isRightToLeft }: Phrase): Shape {
  const { font } = openFont(name);
  const { glyphs, positions } = isRightToLeft
    ? font.layout(mirrored(text, font), { rtlm: false }, null, null, 'rtl')
    : font.layout(text, [], null, null, 'ltr');
  const em = font.unitsPerEm;
  let width = 0;
  const placed = positions.map(({ xAdvance, xOffset, yOffset }, index) => {
    const id = glyphs[index]?.id;
    if (!id) throw new Error(`${name} lacks a glyph that a proof needs.`);
    const x = width + xOffset / em;
    width += xAdvance / em;
    return { id, x, y: yOffset / em };
  });
  return { glyphs: placed, width };
}

/** Each word with its space, as pdfmake shapes them, from left to right. */
export function shapeWords(phrase: Phrase) {
  const words = phrase.text.split(/(?<= )/).map((text) => {
    const key = `${phrase.font} ${phrase.isRightToLeft} ${text}`;
    let word = shapes.get(key);
    if (!word) {
      word = shape({ ...phrase, text });
      shapes.set(key, word);
    }
    return word;
  });
  return phrase.isRightToLeft ? words.reverse() : words;
}

export const widthOf = (phrase: Phrase) =>
  shapeWords(phrase).reduce((sum, { width }) => sum + width, 0);
