import {
  type UseStore,
  createStore,
  del,
  get,
  getMany,
  keys,
  set,
} from 'idb-keyval';

const TABLE = 'entries';

/** An IndexedDB database whose writes resolve only once they are on disk. */
export function browserStore<Value>(name: string) {
  const store = createStore(name, TABLE);
  // idb-keyval takes no transaction options, so borrow only its connection.
  const durable: UseStore = (mode, work) =>
    store('readonly', ({ transaction: { db } }) =>
      work(
        db.transaction(TABLE, mode, { durability: 'strict' }).objectStore(TABLE)
      )
    );

  return {
    get: async (key: string) => (await get<Value>(key, store)) ?? null,
    getMany: async (wanted: readonly string[]) =>
      (await getMany<Value>([...wanted], store)).map((value) => value ?? null),
    keys: () => keys<string>(store),
    set: (key: string, value: Value) => set(key, value, durable),
    remove: (key: string) => del(key, durable),
  };
}
