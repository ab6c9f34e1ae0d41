export interface StoredFile {
  photoId: string;
  key: string;
  storedAt: number;
}

/** Where photos are kept: a folder or a bucket. */
export interface MediaStore {
  /** A local folder for photos on their way in or out. */
  temporaryFolder: string;
  /** Resolves only once the bytes would survive a power cut. */
  put(key: string, bytes: Buffer): Promise<void>;
  /** Writes that many bytes, which are no photo. Rejects as `put` would. */
  checkWrite(size: number): Promise<void>;
  /** Null if there is no such file. Throws if the store cannot say. */
  read(key: string): Promise<AsyncIterable<Uint8Array> | null>;
  /** Does nothing if there is no such file. */
  delete(key: string): Promise<void>;
  /** Every photo's file, a page at a time. */
  list(): AsyncIterable<StoredFile[]>;
}

/** The hash is part of the key, so no upload can replace another's bytes. */
export const photoKey = ({ id, sha256 }: { id: string; sha256: string }) =>
  `${id.slice(0, 2)}/${id}-${sha256.slice(0, 16)}.jpg`;

export const proofKey = ({ id, sha256 }: { id: string; sha256: string }) =>
  `${id.slice(0, 2)}/${id}-${sha256.slice(0, 16)}.pdf`;

/** Empty if the key is not a photo's. */
export const photoIdOf = (key: string) =>
  /^[\da-f]{2}\/([\da-f-]{36})-[\da-f]{16}\.jpg$/.exec(key)?.[1] ?? '';
