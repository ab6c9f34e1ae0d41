import { setImmediate } from 'node:timers/promises';

const TURN_MS = 10;

/** Maps in order, and lets other requests in between, so that no upload waits. */
export async function mapInTurns<Item, Result>(
  items: Item[],
  map: (item: Item) => Result | Promise<Result>
) {
  const results: Result[] = [];
  let turnEnds = performance.now() + TURN_MS;
  for (const item of items) {
    results.push(await map(item));
    if (performance.now() < turnEnds) continue;
    await setImmediate();
    turnEnds = performance.now() + TURN_MS;
  }
  return results;
}
