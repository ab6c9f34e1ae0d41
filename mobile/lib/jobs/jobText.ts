import { format, parseISO } from 'date-fns';
import { t } from 'i18next';

import {
  type AttemptAddress,
  FEDERAL,
  type Job,
  type Point,
  type Rule,
  type ZoneOffsets,
  addressText,
  stateName,
  toZone,
  zoneOf,
} from '@psf/core';

import { timeOnJob } from '@/lib/utils/timeText';

export const caseNumberText = (caseNumber: string | undefined) =>
  caseNumber || t('jobs.noCaseNumber');

export const jurisdictionText = (jurisdiction: string) =>
  jurisdiction === FEDERAL ? t('jobs.federal') : stateName(jurisdiction);

export const documentsText = (documents: readonly string[]) =>
  documents.join('\n') || t('jobs.detail.noDocuments');

/** Six places are about a tenth of a meter. */
export const coordinatesText = ({ lat, lon }: Point) =>
  `${lat.toFixed(6)}, ${lon.toFixed(6)}`;

export const dayText = (day: string) =>
  format(parseISO(day), t('common.patterns.date'));

/** A zone may name a time from the door, but must not move it. */
export const zoneIfItAgrees = (stamp: string, zone: ZoneOffsets) =>
  zoneOf(toZone(stamp, zone)) === zoneOf(stamp) ? zone : undefined;

type Dated = Pick<Job, 'status' | 'dueDate'>;

export function urgencyOn(dueDate: string, today: string) {
  if (dueDate > today) return 'on';
  return dueDate === today ? 'today' : 'overdue';
}

export const urgencyOf = ({ status, dueDate }: Dated, today: string) =>
  status === 'open' ? urgencyOn(dueDate, today) : 'on';

export const DUE_TONES = {
  on: 'strong',
  today: 'warning',
  overdue: 'danger',
} as const;

export function shortDayText(day: string, today: string) {
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  const pattern = isThisYear ? 'shortDate' : 'shortDateWithYear';
  return format(parseISO(day), t(`common.patterns.${pattern}`));
}

export const dueText = (job: Dated, today: string) =>
  t(`jobs.due.${urgencyOf(job, today)}`, {
    date: shortDayText(job.dueDate, today),
  });

/** "Mailing due Jan 12", and the fill to show it on. */
export function mailingDueOf(dueDate: string, today: string) {
  const urgency = urgencyOn(dueDate, today);
  return {
    text: t(`mailings.due.${urgency}`, { date: shortDayText(dueDate, today) }),
    variant: urgency === 'overdue' ? 'danger' : 'warning',
  } as const;
}

/** A map app finds a door better from its address than from an estimate. */
export const destinationOf = (address: AttemptAddress) =>
  address.pinSource === 'manual' || address.pinSource === 'visit'
    ? `${address.lat},${address.lon}`
    : addressText(address);

/** The facts of the case that are filled in. */
export function caseLinesOf(job: Job) {
  const { jurisdiction, receivedAt } = job;
  // With no other word of the case, the address's own state is only a default.
  const isJurisdictionKnown = job.court !== '' || jurisdiction !== job.state;
  const values = {
    court: job.court,
    jurisdiction: isJurisdictionKnown && jurisdictionText(jurisdiction),
    plaintiff: job.plaintiff,
    defendant: job.defendant,
    clientId: job.clientName,
    clientReference: job.clientReference,
    receivedAt: receivedAt && timeOnJob(receivedAt, job.zoneOffsets),
  };
  return (Object.keys(values) as (keyof typeof values)[]).flatMap((field) => {
    const value = values[field];
    return value ? { label: t(`jobs.label.${field}`), value } : [];
  });
}

/** What a rule's diligence must come before. */
export function neededForText({ appliesTo }: Pick<Rule, 'appliesTo'>) {
  const isForAnyService = appliesTo === 'any' || appliesTo === 'personal';
  return t(
    `jobs.diligence.neededFor.${isForAnyService ? 'service' : appliesTo}`
  );
}
