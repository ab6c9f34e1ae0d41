import type { ReactNode } from 'react';

import { View } from 'react-native';

import { clsx } from 'clsx';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useIsAtDesk } from './desk';

interface ListRowProps {
  title: string;
  /** Add a tag that says why, for those who cannot see the line. */
  isStruckOut?: boolean;
  /** Grey lines under the title. */
  lines?: string[];
  icon?: IconName;
  /** Tags, on a wrapping line of their own. */
  children?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  isStruckOut,
  lines = [],
  icon,
  children,
  trailing,
  onPress,
}: ListRowProps) {
  const isAtDesk = useIsAtDesk();
  const row = clsx(
    'flex-row items-center gap-3 border-b border-line',
    // The hover's fill reaches a little past the text.
    isAtDesk ? '-mx-2 min-h-11 px-2 py-2' : 'min-h-16 py-3'
  );
  const content = (
    <>
      {icon && (
        <View
          className={clsx(
            'items-center justify-center rounded-full bg-soft',
            isAtDesk ? 'size-8' : 'size-12'
          )}
        >
          <Icon
            name={icon}
            size={isAtDesk ? 18 : undefined}
          />
        </View>
      )}
      <View className="flex-1 gap-1">
        <Text
          variant="strong"
          isStruckOut={isStruckOut}
        >
          {title}
        </Text>
        {lines.map((line, index) => (
          <Text
            key={index}
            variant="caption"
            tone="muted"
          >
            {line}
          </Text>
        ))}
        {children ? (
          <View className="flex-row flex-wrap gap-1">{children}</View>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View className={row}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(row, 'active:opacity-70 web:hover:bg-soft')}
    >
      {content}
      <Icon
        name="forward"
        color="muted"
        size={20}
      />
    </Pressable>
  );
}
