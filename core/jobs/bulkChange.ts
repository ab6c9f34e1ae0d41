import { type InferType, array, boolean, number, object, string } from 'yup';

import { LIMITS } from '../common/limits';
import { calendarDay, id } from '../common/primitives';
import { JOB_STATUSES, statusChangeSchema } from './job';

const CHANGED_FIELDS = [
  'assignedUserId',
  'dueDate',
  'isRush',
  'status',
] as const;

/** Its `from` and `reason` are those of one job's change of status. */
const changeSchema = statusChangeSchema
  .shape({
    status: string().oneOf(JOB_STATUSES),
    assignedUserId: id().nullable(),
    dueDate: calendarDay(),
    isRush: boolean(),
  })
  .test(
    'filled',
    `Give at least one of: ${CHANGED_FIELDS.join(', ')}`,
    (change) => CHANGED_FIELDS.some((name) => change?.[name] !== undefined)
  );

export const bulkChangeSchema = object({
  ids: array(id().required())
    .min(1)
    .max(LIMITS.jobsPerBulkChange, 'Change at most ${max} jobs at once')
    .required(),
  change: changeSchema.required(),
});
export type BulkChange = InferType<typeof bulkChangeSchema>;

export const bulkResultSchema = object({
  changed: number().integer().min(0).required(),
  /** Those that already were as asked, as all are in a repeat. */
  unchanged: number().integer().min(0).required(),
});
export type BulkResult = InferType<typeof bulkResultSchema>;
