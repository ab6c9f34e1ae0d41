import { type BookType, utils, write } from '@e965/xlsx';

interface Options {
  bookType?: BookType;
  date1904?: boolean;
  /** Such as `!rows` or `!merges`, for the first sheet. */
  extras?: object;
}

/** A cell may be a value, or one of the library's cell objects. */
export function workbookOf(
  sheets: Record<string, unknown[][]>,
  { bookType = 'xlsx', date1904 = false, extras }: Options = {}
): Buffer {
  const book = utils.book_new();
  book.Workbook = { WBProps: { date1904 } };
  for (const [name, table] of Object.entries(sheets)) {
    utils.book_append_sheet(book, utils.aoa_to_sheet(table), name);
  }
  Object.assign(book.Sheets[book.SheetNames[0]!]!, extras);
  return write(book, { type: 'buffer', bookType, compression: true });
}
