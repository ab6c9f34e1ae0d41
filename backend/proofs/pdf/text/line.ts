// Sets one line of letters, in any mix of fonts and directions.
import { groupNeighbors } from '../groupNeighbors';
import type { Mark } from '../marks';
import { type Letter, bidi, isOdd } from './letters';
import { type Phrase, widthOf } from './shaping';

export interface TextStyle {
  size: number;
  /** From one line to the next. */
  leading: number;
  isBold?: boolean;
  color?: string;
}

/** Letters of one font and level. */
interface Run extends Phrase, Omit<Letter, 'text'> {
  /** Its place in the order of reading. */
  order: number;
  width: number;
}

const runsOf = (letters: Letter[], { size, isBold }: TextStyle) =>
  groupNeighbors(
    letters,
    (last, next) => last.family === next.family && last.level === next.level
  ).map((group, order): Run => {
    const [{ family, level }] = group;
    const phrase = {
      text: group.map(({ text }) => text).join(''),
      font: isBold ? family.bold : family.regular,
      isRightToLeft: isOdd(level),
    };
    return { ...phrase, family, level, order, width: widthOf(phrase) * size };
  });

const totalWidth = (runs: Run[]) =>
  runs.reduce((sum, { width }) => sum + width, 0);

export const measure = (letters: Letter[], style: TextStyle) =>
  totalWidth(runsOf(letters, style));

const fromLeftToRight = (runs: Run[], level: number) =>
  bidi
    .getReorderedIndices('a'.repeat(runs.length), {
      levels: Uint8Array.from(runs, (run) => run.level),
      paragraphs: [{ start: 0, end: runs.length - 1, level }],
    })
    .flatMap((index) => runs[index] ?? []);

/**
 * A PDF maps each glyph back to one character, but Arabic letters share glyphs,
 * and differ in their dots. So these runs are drawn over hidden, plain text.
 */
const isOutlined = ({ isRightToLeft, family }: Run) =>
  isRightToLeft || family.isRightToLeft;

export const reversed = (text: string) => [...text].reverse().join('');

function marksOf(
  runs: [Run & { x: number }, ...(Run & { x: number })[]],
  { size, color = 'black' }: TextStyle
): Mark[] {
  const [first] = runs;
  const lettering = runs.map(({ text, font, x, isRightToLeft }) => ({
    ...{ text, font, size, color, isRightToLeft, x, y: 0 },
  }));
  if (!isOutlined(first)) {
    return lettering.map((run) => ({ kind: 'text', ...run }));
  }
  const text = runs
    .map((run) => (run.isRightToLeft ? reversed(run.text) : run.text))
    .join('')
    .replace(/[\u200c\u200d]/g, '');
  const { font, x } = first;
  return [
    ...lettering.map((run): Mark => ({ kind: 'outline', ...run })),
    { kind: 'hiddenText', text, font, x, y: 0, width: totalWidth(runs) },
  ];
}

/** The marks start at the left of the baseline, and are in the order of reading. */
export function setLine(letters: Letter[], level: number, style: TextStyle) {
  let width = 0;
  const placed = fromLeftToRight(runsOf(letters, style), level).map((run) => {
    const x = width;
    width += run.width;
    return { ...run, x };
  });
  const marks = groupNeighbors(
    placed,
    (last, next) =>
      last.family === next.family && isOutlined(last) === isOutlined(next)
  )
    .sort(([a], [b]) => a.order - b.order)
    .flatMap((runs) => marksOf(runs, style));
  return { marks, width };
}
