import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import * as visits from '../../../core/evidence/visits';
import * as addressProposal from './addressProposal';
import * as formValues from './formValues';
import * as saveSteps from './saveSteps';
import { anyEvents, anySetting, ordinaryEvents } from './testing/formEvents';
import { UNSENT } from './testing/formPlaces';
import { FormRun } from './testing/formRun';

const RUNS = Number(process.env.SIMULATION_RUNS ?? 1000);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const NO_TIME_LIMIT = { timeout: 0 };

const KINDS_OF_SAVE = [
  ...['personal', 'substitute', 'posted', 'nonservice', 'edit', 'unflagged'],
  ...['whichVisit asked', 'lowAccuracy asked', 'warnings asked'],
  ...['lowAccuracy', 'staleFix', 'tooFar', 'approximatePin', 'mockLocation'],
  ...['timeEdited', 'noServiceDay', 'photoElsewhere', 'clockSkew'],
  ...['noGps', 'unsafePhoto', 'noDoorAccess', 'nameDiffers'],
  ...['whichAddress asked', 'address moved in an edit', 'hazard'],
  ...['nearest', 'chosen', 'typed', 'recognized', 'unsent address'],
];

const kindsIn = ({ saves, questions }) => [
  ...[...questions].map((kind) => `${kind} asked`),
  ...saves.slice(1).map(() => 'edit'),
  ...saves
    .filter(
      ({ body }) => body.basis.addressLine !== saves[0].body.basis.addressLine
    )
    .map(() => 'address moved in an edit'),
  ...saves.flatMap(({ body: { outcome, flags, basis, hazard }, source }) => [
    outcome,
    ...[
      source,
      hazard && 'hazard',
      basis.addressLine === UNSENT && 'unsent address',
    ].filter(Boolean),
    ...(flags.length > 0 ? flags : ['unflagged']),
  ]),
];

const settings = (numRuns) => ({ numRuns, seed: SEED, unbiased: true });

const anyRun = (onEnd) =>
  fc.asyncProperty(
    anySetting,
    anyEvents,
    fc.nat(5),
    async (setting, events, pick) => {
      const run = await FormRun.start(setting);
      await run.play([...events, ['finish', pick]]);
      onEnd?.(run);
    }
  );

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] });
});
afterEach(() => vi.useRealTimers().unstubAllEnvs().restoreAllMocks());

it(`stores what happened in ${RUNS} runs`, NO_TIME_LIMIT, async (test) => {
  const counts = Object.fromEntries(KINDS_OF_SAVE.map((kind) => [kind, 0]));
  const count = (run) => kindsIn(run).forEach((kind) => (counts[kind] += 1));
  await fc.assert(anyRun(count), settings(RUNS));

  await test.annotate(JSON.stringify(counts));
  const rare = KINDS_OF_SAVE.filter((kind) => counts[kind] < RUNS / 100);
  expect(rare).toEqual([]);
});

it('asks and flags nothing on an ordinary visit', NO_TIME_LIMIT, () => {
  const ordinaryRun = fc.asyncProperty(
    anySetting,
    ordinaryEvents,
    fc.boolean(),
    async ({ rule, pin, work, ...setting }, events, drivesOff) => {
      const maxDistanceM = pin.source === 'zip' ? null : rule.maxDistanceM;
      const run = await FormRun.start({
        ...setting,
        pin,
        // At an exact pin, other addresses raise no question.
        work: pin.source !== 'zip' && work?.pin.metres > 1000 ? work : null,
        hasUnsent: pin.source !== 'zip' && setting.hasUnsent,
        isNameRight: true,
        rule: { ...rule, maxDistanceM, noServiceDays: [] },
      });
      // The last reading answers a Refresh that may still be waiting.
      await run.play([['read', 5], ...events, ['read', 5]]);
      while (run.entered.photos.length < rule.minPhotos) await run.takePhoto();
      if (drivesOff && run.entered.photos.length > 0) run.moveTo(20_000);
      await run.finish(1);

      expect([...run.questions]).toEqual([]);
      expect(run.form.saved.flags).toEqual([]);
    }
  );
  return fc.assert(ordinaryRun, settings(Math.ceil(RUNS / 4)));
});

describe('with a fault planted in the form', () => {
  async function violation() {
    const limits = { ...settings(3000), endOnFailure: true };
    return (await fc.check(anyRun(), limits)).errorInstance?.message;
  }

  it('catches answers that every outcome shares', async () => {
    const { filledAnswers } = formValues;
    vi.spyOn(formValues, 'filledAnswers').mockImplementation((values) =>
      filledAnswers(values).map(({ field, value }) => ({ field, value }))
    );
    expect(await violation()).toMatch(/^Answers: not those given/);
  });

  it('catches a photo from elsewhere that is not flagged', async () => {
    vi.spyOn(visits, 'photosOutside').mockReturnValue([]);
    expect(await violation()).toMatch(/^(One visit|Time: neither)/);
  });

  it('catches an address that is guessed', async () => {
    const { proposeAddress } = addressProposal;
    vi.spyOn(addressProposal, 'proposeAddress').mockImplementation(
      (addresses, fix) => ({ ...proposeAddress(addresses, fix), doubt: null })
    );
    expect(await violation()).toMatch(/^Address: (guessed|not the nearest)/);
  });

  it('catches a Save that picks the visit by itself', async () => {
    const { nextSaveStep } = saveSteps;
    vi.spyOn(saveSteps, 'nextSaveStep').mockImplementation(
      (draft, checked, context) =>
        nextSaveStep(draft, checked, { ...context, undecidedVisits: [] })
    );
    expect(await violation()).toMatch(/^Asked/);
  });
});
