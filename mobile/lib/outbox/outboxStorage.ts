import { type Device, ownsStorage } from '@/lib/device';
import { type StorageNames, idsIn, namesFor } from '@/lib/storage/storageNames';

import { ownerOnly } from './ownerOnly';
import { decodeRecord, encodeRecord } from './recordFormat';
import {
  type OutboxRecord,
  type UnsentRecord,
  isSynced,
  isUnsent,
  photoIdsOf,
  recoveryCopyOf,
} from './records';
import { SentAttempts } from './sentAttempts';

/**
 * One user's records and files, and the order of writes that keeps them whole
 * through a kill at any point. Callers make one change at a time.
 */
export class OutboxStorage {
  readonly records = new Map<string, OutboxRecord>();
  readonly unreadableIds = new Set<string>();
  readonly names: StorageNames;
  readonly sent: SentAttempts;
  /** Another tab owns the outbox, and `records` is only a view of it. */
  isReadOnly: boolean;
  private readonly device: Device;
  /** Attempts whose recovery copy may not match their record. */
  private readonly uncheckedCopies = new Set<string>();
  /** Photos taken since launch, which an open form may yet name. */
  private readonly newPhotoIds = new Set<string>();

  constructor(device: Device, userId: string) {
    this.isReadOnly = !ownsStorage(device);
    this.device = ownerOnly(device, () => this.isReadOnly);
    this.names = namesFor(userId);
    this.sent = new SentAttempts(this.device, this.names);
  }

  /** Reads what the owner has stored, and mends nothing. */
  async view() {
    if (this.isReadOnly)
      await this.readRecords(await this.device.keyValue.keys());
  }

  /** Opens the outbox as its owner. A view may be out of date, so none of it is kept. */
  async open() {
    const wasReadOnly = this.isReadOnly;
    if (wasReadOnly) this.records.clear();
    this.isReadOnly = false;
    try {
      await this.load();
    } catch (error) {
      this.isReadOnly = wasReadOnly;
      throw error;
    }
  }

  /** Resolves to the text of each record, by id. */
  private async readRecords(keys: readonly string[]) {
    const ids = idsIn(keys, this.names.record);
    const read = await this.device.keyValue.getMany(ids.map(this.names.record));
    const texts = new Map(ids.map((id, at) => [id, read[at] ?? null]));
    this.records.clear();
    this.unreadableIds.clear();
    for (const [id, text] of texts) {
      // The owner has erased it since the keys were read.
      if (text === null && this.isReadOnly) continue;
      const record = decodeRecord(text);
      if (record?.id === id) this.records.set(id, record);
      else this.unreadableIds.add(id);
    }
    return texts;
  }

  private async load() {
    const { keyValue, files, crashLog } = this.device;
    const keys = await keyValue.keys();
    const copyIds = idsIn(await files.list(), this.names.copyFile);
    await this.sent.load(keys);
    const texts = await this.readRecords(keys);
    for (const id of copyIds) {
      if (this.records.has(id)) this.uncheckedCopies.add(id);
      else await this.restoreFromCopy(id, texts.get(id) ?? null);
    }
    if (this.unreadableIds.size > 0) {
      crashLog.reportError(new Error('An outbox record is unreadable'));
    }
  }

  private async restoreFromCopy(id: string, damagedText: string | null) {
    const { keyValue, files, crashLog } = this.device;
    this.unreadableIds.add(id);
    try {
      const copy = decodeRecord(await files.readText(this.names.copyFile(id)));
      if (!copy || !isUnsent(copy)) return;
      if (damagedText !== null) {
        await keyValue.set(this.names.damagedRecord(id), damagedText);
      }
      const record = recoveryCopyOf(copy);
      this.records.set(id, record);
      this.unreadableIds.delete(id);
      await this.put(record);
    } catch (error) {
      crashLog.reportError(error);
    }
  }

  async put(record: OutboxRecord) {
    const key = this.names.record(record.id);
    await this.device.keyValue.set(key, encodeRecord(record));
    this.records.set(record.id, record);
  }

  /** The recovery copy goes first: it is all that survives a wiped database. */
  async putWithCopy(record: UnsentRecord) {
    const name = this.names.copyFile(record.id);
    const copy = encodeRecord(recoveryCopyOf(record));
    await this.changeCopy(record.id, async () => {
      await this.device.files.writeText(name, copy);
      await this.put(record);
    });
  }

  /** The copy goes first, or a later launch would bring the attempt back. */
  async erase(id: string) {
    const photoIds = photoIdsOf(this.records.get(id));
    await this.changeCopy(id, async () => {
      await this.device.files.remove(this.names.copyFile(id));
      await this.device.keyValue.remove(this.names.record(id));
    });
    this.records.delete(id);
    await this.erasePhotos(photoIds);
  }

  /** Deletes the files of an attempt that is stored as synced. */
  async deleteFiles(id: string) {
    this.uncheckedCopies.add(id);
    await this.erasePhotos(photoIdsOf(this.records.get(id)));
  }

  addPhoto(photoId: string, temporaryUri: string) {
    this.newPhotoIds.add(photoId);
    return this.device.files.importPhoto(
      temporaryUri,
      this.names.photoFile(photoId)
    );
  }

  copyPhoto(fromId: string, toId: string) {
    const { photoFile } = this.names;
    this.newPhotoIds.add(toId);
    return this.device.files.copy(photoFile(fromId), photoFile(toId));
  }

  /**
   * Erases the photos that no draft or unsent attempt names. It never rejects: a
   * file that stays is removed by a later `cleanUp`.
   */
  async erasePhotos(photoIds: Iterable<string>) {
    const unneeded = new Set(photoIds);
    for (const id of unneeded) this.newPhotoIds.delete(id);
    if (unneeded.size + this.uncheckedCopies.size === 0) return;
    for (const record of this.records.values()) {
      if (isSynced(record)) continue;
      for (const id of photoIdsOf(record)) unneeded.delete(id);
    }
    try {
      // A stale copy could name one of these photos.
      await this.repairCopies();
      for (const id of unneeded) {
        await this.device.files.remove(this.names.photoFile(id));
      }
    } catch (error) {
      this.device.crashLog.reportError(error);
    }
  }

  /** Finishes whatever a kill or a failed write left half done. */
  async cleanUp() {
    const files = await this.device.files.list();
    const copyIds = new Set(idsIn(files, this.names.copyFile));
    for (const [id, record] of this.records) {
      if (copyIds.has(id) !== isUnsent(record)) this.uncheckedCopies.add(id);
    }
    // Any photo could belong to a record that cannot be read.
    const photoIds =
      this.unreadableIds.size > 0 ? [] : idsIn(files, this.names.photoFile);
    await this.erasePhotos(photoIds.filter((id) => !this.newPhotoIds.has(id)));
  }

  private async changeCopy(id: string, change: () => Promise<void>) {
    this.uncheckedCopies.add(id);
    try {
      await change();
      this.uncheckedCopies.delete(id);
    } catch (error) {
      await this.repairCopies().catch(this.device.crashLog.reportError);
      throw error;
    }
  }

  private async repairCopies() {
    const { files } = this.device;
    for (const id of this.uncheckedCopies) {
      const record = this.records.get(id);
      const name = this.names.copyFile(id);
      const copy = isUnsent(record) && encodeRecord(recoveryCopyOf(record));
      if (!copy) {
        await files.remove(name);
      } else if ((await files.readText(name)) !== copy) {
        await files.writeText(name, copy);
      }
      this.uncheckedCopies.delete(id);
    }
  }
}
