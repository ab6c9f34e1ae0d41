import { LRUCache } from 'lru-cache';

/** Long enough to read a proof and sign it. */
export const KEPT_MS = 2 * 60_000;

type Memo<Value> = (key: string, make: () => Promise<Value>) => Promise<Value>;

/** Callers who ask for the same key at once get the result of one piece of work. */
export function sharedWork<Value>(): Memo<Value> {
  const running = new Map<string, Promise<Value>>();
  return (key, make) => {
    const work = running.get(key) ?? make().finally(() => running.delete(key));
    running.set(key, work);
    return work;
  };
}

/** Also keeps results for a short while, up to a total size. A failure is not kept. */
export function cachedWork<Value extends object>(
  maxSize: number,
  sizeOf: (value: Value) => number
): Memo<Value> {
  const share = sharedWork<Value>();
  const cache = new LRUCache<string, Value>({
    maxSize,
    sizeCalculation: (value) => Math.max(1, sizeOf(value)),
    ttl: KEPT_MS,
    ttlAutopurge: true,
  });
  return async (key, make) =>
    cache.get(key) ??
    share(key, async () => {
      const value = await make();
      cache.set(key, value);
      return value;
    });
}
