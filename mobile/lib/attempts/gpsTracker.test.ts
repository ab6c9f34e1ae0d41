import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { gpsStatusOf } from './gpsStatus';
import { north, openPosted } from './testing/openForm';

const waitSeconds = (seconds) => vi.advanceTimersByTime(seconds * 1000);

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] });
});
afterEach(() => vi.useRealTimers());

describe('waiting', () => {
  it('never saves when the location call never returns, and keeps the draft', async () => {
    const form = await openPosted();
    waitSeconds(30);
    await form.controller.save();
    expect(gpsStatusOf(form.state)).toBe('none');
    expect(form.saved).toBeUndefined();
    expect(form.phone.outbox.snapshot().drafts).toHaveLength(1);
  });

  it('offers a poor fix after 30 s, and waits again on Retry', async () => {
    const form = await openPosted();
    form.standAt(0, 250);
    waitSeconds(29);
    await form.controller.save();
    expect(form.state).toMatchObject({ blockedSaves: 1, question: null });

    waitSeconds(1);
    await form.controller.save();
    expect(form.state.question.kind).toBe('lowAccuracy');

    form.controller.refreshFix();
    await form.controller.save();
    expect(form.state).toMatchObject({ blockedSaves: 2, question: null });

    waitSeconds(30);
    form.controller.acceptLowAccuracy();
    await form.controller.save();
    expect(form.saved).toMatchObject({
      notes: 'lowAccuracy',
      flags: ['lowAccuracy'],
    });
  });

  it('seeks again once precise location is turned on', async () => {
    const form = await openPosted();
    form.setAccess('approximate');
    form.standAt(1500, 3000);
    waitSeconds(60);
    form.setAccess('granted');
    form.standAt(0);
    expect(form.state.draft.fix.lat).toBe(north(0));
  });

  it('does not count time spent in the settings', async () => {
    const form = await openPosted();
    form.setAccess('denied');
    waitSeconds(60);
    form.setAccess('granted');
    expect(gpsStatusOf(form.state)).toBe('searching');
  });

  it('runs the 30 s once, whatever photos are taken meanwhile', async () => {
    const form = await openPosted();
    form.standAt(0, 250);
    waitSeconds(20);
    await form.takePhoto();
    waitSeconds(10);
    expect(gpsStatusOf(form.state)).toBe('poor');
  });

  it('asks about a fix over 10 minutes old, and takes its time with it', async () => {
    const form = await openPosted();
    form.standAt(0);
    const { at } = form.state.draft.fix;
    waitSeconds(601);
    await form.controller.save();
    expect(form.state.question.visits).toMatchObject([{ at }, { fix: null }]);

    await form.chooseVisit(0);
    expect(form.saved).toMatchObject({ attemptedAt: at, flags: [] });
  });

  it('stops Save when permission is withdrawn, and loses nothing', async () => {
    const form = await openPosted();
    form.standAt(0);
    await form.answer('notes', 'Taped to the door');
    form.setAccess('denied');
    await form.controller.save();
    expect(form.saved).toBeUndefined();

    form.setAccess('granted');
    await form.controller.save();
    expect(form.saved.notes).toBe('Taped to the door');
  });
});
