import { format, parseISO } from 'date-fns';
import { t } from 'i18next';

import {
  type AddressFields,
  FEDERAL,
  type Job,
  type Point,
  stateName,
} from '@psf/core';

import { addressText } from '@/lib/utils/addressText';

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

type Dated = Pick<Job, 'status' | 'dueDate'>;

export function urgencyOf({ status, dueDate }: Dated, today: string) {
  if (status !== 'open' || dueDate > today) return 'on';
  return dueDate === today ? 'today' : 'overdue';
}

export const DUE_TONES = {
  on: 'strong',
  today: 'warning',
  overdue: 'danger',
} as const;

export function dueText(job: Dated, today: string) {
  const isThisYear = job.dueDate.slice(0, 4) === today.slice(0, 4);
  const pattern = isThisYear ? 'shortDate' : 'shortDateWithYear';
  return t(`jobs.due.${urgencyOf(job, today)}`, {
    date: format(parseISO(job.dueDate), t(`common.patterns.${pattern}`)),
  });
}

/** A map app finds a door better from its address than from an estimate. */
export const destinationOf = (address: AddressFields) =>
  address.pinSource === 'manual' || address.pinSource === 'visit'
    ? `${address.lat},${address.lon}`
    : addressText(address);
