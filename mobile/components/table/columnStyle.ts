import type { ViewStyle } from 'react-native';

export const columnStyle = ({
  width,
  share = 1,
}: {
  width?: number;
  share?: number;
}): ViewStyle => (width === undefined ? { flex: share } : { width });
