/** A `day` is `YYYY-MM-DD` and a `time` is `YYYY-MM-DD HH:mm`, with no zone. */
export type ColumnKind = 'text' | 'number' | 'day' | 'time';

export interface TableColumn {
  heading: string;
  kind: ColumnKind;
  /** In characters. */
  width: number;
}

/** An empty cell is an empty text. */
export type TableRow = (string | number)[];

export type TableWriter = (
  columns: TableColumn[],
  batches: AsyncIterable<TableRow[]>
) => Promise<Buffer>;
