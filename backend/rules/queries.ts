import type { Rule } from '@psf/core';

import { type Db, insertIfNew } from '../db';

const toRow = (rule: Rule) => ({
  id: rule.id,
  updatedAt: rule.updatedAt,
  record: JSON.stringify(rule),
});

function toRule(row: { record: string }) {
  const rule: Rule = JSON.parse(row.record);
  // Earlier releases stored none of these.
  rule.exceptions ??= [];
  rule.diligence ??= null;
  rule.mustBeYes ??= [];
  rule.mailWithinDays ??= null;
  rule.source ??= '';
  return rule;
}

const selectRules = (db: Db) => db.selectFrom('rules').select('record');

export const listRules = async (db: Db) =>
  (await selectRules(db).orderBy('id').execute()).map(toRule);

export async function lockRule(trx: Db, id: string) {
  const row = await selectRules(trx)
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  return row && toRule(row);
}

/** Returns false if the id is taken. */
export const insertRule = (db: Db, rule: Rule) =>
  insertIfNew(db, 'rules', toRow(rule));

export const saveRule = (db: Db, rule: Rule) =>
  db.updateTable('rules').set(toRow(rule)).where('id', '=', rule.id).execute();

/** Returns false if there is no such rule. */
export async function deleteRuleRow(db: Db, id: string) {
  const { numDeletedRows } = await db
    .deleteFrom('rules')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
