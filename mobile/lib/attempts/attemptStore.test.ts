import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { north, openBlank, openPosted } from './testing/openForm';

const HOUR_MS = 3_600_000;
const draftsOf = (form) => form.phone.outbox.snapshot().drafts;
const photoFilesOf = (form) =>
  [...form.phone.device.files.values.values()].filter((content) =>
    content.startsWith('camera:')
  );

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] });
});
afterEach(() => vi.useRealTimers());

describe('a draft', () => {
  it('starts with the first input, and not with a fix', async () => {
    const form = await openBlank();
    form.standAt(0);
    await form.store.save();
    expect(draftsOf(form)).toEqual([]);
    await form.note('D');
    expect(draftsOf(form)).toEqual([form.state.draft]);
  });

  it('returns whole after a kill, and even a poor fix stays where it was', async () => {
    const form = await openPosted();
    form.standAt(0, 180);
    await form.shoot();
    await form.shoot();
    await form.note('Dog in the ya');
    vi.advanceTimersByTime(HOUR_MS);

    const resumed = await form.relaunchAndResume();
    resumed.standAt(9000);
    expect(resumed.state.draft).toEqual(form.state.draft);
    expect(photoFilesOf(resumed)).toHaveLength(2);
  });

  it('erases a removed photo, and adds none when the camera fails', async () => {
    const form = await openPosted();
    await form.shoot();
    await form.store.removePhoto(form.state.draft.photos[0].id);
    await expect(
      form.store.addPhoto(() => Promise.reject(new Error('Busy')))
    ).rejects.toThrow('Busy');
    expect(draftsOf(form)[0].photos).toEqual([]);
    expect(photoFilesOf(form)).toEqual([]);
  });
});

describe('a draft resumed two days later', () => {
  async function resumed() {
    const form = await openPosted();
    form.standAt(0);
    vi.advanceTimersByTime(48 * HOUR_MS);
    const again = await form.relaunchAndResume();
    again.standAt(2);
    return again;
  }

  it.each([
    ['the start', (draft) => draft.createdAt],
    ['the new fix', (draft) => draft.fix.at],
  ])('asks for its time, and takes that of %s unflagged', async (_, timeOf) => {
    const form = await resumed();
    await form.shoot();
    await form.store.save();
    const { draft, question } = form.state;
    expect(question).toEqual({ about: 'whichTime', fixAt: draft.fix.at });

    form.store.chooseTime(timeOf(draft));
    await form.store.save();
    expect(form.saved).toMatchObject({
      attemptedAt: timeOf(draft),
      createdAt: draft.createdAt,
      flags: [],
    });
  });

  it('asks again when the fix whose time it took is replaced', async () => {
    const form = await resumed();
    await form.shoot();
    form.store.chooseTime(form.state.draft.fix.at);
    vi.advanceTimersByTime(5000);
    form.store.refreshFix();
    form.standAt(1);
    await form.store.save();
    expect(form.state.question.fixAt).toBe(form.state.draft.fix.at);
  });

  it('is not flagged for a time that is changed and put back', async () => {
    const form = await resumed();
    await form.shoot();
    const { at } = form.state.draft.fix;
    form.store.chooseTime(at);
    await form.enter({ wallClock: '2020-01-01T10:00' });
    await form.enter({ wallClock: at.slice(0, 16) });
    await form.store.save();
    expect(form.saved).toMatchObject({ attemptedAt: at, flags: [] });
  });

  it('keeps its time unasked along with its old fix', async () => {
    const form = await resumed();
    form.store.chooseFix(form.state.draft.fix);
    await form.store.save();
    expect(form.saved.attemptedAt).toBe(form.saved.createdAt);
  });
});

describe('Save', () => {
  it('makes one attempt of a double tap', async () => {
    const form = await openPosted();
    form.standAt(0);
    await Promise.all([form.store.save(), form.store.save()]);
    expect(form.phone.outbox.snapshot()).toMatchObject({
      attempts: [{ syncState: 'pending' }],
      drafts: [],
    });
  });

  it('says so when the disk is full, and works once it is not', async () => {
    const form = await openPosted();
    form.standAt(0);
    const write = vi
      .spyOn(form.phone.device.keyValue, 'set')
      .mockRejectedValue(new Error('Disk full'));
    await form.note('Taped up');
    await form.store.save();
    expect(form.state).toMatchObject({
      isDraftAtRisk: true,
      progress: 'open',
      saveFailure: 'Disk full',
    });

    write.mockRestore();
    await form.store.save();
    expect(form.saved.notes).toBe('Taped up');
  });

  it('is blocked by a half-typed time', async () => {
    const form = await openPosted();
    form.standAt(0);
    await form.enter({ wallClock: '' });
    await form.store.save();
    expect(form.state.problems).toEqual([{ part: 'time', code: 'missing' }]);
    expect(form.saved).toBeUndefined();
  });

  it('is disabled by a denied camera only while photos are needed', async () => {
    const form = await openPosted({ minPhotos: 1 });
    form.store.setCameraDenied(true);
    expect(form.state.lacks).toBe('camera');
    await form.shoot();
    expect(form.state.lacks).toBeNull();
  });
});

describe('an edit from across town', () => {
  it('keeps the fix and its flags, and places a new photo truly', async () => {
    const form = await openPosted({ maxDistanceM: 200 });
    form.standAt(500);
    await form.note('Gate locked');
    await form.store.save({ isConfirmed: true });
    const first = form.saved;
    vi.advanceTimersByTime(HOUR_MS);

    const edit = await form.edit();
    edit.standAt(9000, 3);
    await edit.shoot();
    await edit.note('Gate locked; posted on it');
    await edit.store.save();
    expect(edit.saved).toEqual({
      ...first,
      notes: 'Gate locked; posted on it',
      photoIds: [expect.any(String)],
    });
    expect(edit.state.draft.photos[0].lat).toBe(north(9000));
  });

  it('notes low accuracy once, and needs no location', async () => {
    const form = await openPosted();
    form.standAt(0, 250);
    form.store.acceptLowAccuracy();
    await form.store.save();

    const edit = await form.edit();
    edit.setAccess('denied');
    await edit.note('Carport');
    await edit.store.save();
    expect(edit.saved.notes).toBe('Carport\nlowAccuracy');
  });

  it('meets the rules of its new outcome', async () => {
    const form = await openPosted({ appliesTo: 'posted' });
    form.standAt(0);
    await form.store.save();

    const edit = await form.edit();
    await edit.enter({ outcome: 'personal' });
    await edit.store.save();
    expect(edit.state.problems).toMatchObject([{ part: 'photos' }]);
    expect(edit.saved.outcome).toBe('posted');
  });
});
