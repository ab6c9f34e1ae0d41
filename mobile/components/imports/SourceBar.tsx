import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import type { SheetImport } from '@/lib/hooks/imports/useSheetImport';
import { rowAsLine } from '@/lib/imports/cells';

import { SmallButton } from './SmallButton';

const OFFERED_ROWS = 30;
const QUOTED_LENGTH = 44;
const NO_ROW = 'none';

const shortened = (text: string) =>
  text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text;

function HeadingRowChoice({ work }: { work: SheetImport }) {
  const { t } = useTranslation();
  const { answer, layout, sheet } = work;
  if (!answer) return null;
  const {
    headingRow = answer.preview.headingRow,
    columns = answer.preview.columns,
  } = layout;
  const chosen = String(headingRow ?? NO_ROW);
  const named = (row: number) => t('imports.row.title', { row });

  function choose(value: string) {
    if (value === chosen) return;
    // New headings are guessed from. Without any, the columns stay as they are.
    work.changeLayout(
      value === NO_ROW
        ? { headingRow: null, columns }
        : { headingRow: Number(value), columns: undefined }
    );
  }

  return (
    <Select
      field={{
        label: t('imports.sheet.headings'),
        shown: headingRow ? named(headingRow) : undefined,
        size: 'compact',
      }}
      options={[
        { value: NO_ROW, label: t('imports.sheet.noHeadings') },
        ...sheet.rows.slice(0, OFFERED_ROWS).map((row) => ({
          value: String(row.number),
          label: `${named(row.number)}: ${shortened(rowAsLine(row))}`,
        })),
      ]}
      value={chosen}
      onChange={choose}
    />
  );
}

interface SourceBarProps {
  work: SheetImport;
  onReplace: () => void;
}

/** Which file, which of its sheets, and where its headings are. */
export function SourceBar({ work, onReplace }: SourceBarProps) {
  const { t } = useTranslation();
  const { name, sheets } = work.source;
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Text
        variant="strong"
        tone="strong"
        numberOfLines={1}
        className="mr-2 max-w-full"
      >
        {name}
      </Text>
      <SmallButton
        label={t('imports.source.replace')}
        onPress={onReplace}
      />
      {sheets.length > 1 && (
        <Select
          field={{
            label: t('imports.sheet.numbered', {
              number: work.index + 1,
              total: sheets.length,
            }),
            shown: undefined,
            size: 'compact',
          }}
          options={sheets.map((sheet, index) => ({
            value: String(index),
            label: sheet.name,
          }))}
          value={String(work.index)}
          onChange={(index) => work.chooseSheet(Number(index))}
        />
      )}
      <HeadingRowChoice work={work} />
    </View>
  );
}
