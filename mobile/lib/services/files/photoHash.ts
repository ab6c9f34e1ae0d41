import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { bytesToHex } from '@noble/hashes/utils.js';

/** SHA-256 in lower-case hex, computed by the platform. */
export const photoHash = async (bytes: Uint8Array<ArrayBuffer>) =>
  bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)));
