/** Every key and file name that the app stores. docs/sync.md describes them. */
export const SESSION_KEY = 'session';
export const SENT_PREFIX = 'sent/';
export const droppedTokenKey = (hash: string) => `droppedToken/${hash}`;
export const formerUserKey = (userId: string) => `formerUser/${userId}`;

export const namesFor = (userId: string) => ({
  settings: `settings/${userId}`,
  lastContact: `lastContact/${userId}`,
  caseload: `downloads/${userId}/caseload`,
  history: `downloads/${userId}/history`,
  plan: `downloads/${userId}/plan`,
  record: (id: string) => `outbox/${userId}/${id}`,
  sentAttempt: (idAndTime: string) => `${SENT_PREFIX}${userId}/${idAndTime}`,
  sentCheckedUpTo: `sentCheckedUpTo/${userId}`,
  damagedRecord: (id: string) => `damaged/${userId}/${id}`,
  photoFile: (id: string) => `${userId}_${id}.jpg`,
  copyFile: (id: string) => `${userId}_${id}.json`,
});

export type StorageNames = ReturnType<typeof namesFor>;

/** The ids in those of `names` that `nameOf` could have made. */
export function idsIn(
  names: readonly string[],
  nameOf: (id: string) => string
) {
  const [prefix = '', suffix = ''] = nameOf('*').split('*');
  return names
    .filter((name) => name.startsWith(prefix) && name.endsWith(suffix))
    .map((name) => name.slice(prefix.length, name.length - suffix.length));
}

/** The ids of the users who have a record, a sent attempt or a file among these. */
export const outboxOwnersIn = (
  keys: readonly string[],
  files: readonly string[]
) =>
  new Set([
    ...keys.flatMap(
      (key) => /^(?:outbox|sent)\/([^/]+)\//.exec(key)?.[1] ?? []
    ),
    ...files.flatMap((name) => /^([^_]+)_/.exec(name)?.[1] ?? []),
  ]);

/** The ids of the users whose jobs, history or plan are among these keys. */
export const downloadOwnersIn = (keys: readonly string[]) => [
  ...new Set(
    keys.flatMap((key) => /^downloads\/([^/]+)\//.exec(key)?.[1] ?? [])
  ),
];
