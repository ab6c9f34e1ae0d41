import { Mutex } from 'async-mutex';
import { number, object, string } from 'yup';

import { type User, userSchema } from '@psf/core';

import type { KeyValueStore, SecretStore } from '@/lib/services/types';
import { SESSION_KEY } from '@/lib/storage/storageNames';
import { StoredFormat } from '@/lib/storage/storedFormat';

/** Checks a password without holding it. */
export interface Verifier {
  salt: string;
  hash: string;
}

export interface SessionSecrets {
  token: string;
  verifier: Verifier;
}

/** Who was last signed in. Without `secrets` they must sign in online. */
export interface StoredSession {
  user: User;
  secrets: SessionSecrets | null;
  /** Null once locked. */
  usedAt: number | null;
}

const profileFormat = new StoredFormat<Omit<StoredSession, 'secrets'>>({
  migrations: [],
  schema: object({
    user: userSchema.required(),
    usedAt: number().nullable().defined(),
  }),
});
const secretsFormat = new StoredFormat<SessionSecrets & { userId: string }>({
  migrations: [],
  schema: object({
    userId: string().required(),
    token: string().required(),
    verifier: object({
      salt: string().required(),
      hash: string().required(),
    }).required(),
  }),
});

/** Keeps the secrets in the secure store, and the user with the other records. */
export class SessionStorage {
  private readonly mutex = new Mutex();
  private readonly keyValue: KeyValueStore;
  private readonly secretStore: SecretStore;
  private writtenSecrets: SessionSecrets | null | undefined;
  current: StoredSession | null = null;

  constructor(keyValue: KeyValueStore, secretStore: SecretStore) {
    this.keyValue = keyValue;
    this.secretStore = secretStore;
  }

  async load() {
    const { keyValue, secretStore } = this;
    const profile = profileFormat.decode(await keyValue.get(SESSION_KEY));
    // The secure store can outlive a reinstall, so it counts for nothing alone.
    if (!profile) return;
    this.current = { ...profile, secrets: null };
    const stored = secretsFormat.decode(await secretStore.get(SESSION_KEY));
    if (stored?.userId !== profile.user.id) return;
    this.writtenSecrets = { token: stored.token, verifier: stored.verifier };
    this.current = { ...profile, secrets: this.writtenSecrets };
  }

  /** Takes effect at once, and rejects if it could not also be stored. */
  save(session: StoredSession) {
    this.current = session;
    const { keyValue, secretStore } = this;
    const { user, secrets, usedAt } = session;
    return this.mutex.runExclusive(async () => {
      if (secrets !== this.writtenSecrets) {
        await (secrets
          ? secretStore.set(
              SESSION_KEY,
              secretsFormat.encode({ ...secrets, userId: user.id })
            )
          : secretStore.remove(SESSION_KEY));
        this.writtenSecrets = secrets;
      }
      await keyValue.set(SESSION_KEY, profileFormat.encode({ user, usedAt }));
    });
  }
}
