import { randomUUID } from 'node:crypto';
import { type FileHandle, open, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';

/** Enough for a photo from the app, which then costs no extra write. */
const MEMORY_FOR_EACH = 2 * 2 ** 20;
const MEMORY_FOR_ALL = 16 * 2 ** 20;

let bytesInMemory = 0;

/** An open file needs no name, and without one it cannot outlive a crash. */
export async function openUnnamedFile(folder: string) {
  const path = join(folder, randomUUID());
  const file = await open(path, 'wx+', 0o600);
  await rm(path);
  return file;
}

/**
 * Holds a photo while it crosses the network, which can take minutes. It starts
 * in memory, and goes on in a temporary file once its share is used up.
 */
export class Spool {
  size = 0;
  private readonly folder: string;
  private readonly head: Uint8Array[] = [];
  private headSize = 0;
  private tail?: FileHandle;

  constructor(folder: string) {
    this.folder = folder;
  }

  async append(chunk: Uint8Array) {
    this.size += chunk.length;
    const fitsInMemory =
      this.size <= MEMORY_FOR_EACH &&
      bytesInMemory + chunk.length <= MEMORY_FOR_ALL;
    if (fitsInMemory && !this.tail) {
      this.head.push(chunk);
      this.headSize += chunk.length;
      bytesInMemory += chunk.length;
      return;
    }
    this.tail ??= await openUnnamedFile(this.folder);
    await this.tail.appendFile(chunk);
  }

  async toBuffer() {
    const { head, headSize, tail, size } = this;
    const start = Buffer.concat(head);
    if (!tail) return start;
    const bytes = Buffer.allocUnsafe(size);
    start.copy(bytes);
    const { bytesRead } = await tail.read(bytes, headSize, size - headSize, 0);
    if (headSize + bytesRead < size) {
      throw new Error('The disk gave back only part of a photo.');
    }
    return bytes;
  }

  toStream() {
    const { head, tail } = this;
    async function* chunks() {
      yield* head;
      if (tail) yield* tail.createReadStream({ start: 0, autoClose: false });
    }
    return Readable.from(chunks(), { objectMode: false });
  }

  async close() {
    bytesInMemory -= this.headSize;
    this.headSize = 0;
    this.head.length = 0;
    await this.tail?.close();
  }
}
