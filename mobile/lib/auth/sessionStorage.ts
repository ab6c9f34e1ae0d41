import { Mutex } from 'async-mutex';
import { number, object, string } from 'yup';

import { type User, userSchema } from '@psf/core';

import type { Device } from '@/lib/device';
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

/** Gives back what it was given when it does not apply to that. */
export type SessionEdit = (
  stored: StoredSession | null
) => StoredSession | null;

export type SessionListener = (
  before: StoredSession | null,
  after: StoredSession | null
) => void;

/** What is in each store. Undefined until it has been read or written. */
interface SessionTexts {
  profile?: string | null;
  secrets?: string | null;
}

function decode(texts: SessionTexts): StoredSession | null {
  const profile = profileFormat.decode(texts.profile ?? null);
  // The secure store can outlive a reinstall, so it counts for nothing alone.
  if (!profile) return null;
  const stored = secretsFormat.decode(texts.secrets ?? null);
  if (stored?.userId !== profile.user.id) return { ...profile, secrets: null };
  const { token, verifier, nextVerifier } = stored;
  return { ...profile, secrets: { token, verifier, nextVerifier } };
}

/**
 * Keeps the secrets in the secure store, and the user with the other records. In a
 * browser, each edit is made anew on what the other tabs have stored meanwhile.
 */
export class SessionStorage {
  current: StoredSession | null = null;
  onChangeElsewhere: SessionListener | null = null;
  private readonly mutex = new Mutex();
  private readonly device: Device;
  /** `current` without the edits that wait for their turn. */
  private settled: StoredSession | null = null;
  private readonly waitingEdits: SessionEdit[] = [];
  private texts: SessionTexts = {};
  /** True once `current` was read whole, or was edited. */
  private isKnown = false;

  constructor(device: Device) {
    this.device = device;
  }

  /** A phone reads nothing once the session is known, so it is safe to call again. */
  async load() {
    if (this.device.tabs) return this.exclusively(() => this.catchUp());
    if (!this.isKnown) await this.read();
    this.isKnown = true;
  }

  /** Takes effect at once, and rejects if it could not also be stored. */
  async edit(edit: SessionEdit) {
    const edited = edit(this.current);
    if (edited === this.current) return;
    this.current = edited;
    this.isKnown = true;
    this.waitingEdits.push(edit);
    await this.exclusively(async () => {
      const [reading] = await Promise.allSettled([this.catchUp()]);
      const before = this.settled;
      this.waitingEdits.shift();
      this.settled = edit(before);
      if (reading.status === 'rejected') throw reading.reason;
      if (this.settled && this.settled !== before)
        await this.write(this.settled);
    });
  }

  private exclusively(work: () => Promise<void>) {
    const { tabs } = this.device;
    return this.mutex.runExclusive(() =>
      tabs ? tabs.exclusively('session', work) : work()
    );
  }

  /** The user is shown even if the secure store then fails. */
  private async read() {
    const profile = await this.device.keyValue.get(SESSION_KEY);
    if (this.isKnown) return;
    this.adopt({ profile });
    if (!this.current) return;
    const secrets = await this.device.secrets.get(SESSION_KEY);
    if (!this.isKnown) this.adopt({ profile, secrets });
  }

  private async catchUp() {
    const { device, texts } = this;
    if (!device.tabs) return;
    const [profile, secrets] = await Promise.all([
      device.keyValue.get(SESSION_KEY),
      device.secrets.get(SESSION_KEY),
    ]);
    // So an edit that could not be stored holds until another tab writes.
    if (profile === texts.profile && secrets === texts.secrets) return;
    const before = this.current;
    this.adopt({ profile, secrets });
    this.onChangeElsewhere?.(before, this.current);
  }

  private adopt(texts: SessionTexts) {
    this.texts = texts;
    this.settled = decode(texts);
    this.current = this.waitingEdits.reduce(
      (session, edit) => edit(session),
      this.settled
    );
  }

  private async write({ secrets, ...profile }: StoredSession) {
    const { device, texts } = this;
    const secretsText =
      secrets && secretsFormat.encode({ ...secrets, userId: profile.user.id });
    const profileText = profileFormat.encode(profile);
    try {
      if (secretsText !== texts.secrets) {
        await (secretsText
          ? device.secrets.set(SESSION_KEY, secretsText)
          : device.secrets.remove(SESSION_KEY));
        texts.secrets = secretsText;
      }
      await device.keyValue.set(SESSION_KEY, profileText);
      texts.profile = profileText;
    } finally {
      device.tabs?.tell('session');
    }
  }
}
