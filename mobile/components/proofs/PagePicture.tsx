import { useMemo, useState } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Picture } from '@/components/ui/Picture';
import { Pressable } from '@/components/ui/Pressable';
import { Spinner } from '@/components/ui/Spinner';
import { useApi } from '@/lib/hooks/useApi';
import { useIsOffline } from '@/lib/hooks/useIsOffline';

const US_LETTER = { aspectRatio: 8.5 / 11 };

interface PagePictureProps {
  url: string;
  number: number;
  total: number;
  onEnlarge?: () => void;
  onRetry?: () => void;
  onSettled?: (state: 'shown' | 'failed') => void;
}

/** One page, as wide as its parent. One that failed loads again with the network. */
export function PagePicture({
  url,
  number,
  total,
  onEnlarge,
  onRetry,
  onSettled,
}: PagePictureProps) {
  const { t } = useTranslation();
  const api = useApi();
  // A browser fetches the picture again for each new source object.
  const source = useMemo(() => api.imageRequest(url), [api, url]);
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');
  const isOffline = useIsOffline();
  const [wasOffline, setWasOffline] = useState(isOffline);
  if (isOffline !== wasOffline) {
    setWasOffline(isOffline);
    if (!isOffline && state === 'failed') setState('loading');
  }

  function settle(settled: 'shown' | 'failed') {
    setState(settled);
    onSettled?.(settled);
  }

  const picture = (
    <Picture
      source={source}
      alt={t('proofs.pages.number', { number, total })}
      contentFit="contain"
      // Sign waits for the first page, however far down the notices push it.
      loading="eager"
      onLoad={() => settle('shown')}
      onError={() => settle('failed')}
    />
  );
  return (
    <View
      className="w-full justify-center overflow-hidden rounded-sm border border-line bg-soft"
      style={US_LETTER}
    >
      {state === 'loading' && <Spinner />}
      {state === 'failed' && (
        <Notice
          message={t('proofs.pages.failed', { number })}
          detail={isOffline ? t('common.failure.needsConnection') : undefined}
          action={{
            label: t('common.retry'),
            onPress: () => {
              setState('loading');
              onRetry?.();
            },
          }}
        />
      )}
      {state !== 'failed' &&
        (onEnlarge ? (
          <Pressable
            role="button"
            aria-label={t('proofs.pages.enlarge', { number, total })}
            onPress={onEnlarge}
            className="absolute inset-0 active:opacity-70"
          >
            {picture}
          </Pressable>
        ) : (
          <View className="absolute inset-0">{picture}</View>
        ))}
    </View>
  );
}
