import { SIGNATURE_ASPECT, type Strokes } from '@psf/core';

import type { MarkOf } from '../marks';

const INK = '#10204f';
const PEN_WIDTH = 1.3;
/** A signature dips a little below its line. */
const DIP = 3;

/** The strokes keep their shape, and are moved down onto the line. */
export function placeStrokes(
  { x: left, y: line, width }: MarkOf<'signature'>,
  strokes: Strokes
) {
  const height = width / SIGNATURE_ASPECT;
  const lowest = Math.max(...strokes.flat().map(([, y]) => y));
  return strokes.map((stroke) =>
    stroke.map(([x, y]) => ({
      x: left + x * width,
      y: line + DIP + (y - lowest) * height,
    }))
  );
}

export function drawSignature(
  pdf: PDFKit.PDFDocument,
  mark: MarkOf<'signature'>,
  strokes: Strokes
) {
  pdf.save().lineWidth(PEN_WIDTH).lineCap('round').lineJoin('round');
  for (const [first, ...rest] of placeStrokes(mark, strokes)) {
    if (!first) continue;
    if (rest.every(({ x, y }) => x === first.x && y === first.y)) {
      pdf.circle(first.x, first.y, PEN_WIDTH * 0.75).fill(INK);
      continue;
    }
    pdf.moveTo(first.x, first.y);
    for (const { x, y } of rest) pdf.lineTo(x, y);
    pdf.stroke(INK);
  }
  pdf.restore();
}
