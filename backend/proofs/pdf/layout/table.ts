import type { AttemptRow } from '@psf/core';

import type { TextStyle } from '../text/line';
import { setText } from '../text/wrap';
import { type Block, HOLD, countLines } from './paginate';
import { SMALL, bold } from './styles';

const COLUMNS = [
  { title: 'No.', x: 0, width: 28 },
  { title: 'Date and time', x: 28, width: 104 },
  { title: 'Address', x: 132, width: 108 },
  { title: 'Result', x: 240, width: 228 },
];
const PADDING = 5;
const BETWEEN_DAY_DATE_AND_TIME = /(?<=day,) | (?=at )/;
/** A longer row would leave too much of a page empty, and is split instead. */
const MOST_LINES_KEPT_WHOLE = 10;

const rowOf = (cells: string[][], style: TextStyle, fill?: string): Block => ({
  columns: COLUMNS.map(({ x, width }, index) =>
    (cells[index] ?? []).flatMap((text) =>
      setText(text, style, { x: x + PADDING, width: width - 2 * PADDING })
    )
  ),
  leading: style.leading,
  padding: PADDING - 1,
  frame: (height) =>
    COLUMNS.map(({ x, width }) => ({
      kind: 'box',
      ...{ x, y: 0, width, height, fill, edge: '#666666' },
    })),
});

export function tableBlocks(attempts: AttemptRow[]): Block[] {
  if (attempts.length === 0) return [];
  const titles = COLUMNS.map(({ title }) => [title]);
  const header = rowOf(titles, bold(SMALL), '#eeeeee');
  const rows = attempts.map(({ number, when, address, result }, index) => {
    const row = rowOf(
      [
        [String(number)],
        when.split(BETWEEN_DAY_DATE_AND_TIME),
        [address],
        result,
      ],
      SMALL
    );
    const isShort = countLines(row) <= MOST_LINES_KEPT_WHOLE;
    return {
      ...row,
      header,
      holdBefore: index === 0 ? HOLD.tight : HOLD.none,
      holdWithin: isShort ? HOLD.firm : HOLD.none,
    };
  });
  return [{ ...header, spaceBefore: PADDING, holdBefore: HOLD.tight }, ...rows];
}
