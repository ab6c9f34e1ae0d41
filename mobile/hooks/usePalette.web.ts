import { CSS_PALETTE } from '@/constants/theme';

import type { usePalette as usePhonePalette } from './usePalette';

/** CSS follows the theme by itself, where a listener can miss a change. */
export const usePalette: typeof usePhonePalette = () => CSS_PALETTE;
