import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { SheetRow } from '@psf/core';

import { Pressable } from '@/components/ui/Pressable';
import { FILLS, Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { Edit } from '@/lib/imports/edits';
import { STANDING_FILLS, notesOf, standingText } from '@/lib/imports/rowText';
import type { ShownRow } from '@/lib/imports/rows';

import { RowButtons } from './RowButtons';
import { RowSummary } from './RowSummary';
import { SmallButton } from './SmallButton';

interface RowCardProps {
  row: ShownRow;
  sheetRow: SheetRow | undefined;
  onOpen: (number: number) => void;
  onEdit: (edit: Edit) => void;
}

export function RowCard({ row, sheetRow, onOpen, onEdit }: RowCardProps) {
  const { t } = useTranslation();
  const fill = STANDING_FILLS[row.standing];
  const hasButtons = row.standing !== 'ready' && row.standing !== 'waiting';
  return (
    <View className="rounded-lg border border-line">
      <Pressable
        role="button"
        onPress={() => onOpen(row.number)}
        className="gap-2 rounded-lg p-4 active:opacity-70"
      >
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text
            variant="label"
            tone="muted"
          >
            {t('imports.row.title', { row: row.number })}
          </Text>
          <Tag
            variant={fill}
            label={standingText(row)}
          />
        </View>
        <RowSummary
          row={row}
          sheetRow={sheetRow}
        />
        {notesOf(row).map((note) => (
          <Text
            key={note}
            variant="label"
            tone={FILLS[fill].tone}
          >
            {note}
          </Text>
        ))}
      </Pressable>
      {hasButtons && (
        <View className="flex-row flex-wrap gap-2 px-4 pb-4">
          <RowButtons
            row={row}
            Button={SmallButton}
            onOpen={onOpen}
            onEdit={onEdit}
          />
        </View>
      )}
    </View>
  );
}
