import type { ReactNode, Ref } from 'react';

import { type ScrollView, View } from 'react-native';

import { clsx } from 'clsx';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, GUTTER } from '@/constants/theme';

import { type HeaderProps, ScreenHeader } from './ScreenHeader';
import { useIsAtDesk } from './desk';
import { AboveKeyboard, FormScroll, useFooterHeight } from './keyboard';

/** The `contentContainerStyle` of whatever scrolls inside a screen. */
export const SCROLL_CONTENT = {
  flexGrow: 1,
  width: '100%',
  maxWidth: COLUMN_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: GUTTER,
  paddingTop: 8,
  paddingBottom: GUTTER,
} as const;

/** The same, for a screen that `isWide`. */
export const WIDE_CONTENT = { ...SCROLL_CONTENT, maxWidth: '100%' } as const;

/** Buttons share a line at their own width, and all else takes a whole line. */
const BUTTONS_AT_RIGHT =
  'web:flex-row web:flex-wrap web:justify-end web:[&>:not(button)]:basis-full web:[&>button]:min-w-32';

/**
 * The class for a scroll view that holds inputs. It makes the content a block,
 * because a browser lays a whole flex item out again at each keystroke.
 */
export const SCROLLER = 'web:block web:*:mx-auto web:*:min-h-full';

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Pinned under the content; it rides up with the keyboard. */
  footer?: ReactNode;
  /** Leaves out the header and its back button. */
  isRoot?: boolean;
  /** The child is a list, which scrolls by itself with `SCROLL_CONTENT`. */
  isList?: boolean;
  /** At the desk, takes the whole width instead of a column. */
  isWide?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** The frame of every screen. Its children stand 20 points apart. */
export function Screen({
  children,
  footer,
  isRoot = false,
  isList = false,
  isWide = false,
  scrollRef,
  ...header
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isAtDesk = useIsAtDesk();
  const fillsWidth = isAtDesk && isWide;
  const [footerHeight, measureFooter] = useFooterHeight();
  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      {!isRoot && <ScreenHeader {...header} />}
      {isList ? (
        children
      ) : (
        <FormScroll
          ref={scrollRef}
          className={SCROLLER}
          footerHeight={footer ? footerHeight : 0}
          contentContainerStyle={[
            fillsWidth ? WIDE_CONTENT : SCROLL_CONTENT,
            { gap: 20 },
            isAtDesk && { paddingTop: GUTTER },
          ]}
        >
          {children}
        </FormScroll>
      )}
      {footer ? (
        <AboveKeyboard>
          <View
            className="border-t border-line bg-page"
            onLayout={measureFooter}
          >
            <View
              className={clsx(
                'w-full gap-2 self-center px-6 py-3',
                !fillsWidth && 'max-w-column',
                isAtDesk && BUTTONS_AT_RIGHT
              )}
            >
              {footer}
            </View>
          </View>
        </AboveKeyboard>
      ) : null}
    </View>
  );
}
