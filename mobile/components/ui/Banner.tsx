import { View } from 'react-native';

import { clsx } from 'clsx';

import { textScale } from '@/hooks/textScale';

import { useIsInBannerStack } from './BannerStack';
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
  const isSlim = useIsInBannerStack();
  const strip = clsx(
    'min-h-12 flex-row items-center rounded-sm',
    isSlim ? 'mb-1 gap-2 px-3 py-1' : 'gap-3 p-3',
    fill
  );
  const content = isSlim ? (
    <Text
      variant="caption"
      tone={tone}
      className="flex-1"
    >
      <Text
        variant="tag"
        tone={tone}
      >
        {title}
      </Text>
      {detail !== undefined && ` · ${detail}`}
    </Text>
  ) : (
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
  // Beside large text, the label would leave it a word to a line.
  const isLabelBelow = actionLabel !== undefined && textScale() > 1.3;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(
        strip,
        'active:opacity-70 web:hover:brightness-95',
        isLabelBelow && 'flex-wrap'
      )}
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
          variant={isSlim ? 'tag' : 'strong'}
          tone={tone}
          className={clsx('underline', isLabelBelow && 'w-full text-right')}
        >
          {actionLabel}
        </Text>
      )}
    </Pressable>
  );
}
