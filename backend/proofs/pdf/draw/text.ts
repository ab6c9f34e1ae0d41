import { create } from 'fontkit';

import type { MarkOf } from '../marks';
import { reversed } from '../text/line';
import { openFont, unshaped } from '../text/shaping';

type Pdf = PDFKit.PDFDocument;

const ON_ONE_LINE = { lineBreak: false, baseline: 'alphabetic' } as const;

const pictureFonts = new Map<string, ReturnType<typeof create>>();

/**
 * Parsing a font takes longer than drawing a page. A parsed one remembers what
 * its glyphs stood for in earlier texts, so a PDF that is kept parses its own.
 */
function pictureFont(name: string) {
  const font = pictureFonts.get(name) ?? create(openFont(name).bytes);
  pictureFonts.set(name, font);
  // PDFKit takes a fontkit font too. The types have only files.
  return font as unknown as Buffer;
}

const inFont = (pdf: Pdf, name: string, size: number, isForPicture = false) =>
  pdf
    .registerFont(name, isForPicture ? pictureFont(name) : openFont(name).bytes)
    .font(name)
    .fontSize(size);

export function drawText(pdf: Pdf, mark: MarkOf<'text'>, isForPicture = false) {
  inFont(pdf, mark.font, mark.size, isForPicture)
    .fillColor(mark.color)
    .text(mark.text, mark.x, mark.y, ON_ONE_LINE);
}

/** Sized to lie just where its outlines are, so that a match is shown there. */
export function drawHiddenText(pdf: Pdf, mark: MarkOf<'hiddenText'>) {
  const { font } = openFont(mark.font);
  const { advanceWidth, direction } = font.layout(mark.text, unshaped());
  if (advanceWidth === 0 || mark.width === 0) return;
  // The font turns a right-to-left script round once more.
  const text = direction === 'rtl' ? reversed(mark.text) : mark.text;
  // PDFKit documents this way to turn features off. The types have only lists.
  const features = unshaped() as unknown as [];
  inFont(pdf, mark.font, (mark.width * font.unitsPerEm) / advanceWidth)
    .save()
    .fillColor('black', 0)
    .text(text, mark.x, mark.y, { ...ON_ONE_LINE, features })
    .restore();
}
