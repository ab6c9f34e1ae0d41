import { replaceEqualDeep } from '@tanstack/react-query';

import {
  type Draft,
  type Fix,
  type PhoneFlag,
  buildAttempt,
  hasLowAccuracy,
  planForm,
  stampWithOffset,
} from '@psf/core';

import type { Outbox } from '@/lib/outbox/types';
import type { WatchLocation } from '@/lib/services/location/types';

import { type FormFacts, review } from './attemptState';
import { type Entries, laterFixTime, stampAt } from './entries';
import { currentPosition, doubtFix, isStale } from './fixTracker';
import { createFixWatch } from './fixWatch';
import { nextHurdle } from './saveSteps';

/** How a form came to be open. An edit brings the flags it was saved with. */
export type Opening =
  | { as: 'new' | 'resumed'; draft: Draft }
  | { as: 'edit'; draft: Draft; flags: PhoneFlag[] };

interface Devices {
  outbox: Pick<Outbox, 'keepDraft' | 'keepPhoto' | 'dropPhoto' | 'save'>;
  watchLocation: WatchLocation;
  randomId(): string;
}

export type AttemptStore = ReturnType<typeof createAttemptStore>;

/**
 * One open form. It lives outside React so that a keystroke or a GPS reading
 * redraws only the parts that select what changed.
 */
