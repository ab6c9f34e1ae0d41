import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Each page's text, read by pdf.js, which shares no code with what wrote it. */
export async function readPdfPages(bytes: Uint8Array) {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 })
    .promise;
  const pages: string[] = [];
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    const text = items
      .map((item) => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : ''))
      .join('');
    pages.push(text.replace(/\s+/g, ' ').trim());
  }
  await pdf.destroy();
  return pages;
}

export const readPdf = async (bytes: Uint8Array) =>
  (await readPdfPages(bytes)).join(' ');
