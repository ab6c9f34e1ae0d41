import { stale } from './errors';

/** The result of a create. It is not new if the request was a retry. */
export interface Created<Item> {
  record: Item;
  isNew: boolean;
}

/** Always later than `previous`, so that two quick edits are told apart. */
export const nextUpdatedAt = (previous: string) =>
  new Date(Math.max(Date.now(), Date.parse(previous) + 1)).toISOString();

/** Refuses an edit that carries an old `updatedAt`. One that carries none passes. */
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
