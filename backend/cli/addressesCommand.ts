import type { Command } from 'commander';

import type { Db } from '../db';
import {
  deleteRetiredSources,
  describeSkips,
  importAddresses,
  listSources,
  retireSource,
} from '../geocoding/import/service';
import { withDatabase } from './withDatabase';

const grouped = (count: number) => count.toLocaleString('en-US');

async function importFiles(db: Db, paths: string[]) {
  const files = await importAddresses(db, paths, (path, count) =>
    console.error(`${path}: ${grouped(count)} read`)
  );
  for (const { name, kind, count, replaced, skips } of files) {
    const replacing = replaced ? ', in place of its earlier import' : '';
    console.log(
      `Imported ${name}: ${grouped(count)} address ${kind}${replacing}.`
    );
    for (const skip of describeSkips(skips)) console.log(`  Left out ${skip}.`);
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
  if (!(await retireSource(db, name))) {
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
    .description('import Census TIGER ADDRFEAT zips or OpenAddresses CSV files')
    .argument('<files...>')
    .action((paths: string[]) =>
      withDatabase((db) => importFiles(db, paths), { mayCreate: true })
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
