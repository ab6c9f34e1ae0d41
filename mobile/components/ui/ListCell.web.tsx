import { useEffect, useRef } from 'react';

import {
  type CellRendererProps,
  type LayoutChangeEvent,
  View,
} from 'react-native';

/**
 * A list's cell that also reports its layout when it moves. A browser calls
 * `onLayout` only for a change of size, so a list whose rows a search has moved
 * would lose track of them and go on to draw every row.
 */
export function ListCell({
  index,
  style,
  onFocusCapture,
  onLayout,
  children,
}: CellRendererProps<unknown>) {
  const cell = useRef<View>(null);
  useEffect(() => {
    cell.current?.measure((x, y, width, height) => {
      const nativeEvent = { layout: { x, y, width, height } };
      onLayout?.({ nativeEvent } as LayoutChangeEvent);
    });
  }, [index, onLayout]);
  return (
    <View
      ref={cell}
      {...{ style, onFocusCapture, onLayout }}
    >
      {children}
    </View>
  );
}
