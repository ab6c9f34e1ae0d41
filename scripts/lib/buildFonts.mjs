// Copies the fonts of a proof into a folder, and lists what each can print.
import { openSync } from 'fontkit';
import { copyFileSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { fromRoot } from './run.mjs';

/**
 * A character takes the first family that has it. A right-to-left family has
 * the letters of one script only, because text is shaped by its first letter.
 * Bold Chinese and Korean would add 17 MB, and so print in the regular weight.
 */
const FAMILIES = [
  {
    source: 'arimo',
    prefix: 'Arimo',
    hasBold: true,
    leavesOut: /\p{sc=Hebrew}/u,
  },
  {
    source: 'arimo',
    prefix: 'Arimo',
    hasBold: true,
    isRightToLeft: true,
    leavesOut: /[^\p{sc=Hebrew}\p{sc=Common}\p{sc=Inherited}]/u,
  },
  {
    source: 'noto-sans-arabic',
    prefix: 'NotoSansArabic',
    hasBold: true,
    isRightToLeft: true,
    leavesOut: /[^\p{sc=Arabic}\p{sc=Common}\p{sc=Inherited}]/u,
  },
  { source: 'noto-sans-sc', prefix: 'NotoSansSC' },
  { source: 'noto-sans-kr', prefix: 'NotoSansKR' },
];

/** Private-use characters mean nothing, and no font here joins loose jamo. */
const NEVER_PRINTED = /[\p{Co}\u1100-\u11ff\ua960-\ua97f\ud7b0-\ud7ff]/u;

function copyFamily(folder, family) {
  const { source, prefix, hasBold, leavesOut, isRightToLeft = false } = family;
  const from = fromRoot('node_modules', '@expo-google-fonts', source);
  const weights = hasBold ? ['400Regular', '700Bold'] : ['400Regular'];
  const files = weights.map((weight) => {
    const file = `${prefix}_${weight}.ttf`;
    copyFileSync(path.join(from, weight, file), path.join(folder, file));
    return file;
  });
  copyFileSync(
    path.join(from, 'LICENSE_FONT'),
    path.join(folder, `${prefix}_LICENSE.txt`)
  );

  const fonts = files.map((file) => openSync(path.join(folder, file)));
  const characters = fonts[0].characterSet
    .filter((code) => fonts.every((font) => font.hasGlyphForCodePoint(code)))
    .map((code) => String.fromCodePoint(code))
    .filter((it) => !NEVER_PRINTED.test(it) && !leavesOut?.test(it))
    .join('');
  return { regular: files[0], bold: files.at(-1), isRightToLeft, characters };
}

export function buildFonts(folder) {
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder);
  writeFileSync(
    path.join(folder, 'families.json'),
    JSON.stringify(FAMILIES.map((family) => copyFamily(folder, family)))
  );
}
