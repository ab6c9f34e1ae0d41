import { ActivityIndicator } from 'react-native';

import { type VariantProps, cva } from 'class-variance-authority';

import { usePalette } from '@/hooks/usePalette';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const classesFor = cva(
  'max-w-full flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70',
  {
    variants: {
      variant: {
        primary: 'bg-lime',
        secondary: 'bg-soft',
        outline: 'border border-edge',
        ghost: '',
        danger: 'bg-danger',
        // Stays legible, where half opacity would vanish in sunlight.
        disabled: 'border border-dashed border-edge',
      },
      size: {
        large: 'min-h-14 px-6',
        small: 'min-h-12 min-w-12 px-4',
        snug: 'min-h-12 min-w-12 px-2.5',
      },
    },
    defaultVariants: { size: 'large' },
  }
);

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
  size?: VariantProps<typeof classesFor>['size'];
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
  size,
  icon,
  loading = false,
  disabled = false,
  className,
}: ButtonProps) {
  const palette = usePalette();
  const look = disabled ? 'disabled' : variant;
  const tone = TONES[look];
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      className={classesFor({ variant: look, size, className })}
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
          size={20}
        />
      )}
      <Text
        variant={variant === 'primary' ? 'strong' : 'value'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
      {icon === 'arrow' && !loading && (
        <Icon
          name={icon}
          color={tone}
        />
      )}
    </Pressable>
  );
}
