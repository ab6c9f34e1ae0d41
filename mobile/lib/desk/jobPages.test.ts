import fc from 'fast-check';
import { expect, it } from 'vitest';

import { inShownOrder } from './heldRows';
import {
  ROWS_IN_VIEW,
  isFreshAt,
  nextCursorOf,
  readInView,
  readPage,
  withPages,
} from './jobPages';

const PAGE = 50;
const range = (count) => Array.from({ length: count }, (_, n) => n * 10);
const idsOf = (list) =>
  list.pages.flatMap(({ items }) => items.map(({ id }) => id));

/** Jobs whose ids are their places in the order. */
function backendOf(ids) {
  const backend = {
    ids,
    reads: 0,
    async read(cursor) {
      backend.reads += 1;
      const rest = backend.ids.filter((id) => id > Number(cursor ?? -1));
      return {
        items: rest.slice(0, PAGE).map((id) => ({ id, version: 1 })),
        nextCursor: rest.length > PAGE ? String(rest[PAGE - 1]) : null,
        total: backend.ids.length,
        isTotalExact: true,
      };
    },
  };
  return backend;
}

async function loadAll({ read }, start?) {
  let list = start ?? (await readPage(read, undefined));
  while (nextCursorOf(list)) {
    list = withPages(list, await readPage(read, nextCursorOf(list)));
  }
  return list;
}

const refresh = async ({ read }, list, topRow) =>
  withPages(list, await readInView(read, list, topRow));

it('refreshes a list 50 pages deep with two reads, and keeps the rest', async () => {
  const backend = backendOf(range(2600));
  const list = await loadAll(backend);
  backend.reads = 0;
  backend.ids = backend.ids.filter((id) => id !== 24_900);
  const after = await refresh(backend, list, 2480);
  expect(backend.reads).toBe(2);
  expect(idsOf(after)).toEqual(backend.ids);
  expect([after.total, isFreshAt(after, 2480), isFreshAt(after, 0)]).toEqual([
    2599,
    true,
    false,
  ]);
});

it.each([0, 3])(
  'shows the %i jobs that a bulk change leaves, from far down the list',
  async (count) => {
    const backend = backendOf(range(600));
    const list = await loadAll(backend);
    backend.ids = backend.ids.slice(0, count);
    expect(idsOf(await refresh(backend, list, 520))).toEqual(backend.ids);
  }
);

it('ignores a page that was asked for before a refresh rearranged the list', async () => {
  const backend = backendOf(range(200));
  const list = await readPage(backend.read, undefined);
  const late = await readPage(backend.read, nextCursorOf(list));
  backend.ids = backend.ids.slice(1);
  const after = await refresh(backend, list, 0);
  expect(withPages(after, late)).toBe(after);
});

it('never lists a job twice, and is right once it has been scrolled through', () =>
  fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(fc.nat(400), { size: 'max', maxLength: 300 }),
      fc.uniqueArray(fc.nat(400), { size: 'max', maxLength: 300 }),
      fc.nat(300),
      async (before, after, topRow) => {
        const backend = backendOf(before.sort((a, b) => a - b));
        let list = await loadAll(backend);
        backend.ids = after.sort((a, b) => a - b);
        list = await refresh(backend, list, topRow);
        expect(idsOf(list)).toEqual([...new Set(idsOf(list))]);
        for (let row = 0; row <= after.length; row += ROWS_IN_VIEW / 2) {
          list = await loadAll(backend, await refresh(backend, list, row));
        }
        expect(idsOf(list)).toEqual(after);
      }
    ),
    { seed: 1 }
  ));

it('holds shown rows in place with their latest values, but lets more follow', () => {
  const [a, b, c] = ['a', 'b', 'c'].map((id) => ({ id, version: 1 }));
  const newB = { id: 'b', version: 2 };
  expect(inShownOrder([a, b], [c, newB])).toEqual([a, newB]);
  expect(inShownOrder([a, b], [a, newB, c])).toEqual([a, newB, c]);
});
