import { browserStore } from '@/lib/services/keyValue/browserStore';
import type { FileStore } from '@/lib/services/types';

import { photoHash } from './photoHash';

// Bytes, because Safari can lose the file behind a stored Blob.
const files = browserStore<Uint8Array<ArrayBuffer> | string>('psf-files');
const viewUris = new Map<string, string>();

async function readPhoto(name: string) {
  const bytes = await files.get(name);
  return bytes === null ? null : new Blob([bytes], { type: 'image/jpeg' });
}

export const fileStore: FileStore = {
  async importPhoto(temporaryUri, name) {
    const response = await fetch(temporaryUri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    await files.set(name, bytes);
    URL.revokeObjectURL(temporaryUri);
    return photoHash(bytes);
  },

  async copy(from, to) {
    const content = await files.get(from);
    if (content !== null) await files.set(to, content);
  },

  writeText: files.set,

  async readText(name) {
    const content = await files.get(name);
    return content instanceof Uint8Array
      ? new TextDecoder().decode(content)
      : content;
  },

  uploadPart: readPhoto,

  async viewUri(name) {
    const photo = await readPhoto(name);
    if (!photo) return null;
    const uri = viewUris.get(name) ?? URL.createObjectURL(photo);
    viewUris.set(name, uri);
    return uri;
  },

  async remove(name) {
    await files.remove(name);
    const uri = viewUris.get(name);
    if (uri) URL.revokeObjectURL(uri);
    viewUris.delete(name);
  },

  list: files.keys,
};
