import type { JobFilter } from '@psf/core';

import { keyOfList } from './listFilter';
import { tabStorage } from './tabStorage';

/** Getting back to a row reads every page before it. */
const DEEPEST_ROW = 3000;

/** One opening of the list's screen. Back brings the same route again. */
interface Visit {
  userId: string;
  routeKey: string;
}

const topRows = new Map<string, number>();
/** A reload gives the route a new key, so the first one inherits the stored place. */
let firstRouteKey: string | undefined;

const storedKeyOf = ({ userId }: Visit, filter: JobFilter) =>
  `jobList/${userId}/${keyOfList(filter)}`;

/** The row that was at the top when this list was left. */
export function readPlace(visit: Visit, filter: JobFilter) {
  firstRouteKey ??= visit.routeKey;
  const stored =
    visit.routeKey === firstRouteKey &&
    tabStorage.getItem(storedKeyOf(visit, filter));
  const row = topRows.get(visit.routeKey + keyOfList(filter)) ?? Number(stored);
  return Math.min(row || 0, DEEPEST_ROW);
}

export function keepPlace(visit: Visit, filter: JobFilter, row: number) {
  const key = visit.routeKey + keyOfList(filter);
  if (topRows.get(key) === row) return;
  topRows.set(key, row);
  // A search may be a name, and is never written down.
  if (!filter.q) tabStorage.setItem(storedKeyOf(visit, filter), String(row));
}
