import { toAnswerFields } from './answers';
import type { AttemptInput } from './attempt';
import {
  LOW_ACCURACY_NOTE,
  hasLowAccuracy,
  reportedHazard,
} from './attemptCheck';
import { type FormPlan, answerTo, planForm, shownFields } from './attemptForm';
import type { Draft } from './draft';
import { claimedExceptions } from './exceptions';
import type { PhoneFlag } from './flags';
import {
  chosenVisit,
  findVisits,
  isSameTime,
  photosOutside,
  wasClockBehind,
} from './visits';
import { findWarnings } from './warnings';

function flagsOf(draft: Draft, plan: FormPlan): PhoneFlag[] {
  const { fix, positions, attemptedAt } = draft;
  const visit = chosenVisit(findVisits(positions, plan.maxAccuracyM.value));
  const flags: PhoneFlag[] = [];
  if (fix && !isSameTime(fix.at, attemptedAt)) flags.push('staleFix');
  if (hasLowAccuracy(draft, plan)) flags.push('lowAccuracy');
  if (fix?.isMocked) flags.push('mockLocation');
  if (draft.isTimeEdited) flags.push('timeEdited');
  if (wasClockBehind(visit)) flags.push('clockSkew');
  if (photosOutside(visit, draft).length > 0) flags.push('photoElsewhere');
  return [
    ...flags,
    ...new Set(findWarnings(draft, plan).map(({ flag }) => flag)),
    ...claimedExceptions(draft, plan).map(({ kind }) => kind),
  ];
}

/** Builds the body of `POST /attempts` from a draft that passed the check. */
export function buildAttempt(draft: Draft): AttemptInput {
  const { fix, outcome } = draft;
  if (!outcome) throw new Error('An attempt needs an outcome');
  if (draft.addressSource === 'unsure') {
    throw new Error('An attempt needs an address');
  }

  const plan = planForm(draft.basis, outcome);
  const answers = toAnswerFields(
    shownFields(plan).map((field) => ({ field, value: answerTo(draft, field) }))
  );
  const flags = flagsOf(draft, plan);
  const hazard = reportedHazard(draft);

  return {
    id: draft.id,
    jobId: draft.jobId,
    outcome,
    nonServiceReason: outcome === 'nonservice' ? draft.nonServiceReason : null,
    attemptedAt: draft.attemptedAt,
    lat: fix?.lat ?? null,
    lon: fix?.lon ?? null,
    accuracyM: fix?.accuracyM ?? null,
    fixAt: fix?.at ?? null,
    ...answers,
    notes: [answers.notes, flags.includes('lowAccuracy') && LOW_ACCURACY_NOTE]
      .filter(Boolean)
      .join('\n'),
    ...(hazard !== '' && { hazard }),
    photoIds: draft.photos.map(({ id }) => id),
    exceptions: claimedExceptions(draft, plan).map(({ kind, statement }) => ({
      kind,
      statement: statement.trim(),
    })),
    flags,
    basis: draft.basis,
    createdAt: draft.createdAt,
  };
}
