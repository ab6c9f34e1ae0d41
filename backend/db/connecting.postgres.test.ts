// Runs beside the PostgreSQL of scripts/with-postgres.sh.
import { sql } from 'kysely';
import { expect, it, onTestFinished, vi } from 'vitest';

import { startTestBackend } from '../testing';
import { attemptOn, setUpOffice } from '../testing/office';
import { bundleProgram } from '../testing/process';
import { emptyStorage, startUpFault } from '../testing/startUp';
import { queryPostgres } from '../testing/storage';

const CA = `sslrootcert=${process.env.TEST_DATABASE_CA}`;

async function storageAt(urlParts) {
  const env = await emptyStorage();
  const url = Object.assign(new URL(env.DATABASE_URL), urlParts);
  return { ...env, DATABASE_URL: url.href };
}

it.each(['require', 'verify-full'])(
  'stores an attempt over TLS with sslmode=%s and a CA, and warns of nothing',
  async (mode) => {
    const warn = vi.spyOn(process, 'emitWarning');
    const env = await storageAt({ search: `sslmode=${mode}&${CA}` });
    const { url, db, close } = await startTestBackend({ env });
    onTestFinished(close);
    const { server, addJob } = await setUpOffice(url);
    const { status } = await server.post(
      '/attempts',
      attemptOn(await addJob())
    );
    const { rows } =
      await sql`select ssl from pg_stat_ssl where pid = pg_backend_pid()`.execute(
        db
      );
    expect([status, rows]).toEqual([201, [{ ssl: true }]]);
    expect(warn).not.toHaveBeenCalled();
  }
);

it.each([
  [{ search: 'sslmode=require' }, /not trusted\..*sslrootcert=/],
  [{ search: `host=localhost&sslmode=require&${CA}` }, /for another host/],
  [{ search: `${CA}.missing` }, /sslrootcert.* cannot be read/],
  [{ password: 'hunter2' }, /refused the user or password/],
  [{ pathname: 'hunter2' }, /no database of that name\..*createdb/],
])('explains a URL with %j', async (urlParts, message) => {
  expect(await startUpFault(await storageAt(urlParts))).toMatch(message);
});

it('explains a URL with no password', async () => {
  const psf = await bundleProgram();
  onTestFinished(psf.remove);
  const { stderr } = await psf.run(
    ['serve'],
    await storageAt({ password: '' })
  );
  expect(stderr).toMatch(/^psf: .* refused the user or password.*\n$/);
});

it('explains a user who does not own the database', async () => {
  const username = `guest_${process.pid}`;
  await queryPostgres(`create user ${username} password 'hunter2'`);
  onTestFinished(
    async () => void (await queryPostgres(`drop user ${username}`))
  );
  const env = await storageAt({ username, password: 'hunter2' });
  expect(await startUpFault(env)).toMatch(/Make that user the owner/);
});
