import { createHash, hash } from 'node:crypto';

export function sha256Of(content: string | Buffer | Buffer[]) {
  if (!Array.isArray(content)) return hash('sha256', content);
  const sum = createHash('sha256');
  for (const chunk of content) sum.update(chunk);
  return sum.digest('hex');
}
