import { View } from 'react-native';

import { clsx } from 'clsx';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { pressOnSpace } from '@/components/ui/spaceKey';

type Checked = boolean | 'mixed';

export function CheckMark({ checked }: { checked: Checked }) {
  return (
    <View
      className={clsx(
        'size-4.5 items-center justify-center rounded-[4px] border-[1.5px]',
        checked ? 'border-accent bg-lime' : 'border-edge'
      )}
    >
      {checked === 'mixed' && <View className="h-0.5 w-2 bg-onLime" />}
      {checked === true && (
        <Icon
          name="tick"
          color="onLime"
          size={14}
        />
      )}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  checked: Checked;
  onPress: () => void;
  /** A row's is worked with Space instead. */
  isTabStop?: boolean;
}

/** Fills the first cell of a row. */
export function Checkbox({
  label,
  checked,
  onPress,
  isTabStop,
}: CheckboxProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      tabIndex={isTabStop ? 0 : -1}
      onPress={onPress}
      {...pressOnSpace(onPress)}
      className="w-10 flex-1 items-center justify-center active:opacity-70 web:-outline-offset-2"
    >
      <CheckMark checked={checked} />
    </Pressable>
  );
}
