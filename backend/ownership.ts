import { lchown, mkdir, stat } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

/**
 * Gives what root has just created to the owner of its folder, or of `model`.
 * Our files are private, so the service could not read one of root's.
 */
export async function inheritOwner(path: string, model = dirname(path)) {
  if (process.geteuid?.() !== 0) return;
  const { uid, gid } = await stat(model);
  // A file system that sets owners itself refuses to change them.
  if (uid !== 0 && (await stat(path)).uid === 0) await lchown(path, uid, gid);
}

/**
 * Makes a folder, and any above it, that only its owner can read. With `onlyUid`,
 * root gives them to no other user than that one.
 */
export async function makePrivateFolder(path: string, onlyUid?: number) {
  const first = await mkdir(resolve(path), { recursive: true, mode: 0o700 });
  if (!first) return;
  const { uid } = await stat(dirname(first));
  if (uid !== (onlyUid ?? uid)) return;
  for (let made = resolve(path); made.startsWith(first); made = dirname(made)) {
    await inheritOwner(made, dirname(first));
  }
}
