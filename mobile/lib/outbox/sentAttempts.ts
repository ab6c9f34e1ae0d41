import type { Device } from '@/lib/device';
import {
  SENT_PREFIX,
  type StorageNames,
  idsIn,
} from '@/lib/storage/storageNames';
import { StoredFormat } from '@/lib/storage/storedFormat';

import { decodeRecord, encodeRecord } from './recordFormat';
import { type UnsentRecord, isUnsent, recoveryCopyOf } from './records';

const KEPT_MS = 30 * 24 * 60 * 60_000;
const RESENT_SUFFIX = '.resent';

export interface SentAttempt {
  id: string;
  /** When the backend stored it, in epoch milliseconds. */
  receivedAt: number;
  /** It arrived more than once, so a backup from before that time may hold it. */
  isResent: boolean;
}

const checkedUpToFormat = new StoredFormat<number>({ migrations: [] });

function parseKey(key: string): SentAttempt {
  const [id = '', time = ''] = key.split('/').slice(-2);
  const isResent = time.endsWith(RESENT_SUFFIX);
  return { id, receivedAt: parseInt(time, 10), isResent };
}

/**
 * The text of one user's sent attempts, kept in case the office restores a
 * backup. No screen shows it. A key holds its attempt's id and time, so that no
 * text is read unless it must be sent again. Callers make one change at a time.
 */
export class SentAttempts {
  private readonly device: Device;
  private readonly names: StorageNames;
  private entries: readonly SentAttempt[] = [];
  /** A check found every attempt that was received by this time. */
  private checkedUpTo = 0;

  constructor(device: Device, names: StorageNames) {
    this.device = device;
    this.names = names;
  }

  async load(keys: readonly string[]) {
    const stored = await this.device.keyValue.get(this.names.sentCheckedUpTo);
    this.checkedUpTo = checkedUpToFormat.decode(stored) ?? 0;
    this.entries = idsIn(keys, this.names.sentAttempt).map(parseKey);
  }

  /** In the order that the backend received them. */
  list() {
    return [...this.entries].sort((a, b) => a.receivedAt - b.receivedAt);
  }

  /**
   * The newest checked attempt and all since. A restore loses the newest
   * attempts first, so a backend that holds these holds them all.
   */
  listToCheck() {
    return this.list().filter((it) => it.receivedAt >= this.checkedUpTo);
  }

  async setCheckedUpTo(time: number) {
    if (time === this.checkedUpTo) return;
    const text = checkedUpToFormat.encode(time);
    await this.device.keyValue.set(this.names.sentCheckedUpTo, text);
    this.checkedUpTo = time;
  }

  async add(record: UnsentRecord, receivedAt: number) {
    const { id } = record;
    const copies = this.entries.filter((it) => it.id === id);
    const isResent = record.upload.isResend || copies.length > 0;
    const entry = { id, receivedAt, isResent };
    const key = this.keyOf(entry);
    // Either case breaks the order that `listToCheck` relies on.
    if (isResent || receivedAt < this.checkedUpTo) await this.setCheckedUpTo(0);
    const upload = { ...recoveryCopyOf(record).upload, isResend: true };
    await this.device.keyValue.set(
      key,
      encodeRecord({ ...record, job: null, upload })
    );
    this.entries = this.entries.filter((it) => it.id !== id).concat(entry);
    for (const oldKey of copies.map((it) => this.keyOf(it))) {
      if (oldKey !== key) await this.device.keyValue.remove(oldKey);
    }
  }

  /** The record that sends it again. Null if its text is gone or damaged. */
  async read(entry: SentAttempt) {
    const text = await this.device.keyValue.get(this.keyOf(entry));
    const record = decodeRecord(text) ?? undefined;
    return isUnsent(record) ? record : null;
  }

  async remove(entry: SentAttempt) {
    await this.device.keyValue.remove(this.keyOf(entry));
    this.entries = this.entries.filter((it) => it !== entry);
  }

  /**
   * Erases every user's, since another may never sign in here again. Both clocks
   * must agree. It touches no key that `add` writes, so it needs no lock.
   */
  async eraseExpired(backendTime: number | null) {
    const { clock, keyValue } = this.device;
    const now = Math.min(clock.now(), backendTime ?? Infinity);
    const isExpired = ({ receivedAt }: SentAttempt) =>
      receivedAt < now - KEPT_MS;
    this.entries = this.entries.filter((it) => !isExpired(it));
    for (const key of await keyValue.keys()) {
      if (key.startsWith(SENT_PREFIX) && isExpired(parseKey(key))) {
        await keyValue.remove(key);
      }
    }
  }

  private keyOf({ id, receivedAt, isResent }: SentAttempt) {
    const suffix = isResent ? RESENT_SUFFIX : '';
    return this.names.sentAttempt(`${id}/${receivedAt}${suffix}`);
  }
}
