// One knock at a door can be an attempt on several jobs. Each gets a copy of the
// visit, which takes over only what is as true of its job as of the first.
import type { NonServiceReason } from '../common/outcomes';
import { toZone } from '../common/zones';
import { sameWords } from '../jobs/sameAddress';
import { isRecipientName } from '../jobs/sameName';
import {
  type CatalogueField,
  type Choice,
  isCatalogueField,
} from '../rules/catalogue';
import type { Detail } from './answers';
import { findProblems, hasLowAccuracy } from './attemptCheck';
import { answerTo, planForm, shownFields } from './attemptForm';
import type { Basis } from './basis';
import type { Draft, OutcomeAndAnswers } from './draft';
import { claimedExceptions } from './exceptions';
import { findWarnings } from './warnings';

type Recipient = Pick<Basis, 'recipientName' | 'recipientKind'>;

/** What an answer tells of. The `taker` is whoever was handed the papers. */
type Subject = 'door' | 'taker' | 'recipient' | 'papers';

const SUBJECTS: Record<CatalogueField, Subject> = {
  nonServiceCause: 'recipient',
  newAddress: 'recipient',
  personServed: 'taker',
  personTitle: 'taker',
  relationship: 'recipient',
  capacity: 'recipient',
  identifiedBy: 'taker',
  livesHere: 'taker',
  toldContents: 'papers',
  description: 'taker',
  sex: 'taker',
  race: 'taker',
  skinColor: 'taker',
  age: 'taker',
  height: 'taker',
  weight: 'taker',
  hair: 'taker',
  features: 'taker',
  usualAbode: 'recipient',
  postedWhere: 'door',
  doorColor: 'door',
  courtOrder: 'papers',
  spokeWith: 'door',
  vehicles: 'door',
  militaryStatus: 'recipient',
  copyMarked: 'papers',
  notes: 'door',
};

const DOOR_REASONS: (NonServiceReason | null)[] = ['noAnswer', 'vacant'];
const DOOR_CAUSES: Choice[] = [
  'noSuchAddress',
  'noAccess',
  'businessClosed',
  'notKnown',
];

/** Null for a coordinator's own question, which could be about anything. */
function subjectOf({ field, value }: Detail): Subject | null {
  if (!isCatalogueField(field)) return null;
  const isDoorCause =
    field === 'nonServiceCause' && DOOR_CAUSES.some((it) => it === value);
  return isDoorCause ? 'door' : SUBJECTS[field];
}

const planOf = ({ basis, outcome }: Draft) => planForm(basis, outcome);

const sentAnswers = (draft: Draft): Detail[] =>
  shownFields(planOf(draft))
    .map((field) => ({ field, value: answerTo(draft, field) }))
    .filter(({ value }) => value !== '');

const isHandedOver = ({ outcome }: Draft) =>
  outcome === 'personal' || outcome === 'substitute';

const isSameRecipient = (a: Recipient, b: Recipient) =>
  sameWords(a.recipientName, b.recipientName);

/** Empty when nobody took the papers, or a substitute gave no name. */
function takerOf(draft: Draft) {
  const { outcome, basis } = draft;
  if (!isHandedOver(draft)) return '';
  const isRecipient =
    outcome === 'personal' && basis.recipientKind !== 'business';
  return (
    answerTo(draft, 'personServed') || (isRecipient ? basis.recipientName : '')
  );
}

/** Nobody came to the door, which is so for every job there. */
export const isAboutTheDoor = (
  draft: Pick<Draft, 'outcome' | 'nonServiceReason'>
) =>
  draft.outcome === 'nonservice' &&
  DOOR_REASONS.includes(draft.nonServiceReason);

/** The outcome for another recipient, if their papers went the same way. */
export function likelyOutcome(source: Draft, other: Recipient) {
  const isAlike =
    !isHandedOver(source) ||
    other.recipientKind === 'business' ||
    isSameRecipient(source.basis, other);
  if (isAlike) return source.outcome;
  return isRecipientName(takerOf(source), other.recipientName)
    ? 'personal'
    : 'substitute';
}

function suggestionFor(source: Draft, other: Recipient): OutcomeAndAnswers {
  const outcome = likelyOutcome(source, other);
  const isTrueOfOther = (answer: Detail) =>
    subjectOf(answer) === 'recipient'
      ? isSameRecipient(source.basis, other)
      : subjectOf(answer) !== 'papers' && answer.field !== 'personServed';
  const taker = { field: 'personServed', value: takerOf(source) };
  const answers = [...sentAnswers(source).filter(isTrueOfOther), taker]
    .filter(({ value }) => value !== '')
    .map((it) => (it.field === 'notes' || !outcome ? it : { ...it, outcome }));
  const nonServiceReason =
    outcome === 'nonservice' ? source.nonServiceReason : null;
  return { outcome, nonServiceReason, answers };
}

/** The same for the first attempt of a visit and for all of its copies. */
export const visitIdOf = ({ id, sameVisit }: Draft) =>
  sameVisit?.attemptId ?? id;

/**
 * The visit as a draft on another job, with photos of its own in the same order.
 * Unless it is about the door, its outcome is only suggested.
 */
export function copyVisit(
  source: Draft,
  other: Pick<Draft, 'jobId' | 'basis' | 'jobVisits' | 'addressSource'>,
  newId: () => string
): Draft {
  const { zoneOffsets } = other.basis;
  const suggestion = suggestionFor(source, other.basis);
  const photoIds = new Map(source.photos.map(({ id }) => [id, newId()]));
  return {
    ...other,
    ...(isAboutTheDoor(source)
      ? suggestion
      : { outcome: null, nonServiceReason: null, answers: [] }),
    id: newId(),
    createdAt: toZone(source.createdAt, zoneOffsets),
    attemptedAt: toZone(source.attemptedAt, zoneOffsets),
    isTimeEdited: source.isTimeEdited,
    fix: source.fix,
    positions: source.positions.map((position) => ({
      ...position,
      photoId: photoIds.get(position.photoId ?? '') ?? null,
    })),
    photos: source.photos.map((photo) => ({
      ...photo,
      id: photoIds.get(photo.id) ?? newId(),
    })),
    exceptions: source.exceptions,
    hazard: source.hazard,
    sameVisit: {
      attemptId: visitIdOf(source),
      recipientName: source.basis.recipientName,
      suggestion,
    },
  };
}

/**
 * Whether a copy can be saved with its form unseen: it says just what the first
 * attempt says, and its own rules raise nothing that the server has not answered.
 */
export function needsNoConfirming(copy: Draft, source: Draft) {
  const [plan, sourcePlan] = [planOf(copy), planOf(source)];
  const confirmed = findWarnings(source, sourcePlan).map(({ flag }) => flag);
  const problems = findProblems(copy, plan, {
    now: Infinity,
    isLowAccuracyAllowed: hasLowAccuracy(source, sourcePlan),
  });
  return (
    isAboutTheDoor(copy) &&
    problems.length === 0 &&
    sentAnswers(source).every((answer) => subjectOf(answer) === 'door') &&
    claimedExceptions(copy, plan).length === source.exceptions.length &&
    findWarnings(copy, plan).every(({ flag }) => confirmed.includes(flag))
  );
}
