import { Command } from 'commander';

import { addAddressesCommand } from './addressesCommand';
import { addBackupCommands } from './backupCommand';
import { addDemoCommand } from './demoCommand';
import { addServeCommand } from './serveCommand';
import { addUserCommand } from './userCommand';

const program = new Command('psf').description(
  'The backend of Process Server Field. Settings come from the environment.'
);

addServeCommand(program);
addDemoCommand(program);
addUserCommand(program);
addAddressesCommand(program);
addBackupCommands(program);

program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  // When every address of a host refuses to connect, the error has no message.
  console.error(`psf: ${error.message || error.code}`);
  process.exitCode = 1;
});
