import * as XLSX from '@e965/xlsx';
import type { Page } from '@playwright/test';

import { button } from './locators';

export type Cells = (string | Date)[];

export const HEADINGS = [
  'Cause No.',
  'Debtor',
  'Service Address',
  'County',
  'Serve By',
  'Balance',
];

/** A row that has no fault, unless `changed` gives it one, by column. */
export const jobRow = (at: number, changed: Record<number, string> = {}) =>
  [
    `2099-${10_000 + at}`,
    `Pat Example ${at}`,
    `${100 + at} Bagby St, Houston, TX 77002`,
    'Harris',
    '6/21/2099',
    `$${at}.00`,
  ].map((cell, column) => changed[column] ?? cell);

export const jobRows = (count: number) =>
  Array.from({ length: count }, (_, at) => jobRow(at));

export const asPasted = (rows: Cells[]) =>
  rows.map((cells) => cells.join('\t')).join('\n');

/** The name's ending decides the format. */
export function sheetFile(name: string, sheets: Record<string, Cells[]>) {
  const book = XLSX.utils.book_new();
  for (const [title, rows] of Object.entries(sheets)) {
    XLSX.utils.book_append_sheet(book, XLSX.utils.aoa_to_sheet(rows), title);
  }
  const bookType = name.split('.').pop() as XLSX.BookType;
  const buffer: Buffer = XLSX.write(book, { type: 'buffer', bookType });
  return { name, mimeType: 'application/octet-stream', buffer };
}

export async function chooseFile(
  page: Page,
  file: ReturnType<typeof sheetFile>,
  buttonName = 'Choose a file'
) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await chooser).setFiles(file);
}
