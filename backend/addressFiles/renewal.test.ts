import { expect, it } from 'vitest';

import { takeRenewalSteps } from '@psf/core';

import { csv } from '../geocoding/testing/addressFiles';
import { WORKPLACE, bodyOrThrow } from '../testing/office';
import { startProofOffice } from '../testing/proofOffice';
import { importFile } from './testing/uploads';

const { office, addJob, addCase, readJob, eventsOf, ...more } =
  await startProofOffice();

const at = (addressLine: string, changes = {}) => ({
  ...{ addressLine, lat: null, lon: null },
  ...changes,
});
const preview = () =>
  takeRenewalSteps((cursor) =>
    bodyOrThrow(office.get(`/pins/renewal${cursor ? `?cursor=${cursor}` : ''}`))
  );
const renew = () =>
  takeRenewalSteps((cursor) =>
    bodyOrThrow(office.post('/pins/renewal', { cursor }))
  );
const doubtsOf = async (job?) =>
  (
    await bodyOrThrow(
      office.get(`/pins/doubts${job ? `?jobId=${job.id}` : ''}`)
    )
  ).items;

it("renews only open jobs' ZIP centres, main or not, and says how many", async () => {
  const both = await addJob(at('1 Oak St', { otherAddresses: [WORKPLACE] }));
  const untouched = [
    await addJob(at('1 Oak St', { lat: 29.75, lon: -95.37 })),
    await addJob(at('99 Oak St')),
    await addJob(at('1 Oak St')),
  ];
  await more.changeStatus(untouched[2], 'cancelled');
  const before = await Promise.all(untouched.map(readJob));
  await importFile(
    office,
    'a.csv',
    csv(
      '-95.361,29.761,1,OAK ST,,,,,77002',
      '-95.62,29.59,2700,TOWN CENTER BLVD N,,,,,77479'
    )
  );

  expect(await preview()).toEqual({ checked: 3, improved: 2 });
  expect((await readJob(both)).pinSource).toBe('zip');
  expect(await renew()).toEqual({ checked: 3, improved: 2 });
  expect(await renew()).toEqual({ checked: 1, improved: 0 });

  expect(await readJob(both)).toMatchObject({
    ...{ lat: 29.761, lon: -95.361, pinSource: 'point' },
    otherAddresses: [{ lat: 29.59, pinSource: 'point' }],
    version: both.version + 1,
  });
  expect(await Promise.all(untouched.map(readJob))).toEqual(before);
  expect((await eventsOf(both)).at(-1)).toMatchObject({
    kind: 'edited',
    userId: office.id,
    changes: [{ field: 'address' }, { field: 'otherAddress' }],
  });
  // An editor that was opened before cannot save the ZIP centre back.
  expect((await office.put(`/jobs/${both.id}`, both)).body.code).toBe('stale');
});

it("follows the pin's zone, unless it was chosen or is in a signed proof", async () => {
  // The door is over the line from its ZIP code's centre.
  const kenton = { city: 'Kenton', state: 'OK', postcode: '73946' };
  const place = at('5 Elm St', { ...kenton, county: 'Cimarron' });
  const plain = await addJob(place);
  const chosen = await addJob({ ...place, timeZone: 'America/New_York' });
  const proved = await addCase({ ...place, jurisdiction: 'TX' });
  await more.upload(proved);
  await more.sign(proved, 'diligence');
  await importFile(office, 'b.csv', csv('-103.06,36.9,5,ELM ST,,,,OK,73946'));

  expect((await renew()).improved).toBe(3);
  const jobs = await Promise.all([plain, chosen, proved].map(readJob));
  expect([plain, ...jobs].map(({ timeZone }) => timeZone)).toEqual([
    'America/Chicago',
    'America/Denver',
    'America/New_York',
    'America/Chicago',
  ]);
  expect((await more.proofOf(proved, 'diligence')).state).toBe('signed');
  const zoneDoubts = (await doubtsOf()).filter((it) => it.field === 'timeZone');
  expect(zoneDoubts).toMatchObject([
    { jobId: proved.id, stored: 'America/Chicago', likely: 'America/Denver' },
  ]);
  expect((await more.edit(proved, {})).body.timeZone).toBe('America/Denver');
  expect(await doubtsOf(proved)).toEqual([]);
});

it('keeps the county of a door that lies in another, and says so until it is changed', async () => {
  const katy = { city: 'Katy', postcode: '77450', county: 'Harris' };
  const job = await addJob(at('8 Fir St', katy));
  expect(await doubtsOf(job)).toEqual([]);
  await importFile(office, 'd.csv', csv('-95.78,29.69,8,FIR ST,,,,TX,77450'));
  await renew();

  expect((await readJob(job)).county).toBe('Harris County');
  const doubt = {
    ...{ jobId: job.id, addressLine: '8 Fir St', field: 'county' },
    ...{ stored: 'Harris County', likely: 'Fort Bend County' },
  };
  expect(await doubtsOf(job)).toMatchObject([doubt]);
  expect(await doubtsOf()).toContainEqual(expect.objectContaining(doubt));
  await more.edit(job, { county: 'Fort Bend' });
  expect(await doubtsOf(job)).toEqual([]);
});

it('goes through many pins in steps', async () => {
  const { checked: left } = await preview();
  const otherAddresses = Array.from({ length: 10 }, (_, house) => ({
    ...WORKPLACE,
    addressLine: `${house + 1} Ash St`,
  }));
  for (let count = 0; count < 25; count++) await addJob({ otherAddresses });
  const rows = [1, 2, 3].map((n) => `-95.62,29.59,${n},ASH ST,,,,,77479`);
  await importFile(office, 'c.csv', csv(...rows));
  expect((await office.get('/pins/renewal')).body.nextCursor).not.toBeNull();
  expect(await renew()).toEqual({ checked: 250 + left, improved: 75 });
});
