import { Platform } from 'react-native';

import { openURL } from 'expo-linking';

/** Hands an address, or `lat, lon`, to the device's map app. */
export async function openDirections(destination: string): Promise<void> {
  // In a geo URL, brackets would start a label.
  const place = encodeURIComponent(destination)
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
  await openURL(
    Platform.OS === 'ios' ? `maps://?daddr=${place}` : `geo:0,0?q=${place}`
  );
}
