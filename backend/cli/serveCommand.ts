import type { Command } from 'commander';

import { type Config, readConfig } from '../config';
import type { Db } from '../db';
import { HttpError } from '../http/errors';
import { startBackend } from '../server';
import { randomPassword } from '../users/passwords';
import { addUser, listUsers } from '../users/service';

const FIRST_EMAIL = 'coordinator@example.com';

async function addFirstCoordinator(db: Db) {
  if ((await listUsers(db)).length > 0) return;
  const password = randomPassword();
  try {
    await addUser(db, {
      email: FIRST_EMAIL,
      name: 'Coordinator',
      role: 'coordinator',
      password,
    });
  } catch (error) {
    // Another process started at the same moment, and prints its own password.
    if (error instanceof HttpError) return;
    throw error;
  }
  console.log(
    'Created the first coordinator. The password is shown only once.'
  );
  console.log(`  Email:    ${FIRST_EMAIL}\n  Password: ${password}`);
}

/** Starts serving, prints the address, and stops cleanly on a signal. */
export async function serve(config: Config) {
  // A log on a full disk must not take the backend down with it.
  process.stderr.on('error', () => undefined);
  const backend = await startBackend(config);
  let closing: Promise<void> | undefined;
  const stop = () => (closing ??= backend.close());
  process.on('SIGINT', stop).on('SIGTERM', stop);
  try {
    await addFirstCoordinator(backend.db);
  } catch (error) {
    await stop();
    throw error;
  }
  console.log(`Process Server Field is at ${backend.url}`);
  return backend;
}

export function addServeCommand(program: Command) {
  program
    .command('serve')
    .description('serve the API and the web app')
    .action(async () => {
      await serve(readConfig());
    });
}
