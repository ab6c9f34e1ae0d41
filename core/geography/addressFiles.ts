// The address files that pins come from, as the API tells of them.
import { type InferType, array, number, object, string } from 'yup';

import { LIMITS } from '../common/limits';
import { id, instant } from '../common/primitives';

const count = () => number().integer().min(0).required();

export const ADDRESS_FILE_TOO_LARGE = `An upload may be at most ${LIMITS.addressFileBytes / 2 ** 30} GB. Upload it gzipped, or one county at a time.`;

/** A county's ranges have this name whatever their year, and so replace the last. */
export const tigerNameOf = (fips: string) => `TIGER/${fips}`;

/** An imported file that is in use. */
export const addressSourceSchema = object({
  id: string().required(),
  /** As `psf addresses` knows it. */
  name: string().required(),
  fileName: string().defined(),
  /** Such as `Harris County, TX`. Empty if it is not known. */
  area: string().defined(),
  kind: string()
    .oneOf(['points', 'ranges'] as const)
    .required(),
  count: count(),
  importedAt: instant().required(),
});
export type AddressSource = InferType<typeof addressSourceSchema>;

const importedFileSchema = addressSourceSchema.omit(['importedAt']).shape({
  /** The rows that name no door, by reason. */
  skips: array(
    object({
      reason: string().required(),
      count: count(),
      /** Such as `line 12`. */
      first: string().required(),
    }).required()
  ).required(),
  /** The names of the earlier imports that it took the place of. */
  replaced: array(string().required()).required(),
});
export type ImportedFile = InferType<typeof importedFileSchema>;

/** A file that a coordinator sent, and how its reading goes. */
export const addressUploadSchema = object({
  id: id().required(),
  fileName: string().required(),
  userName: string().required(),
  startedAt: instant().required(),
  /** `stopped` by a coordinator; `interrupted` by the backend's end. */
  status: string()
    .oneOf(['reading', 'done', 'failed', 'stopped', 'interrupted'] as const)
    .required(),
  /** The share of the file that is read, and the addresses found in it. */
  fraction: number().min(0).max(1).required(),
  count: count(),
  result: importedFileSchema.nullable().defined(),
  failure: string().nullable().defined(),
});
export type AddressUpload = InferType<typeof addressUploadSchema>;

export const addressFilesSchema = object({
  sources: array(addressSourceSchema.required()).required(),
  /** The latest of the last week. */
  upload: addressUploadSchema.nullable().defined(),
});
export type AddressFiles = InferType<typeof addressFilesSchema>;

/** Which file to get for a county. */
export const countyFileSchema = object({
  state: string().required(),
  county: string().required(),
  fips: string().required(),
  /** The addresses of open jobs there that have only a ZIP centre. */
  zipPins: count(),
  /** Null where the Census Bureau publishes no ranges. */
  tigerUrl: string().nullable().defined(),
});
export type CountyFile = InferType<typeof countyFileSchema>;

/** One step through the open jobs' ZIP-centre pins. */
export const renewalStepSchema = object({
  checked: count(),
  improved: count(),
  nextCursor: string().nullable().defined(),
});
export type RenewalStep = InferType<typeof renewalStepSchema>;
export type RenewalCounts = Omit<RenewalStep, 'nextCursor'>;

/** Takes every step, and adds up their counts. */
export async function takeRenewalSteps(
  step: (cursor?: string) => Promise<RenewalStep>,
  onProgress?: (soFar: RenewalCounts) => void
) {
  let total: RenewalCounts = { checked: 0, improved: 0 };
  let cursor: string | undefined;
  do {
    const { checked, improved, nextCursor } = await step(cursor);
    total = {
      checked: total.checked + checked,
      improved: total.improved + improved,
    };
    onProgress?.(total);
    cursor = nextCursor ?? undefined;
  } while (cursor);
  return total;
}
