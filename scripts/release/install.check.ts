// Installs the root package as a company would, away from the checkout.
import { execSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';

import { workbookOf } from '../../backend/imports/testing/workbooks';
import {
  attemptOn,
  bodyOrThrow,
  makeJpeg,
  photoFor,
  signInAt,
} from '../../backend/testing/office';
import {
  CASE,
  COMPANY,
  PLACE,
  PROFILE,
  STROKES,
} from '../../backend/testing/proofInputs';
import { readPdf } from '../../backend/testing/readPdf';
import { Backend } from '../../e2e/support/backend';
import { Office } from '../../e2e/support/office';
import { ROOT, fromRoot } from '../lib/run.mjs';

// `npm run` hands its own settings down, the checkout's path among them.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) =>
      !/^(npm_(config_local_prefix|package_|lifecycle_)|NODE_(ENV|PATH)$)/.test(
        name
      )
  )
);
const npm = (command, cwd) =>
  execSync(`npm ${command}`, { cwd, env, stdio: 'pipe' });

const INSTALLS = {
  'npm pack, globally': {
    command: 'bin/psf',
    npmFlags: '--global --prefix .',
    modules: 'lib/node_modules/process-server-field/node_modules',
    install(folder) {
      npm(`pack --pack-destination "${folder}"`, ROOT);
      const [tarball] = readdirSync(folder);
      npm(`install --global --prefix . ./${tarball}`, folder);
    },
  },
  // Not globally, where npm cannot build any git package. This installs the
  // last commit, not the working tree.
  'a git URL': {
    command: 'node_modules/.bin/psf',
    modules: 'node_modules',
    install(folder) {
      writeFileSync(path.join(folder, 'package.json'), '{}');
      npm(`install "git+${pathToFileURL(ROOT)}"`, folder);
    },
  },
};

describe.each(Object.keys(INSTALLS))('installed from %s', (source) => {
  const { command, modules, npmFlags = '', install } = INSTALLS[source];
  let folder;

  async function installedBackend() {
    const backend = await Backend.create(path.join(folder, command));
    onTestFinished(() => backend.dispose());
    return backend;
  }

  async function expectWebBuild({ url }) {
    const text = async (file) => (await fetch(new URL(file, url))).text();
    expect(await text('/')).toContain('<title>Process Server Field</title>');

    const files = [...(await text('/sw.js')).matchAll(/url:"([^"]+)"/g)]
      .map(([, file]) => file)
      .filter((file) => file !== 'index.html');
    expect(files.join()).toMatch(/\.js\b/);
    expect(files.join()).toMatch(/\.ttf\b/);
    for (const file of files) {
      const { ok, headers } = await fetch(new URL(file, url), {
        method: 'HEAD',
      });
      expect([file, ok, /html/.test(headers.get('content-type'))]).toEqual([
        file,
        true,
        false,
      ]);
    }
  }

  beforeAll(() => {
    folder = mkdtempSync(path.join(tmpdir(), 'psf-install-'));
    install(folder);
  });

  afterAll(() => rmSync(folder, { recursive: true, force: true }));

  test("brings none of Expo's toolchain", () => {
    const has = (name) => existsSync(path.join(folder, modules, name));
    expect(
      ['fastify', 'expo', 'react-native', 'metro', 'esbuild'].filter(has)
    ).toEqual(['fastify']);
  });

  // An install reads no lockfile. package.json holds light-my-request at 6.6,
  // because Fastify would take a later one, whose `cookie` needs Node 22.
  test('brings nothing that needs a later Node.js than it does', () => {
    const { engines } = JSON.parse(readFileSync(fromRoot('package.json')));
    const fits = `:semver(${engines.node.replace('>=', '')}, :attr(engines, [node]))`;
    const query = (selector) =>
      JSON.parse(npm(`query ${npmFlags} "${selector}"`, folder)).map(
        ({ name }) => name
      );
    expect(query(fits)).toContain('process-server-field');
    expect(query(`:attr(engines, [node]):not(${fits})`)).toEqual([]);
  });

  test('psf serve takes a job, pins it, and serves the web build', async () => {
    const backend = await installedBackend();
    const office = new Office(backend);
    await office.open();
    const job = await office.addJob(await office.addServer(), {
      lat: null,
      lon: null,
    });

    expect(job.pinSource).toBe('zip');
    await expectWebBuild(backend);
  });

  test('psf serve signs a proof with every font, and draws its page', async () => {
    const backend = await installedBackend();
    const office = new Office(backend);
    await office.open();
    const account = await office.addServer();
    await office.call('PUT', '/company', COMPANY);
    await office.call('PUT', `/users/${account.id}`, { profile: PROFILE });
    const defendant = 'Nguyễn 张伟 김민준 محمد';
    const job = await office.addJob(account, { ...CASE, defendant });
    const server = await signInAt(backend.url, account.email, account.password);
    const attempt = attemptOn(job);
    const photo = photoFor(attempt, await makeJpeg());
    await server.post('/photos', photo.form);
    await server.post('/attempts', { ...attempt, photoIds: [photo.id] });

    const proofs = `/jobs/${job.id}/proofs`;
    const [{ kind, contentHash }] = (await server.get(proofs)).body.items;
    const signing = { kind, contentHash, strokes: STROKES, place: PLACE };
    const { status, body: proof } = await server.post(proofs, signing);

    expect(status, proof.message).toBe(201);
    const text = await readPdf(await office.download(proof.pdfUrl));
    expect(text).toContain(defendant);
    expect(text).toContain(photo.sha256);
    const page = await server.get(`/proofs/${proof.id}/pages/2`);
    expect(page.headers.get('content-type')).toBe('image/jpeg');
  });

  test('psf serve reads an address file and a workbook, which have workers', async () => {
    const backend = await installedBackend();
    const office = new Office(backend);
    await office.open();
    const { email, password } = office.coordinator;
    const caller = await signInAt(backend.url, email, password);
    function send(method, route, content) {
      const form = new FormData();
      form.append('file', new Blob([content]), 'upload.csv');
      return bodyOrThrow(caller.send(method, route, form));
    }
    const door =
      'LON,LAT,ADDRESS,POSTCODE\n-95.3698,29.7604,901 Bagby St,77002';
    await send('PUT', `/address-uploads/${randomUUID()}`, door);
    await expect
      .poll(async () => (await caller.get('/address-files')).body.upload, {
        timeout: 60_000,
      })
      .toMatchObject({ status: 'done' });

    const Jobs = [
      ['Name', 'Address'],
      ['Ana Ruiz', '901 Bagby St, Houston, TX 77002'],
    ];
    const { sheets } = await send(
      'POST',
      '/imports/sheets',
      workbookOf({ Jobs })
    );
    const request = { rows: sheets[0].rows, dueDate: '2099-01-05' };
    expect(
      (await caller.post('/imports/preview', request)).body.rows
    ).toMatchObject([
      { state: 'ready', job: { pinSource: 'point', county: 'Harris County' } },
    ]);
  });

  test('psf demo serves the sample company', async () => {
    const backend = await installedBackend();
    await backend.start('demo');

    await expect
      .poll(() => backend.log, { timeout: 60_000 })
      .toMatch(/coordinator/i);
    expect((await fetch(`${backend.url}/api/health`)).status).toBe(200);
    await expectWebBuild(backend);
  });
});
