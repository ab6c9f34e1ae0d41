import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/lib/services/types';

import { photoHash } from './photoHash';

// The library replaces a file by deleting it and then moving the new one in.
// So new text is written as PARTIAL, renamed to WHOLE, and only then moved
// over the old; if that last step is cut short, WHOLE stands in for the file.
const PARTIAL = '.partial';
const WHOLE = '.whole';

function folder() {
  const directory = new Directory(Paths.document, 'outbox');
  directory.create({ idempotent: true });
  return directory;
}

const fileNamed = (name: string) => new File(folder(), name);

const find = (name: string) =>
  [name, name + WHOLE].map(fileNamed).find((file) => file.exists);

export const fileStore: FileStore = {
  async importPhoto(temporaryUri, name) {
    await new File(temporaryUri).move(fileNamed(name));
    return photoHash(await fileNamed(name).bytes());
  },

  async copy(from, to) {
    await find(from)?.copy(fileNamed(to), { overwrite: true });
  },

  async writeText(name, text) {
    const current = find(name);
    if (current && current.name !== name) current.rename(name);

    fileNamed(name + PARTIAL).write(text);
    fileNamed(name + PARTIAL).moveSync(fileNamed(name + WHOLE), {
      overwrite: true,
    });
    fileNamed(name + WHOLE).moveSync(fileNamed(name), { overwrite: true });
  },

  readText: async (name) => find(name)?.text() ?? null,

  async uploadPart(name) {
    const file = find(name);
    return file ? { uri: file.uri, name, type: 'image/jpeg' } : null;
  },

  viewUri: async (name) => find(name)?.uri ?? null,

  async remove(name) {
    for (const file of [name + PARTIAL, name + WHOLE, name].map(fileNamed)) {
      if (file.exists) file.delete();
    }
  },

  async list() {
    const names = folder()
      .list()
      .map(({ name }) => name)
      .filter((name) => !name.endsWith(PARTIAL))
      .map((name) =>
        name.endsWith(WHOLE) ? name.slice(0, -WHOLE.length) : name
      );
    return [...new Set(names)];
  },
};
