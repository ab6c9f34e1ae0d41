import {
  type PinAdoption,
  addressFilesSchema,
  addressUploadSchema,
  countyFileSchema,
  jobSchema,
  pinDoubtSchema,
  renewalStepSchema,
} from '@psf/core';

import type { UploadPart } from '@/lib/services/types';

import { record } from './replies';
import { type Requests, at } from './requests';
import type { ApiRequest } from './transport';

// A proxy may hold the whole file before it passes any of it on.
const PATIENT = { timeoutMs: 120_000, isIdleTimeout: true };

/** The calls that bring addresses in, and make pins better. */
export const createAddressFileApi = ({
  call,
  listAll,
  post,
  remove,
}: Requests) => ({
  listAddressFiles: () =>
    call('GET', '/address-files', record(addressFilesSchema)),
  removeAddressFile: (id: string) => remove(at('address-files', id)),
  /** All of a state's counties, or else those with the most ZIP-center pins. */
  listCountyFiles: (state?: string) =>
    listAll('/address-files/counties', countyFileSchema, { state }),
  uploadAddressFile: (
    id: string,
    { name, part }: { name: string; part: UploadPart },
    watch: Pick<ApiRequest, 'onSent' | 'signal'>
  ) =>
    call(
      'PUT',
      at('address-uploads', id),
      record(addressUploadSchema, { id }),
      { ...PATIENT, ...watch, body: { name }, file: part }
    ),
  stopAddressUpload: (id: string) => remove(at('address-uploads', id)),
  previewPinRenewal: (cursor?: string) =>
    call('GET', '/pins/renewal', record(renewalStepSchema), {
      query: { cursor },
    }),
  renewPins: (cursor?: string) =>
    post('/pins/renewal', renewalStepSchema, { cursor }),
  /** One job's, or else those of every open job. */
  listPinDoubts: (jobId?: string) =>
    listAll('/pins/doubts', pinDoubtSchema, { jobId }),
  adoptPin: (jobId: string, adoption: PinAdoption) =>
    post(`${at('jobs', jobId)}/pin`, jobSchema, adoption),
});
