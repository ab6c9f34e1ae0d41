import { hash, verify } from '@node-rs/argon2';
import { randomBytes } from 'node:crypto';

// Keyboards differ in how they encode an accented letter.
const normalized = (password: string) => password.normalize('NFKC');

/** Argon2id, at the library's 19 MiB and two passes. */
export const hashPassword = (password: string) => hash(normalized(password));

export const passwordMatches = (passwordHash: string, password: string) =>
  verify(passwordHash, normalized(password));

export const randomPassword = () => randomBytes(12).toString('base64url');
