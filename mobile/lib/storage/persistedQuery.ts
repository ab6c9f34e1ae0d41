import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  type QueryClient,
  hashKey,
  replaceEqualDeep,
} from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { Mutex } from 'async-mutex';

import type { KeyValueStore } from '@/lib/services/types';

import { chunkedStorage } from './chunkedStorage';
import type { Watchable } from './observable';
import type { StoredFormat } from './storedFormat';

/** The first part of the key of every query that is kept on the device. */
export const STORED = 'stored';

/** Gives the new value, with the old one's parts wherever they are equal. */
export type KeepUnchanged<Value> = (old: Value, next: Value) => Value;

interface PersistedQueryOptions<Value> {
  key: string;
  format: StoredFormat<Value>;
  empty: Value;
  keepUnchanged?: KeepUnchanged<Value>;
  /** While this is true, changes are kept in memory only. */
  isReadOnly?: () => boolean;
}

/**
 * One query that outlives the app. Nothing else reaches the persister, and
 * nothing here expires. It has no fetcher, so no failed refetch can drop it.
 */
export class PersistedQuery<Value> implements Watchable<Value> {
  private readonly mutex = new Mutex();
  private readonly queryClient: QueryClient;
  private readonly storage: ReturnType<typeof chunkedStorage>;
  private readonly key: string;
  private readonly format: StoredFormat<Value>;
  private readonly hash: string;
  private readonly empty: Value;
  private readonly isReadOnly: (() => boolean) | undefined;
  private written: Value;

  constructor(
    queryClient: QueryClient,
    store: KeyValueStore,
    options: PersistedQueryOptions<Value>
  ) {
    const { key, format, empty, keepUnchanged = replaceEqualDeep } = options;
    this.queryClient = queryClient;
    this.storage = chunkedStorage(store);
    this.key = key;
    this.format = format;
    this.hash = hashKey([STORED, key]);
    this.empty = empty;
    this.isReadOnly = options.isReadOnly;
    this.written = empty;
    queryClient.setQueryDefaults([STORED, key], {
      gcTime: Infinity,
      structuralSharing: (old = empty, next) =>
        keepUnchanged(old as Value, next as Value),
    });
  }

  // Every render reads this, and `getQueryData` would hash the key each time.
  get = () =>
    this.queryClient.getQueryCache().get<Value>(this.hash)?.state.data ??
    this.empty;

  subscribe = (listener: () => void) =>
    this.queryClient.getQueryCache().subscribe(({ query }) => {
      if (query.queryHash === this.hash) listener();
    });

  /** Unlike the persister's own restore, a failed read deletes nothing. */
  async restore() {
    const { storage, key, format } = this;
    const persister = createAsyncStoragePersister({ storage, key });
    const stored = await persister.restoreClient();
    const data = stored?.clientState.queries[0]?.state.data;
    const value = format.upgrade(Number(stored?.buster), data);
    this.written = this.empty;
    if (value === null) return;
    this.queryClient.setQueryData<Value>([STORED, key], () => value);
    this.written = this.get();
  }

  /** Takes effect at once, and rejects if it could not also be stored. */
  set(value: Value) {
    this.queryClient.setQueryData<Value>([STORED, this.key], () => value);
    return this.mutex.runExclusive(() => this.write());
  }

  patch(change: Partial<Value>) {
    return this.set({ ...this.get(), ...change });
  }

  clear() {
    this.queryClient.removeQueries({ queryKey: [STORED, this.key] });
    return this.mutex.runExclusive(async () => {
      if (this.isReadOnly?.()) return;
      this.written = this.empty;
      await this.storage.removeItem(this.key);
    });
  }

  private async write() {
    const { queryClient, storage, key } = this;
    const value = this.get();
    if (value === this.written || this.isReadOnly?.()) return;
    let failure: Error | undefined;
    await persistQueryClientSave({
      queryClient,
      buster: String(this.format.version),
      dehydrateOptions: {
        shouldDehydrateQuery: (query) => query.queryHash === this.hash,
        shouldDehydrateMutation: () => false,
      },
      // A new persister writes at once, and `retry` alone hears of a failure.
      persister: createAsyncStoragePersister({
        storage,
        key,
        retry: ({ error }) => void (failure = error),
      }),
    });
    if (failure) throw failure;
    this.written = value;
  }
}
