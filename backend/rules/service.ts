import { randomUUID } from 'node:crypto';

import {
  type Diligence,
  EXCEPTION_KINDS,
  type Page,
  type Rule,
  type RuleInput,
  STARTER_STATES,
  YES_NO_FIELDS,
  distinctFields,
  findUnusableParts,
  startersFor,
  stateName,
} from '@psf/core';

import { requireClient } from '../clients/service';
import { type Db, inTransaction } from '../db';
import { type Editor, deleteEdits, recordEdit } from '../edits/service';
import { canonicalCounty, canonicalState } from '../geocoding';
import {
  type Created,
  hasValues,
  nextUpdatedAt,
  requireCurrent,
} from '../http/edits';
import { idTaken, invalid, notFound } from '../http/errors';
import { singlePage } from '../http/paging';
import { collapseSpaces } from '../http/validation';
import {
  deleteRuleRow,
  insertRule,
  listRules,
  lockRule,
  saveRule,
} from './queries';
import { requireRoomFor } from './sizeLimit';

export const readRulesPage = async (db: Db) => singlePage(await listRules(db));

/** Without its empty parts, and null if it asks for nothing. */
function canonicalDiligence({ windows, ...counts }: Diligence) {
  const diligence: Diligence = {
    ...Object.fromEntries(Object.entries(counts).filter(([, it]) => it)),
    ...(windows?.length && {
      windows: windows.map(({ days, from, to }) => ({
        days: [...new Set(days)].sort(),
        from,
        to,
      })),
    }),
  };
  return Object.keys(diligence).length > 0 ? diligence : null;
}

/** Spells a rule's fields the one way that phones compare, and fills in defaults. */
function ruleFields(input: RuleInput) {
  const state = canonicalState(input.state);
  const county = input.county?.trim();
  const fields = {
    state,
    county: county ? canonicalCounty(state, county) : null,
    clientId: input.clientId ?? null,
    appliesTo: input.appliesTo,
    requiredFields: distinctFields(input.requiredFields.map((f) => f.trim())),
    minPhotos: input.minPhotos,
    maxAccuracyM: input.maxAccuracyM,
    maxDistanceM: input.maxDistanceM ?? null,
    noServiceDays: [...new Set(input.noServiceDays)].sort(),
    minRecipientAge: input.minRecipientAge ?? null,
    exceptions: EXCEPTION_KINDS.filter((kind) =>
      input.exceptions?.includes(kind)
    ),
    diligence: canonicalDiligence(input.diligence ?? {}),
    mustBeYes: YES_NO_FIELDS.filter((it) => input.mustBeYes?.includes(it)),
    mailWithinDays: input.mailWithinDays ?? null,
    source: collapseSpaces(input.source ?? ''),
  };
  const faults = findUnusableParts(fields);
  if (Object.keys(faults).length > 0) throw invalid(faults);
  return fields;
}

export const createRule = (db: Db, input: RuleInput) =>
  inTransaction(db, async (trx): Promise<Created<Rule>> => {
    const { id = randomUUID() } = input;
    const fields = ruleFields(input);
    if (fields.clientId) await requireClient(trx, fields.clientId);
    const rule = { id, ...fields, updatedAt: new Date().toISOString() };
    requireRoomFor(rule, await listRules(trx));
    if (await insertRule(trx, rule)) return { record: rule, isNew: true };

    const stored = await lockRule(trx, id);
    if (!stored || !hasValues(stored, fields)) throw idTaken('rule');
    return { record: stored, isNew: false };
  });

function requireStarters(state: string) {
  const { rules } = startersFor(state);
  if (rules.length > 0) return rules;
  const others = STARTER_STATES.map(stateName).join(', ');
  throw invalid({
    state: `There are no starter rules for ${stateName(state)}. These states have them: ${others}.`,
  });
}

/** Adds those that the office lacks, and gives the whole set as it is stored. */
export const addStarterRules = (db: Db, state: string) =>
  inTransaction(db, async (trx): Promise<Created<Page<Rule>>> => {
    const starters = requireStarters(canonicalState(state));
    const updatedAt = new Date().toISOString();
    const added: Rule[] = [];
    for (const starter of starters) {
      const rule = { id: starter.id, ...ruleFields(starter), updatedAt };
      if (await insertRule(trx, rule)) added.push(rule);
    }
    const stored = await listRules(trx);
    for (const rule of added) requireRoomFor(rule, stored);
    const set = starters.flatMap(({ id }) =>
      stored.filter((rule) => rule.id === id)
    );
    return { record: singlePage(set), isNew: added.length > 0 };
  });

export const updateRule = (
  db: Db,
  id: string,
  input: RuleInput,
  editor: Editor
) =>
  inTransaction(db, async (trx): Promise<Rule> => {
    const stored = await lockRule(trx, id);
    if (!stored) throw notFound('rule');
    requireCurrent('rule', stored.updatedAt, input.updatedAt);
    const fields = ruleFields({ ...stored, ...input });
    if (fields.clientId) await requireClient(trx, fields.clientId);

    const rule = { id, ...fields, updatedAt: nextUpdatedAt(stored.updatedAt) };
    requireRoomFor(rule, await listRules(trx));
    await saveRule(trx, rule);
    await recordEdit(trx, { kind: 'rule', id }, editor, {
      from: stored,
      to: rule,
    });
    return rule;
  });

export const deleteRule = (db: Db, id: string) =>
  inTransaction(db, async (trx) => {
    if (!(await deleteRuleRow(trx, id))) throw notFound('rule');
    await deleteEdits(trx, { kind: 'rule', id });
  });
