import { useState } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { ChoiceRow } from './ChoiceRow';
import type { FieldProps } from './Field';
import { ListRow } from './ListRow';
import { Notice } from './Notice';
import { PickerField } from './PickerField';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';

const FEW = 8;
const MOST_SHOWN = 60;

export interface Option {
  value: string;
  label: string;
}

interface SelectProps extends FieldProps {
  options: readonly Option[];
  value: string | null;
  onChange: (value: string) => void;
  /** Decides what a search finds. */
  matches: (option: Option, query: string) => boolean;
  placeholder?: string;
  /** A first row that makes a new option, given what was searched for. */
  addition?: { label: string; onPress: (query: string) => void };
}

export function Select({
  options,
  value,
  onChange,
  matches,
  addition,
  ...field
}: SelectProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState<string | null>(null);
  const close = () => setQuery(null);
  const isLong = options.length > FEW;
  const found = query
    ? options.filter((option) => matches(option, query))
    : options;

  return (
    <>
      <PickerField
        {...field}
        shown={options.find((option) => option.value === value)?.label}
        onPress={() => setQuery('')}
      />
      {query !== null && (
        <Sheet
          title={field.label}
          isTall={isLong}
          onClose={close}
        >
          {isLong && (
            <SearchBox
              label={t('common.search')}
              value={query}
              onChangeText={setQuery}
            />
          )}
          {addition && (
            <ListRow
              glyph="plus"
              title={addition.label}
              onPress={() => {
                close();
                addition.onPress(query);
              }}
            />
          )}
          <View
            role="radiogroup"
            aria-label={field.label}
            className="gap-2"
          >
            {found.slice(0, MOST_SHOWN).map((option) => (
              <ChoiceRow
                key={option.value}
                label={option.label}
                isChosen={option.value === value}
                onPress={() => {
                  close();
                  onChange(option.value);
                }}
              />
            ))}
          </View>
          {found.length === 0 && <Notice message={t('common.nothingFound')} />}
          {found.length > MOST_SHOWN && (
            <Notice
              message={t('common.searchForMore', {
                count: found.length - MOST_SHOWN,
              })}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
