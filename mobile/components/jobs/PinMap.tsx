import { View } from 'react-native';

import { useTranslation } from 'react-i18next';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';

import type { Pin } from '@psf/core';

import { useIsOffline } from '@/lib/hooks/useIsOffline';
import { buildSettings } from '@/lib/services/config/buildSettings';

// In degrees: a few blocks, or the whole of a typical ZIP code.
const STREET_SPAN = 0.004;
const ZIP_SPAN = 0.06;

/**
 * Its point is at the middle of the map, which cannot be moved. Google's own
 * markers do not draw on iOS with React Native 0.86 (react-native-maps#5973).
 */
function CenterPin() {
  return (
    <View className="absolute inset-x-0 bottom-1/2 items-center">
      <View className="size-6 rounded-full border-4 border-onLime bg-lime" />
      <View className="h-3 w-1 rounded-b-full bg-onLime" />
    </View>
  );
}

/** Draws nothing where tiles cannot load. The pin is always given as text too. */
export function PinMap({ pin }: { pin: Pin }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (isOffline || !buildSettings.hasMapsKey) return null;

  const center = { latitude: pin.lat, longitude: pin.lon };
  const span = pin.pinSource === 'zip' ? ZIP_SPAN : STREET_SPAN;
  return (
    <View
      accessible
      role="img"
      aria-label={t('jobs.pin.title')}
      className="pointer-events-none h-44 overflow-hidden rounded-xl bg-soft"
    >
      <MapView
        provider={PROVIDER_GOOGLE}
        region={{ ...center, latitudeDelta: span, longitudeDelta: span }}
        toolbarEnabled={false}
        style={{ flex: 1 }}
      />
      <CenterPin />
    </View>
  );
}
