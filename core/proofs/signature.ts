import { mixed } from 'yup';

import { LIMITS } from '../common/limits';

/** `[x, y]`, each from 0 to 1, from the top left of the pad. */
export type StrokePoint = [number, number];
export type Strokes = StrokePoint[][];

/** The pad's width over its height, on screen and on the page alike. */
export const SIGNATURE_ASPECT = 2.5;

/** In widths of the pad. Less is a stray touch. */
const SHORTEST_SIGNATURE = 0.1;

const isPoint = (point: unknown) =>
  Array.isArray(point) &&
  point.length === 2 &&
  point.every((it) => typeof it === 'number' && it >= 0 && it <= 1);

const isStrokes = (value: unknown): value is Strokes =>
  Array.isArray(value) &&
  value.every((stroke) => Array.isArray(stroke) && stroke.every(isPoint));

const lengthOf = (stroke: StrokePoint[]) =>
  stroke.reduce((sum, [x, y], index) => {
    const [lastX, lastY] = stroke[index - 1] ?? [x, y];
    return sum + Math.hypot(x - lastX, (y - lastY) / SIGNATURE_ASPECT);
  }, 0);

export const isSignature = (strokes: Strokes) =>
  strokes.reduce((sum, stroke) => sum + lengthOf(stroke), 0) >=
  SHORTEST_SIGNATURE;

export const strokesSchema = mixed(isStrokes)
  .typeError('Must be lists of [x, y], each from 0 to 1')
  .required()
  .test(
    'size',
    `Use at most ${LIMITS.signaturePoints} points`,
    (strokes) => strokes.flat().length <= LIMITS.signaturePoints
  )
  .test('drawn', 'Draw a signature', isSignature);
