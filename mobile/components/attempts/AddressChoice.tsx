import { View } from 'react-native';

import { clsx } from 'clsx';
import { t } from 'i18next';

import { type ChoiceProps, asChoice } from '@/components/ui/ChoiceRow';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { ListedAddress } from '@/lib/attempts/addressProposal';

interface AddressChoiceProps extends ChoiceProps {
  detail: string;
  status?: ListedAddress['status'];
}

/** One address in a radio group. */
export function AddressChoice({
  detail,
  status = 'toTry',
  ...choice
}: AddressChoiceProps) {
  const tag = status !== 'toTry' && t(`attempts.address.status.${status}`);
  return (
    <Pressable
      {...asChoice(choice)}
      aria-label={tag ? `${choice.label}, ${tag}` : choice.label}
      accessibilityHint={detail}
      className={clsx(
        'min-h-14 flex-row items-center gap-3 rounded-md border-[1.5px] px-4 py-3 active:opacity-70',
        choice.isChosen ? 'border-accent bg-chosen' : 'border-edge'
      )}
    >
      <View className="flex-1 gap-1">
        <Text variant="strong">{choice.label}</Text>
        {detail !== '' && (
          <Text
            variant="caption"
            tone="muted"
          >
            {detail}
          </Text>
        )}
        {tag && (
          <Tag
            label={tag}
            variant={status === 'unsent' ? 'plain' : 'warning'}
          />
        )}
      </View>
      {choice.isChosen && (
        <Icon
          name="tick"
          color="accent"
        />
      )}
    </Pressable>
  );
}
