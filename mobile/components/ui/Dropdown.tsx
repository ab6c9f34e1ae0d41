import { useEffect, useEffectEvent, useId, useRef, useState } from 'react';

import {
  ScrollView,
  type TextInput,
  type TextInputKeyPressEvent,
  View,
  useWindowDimensions,
} from 'react-native';

import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { asChoice } from './ChoiceRow';
import { Icon } from './Icon';
import { Overlay } from './Overlay';
import { Pressable } from './Pressable';
import { SearchBox } from './SearchBox';
import { Text } from './Text';
import { type OpenChoicesProps, searchChoices } from './choices';
import { type Anchor, placeBeside } from './dropdownPlace';
import { bringIntoView, focusForTyping } from './webFocus';

const STEPS: Record<string, number | undefined> = { ArrowDown: 1, ArrowUp: -1 };

const rowClasses = (isActive: boolean) =>
  clsx(
    'min-h-8 flex-row items-center gap-2 rounded-sm px-2 py-1 web:-outline-offset-2',
    isActive ? 'bg-hover' : 'web:hover:bg-soft'
  );

function Remark({ children }: { children: string }) {
  return (
    <Text
      role="status"
      variant="caption"
      tone="muted"
      className="p-2"
    >
      {children}
    </Text>
  );
}

/** A select's choices at the desk. Typing filters, the arrows move, and Enter chooses. */
export function Dropdown(props: OpenChoicesProps & { anchor: Anchor }) {
  const { title, value, notice, addAction, anchor, onChange, onClose } = props;
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const [query, setQuery] = useState('');
  const { isSearching, shown, hiddenCount } = searchChoices(props, query);
  // The row that makes a new option comes after the options.
  const rowCount = shown.length + (addAction ? 1 : 0);
  const [active, setActive] = useState(() =>
    shown.findIndex((option) => option.value === value)
  );
  const listId = useId();
  const activeId =
    active >= 0 && active < rowCount ? listId + active : undefined;

  const search = useRef<TextInput>(null);
  useEffect(() => focusForTyping(search.current), []);
  useEffect(() => bringIntoView(activeId), [activeId]);

  // Another width moves the field from under its list.
  const [openedWidth] = useState(window.width);
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (window.width !== openedWidth) close();
  }, [window.width, openedWidth]);

  const pressRow = (index: number) => {
    const option = shown[index];
    onClose();
    if (option) onChange(option.value);
    else addAction?.onPress(query);
  };
  const handleKey = (event: TextInputKeyPressEvent) => {
    const step = STEPS[event.nativeEvent.key];
    if (!step) return;
    event.preventDefault();
    setActive(Math.max(0, Math.min(rowCount - 1, active + step)));
  };

  return (
    <Overlay
      title={title}
      onClose={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        className="absolute inset-0 web:cursor-default web:outline-none"
      />
      <View
        className="absolute gap-1.5 rounded-md border border-edge bg-page p-1.5"
        style={placeBeside(anchor, window)}
      >
        <SearchBox
          ref={search}
          label={t('common.search')}
          aria-activedescendant={activeId}
          value={query}
          onChangeText={(text) => {
            setQuery(text);
            setActive(text.trim() === '' ? -1 : 0);
          }}
          onKeyPress={handleKey}
          blurOnSubmit={false}
          onSubmitEditing={() => activeId && pressRow(active)}
        />
        <ScrollView keyboardShouldPersistTaps="handled">
          <View
            role="radiogroup"
            aria-label={title}
          >
            {shown.map(({ label, ...option }, index) => {
              const isChosen = option.value === value;
              return (
                <Pressable
                  key={option.value}
                  id={listId + index}
                  {...asChoice({
                    label,
                    isChosen,
                    onPress: () => pressRow(index),
                  })}
                  className={rowClasses(index === active)}
                >
                  <Text
                    variant={isChosen ? 'tag' : 'caption'}
                    tone="strong"
                    className="flex-1"
                  >
                    {label}
                  </Text>
                  {isChosen && (
                    <Icon
                      name="tick"
                      color="accent"
                      size={16}
                    />
                  )}
                </Pressable>
              );
            })}
          </View>
          {notice}
          {isSearching && shown.length === 0 && (
            <Remark>{t('common.nothingFound')}</Remark>
          )}
          {hiddenCount > 0 && (
            <Remark>{t('common.searchForMore', { count: hiddenCount })}</Remark>
          )}
        </ScrollView>
        {addAction && (
          <Pressable
            id={listId + shown.length}
            role="button"
            onPress={() => pressRow(shown.length)}
            className={rowClasses(active === shown.length)}
          >
            <Icon
              name="plus"
              size={16}
            />
            <Text variant="label">{addAction.label}</Text>
          </Pressable>
        )}
      </View>
    </Overlay>
  );
}
