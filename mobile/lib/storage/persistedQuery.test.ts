import { QueryClient } from '@tanstack/react-query';

import { afterEach, expect, it, vi } from 'vitest';

import { memoryStore } from '@/testing/memoryDevice';

import { PersistedQuery } from './persistedQuery';
import { StoredFormat } from './storedFormat';

afterEach(() => vi.useRealTimers());

async function opened(store, client = new QueryClient()) {
  const query = new PersistedQuery(client, store, {
    key: 'list',
    format: new StoredFormat({ migrations: [] }),
    empty: null,
  });
  await query.restore();
  return query;
}

const reread = async (store) => (await opened(store)).get();

it('keeps every stored value under 1 MB and whole in its characters', async () => {
  for (const padding of ['', 'x']) {
    const store = memoryStore();
    const value = padding + '📬'.repeat(400_000) + '語'.repeat(800_000);
    await (await opened(store)).set(value);
    for (const chunk of store.values.values()) {
      expect(Buffer.byteLength(chunk)).toBeLessThanOrEqual(1_000_000);
      expect(chunk.isWellFormed()).toBe(true);
    }
    expect((await reread(store)) === value).toBe(true);
  }
});

it('leaves the old value, and no litter, whichever write fails', async () => {
  for (const failingWrite of [1, 2, 3, 4]) {
    const store = memoryStore();
    const query = await opened(store);
    await query.set('old');
    const before = new Map(store.values);
    const { set } = store;
    let writes = 0;
    store.set = (key, value) => {
      writes += 1;
      return writes === failingWrite
        ? Promise.reject(new Error('Disk full'))
        : set(key, value);
    };
    const large = 'n'.repeat(900_000);
    await expect(query.set(large)).rejects.toThrow('Disk full');
    expect(store.values).toEqual(before);

    await query.set(large);
    expect(await reread(store)).toHaveLength(large.length);
  }
});

it('refuses a download that could crowd out the outbox', async () => {
  const store = memoryStore();
  const query = await opened(store);
  await expect(query.set('x'.repeat(21_000_000))).rejects.toThrow('Too large');
  expect(store.values.size).toBe(0);
});

it('never expires, and survives a failed read', async () => {
  const store = memoryStore();
  await (await opened(store)).set(['job']);
  vi.useFakeTimers({ now: Date.now() + 400 * 86_400_000, toFake: ['Date'] });
  vi.spyOn(store, 'getMany').mockRejectedValueOnce(new Error('Busy'));
  await expect(opened(store)).rejects.toThrow('Busy');
  expect(await reread(store)).toEqual(['job']);
});

it('stores no other query', async () => {
  const store = memoryStore();
  const client = new QueryClient();
  client.setQueryData(['office', 'list'], 'private');
  await (await opened(store, client)).set('kept');
  expect([...store.values.values()].join()).not.toContain('private');
});
