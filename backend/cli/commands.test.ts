import { once } from 'node:events';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { get } from 'node:https';
import { join } from 'node:path';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { COORDINATOR } from '../testing';
import { makeCertificate } from '../testing/certificate';
import { PASSWORD, attemptOn, setUpOffice, signInAt } from '../testing/office';
import { bundleProgram } from '../testing/process';
import { emptyStorage } from '../testing/startUp';

const psf = await bundleProgram();
afterAll(psf.remove);

async function backendWithCoordinator(settings = {}) {
  const env = { ...(await emptyStorage()), ...settings };
  await psf.addCoordinator(env);
  const backend = await psf.serve(env);
  onTestFinished(async () => void (await backend.stop()));
  return { env, ...backend, ...(await setUpOffice(backend.url)) };
}

describe('psf serve', () => {
  it('makes one first coordinator, even when two start together', async () => {
    const env = await emptyStorage();
    const backends = await Promise.all([psf.serve(env), psf.serve(env)]);
    const printed = backends.map(({ output }) => output.stdout).join('');
    const found = [...printed.matchAll(/Email: +(\S+)\s+Password: (\S+)/g)];
    expect(found).toHaveLength(1);
    const [, email, password] = found[0];
    expect((await signInAt(backends[1].url, email, password)).role).toBe(
      'coordinator'
    );
    for (const backend of backends) await backend.stop();
    expect((await (await psf.serve(env)).stop()).stdout).not.toContain(
      'Password'
    );
  });

  it.each([
    [{ HOST: '0.0.0.0' }, /TLS_CERT.*TRUST_PROXY/],
    [{ HOST: '0.0.0.0', TRUST_PROXY: 'false' }, /TLS_CERT.*TRUST_PROXY/],
    [{ PORT: 'http' }, /PORT/],
    [{ TLS_CERT: 'cert.pem' }, /TLS_KEY/],
    [{ S3_BUCKET: 'photos' }, /S3_ENDPOINT/],
    [
      { DATABASE_URL: 'mysql://user:secret@127.0.0.1/psf' },
      /^psf: DATABASE_URL must be .* postgres:\/\/\n$/,
    ],
  ])('refuses to start with %j', async (settings, cause) => {
    const { DATA_DIR } = await emptyStorage();
    const { code, stderr } = await psf.run(['serve'], {
      DATA_DIR,
      PORT: '0',
      ...settings,
    });
    expect([code, stderr]).toEqual([1, expect.stringMatching(cause)]);
  });

  it('speaks TLS', async () => {
    const env = await emptyStorage();
    const { TLS_CERT, TLS_KEY } = makeCertificate(env.DATA_DIR);
    const { url, stop } = await psf.serve({ ...env, TLS_CERT, TLS_KEY });
    const [reply] = await once(
      get(`${url}/api/health`, { ca: readFileSync(TLS_CERT) }),
      'response'
    );
    expect(reply.resume().statusCode).toBe(200);
    expect(reply.headers['strict-transport-security']).toMatch(/^max-age=\d+$/);
    await stop();
  });

  it('finishes a running upload before it stops', async () => {
    const { url, stop, server, addJob } = await backendWithCoordinator();
    const body = JSON.stringify(attemptOn(await addJob()));
    const upload = request(`${url}/api/attempts`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${server.token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(upload, 'continue');
    const stopped = stop();
    await vi.waitFor(() => expect(server.get('/health')).rejects.toThrow(), {
      timeout: 5000,
    });
    const [reply] = await once(upload.end(body), 'response');
    expect(reply.resume().statusCode).toBe(201);
    expect((await stopped).code).toBe(0);
  });

  it('logs lines of JSON with no secret, name, place or query', async () => {
    const { stop, office, server, addJob } = await backendWithCoordinator({
      LOG_LEVEL: 'debug',
    });
    const job = await addJob();
    await server.post('/attempts', attemptOn(job, { notes: 'Whitfield' }));
    await server.post('/attempts', '{"notes": Whitfield');
    await office.get('/jobs?q=Whitfield');
    await office.get('/Whitfield?q=Whitfield');
    const { stderr } = await stop();
    expect(
      stderr
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line))
    ).toContainEqual(
      expect.objectContaining({
        route: '/api/attempts',
        status: 201,
        userId: server.id,
      })
    );
    const secrets = [
      PASSWORD,
      COORDINATOR.password,
      server.token,
      server.email,
    ];
    for (const text of [...secrets, 'Whitfield', 'Bagby', '29.76', '95.36']) {
      expect(stderr).not.toContain(text);
    }
  });
});

describe('psf user', () => {
  it('takes effect at once beside a running backend', async () => {
    const { env, url, server } = await backendWithCoordinator();
    const user = (...args) =>
      psf.run(['user', ...args], env, 'from standard input\r\n');
    await user('deactivate', server.email.toUpperCase());
    expect((await server.get('/auth/me')).body.code).toBe('deactivated');
    expect((await user('list')).stdout).toContain(
      `${server.email}\tserver\tdeactivated\tSam Server\n`
    );
    await user('activate', '--email', server.email);
    await user('password', server.email, '--password-stdin');
    expect((await signInAt(url, server.email, 'from standard input')).id).toBe(
      server.id
    );
    const [, random] = /Password: (\S+)/.exec(
      (await user('password', server.email)).stdout
    );
    expect((await signInAt(url, server.email, random)).id).toBe(server.id);
  });

  it('says why it refuses', async () => {
    const env = await emptyStorage();
    await psf.addCoordinator(env);
    const { email } = COORDINATOR;
    for (const [result, cause] of [
      [await psf.addCoordinator(env), /Another user has this email/],
      [
        await psf.run(
          ['user', 'password', email, '--password-stdin'],
          env,
          'short'
        ),
        /at least 10/,
      ],
      [
        await psf.run(['user', 'deactivate', email], env),
        /last active coordinator/,
      ],
      [await psf.run(['user', 'activate', 'no@example.com'], env), /No user/],
    ]) {
      expect([result.code, result.stderr]).toEqual([
        1,
        expect.stringMatching(cause),
      ]);
    }
  });
});

describe('a command that finds no database', () => {
  it.each([
    'user list',
    'user password a@example.com',
    'user activate a@example.com',
    'user deactivate a@example.com',
    'addresses list',
    'addresses remove TX/a.csv',
  ])('refuses to %s, and leaves nothing', async (command) => {
    const DATA_DIR = join((await emptyStorage()).DATA_DIR, 'data');
    const { code, stderr } = await psf.run(command.split(' '), { DATA_DIR });
    expect(stderr).toContain(`There is no database in ${DATA_DIR}.`);
    expect([code, existsSync(DATA_DIR)]).toEqual([1, false]);
  });

  function importOne(env) {
    const file = join(env.DATA_DIR, 'a.csv');
    writeFileSync(file, 'LON,LAT,ADDRESS,ZIP\n-95.36,29.76,1 Elm St,77002\n');
    return psf.run(['addresses', 'import', file], env);
  }

  it.each([
    ['user add', psf.addCoordinator],
    ['addresses import', importOne],
  ])('says where %s created one', async (_command, run) => {
    const { DATA_DIR } = await emptyStorage();
    const { code, stderr } = await run({ DATA_DIR });
    expect(code).toBe(0);
    expect(stderr).toContain(
      `Created a new database at ${join(DATA_DIR, 'psf.sqlite')}.`
    );
    expect((await run({ DATA_DIR })).stderr).not.toContain('Created');
  });
});
