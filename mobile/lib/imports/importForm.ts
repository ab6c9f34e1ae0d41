// What an import's jobs share. These are a job's own fields, so its form holds them.
import { t } from 'i18next';

import { jobImportSchema } from '@psf/core';

import { resolverFor } from '@/lib/office/forms';
import {
  type JobValues,
  UNASSIGNED,
  prefilledJobValues,
} from '@/lib/office/jobForm';
import { parseLines } from '@/lib/office/parseText';
import { receivedError } from '@/lib/office/receivedTime';

export type SharedValues = Pick<
  JobValues,
  'clientId' | 'assignedUserId' | 'dueDate' | 'documents'
>;

const sharedSchema = jobImportSchema.pick(['clientId', 'dueDate', 'documents']);

export const newImportValues = () =>
  prefilledJobValues({ receivedAt: new Date().toISOString() });

const inputOf = (values: SharedValues) => ({
  clientId: values.clientId,
  dueDate: values.dueDate || null,
  documents: parseLines(values.documents),
});

const isValid = (field: keyof typeof sharedSchema.fields, input: object) =>
  sharedSchema.pick([field]).isValidSync(input);

/** What is unchosen or half typed is left out, so that the rest is previewed. */
export function sharedChoices(values: SharedValues) {
  const input = inputOf(values);
  const server = values.assignedUserId;
  return {
    clientId: input.clientId || undefined,
    assignedUserId: server === '' || server === UNASSIGNED ? null : server,
    dueDate: isValid('dueDate', input) ? input.dueDate : null,
    documents: isValid('documents', input) ? input.documents : [],
  };
}

export const importResolver = resolverFor<JobValues>(
  sharedSchema,
  inputOf,
  (values) => {
    const receivedAt = receivedError(values.receivedAt);
    return {
      ...(!isValid('dueDate', inputOf(values)) && {
        dueDate: t('office.job.notADay'),
      }),
      ...(receivedAt && { receivedAt }),
    };
  }
);
