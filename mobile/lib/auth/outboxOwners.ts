import { boolean, object, string } from 'yup';

import type { User } from '@psf/core';

import { type Device, ownsStorage } from '@/lib/device';
import type { UserStore } from '@/lib/session/userStore';
import { formerUserKey, outboxOwnersIn } from '@/lib/storage/storageNames';
import { StoredFormat } from '@/lib/storage/storedFormat';
import { StoredMap } from '@/lib/storage/storedMap';

import type { WaitingUser } from './authState';

/** Someone who left records on this phone before another user signed in. */
export interface FormerUser extends Pick<User, 'name' | 'email'> {
  /** The account that has their email, now that the backend has lost theirs. */
  offeredTo: string | null;
  /** The offer was accepted, so a move that was cut short is to be finished. */
  isAccepted: boolean;
}

const format = new StoredFormat<FormerUser>({
  migrations: [],
  schema: object({
    name: string().required(),
    email: string().required(),
    offeredTo: string().nullable().defined(),
    isAccepted: boolean().required(),
  }),
});

/** Knows whose records this phone holds. Nothing rejects. */
export class OutboxOwners {
  readonly formerUsers: StoredMap<FormerUser>;
  private readonly device: Device;
  private readonly userStoreOf: (userId: string) => UserStore;
  private idsAtLaunch = new Set<string>();
  private loading: Promise<void> | undefined;

  constructor(device: Device, userStoreOf: (userId: string) => UserStore) {
    this.device = device;
    this.userStoreOf = userStoreOf;
    this.formerUsers = new StoredMap(device.keyValue, formerUserKey, format);
  }

  load() {
    this.loading ??= this.read().catch((error) => {
      this.device.crashLog.reportError(error);
      this.loading = undefined;
    });
    return this.loading;
  }

  /** To be called before another user takes their place as the last one. */
  async keepName({ id, name, email }: User) {
    await this.load();
    await this.formerUsers
      .set(id, { name, email, offeredTo: null, isAccepted: false })
      .catch(this.device.crashLog.reportError);
  }

  /** Everyone who may have records here, the last user first. */
  ids(lastUser: User | null) {
    const lastId = lastUser ? [lastUser.id] : [];
    const formerIds = this.formerUsers.values.keys();
    return [...new Set([...lastId, ...formerIds, ...this.idsAtLaunch])];
  }

  /** Everyone with unsent attempts, the last user first. */
  waiting(lastUser: User | null): WaitingUser[] {
    const names = this.formerUsers.values;
    return this.ids(lastUser)
      .map((id) => ({
        id,
        email: (id === lastUser?.id ? lastUser : names.get(id))?.email ?? null,
        count: this.userStoreOf(id).unsentCount(),
      }))
      .filter(({ count }) => count > 0);
  }

  private async read() {
    const { keyValue, files } = this.device;
    await this.formerUsers.load();
    const ids = outboxOwnersIn(await keyValue.keys(), await files.list());
    this.idsAtLaunch = ids;
    for (const id of ids) await this.userStoreOf(id).tryLoad();
    if (!ownsStorage(this.device)) return;
    for (const id of this.formerUsers.values.keys()) {
      if (!ids.has(id)) await this.formerUsers.remove(id);
    }
  }
}
