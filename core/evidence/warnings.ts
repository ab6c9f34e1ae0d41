// The rules that an attempt breaks. It is saved once confirmed and explained.
import { weekdayOf } from '../common/time';
import { type MaybePoint, distanceIfKnown } from '../geography/distance';
import {
  type Diligence,
  type DiligenceProgress,
  checkDiligence,
} from '../jobs/diligence';
import type { JobVisit } from '../jobs/job';
import { earliestFirst } from '../jobs/progress';
import { isRecipientName } from '../jobs/sameName';
import { FIELD_CATALOGUE, parseNumberAnswer } from '../rules/catalogue';
import type { Requirement } from '../rules/merge';
import { type FormPlan, answerTo } from './attemptForm';
import type { AttemptAddress, Basis } from './basis';
import type { Draft } from './draft';
import { hasException } from './exceptions';

export type RuleWarning =
  | {
      flag: 'tooFar' | 'approximatePin' | 'noServiceDay' | 'underAge';
      /** Metres, a weekday or an age, in the unit of the limit. */
      actual: number;
      limit: Requirement<number>;
    }
  | {
      flag: 'diligenceShort';
      progress: DiligenceProgress;
      limit: Requirement<Diligence>;
    }
  | { flag: 'answeredNo'; limit: Requirement<string> }
  | { flag: 'nameDiffers'; given: string; recipientName: string };

/** The parts of an attempt that a correction can change, and its job. */
export interface Account extends Pick<
  Draft,
  'outcome' | 'attemptedAt' | 'answers' | 'jobVisits'
> {
  basis: Pick<Basis, 'recipientName' | 'recipientKind'>;
}

type Check = (account: Account, plan: FormPlan) => RuleWarning[];

const checkDay: Check = ({ attemptedAt }, { noServiceDays }) => {
  const actual = weekdayOf(attemptedAt);
  const limit = noServiceDays.find(({ value }) => value === actual);
  return limit ? [{ flag: 'noServiceDay', actual, limit }] : [];
};

const checkAge: Check = (account, { minRecipientAge: limit }) => {
  const { range } = FIELD_CATALOGUE.age;
  const actual = parseNumberAnswer(answerTo(account, 'age'), range);
  return limit && actual !== null && actual < limit.value
    ? [{ flag: 'underAge', actual, limit }]
    : [];
};

// A form is checked at every keystroke, and the search can take thousands of steps.
const lastSearches = new WeakMap<
  Diligence,
  { visits: JobVisit[]; progress: DiligenceProgress }
>();

function progressWith(rule: Diligence, visits: JobVisit[]) {
  const last = lastSearches.get(rule);
  const isRepeat =
    last?.visits.length === visits.length &&
    last.visits.every((visit, at) => visit === visits[at]);
  if (isRepeat) return last.progress;
  const progress = checkDiligence(rule, visits);
  lastSearches.set(rule, { visits, progress });
  return progress;
}

const checkEarlierVisits: Check = (account, { diligence }) => {
  const { jobVisits = [] } = account;
  const earlier = jobVisits.filter((it) => earliestFirst(it, account) < 0);
  return diligence.flatMap((limit) => {
    const progress = progressWith(limit.value, earlier);
    return progress.isMet ? [] : { flag: 'diligenceShort', progress, limit };
  });
};

const checkYeses: Check = (account, { mustBeYes }) =>
  mustBeYes
    .filter(({ value }) => answerTo(account, value) === 'no')
    .map((limit) => ({ flag: 'answeredNo', limit }));

const checkName: Check = (account) => {
  const { recipientName, recipientKind } = account.basis;
  const given = answerTo(account, 'personServed');
  const differs =
    account.outcome === 'personal' &&
    recipientKind === 'person' &&
    given !== '' &&
    !isRecipientName(given, recipientName);
  return differs ? [{ flag: 'nameDiffers', given, recipientName }] : [];
};

const CHECKS = [checkDay, checkEarlierVisits, checkAge, checkYeses, checkName];

/** Every warning but that of distance. */
export const findAccountWarnings: Check = (account, plan) =>
  CHECKS.flatMap((check) => check(account, plan));

export function findDistanceWarnings(
  position: MaybePoint,
  address: AttemptAddress,
  { maxDistanceM: limit }: FormPlan
): RuleWarning[] {
  const actual = distanceIfKnown(position, address);
  if (!limit || actual === null || actual <= limit.value) return [];
  const flag = address.pinSource === 'zip' ? 'approximatePin' : 'tooFar';
  return [{ flag, actual, limit }];
}

const checkDistance = (draft: Draft, plan: FormPlan) =>
  draft.addressSource === 'unsure' || hasException(draft, plan, 'noDoorAccess')
    ? []
    : findDistanceWarnings(draft.fix ?? {}, draft.basis, plan);

export const findWarnings = (draft: Draft, plan: FormPlan) => [
  ...checkDistance(draft, plan),
  ...findAccountWarnings(draft, plan),
];
