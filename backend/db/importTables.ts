import type { Generated } from 'kysely';

/** One confirmed import of a client's spreadsheet. */
export interface ImportsTable {
  seq: Generated<number>;
  id: string;
  clientId: string;
  /** JSON: the headings, and the field of each column. */
  layout: string;
  created: number;
  duplicates: number;
}

export interface ImportTables {
  imports: ImportsTable;
  /** Hashes by which a row that became a job is known again. */
  importedRows: { key: string; jobId: string };
}
