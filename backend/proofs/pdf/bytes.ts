// Bytes on their way between threads.
import { readSync } from 'node:fs';
import { MessageChannel, type MessagePort } from 'node:worker_threads';

/** A part of an open file. Threads share their open files. */
export interface StagedBytes {
  fd: number;
  offset: number;
  length: number;
}

export function readStaged({ fd, offset, length }: StagedBytes) {
  const bytes = Buffer.alloc(length);
  if (readSync(fd, bytes, 0, length, offset) < length) {
    throw new Error('The disk gave back only part of a file.');
  }
  return bytes;
}

let nowhere: MessagePort | undefined;

/**
 * Frees a buffer now, by sending it to a closed port. The garbage collector
 * would let a hundred megabytes of pixels and photos pile up first.
 */
export function release({ buffer, length }: Uint8Array) {
  if (!(buffer instanceof ArrayBuffer) || length !== buffer.byteLength) return;
  if (!nowhere) {
    nowhere = new MessageChannel().port1;
    nowhere.close();
  }
  nowhere.postMessage(null, [buffer]);
}

export const asBuffer = ({ buffer, byteOffset, length }: Uint8Array) =>
  Buffer.from(buffer, byteOffset, length);