export function createAttemptStore(opening: Opening, devices: Devices) {
  const { outbox } = devices;
  const { basis } = opening.draft;
  const isEdit = opening.as === 'edit';
  const savedFlags = isEdit ? opening.flags : [];
  const listeners = new Set<() => void>();
  let chosenFix: Fix | null = null;
  let timeChosenFor: Fix | null = null;

  let facts: FormFacts = {
    draft: opening.draft,
    plan: planForm(basis.rules, opening.draft.outcome),
    isEdit,
    hasInput: opening.as === 'resumed',
    isTimeIncomplete: false,
    isCameraDenied: false,
    isLowAccuracyAccepted: savedFlags.includes('lowAccuracy'),
    isDraftAtRisk: false,
    blockedSaves: 0,
    question: null,
    progress: 'open',
    saveFailure: null,
  };
  const limitM = () => facts.plan.maxAccuracyM.value;

  const gps = createFixWatch({
    fix: opening.draft.fix,
    watchLocation: devices.watchLocation,
    aim: () => ({
      // A fix that was accepted as poor is sought no further.
      limitM: Math.max(
        limitM(),
        (facts.isLowAccuracyAccepted && facts.draft.fix?.accuracyM) || 0
      ),
      door: ['manual', 'point'].includes(basis.pinSource) ? basis : null,
    }),
    onChange() {
      const { fix } = gps.current();
      const { draft, hasInput } = facts;
      if (fix === draft.fix) return update({});
      // A time taken from the old fix goes with it, and Save asks again.
      const attemptedAt =
        draft.attemptedAt === draft.fix?.at
          ? draft.createdAt
          : draft.attemptedAt;
      void changeDraft({ fix, attemptedAt }, { hasInput });
    },
  });
  let state = review(facts, gps.current());

  function update(change: Partial<FormFacts>) {
    facts = { ...facts, ...change };
    const next = review(facts, gps.current());
    state = {
      ...next,
      warnings: replaceEqualDeep(state.warnings, next.warnings),
    };
    listeners.forEach((listener) => listener());
  }

  async function changeDraft(
    change: Partial<Draft>,
    besides: Partial<FormFacts> = {}
  ) {
    const draft = { ...facts.draft, ...change };
    update({ draft, hasInput: true, ...besides });
    if (isEdit || !facts.hasInput) return;

    const isDraftAtRisk = await outbox.keepDraft(draft).then(
      () => false,
      () => true
    );
    if (isDraftAtRisk !== facts.isDraftAtRisk) update({ isDraftAtRisk });
  }

  async function store() {
    const { draft } = facts;
    const isFixStale = isEdit
      ? savedFlags.includes('staleFix')
      : draft.fix !== null && isStale(draft.fix, Date.now());
    update({ progress: 'saving', question: null, saveFailure: null });
    try {
      await outbox.save(draft, buildAttempt(draft, { isFixStale }));
      update({ progress: 'saved' });
    } catch (error) {
      const saveFailure = error instanceof Error ? error.message : `${error}`;
      update({ progress: 'open', saveFailure });
    }
  }

  async function save({ isConfirmed = false } = {}) {
    const { draft, plan, problems, warnings, lacks } = review(
      facts,
      gps.current()
    );
    if (facts.progress !== 'open' || lacks) return;

    const isFixSettled = isEdit || draft.fix === chosenFix;
    const isTimeSettled =
      isEdit ||
      draft.fix === timeChosenFor ||
      draft.attemptedAt !== draft.createdAt;
    const isPoor = hasLowAccuracy(draft, plan) && !facts.isLowAccuracyAccepted;
    const hurdle = nextHurdle({
      problems,
      doubt: isFixSettled
        ? null
        : doubtFix(gps.current(), limitM(), Date.now()),
      poorAccuracyM: isPoor && draft.fix ? draft.fix.accuracyM : null,
      laterFixAt: isTimeSettled ? null : laterFixTime(draft),
      warnings: isConfirmed
        ? []
        : warnings.filter(({ flag }) => !savedFlags.includes(flag)),
    });
    if (hurdle === null) await store();
    else if (hurdle !== 'blocked') update({ question: hurdle });
    else update({ question: null, blockedSaves: facts.blockedSaves + 1 });
  }

  return {
    current: () => state,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** An edit needs a position only for new photos, so it never asks. */
    startWatching: () => gps.start(!isEdit),
    stopWatching: gps.stop,

    enter({ wallClock, outcome, nonServiceReason, ...entries }: Entries) {
      const { draft, plan } = facts;
      const stamp = stampAt(wallClock, draft);
      const isTimeIncomplete = stamp === null;
      const change = {
        outcome,
        nonServiceReason,
        attemptedAt: stamp ?? draft.attemptedAt,
        answers: entries.answers
          .filter(({ value }) => value !== '')
          .map(({ field, value }) => ({ field, value })),
      };
      void changeDraft(change, {
        isTimeIncomplete,
        plan:
          outcome === draft.outcome
            ? plan
            : planForm(draft.basis.rules, outcome),
      });
    },

    refreshFix() {
      update({ question: null, isLowAccuracyAccepted: false });
      gps.refresh();
    },
    chooseFix(fix: Fix) {
      chosenFix = fix;
      gps.hold(fix);
    },
    acceptLowAccuracy: () => update({ isLowAccuracyAccepted: true }),
    chooseTime(attemptedAt: string) {
      timeChosenFor = facts.draft.fix;
      void changeDraft({ attemptedAt });
    },

    setCameraDenied: (isCameraDenied: boolean) => update({ isCameraDenied }),
    /** Rejects, adding nothing, when the picture was not taken or not stored. */
    async addPhoto(capture: () => Promise<string>) {
      const now = Date.now();
      const here = currentPosition(gps.current(), now);
      if (!isEdit && facts.draft.photos.length === 0) gps.renew();

      const id = devices.randomId();
      const shot = {
        id,
        takenAt: stampWithOffset(now),
        lat: here?.lat ?? null,
        lon: here?.lon ?? null,
        sha256: await outbox.keepPhoto(id, await capture()),
      };
      await changeDraft({ photos: [...facts.draft.photos, shot] });
    },
    async removePhoto(id: string) {
      const photos = facts.draft.photos.filter((photo) => photo.id !== id);
      await changeDraft({ photos });
      // A file that cannot be erased now is erased by the outbox's next sweep.
      await outbox.dropPhoto(id).catch(() => undefined);
    },

    save,
    dismissQuestion: () => update({ question: null }),
  };
}
