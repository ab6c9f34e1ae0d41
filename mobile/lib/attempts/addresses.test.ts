import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { aRule } from '@/testing/fixtures';

import { JOB, openJob, workAt } from './testing/openForm';

const HOME = JOB.addressLine;
const WORK = workAt(4000, {
  zoneOffsets: [{ from: 0, minutes: -420, name: 'MST' }],
});

const open = ({ home = {}, work = {}, others = [WORK] } = {}) =>
  openJob({ otherAddresses: others }, [
    aRule({ minPhotos: 0, ...home }),
    aRule({ minPhotos: 0, county: WORK.county, ...work }),
  ]);

async function postedAt(metres, options) {
  const form = await open(options);
  form.standAt(metres);
  await form.setValue('outcome', 'posted');
  return form;
}

beforeEach(() => vi.setSystemTime('2027-01-04T10:00-06:00'));
afterEach(() => vi.useRealTimers());

describe('the proposed address', () => {
  it('brings its own rules, distance and local time', async () => {
    const form = await postedAt(4000, {
      home: { maxDistanceM: 200, requiredFields: ['Gate code?'] },
      work: { maxDistanceM: 200, requiredFields: ['Which dock?'] },
    });
    expect(form.state.problems).toMatchObject([{ field: 'Which dock?' }]);
    await form.answer('Which dock?', '4');
    await form.controller.save();
    expect(form.saved).toMatchObject({
      attemptedAt: '2027-01-04T09:00:00.000-07:00',
      details: [{ field: 'Which dock?', value: '4' }],
      basis: { addressId: WORK.id, county: WORK.county, addressKind: 'work' },
      flags: [],
    });
  });

  it('is not input, so looking at the form leaves no draft', async () => {
    const form = await open({ work: { requiredFields: ['Which dock?'] } });
    form.standAt(4000);
    expect(form.state).toMatchObject({
      hasInput: false,
      address: { source: 'nearest' },
    });
  });

  it('is that of the visit, and not of where the car is now', async () => {
    const form = await postedAt(4000);
    await form.takePhoto();
    form.standAt(0);
    await form.controller.save();
    expect(form.saved.basis.addressId).toBe(WORK.id);
  });

  it('follows the chosen visit, which is asked for before the wrong rules block Save', async () => {
    const form = await postedAt(0, {
      home: { requiredFields: ['Gate code?'] },
    });
    form.standAt(4000);
    await form.takePhoto();
    await form.controller.save();
    await form.chooseVisit(1);
    expect(form.saved.basis.addressId).toBe(WORK.id);
  });

  it('gives way to a question between two units, and Save then goes on', async () => {
    const form = await postedAt(0, { others: [workAt(10)] });
    await form.controller.save();
    expect(form.state.question).toMatchObject({ kind: 'whichAddress' });
    expect(form.saved).toBeUndefined();
    await form.chooseAddress(WORK.addressLine);
    expect(form.saved.basis.addressLine).toBe(WORK.addressLine);
  });

  it.each([
    ['posted', WORK.county, 'whichAddress'],
    ['posted', JOB.county, undefined],
    ['nonservice', WORK.county, undefined],
  ])(
    'is asked for at once only if a service’s rules depend on it: %s, %s',
    async (outcome, county, kind) => {
      const form = await open({ others: [workAt(10, { county })] });
      form.standAt(0);
      await form.setValue('outcome', outcome);
      expect(form.state.question?.kind).toBe(kind);
    }
  );

  it('is asked for when it was removed, and the visit is at another', async () => {
    const form = await postedAt(4000);
    form.learn({ job: JOB });
    form.standAt(0);
    await form.takePhoto();
    await form.controller.save();
    await form.chooseVisit(1);
    expect(form.state.question).toMatchObject({ kind: 'whichAddress' });
  });

  it('stays as it was when the office edits or removes it, and is marked when ruled out', async () => {
    const form = await postedAt(4000);
    const { basis } = form.state.draft;
    for (const others of [[{ ...WORK, addressLine: '21 Mill Rd' }], []]) {
      form.learn({ job: { ...JOB, otherAddresses: others } });
      expect(form.state.draft.basis).toBe(basis);
    }
    form.learn({
      job: { ...JOB, otherAddresses: [{ ...WORK, isRuledOut: true }] },
    });
    expect(form.state.address).toMatchObject({ basis, isRuledOut: true });
  });
});

describe('the server’s choice', () => {
  it('stands through a Refresh, a kill and an edit, where it can be changed', async () => {
    const first = await postedAt(0);
    await first.chooseAddress(WORK.addressLine);
    first.controller.refreshFix();
    first.standAt(5);
    expect(first.state.address.atFix.addressLine).toBe(HOME);

    const form = await first.relaunchAndResume();
    await form.phone.setOffline();
    await form.controller.save();
    expect(form.saved.basis.addressId).toBe(WORK.id);
    const { lat } = form.saved;

    const edit = await form.edit();
    expect(edit.state.draft.basis.addressId).toBe(WORK.id);
    await edit.chooseAddress(HOME);
    await edit.controller.save();
    expect(edit.saved).toMatchObject({ lat, basis: { addressId: null } });
  });

  it.each([HOME, WORK.addressLine])(
    'is asked for again after a drive to another address, and can be %s',
    async (street) => {
      const form = await postedAt(0);
      await form.chooseAddress(HOME);
      form.standAt(4000);
      await form.takePhoto();
      await form.controller.save();
      await form.chooseVisit(1);
      expect(form.saved).toBeUndefined();
      expect(form.state.question).toMatchObject({ kind: 'whichAddress' });
      await form.chooseAddress(street);
      expect(form.saved.basis.addressLine).toBe(street);
    }
  );

  it('is asked for again when the first fix comes later, at another address', async () => {
    const form = await open();
    await form.chooseAddress(HOME);
    form.standAt(4000);
    await form.setValue('outcome', 'posted');
    await form.controller.save();
    expect(form.state.question).toMatchObject({ kind: 'whichAddress' });
  });

  const strict = {
    home: { requiredFields: ['Gate code?'], exceptions: ['noDoorAccess'] },
  };
  async function filledInAtHome(options = strict) {
    const form = await postedAt(0, options);
    await form.answer('Gate code?', '4412');
    await form.claim('noDoorAccess', 'Locked gate');
    await form.takePhoto();
    await form.chooseAddress(WORK.addressLine);
    return form;
  }

  it('sends nothing that only the other address asked for', async () => {
    const form = await filledInAtHome();
    await form.controller.save();
    expect(form.saved).toMatchObject({
      details: [],
      exceptions: [],
      photoIds: [expect.any(String)],
    });
  });

  it('gets all of that back with the address, even after a kill', async () => {
    const form = await (await filledInAtHome()).relaunchAndResume();
    await form.chooseAddress(HOME);
    await form.controller.save();
    expect(form.saved).toMatchObject({
      details: [{ field: 'Gate code?', value: '4412' }],
      exceptions: [{ statement: 'Locked gate' }],
    });
  });

  it('keeps the answer to a question that the other county spells differently', async () => {
    const form = await filledInAtHome({
      ...strict,
      work: { requiredFields: ['gate code?'] },
    });
    await form.controller.save();
    expect(form.saved.details).toEqual([
      { field: 'gate code?', value: '4412' },
    ]);
  });
});
