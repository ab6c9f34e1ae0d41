// The pages of a long list. Only those in view are read again, so that a list
// that is scrolled far down costs the backend no more than one at its top.
import type { Job, JobTotal, Page } from '@psf/core';

/** More than a tall window shows, and fewer than a page holds. */
export const ROWS_IN_VIEW = 40;

export interface JobPage extends Page<Job> {
  /** What it was read from; undefined for the first. */
  cursor: string | undefined;
  /** It was read at the last refresh, or since. */
  isFresh: boolean;
}

export interface JobPages extends JobTotal {
  pages: JobPage[];
}

export type ReadPage = (
  cursor: string | undefined
) => Promise<Page<Job> & JobTotal>;

export const nextCursorOf = (list: JobPages | undefined) =>
  list?.pages.at(-1)?.nextCursor ?? undefined;

function pageIndexOf({ pages }: JobPages, row: number) {
  let end = 0;
  const index = pages.findIndex(({ items }) => row < (end += items.length));
  return index < 0 ? pages.length - 1 : index;
}

export const isFreshAt = (list: JobPages, topRow: number) =>
  list.pages
    .slice(
      pageIndexOf(list, topRow),
      pageIndexOf(list, topRow + ROWS_IN_VIEW) + 1
    )
    .every(({ isFresh }) => isFresh);

export async function readPage(
  read: ReadPage,
  cursor: string | undefined
): Promise<JobPages> {
  const { items, nextCursor, total, isTotalExact } = await read(cursor);
  const page = { items, nextCursor, cursor, isFresh: true };
  return { total, isTotalExact, pages: [page] };
}

/** The page at the top of the view and, if the view reaches past it, the next. */
export async function readInView(
  read: ReadPage,
  list: JobPages | undefined,
  topRow: number
): Promise<JobPages> {
  if (!list) return readPage(read, undefined);
  const index = pageIndexOf(list, topRow);
  const first = await readPage(read, list.pages[index]?.cursor);
  if (index > 0 && first.pages[0]?.items.length === 0) {
    // All from here on have left, as after a bulk change. So may the rows before.
    const before = list.pages.slice(0, index).flatMap(({ items }) => items);
    return readInView(read, list, Math.min(before.length, first.total) - 1);
  }
  const next = nextCursorOf(first);
  if (!next || pageIndexOf(list, topRow + ROWS_IN_VIEW) === index) return first;
  return withPages(first, await readPage(read, next));
}

/** The old rows that follow the fresh ones, if it is certain which they are. */
function pagesAfter(pages: JobPage[], fresh: JobPages): JobPage[] {
  const cursor = nextCursorOf(fresh);
  const last = fresh.pages.at(-1)?.items.at(-1);
  // A job that has changed may have moved, and then marks no place.
  const isLast = ({ id, version }: Job) =>
    id === last?.id && version === last.version;
  const index = pages.findIndex(({ items }) => items.some(isLast));
  const page = pages[index];
  if (!cursor || !page) return [];
  const items = page.items.slice(page.items.findIndex(isLast) + 1);
  const after = pages.slice(index + 1);
  return items.length > 0 ? [{ ...page, cursor, items }, ...after] : after;
}

/** Puts pages that were just read where they belong, in place of the old ones. */
export function withPages(list: JobPages, fresh: JobPages): JobPages {
  const cursor = fresh.pages[0]?.cursor;
  const isNext = cursor !== undefined && cursor === nextCursorOf(list);
  const index = isNext
    ? list.pages.length
    : list.pages.findIndex((page) => page.cursor === cursor);
  // A refresh has rearranged the list since these were asked for.
  if (index < 0) return list;
  const ids = new Set(
    fresh.pages.flatMap(({ items }) => items.map(({ id }) => id))
  );
  const kept = (page: JobPage) => ({
    ...page,
    items: page.items.filter(({ id }) => !ids.has(id)),
    isFresh: isNext && page.isFresh,
  });
  return {
    ...fresh,
    pages: [
      ...list.pages.slice(0, index).map(kept),
      ...fresh.pages,
      ...pagesAfter(list.pages.slice(index), fresh).map(kept),
    ],
  };
}
