import type { AttemptInput } from './attempt';
import {
  LOW_ACCURACY_NOTE,
  findWarnings,
  hasEditedTime,
  hasLowAccuracy,
} from './attemptCheck';
import { answerTo, planForm, shownFields } from './attemptForm';
import type { Draft } from './draft';
import type { PhoneFlag } from './flags';

/** Answers that have a place of their own in an attempt, outside `details`. */
const TOP_LEVEL_FIELDS = ['personServed', 'description', 'notes'];

/** Builds the body of `POST /attempts` from a draft that passed the check. */
export function buildAttempt(
  draft: Draft,
  { isFixStale = false } = {}
): AttemptInput {
  const { fix, outcome } = draft;
  if (!fix || !outcome) throw new Error('An attempt needs a fix and outcome');

  const plan = planForm(draft.basis.rules, outcome);
  const answers = shownFields(plan)
    .map((field) => ({ field, value: answerTo(draft, field) }))
    .filter(({ value }) => value !== '');
  const shownAnswer = (field: string) => answerTo({ answers }, field);

  const flags = new Set<PhoneFlag>();
  if (isFixStale) flags.add('staleFix');
  if (hasLowAccuracy(draft, plan)) flags.add('lowAccuracy');
  if (fix.isMocked) flags.add('mockLocation');
  if (hasEditedTime(draft)) flags.add('timeEdited');
  for (const { flag } of findWarnings(draft, plan)) flags.add(flag);

  return {
    id: draft.id,
    jobId: draft.jobId,
    outcome,
    nonServiceReason: outcome === 'nonservice' ? draft.nonServiceReason : null,
    attemptedAt: draft.attemptedAt,
    lat: fix.lat,
    lon: fix.lon,
    accuracyM: fix.accuracyM,
    fixAt: fix.at,
    personServed: shownAnswer('personServed') || null,
    description: shownAnswer('description') || null,
    notes: [shownAnswer('notes'), flags.has('lowAccuracy') && LOW_ACCURACY_NOTE]
      .filter(Boolean)
      .join('\n'),
    details: answers.filter(({ field }) => !TOP_LEVEL_FIELDS.includes(field)),
    photoIds: draft.photos.map(({ id }) => id),
    flags: [...flags],
    basis: draft.basis,
    createdAt: draft.createdAt,
  };
}
