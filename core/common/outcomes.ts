export const OUTCOMES = [
  'personal',
  'substitute',
  'posted',
  'nonservice',
] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const NON_SERVICE_REASONS = [
  'noAnswer',
  'vacant',
  'wrongAddress',
  'refused',
  'other',
] as const;
export type NonServiceReason = (typeof NON_SERVICE_REASONS)[number];

/** What a rule can let a server go without, given a written statement. */
export const EXCEPTION_KINDS = [
  'noGps',
  'unsafePhoto',
  'noDoorAccess',
] as const;
export type ExceptionKind = (typeof EXCEPTION_KINDS)[number];
