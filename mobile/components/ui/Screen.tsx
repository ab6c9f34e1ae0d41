import { type ReactNode, type Ref, useState } from 'react';

import { type ScrollView, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, GUTTER } from '@/constants/theme';

import { IconOnlyButton } from './IconOnlyButton';
import { Text } from './Text';
import { AboveKeyboard, FormScroll } from './keyboard';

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

/**
 * The class for a scroll view that holds inputs. It makes the content a block,
 * because a browser lays a whole flex item out again at each keystroke.
 */
export const SCROLLER = 'web:block web:*:mx-auto web:*:min-h-full';

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** Sits at the right of the header. */
  action?: ReactNode;
}

function Header({ title, subtitle, action }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="w-full max-w-column flex-row items-center gap-4 self-center px-6 py-2">
      <IconOnlyButton
        label={t('common.back')}
        icon="back"
        shape="capsule"
        onPress={navigation.goBack}
      />
      <View className="flex-1">
        {title !== undefined && (
          <Text
            role="heading"
            variant="header"
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text
            variant="caption"
            tone="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Pinned under the content; it rides up with the keyboard. */
  footer?: ReactNode;
  /** Leaves out the header and its back button. */
  isRoot?: boolean;
  /** The child is a list, which scrolls by itself with `SCROLL_CONTENT`. */
  isList?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** The frame of every screen. Its children stand 20 points apart. */
export function Screen({
  children,
  footer,
  isRoot = false,
  isList = false,
  scrollRef,
  ...header
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      {!isRoot && <Header {...header} />}
      {isList ? (
        children
      ) : (
        <FormScroll
          ref={scrollRef}
          className={SCROLLER}
          footerHeight={footer ? footerHeight : 0}
          contentContainerStyle={[SCROLL_CONTENT, { gap: 20 }]}
        >
          {children}
        </FormScroll>
      )}
      {footer ? (
        <AboveKeyboard>
          <View
            className="border-t border-line bg-page"
            onLayout={(event) =>
              setFooterHeight(event.nativeEvent.layout.height)
            }
          >
            <View className="w-full max-w-column gap-2 self-center px-6 py-3">
              {footer}
            </View>
          </View>
        </AboveKeyboard>
      ) : null}
    </View>
  );
}
