import { clsx } from 'clsx';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';

interface IconOnlyButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  shape?: 'round' | 'capsule';
}

export function IconOnlyButton({
  label,
  icon,
  onPress,
  shape = 'round',
}: IconOnlyButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={clsx(
        'w-12 items-center justify-center rounded-full bg-soft active:opacity-70',
        shape === 'capsule' ? 'h-15' : 'h-12'
      )}
    >
      <Icon
        name={icon}
        size={shape === 'capsule' ? 30 : 22}
      />
    </Pressable>
  );
}
