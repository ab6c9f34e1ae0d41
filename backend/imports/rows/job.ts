// Reads the job that a row describes, without asking the database.
import {
  LIMITS,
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
const NO_HAZARD = /^(n|no|false|0)$/i;
/** `And all other occupants` names nobody. */
const TWO_NAMES = /[\n;]| (and|&) (?!all |any |other |occupants)/i;
const BULLET = /^([-*•]|\d\d?[.)])\s+/;

export interface RowSettings extends Pick<
  PreviewRequest,
  'assignedUserId' | 'documents'
> {
  dates: DateReading;
  /** The active ones, under their folded names and emails. */
  users: Map<string, User[]>;
  /** The unused columns that name a further person, such as a co-debtor. */
  furtherPeople: number[];
}

export const NAME_PARTS = [
  'firstName',
  'middleName',
  'lastName',
  'nameSuffix',
] as const;

/** A sheet that names no recipient lists the defendants to serve. */
function readName(cells: RowCells) {
  const hasOwnColumn =
    cells.hasColumn('recipientName') || NAME_PARTS.some(cells.hasColumn);
  return (
    cells.lines('recipientName') ||
    NAME_PARTS.map(cells.text).filter(Boolean).join(' ') ||
    (hasOwnColumn ? '' : cells.lines('defendant'))
  );
}

function readRecipient(cells: RowCells, { furtherPeople }: RowSettings) {
  const written = readName(cells);
  const name = written.replace(/\s+/g, ' ');
  const isBusiness = BUSINESS.test(fold(name));
  const further = cells.filledAt(furtherPeople).join(' ');
  if (!name) {
    cells.fault('recipientName', 'The recipient is missing.');
  } else if (further) {
    cells.notice(
      'recipientName',
      `The row also names ${further.slice(0, LIMITS.textLength)}, who gets no job from it.`
    );
  } else if (
    TWO_NAMES.test(written) &&
    !isBusiness &&
    !cells.isFixed('recipientName')
  ) {
    cells.notice(
      'recipientName',
      'This may be two people. Each needs a job of their own.'
    );
  }
  return {
    recipientName: name,
    recipientKind: isBusiness ? 'business' : 'person',
  } as const;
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
    .filter(Boolean)
    // One too many is enough for a fault.
    .slice(0, LIMITS.documentsPerJob + 1);
  return listed.length > 0 ? listed : documents;
}

function readHazard(cells: RowCells) {
  const hazard = cells.lines('hazard');
  return NO_HAZARD.test(hazard) ? '' : hazard;
}

/** What cannot be read is left empty, with a fault among `cells.faults`. */
export function readJob(cells: RowCells, settings: RowSettings): PreviewJob {
  return {
    caseNumber: cells.numberText('caseNumber'),
    ...readRecipient(cells, settings),
    ...readAddress(cells),
    county: cells.text('county'),
    pinSource: null,
    documents: readDocuments(cells, settings),
    dueDate: readDueDate(cells, settings.dates),
    court: cells.text('court'),
    plaintiff: cells.text('plaintiff'),
    defendant: cells.text('defendant'),
    clientReference: cells.numberText('clientReference'),
    assignedUserId: readServer(cells, settings),
    isRush: readRush(cells),
    instructions: cells.lines('instructions'),
    hazard: readHazard(cells),
  };
}
