import { t } from 'i18next';
import type { Resolver } from 'react-hook-form';

import {
  type Job,
  type JobInput,
  LIMITS,
  type RecipientKind,
  type TownLookup,
  addressInputSchema,
  addressesOf,
  jobInputSchema,
  withoutInvisibles,
} from '@psf/core';

import {
  type AddressValues,
  OPENED_MAIN,
  addressErrors,
  addressValuesOf,
  prefilledAddressValues,
  splitFullAddress,
  storedAddressOf,
  toAddressInput,
} from './addressForm';
import { fieldForPath, resolverFor } from './forms';
import { parseLines } from './parseText';
import { receivedError, receivedToSave, receivedValueOf } from './receivedTime';

/** The fields of a job's body that the form does not edit as plain text. */
const OTHER_FIELDS = [
  'id',
  'updatedAt',
  'documents',
  'assignedUserId',
  'jurisdiction',
  'jurisdictionSource',
  'receivedAt',
  'recipientKind',
  'isRush',
  'otherAddresses',
] as const;

type TextField = Exclude<
  keyof JobInput,
  (typeof OTHER_FIELDS)[number] | keyof typeof addressInputSchema.fields
>;
type TextValues = Record<TextField, string>;

const isAddressField = (name: string) => name in addressInputSchema.fields;

// These come from the schema, so a new text field needs no change in this file.
const TEXT_FIELDS = Object.keys(
  jobInputSchema.omit(OTHER_FIELDS).fields
).filter((name) => !isAddressField(name)) as TextField[];

const mapTextFields = (read: (field: TextField) => string) =>
  Object.fromEntries(
    TEXT_FIELDS.map((field) => [field, read(field)])
  ) as TextValues;

/** A choice of its own, so that a forgotten server is not taken for it. */
export const UNASSIGNED = 'unassigned';

export interface JobValues extends TextValues {
  /** One on each line. */
  documents: string;
  /** A user's id or `UNASSIGNED`. Blank until one is chosen. */
  assignedUserId: string;
  /** Blank follows the main address's state. */
  jurisdiction: string;
  /** `YYYY-MM-DDTHH:mm`, or blank. */
  receivedAt: string;
  recipientKind: RecipientKind;
  isRush: boolean;
  /** The main one first. */
  addresses: AddressValues[];
}

/** The form for a new job of which some fields are known. */
export const prefilledJobValues = (fields: Partial<JobInput>): JobValues => ({
  ...mapTextFields((field) => fields[field] ?? ''),
  documents: fields.documents?.join('\n') ?? '',
  assignedUserId: fields.assignedUserId ?? '',
  jurisdiction: '',
  receivedAt: receivedValueOf(fields.receivedAt),
  recipientKind: fields.recipientKind ?? 'person',
  isRush: fields.isRush ?? false,
  addresses: [prefilledAddressValues(OPENED_MAIN, fields)],
});

export const jobValuesOf = (job: Job): JobValues => ({
  ...prefilledJobValues(job),
  assignedUserId: job.assignedUserId ?? UNASSIGNED,
  jurisdiction: job.jurisdictionSource === 'manual' ? job.jurisdiction : '',
  addresses: addressesOf(job).map(addressValuesOf),
});

/** What `read` finds for each address, under the names of the form's fields. */
const byAddressField = (
  { addresses }: JobValues,
  job: Job | undefined,
  read: (
    ...address: Parameters<typeof toAddressInput>
  ) => Partial<Record<keyof AddressValues, string>>
) =>
  Object.fromEntries(
    addresses.flatMap((address, index) =>
      Object.entries(read(address, storedAddressOf(address, job))).map(
        ([field, value]) => [`addresses.${index}.${field}`, value]
      )
    )
  );

export const splitFullAddresses = (
  values: JobValues,
  job?: Job,
  townsOf?: TownLookup
) =>
  byAddressField(values, job, (address, stored) =>
    splitFullAddress(address, stored, townsOf)
  );

export function toJobInput(values: JobValues, job?: Job): JobInput {
  const { assignedUserId, addresses } = values;
  const [main = prefilledAddressValues(OPENED_MAIN, {}), ...others] = addresses;
  const inputOf = (address: AddressValues) =>
    toAddressInput(address, storedAddressOf(address, job));
  return {
    ...mapTextFields((field) =>
      values[field] === job?.[field]
        ? values[field]
        : withoutInvisibles(values[field]).trim()
    ),
    ...inputOf(main),
    otherAddresses: others.map((address) => ({
      // The backend gives the former main address an id.
      ...(address.addressId !== OPENED_MAIN && { id: address.addressId }),
      ...inputOf(address),
    })),
    documents: parseLines(values.documents, job?.documents),
    assignedUserId: assignedUserId === UNASSIGNED ? null : assignedUserId,
    jurisdiction: values.jurisdiction,
    jurisdictionSource: values.jurisdiction ? 'manual' : 'address',
    receivedAt: receivedToSave(values.receivedAt, job?.receivedAt),
    recipientKind: values.recipientKind,
    isRush: values.isRush,
  };
}

/** Where the form shows an error about the list of addresses as a whole. */
export const ADDRESS_LIST = 'addresses.root';

/** The field of one address that shows the error for a name in the API. */
export function addressFieldFor(index: number, name: string) {
  const field = fieldForPath(name);
  const isShown = field === 'coordinates' || isAddressField(field);
  return `addresses.${index}.${isShown ? field : 'addressLine'}`;
}

/** The form field that shows the error for a path such as `otherAddresses[1].county`. */
export function jobFieldForPath(path: string) {
  const [, index, name = ''] =
    /^otherAddresses\[(\d+)]\.?(.*)/.exec(path) ?? [];
  if (index) return addressFieldFor(Number(index) + 1, name);
  if (path === 'otherAddresses') return ADDRESS_LIST;
  return isAddressField(path) ? addressFieldFor(0, path) : fieldForPath(path);
}

/** Errors that the schema cannot see, or would word badly. */
function inputErrors(values: JobValues, job?: Job) {
  const { dueDate, assignedUserId, addresses } = values;
  const receivedAt = receivedError(values.receivedAt, job?.receivedAt);
  const excess = addresses.length - 1 - LIMITS.otherAddresses;
  return {
    ...byAddressField(values, job, addressErrors),
    // Only someone else's additions can take the list past its limit.
    ...(excess > 0 && {
      [ADDRESS_LIST]: t('jobEditor.address.tooMany', {
        max: LIMITS.otherAddresses,
        count: excess,
      }),
    }),
    ...(assignedUserId === '' && { assignedUserId: t('jobEditor.noServer') }),
    // A date box reports February 30 as blank.
    ...(!jobInputSchema.pick(['dueDate']).isValidSync({ dueDate }) && {
      dueDate: t('office.job.notADay'),
    }),
    ...(receivedAt && { receivedAt }),
  };
}

/** Its context is the job that the form is over, if it is stored. */
export const jobResolver: Resolver<JobValues, Job | undefined> = (
  values,
  job,
  options
) =>
  resolverFor<JobValues>(
    jobInputSchema,
    () => toJobInput(values, job),
    () => inputErrors(values, job),
    jobFieldForPath
  )(values, job, options);
