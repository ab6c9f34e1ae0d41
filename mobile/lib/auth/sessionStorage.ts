import { Mutex } from 'async-mutex';
import { number, object, string } from 'yup';

import { type User, userSchema } from '@psf/core';

import type { KeyValueStore, SecretStore } from '@/lib/services/types';
import { SESSION_KEY } from '@/lib/storage/storageNames';
import { decodeStored, encodeStored } from '@/lib/storage/versionedJson';

export interface Verifier {
  salt: string;
  hash: string;
}

export interface Keys {
  token: string;
  verifier: Verifier;
}

/** Who was last signed in. Without `keys` they must sign in online. */
export interface CachedSession {
  user: User;
  keys: Keys | null;
  /** Null once locked. */
  usedAt: number | null;
}

const profileOutline = object({
  user: userSchema.required(),
  usedAt: number().nullable().defined(),
});
const secretOutline = object({
  userId: string().required(),
  token: string().required(),
  verifier: object({
    salt: string().required(),
    hash: string().required(),
  }).required(),
});

/** Keeps the keys in the secure store, and the user beside the other records. */
export class SessionStorage {
  private readonly writing = new Mutex();
  private readonly keyValue: KeyValueStore;
  private readonly secrets: SecretStore;
  private writtenKeys: Keys | null | undefined;
  cached: CachedSession | null = null;

  constructor(keyValue: KeyValueStore, secrets: SecretStore) {
    this.keyValue = keyValue;
    this.secrets = secrets;
  }

  async load() {
    const profile = decodeStored<Omit<CachedSession, 'keys'>>(
      await this.keyValue.get(SESSION_KEY),
      profileOutline
    );
    // The secure store can outlive a reinstall, so it counts for nothing alone.
    if (!profile) return;
    this.cached = { ...profile, keys: null };
    const secret = decodeStored<Keys & { userId: string }>(
      await this.secrets.get(SESSION_KEY),
      secretOutline
    );
    if (secret?.userId !== profile.user.id) return;
    this.writtenKeys = { token: secret.token, verifier: secret.verifier };
    this.cached = { ...profile, keys: this.writtenKeys };
  }

  /** Takes effect at once, and rejects if it could not also be stored. */
  keep(session: CachedSession) {
    this.cached = session;
    const { user, keys, usedAt } = session;
    return this.writing.runExclusive(async () => {
      if (keys !== this.writtenKeys) {
        await (keys
          ? this.secrets.set(
              SESSION_KEY,
              encodeStored({ ...keys, userId: user.id })
            )
          : this.secrets.remove(SESSION_KEY));
        this.writtenKeys = keys;
      }
      await this.keyValue.set(SESSION_KEY, encodeStored({ user, usedAt }));
    });
  }
}
