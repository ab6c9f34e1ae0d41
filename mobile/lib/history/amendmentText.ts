import { t } from 'i18next';

import {
  AMENDMENT_KINDS,
  type Amendment,
  type CorrectedValues,
  type JobHeading,
  type ZoneOffsets,
  addressText,
  answersOf,
} from '@psf/core';

import {
  answerText,
  distanceText,
  fieldLabel,
  flagLabel,
  outcomeText,
} from '@/lib/attempts/wording';
import { zoneLabel } from '@/lib/utils/addressText';
import { recordedTime } from '@/lib/utils/timeText';

/** Null stands for an empty value. */
export interface ValueChange {
  label: string;
  from: string | null;
  to: string | null;
}

/** "Corrected", or "Amended" for a kind that a later release added. */
export const amendmentTitle = ({ kind }: Pick<Amendment, 'kind'>): string =>
  kind === 'photoArrived' || AMENDMENT_KINDS.includes(kind)
    ? t(`amendments.done.${kind}`)
    : t('amendments.unknownKind');

export const jobHeadingText = ({
  recipientName,
  caseNumber,
}: Partial<JobHeading>) =>
  [recipientName, caseNumber].filter(Boolean).join(' · ');

const answersIn = ({
  personServed = null,
  description = null,
  notes = '',
  details = [],
}: CorrectedValues) => answersOf({ personServed, description, notes, details });

function answerIn(values: CorrectedValues, field: string) {
  const answers = answersIn(values).filter((it) => it.field === field);
  return answers.map(answerText).join(' / ') || null;
}

function outcomeIn({ outcome, nonServiceReason }: CorrectedValues) {
  if (outcome) return outcomeText({ outcome, nonServiceReason });
  return nonServiceReason ? t(`fields.reason.${nonServiceReason}`) : null;
}

/** A correction replaces all details at once, so those that stayed are left out. */
export function correctionChanges(
  { replaced, changes }: Record<'replaced' | 'changes', CorrectedValues>,
  zone: ZoneOffsets
): ValueChange[] {
  const change = (
    label: string,
    read: (values: CorrectedValues) => string | null | undefined
  ) => ({ label, from: read(replaced) || null, to: read(changes) || null });
  const fields = [replaced, changes].flatMap(answersIn).map((it) => it.field);
  return [
    change(
      changes.outcome
        ? t('attempts.outcome')
        : t('amendments.change.nonServiceReason'),
      outcomeIn
    ),
    change(t('attempts.time'), ({ attemptedAt }) =>
      attemptedAt ? recordedTime(attemptedAt, 'datetime', zone) : null
    ),
    ...[...new Set(fields)].map((field) =>
      change(fieldLabel(field), (values) => answerIn(values, field))
    ),
    ...(changes.exceptions ?? []).map(({ kind }) =>
      change(
        flagLabel(kind),
        ({ exceptions }) =>
          exceptions?.find((it) => it.kind === kind)?.statement
      )
    ),
    change(
      t('amendments.change.address'),
      ({ address }) => address && addressText(address)
    ),
    change(t('amendments.change.county'), ({ address }) => address?.county),
    change(
      t('amendments.change.timeZone'),
      ({ address }) => address?.timeZone && zoneLabel(address.timeZone)
    ),
    change(
      t('history.record.distance'),
      ({ address, distanceM = null }) =>
        address && distanceText(distanceM, address.pinSource)
    ),
    change(
      t('jobs.label.recipientName'),
      ({ papers }) => papers?.recipientName
    ),
    change(t('jobs.label.documents'), ({ papers }) =>
      papers?.documents.join('\n')
    ),
  ].filter(({ from, to }) => from !== to);
}

/** The old and new values. Only a correction and a move have any. */
export function amendmentChanges(
  amendment: Amendment,
  zone: ZoneOffsets
): ValueChange[] {
  if (amendment.kind === 'correct') return correctionChanges(amendment, zone);
  if (amendment.kind !== 'move') return [];
  return [
    {
      label: t('amendments.change.job'),
      from: jobHeadingText(amendment.from),
      to: jobHeadingText(amendment.to),
    },
  ];
}
