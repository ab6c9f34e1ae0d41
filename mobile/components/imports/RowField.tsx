import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { ImportField } from '@psf/core';

import { VERBATIM } from '@/components/office/inputPresets';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import type { DraftField, RowDraft } from '@/lib/hooks/imports/useRowDraft';
import { useUsers } from '@/lib/hooks/office/useUsers';
import { choiceText } from '@/lib/imports/rowText';
import { serversFirst } from '@/lib/office/people';

import { SmallButton } from './SmallButton';

const IN_LINES: ImportField[] = ['documents', 'instructions', 'hazard'];
const OFFERED_SERVERS = 8;

/** A server whom the sheet misnames is chosen among the office's. */
function useChoices({ field, remark }: DraftField) {
  const users = useUsers().data ?? [];
  if (remark?.choices?.length) return remark.choices;
  if (!remark || field !== 'server') return [];
  const names = users
    .filter(({ active, role }) => active && role === 'server')
    .sort(serversFirst)
    .map(({ name }) => name);
  return names.length <= OFFERED_SERVERS ? [...new Set(names)] : [];
}

interface RowFieldProps {
  item: DraftField;
  draft: RowDraft;
  autoFocus: boolean;
}

/** One field of a row, with what is wrong with it and the ways to mend it. */
export function RowField({ item, draft, autoFocus }: RowFieldProps) {
  const { t } = useTranslation();
  const { field, cells, remark, isFault, alike } = item;
  const choices = useChoices(item);
  const label = t(`imports.field.${field}`);
  const isInLines = IN_LINES.includes(field) || cells.text.includes('\n');
  return (
    <View className="gap-2">
      <Input
        label={label}
        hint={
          cells.names
            ? t('imports.row.cell', { names: cells.names })
            : t('imports.row.noCell')
        }
        error={isFault ? remark?.message : undefined}
        value={item.text}
        onChangeText={(text) => draft.type(field, text)}
        onSubmitEditing={() => draft.apply()}
        autoFocus={autoFocus}
        multiline={isInLines}
        {...VERBATIM}
      />
      {remark && !isFault && (
        <Text
          variant="label"
          tone="warning"
        >
          {remark.message}
        </Text>
      )}
      {alike.length > 0 && (
        <Toggle
          label={t('imports.row.alike', { count: alike.length })}
          isOn={item.isForAll}
          onChange={(isOn) => draft.setIsForAll(field, isOn)}
        />
      )}
      {remark && choices.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {choices.map((choice) => (
            <SmallButton
              key={choice}
              label={choiceText(remark, choice)}
              onPress={() => draft.apply({ [field]: choice })}
            />
          ))}
        </View>
      )}
      {item.isFixed && (
        <View className="flex-row items-center gap-2">
          <Text
            variant="caption"
            tone="muted"
            numberOfLines={2}
            className="flex-1"
          >
            {cells.text
              ? t('imports.row.was', { text: cells.text })
              : t('imports.row.wasEmpty')}
          </Text>
          <SmallButton
            label={t('imports.action.undo')}
            spokenLabel={t('imports.row.restore', { field: label })}
            onPress={() => draft.restore(field)}
          />
        </View>
      )}
    </View>
  );
}
