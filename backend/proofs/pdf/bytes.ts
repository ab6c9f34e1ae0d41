// Bytes on their way between threads.

/** Node keeps small buffers together, and only one that is alone can be moved. */
export const unshared = (bytes: Uint8Array) =>
  bytes.buffer instanceof ArrayBuffer &&
  bytes.length === bytes.buffer.byteLength
    ? new Uint8Array(bytes.buffer)
    : new Uint8Array(bytes);

/** Every thread can read these, so they are not copied for each task. */
export function toShared(bytes: Uint8Array) {
  const shared = new Uint8Array(new SharedArrayBuffer(bytes.length));
  shared.set(bytes);
  return shared;
}

export const asBuffer = ({ buffer, byteOffset, length }: Uint8Array) =>
  Buffer.from(buffer, byteOffset, length);
