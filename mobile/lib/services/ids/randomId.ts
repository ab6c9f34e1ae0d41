import { randomUUID } from 'expo-crypto';

/** A lower-case version 4 UUID. */
export const randomId = (): string => randomUUID();
