import type { MouseEvent, SyntheticEvent } from 'react';

import { clsx } from 'clsx';

import { columnStyle } from './columnStyle';
import type { CellProps } from './types';

const stop = (event: SyntheticEvent) => event.stopPropagation();

// Also the events of a dialog that a cell opens pass through that cell.
const CONTROLS = { onClick: stop, onMouseDown: stop, onKeyDown: stop };

/** The browser opens a new tab by itself. A plain click is the row's. */
function handleLinkClick(event: MouseEvent) {
  if (event.ctrlKey || event.metaKey) event.stopPropagation();
  else event.preventDefault();
}

/** The browser's own elements: a sort redraws hundreds, and a `View` costs far more. */
export function Cell({ column, href, children }: CellProps) {
  const isLink = href !== undefined && !column.hasControls;
  const Content = isLink ? 'a' : 'div';
  return (
    <div
      role="gridcell"
      className="web:flex web:min-w-0 web:shrink-0"
      style={columnStyle(column)}
    >
      {children !== null && (
        <Content
          {...(isLink && { href, tabIndex: -1, onClick: handleLinkClick })}
          {...(column.hasControls && CONTROLS)}
          className={clsx(
            'flex-1 items-center gap-1.5 overflow-hidden px-2 web:flex',
            column.isRightAligned && 'justify-end'
          )}
        >
          {children}
        </Content>
      )}
    </div>
  );
}
