import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import {
  CAPTION,
  NO_PHOTOS,
  documentOf,
  pdfOf,
  rowOf,
} from '../../testing/proofDocuments';
import { readPdf } from '../../testing/readPdf';
import { drawDraftPage } from './index';
import { findUnprintable, listFamilies, toPrinted } from './text/families';
import { shapeWords } from './text/shaping';
import { setText } from './text/wrap';

const NAMES = {
  Vietnamese: 'Nguyễn Thị Hồng Đào',
  Polish: 'Łukasz Żółć-Wiśniewski',
  Greek: 'Γιώργος Παπαδόπουλος',
  Russian: 'Фёдор Щербаков',
  Hebrew: 'שָׁלוֹם בן דוד',
  'simplified Chinese': '张伟',
  'traditional Chinese': '陳國華',
  Japanese: '髙橋 さくら・スミス',
  Korean: '김민준',
  Arabic: 'محمد بن عبد السلام',
  'Arabic, of letters that differ in their dots': 'بثينة نبيت جحخ',
  'Arabic, with vowels': 'مُحَمَّد عَلِي',
  'Arabic, with digits and brackets': 'يوسف (الابن) 123 علي ٤٥ حسن',
  Urdu: 'ٹیپو چودھری',
};

const SENTENCE = 'ذهبت إلى المنزل رقم ١٢٣ ولم يكن هناك أحد';

const paragraph = async (text: string) =>
  readPdf(await pdfOf({ paragraphs: [{ text }] }));

const marksOf = (text: string, width = 468) =>
  setText(text, { size: 11, leading: 15 }, { x: 0, width }).map((line) =>
    line
      .filter((mark) => mark.kind === 'text' || mark.kind === 'outline')
      .sort((a, b) => a.x - b.x)
  );

const fromLeftToRight = (text: string) =>
  marksOf(text).flatMap((line) => line.map((mark) => mark.text.trim()));

const glyphsOf = (text: string) =>
  marksOf(text)
    .flat()
    .flatMap(shapeWords)
    .flatMap(({ glyphs }) => glyphs.map(({ id }) => id));

test.each(Object.entries(NAMES))(
  'a name in %s is found wherever it is printed',
  async (_language, typed) => {
    const name = typed.normalize('NFC');
    expect(findUnprintable(name)).toEqual([]);
    const read = await readPdf(
      await pdfOf({
        caption: { ...CAPTION, court: `Court of ${name}`, defendant: name },
        paragraphs: [
          { text: `I left them with ${name} at the door.`, items: [name] },
          { text: 'Attempts:', attempts: [rowOf(1, [name])] },
        ],
        signer: [name],
      })
    );
    // Two accents on one letter may come in either order.
    const text = read.normalize('NFC');
    expect(text).toContain(`I left them with ${name} at the door.`);
    expect(text.split(name).length - 1).toBe(6);
  }
);

test('text that was typed decomposed, or pasted with ligatures, is found', async () => {
  const decomposed = `${NAMES.Vietnamese} ${NAMES.Korean}`.normalize('NFD');
  expect(
    await paragraph(`${decomposed} o\ufb03ce certification PSC\u201114402`)
  ).toContain('Nguyễn Thị Hồng Đào 김민준 office certification PSC-14402');
});

test('a name or number is not split at the end of a line', async () => {
  const phrase = 'and PSC-14402 of 陳國華 김민준 Żółć-Wiśniewski';
  const text = Array.from({ length: 30 }, (_, n) => `${n} ${phrase}`).join(' ');
  expect(await paragraph(text)).toContain(text);
});

test('a name that is wider than its column is split at its hyphen', () => {
  const lines = marksOf('Jan Brzęczyszczykiewicz-Źdźbło', 115);
  expect(lines.map(([{ text }]) => text)).toEqual([
    'Jan',
    'Brzęczyszczykiewicz-',
    'Źdźbło',
  ]);
});

