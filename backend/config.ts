import { isIP } from 'node:net';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

export interface BucketConfig {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface Config {
  port: number;
  host: string;
  dataDir: string;
  /** Null means SQLite, in `dataDir`. */
  databaseUrl: string | null;
  /** Null means photos on disk, in `dataDir`. */
  s3: BucketConfig | null;
  tls: { certFile: string; keyFile: string } | null;
  /** The addresses or ranges of the proxies that stand in front. */
  trustProxy: string | false;
  webDir: string;
  logLevel: string;
}

type Environment = Record<string, string | undefined>;

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'];

export const sqliteFileIn = (dataDir: string) => join(dataDir, 'psf.sqlite');
export const photoFolderIn = (dataDir: string) => join(dataDir, 'photos');

const isAddressRange = (text: string) =>
  /^(loopback|linklocal|uniquelocal)$/.test(text) ||
  isIP(text.replace(/\/[\d.]+$/, '')) !== 0;

function readProxy(value: string | undefined): Config['trustProxy'] {
  if (!value || /^(false|no|off|0)$/i.test(value)) return false;
  // Trusting every hop would let a client name its own address.
  if (/^(true|yes|on|1)$/i.test(value)) return 'loopback,uniquelocal';
  if (value.split(/\s*,\s*/).every(isAddressRange)) return value;
  throw new Error(
    'TRUST_PROXY must be true, or IP addresses or CIDR ranges with commas between.'
  );
}

/** Reads the settings, and throws an error that names any wrong one. */
export function readConfig(env: Environment = process.env): Config {
  const optional = (name: string) => env[name]?.trim() || undefined;
  const anySet = (...names: string[]) => names.some(optional);
  const required = (name: string) => {
    const value = optional(name);
    if (!value) {
      throw new Error(`Set ${name} too, or no ${name.split('_')[0]}_ setting.`);
    }
    return value;
  };
  const url = (name: string, value: string, ...schemes: string[]) => {
    if (!schemes.some((scheme) => value.startsWith(scheme))) {
      throw new Error(`${name} must be a URL that starts with ${schemes[0]}`);
    }
    if (!URL.canParse(value)) {
      throw new Error(
        `${name} is not a valid URL. Check its host and port, and percent-encode any punctuation in a password.`
      );
    }
    return value;
  };

  const port = optional('PORT') ?? '4000';
  if (!/^\d+$/.test(port) || Number(port) > 65_535) {
    throw new Error('PORT must be a number from 0 to 65535.');
  }
  const logLevel = optional('LOG_LEVEL')?.toLowerCase() ?? 'info';
  if (!LOG_LEVELS.includes(logLevel)) {
    throw new Error(`LOG_LEVEL must be one of: ${LOG_LEVELS.join(', ')}.`);
  }
  // `fetch` would refuse such a URL with an error that quotes it.
  if (optional('S3_ENDPOINT')?.includes('@')) {
    throw new Error(
      'S3_ENDPOINT must hold no key. Give it in S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.'
    );
  }
  const databaseUrl = optional('DATABASE_URL');

  return {
    port: Number(port),
    host: optional('HOST') ?? '127.0.0.1',
    dataDir: resolve(optional('DATA_DIR') ?? 'data'),
    databaseUrl: databaseUrl
      ? url('DATABASE_URL', databaseUrl, 'postgres://', 'postgresql://')
      : null,
    s3: anySet('S3_ENDPOINT', 'S3_BUCKET')
      ? {
          endpoint: url(
            'S3_ENDPOINT',
            required('S3_ENDPOINT'),
            'https://',
            'http://'
          ),
          bucket: required('S3_BUCKET'),
          region: optional('S3_REGION') ?? 'us-east-1',
          accessKeyId: required('S3_ACCESS_KEY_ID'),
          secretAccessKey: required('S3_SECRET_ACCESS_KEY'),
        }
      : null,
    tls: anySet('TLS_CERT', 'TLS_KEY')
      ? { certFile: required('TLS_CERT'), keyFile: required('TLS_KEY') }
      : null,
    trustProxy: readProxy(optional('TRUST_PROXY')),
    webDir: resolve(
      optional('WEB_DIR') ?? fileURLToPath(new URL('web', import.meta.url))
    ),
    logLevel,
  };
}
