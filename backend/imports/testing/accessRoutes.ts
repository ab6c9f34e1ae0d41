import { randomUUID } from 'node:crypto';

const rows = [
  { number: 1, cells: ['Recipient', 'Address', 'Due date'] },
  {
    number: 2,
    cells: ['Ana', '901 Bagby St, Houston, TX 77002', '2099-01-05'],
  },
];

/** The import's rows of the table in `access.test.ts`. */
export const importAccessRoutes = (
  client,
  callers: string[]
): [string, string[], () => unknown][] => [
  ['POST /imports/sheets', callers, () => ({ body: { text: 'a,b' } })],
  ['POST /imports/preview', callers, () => ({ body: { rows } })],
  [
    'POST /imports',
    callers,
    () => ({ body: { id: randomUUID(), clientId: client.id, rows } }),
  ],
];
