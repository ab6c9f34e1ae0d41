import type { ReactNode } from 'react';

import {
  type LayoutRectangle,
  ScrollView,
  View,
  useWindowDimensions,
} from 'react-native';

import { Overlay } from '@/components/ui/Overlay';
import { Pressable } from '@/components/ui/Pressable';

const WIDTH = 280;
const MAX_HEIGHT = 420;
const GAP = 4;
const MARGIN = 16;

interface PopoverProps {
  title: string;
  /** The button that opened it, in the window. */
  anchor: LayoutRectangle;
  pinned?: ReactNode;
  children: ReactNode;
  onClose: () => void;
}

/** A panel under its button, or above it in the lower half of the window. */
export function Popover({
  title,
  anchor,
  pinned,
  children,
  onClose,
}: PopoverProps) {
  const { width, height } = useWindowDimensions();
  const isAbove = anchor.y > height / 2;
  const offset = GAP + (isAbove ? height - anchor.y : anchor.y + anchor.height);
  return (
    <Overlay
      title={title}
      onClose={onClose}
    >
      <View
        className="absolute z-10 overflow-hidden rounded-md border border-edge bg-page"
        style={{
          width: WIDTH,
          maxHeight: Math.min(MAX_HEIGHT, height - offset - MARGIN),
          left: Math.min(anchor.x, width - WIDTH - MARGIN),
          [isAbove ? 'bottom' : 'top']: offset,
        }}
      >
        {pinned ? <View className="px-2 pb-1 pt-2">{pinned}</View> : null}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="p-1"
        >
          {children}
        </ScrollView>
      </View>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        className="absolute inset-0 web:cursor-default"
      />
    </Overlay>
  );
}