describe('right-to-left text', () => {
  test('a long note keeps its order from line to line', async () => {
    const note = Array.from({ length: 100 }, (_, n) => `${SENTENCE} ${n} مرة`);
    expect(await paragraph(`My notes read: “${note.join(' ')}”`)).toContain(
      note.join(' ')
    );
  });

  test('the first words are on the first line', () => {
    const [first, ...rest] = marksOf(`محمد ${SENTENCE} ${SENTENCE}`, 100);
    expect(first.at(-1).text).toMatch(/^محمد/);
    expect(rest.length).toBeGreaterThan(1);
  });

  test.each([
    ['by علي 12 حسن today', ['by', 'حسن', '12', 'علي', 'today']],
    ['شركة النور, (713) 555-0142', ['شركة النور', ', (713) 555-0142']],
    ['call علي 555-0142', ['call', 'علي', '555-0142']],
    ['by علي 2020 LLC', ['by', 'علي', '2020 LLC']],
    ['with علي. حسن lives here', ['with', 'علي', '.', 'حسن', 'lives here']],
    ['with דוד. שרה lives here', ['with', 'דוד', '.', 'שרה', 'lives here']],
    ['with د. حسن today', ['with', 'د. حسن', 'today']],
    ['“رقم (713) 555-0142 فقط”', ['“', 'فقط', '(713) 555-0142', 'رقم', '”']],
    ['“إلى 1200 Main St فقط”', ['“', 'فقط', '1200', 'Main St', 'إلى', '”']],
    ['read: “علي Apt حسن.”', ['read: “', 'حسن.', 'Apt', 'علي', '”']],
  ])('%s is in the right order', (text, expected) => {
    expect(fromLeftToRight(text)).toEqual(expected);
  });

  test('letters join, unless a non-joiner parts them', () => {
    const [alone] = glyphsOf('م');
    expect(glyphsOf('ممم')).not.toContain(alone);
    expect(glyphsOf('م\u200cم').filter((id) => id === alone)).toHaveLength(2);
  });

  test('brackets face inwards', () => {
    const [open, close] = glyphsOf('علي (1) علي').filter(
      (id) => !glyphsOf('علي 1 علي').includes(id)
    );
    const font = marksOf('علي')[0][0].font;
    const [{ glyphs }] = shapeWords({ text: '()', font, isRightToLeft: false });
    expect([open, close]).toEqual(glyphs.map(({ id }) => id));
  });

  test('it leaves ink on the page, though its text is hidden', async () => {
    const inkOf = async (text: string) => {
      const document = documentOf({ paragraphs: [{ text }] });
      const picture = await drawDraftPage(NO_PHOTOS, document, 1);
      const pixels = await sharp(picture).grayscale().raw().toBuffer();
      return pixels.filter((value) => value < 128).length;
    };
    expect((await inkOf(SENTENCE)) - (await inkOf('.'))).toBeGreaterThan(1000);
  });
});

describe('what can be printed', () => {
  test('invisible characters print as nothing', async () => {
    const typed =
      '\ufeffDa\u200bna\u200d\tWhit\u00adfield\ufe0f\r\n\u202eat\u202c\u00a0the' +
      '\u0000\u0007\u2028\u200edo\u200cor\u{e0100}\ufffc';
    expect(findUnprintable(typed)).toEqual([]);
    expect(await paragraph(typed)).toContain('1. Dana Whitfield at the door I');
  });

  test.each([
    ['an emoji', '🐕'],
    ['Devanagari', 'क'],
    ['Thai', 'ก'],
    ['a private character', '\uf001'],
    ['a loose Korean letter', '\u1100'],
    ['half of a pair', '\ud83d'],
  ])('%s is named once, and is never drawn', async (_name, character) => {
    const text = `A ${character} and ${character}`;
    expect(findUnprintable(text)).toEqual([character]);
    await expect(paragraph(text)).rejects.toThrow('No font has the character');
  });

  test('every character that is called printable has a glyph in both weights', () => {
    for (const { characters, regular, bold } of listFamilies()) {
      const text = [...characters].join('').replace(/.{20}/gsu, '$& ');
      expect(findUnprintable(text)).toEqual([]);
      for (const isBold of regular === bold ? [false] : [false, true]) {
        const style = { size: 11, leading: 15, isBold };
        expect(setText(text, style, { x: 0, width: 1e6 })).not.toEqual([]);
      }
    }
  });

  test('printing a printed text again changes nothing', () => {
    const printed = toPrinted(' a \u200b b\r\n\n\n\n c\u200c می\u200cخواهم ');
    expect(printed).toBe('a b\n\nc می\u200cخواهم');
    expect(toPrinted(printed)).toBe(printed);
  });
});
