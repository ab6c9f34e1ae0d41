import { type Page, expect } from '@playwright/test';

/** Each value in the origin's databases, as text or as bytes, by its place. */
export async function storedValues(page: Page) {
  const entries = await page.evaluate(async () => {
    const result = (request) =>
      new Promise((done) => (request.onsuccess = () => done(request.result)));
    const found = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name));
      for (const table of database.objectStoreNames) {
        const store = database.transaction(table).objectStore(table);
        const [keys, values] = await Promise.all(
          [store.getAllKeys(), store.getAll()].map(result)
        );
        found.push(...keys.map((key, at) => [`${name}/${key}`, values[at]]));
      }
    }
    return found;
  });
  return Object.fromEntries(entries) as Record<string, string | Uint8Array>;
}

export const expectStored = (page: Page, text: string) =>
  expect
    .poll(async () => Object.values(await storedValues(page)).join())
    .toContain(text);

export const storedPhotos = async (page: Page) =>
  Object.values(await storedValues(page)).filter(
    (value) => typeof value !== 'string'
  );

/** The paths that the service worker's caches can answer. */
export const cachedPaths = (page: Page) =>
  page.evaluate(async () => {
    const stores = await Promise.all(
      (await caches.keys()).map((name) => caches.open(name))
    );
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
