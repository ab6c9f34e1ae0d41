import { createHash } from 'node:crypto';
import { readFileSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

const NOT_SOURCE =
  /^(\..*|node_modules|android|ios|testing|.*\.test\.tsx?|.*\.tsbuildinfo)$/;

function sourceFiles(root, entry) {
  const location = path.join(root, entry);
  if (!statSync(location).isDirectory()) return [entry];
  return readdirSync(location)
    .filter((name) => !NOT_SOURCE.test(name))
    .sort()
    .flatMap((name) => sourceFiles(root, `${entry}/${name}`));
}

/** A hash of the names and contents of the source files under `entries`. */
export function fingerprint(root, entries) {
  const hash = createHash('sha256');
  for (const file of entries.flatMap((entry) => sourceFiles(root, entry))) {
    hash.update(`${file}\0`).update(readFileSync(path.join(root, file)));
  }
  return hash.digest('hex');
}
