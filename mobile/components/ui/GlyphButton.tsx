import { Pressable } from 'react-native';

import { clsx } from 'clsx';

import { Glyph, type GlyphName } from './Glyph';

interface GlyphButtonProps {
  label: string;
  glyph: GlyphName;
  onPress: () => void;
  shape?: 'round' | 'capsule';
}

export function GlyphButton({
  label,
  glyph,
  onPress,
  shape = 'round',
}: GlyphButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={clsx(
        'w-12 items-center justify-center rounded-full bg-soft active:opacity-70',
        shape === 'capsule' ? 'h-15' : 'h-12'
      )}
    >
      <Glyph
        name={glyph}
        size={shape === 'capsule' ? 30 : 22}
      />
    </Pressable>
  );
}
