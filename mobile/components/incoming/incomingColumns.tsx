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

const twoLines = (first: ReactNode, second: string) => (
  <View className="flex-1">
    {first}
    {second !== '' && <CellText tone="muted">{second}</CellText>}
  </View>
);

function markOf({ isVoid, isReviewed, isCorrected, lastMove }: AmendedAttempt) {
  if (isVoid) return t('amendments.mark.void');
  if (isReviewed) return t('amendments.mark.reviewed');
  if (isCorrected) return t('amendments.mark.corrected');
  return lastMove ? t('amendments.mark.moved') : '';
}

export const incomingColumns = (): Column<IncomingAttempt>[] => [
  {
    key: 'job',
    title: t('incoming.column.job'),
    share: 5,
    cell: (row) =>
      twoLines(
        <CellText variant="label">
          {attemptHeading(applyAmendments(row))}
        </CellText>,
        t('office.incoming.by', { name: row.userName })
      ),
  },
  {
    key: 'attempt',
    title: t('incoming.column.attempt'),
    share: 4,
    cell(row) {
      const attempt = applyAmendments(row);
      return twoLines(
        <CellText isStruckOut={attempt.isVoid}>
          {outcomeText(attempt)}
        </CellText>,
        recordedTime(
          attempt.attemptedAt,
          'shortDatetime',
          offsetsOfRecord(attempt)
        )
      );
    },
  },
  {
    key: 'flags',
    title: t('incoming.column.flags'),
    share: 4,
    cell(row) {
      const attempt = applyAmendments(row);
      const isOpen = awaitsReview(row);
      const mark = markOf(attempt);
      return twoLines(
        attempt.flags.length > 0 && (
          <CellText
            variant={isOpen ? 'tag' : 'caption'}
            tone={isOpen ? 'warning' : 'muted'}
            numberOfLines={mark ? 1 : 2}
          >
            {attempt.flags.map(flagLabel).join(' · ')}
          </CellText>
        ),
        mark
      );
    },
  },
];
