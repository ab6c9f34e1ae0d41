interface Steadiness {
  /** No row may move, as while a pointer is over the list. */
  isHeld: boolean;
  /** A row that stays even if it has left the list, since it is being read. */
  keptId?: string;
}

/** The rows to show next, when `shown` are on screen and the backend lists `live`. */
export function steadyRows<Row extends { id: string }>(
  shown: readonly Row[],
  live: readonly Row[],
  { isHeld, keptId }: Steadiness
): readonly Row[] {
  const liveById = new Map(live.map((row) => [row.id, row]));
  if (isHeld && shown.length > 0) {
    const shownIds = new Set(shown.map(({ id }) => id));
    const last = live.findLastIndex(({ id }) => shownIds.has(id));
    // An older page goes below the rest, and so moves nothing.
    const older = last < 0 ? [] : live.slice(last + 1);
    return [...shown.map((row) => liveById.get(row.id) ?? row), ...older];
  }
  const index = shown.findIndex(({ id }) => id === keptId);
  const kept = shown[index];
  if (!kept || liveById.has(kept.id)) return live;
  const next = shown.slice(index).find(({ id }) => liveById.has(id));
  const place = next ? live.findIndex(({ id }) => id === next.id) : live.length;
  return [...live.slice(0, place), kept, ...live.slice(place)];
}
