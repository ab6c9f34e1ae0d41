import { afterEach, describe, expect, it, vi } from 'vitest';

import { decodeRecord } from '@/lib/outbox/recordFormat';
import storage110 from '@/testing/released/storage-1.1.0.json';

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
    expect(form.phone.attempt(form.saved.id).content.form.answers).toEqual([
      { field: 'notes', value: 'Taped up' },
    ]);
    expect((await form.edit()).state.draft.answers).toEqual([
      { field: 'notes', value: 'Never saved' },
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

describe('answers', () => {
  async function roommateThenRecipient() {
    const form = await openBlank();
    form.standAt(0);
    await form.setValue('outcome', 'substitute');
    await form.answer('personServed', 'Luis Ortega');
    await form.answer('description', 'Tall, bearded');
    await form.answer('notes', 'Dog in the yard');
    await form.setValue('outcome', 'personal');
    return form;
  }

  it('are not inherited by another outcome, but for the notes', async () => {
    const form = await roommateThenRecipient();
    await form.controller.save();
    expect(form.saved).toMatchObject({
      personServed: null,
      description: null,
      notes: 'Dog in the yard',
    });
  });

  it('come back with their outcome, even after a kill', async () => {
    const first = await roommateThenRecipient();
    await first.answer('personServed', 'Maria Alvarez');
    const form = await first.relaunchAndResume();
    await form.setValue('outcome', 'substitute');
    await form.controller.save();
    expect(form.saved.personServed).toBe('Luis Ortega');
  });
});

describe('a form that 1.1.0 stored', () => {
  afterEach(() => vi.useRealTimers());

  const storedAs = (stage) =>
    Object.values(storage110.keyValue)
      .filter((text) => text.includes(`"stage":"${stage}"`))
      .map((text) => decodeRecord(text).content)
      .at(-1);

  it('resumes whole, and is saved with its own snapshot', async () => {
    const draft = storedAs('draft').form;
    vi.setSystemTime(draft.createdAt);
    const { phone } = await openBlank();
    const form = openForm(phone, { mode: 'resumed', draft });
    const { answers, ...rest } = draft;
    expect(form.state.draft).toMatchObject({
      ...rest,
      attemptedAt: draft.photos[0].takenAt,
    });
    expect(new Set(form.state.draft.answers)).toEqual(new Set(answers));

    form.sendReading(draft.fix);
    await form.takePhoto();
    await form.controller.save();
    expect(form.saved).toMatchObject({ notes: 'Taped to the', flags: [] });
    expect(form.saved.basis).toStrictEqual(draft.basis);
  });

  it('is edited with no other change to the queued attempt', async () => {
    const { form: draft, body } = storedAs('unsent');
    const { phone } = await openBlank();
    await phone.outbox.save(draft, body);
    await phone.outbox.beginEdit(draft.id);

    const edit = openForm(phone, { mode: 'edit', draft, flags: body.flags });
    await edit.answer('notes', 'Works days.');
    await edit.controller.save();
    expect(edit.saved).toStrictEqual({
      ...body,
      notes: 'Works days.',
      exceptions: [],
    });
  });
});
