import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { settle } from '@/testing/testPhone';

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
    await form.controller.save();
    expect(draftsOf(form)).toEqual([]);
    await form.answer('notes', 'D');
    expect(draftsOf(form)).toEqual([form.state.draft]);
  });

  it('returns whole after a kill, and even a poor fix stays where it was', async () => {
    const form = await openPosted();
    form.standAt(0, 180);
    await form.takePhoto();
    await form.takePhoto();
    await form.answer('notes', 'Dog in the ya');
    vi.advanceTimersByTime(HOUR_MS);

    const resumed = await form.relaunchAndResume();
    resumed.standAt(9000);
    expect(resumed.state.draft).toEqual(form.state.draft);
    expect(photoFilesOf(resumed)).toHaveLength(2);
  });

  it('erases a removed photo, and adds none when the camera fails', async () => {
    const form = await openPosted();
    await form.takePhoto();
    await form.controller.removePhoto(form.state.draft.photos[0].id);
    await expect(
      form.controller.addPhoto(() => Promise.reject(new Error('Busy')))
    ).rejects.toThrow('Busy');
    expect(draftsOf(form)[0].photos).toEqual([]);
    expect(photoFilesOf(form)).toEqual([]);
  });
});

describe('Save', () => {
  it('makes one attempt of a double tap', async () => {
    const form = await openPosted();
    form.standAt(0);
    await Promise.all([form.controller.save(), form.controller.save()]);
    expect(form.phone.outbox.snapshot()).toMatchObject({
      attempts: [{ syncState: 'pending' }],
      drafts: [],
    });
  });

  it('reports "saved" only once the write has ended', async () => {
    const form = await openPosted();
    form.standAt(0);
    const { keyValue } = form.phone.device;
    const write = keyValue.set.bind(keyValue);
    let endWrite;
    const disk = new Promise((resolve) => (endWrite = resolve));
    keyValue.set = (...entry) => disk.then(() => write(...entry));

    const saving = form.controller.save();
    await settle();
    expect(form.state.saveStatus).toBe('saving');
    endWrite();
    await saving;
    expect(form.state.saveStatus).toBe('saved');
  });

  it('says so when the disk is full, and works once it is not', async () => {
    const form = await openPosted();
    form.standAt(0);
    const write = vi
      .spyOn(form.phone.device.keyValue, 'set')
      .mockRejectedValue(new Error('Disk full'));
    await form.answer('notes', 'Taped up');
    await form.controller.save();
    expect(form.state).toMatchObject({
      hasAutosaveFailed: true,
      saveStatus: 'idle',
      saveError: 'Disk full',
    });

    write.mockRestore();
    await form.controller.save();
    expect(form.saved.notes).toBe('Taped up');
  });

  it('is blocked by a half-typed time', async () => {
    const form = await openPosted();
    form.standAt(0);
    form.controller.setLocalTime('');
    await form.controller.save();
    expect(form.state.problems).toEqual([
      { part: 'time', code: 'missing', name: 'editedTime' },
    ]);
    expect(form.saved).toBeUndefined();
  });

  it('is disabled by a denied camera only while photos are needed', async () => {
    const form = await openPosted({ minPhotos: 1 });
    form.controller.setCameraDenied(true);
    expect(form.state.missingPermission).toBe('camera');
    await form.takePhoto();
    expect(form.state.missingPermission).toBeNull();
  });
});

describe('an edit from across town', () => {
  it('keeps the fix and its flags, and flags a new photo, which has its own position', async () => {
    const form = await openPosted({ maxDistanceM: 200 });
    form.standAt(500);
    await form.answer('notes', 'Gate locked');
    await form.controller.save({ isConfirmed: true });
    const first = form.saved;
    vi.advanceTimersByTime(HOUR_MS);

    const edit = await form.edit();
    edit.standAt(9000, 3);
    await edit.takePhoto();
    await edit.answer('notes', 'Gate locked; posted on it');
    await edit.controller.save();
    expect(edit.saved).toEqual({
      ...first,
      notes: 'Gate locked; posted on it',
      photoIds: [expect.any(String)],
      flags: ['photoElsewhere', 'tooFar'],
    });
    expect(edit.state.draft.photos[0].lat).toBe(north(9000));
  });

  it('notes low accuracy once, and needs no location', async () => {
    const form = await openPosted();
    form.standAt(0, 250);
    form.controller.acceptLowAccuracy();
    await form.controller.save();

    const edit = await form.edit();
    edit.setAccess('denied');
    await edit.answer('notes', 'Carport');
    await edit.controller.save();
    expect(edit.saved.notes).toBe('Carport\nlowAccuracy');
  });

  it('meets the rules of its new outcome', async () => {
    const form = await openPosted({ appliesTo: 'posted' });
    form.standAt(0);
    await form.controller.save();

    const edit = await form.edit();
    await edit.setValue('outcome', 'personal');
    await edit.controller.save();
    expect(edit.state.problems).toMatchObject([{ part: 'photos' }]);
    expect(edit.saved.outcome).toBe('posted');
  });
});
