import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { aRule } from '@/testing/fixtures';

import '@/translation';

import { CENTRAL } from '../../../core/testing/zones';
import { countyChoices, rulesForVisit } from './doorAddress';
import { fieldError } from './problemWording';
import { JOB, UNSENT_ADDRESS, openJob, workAt } from './testing/openForm';

const ELM = {
  addressLine: ' 77 Elm St ',
  city: 'Houston',
  addressKind: 'work',
};

async function elsewhereAt(metres, standing) {
  const rules = [aRule({ minPhotos: 0, maxDistanceM: 200 })];
  const job = { timeZone: 'America/Chicago', zoneOffsets: CENTRAL };
  const form = await openJob(job, rules, standing);
  form.standAt(metres);
  await form.setValue('outcome', 'posted');
  await form.chooseAddress(null);
  return form;
}

beforeEach(() =>
  vi.stubEnv('TZ', 'America/Denver').setSystemTime('2027-03-15T10:00-05:00')
);
afterEach(() => vi.useRealTimers().unstubAllEnvs());

describe('somewhere else', () => {
  it('is saved with no pin, and so with no warning of distance', async () => {
    const form = await elsewhereAt(5000);
    await form.typeAddress(ELM);
    await form.controller.save();
    expect(form.saved).toMatchObject({
      flags: [],
      attemptedAt: '2027-03-15T10:00:00.000-05:00',
      basis: {
        ...{ addressLine: '77 Elm St', state: 'TX', postcode: '', county: '' },
        ...{ lat: null, lon: null, pinSource: null, addressKind: 'work' },
        ...{ addressId: expect.any(String), timeZone: 'America/Chicago' },
      },
    });
  });

  it('is saved without the invisible characters of a paste', async () => {
    const form = await elsewhereAt(5000);
    const pasted = { city: 'Hous\u00adton', postcode: '\u200b77008' };
    await form.typeAddress({ ...ELM, ...pasted });
    await form.controller.save();
    expect(form.saved.basis).toMatchObject({
      city: 'Houston',
      postcode: '77008',
    });
  });

  it('takes the phone’s time far from the job, across a change of the clocks too', async () => {
    const form = await elsewhereAt(500_000);
    expect(form.state.draft.attemptedAt).toBe('2027-03-15T09:00:00.000-06:00');
    form.controller.setLocalTime('2027-03-13T09:00');
    expect(form.state.draft.attemptedAt).toBe('2027-03-13T09:00:00.000-07:00');
  });

  it('names the job’s zone far from it too, if the phone keeps that time', async () => {
    vi.stubEnv('TZ', 'America/Chicago');
    const form = await elsewhereAt(40_000);
    expect(form.state.draft.basis).toMatchObject({
      timeZone: 'America/Chicago',
      zoneOffsets: CENTRAL,
    });
  });

  it('keeps its id and time zone in an edit, until its words change', async () => {
    const form = await elsewhereAt(500_000);
    await form.typeAddress(ELM);
    await form.controller.save();
    const { basis } = form.saved;
    form.learn({ doorAddresses: [basis] });
    vi.stubEnv('TZ', 'America/Chicago');

    const edit = await form.edit();
    await edit.answer('notes', 'Side door');
    expect(edit.state.draft).toMatchObject({ addressSource: 'typed', basis });
    await edit.typeAddress({ addressLine: '78 Elm St' });
    expect(edit.state.draft.basis.addressId).not.toBe(basis.addressId);
    expect(edit.state.draft.basis.zoneOffsets).toEqual(basis.zoneOffsets);
  });

  it('keeps half-typed text through a kill, and names what is wrong at Save', async () => {
    const first = await elsewhereAt(5000);
    await first.typeAddress({ addressLine: '77 E', postcode: '770' });
    const form = await first.relaunchAndResume();
    const errors = () =>
      ['addressLine', 'city', 'postcode', 'addressKind'].map((part) =>
        fieldError(form.state, `typedAddress.${part}`)
      );
    expect(form.state.draft.typedAddress.addressLine).toBe('77 E');
    expect(errors().filter(Boolean)).toEqual([]);

    await form.controller.save();
    expect(form.saved).toBeUndefined();
    expect(errors()).toEqual([
      undefined,
      'Required',
      'Use five digits, or ZIP+4',
      'Required',
    ]);
  });

  it('sends none of the text once a listed address is picked', async () => {
    const form = await elsewhereAt(0);
    await form.typeAddress({ addressLine: '77 E', postcode: 'x' });
    await form.chooseAddress(JOB.addressLine);
    await form.controller.save();
    expect(JSON.stringify(form.saved)).not.toContain('77 E');
    expect(form.saved.basis.pinSource).toBe('manual');
  });

  it.each([
    [
      '901 BAGBY ST.',
      { addressLine: JOB.addressLine, addressId: null, lat: JOB.lat },
    ],
    ['5 oak st', UNSENT_ADDRESS],
  ])(
    'leads from "%s" to the address that the phone has',
    async (addressLine, basis) => {
      const form = await elsewhereAt(0, { doorAddresses: [UNSENT_ADDRESS] });
      await form.typeAddress({ addressLine, city: 'houston' });
      await form.controller.save();
      expect(form.saved.basis).toMatchObject(basis);
    }
  );
});

describe('the county', () => {
  const job = {
    ...JOB,
    otherAddresses: [workAt(0, { state: 'LA', county: 'Cameron Parish' })],
  };
  const texas = aRule({ county: null, exceptions: ['unsafePhoto'] });
  const harris = aRule({ minPhotos: 3, exceptions: ['noGps'] });
  const travis = aRule({ county: 'Travis County' });
  const rules = [
    texas,
    harris,
    travis,
    aRule({ county: 'Bexar County', clientId: 'theirs' }),
  ];

  it('is offered from the job’s addresses and rules in that state', () => {
    expect(countyChoices(job, rules, 'TX')).toEqual([
      'Harris County',
      'Travis County',
    ]);
    expect(countyChoices(job, rules, 'OK')).toEqual([]);
  });

  it('when unknown, borrows what the job’s counties ask but not what they excuse', () => {
    const rulesIn = (state, county) =>
      rulesForVisit(rules, job, { state, county });
    expect(rulesIn('TX', '')).toEqual([texas, { ...harris, exceptions: [] }]);
    expect(rulesIn('TX', 'Travis County')).toEqual([texas, travis]);
    expect(rulesIn('OK', '')).toEqual([]);
  });
});
