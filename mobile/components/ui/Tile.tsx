import { Pressable } from 'react-native';

import { Glyph, type GlyphName } from './Glyph';
import { Text } from './Text';

interface TileProps {
  label: string;
  glyph: GlyphName;
  onPress: () => void;
}

export function Tile({ label, glyph, onPress }: TileProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-24 grow basis-[5.25rem] items-center gap-2 rounded-lg border border-edge px-1 py-3 active:opacity-70"
    >
      <Glyph
        name={glyph}
        size={28}
      />
      <Text
        variant="label"
        className="my-auto text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
