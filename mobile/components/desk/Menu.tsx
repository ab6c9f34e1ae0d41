import { type ReactNode, useEffect, useRef, useState } from 'react';

import { type LayoutRectangle, type TextInput, View } from 'react-native';

import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { asChoice } from '@/components/ui/ChoiceRow';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Pressable } from '@/components/ui/Pressable';
import { SearchBox } from '@/components/ui/SearchBox';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useIsAtDesk } from '@/components/ui/desk';
import { focusForTyping } from '@/components/ui/webFocus';
import { findOptions } from '@/lib/office/choiceSearch';

import { Popover } from './Popover';
import { arrowKeyProps } from './keys';

const MAX_WITHOUT_SEARCH = 12;
const MAX_SHOWN = 40;

export interface MenuProps<Value extends string> {
  title: string;
  options: readonly { value: Value; label: string }[];
  /** Makes the options a choice of one. Without it they are commands. */
  value?: Value;
  onChoose: (value: Value) => void;
  /** Says why options are missing. */
  notice?: ReactNode;
}

interface MenuRowProps {
  label: string;
  isChosen: boolean | undefined;
  onPress: () => void;
}

function MenuRow({ label, isChosen, onPress }: MenuRowProps) {
  const isAtDesk = useIsAtDesk();
  return (
    <Pressable
      {...(isChosen === undefined
        ? { role: 'button', onPress }
        : asChoice({ label, isChosen, onPress }))}
      className={clsx(
        'flex-row items-center gap-2 rounded-sm px-3 py-1 active:opacity-70 web:-outline-offset-2',
        isAtDesk ? 'min-h-8' : 'min-h-12',
        isChosen ? 'bg-chosen' : 'web:hover:bg-soft'
      )}
    >
      <Text
        variant={isAtDesk ? 'label' : 'value'}
        tone="strong"
        className="flex-1"
      >
        {label}
      </Text>
      {isChosen && (
        <Icon
          name="tick"
          color="accent"
          size={18}
        />
      )}
    </Pressable>
  );
}

/** Beside its button at the desk, and a sheet on a phone. */
function OpenMenu<Value extends string>({
  title,
  options,
  value,
  onChoose,
  notice,
  anchor,
  onClose,
}: MenuProps<Value> & { anchor?: LayoutRectangle; onClose: () => void }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const found = isSearching
    ? (findOptions(options, query) as typeof options)
    : options;
  const isLong = options.length > MAX_WITHOUT_SEARCH;
  const search = useRef<TextInput>(null);
  useEffect(() => {
    if (isLong) focusForTyping(search.current);
  }, [isLong]);

  const choose = (chosen: Value) => {
    onClose();
    onChoose(chosen);
  };
  const frame = {
    title,
    onClose,
    pinned: isLong && (
      <View {...arrowKeyProps}>
        <SearchBox
          ref={search}
          label={t('common.search')}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() =>
            isSearching && found[0] && choose(found[0].value)
          }
        />
      </View>
    ),
    children: (
      <>
        <View
          role={value === undefined ? 'group' : 'radiogroup'}
          aria-label={title}
          {...arrowKeyProps}
        >
          {found.slice(0, MAX_SHOWN).map((option) => (
            <MenuRow
              key={option.value}
              label={option.label}
              isChosen={value === undefined ? value : option.value === value}
              onPress={() => choose(option.value)}
            />
          ))}
        </View>
        {notice}
        {found.length === 0 && <Notice message={t('common.nothingFound')} />}
        {found.length > MAX_SHOWN && (
          <Notice
            message={t('common.searchForMore', {
              count: found.length - MAX_SHOWN,
            })}
          />
        )}
      </>
    ),
  };
  return anchor ? (
    <Popover
      anchor={anchor}
      {...frame}
    />
  ) : (
    <Sheet
      isTall={isLong}
      {...frame}
    />
  );
}

/** Its child draws the button, given the function that opens the menu. */
export function Menu<Value extends string>({
  children,
  ...menu
}: MenuProps<Value> & { children: (open: () => void) => ReactNode }) {
  const isAtDesk = useIsAtDesk();
  const [button, setButton] = useState<View | null>(null);
  const [opened, setOpened] = useState<{ anchor?: LayoutRectangle }>();
  function open() {
    if (!isAtDesk) return setOpened({});
    button?.measureInWindow((x, y, width, height) =>
      setOpened({ anchor: { x, y, width, height } })
    );
  }
  return (
    <View
      ref={setButton}
      collapsable={false}
      className="max-w-full"
    >
      {children(open)}
      {opened && (
        <OpenMenu
          {...menu}
          {...opened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </View>
  );
}
