import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** The name that the backend keeps a session under. */
export const hashToken = (token: string) =>
  bytesToHex(sha256(utf8ToBytes(token)));
