import { type ReactNode, useState } from 'react';

import { ScrollView, View } from 'react-native';

import type { ImageSource } from 'expo-image';

import { useTranslation } from 'react-i18next';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import { ClosableTitle } from './ClosableTitle';
import { Notice } from './Notice';
import { Overlay } from './Overlay';
import { Picture } from './Picture';
import { Spinner } from './Spinner';
import { useArrowKeys } from './useArrowKeys';

const SWIPE_DISTANCE = 48;

interface FullPhotoProps {
  source: ImageSource | null;
  /** Said if the photo does not load. */
  failureDetail?: string;
}

function FullPhoto({
  label,
  source,
  failureDetail,
}: FullPhotoProps & { label: string }) {
  const { t } = useTranslation();
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');
  if (state === 'failed') {
    return (
      <Notice
        message={t('common.photoFailed')}
        detail={failureDetail}
        action={{
          label: t('common.retry'),
          onPress: () => setState('loading'),
        }}
      />
    );
  }
  return (
    <>
      {state === 'loading' && <Spinner />}
      <View className="absolute inset-0">
        <Picture
          source={source}
          alt={label}
          contentFit="contain"
          onLoad={() => setState('shown')}
          onError={() => setState('failed')}
        />
      </View>
    </>
  );
}

interface PhotoViewerProps extends FullPhotoProps {
  /** Which of the `count` photos this is, from 0. */
  index: number;
  count: number;
  /** Facts and actions under the photo. */
  children?: ReactNode;
  onShow: (index: number) => void;
  onClose: () => void;
}

/** Open for as long as it is rendered. */
export function PhotoViewer({
  index,
  count,
  children,
  onShow,
  onClose,
  ...photo
}: PhotoViewerProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const title = t('common.photoOf', { number: index + 1, total: count });
  const canStep = (by: number) => index + by >= 0 && index + by < count;
  const step = (by: number) => {
    if (canStep(by)) onShow(index + by);
  };
  useArrowKeys(step);
  const swipe = Gesture.Pan()
    .withTestId('photoSwipe')
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-10, 10])
    .onEnd(({ translationX }, isFinished) => {
      const isFar = Math.abs(translationX) >= SWIPE_DISTANCE;
      if (isFinished && isFar) step(-Math.sign(translationX));
    });

  return (
    <Overlay
      title={title}
      onClose={onClose}
    >
      {/* On Android the app's own root does not reach into a modal. */}
      <GestureHandlerRootView>
        <View
          className="flex-1 items-center bg-scrim px-3"
          style={{ paddingTop: top + 20, paddingBottom: bottom + 20 }}
        >
          <View className="w-full max-w-[1000px] flex-1 gap-3 rounded-lg border border-line bg-page p-4">
            <View aria-live="polite">
              <ClosableTitle
                title={title}
                onClose={onClose}
              />
            </View>
            <GestureDetector
              gesture={swipe}
              touchAction="pinch-zoom"
            >
              <View
                collapsable={false}
                className="min-h-[33%] flex-1 justify-center overflow-hidden rounded-sm bg-soft"
              >
                <FullPhoto
                  key={index}
                  label={title}
                  {...photo}
                />
              </View>
            </GestureDetector>
            {/* Large text scrolls here, and leaves the photo its room. */}
            <ScrollView
              tabIndex={0}
              className="grow-0"
              contentContainerClassName="gap-3"
            >
              {children}
            </ScrollView>
            {count > 1 && (
              <View className="flex-row flex-wrap gap-2">
                {[-1, 1].map((by) => (
                  <Button
                    key={by}
                    label={t(by < 0 ? 'common.previous' : 'common.next')}
                    variant="outline"
                    size="small"
                    disabled={!canStep(by)}
                    className="grow basis-[7rem]"
                    onPress={() => step(by)}
                  />
                ))}
              </View>
            )}
          </View>
        </View>
      </GestureHandlerRootView>
    </Overlay>
  );
}
