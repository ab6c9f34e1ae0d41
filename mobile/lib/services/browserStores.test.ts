import 'fake-indexeddb/auto';

import { afterEach, describe, expect, test, vi } from 'vitest';

import { fileStore } from './files/fileStore.web';
import { keyValue } from './keyValue/keyValue.web';
import { secretStore } from './secrets/secretStore.web';
import {
  fileStoreContract,
  keyValueContract,
  secretStoreContract,
} from './testing/storeContracts';

const persistence = vi.hoisted(() => {
  const asked = { count: 0 };
  vi.stubGlobal('navigator', {
    storage: { persist: () => (asked.count += 1) },
  });
  return asked;
});
vi.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, bytes) => crypto.subtle.digest(algorithm, bytes),
}));

const runner = { test, expect };
afterEach(() => vi.restoreAllMocks());

describe('records', () => {
  keyValueContract(runner, keyValue);

  test('asks the browser not to evict them', () => {
    expect(persistence.count).toBe(1);
  });

  test('a write waits for the disk', async () => {
    const open = vi.spyOn(IDBDatabase.prototype, 'transaction');
    await keyValue.set('k', 'v');
    await keyValue.remove('k');
    const writes = open.mock.calls.filter(([, mode]) => mode === 'readwrite');
    expect(writes.map(([, , { durability }]) => durability)).toEqual([
      'strict',
      'strict',
    ]);
  });

  test('a write that does not commit rejects, and changes nothing', async () => {
    await keyValue.set('k', 'kept');
    const { put } = IDBObjectStore.prototype;
    vi.spyOn(IDBObjectStore.prototype, 'put').mockImplementation(function (
      ...args
    ) {
      put.apply(this, args).onsuccess = () => this.transaction.abort();
    });
    await expect(keyValue.set('k', 'lost')).rejects.toBeDefined();
    expect(await keyValue.get('k')).toBe('kept');
  });
});

describe('secrets', () => secretStoreContract(runner, secretStore));

describe('files', () => {
  const shoot = (text) => URL.createObjectURL(new Blob([text]));

  fileStoreContract(runner, fileStore, shoot);

  test('a photo uploads as JPEG, and no address outlives it', async () => {
    const temporaryUri = shoot('jpeg');
    await fileStore.importPhoto(temporaryUri, 'q.jpg');
    await expect(fetch(temporaryUri)).rejects.toThrow();

    const part = await fileStore.uploadPart('q.jpg');
    expect([part.type, await part.text()]).toEqual(['image/jpeg', 'jpeg']);

    const uri = await fileStore.viewUri('q.jpg');
    expect(await fileStore.viewUri('q.jpg')).toBe(uri);
    expect(await (await fetch(uri)).text()).toBe('jpeg');
    await fileStore.remove('q.jpg');
    await expect(fetch(uri)).rejects.toThrow();
  });
});
