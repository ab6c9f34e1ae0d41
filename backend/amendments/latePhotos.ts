import { randomUUID } from 'node:crypto';

import { type Amendment, applyAmendments } from '@psf/core';

import { lockAttempt, saveAmendments } from '../attempts/queries';
import { inTransaction } from '../db';
import { decisionBy } from '../jobs/events';
import { lockStoredJobs } from '../jobs/queries';
import { saveJob } from '../jobs/saveJob';
import type { OnLatePhoto } from '../photos/service';

/** Only the hash that the attempt recorded shows that this is the photo that it lacked. */
export const attachLatePhoto: OnLatePhoto = (db, user, photo) =>
  inTransaction(db, async (trx) => {
    const original = await lockAttempt(trx, photo.attemptId);
    if (original?.userId !== user.id) return;
    const { jobId, missingPhotos = [] } = applyAmendments(original);
    const isMissed = missingPhotos.some(
      ({ id, sha256 }) => id === photo.id && sha256 === photo.sha256
    );
    const [job] = isMissed ? await lockStoredJobs(trx, [jobId]) : [];
    if (!job) return;

    const by = decisionBy(user);
    const amendment: Amendment = {
      ...{ id: randomUUID(), reason: '', ...by },
      kind: 'photoArrived',
      photoId: photo.id,
    };
    const amendments = [...(original.amendments ?? []), amendment];
    await saveAmendments(trx, { ...original, amendments }, job);
    await saveJob(trx, job, by, {
      cause: { kind: 'amended', attemptId: original.id, amendment },
    });
  });
