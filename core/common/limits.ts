/** Input past these is refused, by the forms and by the backend alike. */
export const LIMITS = {
  textLength: 500,
  notesLength: 10_000,
  statementLength: 2000,
  photosPerAttempt: 20,
  photoBytes: 15 * 1024 * 1024,
  photoPixels: 50_000_000,
  jsonBytes: 256 * 1024,
  /** Leaves an attempt room for the longest job and for short answers. */
  ruleBytesPerJob: 160 * 1024,
  documentsPerJob: 50,
  otherAddresses: 10,
  fieldsPerRule: 50,
  diligenceVisits: 12,
  diligenceWindows: 6,
  correctionsPerAttempt: 50,
  licensesPerUser: 20,
  signaturePoints: 5000,
  /** A server's list holds the newest so many. */
  awaitedProofs: 200,
  idsPerRequest: 1000,
  jobsPerBulkChange: 1000,
  jobsPerExport: 25_000,
  jobsPerImport: 10_000,
  /** Leaves room for titles, headings and totals. */
  sheetRows: 10_200,
  sheetColumns: 200,
  sheetBytes: 20 * 1024 * 1024,
  addressFileBytes: 2 ** 30,
  /** A search's total stops here. */
  countedMatches: 1000,
  passwordMinLength: 10,
} as const;
