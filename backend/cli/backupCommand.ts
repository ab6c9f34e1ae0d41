import type { Command } from 'commander';

import type { User } from '@psf/core';

import { backUp } from '../backup/backup';
import type { NamedPhoto } from '../backup/photoNames';
import { restore } from '../backup/restore';
import { signEveryoneOut } from '../backup/sessions';
import { readConfig } from '../config';
import { openMediaStore } from '../media';
import { fits } from '../remedies';
import { recordRestore } from '../unusedPhotos/service';
import { withDatabase } from './withDatabase';

const photos = (count: number) =>
  `${count} ${count === 1 ? 'photo' : 'photos'}`;

function warnOfPhotos(named: NamedPhoto[], heading: string) {
  if (named.length === 0) return;
  console.error(`\n${heading}`);
  for (const { key, name } of named) {
    console.error(`  ${name}\n    photos/${key}`);
  }
}

/** Fails the command, so that a nightly job tells someone. */
function failForPhotos(named: NamedPhoto[], heading: string) {
  warnOfPhotos(named, heading);
  if (named.length > 0) process.exitCode = 1;
}

function reportAccounts(activeUsers: User[]) {
  console.log('\nEveryone is signed out. These accounts can sign in:');
  for (const { email, role, name } of activeUsers) {
    console.log(`  ${email}\t${role}\t${name}`);
  }
  console.log(
    [
      'Accounts are as they were at the backup, so check them:',
      '  Anyone deactivated since is active again: psf user deactivate EMAIL',
      '  A password changed since is the old one again: psf user password EMAIL',
      '  A role changed since is the old one again.',
      '  Anyone added since is gone. Add them again with the same email.',
    ].join('\n')
  );
}

function reportResending(laterPhotoCount: number) {
  console.log(
    '\nAsk every server to sign in soon. Phones keep 30 days of attempts, and send again those that the backup lacks.'
  );
  if (laterPhotoCount > 0) {
    console.log(
      `Kept ${photos(laterPhotoCount)} from after the backup, for those attempts.`
    );
  }
}

async function runBackup(folder: string) {
  const config = readConfig();
  const backup = await backUp(config, folder);
  const { photoCount, linkedCount, unlinkableCount } = backup;
  console.log(`Backed up the database and ${photos(photoCount)} to ${folder}.`);
  if (linkedCount > 0) {
    console.log(
      `Copied ${photoCount - linkedCount}, and shared ${linkedCount} with earlier backups.`
    );
  }
  if (unlinkableCount > 0) {
    console.log(
      `Copied ${photos(unlinkableCount)} again, because the disk refused a hard link to the earlier backup.`
    );
  }
  warnOfPhotos(
    backup.damagedEarlier,
    'These photos are whole in this backup, but damaged in earlier ones. Check the backup disk:'
  );
  failForPhotos(
    backup.damagedInDataDir,
    `These photos are missing or altered in ${config.dataDir}, but whole in this backup. Copy them back:`
  );
  failForPhotos(
    backup.lostPhotos,
    'These photos were missing or altered in the data folder. Look for them in an earlier backup:'
  );
}

async function runRestore(folder: string, options: { replace?: boolean }) {
  const config = readConfig();
  const restored = await restore(config, folder, options);
  const { manifest, photoCount, setAsideIn } = restored;
  console.log(
    `Restored the database and ${photos(photoCount)}, as of ${manifest.createdAt}, to ${config.dataDir}.`
  );
  if (setAsideIn) console.log(`What was there is now in ${setAsideIn}.`);
  reportAccounts(restored.activeUsers);
  reportResending(restored.laterPhotoCount);
  warnOfPhotos(
    restored.recoveredPhotos,
    `These photos are missing or altered in the backup. The good copies in ${config.dataDir} were kept:`
  );
  failForPhotos(
    restored.lostPhotos,
    `All else is restored, but these photos are missing or altered in the backup. Copy them from another into ${config.dataDir}:`
  );
}

/** A file that the database has never heard of is kept, so nothing is lost. */
function allowUnlistedBucket(error: unknown) {
  if (!fits(/with 403 AccessDenied/, error)) throw error;
  console.log(
    '\nThe key may not list the bucket. Photos from after the backup can still rejoin their attempts, and the rest are never deleted.'
  );
  return 0;
}

const runAfterRestore = () =>
  withDatabase(async (db) => {
    reportAccounts(await signEveryoneOut(db));
    const media = await openMediaStore(readConfig());
    reportResending(
      await recordRestore({ db, media }).catch(allowUnlistedBucket)
    );
  });

export function addBackupCommands(program: Command) {
  program
    .command('backup')
    .description('copy the database and new photos, even while serving')
    .argument('<folder>', 'a new or empty folder, beside any earlier backups')
    .action(runBackup);

  program
    .command('restore')
    .description('verify a backup, put it in DATA_DIR, and sign everyone out')
    .argument('<folder>', 'made by psf backup')
    .option('--replace', 'set aside the database that is there now')
    .action(runRestore);

  program
    .command('after-restore')
    .description('sign everyone out after a restore made with other tools')
    .action(runAfterRestore);
}
