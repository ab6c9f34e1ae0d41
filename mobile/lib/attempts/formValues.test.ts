import { describe, expect, it } from 'vitest';

import { answerName } from './formValues';
import { openBlank, openForm, openPosted } from './testing/openForm';

describe('a coordinator’s own question', () => {
  it.each(['a.b', 'Code [0]?', '"Hi"', '0', '__proto__', 'constructor'])(
    'is required, resumed, saved and edited when it reads %s',
    async (field) => {
      const form = await openPosted({ requiredFields: [field] });
      form.standAt(0);
      await form.controller.save();
      expect(form.state.problems).toMatchObject([{ field, code: 'missing' }]);
      await form.answer(field, '1234');

      const resumed = await form.relaunchAndResume();
      await resumed.phone.setOffline();
      await resumed.controller.save();
      expect(resumed.saved.details).toEqual([{ field, value: '1234' }]);

      const edit = await resumed.edit();
      await edit.answer(field, '4321');
      await edit.controller.save();
      expect(edit.saved.details).toEqual([{ field, value: '4321' }]);
    }
  );
});

describe('the form’s values', () => {
  it('get their errors from the attempt check when Save is blocked', async () => {
    const form = await openBlank({ requiredFields: ['vehicles'] });
    await form.setValue('outcome', 'nonservice');
    await form.controller.save();

    const { getFieldState, getValues } = form.controller.form;
    const errorAt = (name) => getFieldState(name).error?.type;
    expect(errorAt('outcome')).toBeUndefined();
    expect(errorAt('nonServiceReason')).toBe('missing');
    expect(errorAt(answerName(getValues(), 'vehicles'))).toBe('missing');
  });

  it('do not change a saved attempt while it is being edited', async () => {
    const form = await openPosted();
    form.standAt(0);
    await form.answer('notes', 'Taped up');
    await form.controller.save();

    const edit = await form.edit();
    await edit.answer('notes', 'Never saved');
    await form.answer('notes', 'Typed too late');
    expect((await form.edit()).state.draft.answers).toEqual([
      { field: 'notes', value: 'Taped up' },
    ]);
  });

  it('keep the last whole time in the draft while the next is half typed', async () => {
    const form = await openPosted();
    form.controller.setLocalTime('2020-01-01T10:00');
    form.controller.setLocalTime('');
    await form.answer('notes', 'Taped up');

    const { draft } = (await form.relaunchAndResume()).state;
    expect(draft.attemptedAt).toMatch(/^2020-01-01T10:00:00/);
  });
});

it('resumes, saves and edits a draft with the snapshot that 1.1.0 took', async () => {
  const form = await openPosted();
  form.standAt(0);
  const { caseNumber, documents, county, clientName, ...basis } =
    form.state.draft.basis;
  const draft = { ...form.state.draft, basis };

  const resumed = openForm(form.phone, { mode: 'resumed', draft });
  await resumed.controller.save();
  const edit = await resumed.edit();
  await edit.answer('notes', 'Taped up');
  await edit.controller.save();
  expect(edit.saved.notes).toBe('Taped up');
  expect(edit.saved.basis).toStrictEqual(basis);
});
