// What the replaced database knew, and no phone will send again.
import type Sqlite from 'better-sqlite3';

import {
  type Amendment,
  type Attempt,
  type JobChange,
  addressText,
} from '@psf/core';

import { hasSqliteFile } from '../db/emptiness';
import type { StoredEvent } from '../jobs/events';
import { type JobRow, attemptName, jobName } from './fileNames';
import { lostAccountChanges } from './lostAccounts';
import { hasTable, readCopy } from './mediaFiles';

const because = (reason = '') => (reason ? `. Reason: ${reason}` : '');

/** Null for a review, whose flags show again by themselves. */
function amendmentText(amendment: Amendment, attempt: string) {
  switch (amendment.kind) {
    case 'void':
      return `voided ${attempt}`;
    case 'reinstate':
      return `reinstated ${attempt}`;
    case 'move':
      return `moved ${attempt} to ${jobName(amendment.to)}`;
    case 'correct': {
      const { address, distanceM, ...changes } = amendment.changes;
      const values = { ...changes, address: address && addressText(address) };
      return `corrected ${attempt} to ${JSON.stringify(values)}`;
    }
    default:
      return null;
  }
}

function changeText(change: JobChange) {
  if (change.field !== 'address' && change.field !== 'otherAddress') {
    return `${change.field} to ${JSON.stringify(change.to)}`;
  }
  const { from, to } = change;
  if (!to) return `removed ${addressText(from ?? {})}`;
  const pin = to.pinSource === 'manual' && `pinned at ${to.lat}, ${to.lon}`;
  const facts = [to.county, to.addressKind, pin, to.isRuledOut && 'ruled out'];
  return `${change.field} to ${addressText(to)} (${facts.filter(Boolean).join(', ')})`;
}

function nameAttempt(database: Sqlite.Database, id: string) {
  const row = database
    .prepare<[string], { record: string }>(
      'select record from attempts where id = ?'
    )
    .get(id);
  return row ? attemptName(JSON.parse(row.record) as Attempt) : 'an attempt';
}

function eventText(
  database: Sqlite.Database,
  event: StoredEvent,
  jobId: string
) {
  switch (event.kind) {
    case 'created':
      return 'created the job';
    case 'edited':
      return `edited the job: ${event.changes.map(changeText).join('; ')}`;
    case 'assigned':
      return `assigned the job to ${event.to?.name ?? 'nobody'}`;
    case 'photoLost':
      return `recorded a photo of ${nameAttempt(database, event.attemptId)} as lost${because(event.reason)}`;
    case 'amended': {
      const { amendment, attemptId } = event;
      // A move is an event of both its jobs.
      if (amendment.kind === 'move' && amendment.jobId === jobId) return null;
      const text = amendmentText(amendment, nameAttempt(database, attemptId));
      return text && text + because(amendment.reason);
    }
    case 'mailed': {
      const { date, sender, city, address, trackingNumber } = event.mailing;
      const way = [event.mailing.class, trackingNumber].join(' ').trim();
      return `recorded a mailing of ${date} by ${sender}, from ${city} to ${address} (${way})`;
    }
    case 'mailingVoided':
      return `voided the mailing of ${event.mailing.date}${because(event.mailing.voiding?.reason)}`;
    case 'proofSigned':
      return `${event.isOnPaper ? 'marked as signed on paper' : 'signed'} the ${event.proof.title}`;
    case 'reopened':
      return `reopened the job${because(event.reason)}`;
    case 'closed':
      if (event.to === 'served') return null;
      return `${event.to === 'cancelled' ? 'cancelled the job' : 'closed the job as not served'}${because(event.reason)}`;
    default:
      return null;
  }
}

/** A timeline only grows, so the two databases agree up to one event. */
function changesSince(replaced: Sqlite.Database, restored: Sqlite.Database) {
  if (!hasTable(replaced, 'jobEvents')) return null;
  const kept = restored.prepare('select 1 from jobEvents where id = ?');
  const newestFirst = replaced.prepare<[], JobRow & { jobId: string }>(
    `select jobId, caseNumber, recipientName, record
    from jobEvents cross join jobs on jobs.id = jobId order by jobEvents.seq desc`
  );
  const lines: string[] = [];
  for (const row of newestFirst.iterate()) {
    const event: StoredEvent = JSON.parse(row.record);
    if (kept.get(event.id)) break;
    const text = eventText(replaced, event, row.jobId);
    if (text)
      lines.push(`${event.at}  ${jobName(row)}: ${event.userName} ${text}`);
  }
  // What was typed must not pass for another line, or steer a terminal.
  return [...lostAccountChanges(replaced, restored), ...lines.reverse()].map(
    (line) => line.replace(/\p{Cc}+/gu, ' ')
  );
}

/** Accounts, then jobs, oldest first. Null if the database in `dataDir` is gone, or cannot be read. */
export function listLostChanges(dataDir: string, staged: string) {
  if (!hasSqliteFile(dataDir)) return null;
  try {
    return readCopy(dataDir, (replaced) =>
      readCopy(staged, (restored) => changesSince(replaced, restored))
    );
  } catch {
    // Damage is the usual reason to restore, and no form of it may stop one.
    return null;
  }
}
