import { type Command, InvalidArgumentError, Option } from 'commander';
import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';

import {
  type ImportPreview,
  LIMITS,
  type PreviewRequest,
  type Sheet,
  foldedKey,
  readDay,
  sameWords,
} from '@psf/core';

import { listClients } from '../clients/service';
import type { Db } from '../db';
import { scoreHeadings } from '../imports/headingRow';
import { importJobs, previewImport, readSheets } from '../imports/service';
import { fileTooLarge } from '../imports/sheets/faults';
import { findAccountByEmail } from '../users/queries';
import {
  describeJobs,
  describeRefusal,
  describeRemarks,
  describeResult,
} from './importReport';
import { withDatabase } from './withDatabase';

/** Who a job's timeline says created it. */
const THE_COMMAND = {
  id: '00000000-0000-0000-0000-000000000000',
  name: 'psf jobs import',
};

const DATE_ORDERS = {
  'month-first': 'monthFirst',
  'day-first': 'dayFirst',
} as const;

interface ImportOptions {
  client: string;
  server?: string;
  due?: string;
  sheet?: string;
  dates?: keyof typeof DATE_ORDERS;
  receivedNow?: boolean;
  dryRun?: boolean;
}

const quoted = (items: { name: string }[]) =>
  items.map(({ name }) => `"${name}"`).join(', ');

function readDue(text: string) {
  const day = readDay(text);
  if (day?.startsWith('20')) return day;
  throw new InvalidArgumentError('Give a date, such as 2027-03-04.');
}

async function findClientId(db: Db, name: string) {
  const clients = await listClients(db);
  const alike = clients.filter((it) => foldedKey(it.name) === foldedKey(name));
  const client =
    alike.length === 1 ? alike[0] : alike.find((it) => it.name === name);
  if (client) return client.id;
  const known = clients.length > 0 ? ` There are ${quoted(clients)}.` : '';
  throw new Error(`No client is named "${name}". Add it in the app.${known}`);
}

async function findServerId(db: Db, email: string) {
  const account = await findAccountByEmail(db, email);
  if (account?.user.active) return account.user.id;
  throw new Error(`No active user has the email ${email}.`);
}

/** Never chooses between two sheets that both list jobs. */
function chooseSheet(sheets: Sheet[], name?: string) {
  const fitting = sheets.filter((sheet) =>
    name === undefined
      ? sheets.length === 1 || scoreHeadings(sheet.rows) > 0
      : sameWords(sheet.name, name)
  );
  const [sheet, another] = fitting;
  if (sheet && !another) return sheet;
  throw new Error(`Give --sheet with one of ${quoted(sheets)}.`);
}

async function readSheetsAt(path: string) {
  const file = await stat(path).catch(() => null);
  if (!file?.isFile()) throw new Error(`${path} is not a file.`);
  if (file.size > LIMITS.sheetBytes) throw fileTooLarge();
  return readSheets(await readFile(path));
}

const countOf = ({ rows }: ImportPreview, state: string) =>
  rows.filter((row) => row.state === state).length;

async function importSheet(db: Db, { rows }: Sheet, options: ImportOptions) {
  const request = {
    rows,
    clientId: await findClientId(db, options.client),
    assignedUserId: options.server && (await findServerId(db, options.server)),
    dueDate: options.due,
    dateOrder: options.dates && DATE_ORDERS[options.dates],
    receivedAt: options.receivedNow ? new Date().toISOString() : null,
  } satisfies PreviewRequest;
  const preview = await previewImport(db, request);
  for (const line of describeRemarks(preview)) console.error(line);
  const refusal = describeRefusal(preview);
  if (refusal) throw new Error(`${refusal}\nNothing was imported.`);

  const created = countOf(preview, 'ready');
  if (options.dryRun) console.log(describeJobs(preview));
  else if (created > 0) {
    const input = { ...request, id: randomUUID(), jobCount: created };
    await importJobs(db, THE_COMMAND, input);
  }
  const duplicates = countOf(preview, 'duplicate');
  console.log(describeResult({ created, duplicates }, options.dryRun));
}

export function addJobsCommand(program: Command) {
  program
    .command('jobs')
    .description('manage jobs')
    .command('import')
    .description("make jobs from a client's workbook or CSV file, all or none")
    .argument('<file>')
    .requiredOption('--client <name>', 'whose jobs they are')
    .option('--server <email>', 'for the rows that name no server')
    .option('--due <date>', 'for the rows that give no due date', readDue)
    .option('--sheet <name>', 'if several sheets list jobs')
    .addOption(
      new Option('--dates <order>', 'how the file writes 3/4/27').choices(
        Object.keys(DATE_ORDERS)
      )
    )
    .option('--received-now', 'record that the papers were received now')
    .option('--dry-run', 'print the jobs, and store nothing')
    .action(async (path: string, options: ImportOptions) => {
      const sheet = chooseSheet(await readSheetsAt(path), options.sheet);
      await withDatabase((db) => importSheet(db, sheet, options));
    });
}
