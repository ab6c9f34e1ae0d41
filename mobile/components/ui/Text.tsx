import { Text as NativeText, type TextProps } from 'react-native';

import { type VariantProps, cva } from 'class-variance-authority';

export const textClasses = cva('', {
  variants: {
    variant: {
      display: 'font-semibold text-display',
      title: 'font-bold text-title',
      header: 'font-semibold text-header',
      heading: 'font-semibold text-large',
      large: 'font-regular text-large',
      strong: 'font-semibold text-body',
      value: 'font-medium text-body',
      body: 'font-regular text-body',
      tag: 'font-semibold text-caption',
      label: 'font-medium text-caption',
      caption: 'font-regular text-caption',
    },
    tone: {
      ink: 'text-ink',
      strong: 'text-strong',
      muted: 'text-muted',
      accent: 'text-accent',
      danger: 'text-danger',
      warning: 'text-warning',
      success: 'text-success',
      onLime: 'text-onLime',
      onSolid: 'text-onSolid',
      onDanger: 'text-onDanger',
    },
    isStruckOut: { true: 'line-through' },
  },
  defaultVariants: { variant: 'body', tone: 'ink' },
});

export type TextVariants = VariantProps<typeof textClasses>;
export type Tone = NonNullable<TextVariants['tone']>;

/** `className` is for layout only: size and color come from the variants. */
export function Text({
  variant,
  tone,
  isStruckOut,
  className,
  ...props
}: TextProps & TextVariants) {
  return (
    <NativeText
      className={textClasses({ variant, tone, isStruckOut, className })}
      maxFontSizeMultiplier={2}
      {...props}
    />
  );
}
