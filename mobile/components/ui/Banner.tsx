import { View } from 'react-native';

import { clsx } from 'clsx';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { FILLS } from './Tag';
import { Text } from './Text';

interface BannerProps {
  title: string;
  detail?: string;
  variant?: 'warning' | 'danger' | 'plain';
  icon?: IconName;
  /** Makes the whole strip a button, with a chevron or `actionLabel`. */
  onPress?: () => void;
  actionLabel?: string;
}

export function Banner({
  title,
  detail,
  variant = 'warning',
  icon = 'warning',
  onPress,
  actionLabel,
}: BannerProps) {
  const { fill, tone } = FILLS[variant];
  const strip = clsx(
    'min-h-12 flex-row items-center gap-3 rounded-sm p-3',
    fill
  );
  const content = (
    <>
      <Icon
        name={icon}
        color={tone}
      />
      <View className="flex-1">
        <Text
          variant="strong"
          tone={tone}
        >
          {title}
        </Text>
        {detail !== undefined && (
          <Text
            variant="caption"
            tone={tone}
          >
            {detail}
          </Text>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View
        accessible
        role={variant === 'danger' ? 'alert' : 'status'}
        className={strip}
      >
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(strip, 'active:opacity-70 web:hover:brightness-95')}
    >
      {content}
      {actionLabel === undefined ? (
        <Icon
          name="forward"
          color={tone}
          size={20}
        />
      ) : (
        <Text
          variant="strong"
          tone={tone}
          className="underline"
        >
          {actionLabel}
        </Text>
      )}
    </Pressable>
  );
}
