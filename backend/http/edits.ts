import { stale } from './errors';
import { isJsonObject } from './validation';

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

/** For a record with no `updatedAt`: refuses an edit of values that it no longer has. */
export function requireUnchanged(
  what: string,
  stored: object,
  wanted: object,
  from: object = {}
) {
  if (!hasValues(stored, from) && !hasValues(stored, wanted)) throw stale(what);
}

/** Compares JSON values, ignoring object fields that only `sent` has. */
export function matchesStored(sent: unknown, stored: unknown): boolean {
  if (Array.isArray(sent) && Array.isArray(stored)) {
    return (
      sent.length === stored.length &&
      stored.every((item, index) => matchesStored(sent[index], item))
    );
  }
  if (isJsonObject(sent) && isJsonObject(stored)) {
    return Object.keys(stored).every((name) =>
      matchesStored(sent[name], stored[name])
    );
  }
  return sent === stored;
}

/** The `updatedAt` of a setting that nobody has made yet. */
export const NEVER_UPDATED = new Date(0).toISOString();

/** An edit that changes nothing is never stale, since it may repeat one whose reply was lost. */
export function applyEdit<Item extends { updatedAt: string }>(
  what: string,
  stored: Item,
  seenAt: string | undefined,
  values: Partial<Item>
): Item {
  if (hasValues(stored, values)) return stored;
  requireCurrent(what, stored.updatedAt, seenAt);
  return { ...stored, ...values, updatedAt: nextUpdatedAt(stored.updatedAt) };
}
