import type { ReactNode } from 'react';

import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { textScale } from '@/hooks/textScale';

import { IconOnlyButton } from './IconOnlyButton';
import { Text } from './Text';
import { useIsAtDesk, useIsPlace } from './desk';

/** An action that would leave the title less than this goes under it. */
const LEAST_TITLE_WIDTH = 72;

export interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** Sits at the right of the header. */
  action?: ReactNode;
}

export function ScreenHeader({ title, subtitle, action }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAtDesk = useIsAtDesk();
  const isPlace = useIsPlace();
  return (
    <View
      className={clsx(
        'w-full flex-row flex-wrap items-center justify-end px-6 py-2',
        isAtDesk
          ? 'min-h-14 gap-3 border-b border-line'
          : 'max-w-column gap-x-4 gap-y-1 self-center'
      )}
    >
      {!isPlace && (
        <IconOnlyButton
          label={t('common.back')}
          icon="back"
          shape="capsule"
          onPress={navigation.goBack}
        />
      )}
      <View
        className={clsx('flex-1', isAtDesk && 'flex-row items-baseline gap-3')}
        style={
          action ? { minWidth: LEAST_TITLE_WIDTH * textScale() } : undefined
        }
      >
        {title !== undefined && (
          <Text
            role="heading"
            variant="header"
            maxFontSizeMultiplier={1.4}
            className={clsx(isAtDesk && 'shrink')}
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
            className={clsx(isAtDesk && 'flex-1')}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}
