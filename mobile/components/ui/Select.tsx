import { useEffect, useRef, useState } from 'react';

import { type TextInput, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { ChoiceRow } from './ChoiceRow';
import { Dropdown } from './Dropdown';
import { ListRow } from './ListRow';
import { Notice } from './Notice';
import { PickerField, type PickerFieldProps } from './PickerField';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import {
  type ChoicesProps,
  type OpenChoicesProps,
  type Option,
  searchChoices,
} from './choices';
import { useIsAtDesk } from './desk';
import type { Anchor } from './dropdownPlace';
import { focusForTyping } from './webFocus';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

export type { Option };

function ChoiceSheet(props: OpenChoicesProps) {
  const { title, options, value, find, notice, addAction, onChange, onClose } =
    props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { isSearching, shown, hiddenCount } = searchChoices(props, query);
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
            onSubmitEditing={() => isSearching && shown[0] && choose(shown[0])}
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
        {shown.map((option) => (
          <ChoiceRow
            key={option.value}
            label={option.label}
            isChosen={option.value === value}
            onPress={() => choose(option)}
          />
        ))}
      </View>
      {notice}
      {isSearching && shown.length === 0 && (
        <Notice message={t('common.nothingFound')} />
      )}
      {hiddenCount > 0 && (
        <Notice message={t('common.searchForMore', { count: hiddenCount })} />
      )}
    </Sheet>
  );
}

interface SelectProps extends ChoicesProps {
  /** Its `shown` stands in for a value that is not among the options. */
  field: Omit<PickerFieldProps, 'onPress'>;
}

export function Select({ field, ...choices }: SelectProps) {
  const isAtDesk = useIsAtDesk();
  const frame = useRef<View>(null);
  const [opened, setOpened] = useState<{ anchor?: Anchor }>();
  const chosen = choices.options.find(({ value }) => value === choices.value);
  const open = {
    ...choices,
    title: field.label,
    onClose: () => setOpened(undefined),
  };
  const picker = (
    <PickerField
      {...field}
      shown={chosen?.label ?? field.shown}
      onPress={() =>
        setOpened({ anchor: frame.current?.getBoundingClientRect() })
      }
    />
  );
  return (
    <>
      {isAtDesk ? (
        <View
          ref={frame}
          collapsable={false}
        >
          {picker}
        </View>
      ) : (
        picker
      )}
      {opened &&
        (opened.anchor && isAtDesk ? (
          <Dropdown
            {...open}
            anchor={opened.anchor}
          />
        ) : (
          <ChoiceSheet {...open} />
        ))}
    </>
  );
}
