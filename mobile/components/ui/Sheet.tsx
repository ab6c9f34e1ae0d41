import type { ReactNode } from 'react';

import { Pressable, View, useWindowDimensions } from 'react-native';

import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, GUTTER, RADII } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

import { ClosableTitle } from './ClosableTitle';
import { Overlay } from './Overlay';

const MOST_OF_THE_SCREEN = 0.9;

interface SheetProps {
  title: string;
  children: ReactNode;
  onClose: () => void;
  /** Keeps one height, for content that is filtered as the user types. */
  isTall?: boolean;
  /** False leaves drags on the content to the content, as a wheel needs. */
  isDraggable?: boolean;
}

/** Open for as long as it is rendered. */
export function Sheet({
  title,
  children,
  onClose,
  isTall,
  isDraggable = true,
}: SheetProps) {
  const palette = usePalette();
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const tallest = height * MOST_OF_THE_SCREEN;
  return (
    <Overlay
      title={title}
      onClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="flex-1 bg-scrim"
        />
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
            marginHorizontal: Math.max(0, (width - COLUMN_WIDTH) / 2),
            backgroundColor: palette.page,
            borderTopLeftRadius: RADII.sheet,
            borderTopRightRadius: RADII.sheet,
          }}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              gap: 12,
              paddingHorizontal: GUTTER,
              paddingBottom: GUTTER + bottom,
            }}
          >
            <ClosableTitle
              title={title}
              onClose={onClose}
            />
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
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
