import { t } from 'i18next';

import type { Job } from '@psf/core';

import { ADDRESS_LIST } from './jobForm';

const FIRST_FIELDS = [
  'caseNumber',
  'clientId',
  'recipientName',
  'documents',
] as const;

/** Those that can hold an error, in the order that they are shown. */
export const ADDRESS_FIELDS = [
  'addressLine',
  'city',
  'state',
  'postcode',
  'county',
  'acceptedPin',
  'coordinates',
  'timeZone',
] as const;

const ASSIGNMENT_FIELDS = [
  'assignedUserId',
  'dueDate',
  'hazard',
  'instructions',
] as const;

/** How a sentence names a job. */
export const jobName = ({ caseNumber, recipientName }: Job) =>
  caseNumber || t('jobEditor.jobFor', { recipientName });

/** The main address counts as the first. */
export const otherAddressTitle = (index: number) =>
  t('jobEditor.address.numbered', { number: index + 1 });

/** The names of the job form's fields, in the order that it shows them. */
export function jobFieldLabels(addressCount: number): Record<string, string> {
  const labels = t('jobs.label', { returnObjects: true });
  const named = (fields: readonly (keyof typeof labels)[], prefix = '') =>
    fields.map((field) => [prefix + field, labels[field]]);
  return {
    ...Object.fromEntries([
      ...named(FIRST_FIELDS),
      ...named(ADDRESS_FIELDS, 'addresses.0.'),
      ...Array.from({ length: addressCount - 1 }, (_, before) => [
        `addresses.${before + 1}`,
        otherAddressTitle(before + 1),
      ]),
      [ADDRESS_LIST, labels.otherAddresses],
      ...named(ASSIGNMENT_FIELDS),
    ]),
    // The case's details come last, with any field that is not listed above.
    ...labels,
  };
}
