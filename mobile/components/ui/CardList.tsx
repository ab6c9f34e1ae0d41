import { useState } from 'react';

import { FlatList, type FlatListProps, View } from 'react-native';

import { ListCell } from './ListCell';
import { SCROLLER, SCROLL_CONTENT } from './Screen';

const idOf = ({ id }: { id: string }) => id;

const RULED_CONTENT = { ...SCROLL_CONTENT, paddingTop: 4 };

const Gap = () => <View className="h-3" />;

interface CardListProps<Item> extends FlatListProps<Item> {
  isSearching?: boolean;
  /** Its items are rows, which touch and draw their own hairlines. */
  isRuled?: boolean;
}

/** A long list of cards, for a `Screen` with `isList`. */
export function CardList<Item extends { id: string }>({
  isSearching,
  isRuled,
  ...props
}: CardListProps<Item>) {
  const [isScrolled, setIsScrolled] = useState(false);
  // The next keystroke replaces a search's cards, so none is drawn beyond the
  // screen until the user scrolls. A screenful of rows is twice as many.
  const screensAtRest = isSearching ? 1 : isRuled ? 2 : 3;
  const windowSize = isScrolled ? 3 : screensAtRest;
  return (
    <FlatList
      keyExtractor={idOf}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={isRuled ? undefined : Gap}
      className={SCROLLER}
      contentContainerStyle={isRuled ? RULED_CONTENT : SCROLL_CONTENT}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={4}
      maxToRenderPerBatch={isRuled ? 3 : 2}
      windowSize={windowSize}
      onScroll={({ nativeEvent }) =>
        setIsScrolled(nativeEvent.contentOffset.y > 0)
      }
      {...props}
    />
  );
}
