import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { type SheetRow, addressText } from '@psf/core';

import { Text } from '@/components/ui/Text';
import { useUsers } from '@/lib/hooks/office/useUsers';
import { rowAsLine } from '@/lib/imports/cells';
import { pinText, serverText } from '@/lib/imports/rowText';
import type { ShownRow } from '@/lib/imports/rows';
import { dayText } from '@/lib/jobs/jobText';

const inLine = (...parts: (string | null)[]) =>
  parts.filter(Boolean).join(' · ');

interface RowSummaryProps {
  row: ShownRow;
  sheetRow: SheetRow | undefined;
}

/** A row's job as it was read, or its cells if it names no one. */
export function RowSummary({ row, sheetRow }: RowSummaryProps) {
  const { t } = useTranslation();
  const users = useUsers().data;
  const { job } = row;
  const lines = [
    inLine(job.caseNumber, job.documents.join(', ')),
    addressText(job),
    inLine(
      job.county,
      job.pinSource && t('imports.note.pin', { pin: pinText(job) })
    ),
    inLine(
      job.dueDate && t('jobs.due.on', { date: dayText(job.dueDate) }),
      serverText(row, users)
    ),
  ];
  return (
    <View>
      <Text
        variant="strong"
        tone="strong"
        numberOfLines={2}
      >
        {job.recipientName || rowAsLine(sheetRow)}
      </Text>
      {lines.filter(Boolean).map((line, at) => (
        <Text
          key={at}
          variant="caption"
          tone="muted"
          numberOfLines={2}
        >
          {line}
        </Text>
      ))}
    </View>
  );
}
