import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { LIMITS } from '@psf/core';

import { readConfig } from '../config';
import { openDatabase } from '../db';
import { startOnReleased } from '../db/testing/releasedStorage';
import { ELM, MAIN, csv } from '../geocoding/testing/addressFiles';
import { district, gzipped } from '../geocoding/testing/features';
import { tigerZip } from '../geocoding/testing/tigerZip';
import { COORDINATOR } from '../testing';
import { startJobOffice } from '../testing/jobOffice';
import { WORKPLACE, signInAt } from '../testing/office';
import { bundleProgram } from '../testing/process';
import { makeStorage } from '../testing/storage';
import release14 from '../testing/storage-1.4.0.json';
import { insertReading } from './queries';
import { filesWhen, importFile, sendFile } from './testing/uploads';

const { backend, office, server, addJob, list } = await startJobOffice();

const DOWNLOAD = 'source.geojson.gz';
const SMALL = gzipped(district('OAK', 3, [-95.4, 29.7]));
const LARGE = gzipped(district('ELM', 40_000, [-95.2, 29.66]));

const waitUntilNoRows = (db) =>
  vi.waitUntil(
    async () => {
      const rows = (table) =>
        db.selectFrom(table).selectAll().limit(1).execute();
      const left = [
        ...(await rows('addressPoints')),
        ...(await rows('addressSources')),
      ];
      return left.length === 0;
    },
    { timeout: 100_000, interval: 200 }
  );

/** The status of an upload that declares so many bytes, and sends none. */
const statusWithoutBody = ({ token }, bytes: number) =>
  new Promise((resolve, reject) => {
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=x',
      'content-length': bytes,
    };
    const url = `${backend.apiUrl}/address-uploads/${randomUUID()}`;
    const sent = request(url, { method: 'PUT', headers }, (reply) => {
      resolve(reply.statusCode);
      sent.destroy();
    });
    sent.on('error', reject).flushHeaders();
  });

describe('an upload', () => {
  it('is read once, listed, and removed', async () => {
    const id = randomUUID();
    expect((await sendFile(office, DOWNLOAD, SMALL, id)).status).toBe(201);
    const { upload, sources } = await filesWhen(office);
    expect(upload).toMatchObject({
      id,
      status: 'done',
      fraction: 1,
      count: 30,
    });
    expect(sources).toMatchObject([
      { area: 'Harris County, TX', fileName: DOWNLOAD, count: 30 },
    ]);
    const again = await sendFile(office, DOWNLOAD, SMALL, id);
    expect([again.status, again.body]).toEqual([200, upload]);
    expect((await office.delete(`/address-uploads/${id}`)).status).toBe(409);

    await office.delete(`/address-files/${sources[0].id}`);
    expect((await filesWhen(office)).sources).toEqual([]);
    await waitUntilNoRows(backend.db);
  });

  it('names the fault of a bad file, and no path', async () => {
    const { upload } = await importFile(
      office,
      DOWNLOAD,
      SMALL.subarray(0, -9)
    );
    expect(upload).toMatchObject({
      status: 'failed',
      failure:
        'It is not a whole gzip file (unexpected end of file). Download it again.',
    });
  });

  it('is refused before its body, for its sender or its size', async () => {
    expect(await statusWithoutBody(server, 1000)).toBe(403);
    expect(await statusWithoutBody(office, 2 * LIMITS.addressFileBytes)).toBe(
      413
    );
  });

  it('keeps another out while it is read, and can be stopped', async () => {
    const { body } = await sendFile(office, DOWNLOAD, LARGE);
    expect(await statusWithoutBody(office, 1000)).toBe(409);
    await office.delete(`/address-uploads/${body.id}`);
    await waitUntilNoRows(backend.db);
    expect((await filesWhen(office)).upload.status).toBe('stopped');
  });

  it("is interrupted once another process's worker falls silent", async () => {
    const id = randomUUID();
    const names = { fileName: DOWNLOAD, userName: 'Olive' };
    await insertReading(backend.db, { id, sourceId: 'gone', ...names });
    await backend.db
      .updateTable('addressUploads')
      .set({ touchedAt: 0 })
      .execute();
    const { upload } = await filesWhen(office);
    expect(upload).toMatchObject({ id, status: 'interrupted' });
  });

  it.each(['SIGTERM', 'SIGKILL'] as const)(
    'leaves nothing after a %s midway, and says so',
    async (signal) => {
      const psf = await bundleProgram();
      const { env, dataDir, remove } = await makeStorage({ embedded: true });
      onTestFinished(() => psf.remove().then(remove));
      await psf.addCoordinator(env);
      const signIn = ({ url }) =>
        signInAt(url, COORDINATOR.email, COORDINATOR.password);
      const first = await psf.serve(env);
      const sender = await signIn(first);
      await sendFile(sender, DOWNLOAD, LARGE);
      await filesWhen(sender, (upload) => upload.count > 0);
      await first.stop(signal);

      const second = await psf.serve(env);
      expect(await filesWhen(await signIn(second))).toMatchObject({
        sources: [],
        upload: { status: 'interrupted' },
      });
      expect(await readdir(join(dataDir, 'photos', '.partial'))).toEqual([]);
      const db = await openDatabase(readConfig(env));
      await waitUntilNoRows(db).finally(() => db.destroy());
      await second.stop();
    }
  );
});

