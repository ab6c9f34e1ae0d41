import { Pressable, View } from 'react-native';

import type { ImageSource } from 'expo-image';

import { GlyphButton } from './GlyphButton';
import { Picture } from './Picture';
import { Text } from './Text';

export interface GridPhoto {
  id: string;
  /** Names the thumbnail for a screen reader. */
  label: string;
  source: ImageSource | null;
  caption?: string;
  onPress: () => void;
  removal?: { label: string; onPress: () => void };
}

export function PhotoGrid({ photos }: { photos: GridPhoto[] }) {
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {photos.map(({ id, label, source, caption, onPress, removal }) => (
        <View
          key={id}
          className="w-1/2 max-w-57 gap-1 p-1.5"
        >
          <Pressable
            role="button"
            aria-label={label}
            onPress={() => onPress()}
            className="aspect-square overflow-hidden rounded-sm bg-soft active:opacity-70"
          >
            <Picture
              source={source}
              alt={label}
              contentFit="cover"
            />
          </Pressable>
          {caption !== undefined && (
            <Text
              variant="caption"
              tone="muted"
            >
              {caption}
            </Text>
          )}
          {removal && (
            <View className="absolute right-2.5 top-2.5">
              <GlyphButton
                glyph="close"
                {...removal}
              />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}
