// Which of a job's mailings a proof tells of.
import { type AmendedAttempt, type Mailing, sameWords } from '@psf/core';

import { doorTimeOf } from '../attempts/standing';
import type { StoredJob } from '../jobs/rows';

export interface MailingFacts extends Omit<
  Mailing,
  'jobId' | 'recording' | 'voiding'
> {
  /** The signer recorded it as sent by themselves. A name alone can be a colleague's. */
  isOwn: boolean;
}

/**
 * A mailing that follows another service belongs to the proof of that one. One
 * that was on record before that service arrived stays where it was sworn to.
 */
export function swornMailings(
  { job, mailings }: { job: StoredJob; mailings: Mailing[] },
  userId: string,
  otherServices: AmendedAttempt[]
): MailingFacts[] {
  const follows = ({ date, recording }: Mailing, service: AmendedAttempt) =>
    date >= doorTimeOf(service, job).slice(0, 10) &&
    recording.at >= (service.filing?.at ?? service.receivedAt);
  return mailings
    .filter((mailing) => !otherServices.some((it) => follows(mailing, it)))
    .map(({ jobId, voiding, recording, ...mailing }) => ({
      ...mailing,
      isOwn:
        recording.userId === userId &&
        sameWords(mailing.sender, recording.userName),
    }));
}
