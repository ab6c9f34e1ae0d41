import { clsx } from 'clsx';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { useIsAtDesk } from './desk';

const SHAPES = {
  round: { frame: 'size-12', iconSize: 22 },
  capsule: { frame: 'h-15 w-12', iconSize: 30 },
  desk: { frame: 'size-8', iconSize: 18 },
};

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
  const isAtDesk = useIsAtDesk();
  const { frame, iconSize } = SHAPES[isAtDesk ? 'desk' : shape];
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={clsx(
        'items-center justify-center rounded-full bg-soft active:opacity-70 web:hover:bg-hover',
        frame
      )}
    >
      <Icon
        name={icon}
        size={iconSize}
      />
    </Pressable>
  );
}
