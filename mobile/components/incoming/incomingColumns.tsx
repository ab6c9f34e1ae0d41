import type { ReactNode } from 'react';

import { View } from 'react-native';

import { t } from 'i18next';

import {
  type AmendedAttempt,
  type IncomingAttempt,
  applyAmendments,
  awaitsReview,
  offsetsOfRecord,
} from '@psf/core';

import { CellText } from '@/components/table/CellText';
import type { Column } from '@/components/table/Table';
import { flagLabel, outcomeText } from '@/lib/attempts/wording';
import { attemptHeading } from '@/lib/history/attemptView';
import { recordedTime } from '@/lib/utils/timeText';

function markOf({ isVoid, isReviewed, isCorrected, lastMove }: AmendedAttempt) {
  if (isVoid) return t('amendments.mark.void');
  if (isReviewed) return t('amendments.mark.reviewed');
  if (isCorrected) return t('amendments.mark.corrected');
  return lastMove ? t('amendments.mark.moved') : '';
}

/** A row's words, which each layout arranges in its own way. */
function cellsOf(row: IncomingAttempt) {
  const attempt = applyAmendments(row);
  const isOpen = awaitsReview(row);
  const flags = attempt.flags.map(flagLabel).join(' · ');
  return {
    job: <CellText variant="label">{attemptHeading(attempt)}</CellText>,
    outcome: (
      <CellText isStruckOut={attempt.isVoid}>{outcomeText(attempt)}</CellText>
    ),
    author: t('office.incoming.by', { name: row.userName }),
    time: recordedTime(
      attempt.attemptedAt,
      'shortDatetime',
      offsetsOfRecord(attempt)
    ),
    mark: markOf(attempt),
    flags: (numberOfLines: 1 | 2) =>
      flags !== '' && (
        <CellText
          variant={isOpen ? 'tag' : 'caption'}
          tone={isOpen ? 'warning' : 'muted'}
          numberOfLines={numberOfLines}
        >
          {flags}
        </CellText>
      ),
  };
}

const muted = (text: string) =>
  text !== '' && <CellText tone="muted">{text}</CellText>;

const column = (
  key: 'job' | 'attempt' | 'flags',
  share: number,
  lines: (cells: ReturnType<typeof cellsOf>) => ReactNode
): Column<IncomingAttempt> => ({
  key,
  share,
  title: t(`incoming.column.${key}`),
  cell: (row) => <View className="flex-1">{lines(cellsOf(row))}</View>,
});

export const wideLayout = () => ({
  rowHeight: 52,
  columns: [
    column('job', 5, ({ job, author }) => (
      <>
        {job}
        {muted(author)}
      </>
    )),
    column('attempt', 4, ({ outcome, time }) => (
      <>
        {outcome}
        {muted(time)}
      </>
    )),
    column('flags', 4, ({ flags, mark }) => (
      <>
        {flags(mark ? 1 : 2)}
        {muted(mark)}
      </>
    )),
  ],
});

/** One column, for a window in which three would each be cut short. */
export const narrowLayout = () => ({
  rowHeight: 72,
  columns: [
    column('attempt', 1, ({ job, outcome, time, author, flags, mark }) => (
      <>
        {job}
        <View className="flex-row justify-between gap-2">
          {outcome}
          <View>{muted(time)}</View>
        </View>
        <View className="flex-row justify-between gap-2">
          {flags(1) || muted(author)}
          <View>{muted(mark)}</View>
        </View>
      </>
    )),
  ],
});
