export const OUTCOMES = [
  'personal',
  'substitute',
  'posted',
  'nonservice',
] as const;
export type Outcome = (typeof OUTCOMES)[number];
