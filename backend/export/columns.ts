// What a client is told of a job. Hazards, instructions, notes and flags stay in
// the office.
import type { JobStatus, NonServiceReason, Outcome } from '@psf/core';

import type { ReportedAttempt, ReportedJob } from './records';
import type { ColumnKind, TableColumn, TableRow } from './table';

const STATUSES: Record<JobStatus, string> = {
  open: 'Open',
  served: 'Served',
  nonserved: 'Non-served',
  cancelled: 'Cancelled',
};

const OUTCOMES: Record<Outcome, string> = {
  personal: 'Served personally',
  substitute: 'Substitute service',
  posted: 'Posted',
  nonservice: 'Not served',
};

const REASONS: Record<NonServiceReason, string> = {
  noAnswer: 'no answer',
  vacant: 'vacant',
  wrongAddress: 'wrong address',
  refused: 'refused',
  other: 'other reason',
};

function resultOf({ outcome, reason, isSetAside }: ReportedAttempt) {
  if (isSetAside) return `${OUTCOMES[outcome]} (set aside)`;
  return [OUTCOMES[outcome], ...(reason ? [REASONS[reason]] : [])].join(': ');
}

type ValueOf = (job: ReportedJob) => string | number | undefined;

const column = (
  heading: string,
  width: number,
  valueOf: ValueOf,
  kind: ColumnKind = 'text'
) => ({ heading, width, kind, valueOf });

const DEFINITIONS = [
  column('Case number', 20, (job) => job.caseNumber),
  column('Recipient', 26, (job) => job.recipientName),
  column('Status', 12, (job) => STATUSES[job.status]),
  column('Attempts', 11, (job) => job.attemptCount, 'number'),
  column('Last result', 27, ({ last }) => last && resultOf(last)),
  column('Last attempt', 21, ({ last }) => last?.time, 'time'),
  column('Last attempt zone', 19, ({ last }) => last?.zone),
  column('Last attempt address', 40, ({ last }) => last?.address),
  column('Served on', 14, ({ service }) => service?.time.slice(0, 10), 'day'),
  column('Person served', 24, ({ service }) => service?.personServed),
  column('Due date', 14, (job) => job.dueDate, 'day'),
  column('Rush', 8, (job) => (job.isRush ? 'Yes' : '')),
  column('Address', 30, (job) => job.addressLine),
  column('City', 16, (job) => job.city),
  column('State', 8, (job) => job.state),
  column('ZIP code', 12, (job) => job.postcode),
  column('Client', 26, (job) => job.clientName),
  column('Client reference', 18, (job) => job.clientReference),
  column('Court', 30, (job) => job.court),
  column('Plaintiff', 24, (job) => job.plaintiff),
  column('Defendant', 24, (job) => job.defendant),
  column('Assigned to', 20, (job) => job.serverName),
];

export const COLUMNS = DEFINITIONS.map(
  ({ valueOf, ...rest }): TableColumn => rest
);

export const rowOf = (job: ReportedJob): TableRow =>
  DEFINITIONS.map(({ valueOf }) => valueOf(job) ?? '');
