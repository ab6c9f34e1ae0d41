import { t } from 'i18next';

import {
  type Address,
  READY_MADE_WINDOWS,
  type VisitWindow,
  type ZoneOffsets,
  buildingKey,
} from '@psf/core';

import { lengthText, outcomeText } from '@/lib/attempts/wording';
import type { LocalAttempt } from '@/lib/outbox/types';
import {
  diligenceText,
  readyMadeNameOf,
  timeOfDayText,
  windowText,
} from '@/lib/utils/diligenceText';
import { recordedTime } from '@/lib/utils/timeText';

import {
  type Leg,
  type PlanView,
  type Stop,
  type StopAhead,
  areAtOneDoor,
} from './stops';
import type { Advance, Verdict, VisitAdvice } from './visitAdvice';
import type { Door } from './workload';

/** The street is the shortest start of the line that names the same building. */
export function streetAndUnit(address: Address) {
  const { addressLine } = address;
  const building = buildingKey(address);
  const end = [...addressLine.matchAll(/[\s,#]+/g)].find(
    ({ index }) =>
      buildingKey({ ...address, addressLine: addressLine.slice(0, index) }) ===
      building
  )?.index;
  const street = addressLine.slice(0, end);
  return {
    street,
    unit: addressLine.slice(street.length).replace(/^[\s,]+/, ''),
  };
}

export const hasSeveralDoors = ({ waiting, finished }: Stop) =>
  !areAtOneDoor([...waiting, ...finished]);

/** Where the units differ, each job names its own. */
export const stopTitle = (stop: Stop) =>
  hasSeveralDoors(stop)
    ? streetAndUnit(stop.door.address).street
    : stop.door.address.addressLine;

/** The door that New Attempt is for. Its address leads, since a long name is cut. */
export function nextStopText({ waiting }: StopAhead) {
  const [{ door, known }] = waiting;
  return t('plan.stop.nextIs', {
    address: door.address.addressLine,
    name: known.job.recipientName,
    count: waiting.filter((it) => it.door.doorKey === door.doorKey).length,
  });
}

/** Empty where it is not known. To a ZIP center, meters would be a pretense. */
export function legLength(leg: Leg | null) {
  if (!leg?.isRough) return leg ? lengthText(leg.metres) : '';
  const metres = Math.max(1, Math.round(leg.metres / 1000)) * 1000;
  return leg.metres > 0
    ? t('plan.leg.about', { length: lengthText(metres) })
    : '';
}

export function legText(leg: Leg | null, { door }: Stop) {
  if (!leg) return t(door.point ? 'plan.leg.unknown' : 'plan.leg.noPin');
  const distance = legLength(leg);
  return distance
    ? t(`plan.leg.${leg.from}`, { distance })
    : t('plan.leg.sameZip');
}

/** "2 of 12 done · 31 km left". */
export function progressText(view: PlanView, legs: readonly (Leg | null)[]) {
  const { ahead, skipped, done } = view;
  const total = ahead.length + skipped.length + done.length;
  const metres = legs.reduce((sum, leg) => sum + (leg?.metres ?? 0), 0);
  return [
    total > 0 && t('plan.progress', { done: done.length, total }),
    metres > 0 && t('plan.toGo', { length: lengthText(metres) }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "Posted · 9:12 AM CST". */
export const attemptText = (attempt: LocalAttempt, { address }: Door) =>
  [
    outcomeText(attempt),
    recordedTime(attempt.attemptedAt, 'time', address.zoneOffsets),
  ].join(' · ');

function neededText(window: VisitWindow) {
  const name = readyMadeNameOf(window);
  const what = name ? t(`plan.advice.window.${name}`) : windowText(window);
  return t('plan.advice.needed', { what });
}

function partOfDay(stamp: string) {
  const time = stamp.slice(11, 16);
  const { morning, evening } = READY_MADE_WINDOWS;
  if (time < morning.to) return 'morning';
  return time < evening.from ? 'afternoon' : 'evening';
}

function countsText({ after, raisesCount, window }: Advance) {
  if (!window) {
    const { counted, required } = after;
    return raisesCount
      ? t('plan.advice.countsAs', { counted, required })
      : t('plan.advice.countsAtHome');
  }
  const why = neededText(window);
  return readyMadeNameOf(window) === 'morning'
    ? t('plan.advice.countsUntil', { why, time: timeOfDayText(window.to) })
    : t('plan.advice.counts', { why });
}

const triedText = (triedAt: string | undefined) =>
  triedAt && t(`plan.advice.alreadyTried.${partOfDay(triedAt)}`);

function wouldNotCountText(
  verdict: Extract<Verdict, { kind: 'wouldNotCount' }>,
  triedAt: string | undefined,
  zone: ZoneOffsets
) {
  const { progress, cause, countsFrom } = verdict;
  const [window, ...otherWindows] = progress.missingWindows.flat();
  const isTried = cause === 'triedToday' && triedAt;
  const why =
    (isTried && t(`plan.advice.tried.${partOfDay(triedAt)}`)) ||
    (cause === 'tooClose' && t('plan.advice.tooClose')) ||
    (window && otherWindows.length === 0 && neededText(window));
  // "Already tried" alone would promise that any time tomorrow will do.
  const leavesMoreToSay = !why || (cause && window);
  return [
    why ? t('plan.advice.wouldNotBecause', { why }) : t('plan.advice.wouldNot'),
    countsFrom
      ? t('plan.advice.countsFrom', {
          time: recordedTime(countsFrom, 'time', zone),
        })
      : leavesMoreToSay && diligenceText(progress),
    !isTried && triedText(triedAt),
  ]
    .filter(Boolean)
    .join(' ');
}

export interface AdviceText {
  text: string;
  tone: 'success' | 'warning' | 'danger';
}

/** Null when there is nothing to say. `zone` is the door's. */
export function adviceText(
  { isNoServiceDay, triedAt, verdict }: VisitAdvice,
  zone: ZoneOffsets
): AdviceText | null {
  if (verdict.kind === 'ruledOut') {
    return { text: t('plan.advice.ruledOut'), tone: 'danger' };
  }
  if (isNoServiceDay) {
    return { text: t('plan.advice.noServiceDay'), tone: 'danger' };
  }
  if (verdict.kind === 'wouldNotCount') {
    return { text: wouldNotCountText(verdict, triedAt, zone), tone: 'warning' };
  }
  const good =
    verdict.kind === 'counts'
      ? countsText(verdict)
      : verdict.kind === 'met' && t('plan.advice.met');
  const text = [good, triedText(triedAt)].filter(Boolean).join(' ');
  return text ? { text, tone: good ? 'success' : 'warning' } : null;
}
