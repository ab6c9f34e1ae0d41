import { hash } from 'node:crypto';

export const sha256Of = (content: string | Buffer) => hash('sha256', content);
