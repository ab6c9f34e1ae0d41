import type { ReactNode } from 'react';

import { ScrollView, View, useWindowDimensions } from 'react-native';

import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, GUTTER, RADII } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

import { ClosableTitle } from './ClosableTitle';
import { Overlay } from './Overlay';
import { Pressable } from './Pressable';

const MAX_SCREEN_FRACTION = 0.9;

interface SheetProps {
  title: string;
  /** Stays under the title while the rest scrolls. */
  pinned?: ReactNode;
  children: ReactNode;
  onClose: () => void;
  /** Keeps one height, for content that is filtered as the user types. */
  isTall?: boolean;
  /** False leaves drags on the content to the content, as a wheel needs. */
  isDraggable?: boolean;
}

/**
 * Open for as long as it is rendered: at the bottom of a phone, and in the
 * middle of a wider screen.
 */
export function Sheet({
  title,
  pinned,
  children,
  onClose,
  isTall,
  isDraggable = true,
}: SheetProps) {
  const palette = usePalette();
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const tallest = height * MAX_SCREEN_FRACTION;
  const scrolling = {
    keyboardShouldPersistTaps: 'handled' as const,
    stickyHeaderIndices: [0],
    contentContainerStyle: {
      paddingHorizontal: GUTTER,
      paddingBottom: GUTTER + bottom,
    },
    children: [
      <View key="head">
        <View className="gap-3 bg-page pb-3">
          <ClosableTitle
            title={title}
            onClose={onClose}
          />
          {pinned}
        </View>
      </View>,
      <View
        key="body"
        className="gap-3"
      >
        {children}
      </View>,
    ],
  };

  return (
    <Overlay
      title={title}
      onClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1, justifyContent: 'center' }}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-scrim web:outline-none"
        />
        {width > COLUMN_WIDTH ? (
          <View
            className="w-[500px] self-center overflow-hidden rounded-md border border-line bg-page pt-4"
            style={isTall ? { height: tallest } : { maxHeight: tallest }}
          >
            <ScrollView {...scrolling} />
          </View>
        ) : (
          <BottomSheet
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            enablePanDownToClose
            enableContentPanningGesture={isDraggable}
            enableDynamicSizing={!isTall}
            snapPoints={isTall ? [tallest] : undefined}
            maxDynamicContentSize={tallest}
            onClose={onClose}
            handleComponent={Handle}
            backgroundComponent={null}
            style={{
              backgroundColor: palette.page,
              borderTopLeftRadius: RADII.sheet,
              borderTopRightRadius: RADII.sheet,
            }}
          >
            <BottomSheetScrollView {...scrolling} />
          </BottomSheet>
        )}
      </GestureHandlerRootView>
    </Overlay>
  );
}

function Handle() {
  return (
    <View className="items-center py-3">
      <View className="h-1 w-10 rounded-full bg-edge" />
    </View>
  );
}
