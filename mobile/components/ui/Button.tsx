import { ActivityIndicator } from 'react-native';

import { cva } from 'class-variance-authority';

import { usePalette } from '@/hooks/usePalette';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useIsAtDesk } from './desk';

const classesFor = cva(
  'max-w-full flex-row items-center justify-center gap-2 rounded-full active:opacity-70',
  {
    variants: {
      variant: {
        primary: 'bg-lime web:hover:brightness-95',
        secondary: 'bg-soft web:hover:bg-hover',
        outline: 'border border-edge web:hover:bg-hover',
        ghost: 'web:hover:bg-hover',
        danger: 'bg-danger web:hover:brightness-90',
        // Stays legible, where half opacity would vanish in sunlight.
        disabled: 'border border-dashed border-edge',
      },
    },
  }
);

/** Each size for a thumb, and for the desk's pointer. */
const SIZES = {
  large: ['min-h-14 px-6 py-2', 'min-h-10 px-5 py-1'],
  small: ['min-h-12 min-w-12 px-4 py-2', 'min-h-9 min-w-9 px-4 py-1'],
  snug: ['min-h-12 min-w-12 px-2.5 py-2', 'min-h-9 min-w-9 px-3 py-1'],
  compact: ['min-h-12 min-w-12 px-3 py-2', 'min-h-8 min-w-8 px-3 py-1'],
} as const;

const TONES = {
  primary: 'onLime',
  secondary: 'ink',
  outline: 'ink',
  ghost: 'accent',
  danger: 'onDanger',
  disabled: 'muted',
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** What a screen reader says, where the label is unclear by itself. */
  spokenLabel?: string;
  variant?: Exclude<keyof typeof TONES, 'disabled'>;
  /** `compact` is for toolbars. */
  size?: keyof typeof SIZES;
  /** An arrow follows the label; any other icon leads it. */
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  spokenLabel,
  variant = 'primary',
  size = 'large',
  icon,
  loading = false,
  disabled = false,
  className,
}: ButtonProps) {
  const palette = usePalette();
  const isAtDesk = useIsAtDesk();
  const [plain, bold] = isAtDesk
    ? (['label', 'tag'] as const)
    : (['value', 'strong'] as const);
  const look = disabled ? 'disabled' : variant;
  const tone = TONES[look];
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      className={classesFor({
        variant: look,
        className: [SIZES[size][isAtDesk ? 1 : 0], className],
      })}
    >
      {loading && (
        <ActivityIndicator
          aria-hidden
          color={palette[tone]}
        />
      )}
      {icon && icon !== 'arrow' && !loading && (
        <Icon
          name={icon}
          color={tone}
          size={isAtDesk ? 16 : 20}
        />
      )}
      <Text
        variant={variant === 'primary' ? bold : plain}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
      {icon === 'arrow' && !loading && (
        <Icon
          name={icon}
          color={tone}
          size={isAtDesk ? 18 : undefined}
        />
      )}
    </Pressable>
  );
}
