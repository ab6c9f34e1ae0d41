// A draft keeps the job as it was when the form opened. The office may have
// corrected it since, and only the server knows which one the attempt was on.
import { t } from 'i18next';

import {
  type Answer,
  type Basis,
  type Draft,
  type Job,
  type Rule,
  addressText,
  addressesOf,
  answerTo,
  basisOf,
  distanceIfKnown,
  fieldKey,
  findAddress,
  mainAddressOf,
  planForm,
  pointOf,
  shownFields,
  snapshotOfAddress,
  toZone,
  wasAddedAtTheDoor,
} from '@psf/core';

import { rulesForVisit } from '@/lib/attempts/doorAddress';
import {
  answerText,
  fieldLabel,
  lengthText,
  outcomeText,
} from '@/lib/attempts/wording';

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
  detail:
    | 'address'
    | 'removed'
    | 'pin'
    | 'recipientKind'
    | (typeof TEXT_FIELDS)[number];
  before: string;
  after: string;
  /** A ZIP center gave way to a real pin. */
  isBetterPin?: boolean;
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
  const metres = distanceIfKnown(old, job);
  if (metres === null) return [];
  const isSameKind = (old.pinSource === 'zip') === (job.pinSource === 'zip');
  if (metres < SAME_PIN_M && isSameKind) return [];
  function pinText({ pinSource, ...pin }: JobDetails) {
    const point = pointOf(pin);
    if (!point || !pinSource) return '';
    return isSameKind ? coordinatesText(point) : t(`jobs.pin.${pinSource}`);
  }
  const moved = t('attempts.resume.changes.pinMoved', {
    distance: lengthText(metres),
  });
  const after =
    metres < SAME_PIN_M ? pinText(job) : `${pinText(job)}\n${moved}`;
  const isBetterPin = old.pinSource === 'zip' && !isSameKind;
  const change = { detail: 'pin' as const, before: pinText(old), after };
  return [isBetterPin ? { ...change, isBetterPin } : change];
}

const kindText = ({ recipientKind }: JobDetails) =>
  recipientKind && t(`attempts.resume.changes.${recipientKind}`);

/** The differences that would show in the record, worded for the screen. */
export const findJobChanges = (old: JobDetails, job: JobDetails) => [
  ...textChange('address', addressText(old), addressText(job)),
  ...pinChange(old, job),
  ...TEXT_FIELDS.flatMap((field) => textChange(field, old[field], job[field])),
  ...textChange('recipientKind', kindText(old), kindText(job)),
];

type DraftAddress = Pick<Draft, 'basis' | 'addressSource'>;

/**
 * A draft's address as the job has it now, or undefined if it was removed. Words
 * come before ids, since the office can make another address the main one.
 */
function addressNow({ basis, addressSource }: DraftAddress, job: Job) {
  // The office cannot have changed one that is not chosen yet, or not its own.
  if (addressSource === 'unsure' || wasAddedAtTheDoor(basis)) return basis;
  const { addressId = null } = basis;
  return (
    findAddress(job, basis) ??
    addressesOf(job).find(({ id }) => id === addressId)
  );
}

const addressOnOffer = (draft: DraftAddress, job: Job) =>
  snapshotOfAddress(addressNow(draft, job) ?? mainAddressOf(job));

/** How the job differs from a draft's snapshot, at the draft's own address. */
export function findDraftChanges(draft: DraftAddress, job: Job): JobChange[] {
  const { basis } = draft;
  const address = addressNow(draft, job);
  const changes = findJobChanges(basis, {
    ...job,
    ...snapshotOfAddress(address ?? basis),
  });
  if (address) return changes;
  const after = t('attempts.resume.changes.removed');
  return [{ detail: 'removed', before: addressText(basis), after }, ...changes];
}

/** Good news, which the office can send for hundreds of jobs at once. */
export const isOnlyBetterPin = (changes: readonly JobChange[]) =>
  changes.length > 0 && changes.every(({ isBetterPin }) => isBetterPin);

export function changesTitle(changes: readonly JobChange[]) {
  if (isOnlyBetterPin(changes)) return t('addressFiles.betterPin');
  const has = (wanted: JobChange['detail']) =>
    changes.some(({ detail }) => detail === wanted);
  if (has('removed')) return t('attempts.address.removedNews');
  return t(has('address') ? 'jobs.newAddress' : 'jobs.newDetails');
}

/** The server has already been offered the job as it is now. */
export function hasDeclined(
  draft: DraftAddress & Pick<Draft, 'declinedBasis'>,
  job: Job
) {
  const { declinedBasis } = draft;
  if (!declinedBasis) return false;
  // An address that is still being typed is not the office's to change.
  const address = wasAddedAtTheDoor(draft.basis)
    ? snapshotOfAddress(declinedBasis)
    : addressOnOffer(draft, job);
  return findJobChanges(declinedBasis, { ...job, ...address }).length === 0;
}

export const withOldDetails = (draft: Draft, job: Job): Draft => ({
  ...draft,
  declinedBasis: basisOf(job, [], addressOnOffer(draft, job)),
});

function answerLine(answer: Answer, draft: Draft) {
  const { field, outcome } = answer;
  const isOfOther = outcome !== undefined && outcome !== draft.outcome;
  const suffix = isOfOther ? ` (${outcomeText({ outcome })})` : '';
  return `${fieldLabel(field)}${suffix}: ${answerText(answer)}`;
}

function isAskedUnder(basis: Basis, { field, outcome }: Answer, draft: Draft) {
  const plan = planForm(basis, outcome ?? draft.outcome);
  return shownFields(plan).map(fieldKey).includes(fieldKey(field));
}

/** Moves into the notes each answer and statement that has lost its field. */
function moveUnaskedToNotes(draft: Draft, oldBasis: Basis): Draft {
  const given = draft.answers.filter(({ field }) => field !== 'notes');
  // An answer given for another address was out of sight, and so it stays.
  const kept = given.filter(
    (it) =>
      isAskedUnder(draft.basis, it, draft) || !isAskedUnder(oldBasis, it, draft)
  );
  const allowed = draft.exceptions.filter(({ kind }) =>
    planForm(draft.basis, draft.outcome).exceptions.includes(kind)
  );
  const lines = [
    ...given.flatMap((it) => (kept.includes(it) ? [] : answerLine(it, draft))),
    ...draft.exceptions.flatMap((it) =>
      allowed.includes(it) ? [] : it.statement
    ),
  ];
  if (lines.length === 0) return draft;
  const value = [answerTo(draft, 'notes'), ...lines].filter(Boolean).join('\n');
  const answers = [...kept, { field: 'notes', value }];
  return { ...draft, answers, exceptions: allowed };
}

/** The draft on a new snapshot of the job and its rules, with all of its input. */
export function withNewDetails(draft: Draft, job: Job, rules: readonly Rule[]) {
  const address = addressOnOffer(draft, job);
  const basis = basisOf(job, rulesForVisit(rules, job, address), address);
  const { addressSource: source } = draft;
  // The typed words may no longer be the address's.
  const keptSource = source === 'recognized' ? 'chosen' : source;
  const next: Draft = {
    ...draft,
    basis,
    addressSource: addressNow(draft, job) ? keptSource : 'unsure',
    declinedBasis: undefined,
    createdAt: toZone(draft.createdAt, basis.zoneOffsets),
    attemptedAt: toZone(draft.attemptedAt, basis.zoneOffsets),
  };
  // With no address yet there is no telling which rules will apply.
  return next.addressSource === 'unsure'
    ? next
    : moveUnaskedToNotes(next, draft.basis);
}
