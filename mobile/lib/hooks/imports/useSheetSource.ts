import { useRef, useState } from 'react';

import { t } from 'i18next';

import { LIMITS, type Sheet } from '@psf/core';

import { useApi } from '@/lib/hooks/useApi';
import { pickFile } from '@/lib/services/filePicker/filePicker';
import type { PickedFile } from '@/lib/services/filePicker/types';

// Android's apps give a CSV file any of several types.
const SHEET_TYPES = [
  '.xlsx',
  '.xls',
  '.csv',
  '.tsv',
  '.txt',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'application/csv',
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
];

export const MAX_MEGABYTES = LIMITS.sheetBytes / 1024 ** 2;

export interface Source {
  name: string;
  sheets: [Sheet, ...Sheet[]];
}

export type Reading =
  | { phase: 'empty' }
  | { phase: 'reading'; name: string }
  | { phase: 'failed'; name: string; failure: unknown }
  | { phase: 'read'; source: Source };

/** Has the backend read a file or pasted rows. It stores neither. */
export function useSheetSource(resumed?: Source) {
  const api = useApi();
  const [reading, setReading] = useState<Reading>(
    resumed ? { phase: 'read', source: resumed } : { phase: 'empty' }
  );
  const lastTurn = useRef(0);

  type Content = Parameters<typeof api.readSheets>[0];

  async function sheetsOf(size: number, content: Content) {
    if (size > LIMITS.sheetBytes)
      throw new Error(t('imports.source.tooLarge', { size: MAX_MEGABYTES }));
    const [first, ...others] = (await api.readSheets(content)).sheets;
    if (!first) throw new Error(t('imports.source.noRows'));
    return [first, ...others] satisfies Source['sheets'];
  }

  async function read(name: string, size: number, content: Content) {
    lastTurn.current += 1;
    const turn = lastTurn.current;
    setReading({ phase: 'reading', name });
    const outcome = await sheetsOf(size, content).then<Reading, Reading>(
      (sheets) => ({ phase: 'read', source: { name, sheets } }),
      (failure: unknown) => ({ phase: 'failed', name, failure })
    );
    if (turn === lastTurn.current) setReading(outcome);
  }

  const readFile = ({ name, size, part, release }: PickedFile) =>
    void read(name, size, { file: part }).finally(release);

  return {
    reading,
    readFile,
    readText: (text: string) =>
      void read(t('imports.source.pasted'), text.length, { body: { text } }),
    chooseFile: () =>
      void pickFile(SHEET_TYPES).then(
        (file) => file && readFile(file),
        (failure: unknown) =>
          setReading({
            phase: 'failed',
            name: t('imports.source.theFile'),
            failure,
          })
      ),
    clear: () => setReading({ phase: 'empty' }),
  };
}

export type SheetSource = ReturnType<typeof useSheetSource>;
