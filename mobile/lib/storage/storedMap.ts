import type { KeyValueStore } from '@/lib/services/types';

import { idsIn } from './storageNames';
import type { StoredFormat } from './storedFormat';

/**
 * Small values by id, each under its own key, so that no write can lose another.
 * A change takes effect at once, and rejects if it could not also be stored.
 */
export class StoredMap<Value> {
  private readonly held = new Map<string, Value>();
  readonly values: ReadonlyMap<string, Value> = this.held;
  private readonly keyValue: KeyValueStore;
  private readonly keyOf: (id: string) => string;
  private readonly format: StoredFormat<Value>;

  constructor(
    keyValue: KeyValueStore,
    keyOf: (id: string) => string,
    format: StoredFormat<Value>
  ) {
    this.keyValue = keyValue;
    this.keyOf = keyOf;
    this.format = format;
  }

  async load() {
    const { keyValue, keyOf, format, held } = this;
    for (const id of idsIn(await keyValue.keys(), keyOf)) {
      const value = format.decode(await keyValue.get(keyOf(id)));
      if (value !== null && !held.has(id)) held.set(id, value);
    }
  }

  set(id: string, value: Value) {
    this.held.set(id, value);
    return this.keyValue.set(this.keyOf(id), this.format.encode(value));
  }

  remove(id: string) {
    this.held.delete(id);
    return this.keyValue.remove(this.keyOf(id));
  }
}
