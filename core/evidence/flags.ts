import { EXCEPTION_KINDS } from '../common/outcomes';

/** The flags that a phone may send with an attempt. */
export const PHONE_FLAGS = [
  'lowAccuracy',
  'staleFix',
  'tooFar',
  'approximatePin',
  'mockLocation',
  'timeEdited',
  'noServiceDay',
  'underAge',
  'diligenceShort',
  'answeredNo',
  'nameDiffers',
  'photoMissing',
  'photoElsewhere',
  'clockSkew',
  ...EXCEPTION_KINDS,
] as const;
export type PhoneFlag = (typeof PHONE_FLAGS)[number];

const FLAGS = [
  ...PHONE_FLAGS,
  'jobClosed',
  'jobChanged',
  'sentAfterRestore',
] as const;
export type Flag = (typeof FLAGS)[number];

/** False for a flag that a later release added. */
export const isKnownFlag = (flag: string): flag is Flag =>
  FLAGS.some((known) => known === flag);
