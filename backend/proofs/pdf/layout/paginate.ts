// Fills pages with blocks of lines. Any block can be split, so nothing is lost.
import { groupNeighbors } from '../groupNeighbors';
import { type Mark, type Page, moved } from '../marks';
import type { Line } from '../text/wrap';
import { BODY } from './styles';

/** How much it hurts to start a new page at some place. */
export const HOLD = { none: 0, light: 1, firm: 2, tight: 3 } as const;
type Hold = (typeof HOLD)[keyof typeof HOLD];

export interface Block {
  /** They stand side by side, and are read one after the other. */
  columns: Line[][];
  leading: number;
  spaceBefore?: number;
  /** Above and below the lines, on each page. */
  padding?: number;
  holdBefore?: Hold;
  holdWithin?: Hold;
  /** Stands above the block wherever that is first on a page. */
  header?: Block;
  /** Drawn behind each page's part of the block. */
  frame?: (height: number) => Mark[];
}

/** The fewest lines of a block that a page starts or ends with. */
const FEWEST_LINES = 2;

interface Row {
  block: Block;
  index: number;
  hold: Hold;
}

export const countLines = ({ columns }: Pick<Block, 'columns'>) =>
  Math.max(...columns.map(({ length }) => length));

const heightOf = ({ leading, padding = 0 }: Block, lines: number) =>
  lines * leading + 2 * padding;

function rowsOf(block: Block): Row[] {
  const { holdBefore = HOLD.none, holdWithin = HOLD.none } = block;
  const length = countLines(block);
  return Array.from({ length }, (_, index) => {
    if (index === 0) return { block, index, hold: holdBefore };
    const strandsLine = Math.min(index, length - index) < FEWEST_LINES;
    return { block, index, hold: strandsLine ? HOLD.tight : holdWithin };
  });
}

function roomFor({ block, index }: Row, isFirst: boolean) {
  const { header, spaceBefore = 0, leading } = block;
  if (isFirst) {
    const above = header ? heightOf(header, countLines(header)) : 0;
    return above + heightOf(block, 1);
  }
  return index === 0 ? spaceBefore + heightOf(block, 1) : leading;
}

/** A full page ends at the last of the places where that hurts least. */
function findNextPage(rows: Row[], start: number) {
  let used = 0;
  let best = { at: start + 1, hold: Infinity };
  for (let at = start, row = rows[at]; row; at++, row = rows[at]) {
    if (at > start && row.hold <= best.hold) best = { at, hold: row.hold };
    used += roomFor(row, at === start);
    if (used > BODY.height) return best.at;
  }
  return rows.length;
}

function drawRows(rows: Row[]): Page {
  const header = rows[0]?.block.header;
  const parts = groupNeighbors(
    [...(header ? rowsOf(header) : []), ...rows],
    (last, next) => last.block === next.block
  );
  let y = BODY.y;
  return parts.flatMap((part, position) => {
    const [{ block, index: first }] = part;
    const { columns, leading, padding = 0, spaceBefore = 0, frame } = block;
    const top = y + (position > 0 ? spaceBefore : 0);
    const height = heightOf(block, part.length);
    y = top + height;
    const lines = columns.flatMap((column) =>
      column
        .slice(first, first + part.length)
        .flatMap((line, index) => moved(line, 0, padding + index * leading))
    );
    return moved([...(frame?.(height) ?? []), ...lines], BODY.x, top);
  });
}

export function paginate(blocks: Block[]) {
  const rows = blocks.flatMap(rowsOf);
  const pages: Page[] = [];
  for (let start = 0; start < rows.length;) {
    const end = findNextPage(rows, start);
    pages.push(drawRows(rows.slice(start, end)));
    start = end;
  }
  return pages;
}
