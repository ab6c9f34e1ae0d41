import { FlatList, type FlatListProps, View } from 'react-native';

import { SCROLLER, SCROLL_CONTENT } from './Screen';

const idOf = ({ id }: { id: string }) => id;

const Gap = () => <View className="h-3" />;

/** A long list of cards, for a `Screen` with `isList`. */
export function CardList<Item extends { id: string }>(
  props: FlatListProps<Item>
) {
  return (
    <FlatList
      keyExtractor={idOf}
      ItemSeparatorComponent={Gap}
      className={SCROLLER}
      contentContainerStyle={SCROLL_CONTENT}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      windowSize={3}
      {...props}
    />
  );
}
