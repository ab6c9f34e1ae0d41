import { type ReactNode, useState } from 'react';

import { View } from 'react-native';

import type { ImageSource } from 'expo-image';

import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ClosableTitle } from './ClosableTitle';
import { Notice } from './Notice';
import { Overlay } from './Overlay';
import { Picture } from './Picture';
import { Spinner } from './Spinner';

interface PhotoViewerProps {
  title: string;
  source: ImageSource | null;
  /** Said if the photo does not load. */
  failureDetail?: string;
  /** Facts and actions under the photo. */
  children?: ReactNode;
  onClose: () => void;
}

/** Open for as long as it is rendered. */
export function PhotoViewer({
  title,
  source,
  failureDetail,
  children,
  onClose,
}: PhotoViewerProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');
  return (
    <Overlay
      title={title}
      onClose={onClose}
    >
      <View
        className="flex-1 items-center bg-scrim px-3"
        style={{ paddingTop: top + 20, paddingBottom: bottom + 20 }}
      >
        <View className="w-full max-w-[1000px] flex-1 gap-3 rounded-lg border border-line bg-page p-4">
          <ClosableTitle
            title={title}
            onClose={onClose}
          />
          <View className="flex-1 justify-center overflow-hidden rounded-sm bg-soft">
            {state === 'loading' && <Spinner />}
            {state === 'failed' ? (
              <Notice
                message={t('common.photoFailed')}
                detail={failureDetail}
                action={{
                  label: t('common.retry'),
                  onPress: () => setState('loading'),
                }}
              />
            ) : (
              <View className="absolute inset-0">
                <Picture
                  source={source}
                  alt={title}
                  contentFit="contain"
                  onLoad={() => setState('shown')}
                  onError={() => setState('failed')}
                />
              </View>
            )}
          </View>
          {children}
        </View>
      </View>
    </Overlay>
  );
}
