import { setImmediate } from 'node:timers/promises';

const ITEMS_PER_TURN = 50;

/** Maps in order, and lets other requests in between, so that no upload waits. */
export async function mapInTurns<Item, Result>(
  items: Item[],
  map: (item: Item) => Result | Promise<Result>
) {
  const results: Result[] = [];
  for (const item of items) {
    if (results.push(await map(item)) % ITEMS_PER_TURN === 0) {
      await setImmediate();
    }
  }
  return results;
}
