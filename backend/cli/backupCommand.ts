import type { Command } from 'commander';

import { backUp } from '../backup/backup';
import type { Manifest } from '../backup/files';
import { restore } from '../backup/restore';
import { readConfig } from '../config';

const describeContents = ({ photoCount }: Manifest) =>
  `the database and ${photoCount} ${photoCount === 1 ? 'photo' : 'photos'}`;

/** Fails the command, so that a nightly job tells someone. */
function reportDamage({ damagedPhotos }: Manifest) {
  if (damagedPhotos.length === 0) return;
  console.error(
    'These photos were missing or altered in the data folder. Look for them in an earlier backup:'
  );
  for (const key of damagedPhotos) console.error(`  photos/${key}`);
  process.exitCode = 1;
}

export function addBackupCommands(program: Command) {
  program
    .command('backup')
    .description('copy the database and photos, even while serving')
    .argument('<folder>', 'a new or empty folder')
    .action(async (folder: string) => {
      const manifest = await backUp(readConfig(), folder);
      console.log(`Backed up ${describeContents(manifest)} to ${folder}.`);
      reportDamage(manifest);
    });

  program
    .command('restore')
    .description('verify a backup and put it in DATA_DIR')
    .argument('<folder>', 'made by psf backup')
    .option('--replace', 'set aside the data that is there now')
    .action(async (folder: string, options: { replace?: boolean }) => {
      const config = readConfig();
      const { manifest, setAsideIn } = await restore(config, folder, options);
      console.log(
        `Restored ${describeContents(manifest)}, as of ${manifest.createdAt}, to ${config.dataDir}.`
      );
      if (setAsideIn) console.log(`What was there is now in ${setAsideIn}.`);
      reportDamage(manifest);
    });
}
