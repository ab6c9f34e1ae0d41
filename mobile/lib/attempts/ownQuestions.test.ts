import { describe, expect, it, onTestFinished } from 'vitest';

import { basisOf } from '@psf/core';

import { aDraft, aRule, bodyOf } from '@/testing/fixtures';
import { signedInPhone } from '@/testing/testPhone';

import { JOB, openForm } from './testing/openForm';

const rules = [
  aRule({ county: null, minPhotos: 0, requiredFields: ['Gate code?'] }),
  aRule({ minPhotos: 0, requiredFields: ['gate code?'] }),
];

async function reopen(mode, answersByField) {
  const phone = await signedInPhone({ jobs: [JOB], rules });
  await phone.setOffline();
  const details = Object.entries(answersByField).map(([field, value]) => ({
    field,
    value,
  }));
  let draft = aDraft(JOB, {
    basis: basisOf(JOB, rules),
    answers: details.map((detail) => ({ ...detail, outcome: 'nonservice' })),
  });
  if (mode === 'edit') {
    await phone.outbox.save(draft, { ...bodyOf(draft), details });
    draft = await phone.outbox.beginEdit(draft.id);
  }
  const form = openForm(phone, { mode, draft, flags: [] });
  onTestFinished(form.controller.stopGps);
  return form;
}

describe.each(['resumed', 'edit'])(
  'a form that asked a question under two spellings (%s)',
  (mode) => {
    it.each([
      [{ 'Gate code?': '4411' }, '4411'],
      [{ 'gate code?': '4411' }, '4411'],
      [{ 'Gate code?': ' ', 'gate code?': '4411' }, '4411'],
      [{ 'Gate code?': '4411', 'gate code?': '4411' }, '4411'],
      [{ 'Gate code?': '4411', 'gate code?': 'Back: 90' }, '4411 / Back: 90'],
    ])('keeps %j as one answer', async (answers, value) => {
      const form = await reopen(mode, answers);
      await form.controller.save();
      if (mode === 'resumed') await form.chooseVisit(0);
      expect(form.saved.details).toEqual([{ field: 'Gate code?', value }]);
    });
  }
);
