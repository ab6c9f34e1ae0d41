import {
  type JobImport,
  type PreviewRequest,
  importPreviewSchema,
  importResultSchema,
  sheetsSchema,
} from '@psf/core';

import type { UploadPart } from '@/lib/services/types';

import { record } from './replies';
import type { Requests } from './requests';

// The longest sheet takes a while, in which nothing moves.
const PATIENT = { timeoutMs: 120_000, isIdleTimeout: true };

/** The calls that turn a client's spreadsheet into jobs. Only the last stores anything. */
export const createImportApi = ({ call }: Requests) => ({
  readSheets: (source: { file: UploadPart } | { body: { text: string } }) =>
    call('POST', '/imports/sheets', record(sheetsSchema), {
      ...PATIENT,
      ...source,
    }),
  previewImport: (body: PreviewRequest) =>
    call('POST', '/imports/preview', record(importPreviewSchema), {
      ...PATIENT,
      body,
    }),
  importJobs: (body: JobImport) =>
    call('POST', '/imports', record(importResultSchema, { id: body.id }), {
      ...PATIENT,
      body,
    }),
});
