import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';

import { US_TIME_ZONES, toZone, zoneNameOf } from '@psf/core';

import { zoneOffsetsOf } from '../geocoding';
import { startTestBackend } from '../testing';
import { setUpOffice } from '../testing/office';
import { fillTimeZones } from './fillTimeZones';

const backend = await startTestBackend();
afterAll(backend.close);
afterEach(() => vi.useRealTimers());
const { office, server, addJob, jobInput } = await setUpOffice(backend.url);

const EL_PASO_PIN = { lat: 31.7587, lon: -106.4869 };
const EL_PASO = {
  addressLine: '500 E San Antonio Ave',
  city: 'El Paso',
  county: 'El Paso',
  postcode: '79901',
  ...EL_PASO_PIN,
};
const zoneOf = (job) => [job.timeZone, job.timeZoneSource];
const put = async ({ id }, body) =>
  zoneOf((await office.put(`/jobs/${id}`, body)).body);
const setDate = (now) => vi.useFakeTimers({ toFake: ['Date'], now });

describe("a pin's zone", () => {
  it.each([
    ['Houston', 29.7604, -95.3698, 'America/Chicago'],
    ['El Paso', 31.7587, -106.4869, 'America/Denver'],
    ['the far bank at El Paso', 31.745, -106.485, 'America/Denver'],
    ['Phoenix', 33.4484, -112.074, 'America/Phoenix'],
    ['Window Rock, Navajo Nation', 35.6806, -109.0526, 'America/Denver'],
    ['the Hopi land inside it', 35.8758, -110.6204, 'America/Phoenix'],
    ['Indianapolis', 39.7684, -86.1581, 'America/Indiana/Indianapolis'],
    ['Gary', 41.5934, -87.3464, 'America/Chicago'],
    ['Pensacola', 30.4213, -87.2169, 'America/Chicago'],
    ['Tallahassee', 30.4383, -84.2807, 'America/New_York'],
    ['San Juan', 18.4655, -66.1057, 'America/Puerto_Rico'],
    ['the surf at Galveston', 29.27, -94.79, 'America/Chicago'],
    ['the open sea off Tampa', 27.8, -83.2, 'America/New_York'],
    ['the middle of the Atlantic', 30, -45, 'Etc/GMT+3'],
    ['the edge of the map', 90, 180, 'Etc/GMT-12'],
  ])('is previewed and stored for %s', async (_place, lat, lon, timeZone) => {
    const preview = await office.post('/time-zones', { lat, lon });
    expect(preview.body).toEqual({ timeZone });
    const job = await addJob({ lat, lon });
    expect(zoneOf(job)).toEqual([timeZone, 'pin']);
    expect(await put(job, job)).toEqual([timeZone, 'pin']);
  });

  it('follows the pin, also when the PUT repeats the old zone', async () => {
    for (const isRepeated of [false, true]) {
      const job = await addJob();
      const body = { ...(isRepeated ? job : jobInput()), ...EL_PASO };
      expect(await put(job, body)).toEqual(['America/Denver', 'pin']);
    }
  });

  it('is filled in once for an older job, as a new version', async () => {
    const older = await addJob(EL_PASO);
    const chosen = await addJob({ timeZone: 'America/Phoenix' });
    await backend.db
      .updateTable('jobs')
      .set({ timeZone: '' })
      .where('id', '=', older.id)
      .execute();
    await Promise.all([fillTimeZones(backend.db), fillTimeZones(backend.db)]);
    const read = async ({ id }) => (await office.get(`/jobs/${id}`)).body;
    expect(await read(older)).toEqual({ ...older, version: 2 });
    expect(await read(chosen)).toEqual(chosen);
  });
});

