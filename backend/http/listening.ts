import type { FastifyInstance } from 'fastify';
import { X509Certificate, createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { type Remedies, explain } from '../remedies';

const LISTENING: Remedies = [
  [
    /^EADDRINUSE/,
    'The port is in use, perhaps by another psf. Stop that program, or set another PORT.',
  ],
  [
    /^EACCES/,
    'Only root may use a port below 1024. Set a higher PORT behind a proxy, or give the service CAP_NET_BIND_SERVICE.',
  ],
  [
    /^(EADDRNOTAVAIL|EAFNOSUPPORT|EINVAL|ENOTFOUND|EAI_)/,
    'That is not an address of this machine. Set HOST to 127.0.0.1 behind a proxy, or to 0.0.0.0 for all of its addresses.',
  ],
];

const PEM_FILE: Remedies = [
  [
    /^(ENOENT|ENOTDIR|EISDIR|ENAMETOOLONG)/,
    'There is no such file. Give the full path of a PEM file.',
  ],
  [/^EACCES/, 'This user lacks permission. Let it read the file.'],
  [
    /^ERR_(OSSL|MISSING_PASSPHRASE)/,
    'The file holds something else. TLS_CERT needs a PEM certificate, and TLS_KEY its PEM key with no passphrase.',
  ],
];

function readPem<Parsed>(
  setting: string,
  path: string,
  parse: (text: string) => Parsed
) {
  try {
    const text = readFileSync(path, 'utf8');
    return { text, parsed: parse(text) };
  } catch (error) {
    throw explain(`Cannot read ${setting}`, error, PEM_FILE);
  }
}

export function readTlsFiles(files: { certFile: string; keyFile: string }) {
  const cert = readPem(
    'TLS_CERT',
    files.certFile,
    (text) => new X509Certificate(text)
  );
  const key = readPem('TLS_KEY', files.keyFile, createPrivateKey);
  // Node accepts a key of another type, and then fails every handshake.
  if (!cert.parsed.checkPrivateKey(key.parsed)) {
    throw new Error(
      "TLS_KEY is not the key of TLS_CERT. Give the pair that was issued together, with the site's certificate first in its file."
    );
  }
  return { cert: cert.text, key: key.text };
}

export async function listen(
  app: Pick<FastifyInstance, 'listen' | 'ready'>,
  { host, port }: { host: string; port: number }
) {
  await app.ready();
  try {
    await app.listen({ host, port });
  } catch (error) {
    throw explain(`Cannot listen on ${host}, port ${port}`, error, LISTENING);
  }
}
