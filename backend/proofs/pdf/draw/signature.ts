import type { CanvasElement } from 'pdfmake/interfaces';

import { SIGNATURE_ASPECT, type Strokes } from '@psf/core';

import type { MarkOf } from '../marks';

const INK = '#10204f';
const PEN_WIDTH = 1.3;
/** A signature dips a little below its line. */
const DIP = 3;

/** The strokes keep their shape, and are moved down onto the line. */
export function signatureShapes(
  { x: left, y: line, width }: MarkOf<'signature'>,
  strokes: Strokes
) {
  const height = width / SIGNATURE_ASPECT;
  const lowest = Math.max(...strokes.flat().map(([, y]) => y));
  return strokes.flatMap((stroke): CanvasElement[] => {
    const points = stroke.map(([x, y]) => ({
      x: left + x * width,
      y: line + DIP + (y - lowest) * height,
    }));
    const [first] = points;
    if (!first) return [];
    if (points.every(({ x, y }) => x === first.x && y === first.y)) {
      const radius = PEN_WIDTH * 0.75;
      return [
        { type: 'ellipse', ...first, r1: radius, r2: radius, color: INK },
      ];
    }
    return [
      {
        type: 'polyline',
        points,
        lineColor: INK,
        lineWidth: PEN_WIDTH,
        lineCap: 'round',
        lineJoin: 'round',
      },
    ];
  });
}
