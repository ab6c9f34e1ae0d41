import { useState } from 'react';

import { View } from 'react-native';

import type { ImageSource } from 'expo-image';

import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { IconOnlyButton } from './IconOnlyButton';
import { Picture } from './Picture';
import { Pressable } from './Pressable';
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

function Thumbnail({ label, source }: Pick<GridPhoto, 'label' | 'source'>) {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  if (!hasFailed) {
    return (
      <Picture
        source={source}
        alt={label}
        contentFit="cover"
        onError={() => setHasFailed(true)}
      />
    );
  }
  return (
    <View className="flex-1 items-center justify-center gap-1 p-2">
      <Icon
        name="warning"
        color="muted"
      />
      <Text
        variant="caption"
        tone="muted"
        className="text-center"
      >
        {t('common.photoFailed')}
      </Text>
    </View>
  );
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
            onPress={onPress}
            className="aspect-square overflow-hidden rounded-sm bg-soft active:opacity-70"
          >
            <Thumbnail
              label={label}
              source={source}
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
              <IconOnlyButton
                icon="close"
                {...removal}
              />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}
