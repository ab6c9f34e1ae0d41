import type { Command } from 'commander';

import type { User } from '@psf/core';

import { backUp } from '../backup/backup';
import type { NamedFile } from '../backup/fileNames';
import { lostChangesIn, restore } from '../backup/restore';
import { signEveryoneOut } from '../backup/sessions';
import { readConfig } from '../config';
import { openMediaStore } from '../media';
import { fits } from '../remedies';
import { recordRestore } from '../unusedPhotos/service';
import { withDatabase } from './withDatabase';

type Counts = Record<'photoCount' | 'proofCount', number>;
type LaterFiles = Awaited<ReturnType<typeof recordRestore>>;

const counted = (count: number, noun: string) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

const contents = ({ photoCount, proofCount }: Counts) =>
  proofCount > 0
    ? `the database, ${counted(photoCount, 'photo')} and ${counted(proofCount, 'signed proof')}`
    : `the database and ${counted(photoCount, 'photo')}`;

function warnOfFiles(named: NamedFile[], heading: string) {
  if (named.length === 0) return;
  console.error(`\n${heading}`);
  for (const { key, name } of named) {
    console.error(`  ${name}\n    photos/${key}`);
  }
}

/** Fails the command, so that a nightly job tells someone. */
function failForFiles(named: NamedFile[], heading: string) {
  warnOfFiles(named, heading);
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

function reportLosses({ laterPhotoCount, laterProofs }: LaterFiles) {
  console.log(
    '\nAsk every server to sign in soon. Phones keep 30 days of attempts, and send again those that the backup lacks.'
  );
  if (laterPhotoCount > 0) {
    console.log(
      `Kept ${counted(laterPhotoCount, 'photo')} from after the backup, for those attempts.`
    );
  }
  console.log(
    '\nAny proof signed since the backup is no longer on record. Ask its server to sign it again.'
  );
  if (laterProofs.length === 0) return;
  console.log(
    `Kept ${counted(laterProofs.length, 'PDF')} from such signings. They are on no job, and a court may have them, so copy them to your case files:`
  );
  for (const { key, storedAt } of laterProofs) {
    console.log(`  ${new Date(storedAt).toISOString()}\tphotos/${key}`);
  }
}

/** One import can make thousands, which would bury the rest of the report. */
const MAX_PRINTED_CHANGES = 100;

function reportLostChanges(lines: string[] | null, setAsideIn?: string) {
  if (!lines || !setAsideIn) {
    console.log(
      '\nNew jobs, edits, corrections, voids, moves, mailings and closings made since the backup are lost. Repeat them. Each service that a phone sends again is flagged in Incoming, since it may have been voided.'
    );
  } else if (lines.length > 0) {
    console.log(
      `\nThe backup lacks ${counted(lines.length, 'change')} that no phone will send again. Repeat each, after its attempt is back if it has one. They are also listed in ${lostChangesIn(setAsideIn)}:`
    );
    for (const line of lines.slice(0, MAX_PRINTED_CHANGES)) {
      console.log(`  ${line}`);
    }
    const rest = lines.length - MAX_PRINTED_CHANGES;
    if (rest > 0) console.log(`  …and ${rest} more in that file`);
  }
  console.log(
    '\nChanges to rules, clients, profiles, the company and its wording are lost too, and are not listed.'
  );
}

async function runBackup(folder: string) {
  const config = readConfig();
  const backup = await backUp(config, folder);
  const { photoCount, proofCount, linkedCount, unlinkableCount } = backup;
  console.log(`Backed up ${contents(backup)} to ${folder}.`);
  if (linkedCount > 0) {
    console.log(
      `Copied ${photoCount + proofCount - linkedCount}, and shared ${linkedCount} with earlier backups.`
    );
  }
  if (unlinkableCount > 0) {
    console.log(
      `Copied ${counted(unlinkableCount, 'file')} again, because the disk refused a hard link to the earlier backup.`
    );
  }
  warnOfFiles(
    backup.damagedEarlier,
    'These files are whole in this backup, but damaged in earlier ones. Check the backup disk:'
  );
  failForFiles(
    backup.damagedInDataDir,
    `These files are missing or altered in ${config.dataDir}, but whole in this backup. Copy them back:`
  );
  failForFiles(
    backup.lostFiles,
    'These files were missing or altered in the data folder. Look for them in an earlier backup. If none has a photo, record it as lost on its proof:'
  );
}

async function runRestore(folder: string, options: { replace?: boolean }) {
  const config = readConfig();
  const restored = await restore(config, folder, options);
  const { manifest, setAsideIn } = restored;
  console.log(
    `Restored ${contents(restored)}, as of ${manifest.createdAt}, to ${config.dataDir}.`
  );
  if (setAsideIn) console.log(`What was there is now in ${setAsideIn}.`);
  reportAccounts(restored.activeUsers);
  reportLosses(restored);
  reportLostChanges(restored.lostChanges, setAsideIn);
  warnOfFiles(
    restored.recoveredFiles,
    `These files are missing or altered in the backup. The good copies in ${config.dataDir} were kept:`
  );
  failForFiles(
    restored.lostFiles,
    `All else is restored, but these files are missing or altered in the backup. Copy them from another into ${config.dataDir}:`
  );
}

/** A file that the database has never heard of is kept, so nothing is lost. */
function allowUnlistedBucket(error: unknown): LaterFiles {
  if (!fits(/with 403 AccessDenied/, error)) throw error;
  console.log(
    '\nThe key may not list the bucket. Photos from after the backup can still rejoin their attempts, and the other photos and signed proofs are never deleted.'
  );
  return { laterPhotoCount: 0, laterProofs: [] };
}

const runAfterRestore = () =>
  withDatabase(async (db) => {
    reportAccounts(await signEveryoneOut(db));
    const media = await openMediaStore(readConfig());
    reportLosses(await recordRestore({ db, media }).catch(allowUnlistedBucket));
    reportLostChanges(null);
  });

export function addBackupCommands(program: Command) {
  program
    .command('backup')
    .description(
      'copy the database, and new photos and proofs, even while serving'
    )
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
