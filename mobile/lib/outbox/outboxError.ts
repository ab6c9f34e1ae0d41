/**
 * - `locked`: the backend may hold the attempt.
 * - `gone`: it was deleted or discarded.
 * - `invalid`, `tooLarge`: the backend, or the phone's storage, would refuse it.
 * - `draftExists`: the job already has another draft.
 */
export type OutboxErrorReason =
  'locked' | 'gone' | 'invalid' | 'tooLarge' | 'draftExists';

export class OutboxError extends Error {
  readonly reason: OutboxErrorReason;

  constructor(reason: OutboxErrorReason, detail: string = reason) {
    super(detail);
    this.name = 'OutboxError';
    this.reason = reason;
  }
}
