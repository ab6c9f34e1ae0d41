// Which font prints which character. This opens no font, and so is quick.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

export interface Family {
  /** The name of a font's file. */
  regular: string;
  bold: string;
  isRightToLeft: boolean;
  characters: Set<string>;
}

type ListedFamily = Omit<Family, 'characters'> & { characters: string };

const LINE_BREAK = /\r\n?|[\v\f\x85\u2028\u2029]/g;
const JOINER = '[\\u200c\\u200d]';
const INVISIBLE = new RegExp(
  `(?!\\n|${JOINER})[\\p{Cc}\\p{Default_Ignorable_Code_Point}\\ufff9-\\ufffc]`,
  'gu'
);
const IDLE_JOINER = new RegExp(
  `${JOINER}(?<!\\p{sc=Arabic}\\p{M}{0,4}${JOINER})`,
  'gu'
);
/** Text pasted from a PDF can hold these, which a search would not find. */
const LIGATURE = /[\ufb00-\ufb06\ufb50-\ufdef\ufe70-\ufefc]/g;

/** `scripts/lib/buildFonts.mjs` writes these files. */
export const readFontFile = (name: string) =>
  readFileSync(createRequire(import.meta.url).resolve(`#proof-fonts/${name}`));

let families: Family[] | undefined;

export function listFamilies() {
  if (!families) {
    const listed: ListedFamily[] = JSON.parse(
      readFontFile('families.json').toString()
    );
    families = listed.map((it) => ({
      ...it,
      characters: new Set(it.characters),
    }));
  }
  return families;
}

export const canPrint = ({ characters }: Family, text: string) =>
  [...text].every((character) => characters.has(character));

export const findFamily = (text: string) =>
  listFamilies().find((family) => canPrint(family, text));

/**
 * A text as it is printed: composed, with one kind of space and of line break.
 * Of the invisible characters, only those that join or part Arabic letters stay.
 */
export const toPrinted = (text: string) =>
  text
    .replace(LINE_BREAK, '\n')
    .replace(/[\t\p{Zs}]/gu, ' ')
    .replace(INVISIBLE, '')
    .replace(LIGATURE, (ligature) => ligature.normalize('NFKC'))
    .replace(/[\u2010\u2011]/g, '-')
    .replace(IDLE_JOINER, '')
    .normalize('NFC')
    .replace(/ +/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

/** The distinct characters of a text that no font has. */
export const findUnprintable = (text: string) =>
  [...new Set(toPrinted(text))].filter((it) => it !== '\n' && !findFamily(it));
