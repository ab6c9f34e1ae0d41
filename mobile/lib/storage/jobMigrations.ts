// Steps for the jobs inside other stored values: the caseload and the outbox.

export interface UnversionedJob {
  attemptCount: number;
}

/**
 * The backend started each job's version above its attempt count, so anything
 * that it sends later counts as newer. A version that it sent is kept.
 */
export const addJobVersion = (job: UnversionedJob) => ({
  version: job.attemptCount,
  ...job,
});

export interface OneAddressJob {
  state: string;
  attemptCount: number;
  /** A later backend sent these, and all of the fields below. */
  visits?: unknown[];
}

/**
 * The fields of 1.4.0, as the backend fills them for its own older jobs. The
 * visits cannot be worked out here, so they are marked as unknown.
 */
export const addAddressesAndVisits = (job: OneAddressJob) => ({
  court: '',
  plaintiff: '',
  defendant: '',
  clientReference: '',
  jurisdiction: job.state,
  receivedAt: null,
  recipientKind: 'person',
  isRush: false,
  hazard: '',
  addressKind: 'home',
  isRuledOut: false,
  otherAddresses: [],
  visits: [],
  isDiligent: null,
  mailingDueDate: null,
  hasAttempts: job.attemptCount > 0,
  isServiceSetAside: false,
  ...(!job.visits && job.attemptCount > 0 && { hasUnknownVisits: true }),
  ...job,
});
