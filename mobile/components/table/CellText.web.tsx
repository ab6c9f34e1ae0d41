import { textClasses } from '@/components/ui/Text';

import type { CellTextProps } from './types';

const LINES = {
  1: 'web:truncate',
  2: 'web:line-clamp-2 web:whitespace-pre-wrap web:break-words',
};

/** The browser's own element, for the same reason as in `Cell`. */
export function CellText({
  variant = 'caption',
  tone = 'strong',
  isStruckOut,
  numberOfLines = 1,
  className,
  children,
}: CellTextProps) {
  return (
    <div
      dir="auto"
      className={textClasses({
        variant,
        tone,
        isStruckOut,
        className: [LINES[numberOfLines], 'web:text-start', className],
      })}
    >
      {children}
    </div>
  );
}
