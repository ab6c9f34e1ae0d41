import { string } from 'yup';

import type { Page } from '@psf/core';

export const PAGE_SIZE = 50;

export const NOT_A_CURSOR = 'Must be the nextCursor of an earlier page';

export const cursorSchema = (pattern: RegExp) =>
  string().matches(pattern, NOT_A_CURSOR);

export const singlePage = <Item>(items: Item[]): Page<Item> => ({
  items,
  nextCursor: null,
});

/** Give it one row more than a page, which shows whether another page follows. */
export function toPage<Row>(
  rows: Row[],
  cursorOf: (last: Row) => string
): Page<Row> {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE),
    nextCursor: last === undefined ? null : cursorOf(last),
  };
}
