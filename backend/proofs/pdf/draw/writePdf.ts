// Hands pages that are already laid out to pdfmake.
import { setImmediate } from 'node:timers/promises';
import pdfmake from 'pdfmake';
import type { CanvasElement, Content } from 'pdfmake/interfaces';

import type { Strokes } from '@psf/core';

import { readStaged, release } from '../bytes';
import { photoMarks } from '../layout/exhibits';
import { draftNotice, watermark } from '../layout/margins';
import { type EmbeddedPhoto, type Mark, PAGE, type Page } from '../marks';
import { openFont } from '../text/shaping';
import { collect } from './collect';
import { outlineDrawer } from './outlines';
import { signatureShapes } from './signature';
import { hiddenTextContent, textContent } from './text';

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
}

const RULE_WIDTH = 0.6;

// Fonts and photos are given as bytes, so there is nothing to fetch or open.
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(() => false);

const shapes = (canvas: CanvasElement[]): Content[] =>
  canvas.length > 0 ? [{ canvas, absolutePosition: { x: 0, y: 0 } }] : [];

function contentOf(mark: Mark, strokes: Strokes): Content[] {
  const { x, y } = mark;
  if ('font' in mark && mark.kind !== 'outline') {
    pdfmake.addFonts({ [mark.font]: { normal: openFont(mark.font).bytes } });
  }
  switch (mark.kind) {
    case 'text':
      return [textContent(mark)];
    case 'hiddenText':
      return hiddenTextContent(mark);
    case 'signature':
      return shapes(signatureShapes(mark, strokes));
    case 'rule': {
      const end = { x2: x + mark.width, y2: y + mark.height };
      return shapes([
        { type: 'line', x1: x, y1: y, ...end, lineWidth: RULE_WIDTH },
      ]);
    }
    case 'box': {
      const { width: w, height: h, fill: color, edge: lineColor } = mark;
      return shapes([
        { type: 'rect', x, y, w, h, color, lineColor, lineWidth: RULE_WIDTH },
      ]);
    }
    default:
      return [];
  }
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

/** pdfmake would hash each photo, and write out each outline anew. PDFKit does not. */
async function drawOver(
  pdf: PDFKit.PDFDocument,
  pages: Page[],
  input: PdfInput
) {
  const drawOutline = outlineDrawer(pdf);
  for (const [index, page] of pages.entries()) {
    pdf.switchToPage(index);
    pdf.opacity(1);
    for (const mark of page) {
      if (mark.kind === 'outline') drawOutline(mark);
      if (mark.kind !== 'picture') continue;
      const { x, y, width, height, photoId } = mark;
      const bytes = readStaged(findPhoto(input, photoId));
      pdf.image(bytes, x, y, { width, height });
      release(bytes);
      // Lets the stream pass this photo on before it takes the next.
      await setImmediate();
    }
  }
}

export async function writePdf(input: PdfInput) {
  const { title, author, subject, createdAt, isDraft, strokes } = input;
  const pages = input.pages.map((page) => completed(page, input));
  const pdf = pdfmake.createPdf(
    {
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
      pageMargins: 0,
      content: pages.map((page, index) => ({
        stack: page.flatMap((mark) => contentOf(mark, strokes ?? [])),
        pageBreak: index > 0 ? 'before' : undefined,
      })),
    },
    { bufferPages: true }
  );
  const stream = await pdf.getStream();
  const photoBytes = input.photos.reduce((sum, it) => sum + it.length, 0);
  const [bytes] = await Promise.all([
    collect(stream, photoBytes),
    drawOver(stream, pages, input).then(() => stream.end()),
  ]);
  return bytes;
}
