import { useEffect, useState } from 'react';

import { Keyboard, View } from 'react-native';

import { clsx } from 'clsx';
import { t } from 'i18next';

import { LIMITS } from '@psf/core';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { photoCountText } from '@/lib/attempts/problemWording';
import { requirementSource } from '@/lib/attempts/wording';
import {
  requestCamera,
  watchCameraDenial,
} from '@/lib/services/camera/cameraPermission';
import { openDeviceSettings } from '@/lib/services/linking/deviceSettings';

import {
  useAttemptContext,
  useAttemptState,
  useFieldError,
} from './AttemptContext';
import { CameraModal } from './CameraModal';
import { ScrollTarget } from './ScrollTarget';
import { Thumbnails } from './Thumbnails';

function CameraHelp() {
  return (
    <>
      <Banner
        title={t('attempts.photos.denied')}
        detail={
          openDeviceSettings
            ? t('attempts.photos.deniedDetail')
            : t('attempts.photos.deniedInBrowser')
        }
      />
      {openDeviceSettings && (
        <Button
          label={t('attempts.access.openSettings')}
          variant="outline"
          size="small"
          onPress={openDeviceSettings}
        />
      )}
    </>
  );
}

export function PhotoSection() {
  const { controller, clientName } = useAttemptContext();
  const minPhotos = useAttemptState(({ plan }) => plan.minPhotos);
  const countText = useAttemptState(photoCountText);
  const count = useAttemptState(({ draft }) => draft.photos.length);
  const isDenied = useAttemptState((state) => state.isCameraDenied);
  const error = useFieldError('photos');
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  useEffect(() => watchCameraDenial(controller.setCameraDenied), [controller]);

  async function handleTake() {
    Keyboard.dismiss();
    const isAllowed = await requestCamera();
    controller.setCameraDenied(!isAllowed);
    setIsCameraOpen(isAllowed);
  }

  const source = requirementSource(minPhotos, clientName);
  return (
    <ScrollTarget name="photos">
      <Field
        label={t('attempts.photos.label')}
        hint={
          minPhotos.value > 0
            ? t('attempts.requiredBy', { source })
            : t('attempts.optional')
        }
        error={error}
      >
        {count < LIMITS.photosPerAttempt ? (
          <Pressable
            role="button"
            aria-label={t('attempts.photos.take')}
            accessibilityHint={error ?? countText}
            onPress={handleTake}
            className={clsx(
              'min-h-16 flex-row items-center gap-3 rounded-md border-2 border-dashed px-4 py-2 active:opacity-70',
              error ? 'border-danger' : 'border-edge'
            )}
          >
            <Icon name="camera" />
            <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
              <Text variant="heading">{t('attempts.photos.take')}</Text>
              <Text
                variant="value"
                tone={
                  error
                    ? 'danger'
                    : count < minPhotos.value
                      ? 'muted'
                      : 'success'
                }
              >
                {countText}
              </Text>
            </View>
          </Pressable>
        ) : (
          <Text tone="muted">{t('attempts.photos.full', { count })}</Text>
        )}
      </Field>
      {isDenied && <CameraHelp />}
      {count > 0 && <Thumbnails />}
      {isCameraOpen && <CameraModal onClose={() => setIsCameraOpen(false)} />}
    </ScrollTarget>
  );
}
