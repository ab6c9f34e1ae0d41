/**
 * The latest rows, unless they would move one of those shown. Then the shown
 * ones keep their places, each with its latest values.
 */
export function inShownOrder<Row extends { id: string }>(
  shown: readonly Row[],
  latest: readonly Row[]
) {
  if (shown.every(({ id }, index) => latest[index]?.id === id)) return latest;
  const byId = new Map(latest.map((row) => [row.id, row]));
  return shown.map((row) => byId.get(row.id) ?? row);
}
