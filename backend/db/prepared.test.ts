import { afterAll, expect, it } from 'vitest';

import { startTestBackend } from '../testing';
import { prepared } from './prepared';

const { db, close } = await startTestBackend();
afterAll(close);

const selectValues = () =>
  prepared((db, slots) =>
    db.selectNoFrom((eb) =>
      Object.entries(slots).map(([name, slot]) =>
        eb.cast(slot, 'text').as(name)
      )
    )
  );

it("runs with each call's own values, and without those that are undefined", async () => {
  const select = selectValues();
  const rows = [];
  for (const values of [
    { a: '1', b: '2' },
    { a: "'3", b: null },
    { b: '4', a: '5' },
    { a: '6', b: undefined },
  ]) {
    rows.push(...(await select(db, values)).rows);
  }
  expect(rows).toEqual([
    { a: '1', b: '2' },
    { a: "'3", b: null },
    { a: '5', b: '4' },
    { a: '6' },
  ]);
});

it('takes more sets of values than it keeps', async () => {
  const select = selectValues();
  for (let count = 0; count < 60; count++) {
    const values = { [`column${count}`]: String(count) };
    expect((await select(db, values)).rows).toEqual([values]);
  }
});

it('refuses a value that would stay as it was when the statement was built', async () => {
  const selectIdle = prepared((db) =>
    db.selectFrom('sessions').select('userId').where('usedAt', '<', Date.now())
  );
  await expect(selectIdle(db, {})).rejects.toThrow('only slots and literals');
});
