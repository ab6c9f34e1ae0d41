import { useColorScheme } from 'react-native';

import { PALETTES } from '@/constants/theme';

export const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');

/** Colors for the few props that cannot take a class. */
export const usePalette = () => PALETTES[useScheme()];
