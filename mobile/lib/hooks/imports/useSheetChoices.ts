import { useCallback, useMemo, useState } from 'react';

import type { PreviewRequest } from '@psf/core';

import { type Edit, editsOf } from '@/lib/imports/edits';

import type { Source } from './useSheetSource';

/** Empty until the user changes something, so that the backend finds or remembers it. */
type Layout = Pick<PreviewRequest, 'headingRow' | 'columns' | 'dateOrder'>;

interface SheetWork {
  layout: Layout;
  history: Edit[];
}

/** Which sheet is chosen, and what was done to each. */
export interface SheetProgress {
  index: number;
  works: Record<number, SheetWork>;
}

const UNTOUCHED: SheetWork = { layout: {}, history: [] };

/** The chosen sheet, and what was done to it. Each sheet keeps its own. */
export function useSheetChoices({ sheets }: Source, resumed?: SheetProgress) {
  const [index, setIndex] = useState(resumed?.index ?? 0);
  const [works, setWorks] = useState(resumed?.works ?? {});
  const { layout, history } = works[index] ?? UNTOUCHED;
  const edits = useMemo(() => editsOf(history), [history]);

  const sheet = sheets[index] ?? sheets[0];
  const sheetRows = useMemo(
    () => new Map(sheet.rows.map((row) => [row.number, row])),
    [sheet]
  );

  const change = useCallback(
    (changed: (work: SheetWork) => Partial<SheetWork>) =>
      setWorks((all) => {
        const work = all[index] ?? UNTOUCHED;
        return { ...all, [index]: { ...work, ...changed(work) } };
      }),
    [index]
  );
  // The table's columns hold this, and a new one would redraw every row.
  const edit = useCallback(
    (made: Edit) => change((work) => ({ history: [...work.history, made] })),
    [change]
  );

  return {
    index,
    works,
    sheet,
    sheetRows,
    layout,
    edits,
    lastEdit: history.at(-1),
    isTouched: Object.keys(works).length > 0,
    chooseSheet: setIndex,
    changeLayout: (part: Layout) =>
      change((work) => ({ layout: { ...work.layout, ...part } })),
    edit,
    undo: () => change((work) => ({ history: work.history.slice(0, -1) })),
    /** After an import, lest a row that was taken anyway become a job again. */
    forgetTaken: () =>
      change((work) => ({
        history: work.history.filter(
          ({ kind }) => kind !== 'take' && kind !== 'untake'
        ),
      })),
  };
}

export type SheetChoices = ReturnType<typeof useSheetChoices>;
