import { Mutex } from 'async-mutex';
import { number, object, string } from 'yup';

import { type User, userSchema } from '@psf/core';

import type { KeyValueStore, SecretStore } from '@/lib/services/types';
import { SESSION_KEY } from '@/lib/storage/storageNames';
import { StoredFormat } from '@/lib/storage/storedFormat';

import { REVOKE_REASONS, type RevokeReason } from './authState';

/** Checks a password without holding it. */
export interface Verifier {
  salt: string;
  hash: string;
}

export interface SessionSecrets {
  token: string;
  verifier: Verifier;
  /** Of a new password, while it is not known whether the backend took it. */
  nextVerifier: Verifier | null;
}

/** Who was last signed in. Without `secrets` they must sign in online. */
export interface StoredSession {
  user: User;
  secrets: SessionSecrets | null;
  /** Null once locked. */
  usedAt: number | null;
  /** Why there are no `secrets`, if that is known. */
  revokedFor: RevokeReason | null;
}

const verifierSchema = object({
  salt: string().required(),
  hash: string().required(),
});
const profileFormat = new StoredFormat<Omit<StoredSession, 'secrets'>>({
  migrations: [(profile: object) => ({ ...profile, revokedFor: null })],
  schema: object({
    user: userSchema.required(),
    usedAt: number().nullable().defined(),
    revokedFor: string().oneOf(REVOKE_REASONS).nullable().defined(),
  }),
});
const secretsFormat = new StoredFormat<SessionSecrets & { userId: string }>({
  migrations: [(secrets: object) => ({ ...secrets, nextVerifier: null })],
  schema: object({
    userId: string().required(),
    token: string().required(),
    verifier: verifierSchema.required(),
    nextVerifier: verifierSchema.nullable().defined(),
  }),
});

/** Keeps the secrets in the secure store, and the user with the other records. */
export class SessionStorage {
  private readonly mutex = new Mutex();
  private readonly keyValue: KeyValueStore;
  private readonly secretStore: SecretStore;
  private writtenSecrets: SessionSecrets | null | undefined;
  /** True once `current` was read whole, or was saved. */
  private isKnown = false;
  current: StoredSession | null = null;

  constructor(keyValue: KeyValueStore, secretStore: SecretStore) {
    this.keyValue = keyValue;
    this.secretStore = secretStore;
  }

  /** Reads nothing once the session is known, so it is safe to call again. */
  async load() {
    if (!this.isKnown) await this.read();
    this.isKnown = true;
  }

  private async read() {
    const { keyValue, secretStore } = this;
    const profile = profileFormat.decode(await keyValue.get(SESSION_KEY));
    // The secure store can outlive a reinstall, so it counts for nothing alone.
    if (!profile || this.isKnown) return;
    this.current = { ...profile, secrets: null };
    const stored = secretsFormat.decode(await secretStore.get(SESSION_KEY));
    if (stored?.userId !== profile.user.id || this.isKnown) return;
    const { token, verifier, nextVerifier } = stored;
    this.writtenSecrets = { token, verifier, nextVerifier };
    this.current = { ...profile, secrets: this.writtenSecrets };
  }

  /** Takes effect at once, and rejects if it could not also be stored. */
  save(session: StoredSession) {
    this.current = session;
    this.isKnown = true;
    const { keyValue, secretStore } = this;
    const { secrets, ...profile } = session;
    return this.mutex.runExclusive(async () => {
      if (secrets !== this.writtenSecrets) {
        await (secrets
          ? secretStore.set(
              SESSION_KEY,
              secretsFormat.encode({ ...secrets, userId: profile.user.id })
            )
          : secretStore.remove(SESSION_KEY));
        this.writtenSecrets = secrets;
      }
      await keyValue.set(SESSION_KEY, profileFormat.encode(profile));
    });
  }
}
