// A draft keeps the job as it was when the form opened. The office may have
// corrected it since, and only the server knows which one the attempt was on.
import { t } from 'i18next';

import {
  type Answer,
  type Basis,
  type Draft,
  type Job,
  type Rule,
  answerTo,
  basisOf,
  distanceBetween,
  fieldKey,
  planForm,
  rulesInScope,
  shownFields,
  toZone,
} from '@psf/core';

import {
  answerText,
  fieldLabel,
  lengthText,
  outcomeText,
} from '@/lib/attempts/wording';
import { addressText } from '@/lib/utils/addressText';

import { coordinatesText } from './jobText';

/** No phone's GPS could tell two pins apart that are closer than this. */
const SAME_PIN_M = 5;

const TEXT_FIELDS = [
  'recipientName',
  'caseNumber',
  'documents',
  'county',
  'clientName',
  'timeZone',
] as const;

export interface JobChange {
  detail: 'address' | 'pin' | (typeof TEXT_FIELDS)[number];
  before: string;
  after: string;
}

type JobDetails = Omit<Basis, 'rules'>;

/** Capitals, spacing and the order of lines make no difference. */
const comparable = (text: string) =>
  text
    .toLowerCase()
    .split('\n')
    .map((line) => line.trim().replace(/\s+/g, ' '))
    .sort()
    .join('\n');

function textChange(
  detail: JobChange['detail'],
  old: string | string[] | undefined,
  current: string | string[] | undefined
): JobChange[] {
  // An older release's snapshot or download lacks some details.
  if (old === undefined || current === undefined) return [];
  const before = [old].flat().join('\n');
  const after = [current].flat().join('\n');
  return comparable(before) === comparable(after)
    ? []
    : [{ detail, before, after }];
}

function pinChange(old: JobDetails, job: JobDetails): JobChange[] {
  const metres = distanceBetween(old, job);
  const isSameKind = (old.pinSource === 'zip') === (job.pinSource === 'zip');
  if (metres < SAME_PIN_M && isSameKind) return [];
  const pinText = (pin: JobDetails) =>
    isSameKind ? coordinatesText(pin) : t(`jobs.pin.${pin.pinSource}`);
  const moved = t('attempts.resume.changes.pinMoved', {
    distance: lengthText(metres),
  });
  const after =
    metres < SAME_PIN_M ? pinText(job) : `${pinText(job)}\n${moved}`;
  return [{ detail: 'pin', before: pinText(old), after }];
}

/** The differences that would show in the record, worded for the screen. */
export const findJobChanges = (old: JobDetails, job: JobDetails) => [
  ...textChange('address', addressText(old), addressText(job)),
  ...pinChange(old, job),
  ...TEXT_FIELDS.flatMap((field) => textChange(field, old[field], job[field])),
];

export const changesTitle = (changes: readonly JobChange[]) =>
  t(
    changes.some(({ detail }) => detail === 'address')
      ? 'jobs.newAddress'
      : 'jobs.newDetails'
  );

/** The server has already been offered the job as it is now. */
export const hasDeclined = (
  { declinedBasis }: Pick<Draft, 'declinedBasis'>,
  job: Job
) =>
  declinedBasis !== undefined &&
  findJobChanges(declinedBasis, job).length === 0;

export const withOldDetails = (draft: Draft, job: Job): Draft => ({
  ...draft,
  declinedBasis: basisOf(job, []),
});

function answerLine(answer: Answer, draft: Draft) {
  const { field, outcome } = answer;
  const isOfOther = outcome !== undefined && outcome !== draft.outcome;
  const suffix = isOfOther ? ` (${outcomeText({ outcome })})` : '';
  return `${fieldLabel(field)}${suffix}: ${answerText(answer)}`;
}

/** Moves into the notes each answer and statement that the rules have no field for. */
function moveUnaskedToNotes(draft: Draft): Draft {
  const planFor = (outcome = draft.outcome) => planForm(draft.basis, outcome);
  const given = draft.answers.filter(({ field }) => field !== 'notes');
  const asked = given.filter(({ field, outcome }) =>
    shownFields(planFor(outcome)).map(fieldKey).includes(fieldKey(field))
  );
  const allowed = draft.exceptions.filter(({ kind }) =>
    planFor().exceptions.includes(kind)
  );
  const lines = [
    ...given.flatMap((it) => (asked.includes(it) ? [] : answerLine(it, draft))),
    ...draft.exceptions.flatMap((it) =>
      allowed.includes(it) ? [] : it.statement
    ),
  ];
  if (lines.length === 0) return draft;
  const value = [answerTo(draft, 'notes'), ...lines].filter(Boolean).join('\n');
  const answers = [...asked, { field: 'notes', value }];
  return { ...draft, answers, exceptions: allowed };
}

/** The draft on a new snapshot of the job and its rules, with all of its input. */
export function withNewDetails(draft: Draft, job: Job, rules: readonly Rule[]) {
  const basis = basisOf(job, rulesInScope(rules, job));
  return moveUnaskedToNotes({
    ...draft,
    basis,
    declinedBasis: undefined,
    createdAt: toZone(draft.createdAt, basis.zoneOffsets),
    attemptedAt: toZone(draft.attemptedAt, basis.zoneOffsets),
  });
}
