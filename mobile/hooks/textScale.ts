import { PixelRatio } from 'react-native';

/** How many times its usual size the reader has made text: from 1 to the kit's 2. */
export const textScale = () =>
  Math.min(2, Math.max(1, PixelRatio.getFontScale()));
