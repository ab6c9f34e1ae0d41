import { stale } from './errors';

/** A create that brought its own id may be a retry, which makes nothing. */
export interface Created<Item> {
  record: Item;
  isNew: boolean;
}

/** Always later than `previous`, so that two quick edits are told apart. */
export const nextUpdatedAt = (previous: string) =>
  new Date(Math.max(Date.now(), Date.parse(previous) + 1)).toISOString();

/** Refuses an edit of an older version. One that names no version passes. */
export function requireCurrent(what: string, stored: string, given?: string) {
  if (given && Date.parse(given) !== Date.parse(stored)) throw stale(what);
}

/** Whether `stored` has every one of the `wanted` values. */
export const hasValues = <Item extends object>(
  stored: Item,
  wanted: Partial<Item>
) =>
  Object.entries(wanted).every(
    ([name, value]) =>
      JSON.stringify(stored[name as keyof Item]) === JSON.stringify(value)
  );
