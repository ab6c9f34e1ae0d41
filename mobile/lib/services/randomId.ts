import { getRandomValues, randomUUID } from 'expo-crypto';

/** A lower-case version 4 UUID. */
export const randomId = (): string => randomUUID();

// Not `getRandomBytes`, which turns to Math.random in a development build.
export const randomBytes = (count: number): Uint8Array =>
  getRandomValues(new Uint8Array(count));
