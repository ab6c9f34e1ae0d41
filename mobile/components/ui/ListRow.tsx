import type { ReactNode } from 'react';

import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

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

const ROW = 'min-h-16 flex-row items-center gap-3 border-b border-line py-3';

export function ListRow({
  title,
  isStruckOut,
  lines = [],
  icon,
  children,
  trailing,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {icon && (
        <View className="size-12 items-center justify-center rounded-full bg-soft">
          <Icon name={icon} />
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

  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${ROW} active:opacity-70`}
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
