// Bytes on their way between threads.

/** Node keeps small buffers together, and only one that is alone can be moved. */
export const unshared = (bytes: Uint8Array) =>
  bytes.buffer instanceof ArrayBuffer &&
  bytes.length === bytes.buffer.byteLength
    ? new Uint8Array(bytes.buffer)
    : new Uint8Array(bytes);

export const asBuffer = ({ buffer, byteOffset, length }: Uint8Array) =>
  Buffer.from(buffer, byteOffset, length);
