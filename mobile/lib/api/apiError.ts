import type { Problem } from '@psf/core';

/**
 * - `unavailable`: no answer, a timeout, 5xx, 408, 429, or a reply that is not
 *   our JSON. The backend may still have acted on the request.
 * - `unauthorized`: the API's own 401.
 * - `refused`: any other 4xx from the API.
 */
export type FailureKind = 'unavailable' | 'unauthorized' | 'refused';

export class ApiError extends Error {
  readonly kind: FailureKind;
  readonly status: number | null;
  readonly problem: Problem | null;

  constructor(
    kind: FailureKind,
    status: number | null = null,
    problem: Problem | null = null
  ) {
    super(problem?.message ?? kind);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.problem = problem;
  }
}

/** The backend could not be reached, and is known not to have acted. */
export class NotDeliveredError extends ApiError {
  constructor() {
    super('unavailable');
  }
}

/** The call failed, but the backend may have done what it asked. */
export const isUnconfirmed = (error: unknown) =>
  error instanceof ApiError &&
  !(error instanceof NotDeliveredError) &&
  error.kind === 'unavailable' &&
  error.status !== 429;
