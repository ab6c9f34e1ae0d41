import { View } from 'react-native';

import { useTranslation } from 'react-i18next';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import type { Pin } from '@psf/core';

import { useIsOffline } from '@/lib/hooks/useIsOffline';
import { buildSettings } from '@/lib/services/config/buildSettings';

// In degrees: a few blocks, or the whole of a typical ZIP code.
const STREET_SPAN = 0.004;
const ZIP_SPAN = 0.06;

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
      >
        <Marker coordinate={center} />
      </MapView>
    </View>
  );
}
