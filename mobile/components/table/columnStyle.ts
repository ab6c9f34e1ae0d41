import { textScale } from '@/hooks/textScale';

export const columnStyle = ({
  width,
  share = 1,
}: {
  width?: number;
  share?: number;
}) => (width === undefined ? { flex: share } : { width: width * textScale() });
