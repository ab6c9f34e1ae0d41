import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { LIMITS, choicesFor, visitRefOf } from '@psf/core';

import '@/translation';

import * as diligence from '../../../core/jobs/diligence';
import { fieldError } from './problemWording';
import { openBlank } from './testing/openForm';
import { warningText } from './warningWording';
import { requiredFieldHint } from './wording';

const visitOn = (day, id = `visit ${day}`) => ({
  ref: visitRefOf({ id }),
  attemptedAt: `2027-01-0${day}T09:00:00.000-06:00`,
  addressKind: 'home',
});
const flagsOf = (form) => form.state.warnings.map(({ flag }) => flag);

async function openAs(outcome, rule, jobChange) {
  const form = await openBlank(rule, jobChange);
  form.standAt(0);
  await form.setValue('outcome', outcome);
  return form;
}

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] });
  vi.setSystemTime('2027-01-06T10:00-06:00');
});
afterEach(() => vi.useRealTimers().restoreAllMocks());

describe('too few visits', () => {
  const rule = { diligence: { visits: 2 } };

  it('warn at once, and stop when a colleague’s visit arrives', async () => {
    const form = await openAs('substitute', rule);
    form.learn({ visits: [visitOn(4)] });
    expect(warningText(form.state.warnings[0])).toEqual({
      title: 'Too few earlier visits',
      detail:
        '1 of 2 visits. Still needed: 1 more. This is the office rule for Harris County.',
    });
    form.learn({ visits: [visitOn(4), visitOn(5)] });
    expect(flagsOf(form)).toEqual([]);
  });

  it('take a note and a confirmation, and are flagged', async () => {
    const form = await openAs('posted', rule);
    await form.controller.save({ isConfirmed: true });
    expect(form.state.problems).toMatchObject([{ code: 'unexplained' }]);
    await form.answer('notes', 'The client asked for it');
    await form.controller.save();
    expect(form.saved).toBeUndefined();
    await form.controller.save({ isConfirmed: true });
    expect(form.saved.flags).toEqual(['diligenceShort']);
  });

  it('do not include the attempt that is being edited', async () => {
    const form = await openAs('nonservice', rule);
    await form.setValue('nonServiceReason', 'noAnswer');
    await form.controller.save();
    form.learn({ visits: [visitOn(4), visitOn(5, form.saved.id)] });
    const edit = await form.edit();
    await edit.setValue('outcome', 'substitute');
    expect(flagsOf(edit)).toEqual(['diligenceShort']);
  });

  it('are not searched again at a keystroke or a reading', async () => {
    const form = await openAs('substitute', rule);
    const search = vi.spyOn(diligence, 'checkDiligence');
    form.learn({ visits: [visitOn(4)] });
    await form.answer('personServed', 'L');
    await form.answer('notes', 'N');
    form.standAt(3);
    expect(search).toHaveBeenCalledTimes(1);
  });
});

describe('a name that is not the recipient’s', () => {
  it('is not judged while it is being typed', async () => {
    const form = await openAs('personal');
    const seen = [];
    form.controller.subscribe(() =>
      seen.push(...form.state.warnings, ...form.state.problems)
    );
    for (let length = 1; length <= 'Maria Alvarez'.length; length++) {
      await form.answer('personServed', 'Maria Alvarez'.slice(0, length));
      vi.advanceTimersByTime(5000);
    }
    expect(seen).toEqual([]);
  });

  it.each([
    ['a pause', 'Luis', () => vi.advanceTimersByTime(2000)],
    [
      'leaving the field',
      'Maria',
      (form) => [form.controller.leaveName(), vi.advanceTimersByTime(300)],
    ],
    ['another answer', 'Maria', (form) => form.answer('sex', 'female')],
    ['Save', 'Maria', (form) => form.controller.save()],
  ])('warns after %s', async (_, name, act) => {
    const form = await openAs('personal');
    await form.answer('personServed', name);
    expect(flagsOf(form)).toEqual([]);
    await act(form);
    expect(flagsOf(form)).toEqual(['nameDiffers']);
    expect(form.saved).toBeUndefined();
  });

  it('goes on warning until it is put right', async () => {
    const form = await openAs('personal');
    await form.answer('personServed', 'Maria Ortega');
    vi.advanceTimersByTime(2000);
    await form.answer('personServed', 'Maria Al');
    expect(flagsOf(form)).toEqual(['nameDiffers']);
    await form.answer('personServed', 'Maria Alvarez');
    expect(flagsOf(form)).toEqual([]);
  });
});

it('asks who took a business’s papers, and in what capacity', async () => {
  const form = await openAs('personal', {}, { recipientKind: 'business' });
  const { plan, draft } = form.state;
  expect(plan.fields.map((it) => [it.value, requiredFieldHint(it)])).toEqual([
    ['personServed', 'Required for a business'],
    ['capacity', 'Required for a business'],
  ]);
  expect(choicesFor('capacity', draft.basis)).toEqual([
    ...[
      'registeredAgent',
      'officer',
      'inCharge',
      'individual',
      'resident',
      'other',
    ],
  ]);
  await form.answer('personServed', 'Luis Ortega');
  await form.answer('capacity', 'officer');
  await form.controller.save();
  expect(form.saved).toMatchObject({ personServed: 'Luis Ortega', flags: [] });
});

describe('a hazard', () => {
  it('is shared by the outcomes, outlasts a kill, and is sent trimmed', async () => {
    const first = await openAs('substitute');
    await first.setValue('hazard', ' Dog loose ');
    const form = await first.relaunchAndResume();
    await form.setValue('outcome', 'posted');
    await form.controller.save();
    expect(form.saved.hazard).toBe('Dog loose');
  });

  it('blocks Save when it is too long', async () => {
    const form = await openAs('posted');
    await form.setValue('hazard', 'x'.repeat(LIMITS.textLength + 2));
    expect(fieldError(form.state, 'hazard')).toBe('2 characters too long');
    await form.controller.save();
    expect(form.saved).toBeUndefined();
  });
});
