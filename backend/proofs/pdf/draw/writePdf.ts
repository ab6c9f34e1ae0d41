// Hands pages that are already laid out to pdfmake.
import pdfmake from 'pdfmake';
import type { CanvasElement, Content } from 'pdfmake/interfaces';

import type { Strokes } from '@psf/core';

import { photoMarks } from '../layout/exhibits';
import { draftNotice, watermark } from '../layout/margins';
import { type EmbeddedPhoto, type Mark, PAGE, type Page } from '../marks';
import { openFont } from '../text/shaping';
import { signatureShapes } from './signature';
import { hiddenTextContent, outlineShapes, textContent } from './text';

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

function contentOf(mark: Mark, input: PdfInput): Content[] {
  const { x, y } = mark;
  if ('font' in mark && mark.kind !== 'outline') {
    pdfmake.addFonts({ [mark.font]: { normal: openFont(mark.font).bytes } });
  }
  switch (mark.kind) {
    case 'text':
      return [textContent(mark)];
    case 'hiddenText':
      return hiddenTextContent(mark);
    case 'outline':
      return shapes(outlineShapes(mark));
    case 'signature':
      return shapes(signatureShapes(mark, input.strokes ?? []));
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
    case 'picture': {
      const { photoId: image, width, height } = mark;
      return [{ image, width, height, absolutePosition: { x, y } }];
    }
    case 'exhibit': {
      const { id } = mark.exhibit.photo;
      const photo = input.photos.find((it) => it.id === id);
      if (!photo) throw new Error(`Photo ${id} was not given.`);
      return photoMarks(mark, photo).flatMap((it) => contentOf(it, input));
    }
  }
}

export function writePdf(input: PdfInput) {
  const { title, author, subject, createdAt, isDraft, pages, photos } = input;
  const content = pages.map((page, index): Content => {
    const marks = isDraft ? [...watermark(), ...page, ...draftNotice()] : page;
    return {
      stack: marks.flatMap((mark) => contentOf(mark, input)),
      pageBreak: index > 0 ? 'before' : undefined,
    };
  });
  // pdfmake takes a named picture as bytes too. The types have only addresses.
  const images = Object.fromEntries(
    photos.map(({ id, bytes }) => [id, bytes as unknown as string])
  );
  return pdfmake
    .createPdf({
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
      content,
      images,
    })
    .getBuffer();
}
