import type { KeyboardEvent, MouseEvent, PointerEvent } from 'react';

import type { PointerProps } from './types';

function focus(grid: unknown) {
  if (grid instanceof HTMLElement) grid.focus({ preventScroll: true });
}

/** Gives a text that is cut short, or an icon, its words as a tooltip. */
function addTooltip({ target }: MouseEvent) {
  if (!(target instanceof HTMLElement)) return;
  const isCut =
    target.childElementCount === 0 &&
    (target.scrollWidth > target.clientWidth ||
      target.scrollHeight > target.clientHeight);
  const words = isCut
    ? target.textContent
    : target.closest('[role=img]')?.ariaLabel;
  if (words) target.title = words;
  else target.removeAttribute('title');
}

export const pointerProps: PointerProps = {
  rowHeight: 36,

  // The grid keeps the focus, since a row is gone once it scrolls out of view.
  grid: (input) => ({
    tabIndex: 0,
    'aria-activedescendant': input.activeRowId,
    'aria-rowcount': input.rowCount,
    'aria-multiselectable': input.isMultiselectable,
    onKeyDown(event: KeyboardEvent) {
      const { key, shiftKey: isShift, currentTarget, target } = event;
      const isForButton = target !== currentTarget && !key.startsWith('Arrow');
      if (event.altKey || isForButton) return;
      const isCommand = event.ctrlKey || event.metaKey;
      if (!input.onKey({ key, isShift, isCommand })) return;
      event.preventDefault();
      focus(currentTarget);
    },
    onPointerDown: (event: PointerEvent) => input.onPointerDown(event.shiftKey),
    // Not on entering, which also happens when a dialog closes over a still pointer.
    onPointerMove: ({ target }: PointerEvent) =>
      input.onHover?.(
        target instanceof Element && !target.closest('[role=columnheader]')
      ),
    onPointerLeave: () => input.onHover?.(false),
  }),

  row: {
    onMouseOver: addTooltip,
    onMouseDown(event: MouseEvent) {
      event.preventDefault();
      focus(event.currentTarget.closest('[role=grid]'));
    },
  },

  cell: { role: 'gridcell' },

  focus,
};
