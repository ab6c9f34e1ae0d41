// Turning a sheet's rows into jobs: what is asked, and what the backend answers.
import {
  type InferType,
  array,
  boolean,
  mixed,
  number,
  object,
  string,
} from 'yup';

import { LIMITS } from '../common/limits';
import {
  calendarDay,
  filledText,
  id,
  instant,
  text,
} from '../common/primitives';
import type { Address, PinSource } from '../jobs/address';
import type { Job, JobStatus } from '../jobs/job';
import { sheetRows } from './sheet';

/** What a column can hold. Several columns of one field are joined in order. */
export const IMPORT_FIELDS = [
  'caseNumber',
  'recipientName',
  'firstName',
  'middleName',
  'lastName',
  'nameSuffix',
  // A street, or a whole address.
  'address',
  'unit',
  'city',
  'state',
  'postcode',
  'county',
  'coordinates',
  'documents',
  'dueDate',
  'court',
  'plaintiff',
  'defendant',
  'clientReference',
  'server',
  'isRush',
  'instructions',
  'hazard',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const DATE_ORDERS = ['monthFirst', 'dayFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const rowNumber = () => number().integer().min(1);
const rowNumbers = () => array(rowNumber().required()).max(LIMITS.sheetRows);

/** Text that takes the place of a row's cells for one field, with or without a column. */
const fixSchema = object({
  row: rowNumber().required(),
  field: string().oneOf(IMPORT_FIELDS).required(),
  text: text(LIMITS.notesLength).defined(),
});
export type ImportFix = InferType<typeof fixSchema>;

const columnsSchema = array(
  string().oneOf(IMPORT_FIELDS).nullable().defined()
).max(LIMITS.sheetColumns);

const choicesSchema = object({
  rows: sheetRows(),
  /** Null if the sheet has none. Left out, the backend finds it. */
  headingRow: rowNumber().nullable(),
  /** Each column's field, or null. Left out, they are remembered or guessed. */
  columns: columnsSchema,
  /** Left out, the month is first, unless the column gives cause to doubt it. */
  dateOrder: string().oneOf(DATE_ORDERS),
  // These three are for the rows that give none.
  assignedUserId: id().nullable(),
  dueDate: calendarDay().nullable(),
  documents: array(filledText()).max(LIMITS.documentsPerJob),
  receivedAt: instant().nullable(),
  fixes: array(fixSchema.required()).max(LIMITS.sheetRows),
  leftOut: rowNumbers(),
  /** Rows to import though they are duplicates, or were skipped. */
  takenAnyway: rowNumbers(),
});

export const previewRequestSchema = choicesSchema.shape({
  clientId: id(),
  /** Answers for just these rows, and for every row that repeats or resembles another. */
  only: rowNumbers(),
});
export type PreviewRequest = InferType<typeof previewRequestSchema>;

export const jobImportSchema = choicesSchema.shape({
  /** Makes a repeat safe. */
  id: id().required(),
  clientId: id().required(),
  /** How many rows the preview called ready. Another number is 409. */
  jobCount: number().integer().min(1),
});
export type JobImport = InferType<typeof jobImportSchema>;

/** About one field of a row. */
export interface RowRemark {
  field: ImportField;
  /** Such as `E12`. Null if no column holds the field. */
  cell: string | null;
  /** What the field holds now, with any fix. */
  text: string;
  message: string;
  /** Texts to offer as the fix. The present text among them means "it is right". */
  choices?: string[];
}

export type PreviewJob = Address &
  Pick<
    Job,
    | 'caseNumber'
    | 'recipientName'
    | 'recipientKind'
    | 'county'
    | 'documents'
    | 'dueDate'
    | 'court'
    | 'plaintiff'
    | 'defendant'
    | 'clientReference'
    | 'assignedUserId'
    | 'isRush'
    | 'instructions'
    | 'hazard'
  > & { pinSource: PinSource | null };

export interface PreviewRow {
  number: number;
  /** Only `ready` rows become jobs, and a `fault` stops the whole import. */
  state: 'ready' | 'fault' | 'duplicate' | 'skipped' | 'leftOut';
  /** As far as it could be read. What could not is empty. */
  job: PreviewJob;
  faults: RowRemark[];
  /** Worth a look, but they stop nothing. */
  notices: RowRemark[];
  /** Why a row is skipped. */
  skippedAs?: 'total' | 'headings' | 'hidden' | 'noJob';
  /** An earlier row of the sheet, or one of the client's jobs. */
  duplicateOf?: { row: number } | { jobId: string; status: JobStatus };
}

export const importPreviewSchema = object({
  headingRow: rowNumber().nullable().defined(),
  /** One for each column, and empty where there is none. */
  headings: array(string().defined()).required(),
  columns: columnsSchema.required(),
  /** Some columns were taken from this client's earlier imports. */
  isRemembered: boolean().required(),
  /** What no column and no choice gives. Until it does, `rows` has its faults. */
  missing: array(
    string()
      .oneOf(['recipientName', 'address', 'dueDate'] as const)
      .required()
  ).required(),
  /** Some dates could be read either way, so `dateOrder` must be chosen. */
  needsDateOrder: boolean().required(),
  /** Every row below the headings. */
  rows: mixed<PreviewRow[]>().required(),
});
export type ImportPreview = InferType<typeof importPreviewSchema>;

export const importResultSchema = object({
  id: id().required(),
  created: number().integer().min(0).required(),
  duplicates: number().integer().min(0).required(),
});
export type ImportResult = InferType<typeof importResultSchema>;
