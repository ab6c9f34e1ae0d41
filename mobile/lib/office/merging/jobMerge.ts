// A colleague can edit a job while its form is open, and an attempt can add an
// address or a hazard to it. A save erases neither.
import { t } from 'i18next';

import { type FieldEdit, type JobEvent, normalizedWords } from '@psf/core';

import { dayText, jurisdictionText } from '@/lib/jobs/jobText';
import { localTime } from '@/lib/utils/timeText';

import { type JobValues, UNASSIGNED } from '../jobForm';
import { addressSource, addressesPart } from './addresses';
import { linesPart } from './lists';
import { type FieldOf, formMerge, valuePart } from './merge';

const filledLines = (text: string) =>
  text.split('\n').filter((line) => line.trim() !== '');

/** A date that is still being typed is shown as it is. */
const ifDate = (typed: string, text: (date: string) => string) =>
  Number.isNaN(Date.parse(typed)) ? typed : text(typed);

/** `nameOf` names a client or a user by id. */
export function jobMerge(newId: () => string, nameOf: (id: string) => string) {
  const labels = t('jobs.label', { returnObjects: true });
  const shown = (
    field: FieldOf<JobValues> & keyof typeof labels,
    text: (values: JobValues) => string
  ) => valuePart<JobValues>([field], { label: labels[field], text });
  return formMerge<JobValues>(labels, [
    addressesPart(newId),
    linesPart('documents', { label: labels.documents }),
    linesPart('hazard', {
      label: labels.hazard,
      split: filledLines,
      keyOf: (line) => normalizedWords(line).join() || line.trim(),
    }),
    shown('clientId', ({ clientId }) => nameOf(clientId)),
    shown('assignedUserId', ({ assignedUserId: id }) =>
      id === UNASSIGNED ? t('jobs.unassigned') : nameOf(id)
    ),
    shown('jurisdiction', ({ jurisdiction }) =>
      jurisdiction
        ? jurisdictionText(jurisdiction)
        : t('jobEditor.jurisdiction.fromAddress')
    ),
    shown('recipientKind', (it) => t(`jobs.recipientKind.${it.recipientKind}`)),
    shown('dueDate', ({ dueDate }) => ifDate(dueDate, dayText)),
    shown('receivedAt', ({ receivedAt }) =>
      ifDate(receivedAt, (time) => localTime(time, 'datetime'))
    ),
  ]);
}

function fieldsChangedBy(event: JobEvent) {
  if (event.kind === 'assigned') return ['assignedUserId'];
  if (event.kind !== 'edited') return [];
  return event.changes.flatMap((change) => {
    if (change.field === 'address' || change.field === 'otherAddress') {
      return [change.from, change.to].flatMap((it) =>
        it ? addressSource(it) : []
      );
    }
    return change.field === 'clientName' ? 'clientId' : change.field;
  });
}

/** Who changed each of a job's fields, from its timeline. */
export const jobEditsIn = (events: JobEvent[]): FieldEdit[] =>
  events.flatMap((event) => {
    const { userId, userName, at } = event;
    return fieldsChangedBy(event).map((field) => ({
      field,
      userId,
      userName,
      at,
    }));
  });
