const FORMATS = {
  photo: { extension: 'jpg', contentType: 'image/jpeg' },
  proof: { extension: 'pdf', contentType: 'application/pdf' },
};
export type FileKind = keyof typeof FORMATS;

/** A photo, or the PDF of a signed proof, as its row names it. */
export interface MediaFile {
  kind: FileKind;
  id: string;
  sha256: string;
}

export interface StoredFile extends Pick<MediaFile, 'kind' | 'id'> {
  key: string;
  storedAt: number;
}

/** Where photos and signed proofs are kept: a folder or a bucket. */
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
  /** Every photo and proof, a page at a time. */
  list(): AsyncIterable<StoredFile[]>;
  /** Deletes what a crash left of a `put`. */
  deletePartialFiles(): Promise<void>;
}

/** The hash is part of the key, so no upload can replace another's bytes. */
export const keyOf = ({ kind, id, sha256 }: MediaFile) =>
  `${id.slice(0, 2)}/${id}-${sha256.slice(0, 16)}.${FORMATS[kind].extension}`;

export const photoKey = ({ id, sha256 }: Omit<MediaFile, 'kind'>) =>
  keyOf({ kind: 'photo', id, sha256 });

export const proofKey = ({ id, sha256 }: Omit<MediaFile, 'kind'>) =>
  keyOf({ kind: 'proof', id, sha256 });

/** Null if the key is neither a photo's nor a proof's. */
export function parseKey(key: string) {
  const [, id, extension] =
    /^[\da-f]{2}\/([\da-f-]{36})-[\da-f]{16}\.(\w+)$/.exec(key) ?? [];
  const kind = (Object.keys(FORMATS) as FileKind[]).find(
    (it) => FORMATS[it].extension === extension
  );
  return id && kind ? { kind, id } : null;
}

export function contentTypeOf(key: string) {
  const file = parseKey(key);
  return file ? FORMATS[file.kind].contentType : 'application/octet-stream';
}
