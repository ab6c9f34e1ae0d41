import { Linking } from 'react-native';

import type { openDirections as openOnPhone } from './directions';

// expo-linking would replace this tab, and with it the running uploader.
export const openDirections: typeof openOnPhone = (destination) =>
  Linking.openURL(
    `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(destination)}`
  );
