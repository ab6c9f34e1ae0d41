import { Command } from 'commander';

import { FILE_REMEDIES, explain, fits } from '../remedies';
import { addAddressesCommand } from './addressesCommand';
import { addBackupCommands } from './backupCommand';
import { addDemoCommand } from './demoCommand';
import { addJobsCommand } from './jobsCommand';
import { addServeCommand } from './serveCommand';
import { addUserCommand } from './userCommand';

const program = new Command('psf').description(
  'The backend of Process Server Field. Settings come from the environment.'
);

addServeCommand(program);
addDemoCommand(program);
addUserCommand(program);
addJobsCommand(program);
addAddressesCommand(program);
addBackupCommands(program);

function messageOf(error: NodeJS.ErrnoException) {
  if (error.path && FILE_REMEDIES.some(([pattern]) => fits(pattern, error))) {
    return explain(`Cannot use ${error.path}`, error, FILE_REMEDIES).message;
  }
  // When every address of a host refuses to connect, the error has no message.
  return error.message || error.code;
}

program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  // pg can leave a failed connection open, which would keep the process alive.
  process.stderr.write(`psf: ${messageOf(error)}\n`, () => process.exit(1));
});
