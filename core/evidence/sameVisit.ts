// One knock at a door can be an attempt on several jobs. Each gets a copy of the
// visit, which takes over only what is as true of its job as of the first.
import { toZone } from '../common/zones';
import { isRecipientName } from '../jobs/sameName';
import type { Detail } from './answers';
import { findProblems, hasLowAccuracy } from './attemptCheck';
import { answerTo, planForm, shownFields } from './attemptForm';
import type { Draft, OutcomeAndAnswers } from './draft';
import { claimedExceptions } from './exceptions';
import type { PhoneFlag } from './flags';
import {
  type Papers,
  isAboutTheDoor,
  isSameRecipient,
  isTrueOf,
  namesOnly,
  subjectOf,
} from './sameVisitAnswers';
import { chosenVisit, findVisits } from './visits';
import { findWarnings } from './warnings';

/** What explains these is the door. Any other warning may be one client's to waive. */
const DOOR_WARNINGS: PhoneFlag[] = ['tooFar', 'approximatePin'];

const planOf = ({ basis, outcome }: Draft) => planForm(basis, outcome);

const sentAnswers = (draft: Draft): Detail[] =>
  shownFields(planOf(draft))
    .map((field) => ({ field, value: answerTo(draft, field) }))
    .filter(({ value }) => value !== '');

const isHandedOver = ({ outcome }: Draft) =>
  outcome === 'personal' || outcome === 'substitute';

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

/** The outcome for another recipient if their papers went the same way, or null. */
export function likelyOutcome(source: Draft, other: Papers) {
  const isAlike =
    !isHandedOver(source) ||
    other.recipientKind === 'business' ||
    isSameRecipient(source.basis, other);
  if (isAlike) return source.outcome;
  const [taker, name] = [takerOf(source), other.recipientName];
  const isTheirName = isRecipientName(taker, name);
  // John Smith may be John Smith Jr., or his father.
  if (isTheirName !== isRecipientName(name, taker)) return null;
  return isTheirName ? 'personal' : 'substitute';
}

function suggestionFor(source: Draft, other: Papers): OutcomeAndAnswers {
  const outcome = likelyOutcome(source, other);
  const shared = sentAnswers(source).filter(
    (it) => it.field !== 'personServed' && isTrueOf(other, it, source)
  );
  const answers = [...shared, { field: 'personServed', value: takerOf(source) }]
    .filter(({ value }) => value !== '')
    .map((it) => (it.field === 'notes' || !outcome ? it : { ...it, outcome }));
  const nonServiceReason =
    outcome === 'nonservice' ? source.nonServiceReason : null;
  return { outcome, nonServiceReason, answers };
}

/** The same for the first attempt of a visit and for all of its copies. */
export const visitIdOf = ({ id, sameVisit }: Draft) =>
  sameVisit?.attemptId ?? id;

/** Leaves out the places that the server has already said it was not at. */
function settledPositions(draft: Draft) {
  const limitM = planOf(draft).maxAccuracyM.value;
  const visit = chosenVisit(findVisits(draft.positions, limitM));
  return draft.positions.filter(
    (it) => it.photoId || visit?.positions.includes(it)
  );
}

/**
 * The visit as a draft on another job, with photos of its own in the same order.
 * Its outcome is only suggested, so that a stray tap on Save cannot store it.
 */
export function copyVisit(
  source: Draft,
  other: Pick<Draft, 'jobId' | 'basis' | 'jobVisits' | 'addressSource'>,
  newId: () => string
): Draft {
  const { basis } = other;
  const suggestion = suggestionFor(source, basis);
  const photoIds = new Map(source.photos.map(({ id }) => [id, newId()]));
  return {
    ...other,
    id: newId(),
    outcome: null,
    nonServiceReason: null,
    answers: isAboutTheDoor(source) ? suggestion.answers : [],
    createdAt: toZone(source.createdAt, basis.zoneOffsets),
    attemptedAt: toZone(source.attemptedAt, basis.zoneOffsets),
    isTimeEdited: source.isTimeEdited,
    fix: source.fix,
    positions: settledPositions(source).map((position) => ({
      ...position,
      photoId: photoIds.get(position.photoId ?? '') ?? null,
    })),
    photos: source.photos.map((photo) => ({
      ...photo,
      id: photoIds.get(photo.id) ?? newId(),
    })),
    exceptions: source.exceptions.map(({ kind, statement }) => ({
      kind,
      statement: namesOnly(statement, source.basis, basis) ? '' : statement,
    })),
    hazard: source.hazard,
    sameVisit: {
      attemptId: visitIdOf(source),
      recipientName: source.basis.recipientName,
      suggestion,
    },
  };
}

/**
 * A copy with its outcome, if it can be saved with its form unseen: it says just
 * what the first attempt says, and its rules raise nothing that is unanswered.
 */
export function completeCopy(copy: Draft, source: Draft): Draft | null {
  const isAllOfTheDoor =
    isAboutTheDoor(source) &&
    sentAnswers(source).every(
      (it) =>
        subjectOf(it, source) === 'door' && isTrueOf(copy.basis, it, source)
    );
  if (!isAllOfTheDoor) return null;

  const { outcome, nonServiceReason } = source;
  const complete = { ...copy, outcome, nonServiceReason };
  const [plan, sourcePlan] = [planOf(complete), planOf(source)];
  const isSameClient = copy.basis.clientName === source.basis.clientName;
  const confirmed = findWarnings(source, sourcePlan)
    .map(({ flag }) => flag)
    .filter((flag) => isSameClient || DOOR_WARNINGS.includes(flag));
  const warnings = findWarnings(complete, plan);
  const problems = findProblems(complete, plan, {
    now: Infinity,
    isLowAccuracyAllowed: hasLowAccuracy(source, sourcePlan),
    warnings,
  });
  const isAnswered =
    problems.length === 0 &&
    claimedExceptions(complete, plan).length === source.exceptions.length &&
    warnings.every(({ flag }) => confirmed.includes(flag));
  return isAnswered ? complete : null;
}
