import type { Command } from 'commander';

import { type RenewalCounts, takeRenewalSteps } from '@psf/core';

import { listPinDoubts } from '../addressFiles/pinDoubts';
import { previewRenewal, renewPins } from '../addressFiles/renewal';
import type { Db } from '../db';
import {
  deleteRetiredSources,
  describeSkips,
  importAddresses,
  listSources,
  retireSource,
} from '../geocoding/import/service';
import { commandAuthor } from './commandAuthor';
import { withDatabase } from './withDatabase';

const grouped = (count: number) => count.toLocaleString('en-US');

const shareText = ({ checked, improved }: RenewalCounts) =>
  `${grouped(improved)} of the ${grouped(checked)} ZIP-center pins of open jobs`;

const countRenewable = (db: Db) =>
  takeRenewalSteps((cursor) => previewRenewal(db, cursor));

async function dryRun(db: Db) {
  console.log(`${shareText(await countRenewable(db))} would improve.`);
}

async function renew(db: Db) {
  const by = commandAuthor('psf addresses');
  const counts = await takeRenewalSteps((cursor) => renewPins(db, by, cursor));
  console.log(`Renewed ${shareText(counts)}.`);
  for (const doubt of await listPinDoubts(db)) {
    const { recipientName, addressLine, likely, stored } = doubt;
    console.log(
      `  Check ${recipientName}: ${addressLine} seems to be in ${likely}, not ${stored}.`
    );
  }
}

async function importFiles(db: Db, paths: string[], renewsPins = false) {
  const files = await importAddresses(db, paths, (path, { count }) =>
    console.error(`${path}: ${grouped(count)} read`)
  );
  for (const { name, kind, count, replaced, skips } of files) {
    const earlier = replaced.map((old) =>
      old === name ? 'its earlier import' : old
    );
    const replacing = earlier[0]
      ? `, in place of ${earlier.join(' and ')}`
      : '';
    console.log(
      `Imported ${name}: ${grouped(count)} address ${kind}${replacing}.`
    );
    for (const skip of describeSkips(skips)) console.log(`  Left out ${skip}.`);
  }
  if (renewsPins) return renew(db);
  const counts = await countRenewable(db);
  if (counts.improved > 0) {
    console.log(
      `${shareText(counts)} would improve. Run psf addresses renew-pins.`
    );
  }
}

async function list(db: Db) {
  const sources = await listSources(db);
  if (sources.length === 0) console.log('No addresses are imported.');
  for (const { name, importedAt } of sources) {
    console.log(`${name}\t${importedAt}`);
  }
}

async function remove(db: Db, name: string) {
  if (!(await retireSource(db, { name }))) {
    throw new Error(`No import is named ${name}. See psf addresses list.`);
  }
  await deleteRetiredSources(db);
  console.log(`Removed ${name}. Jobs keep the pins that they have.`);
}

export function addAddressesCommand(program: Command) {
  const addresses = program
    .command('addresses')
    .description('manage the address data that pins come from');
  addresses
    .command('import')
    .description(
      'import Census TIGER ADDRFEAT zips, or OpenAddresses GeoJSON or CSV files'
    )
    .argument('<files...>')
    .option('--renew-pins', 'then do as renew-pins does')
    .action((paths: string[], options: { renewPins?: boolean }) =>
      withDatabase((db) => importFiles(db, paths, options.renewPins), {
        mayCreate: true,
      })
    );
  addresses
    .command('renew-pins')
    .description("look up again the open jobs' pins that are only a ZIP center")
    .option('--dry-run', 'count them, and change nothing')
    .action((options: { dryRun?: boolean }) =>
      withDatabase(options.dryRun ? dryRun : renew)
    );
  addresses
    .command('list')
    .description('list what is imported')
    .action(() => withDatabase(list));
  addresses
    .command('remove')
    .description('remove one import')
    .argument('<name>', 'as psf addresses list shows it')
    .action((name: string) => withDatabase((db) => remove(db, name)));
}
