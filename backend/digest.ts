import { createHash } from 'node:crypto';

export function sha256Of(content: string | Buffer | Buffer[]) {
  const hash = createHash('sha256');
  for (const piece of [content].flat()) hash.update(piece);
  return hash.digest('hex');
}
