// Draws pages that are already laid out. pdfmake opens the document, and the
// PDFKit under it draws: pdfmake would hold every word of every page in memory.
import { setImmediate } from 'node:timers/promises';
import pdfmake from 'pdfmake';

import type { Strokes } from '@psf/core';

import { readStaged, release } from '../bytes';
import { photoMarks } from '../layout/exhibits';
import { draftNotice, watermark } from '../layout/margins';
import { type EmbeddedPhoto, type MarkOf, PAGE, type Page } from '../marks';
import { collect } from './collect';
import { outlineDrawer } from './outlines';
import { drawSignature } from './signature';
import { drawHiddenText, drawText } from './text';

export interface PdfOptions {
  isDraft: boolean;
  strokes: Strokes | null;
  createdAt: Date;
}

export interface PdfInput extends PdfOptions {
  title: string;
  author: string;
  subject: string;
  pages: Page[];
  photos: EmbeddedPhoto[];
  /** It will only be looked at, and never searched or kept. */
  isForPicture?: boolean;
}

const RULE_WIDTH = 0.6;
/** Room that is never written takes no memory, but outgrowing it copies every photo. */
const BYTES_FOR_A_PAGE = 2 ** 18;

// Fonts and photos are given as bytes, so there is nothing to fetch or open.
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(() => false);

type Pdf = PDFKit.PDFDocument;

function drawRule(pdf: Pdf, { x, y, width, height }: MarkOf<'rule'>) {
  pdf.lineWidth(RULE_WIDTH);
  pdf
    .moveTo(x, y)
    .lineTo(x + width, y + height)
    .stroke('black');
}

function drawBox(pdf: Pdf, { x, y, width, height, fill, edge }: MarkOf<'box'>) {
  pdf.lineWidth(RULE_WIDTH).rect(x, y, width, height);
  if (!fill) pdf.stroke(edge ?? 'black');
  else if (edge) pdf.fillAndStroke(fill, edge);
  else pdf.fill(fill);
}

function findPhoto({ photos }: PdfInput, id: string) {
  const photo = photos.find((it) => it.id === id);
  if (!photo) throw new Error(`Photo ${id} was not given.`);
  return photo;
}

const completed = (page: Page, input: PdfInput) => [
  ...page.flatMap((mark) =>
    mark.kind === 'exhibit'
      ? photoMarks(mark, findPhoto(input, mark.exhibit.photo.id))
      : mark
  ),
  ...(input.isDraft ? [...draftNotice(), ...watermark()] : []),
];

async function drawPicture(pdf: Pdf, mark: MarkOf<'picture'>, input: PdfInput) {
  const { x, y, width, height, photoId } = mark;
  const bytes = readStaged(findPhoto(input, photoId));
  pdf.image(bytes, x, y, { width, height });
  release(bytes);
  // Lets the stream pass this photo on before it takes the next.
  await setImmediate();
}

async function drawPages(pdf: Pdf, input: PdfInput) {
  const drawOutline = outlineDrawer(pdf);
  for (const [index, page] of input.pages.entries()) {
    if (index > 0) pdf.addPage();
    for (const mark of completed(page, input)) {
      if (mark.kind === 'text') drawText(pdf, mark, input.isForPicture);
      if (mark.kind === 'hiddenText' && !input.isForPicture) {
        drawHiddenText(pdf, mark);
      }
      if (mark.kind === 'outline') drawOutline(mark);
      if (mark.kind === 'rule') drawRule(pdf, mark);
      if (mark.kind === 'box') drawBox(pdf, mark);
      if (mark.kind === 'picture') await drawPicture(pdf, mark, input);
      if (mark.kind === 'signature')
        drawSignature(pdf, mark, input.strokes ?? []);
    }
    await setImmediate();
  }
  pdf.end();
}

export async function writePdf(input: PdfInput) {
  const { title, author, subject, createdAt, isDraft } = input;
  const pdf = pdfmake.createPdf({
    version: '1.7',
    language: 'en-US',
    displayTitle: true,
    info: {
      ...{ title: isDraft ? `DRAFT: ${title}` : title, author, subject },
      creator: 'Process Server Field',
      creationDate: createdAt,
      modDate: createdAt,
    },
    pageSize: { ...PAGE },
    content: [],
  });
  const stream = await pdf.getStream();
  const photoBytes = input.photos.reduce((sum, it) => sum + it.length, 0);
  const [bytes] = await Promise.all([
    collect(stream, photoBytes + input.pages.length * BYTES_FOR_A_PAGE),
    drawPages(stream, input),
  ]);
  return bytes;
}
