import { type JobStatus, type User, fold } from '@psf/core';

/**
 * All that the office filters and sorts by, for each job that is not deleted.
 * Every upload changes `attemptCount`, which therefore has no index.
 */
export interface JobListTable {
  seq: number;
  attemptCount: number;
  status: JobStatus;
  dueDate: string;
  /** When the due date ends at the main address. */
  overdueAt: number;
  /** Whether `awaitedProofs` has one that can be signed. */
  awaitsProof: 0 | 1;
  mailingDueDate: string | null;
  assignedUserId: string | null;
  clientId: string;
  // These four are sort keys. A change to how they are made needs a migration
  // that empties this table. The backend then fills it again when it starts.
  caseOrder: string;
  recipientOrder: string;
  clientOrder: string;
  serverOrder: string;
}

/** Texts that agree for this long are a tie. */
const SORTED_LETTERS = 60;

const byValue = (digits: string) => {
  const number = digits.replace(/^0+/, '');
  return `${String(number.length).padStart(2, '0')}${number}`;
};

/**
 * A text that sorts by its bytes, and so alike in both databases. Case, accents
 * and punctuation make no difference, and 9 comes before 10.
 */
export function sortKeyOf(text: string) {
  const start = [...fold(text)].slice(0, SORTED_LETTERS).join('');
  return (start.match(/\d+|[^\d ]+/g) ?? [])
    .map((part) => (/\d/.test(part) ? byValue(part) : part))
    .join(' ');
}

/** The id keeps apart the jobs of two clients, or two servers, of one name. */
export const groupKeyOf = ({ id, name }: Pick<User, 'id' | 'name'>) =>
  `${sortKeyOf(name)}\t${id.slice(-6)}`;
