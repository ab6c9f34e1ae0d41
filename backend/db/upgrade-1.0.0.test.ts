import { expect, it } from 'vitest';

import {
  jobs,
  record,
  startOnFirstRelease,
  submitted,
} from './testing/firstRelease';

it('opens what the first release stored, whole and searchable', async () => {
  const { backend, office } = await startOnFirstRelease();
  const found = async (query) =>
    (await office.get(`/jobs?${query}`)).body.items.map(({ id }) => id);

  expect(
    await backend.db.selectFrom('jobs').selectAll().orderBy('seq').execute()
  ).toMatchObject(jobs.map(({ searchText, revision, ...job }) => job));
  const garcias = jobs.filter((job, n) => n % 100 < 4);
  const ids = (list) => list.map(({ id }) => id);
  expect(await found('q=maria+garcia')).toEqual(ids(garcias).reverse());
  expect(await found('q=garcia&status=open')).toEqual(
    ids(garcias.filter(({ status }) => status === 'open'))
  );
  expect(await found('q=CV-2098')).toEqual([jobs[1098].id]);

  const history = await office.get(`/jobs/${record.jobId}/attempts`);
  expect(history.body.items).toEqual([
    { ...record, exceptions: [], amendments: [] },
  ]);
  expect((await office.post('/attempts', submitted)).status).toBe(200);
});
