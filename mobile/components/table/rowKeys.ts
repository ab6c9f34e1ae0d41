interface Place {
  index: number;
  count: number;
  rowsPerPage: number;
}

/** The row that a key moves to, or undefined if it is no such key. */
export function indexAfterKey(
  key: string,
  { index, count, rowsPerPage }: Place
) {
  const wanted = new Map([
    ['ArrowDown', index + 1],
    ['ArrowUp', index - 1],
    ['PageDown', index + rowsPerPage],
    ['PageUp', index - rowsPerPage],
    ['Home', 0],
    ['End', count - 1],
  ]).get(key);
  return wanted === undefined
    ? undefined
    : Math.max(0, Math.min(count - 1, wanted));
}

export function toggled(ids: ReadonlySet<string>, id: string) {
  const next = new Set(ids);
  if (!next.delete(id)) next.add(id);
  return next;
}

interface Range {
  anchor: number;
  /** Where the range ended before, so that going back shortens it. */
  from: number;
  to: number;
}

export function withRange(
  ids: ReadonlySet<string>,
  rows: readonly { id: string }[],
  { anchor, from, to }: Range
) {
  const upTo = (end: number) =>
    rows.slice(Math.min(anchor, end), Math.max(anchor, end) + 1);
  const next = new Set(ids);
  upTo(from).forEach(({ id }) => next.delete(id));
  upTo(to).forEach(({ id }) => next.add(id));
  return next;
}
