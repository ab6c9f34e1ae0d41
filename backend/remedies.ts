/** What to tell the operator when an error's code or message fits the pattern. */
export type Remedies = [pattern: RegExp, advice: string][];

/** The errors of a host that cannot be found or does not answer. */
export const UNREACHABLE =
  /^(ECONNREFUSED|ECONNRESET|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|UND_ERR_)|timeout|Connection terminated/;

/** The ways in which another host's certificate fails. */
export const certificateRemedies = (howToGiveCa: string): Remedies => [
  [
    /^ERR_TLS_CERT_ALTNAME_INVALID/,
    'Its certificate is for another host. Use the host name that is on the certificate.',
  ],
  [
    /^CERT_(HAS_EXPIRED|NOT_YET_VALID)/,
    "Its certificate is out of date. Renew it, or correct this machine's clock.",
  ],
  [
    /^(\w*SELF_SIGNED|UNABLE_TO_(VERIFY|GET_ISSUER)|CERT_)/,
    `Its certificate is not trusted. ${howToGiveCa}`,
  ],
];

export const FILE_REMEDIES: Remedies = [
  [
    /^(EACCES|EPERM|SQLITE_(CANTOPEN|READONLY))/,
    'This user lacks permission. Run psf as the owner of the folder and its files, or give them to this user with chown -R.',
  ],
  [
    /^EROFS/,
    "The disk is read-only. Choose another folder, or under systemd add this one to the unit's ReadWritePaths.",
  ],
  [
    /^(ENOSPC|EDQUOT|SQLITE_FULL)/,
    'The disk is full. Free some space, and try again.',
  ],
  [
    /^(ENOTDIR|EEXIST.*mkdir)/,
    'Part of that path is a file, and must be a folder. Move the file, or choose another folder.',
  ],
];

/** `fetch` gives the real error as the cause of one that says nothing. */
function rootOf(error: unknown): NodeJS.ErrnoException {
  if (!(error instanceof Error)) return new Error(String(error));
  return error.cause ? rootOf(error.cause) : error;
}

export function fits(pattern: RegExp, error: unknown) {
  const { code, message } = rootOf(error);
  return pattern.test(code ? `${code} ${message}` : message);
}

/**
 * An error that says what failed, why, and what to do. The message of a known
 * error is left out, because it can quote a secret from a mistyped setting.
 */
export function explain(failure: string, error: unknown, remedies: Remedies) {
  const { code, message } = rootOf(error);
  const advice = remedies.find(([pattern]) => fits(pattern, error))?.[1];
  const label = typeof code === 'string' ? ` (${code})` : '';
  return new Error(`${failure}${label}. ${advice ?? message}`);
}
