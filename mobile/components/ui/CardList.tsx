import { FlatList, type FlatListProps, View } from 'react-native';

import { SCROLL_CONTENT } from './Screen';

const Gap = () => <View className="h-3" />;

/** A long list of cards, for a `Screen` with `isList`. */
export function CardList<Item extends { id: string }>(
  props: FlatListProps<Item>
) {
  return (
    <FlatList
      ItemSeparatorComponent={Gap}
      contentContainerStyle={SCROLL_CONTENT}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={5}
      {...props}
    />
  );
}
