import { useState } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { ImportPreview } from '@psf/core';

import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { SheetImport } from '@/lib/hooks/imports/useSheetImport';
import { useIsDesk } from '@/lib/hooks/useIsDesk';
import { samplesOf } from '@/lib/imports/cells';
import { columnTitle } from '@/lib/imports/rowText';

import { ColumnCard } from './ColumnCard';
import { FieldChoices } from './FieldChoices';
import { SmallButton } from './SmallButton';

const NARROWEST_CARD = 160;

interface ColumnCardsProps {
  work: SheetImport;
  preview: ImportPreview;
}

/** Each column of the sheet, and the field that it is read as. */
export function ColumnCards({ work, preview }: ColumnCardsProps) {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const { headings, headingRow } = preview;
  const columns = work.layout.columns ?? preview.columns;
  const [isOpen, setIsOpen] = useState(
    isDesk || preview.missing.some((name) => name !== 'dueDate')
  );
  const [asked, setAsked] = useState<number | null>(null);
  const [width, setWidth] = useState(0);
  const perLine = Math.max(2, Math.floor(width / NARROWEST_CARD));
  const samples = (index: number) =>
    samplesOf(work.sheet.rows, headingRow, index);

  return (
    <View
      className="gap-1"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <Text
            role="heading"
            aria-level={2}
            variant="strong"
          >
            {t('imports.columns.title')}
          </Text>
          <Text
            variant="caption"
            tone="muted"
          >
            {t('imports.columns.used', {
              used: columns.filter(Boolean).length,
              total: columns.length,
            })}
          </Text>
          {preview.isRemembered && (
            <Tag
              variant="success"
              label={t('imports.columns.remembered')}
            />
          )}
        </View>
        <SmallButton
          label={t(isOpen ? 'imports.columns.hide' : 'imports.columns.show')}
          onPress={() => setIsOpen(!isOpen)}
        />
      </View>
      {isOpen && width > 0 && (
        <View className="-mx-1 flex-row flex-wrap">
          {columns.map((field, index) => (
            <View
              key={index}
              className="p-1"
              style={{ width: `${Math.floor(10_000 / perLine) / 100}%` }}
            >
              <ColumnCard
                index={index}
                heading={headings[index] ?? ''}
                samples={samples(index)}
                field={field}
                onPress={() => setAsked(index)}
              />
            </View>
          ))}
        </View>
      )}
      {asked !== null && (
        <FieldChoices
          title={columnTitle(asked, headings[asked])}
          samples={samples(asked)}
          columns={columns}
          index={asked}
          onChoose={(field) =>
            work.changeLayout({
              headingRow,
              ...work.layout,
              columns: columns.map((it, at) => (at === asked ? field : it)),
            })
          }
          onClose={() => setAsked(null)}
        />
      )}
    </View>
  );
}
