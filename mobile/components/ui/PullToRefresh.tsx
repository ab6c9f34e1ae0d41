import { RefreshControl, type RefreshControlProps } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

export function PullToRefresh(props: RefreshControlProps) {
  const { accent, soft } = usePalette();
  return (
    <RefreshControl
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={soft}
      {...props}
    />
  );
}
