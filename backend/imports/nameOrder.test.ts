import { expect, it } from 'vitest';

import { keysOf } from './duplicates';
import {
  DUE,
  HEADINGS,
  HOUSTON,
  startImportOffice,
  statesOf,
} from './testing/importOffice';

const { newClient, addJob, edit } = await startImportOffice();

const sheet = (...names: string[]) => [
  HEADINGS,
  ...names.map((name) => ['CV-1', name, HOUSTON, DUE]),
];

const PAIRS = [
  ['Ruiz, Ana', 'Ana Ruiz'],
  ['DE LA ROSA, JOSE M.', 'José M De La Rosa'],
  ['Ruiz, Bo, Jr.', 'Bo Ruiz Jr'],
  ['Ruiz Jr., Bo', 'Bo Ruiz, Jr.'],
  ['Ruiz, Ana', 'Ruiz Ana'],
];

it.each(PAIRS.flatMap((pair) => [pair, pair.toReversed()]))(
  'knows %s again as %s',
  async (first, second) => {
    const [typed, imported] = [await newClient(), await newClient()];
    expect(statesOf(await typed.preview(sheet(first, second)))).toEqual([
      'ready',
      'duplicate',
    ]);
    await addJob({
      ...{ clientId: typed.clientId, caseNumber: 'CV-1' },
      recipientName: first,
    });
    await imported.confirm(sheet(first));
    await edit((await imported.jobs())[0], { recipientName: 'Renamed' });
    for (const { preview } of [typed, imported]) {
      expect(statesOf(await preview(sheet(second)))).toEqual(['duplicate']);
    }
  }
);

it('takes a son, or a name turned around with no comma, for another person', async () => {
  const client = await newClient();
  await client.confirm(sheet('James Thomas'));
  const { rows } = await client.preview(
    sheet('Thomas, James Jr.', 'Thomas James')
  );
  expect(rows).toMatchObject([
    { state: 'ready', notices: [] },
    {
      state: 'ready',
      notices: [{ message: expect.stringContaining('already has a job') }],
    },
  ]);
});

it('still makes the hashes that 1.6.0 stored', () => {
  const job = {
    ...{ recipientName: 'Ruiz, Ana', caseNumber: 'CV-1', postcode: '77002' },
    ...{ addressLine: '901 Bagby St', documents: ['Citation'] },
  };
  const cells = { asSent: (field: string) => job[field] ?? [] };
  const { rowKey, jobKeys } = keysOf('client', { cells, job });
  expect([rowKey, jobKeys[0]]).toEqual([
    '2ee7be3f78c2e205fb9d78b12d1cde61',
    'b519d3f2aaf813847ec986821e937648',
  ]);
});
