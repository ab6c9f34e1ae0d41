import type { Job, JobStatus } from '@psf/core';

/** What the office can do to a job's status, and the status that each asks for. */
export const STATUS_OF_ACTION = {
  close: 'nonserved',
  cancel: 'cancelled',
  reopen: 'open',
  setAside: 'open',
  restore: 'served',
} as const satisfies Record<string, JobStatus>;

export type StatusAction = keyof typeof STATUS_OF_ACTION;

export interface StatusQuestion {
  action: StatusAction;
  /** The status when it was asked, which a refetch under the dialog must not change. */
  from: JobStatus;
}

export function statusActionsOf({
  status,
  isServiceSetAside,
}: Pick<Job, 'status' | 'isServiceSetAside'>): StatusAction[] {
  if (status === 'served') return ['setAside'];
  const actions: StatusAction[] =
    status === 'open' ? ['close', 'cancel'] : ['reopen'];
  return isServiceSetAside ? [...actions, 'restore'] : actions;
}
