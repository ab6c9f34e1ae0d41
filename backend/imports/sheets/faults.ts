// Why a whole file is refused.
import { LIMITS } from '@psf/core';

import { HttpError } from '../../http/errors';

const MB = 2 ** 20;
const SPLIT_IT = 'Split it, or delete what is not needed.';

export const UNZIPPED_BYTES = 48 * MB;

export const unreadable = (message: string) =>
  new HttpError('invalid', message);

const tooLarge = (message: string) =>
  new HttpError('tooLarge', `${message} ${SPLIT_IT}`);

export const fileTooLarge = () =>
  tooLarge(`A spreadsheet may be at most ${LIMITS.sheetBytes / MB} MB.`);

export const unzipsTooLarge = () =>
  tooLarge(`This workbook unzips to more than ${UNZIPPED_BYTES / MB} MB.`);

export const tooComplex = () =>
  tooLarge('This spreadsheet takes too much time or memory to read.');

export const tooManyRows = (sheet = '') =>
  tooLarge(
    `${sheet ? `The sheet "${sheet}"` : 'This spreadsheet'} has more than ${LIMITS.jobsPerImport.toLocaleString('en-US')} rows.`
  );

export const tooManyColumns = (row: number) =>
  tooLarge(`Row ${row} has more than ${LIMITS.sheetColumns} columns.`);
