// Each jurisdiction's closing and notary block, with the office's changes.
import {
  FEDERAL,
  GENERAL_WORDING,
  STATE_NAMES,
  type Wording,
  type WordingChange,
} from '@psf/core';

import {
  type Settings,
  lockSetting,
  readSettings,
  saveSetting,
} from '../company/queries';
import { type Db, inTransaction } from '../db';
import { type Editor, recordEdit } from '../edits/service';
import { NEVER_UPDATED, applyEdit } from '../http/edits';
import { invalid } from '../http/errors';
import { findJurisdiction, hasOwnWording } from './jurisdictions';
import { describeUnprintable } from './words/standIns';

export const WORDING_CODES = [
  GENERAL_WORDING,
  FEDERAL,
  ...Object.keys(STATE_NAMES),
];

const settingOf = (code: string) => `wording:${code}`;

/** Null where the office keeps the standard. */
const officeChangesIn = (
  settings: Settings,
  code: string
): Required<WordingChange> => ({
  closing: null,
  hasNotaryBlock: null,
  updatedAt: NEVER_UPDATED,
  ...settings.get(settingOf(code)),
});

/** A state with no wording of its own follows the office's general one. */
export function wordingIn(settings: Settings, code: string): Wording {
  const followsGeneral = !hasOwnWording(code) && code !== GENERAL_WORDING;
  const { closing, hasNotaryBlock, law } = followsGeneral
    ? wordingIn(settings, GENERAL_WORDING)
    : findJurisdiction(code);
  const changes = officeChangesIn(settings, code);
  return {
    jurisdiction: code,
    closing: changes.closing ?? closing,
    hasNotaryBlock: changes.hasNotaryBlock ?? hasNotaryBlock,
    standard: { closing, hasNotaryBlock },
    law,
    updatedAt: changes.updatedAt,
  };
}

export async function listWordings(db: Db) {
  const settings = await readSettings(db);
  return WORDING_CODES.map((code) => wordingIn(settings, code));
}

export const changeWording = (
  db: Db,
  code: string,
  change: WordingChange,
  editor?: Editor
) =>
  inTransaction(db, async (trx) => {
    const fault = describeUnprintable(change.closing ?? '');
    if (fault) throw invalid({ closing: `Remove ${fault}` });
    const name = settingOf(code);
    const settings = await lockSetting(trx, name);
    const stored = officeChangesIn(settings, code);
    const { standard } = wordingIn(settings, code);
    const { closing, hasNotaryBlock } = { ...stored, ...change };
    // A value that equals the standard goes on following it.
    const unlessStandard = <Value>(value: Value | null, usual: Value) =>
      value === usual ? null : value;
    const changed = applyEdit('wording', stored, change.updatedAt, {
      closing: unlessStandard(closing?.trim() ?? null, standard.closing),
      hasNotaryBlock: unlessStandard(hasNotaryBlock, standard.hasNotaryBlock),
    });
    await saveSetting(trx, name, changed);
    await recordEdit(trx, { kind: 'wording', id: code }, editor, {
      from: stored,
      to: changed,
    });
    return wordingIn(settings.set(name, changed), code);
  });
