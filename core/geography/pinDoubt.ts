import { type InferType, object, string } from 'yup';

import { id } from '../common/primitives';

/** A job's address whose pin lies in another county or time zone than it names. */
export const pinDoubtSchema = object({
  jobId: id().required(),
  caseNumber: string().defined(),
  recipientName: string().required(),
  addressLine: string().required(),
  field: string()
    .oneOf(['county', 'timeZone'] as const)
    .required(),
  stored: string().required(),
  likely: string().required(),
});
export type PinDoubt = InferType<typeof pinDoubtSchema>;
