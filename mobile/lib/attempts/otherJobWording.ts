import { t } from 'i18next';

import {
  type Draft,
  type Outcome,
  answerTo,
  findAccountWarnings,
  isAboutTheDoor,
  isSameTime,
  likelyOutcome,
  planForm,
} from '@psf/core';

import { keepIfSame } from '@/lib/storage/observable';
import { recordedTime } from '@/lib/utils/timeText';

import type { AttemptState } from './attemptController';
import { type OtherJob, isInDoubt, pickedJobs } from './otherJobs';
import { fieldLabel, flagLabel, outcomeText } from './wording';

const MAX_NAMED = 3;
/** About two lines of the offer on a phone. */
const MAX_NAMES_LENGTH = 48;

/** "Ana Ruiz · Luis Ruiz", and a count of those that do not fit. */
export function namesText(others: readonly OtherJob[]) {
  const names = [...new Set(others.map(({ job }) => job.recipientName))];
  const named = names
    .slice(0, MAX_NAMED)
    .filter(
      (_, at) =>
        at === 0 || names.slice(0, at + 1).join('').length <= MAX_NAMES_LENGTH
    );
  const list = named.join(' · ');
  const count = names.length - named.length;
  return count > 0 ? t('sameVisit.andMore', { list, count }) : list;
}

export function otherJobDetail(other: OtherJob) {
  const { job, address, hasDraft, hasChanged, recentAt } = other;
  const time = recentAt && recordedTime(recentAt, 'time', address.zoneOffsets);
  return [
    job.caseNumber || job.clientName,
    hasDraft && t('sameVisit.hasDraft'),
    hasChanged && t('sameVisit.hasChanged'),
    time && t('sameVisit.recent', { time }),
  ]
    .filter(Boolean)
    .join(' · ');
}

function findExtraNeeds(
  { job, rules, visits: jobVisits }: OtherJob,
  outcome: Outcome | null,
  { draft, plan: own }: AttemptState
) {
  const plan = planForm({ rules, recipientKind: job.recipientKind }, outcome);
  const count = plan.minPhotos.value;
  const { attemptedAt } = draft;
  const account = { outcome, attemptedAt, answers: [], basis: job, jobVisits };
  const needs = [
    count > Math.max(own.minPhotos.value, draft.photos.length) &&
      t('sameVisit.photos', { count }),
    ...plan.fields
      .filter(({ value }) => own.fields.every((it) => it.value !== value))
      .map(({ value }) => fieldLabel(value)),
    ...findAccountWarnings(account, plan).map(({ flag }) => flagLabel(flag)),
  ];
  return [...new Set(needs.filter(Boolean))].join(', ');
}

// The form asks at every keystroke, and an agent's door can have dozens of jobs.
const lastNeeds = new WeakMap<OtherJob, { inputs: unknown[]; needs: string }>();

function extraNeedsOf(other: OtherJob, state: AttemptState) {
  const { draft, plan } = state;
  const outcome = likelyOutcome(draft, other.job);
  const inputs = [outcome, plan, draft.photos.length, draft.attemptedAt];
  const last = lastNeeds.get(other);
  if (last && keepIfSame(last.inputs, inputs) === last.inputs)
    return last.needs;
  const needs = findExtraNeeds(other, outcome, state);
  lastNeeds.set(other, { inputs, needs });
  return needs;
}

/** A line for each picked job whose rules will ask what this form does not. */
export function extraNeedsText(state: AttemptState) {
  const lines = pickedJobs(state).flatMap((other) => {
    const needs = extraNeedsOf(other, state);
    const name = other.job.recipientName;
    return needs ? t('sameVisit.needsOf', { name, needs }) : [];
  });
  const count = lines.length - MAX_NAMED;
  const rest = count > 0 ? [t('sameVisit.moreNeeds', { count })] : [];
  return [...lines.slice(0, MAX_NAMED), ...rest].join('\n');
}

/** False once the outcome is one that each job must confirm for itself. */
export const isOutcomeShared = (draft: Draft) =>
  !draft.outcome ||
  (draft.outcome === 'nonservice' && !draft.nonServiceReason) ||
  isAboutTheDoor(draft);

export function saveLabel(state: AttemptState) {
  const picked = pickedJobs(state);
  if (picked.length === 0) return t('common.save');
  const savesAll =
    isOutcomeShared(state.draft) &&
    picked.every((it) => !isInDoubt(it) && !extraNeedsOf(it, state));
  return savesAll
    ? t('sameVisit.saveAll', { count: picked.length + 1 })
    : t('sameVisit.saveThenNext');
}

/** Where a copy's evidence is from, and whether its job may have the visit already. */
export function copyDetail({
  attemptedAt,
  basis,
  jobVisits,
  sameVisit,
}: Draft) {
  const { zoneOffsets } = basis;
  const recent = jobVisits?.findLast((it) =>
    isSameTime(it.attemptedAt, attemptedAt)
  );
  const origin = t('sameVisit.copyDetail', {
    name: sameVisit?.recipientName ?? '',
    time: recordedTime(attemptedAt, 'shortDatetime', zoneOffsets),
  });
  if (!recent) return origin;
  const time = recordedTime(recent.attemptedAt, 'time', zoneOffsets);
  return `${origin} ${t('sameVisit.copyRecent', { time })}`;
}

/** "Substitute: Maria Alvarez". Empty once the form has an outcome. */
export function suggestionText({ outcome: chosen, sameVisit }: Draft) {
  const suggestion = sameVisit?.suggestion;
  if (chosen || !suggestion?.outcome) return '';
  const outcome = outcomeText({ ...suggestion, outcome: suggestion.outcome });
  const name = answerTo(suggestion, 'personServed');
  return name ? t('sameVisit.takenBy', { outcome, name }) : outcome;
}

/** The toast as a form closes. None is saved when its job is left out. */
export function closingText(savedCount: number) {
  if (savedCount === 0) return t('sameVisit.leftOut');
  return savedCount === 1
    ? t('attempts.saved')
    : t('sameVisit.saved', { count: savedCount });
}

/** The toast as a form is left unsaved, with `waiting` other drafts of its visit. */
export const draftKeptText = (waiting: number) =>
  waiting === 0
    ? t('attempts.draftKept')
    : t('sameVisit.draftsKept', { count: waiting + 1 });