describe("the office's zone", () => {
  const CHOSEN = ['America/Phoenix', 'manual'];

  it('stays while the address does', async () => {
    const job = await addJob();
    expect(await put(job, { ...job, timeZone: CHOSEN[0] })).toEqual(CHOSEN);
    expect(await put(job, jobInput(EL_PASO_PIN))).toEqual(CHOSEN);
    expect(await put(job, jobInput(EL_PASO))).toEqual([
      'America/Denver',
      'pin',
    ]);
  });

  it("can be the old pin's zone, at a new address", async () => {
    const job = await addJob();
    const body = { ...job, ...EL_PASO, timeZoneSource: 'manual' };
    expect(await put(job, body)).toEqual(['America/Chicago', 'manual']);
  });

  it.each([null, ''])('is cleared by %j', async (timeZone) => {
    const job = await addJob({ timeZone: CHOSEN[0] });
    const body = { ...job, timeZone };
    expect(await put(job, body)).toEqual(['America/Chicago', 'pin']);
  });

  it.each(['America/Houston', 'EST', '-06:00', ' ', 6])(
    'cannot be %j',
    async (timeZone) => {
      const job = await addJob();
      const path = `/jobs/${job.id}`;
      const { status, body } = await office.put(path, { ...job, timeZone });
      expect([status, Object.keys(body.fields)]).toEqual([422, ['timeZone']]);
      expect((await office.get(path)).body).toEqual(job);
    }
  );

  it('tells a retry from another job under the same id', async () => {
    const id = randomUUID();
    const create = async (timeZone) =>
      (await office.post('/jobs', jobInput({ id, timeZone }))).status;
    expect(await create('America/Phoenix')).toBe(201);
    expect(await create('America/Phoenix')).toBe(200);
    expect(await create('America/Denver')).toBe(409);
  });
});

describe("a zone's offsets", () => {
  it.each([
    ['America/Chicago', '2027-03-14T07:59Z', '01:59 CST'],
    ['America/Chicago', '2027-03-14T08:00Z', '03:00 CDT'],
    ['America/Chicago', '2026-11-01T06:59Z', '01:59 CDT'],
    ['America/Chicago', '2026-11-01T07:00Z', '01:00 CST'],
    ['America/Denver', '2028-06-30T18:00Z', '12:00 MDT'],
    ['America/Phoenix', '2027-07-01T18:00Z', '11:00 MST'],
    ['America/Puerto_Rico', '2027-07-01T18:00Z', '14:00 AST'],
    ['Pacific/Guam', '2027-07-01T18:00Z', '04:00 ChST'],
  ])('in %s read %s as %s', (timeZone, stamp, expected) => {
    setDate(new Date('2027-01-09'));
    const offsets = zoneOffsetsOf(timeZone);
    const time = toZone(stamp, offsets).slice(11, 16);
    expect(`${time} ${zoneNameOf(stamp, offsets)}`).toBe(expected);
  });

  it.each(Object.entries(US_TIME_ZONES))(
    'are the same all through the %s group',
    (_group, zones) => {
      for (const zone of zones) {
        expect(zoneOffsetsOf(zone)).toEqual(zoneOffsetsOf(zones[0]));
      }
    }
  );

  it('come with each job of a list that spans zones', async () => {
    const jobs = [await addJob(), await addJob(EL_PASO)];
    const { items } = (await server.get('/jobs?assigned=me')).body;
    expect(items.slice(-2)).toEqual(jobs);
  });

  it('reach back to when old papers were received', async () => {
    const receivedAt = '2021-01-15T20:00:00.000Z';
    setDate(new Date('2024-03-01'));
    const { id, zoneOffsets } = await addJob({ receivedAt });
    expect(toZone(receivedAt, zoneOffsets)).toContain('T14:00');
    expect(zoneNameOf(receivedAt, zoneOffsets)).toBe('CST');
    expect(zoneNameOf('2022-01-15T20:00Z', zoneOffsets)).toBe('CST');
    expect(zoneNameOf('2022-07-15T20:00Z', zoneOffsets)).toBe('CDT');
    await office.delete(`/jobs/${id}`);
  });

  it('reach back ten years at most, whatever year was typed', () => {
    setDate(new Date('2027-01-09'));
    const [first] = zoneOffsetsOf('America/Chicago', '0202-01-15T20:00Z');
    expect(first.from).toBe(Date.parse('2016-07-01'));
  });

  it("leave a list's ETag alone until New Year", async () => {
    await addJob();
    const etagOn = async (day) => {
      setDate(new Date(day));
      const { body, headers } = await server.get('/jobs?assigned=me');
      expect(body.items.at(-1).zoneOffsets).toHaveLength(5);
      return headers.get('etag');
    };
    const etag = await etagOn('2024-01-01');
    expect(await etagOn('2024-12-31')).toBe(etag);
    expect(await etagOn('2025-01-01')).not.toBe(etag);
  });
});
