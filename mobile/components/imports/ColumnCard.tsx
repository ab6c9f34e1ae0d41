import { View } from 'react-native';

import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { type ImportField, columnLetters } from '@psf/core';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { columnTitle } from '@/lib/imports/rowText';

interface ColumnCardProps {
  index: number;
  heading: string;
  samples: string[];
  field: ImportField | null;
  onPress: () => void;
}

/** A column as the sheet has it, above the field that it goes to. */
export function ColumnCard({
  index,
  heading,
  samples,
  field,
  onPress,
}: ColumnCardProps) {
  const { t } = useTranslation();
  const name = field
    ? t(`imports.field.${field}`)
    : t('imports.columns.unused');
  return (
    <Pressable
      role="button"
      aria-label={t('imports.columns.spoken', {
        column: columnTitle(index, heading),
        field: name,
      })}
      onPress={onPress}
      className={clsx(
        'overflow-hidden rounded-sm border active:opacity-70 web:hover:border-accent',
        field ? 'border-line' : 'border-dashed border-edge'
      )}
    >
      <View className="px-2 py-1">
        <Text
          variant="label"
          tone={field ? 'strong' : 'muted'}
          numberOfLines={1}
        >
          <Text
            variant="caption"
            tone="muted"
          >
            {`${columnLetters(index)}  `}
          </Text>
          {heading}
        </Text>
        <Text
          variant="caption"
          tone="muted"
          numberOfLines={1}
        >
          {samples.join(', ') || t('imports.columns.empty')}
        </Text>
      </View>
      <View
        className={clsx(
          'flex-row items-center px-2 py-1',
          field && 'bg-chosen'
        )}
      >
        <Text
          variant={field ? 'tag' : 'caption'}
          tone={field ? 'ink' : 'muted'}
          numberOfLines={1}
          className="flex-1"
        >
          {name}
        </Text>
        <Icon
          name="down"
          color="muted"
          size={16}
        />
      </View>
    </Pressable>
  );
}
