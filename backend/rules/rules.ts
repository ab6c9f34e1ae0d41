import { randomUUID } from 'node:crypto';

import type { Rule, RuleInput } from '@psf/core';

import { requireClient } from '../clients/clients';
import type { Db } from '../db';
import { canonicalCounty, canonicalState } from '../geocoding';
import {
  type Created,
  hasValues,
  nextUpdatedAt,
  requireCurrent,
} from '../http/edits';
import { idTaken, notFound, stale } from '../http/errors';

/** A rule's terms in the one spelling that phones compare. */
async function termsOf(db: Db, input: RuleInput) {
  const state = canonicalState(input.state);
  const county = input.county?.trim();
  if (input.clientId) await requireClient(db, input.clientId);
  return {
    state,
    county: county ? canonicalCounty(state, county) : null,
    clientId: input.clientId ?? null,
    appliesTo: input.appliesTo,
    requiredFields: [...new Set(input.requiredFields.map((f) => f.trim()))],
    minPhotos: input.minPhotos,
    maxAccuracyM: input.maxAccuracyM,
    maxDistanceM: input.maxDistanceM ?? null,
    noServiceDays: [...new Set(input.noServiceDays)].sort(),
    minRecipientAge: input.minRecipientAge ?? null,
  };
}

const toRow = (rule: Rule) => ({
  id: rule.id,
  updatedAt: rule.updatedAt,
  record: JSON.stringify(rule),
});

async function readRule(db: Db, id: string): Promise<Rule> {
  const { record } = await db
    .selectFrom('rules')
    .select('record')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('rule'));
  return JSON.parse(record);
}

export async function listRules(db: Db): Promise<Rule[]> {
  const rows = await db
    .selectFrom('rules')
    .select('record')
    .orderBy('id')
    .execute();
  return rows.map(({ record }) => JSON.parse(record));
}

export async function createRule(
  db: Db,
  input: RuleInput
): Promise<Created<Rule>> {
  const { id = randomUUID() } = input;
  const terms = await termsOf(db, input);
  const rule = { id, ...terms, updatedAt: new Date().toISOString() };
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('rules')
    .values(toRow(rule))
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  if (numInsertedOrUpdatedRows) return { record: rule, isNew: true };
  const earlier = await readRule(db, id);
  if (!hasValues(earlier, terms)) throw idTaken('rule');
  return { record: earlier, isNew: false };
}

export async function updateRule(db: Db, id: string, input: RuleInput) {
  const { updatedAt } = await readRule(db, id);
  requireCurrent('rule', updatedAt, input.updatedAt);
  const terms = await termsOf(db, input);
  const rule: Rule = { id, ...terms, updatedAt: nextUpdatedAt(updatedAt) };
  const { numUpdatedRows } = await db
    .updateTable('rules')
    .set(toRow(rule))
    .where((eb) => eb.and({ id, updatedAt }))
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) throw stale('rule');
  return rule;
}

export async function deleteRule(db: Db, id: string) {
  const { numDeletedRows } = await db
    .deleteFrom('rules')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) throw notFound('rule');
}
