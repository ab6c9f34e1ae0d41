import type { Page } from '@psf/core';

export const CURSOR_PAGING = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: ({ nextCursor }: Page<unknown>) => nextCursor,
};

/** Joins the pages. A row that moved to another page between fetches is listed once. */
export function rowsOf<Row extends { id: string }>(
  data: { pages: Page<Row>[] } | undefined
): Row[] {
  const rows = data?.pages.flatMap(({ items }) => items) ?? [];
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}
