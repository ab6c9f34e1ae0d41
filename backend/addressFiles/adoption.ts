// Makes the place where a server stood the pin of the address that they visited.
import {
  type PinAdoption,
  type Point,
  type User,
  applyAmendments,
  betterPinFrom,
  pinOfVisit,
  visitedAddressOf,
} from '@psf/core';

import { findAttempt } from '../attempts/queries';
import { type Db, inTransaction } from '../db';
import { HttpError, notFound, stale } from '../http/errors';
import { decisionBy } from '../jobs/events';
import { saveJob } from '../jobs/saveJob';
import { lockJob, readJob } from '../jobs/service';
import { movePins } from './movePins';

const isAt = (one: Point, other: Point) =>
  one.lat === other.lat && one.lon === other.lon;

const conflict = (message: string) => new HttpError('conflict', message);

export const adoptPin = (
  db: Db,
  caller: User,
  jobId: string,
  { attemptId, from }: PinAdoption
) =>
  inTransaction(db, async (trx) => {
    // An amendment takes this lock too, so the attempt stays as it is read.
    const job = await lockJob(trx, jobId);
    const original = await findAttempt(trx, attemptId);
    if (!original) throw notFound('attempt');
    const attempt = applyAmendments(original);
    if (attempt.jobId !== jobId)
      throw conflict('This attempt is on another job.');
    const pin = pinOfVisit(attempt);
    if (!pin) {
      throw conflict(
        'This attempt is void, was at a wrong address, or has a position that is in doubt.'
      );
    }
    const address = visitedAddressOf(job, attempt);
    if (address && isAt(address, pin)) return readJob(trx, jobId);
    if (!address || address.isRuledOut || !isAt(address, from)) {
      throw stale('address');
    }
    if (!betterPinFrom(job, attempt)) {
      throw conflict('The pin is already as close as this position can tell.');
    }

    // Apps up to 1.3.0 cannot save an attempt at a main pin of the source `visit`.
    const pinSource = address.id === null ? 'manual' : 'visit';
    const { fields } = await movePins(trx, job, ({ id }) =>
      id === address.id ? { ...pin, pinSource } : undefined
    );
    await saveJob(trx, job, decisionBy(caller), { fields });
    return readJob(trx, jobId);
  });
