import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { IMPORT_FIELDS, type ImportField, columnLetters } from '@psf/core';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Columns } from '@/lib/imports/cells';

const RECIPIENT: ImportField[] = [
  'recipientName',
  'firstName',
  'middleName',
  'lastName',
  'nameSuffix',
];
const ADDRESS: ImportField[] = [
  'address',
  'unit',
  'city',
  'state',
  'postcode',
  'county',
  'coordinates',
];
const GROUPS = [
  ['recipient', RECIPIENT],
  ['address', ADDRESS],
  [
    'job',
    IMPORT_FIELDS.filter((it) => ![...RECIPIENT, ...ADDRESS].includes(it)),
  ],
] as const;

interface FieldChoicesProps {
  title: string;
  samples: string[];
  columns: Columns;
  index: number;
  onChoose: (field: ImportField | null) => void;
  onClose: () => void;
}

/** Asks what one column holds. */
export function FieldChoices({
  title,
  samples,
  columns,
  index,
  onChoose,
  onClose,
}: FieldChoicesProps) {
  const { t } = useTranslation();

  function labelOf(field: ImportField) {
    const name = t(`imports.field.${field}`);
    const letters = columns
      .flatMap((it, at) => (it === field && at !== index ? at : []))
      .map(columnLetters)
      .join(', ');
    return letters ? t('imports.columns.alsoIn', { name, letters }) : name;
  }
  const chip = (field: ImportField | null) => (
    <Chip
      key={field}
      label={field ? labelOf(field) : t('imports.columns.unused')}
      isChosen={field === columns[index]}
      onPress={() => {
        onClose();
        if (field !== columns[index]) onChoose(field);
      }}
    />
  );

  return (
    <Sheet
      title={title}
      onClose={onClose}
    >
      <Text
        variant="caption"
        tone="muted"
        numberOfLines={3}
      >
        {samples.join(' · ') || t('imports.columns.empty')}
      </Text>
      <ChipGroup label={title}>{chip(null)}</ChipGroup>
      {GROUPS.map(([name, fields]) => (
        <View
          key={name}
          className="gap-1"
        >
          <Text variant="tag">{t(`imports.columns.group.${name}`)}</Text>
          <ChipGroup label={t(`imports.columns.group.${name}`)}>
            {fields.map(chip)}
          </ChipGroup>
        </View>
      ))}
      <Text
        variant="caption"
        tone="muted"
      >
        {t('imports.columns.joined')}
      </Text>
    </Sheet>
  );
}
