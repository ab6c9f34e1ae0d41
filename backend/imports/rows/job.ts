// Reads the job that a row describes, without asking the database.
import {
  type PreviewJob,
  type PreviewRequest,
  type User,
  fold,
} from '@psf/core';

import { readAddress } from './address';
import type { RowCells } from './cells';
import { type DateReading, readDueDate } from './dueDate';

const BUSINESS =
  /\b(inc|incorporated|corp|corporation|company|p?l l c|p?llc|llp|l ?p|ltd)$/;
const RUSH = /^(y|yes|x|true|1|rush|urgent|high|same day|asap)$/;
const NO_RUSH = /^(|n|no|false|0|routine|standard|normal|regular|medium|low)$/;
const BULLET = /^([-*•]|\d\d?[.)])\s+/;

export interface RowSettings extends Pick<
  PreviewRequest,
  'assignedUserId' | 'documents'
> {
  dates: DateReading;
  /** The active ones, under their folded names and emails. */
  users: Map<string, User[]>;
}

export const NAME_PARTS = [
  'firstName',
  'middleName',
  'lastName',
  'nameSuffix',
] as const;

/** A sheet that names no recipient lists the defendants to serve. */
function readRecipient(cells: RowCells) {
  const hasOwnColumn =
    cells.hasColumn('recipientName') || NAME_PARTS.some(cells.hasColumn);
  const name =
    cells.text('recipientName') ||
    NAME_PARTS.map(cells.text).filter(Boolean).join(' ') ||
    (hasOwnColumn ? '' : cells.text('defendant'));
  if (!name) cells.fault('recipientName', 'The recipient is missing.');
  return name;
}

function readServer(cells: RowCells, { users, assignedUserId }: RowSettings) {
  const name = cells.text('server');
  if (!name) return assignedUserId ?? null;
  const found = users.get(fold(name)) ?? [];
  const [user, another] = found;
  if (user && !another) return user.id;
  cells.fault(
    'server',
    user
      ? `Several users are named ${name}. Give an email.`
      : `No active user has the name or email "${name}".`,
    found.map(({ email }) => email)
  );
  return null;
}

function readRush(cells: RowCells) {
  const word = fold(cells.text('isRush').replace(/[✓✔☑]/, 'yes'));
  if (!RUSH.test(word) && !NO_RUSH.test(word)) {
    cells.fault('isRush', 'Say whether this is a rush.', ['Yes', 'No']);
  }
  return RUSH.test(word);
}

function readDocuments(cells: RowCells, { documents = [] }: RowSettings) {
  const listed = cells
    .lines('documents')
    .split(/[\n;|]/)
    .map((name) => name.trim().replace(/\s+/g, ' ').replace(BULLET, ''))
    .filter(Boolean);
  return listed.length > 0 ? listed : documents;
}

/** Excel turns a number such as `2027-01` into a date, and its digits are gone. */
function readNumber(cells: RowCells, field: 'caseNumber' | 'clientReference') {
  const text = cells.text(field);
  if (cells.day(field)) {
    cells.fault(field, 'The spreadsheet made a date of this number.', [text]);
  }
  return text;
}

/** What cannot be read is left empty, with a fault among `cells.faults`. */
export function readJob(cells: RowCells, settings: RowSettings): PreviewJob {
  const recipientName = readRecipient(cells);
  return {
    caseNumber: readNumber(cells, 'caseNumber'),
    recipientName,
    recipientKind: BUSINESS.test(fold(recipientName)) ? 'business' : 'person',
    ...readAddress(cells),
    county: cells.text('county'),
    pinSource: null,
    documents: readDocuments(cells, settings),
    dueDate: readDueDate(cells, settings.dates),
    court: cells.text('court'),
    plaintiff: cells.text('plaintiff'),
    defendant: cells.text('defendant'),
    clientReference: readNumber(cells, 'clientReference'),
    assignedUserId: readServer(cells, settings),
    isRush: readRush(cells),
    instructions: cells.lines('instructions'),
    hazard: cells.lines('hazard'),
  };
}
