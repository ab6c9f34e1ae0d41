import { useRef, useState } from 'react';

import { ActivityIndicator, Modal, View } from 'react-native';

import { StatusBar } from 'expo-status-bar';

import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIMITS } from '@psf/core';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Picture } from '@/components/ui/Picture';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/hooks/usePalette';
import { photoCountText } from '@/lib/attempts/problemWording';
import { useLocalPhotos } from '@/lib/hooks/useLocalPhotos';
import { CameraPreview } from '@/lib/services/camera/cameraPreview';
import type { Shutter } from '@/lib/services/camera/types';
import { haptics } from '@/lib/services/haptics/haptics';

import { useAttemptContext, useAttemptState } from './AttemptContext';
import { JobNews } from './JobNews';

type Phase = 'starting' | 'ready' | 'busy' | 'failed' | 'photoFailed';

/** The count against the minimum, beside the last photo taken. */
function PhotoCount() {
  const { t } = useTranslation();
  const countText = useAttemptState(photoCountText);
  const photos = useAttemptState(({ draft }) => draft.photos);
  const [last] = useLocalPhotos(photos.slice(-1));
  return (
    <View className="min-h-18 flex-row items-center justify-center gap-3 px-6">
      {last && (
        <View className="size-12 overflow-hidden rounded-sm">
          <Picture
            source={last.source}
            alt={t('attempts.camera.lastPhoto')}
            contentFit="cover"
          />
        </View>
      )}
      <Text
        role="status"
        variant="heading"
        tone="onSolid"
        className="shrink"
      >
        {countText}
      </Text>
    </View>
  );
}

/** Stays open between photos, and closes once the minimum is reached. */
export function CameraModal({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { controller } = useAttemptContext();
  const { top, bottom } = useSafeAreaInsets();
  const palette = usePalette();
  const shutter = useRef<Shutter>(null);
  const isLastPhoto = useRef(false);
  const [phase, setPhase] = useState<Phase>('starting');
  const [torch, setTorch] = useState<'absent' | 'off' | 'on'>('absent');
  const canTakePhoto = phase === 'ready' || phase === 'photoFailed';

  function handlePhotoAdded() {
    const { draft, plan } = controller.getState();
    const enough = [plan.minPhotos.value, LIMITS.photosPerAttempt];
    if (isLastPhoto.current || enough.includes(draft.photos.length)) onClose();
    else setPhase('ready');
  }

  function handleShutter() {
    if (!shutter.current) return;
    isLastPhoto.current = false;
    setPhase('busy');
    haptics.shutter();
    controller
      .addPhoto(shutter.current.capture)
      .then(handlePhotoAdded, () => setPhase('photoFailed'));
  }

  // Closing the camera while it is taking a photo would lose that photo.
  function handleClose() {
    if (phase === 'busy') isLastPhoto.current = true;
    else onClose();
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('attempts.camera.title')}
      onRequestClose={handleClose}
    >
      <StatusBar style="light" />
      <View
        className="flex-1 bg-night"
        style={{ paddingTop: top, paddingBottom: bottom }}
      >
        <PhotoCount />
        <View className="flex-1 justify-end">
          <CameraPreview
            ref={shutter}
            isTorchOn={torch === 'on'}
            onReady={({ hasTorch }) => {
              setPhase((now) => (now === 'starting' ? 'ready' : now));
              if (hasTorch && torch === 'absent') setTorch('off');
            }}
            onError={() => setPhase('failed')}
          />
          <View className="gap-2 p-4">
            <JobNews />
            {(phase === 'failed' || phase === 'photoFailed') && (
              <Banner
                variant="danger"
                title={t(`attempts.camera.${phase}`)}
                detail={t(`attempts.camera.${phase}Detail`)}
              />
            )}
          </View>
        </View>
        <View className="w-full max-w-column flex-row items-center gap-2 self-center px-4 py-6">
          <View className="flex-1 items-center">
            <Button
              label={t('common.done')}
              variant="secondary"
              size="small"
              onPress={handleClose}
            />
          </View>
          <Pressable
            role="button"
            aria-label={t('attempts.camera.shutter')}
            disabled={!canTakePhoto}
            onPress={handleShutter}
            className="size-21 rounded-full border-4 border-onSolid p-1 active:opacity-70"
          >
            <View
              className={clsx(
                'flex-1 items-center justify-center rounded-full',
                canTakePhoto ? 'bg-lime' : 'bg-neutral'
              )}
            >
              {(phase === 'starting' || phase === 'busy') && (
                <ActivityIndicator
                  aria-hidden
                  color={palette.onSolid}
                />
              )}
            </View>
          </Pressable>
          <View className="flex-1 items-center">
            {torch !== 'absent' && (
              <Button
                label={t(`attempts.camera.torch.${torch}`)}
                variant={torch === 'on' ? 'primary' : 'secondary'}
                size="small"
                onPress={() => setTorch(torch === 'on' ? 'off' : 'on')}
              />
            )}
          </View>
        </View>
      </View>
    </Modal>
  );
}
