import { COMPANY_ID, type Company, type CompanyChange } from '@psf/core';

import { type Db, inTransaction } from '../db';
import { type Editor, recordEdit } from '../edits/service';
import { NEVER_UPDATED, applyEdit } from '../http/edits';
import { collapseSpaces, joinLines } from '../http/validation';
import {
  type Settings,
  lockSetting,
  readSettings,
  saveSetting,
} from './queries';

const SETTING = 'company';

export const companyIn = (settings: Settings): Company => ({
  ...{ name: '', address: '', phone: '', license: '' },
  updatedAt: NEVER_UPDATED,
  ...settings.get(SETTING),
});

export const readCompany = async (db: Db) => companyIn(await readSettings(db));

export const changeCompany = (db: Db, change: CompanyChange, editor?: Editor) =>
  inTransaction(db, async (trx) => {
    const stored = companyIn(await lockSetting(trx, SETTING));
    const { name, address, phone, license } = { ...stored, ...change };
    const company = applyEdit('company’s record', stored, change.updatedAt, {
      name: collapseSpaces(name),
      address: joinLines(address),
      phone: collapseSpaces(phone),
      license: collapseSpaces(license),
    });
    await saveSetting(trx, SETTING, company);
    await recordEdit(trx, { kind: 'company', id: COMPANY_ID }, editor, {
      from: stored,
      to: company,
    });
    return company;
  });
