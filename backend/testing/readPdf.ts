// Reads a PDF with pdf.js, which shares no code with what wrote it.
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

const MARGIN = 72;

export const openPdf = (bytes: Uint8Array) =>
  getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;

/** Each page's pieces of text, placed in points from its top left corner. */
export async function readPdfPieces(bytes: Uint8Array) {
  const pdf = await openPdf(bytes);
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const page = await pdf.getPage(number);
    const [, , , height] = page.view;
    const { items } = await page.getTextContent();
    pages.push(
      items
        .filter((item) => 'str' in item)
        .map(({ str, hasEOL, width, transform: [, , , , x, up] }) => ({
          ...{ text: str + (hasEOL ? ' ' : ''), x, y: height - up, width },
          isInMargin: up < MARGIN || up > height - MARGIN,
        }))
    );
  }
  await pdf.destroy();
  return pages;
}

const joined = (texts: string[]) => texts.join(' ').replace(/\s+/g, ' ').trim();

const textOf = (pieces: { text: string }[]) =>
  joined([pieces.map(({ text }) => text).join('')]);

export const readPdfPages = async (bytes: Uint8Array) =>
  (await readPdfPieces(bytes)).map(textOf);

/** The footers come last, so that a sentence stays whole across two pages. */
export async function readPdf(bytes: Uint8Array) {
  const pages = await readPdfPieces(bytes);
  const partOf = (isInMargin: boolean) =>
    pages.map((page) =>
      textOf(page.filter((it) => it.isInMargin === isInMargin))
    );
  return joined([...partOf(false), ...partOf(true)]);
}
