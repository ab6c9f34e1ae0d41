import { expect, it } from 'vitest';

import { strokesSchema } from '@psf/core';

import {
  MAX_POINTS,
  extendStroke,
  inkPieces,
  pointOnPad,
  startStroke,
} from './signature';

it('measures a point in widths and heights of the pad, and holds it inside', () => {
  expect(pointOnPad({ x: 100, y: 80 }, 400)).toEqual([0.25, 0.5]);
  expect(pointOnPad({ x: -9, y: 900 }, 400)).toEqual([0, 1]);
});

it('keeps no point of a finger that only trembles', () => {
  const started = startStroke([], [0.5, 0.5]);
  expect(extendStroke(started, [0.502, 0.505])).toBe(started);
  expect(extendStroke(started, [0.52, 0.5])[0]).toHaveLength(2);
});

it('draws nothing for a move after Clear', () => {
  expect(extendStroke([], [0.5, 0.5])).toEqual([]);
});

it('thins an endless scribble, and keeps both of its ends', () => {
  let strokes = startStroke([], [0, 0]);
  for (let step = 0; step < MAX_POINTS * 5; step += 1) {
    strokes = extendStroke(strokes, [(step % 50) / 50, (step % 7) / 7]);
  }
  strokes = extendStroke(strokes, [1, 1]);
  const points = strokes.flat();
  expect(points.length).toBeLessThanOrEqual(MAX_POINTS);
  expect([points[0], points.at(-1)]).toEqual([
    [0, 0],
    [1, 1],
  ]);
  expect(strokesSchema.isValidSync(strokes)).toBe(true);
});

it('takes no more dots than it has room for', () => {
  let strokes = [];
  for (let dot = 0; dot < MAX_POINTS + 9; dot += 1) {
    strokes = startStroke(strokes, [0.5, 0.5]);
  }
  expect(strokes).toHaveLength(MAX_POINTS);
});

it('draws a touch as a dot', () => {
  expect(inkPieces([[0.5, 0.5]], 400)).toEqual([
    { x: 200, y: 80, length: 0, angle: 0 },
  ]);
});

it('rounds a quick right angle, with no gap in the line', () => {
  const corner = [
    [0, 0],
    [0.1, 0],
    [0.1, 0.25],
  ];
  const pieces = inkPieces(corner, 400);
  const endOf = ({ x, y, length, angle }, side) => [
    expect.closeTo(x + (side * length * Math.cos(angle)) / 2),
    expect.closeTo(y + (side * length * Math.sin(angle)) / 2),
  ];
  pieces.slice(1).forEach(({ x, y, length, angle }, at) => {
    expect(Math.abs(angle - pieces[at].angle)).toBeLessThan(Math.PI / 8);
    expect([
      x - (length * Math.cos(angle)) / 2,
      y - (length * Math.sin(angle)) / 2,
    ]).toEqual(endOf(pieces[at], 1));
  });
  expect([40, 40]).toEqual(endOf(pieces.at(-1), 1));
});
