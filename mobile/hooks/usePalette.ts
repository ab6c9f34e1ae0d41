import { useColorScheme } from 'react-native';

import { PALETTES } from '@/constants/theme';

/** Colors for the few props that cannot take a class. */
export const usePalette = () =>
  PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
