/** A value that can be watched, in the shape that React's hooks take. */
export interface Watchable<Value> {
  get(): Value;
  subscribe(listener: () => void): () => void;
}

export class Observable<Value> implements Watchable<Value> {
  private readonly listeners = new Set<() => void>();
  private value: Value;

  constructor(value: Value) {
    this.value = value;
  }

  get = () => this.value;

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  set(value: Value) {
    this.value = value;
    for (const listener of [...this.listeners]) listener();
  }

  patch(change: Partial<Value>) {
    this.set({ ...this.value, ...change });
  }
}

/** The old list when the new one has the same members, so that views rest. */
export const keepIfSame = <Item>(
  old: readonly Item[],
  next: readonly Item[]
): readonly Item[] =>
  old.length === next.length && old.every((item, at) => item === next[at])
    ? old
    : next;
