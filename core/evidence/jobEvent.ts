import { object, string } from 'yup';

import { id, instant } from '../common/primitives';
import type { JobAddress } from '../jobs/address';
import type { JobStatus } from '../jobs/job';
import type { Mailing } from '../jobs/mailing';
import type { Decision } from '../users/decision';
import type { Amendment } from './amendment';
import type { Attempt } from './attempt';
import type { AttemptAddress } from './basis';

type FieldValue = string | boolean | string[] | null;

/** An address changes as one value. Null stands for one added or removed. */
export type JobChange =
  | { field: 'address'; from: JobAddress; to: JobAddress }
  | { field: 'otherAddress'; from: JobAddress | null; to: JobAddress | null }
  | { field: EditedField; from: FieldValue; to: FieldValue };

export const EDITED_FIELDS = [
  'caseNumber',
  'recipientName',
  'recipientKind',
  'court',
  'plaintiff',
  'defendant',
  'jurisdiction',
  'documents',
  'clientName',
  'clientReference',
  'receivedAt',
  'dueDate',
  'isRush',
  'hazard',
  'instructions',
] as const;
export type EditedField = (typeof EDITED_FIELDS)[number];

/** Enough to name an attempt in a list, as it was first recorded. */
export interface AttemptBrief extends Pick<
  Attempt,
  'id' | 'outcome' | 'nonServiceReason' | 'attemptedAt' | 'userName'
> {
  address: AttemptAddress | null;
  /** As it stands now. */
  isVoid: boolean;
  isMovedAway: boolean;
}

export type Assignee = { id: string; name: string } | null;

export type JobEventContent =
  | { kind: 'created' }
  | { kind: 'edited'; changes: JobChange[] }
  | { kind: 'assigned'; from: Assignee; to: Assignee }
  | {
      kind: 'closed' | 'reopened';
      from: JobStatus;
      to: JobStatus;
      reason: string;
    }
  | { kind: 'mailed' | 'mailingVoided'; mailing: Mailing }
  | {
      /** `isOnPaper` if the event's user only recorded it. */
      kind: 'proofSigned';
      proof: {
        id: string;
        kind: 'service' | 'diligence';
        title: string;
        userId: string;
        userName: string;
      };
      isOnPaper: boolean;
    }
  | {
      kind: 'photoLost';
      photo: { id: string; sha256: string };
      attemptId: string;
      reason: string;
    }
  | { kind: 'attempted'; attempt: AttemptBrief }
  | { kind: 'amended'; attempt: AttemptBrief; amendment: Amendment };

/** One line of a job's timeline. `at` is when the backend learned of it. */
export type JobEvent = JobEventContent & Decision & { id: string };

/** Only what every kind has, since a later release may add kinds. */
export const jobEventSchema = object({
  id: id().required(),
  kind: string().required(),
  at: instant().required(),
});
