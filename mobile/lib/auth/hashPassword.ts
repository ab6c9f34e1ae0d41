import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex } from '@noble/hashes/utils.js';

// About 0.8 s without a JIT, spent while the sign-in request is in the air.
const COST = { N: 2 ** 12, r: 8, p: 1, dkLen: 32, asyncTick: 30 };

export const hashPassword = async (password: string, salt: string) =>
  bytesToHex(await scryptAsync(password, salt, COST));
