import { type ReactNode, useEffect, useRef, useState } from 'react';

import { type TextInput, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { ChoiceRow } from './ChoiceRow';
import { ListRow } from './ListRow';
import { Notice } from './Notice';
import { PickerField, type PickerFieldProps } from './PickerField';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import { focusForTyping } from './webFocus';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;
const MAX_VISIBLE_OPTIONS = 60;

export interface Option {
  value: string;
  label: string;
}

interface ChoicesProps {
  options: readonly Option[];
  value: string;
  onChange: (value: string) => void;
  /** The options that a search finds, best first. Enter takes the first. */
  find?: (options: readonly Option[], query: string) => readonly Option[];
  /** Says why there is nothing, or not everything, to choose from. */
  notice?: ReactNode;
  /** A first row that makes a new option, given what was searched for. */
  addAction?: { label: string; onPress: (query: string) => void };
}

function Choices({
  title,
  options,
  value,
  onChange,
  find,
  notice,
  addAction,
  onClose,
}: ChoicesProps & { title: string; onClose: () => void }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const found = isSearching && find ? find(options, query) : options;
  const isLong = !!find && options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  const search = useRef<TextInput>(null);
  useEffect(() => {
    if (isLong) focusForTyping(search.current);
  }, [isLong]);

  const choose = (option: Option) => {
    onClose();
    onChange(option.value);
  };

  return (
    <Sheet
      title={title}
      isTall={isLong}
      onClose={onClose}
      pinned={
        isLong && (
          <SearchBox
            ref={search}
            label={t('common.search')}
            value={query}
            onChangeText={setQuery}
            onSubmitEditing={() => isSearching && found[0] && choose(found[0])}
          />
        )
      }
    >
      {addAction && (
        <ListRow
          icon="plus"
          title={addAction.label}
          onPress={() => {
            onClose();
            addAction.onPress(query);
          }}
        />
      )}
      <View
        role="radiogroup"
        aria-label={title}
        className="gap-2"
      >
        {found.slice(0, MAX_VISIBLE_OPTIONS).map((option) => (
          <ChoiceRow
            key={option.value}
            label={option.label}
            isChosen={option.value === value}
            onPress={() => choose(option)}
          />
        ))}
      </View>
      {notice}
      {isSearching && found.length === 0 && (
        <Notice message={t('common.nothingFound')} />
      )}
      {found.length > MAX_VISIBLE_OPTIONS && (
        <Notice
          message={t('common.searchForMore', {
            count: found.length - MAX_VISIBLE_OPTIONS,
          })}
        />
      )}
    </Sheet>
  );
}

interface SelectProps extends ChoicesProps {
  /** Its `shown` stands in for a value that is not among the options. */
  field: Omit<PickerFieldProps, 'onPress'>;
}

export function Select({ field, ...choices }: SelectProps) {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = choices.options.find(({ value }) => value === choices.value);
  return (
    <>
      <PickerField
        {...field}
        shown={chosen?.label ?? field.shown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Choices
          {...choices}
          title={field.label}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
