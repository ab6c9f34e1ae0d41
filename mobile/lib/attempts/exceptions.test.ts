import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { north, openPosted } from './testing/openForm';

const MINUTE = 60_000;
const wait = (ms) => vi.advanceTimersByTime(ms);

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] });
});
afterEach(() => vi.useRealTimers());

describe('exceptions', () => {
  const ALL = ['noGps', 'unsafePhoto', 'noDoorAccess'];

  it('are not offered, or honoured, unless a rule allows them', async () => {
    const form = await openPosted({ minPhotos: 1 });
    wait(30_000);
    expect(form.state.offeredExceptions).toEqual([]);
    for (const kind of ALL) await form.claim(kind, 'Because');
    expect(form.state.problems).toMatchObject([
      { part: 'fix' },
      { part: 'photos' },
    ]);
  });

  it('offer noGps only after the 30 s, and none for a denied permission', async () => {
    const form = await openPosted({ minPhotos: 1, exceptions: ALL });
    wait(29_999);
    expect(form.state.offeredExceptions).not.toContain('noGps');
    wait(1);
    expect(form.state.offeredExceptions).toEqual(ALL);
    form.controller.setCameraDenied(true);
    for (const access of ['denied', 'off']) {
      form.setAccess(access);
      expect(form.state.offeredExceptions).toEqual(['noDoorAccess']);
    }
  });

  it('do not let a later reading from the road pass for the door', async () => {
    const form = await openPosted({ exceptions: ALL });
    wait(30_000);
    await form.claim('noGps', 'Basement');
    wait(4 * MINUTE);
    form.standAt(3000);
    await form.controller.save();
    await form.chooseVisit(0);
    expect(form.saved).toMatchObject({ lat: null, flags: ['noGps'] });

    const edit = await form.edit();
    edit.standAt(9000);
    await edit.answer('notes', 'Unit B2');
    await edit.controller.save();
    expect(edit.saved).toMatchObject({
      lat: null,
      notes: 'Unit B2',
      flags: ['noGps'],
    });
  });

  it('waive the photos only with a statement, and lapse once they are taken', async () => {
    const form = await openPosted({ minPhotos: 1, exceptions: ALL });
    form.standAt(0);
    await form.claim('unsafePhoto', '  ');
    expect(form.state.problems).toMatchObject([{ part: 'statement' }]);
    await form.claim('unsafePhoto', 'He threatened me');
    expect(form.state.problems).toEqual([]);

    await form.takePhoto();
    await form.controller.save();
    expect(form.saved).toMatchObject({ exceptions: [], flags: [] });
  });

  it("waive the distance limit's confirmation at a gate", async () => {
    const form = await openPosted({ maxDistanceM: 200, exceptions: ALL });
    form.standAt(600);
    await form.claim('noDoorAccess', 'Locked gate');
    await form.controller.save();
    expect(form.saved).toMatchObject({
      lat: north(600),
      flags: ['noDoorAccess'],
    });
  });
});
