import { type Db, insertIfNew } from '../db';

/** Every setting that the office has made, by its name. There are under 60. */
export async function readSettings(db: Db) {
  const rows = await db.selectFrom('settings').selectAll().execute();
  return new Map(
    rows.map(({ name, record }): [string, object] => [name, JSON.parse(record)])
  );
}
export type Settings = Awaited<ReturnType<typeof readSettings>>;

/** Takes a setting's lock, even before it is first made, and reads them all. */
export async function lockSetting(trx: Db, name: string) {
  await insertIfNew(trx, 'settings', { name, record: '{}' });
  await trx
    .selectFrom('settings')
    .select('name')
    .where('name', '=', name)
    .forUpdate()
    .execute();
  return readSettings(trx);
}

export const saveSetting = (trx: Db, name: string, value: object) =>
  trx
    .updateTable('settings')
    .set({ record: JSON.stringify(value) })
    .where('name', '=', name)
    .execute();
