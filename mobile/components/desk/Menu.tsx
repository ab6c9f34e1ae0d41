import { type ReactNode, useState } from 'react';

import { View, useWindowDimensions } from 'react-native';

import { clsx } from 'clsx';

import { Dropdown } from '@/components/ui/Dropdown';
import { Overlay } from '@/components/ui/Overlay';
import { Pressable } from '@/components/ui/Pressable';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useIsAtDesk } from '@/components/ui/desk';
import { type Anchor, placeBeside } from '@/components/ui/dropdownPlace';
import { findOptions } from '@/lib/office/choiceSearch';

interface MenuProps<Value extends string> {
  title: string;
  options: readonly { value: Value; label: string }[];
  onChoose: (value: Value) => void;
  /** For a list of names, which can be typed into at the desk. */
  isSearchable?: boolean;
  /** Says what the commands act on, or why some are missing. */
  notice?: ReactNode;
}

function OpenMenu<Value extends string>({
  title,
  options,
  onChoose,
  isSearchable,
  notice,
  anchor,
  onClose,
}: MenuProps<Value> & { anchor?: Anchor; onClose: () => void }) {
  const window = useWindowDimensions();
  if (anchor && isSearchable) {
    return (
      <Dropdown
        {...{ title, options, notice, anchor, onClose }}
        value=""
        find={findOptions}
        onChange={(value) => onChoose(value as Value)}
      />
    );
  }
  const rows = options.map(({ value, label }) => (
    <Pressable
      key={value}
      role="button"
      onPress={() => {
        onClose();
        onChoose(value);
      }}
      className={clsx(
        'justify-center rounded-sm py-1 active:opacity-70 web:-outline-offset-2',
        anchor ? 'min-h-8 px-2 web:hover:bg-soft' : 'min-h-12'
      )}
    >
      <Text
        variant={anchor ? 'caption' : 'large'}
        tone="strong"
      >
        {label}
      </Text>
    </Pressable>
  ));
  if (!anchor) {
    return (
      <Sheet {...{ title, onClose }}>
        <View>{rows}</View>
        {notice}
      </Sheet>
    );
  }
  return (
    <Overlay {...{ title, onClose }}>
      {/* First, so that the focus starts in it. */}
      <View
        className="absolute z-10 rounded-md border border-edge bg-page p-1.5"
        style={placeBeside(anchor, window)}
      >
        {rows}
        {notice}
      </View>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        className="absolute inset-0 web:cursor-default web:outline-none"
      />
    </Overlay>
  );
}

/**
 * Commands beside their button at the desk, and in a sheet on a phone. The child
 * draws the button, given the function that opens them.
 */
export function Menu<Value extends string>({
  children,
  ...menu
}: MenuProps<Value> & { children: (open: () => void) => ReactNode }) {
  const isAtDesk = useIsAtDesk();
  const [frame, setFrame] = useState<View | null>(null);
  const [opened, setOpened] = useState<{ anchor?: Anchor }>();
  return (
    <>
      <View
        ref={setFrame}
        collapsable={false}
        className="max-w-full"
      >
        {children(() =>
          setOpened(isAtDesk ? { anchor: frame?.getBoundingClientRect() } : {})
        )}
      </View>
      {opened && (
        <OpenMenu
          {...menu}
          {...opened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
