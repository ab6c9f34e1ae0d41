// Bytes on their way between threads.
import { MessageChannel, type MessagePort } from 'node:worker_threads';

/** Node keeps small buffers together, and only one that is alone can be moved. */
export const unshared = (bytes: Uint8Array) =>
  bytes.buffer instanceof ArrayBuffer &&
  bytes.length === bytes.buffer.byteLength
    ? new Uint8Array(bytes.buffer)
    : new Uint8Array(bytes);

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
