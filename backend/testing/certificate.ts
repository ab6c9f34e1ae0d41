import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const OPTIONS =
  'req -x509 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';

/** Writes a self-signed certificate for 127.0.0.1, and gives its settings. */
export function makeCertificate(folder: string, keyType = 'rsa') {
  const TLS_CERT = join(folder, `${keyType}.pem`);
  const TLS_KEY = join(folder, `${keyType}.key`);
  const files = ['-newkey', keyType, '-out', TLS_CERT, '-keyout', TLS_KEY];
  execFileSync('openssl', [...OPTIONS.split(' '), ...files], { stdio: 'pipe' });
  return { TLS_CERT, TLS_KEY };
}
