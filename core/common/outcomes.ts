export const OUTCOMES = [
  'personal',
  'substitute',
  'posted',
  'nonservice',
] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** What a rule can let a server go without, given a written statement. */
export const EXCEPTION_KINDS = [
  'noGps',
  'unsafePhoto',
  'noDoorAccess',
] as const;
export type ExceptionKind = (typeof EXCEPTION_KINDS)[number];