it('says which file to get, for the counties with the most ZIP centres', async () => {
  const zipCentre = { lat: null, lon: null };
  await addJob({ ...zipCentre, otherAddresses: [WORKPLACE] });
  await addJob({ otherAddresses: [WORKPLACE] });
  const closed = await addJob(zipCentre);
  await office.post(`/jobs/${closed.id}/status`, { status: 'cancelled' });
  expect(await list('/address-files/counties')).toMatchObject([
    { county: 'Fort Bend County', zipPins: 2 },
    {
      county: 'Harris County',
      zipPins: 1,
      tigerUrl:
        'https://www2.census.gov/geo/tiger/TIGER2025/ADDRFEAT/tl_2025_48201_addrfeat.zip',
    },
  ]);
  const [fairfield] = await list('/address-files/counties?state=ct');
  expect(fairfield.tigerUrl).toMatch(/tl_2021_09001_addrfeat.zip$/);
});

it('lists and replaces what a release imported', async () => {
  const live = { status: 'live', touchedAt: '2026-01-05T12:00:00.000Z' };
  const place = { state: 'TX', postcode: '77002' };
  const rows = {
    ...release14.rows,
    addressSources: [
      { id: 'a', name: 'TX/harris.csv', ...live },
      { id: 'b', name: 'TIGER/48201', ...live },
    ],
    addressPoints: [
      {
        ...{ sourceId: 'a', street: 'n main st', house: '100', ...place },
        ...{ city: 'houston', lat: 29.7601, lon: -95.3601 },
      },
    ],
    addressRanges: [
      {
        ...{ sourceId: 'b', street: 'elm st', ...place, housePrefix: '' },
        ...{ firstHouse: 1, lastHouse: 9, parity: 'odd', side: 'left' },
        path: JSON.stringify(ELM.path),
      },
    ],
  };
  const upgraded = await startOnReleased({ ...release14, rows }, false);
  onTestFinished(upgraded.close);
  expect((await filesWhen(upgraded.office)).sources).toMatchObject([
    { area: 'Harris County, TX', kind: 'ranges', count: 1 },
    { fileName: 'harris.csv', kind: 'points', count: 1 },
  ]);
  for (const [name, content, replaced] of [
    ['harris.csv', csv(MAIN), 'TX/harris.csv'],
    ['download.zip', tigerZip([ELM]), 'TIGER/48201'],
  ]) {
    const { upload } = await importFile(upgraded.office, name, content);
    expect(upload.result).toMatchObject({
      name: replaced,
      replaced: [replaced],
    });
  }
});
