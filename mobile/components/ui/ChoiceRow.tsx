import { View } from 'react-native';

import { clsx } from 'clsx';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useIsAtDesk } from './desk';
import { pressOnSpace } from './spaceKey';

export interface ChoiceProps {
  label: string;
  isChosen: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  hasError?: boolean;
}

/** What makes a Pressable a radio or a checkbox. */
export const asChoice = ({
  label,
  isChosen,
  onPress,
  role = 'radio',
}: ChoiceProps) => ({
  role,
  'aria-label': label,
  'aria-checked': isChosen,
  onPress,
  ...pressOnSpace(onPress),
});

interface ChoiceRowProps extends ChoiceProps {
  /** Shares a wrapping line with another row. */
  isCompact?: boolean;
  /** A text of any length, under the label. */
  detail?: string;
}

export function ChoiceRow({ isCompact, detail, ...choice }: ChoiceRowProps) {
  const { label, isChosen, role, hasError } = choice;
  const isAtDesk = useIsAtDesk();
  const [plain, chosen] =
    isCompact || detail || isAtDesk
      ? (['value', 'strong'] as const)
      : (['large', 'heading'] as const);
  return (
    <Pressable
      {...asChoice(choice)}
      aria-label={detail ? `${label}: ${detail}` : label}
      className={clsx(
        'flex-row items-center rounded-md border-[1.5px] active:opacity-70',
        isAtDesk ? 'min-h-10' : 'min-h-14',
        !isChosen && 'web:hover:bg-soft',
        isCompact
          ? 'max-w-full grow basis-[9rem] gap-2 px-3 py-1'
          : 'gap-3 px-4 py-2',
        isChosen
          ? 'border-accent bg-chosen'
          : hasError
            ? 'border-danger'
            : 'border-edge'
      )}
    >
      <View className="flex-1">
        <Text variant={isChosen ? chosen : plain}>{label}</Text>
        {detail !== undefined && <Text tone="strong">{detail}</Text>}
      </View>
      <View
        className={clsx(
          'size-6 items-center justify-center border-[1.5px]',
          role === 'checkbox' ? 'rounded-[4px]' : 'rounded-full',
          isChosen ? 'border-accent bg-lime' : 'border-edge'
        )}
      >
        {isChosen && (
          <Icon
            name="tick"
            color="onLime"
            size={18}
          />
        )}
      </View>
    </Pressable>
  );
}
