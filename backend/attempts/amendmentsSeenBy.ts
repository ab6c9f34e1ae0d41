// A moved attempt tells of two jobs. A server who reads it only because one of
// them is theirs is told nothing of the other.
import {
  type Amendment,
  type Attempt,
  type CorrectedValues,
  type JobHeading,
  type User,
  applyAmendments,
} from '@psf/core';

const withoutJobDetails = ({ address, papers, ...values }: CorrectedValues) =>
  values;

function amendmentsOn(jobId: string, original: Attempt) {
  const named = (job: JobHeading): JobHeading =>
    job.id === jobId
      ? job
      : { id: job.id, caseNumber: '', recipientName: 'Another job' };
  let onJobId = original.jobId;
  return original.amendments?.map((amendment): Amendment => {
    if (amendment.kind === 'move') {
      onJobId = amendment.jobId;
      return {
        ...amendment,
        from: named(amendment.from),
        to: named(amendment.to),
        address: onJobId === jobId ? amendment.address : undefined,
      };
    }
    if (amendment.kind !== 'correct' || onJobId === jobId) return amendment;
    return {
      ...amendment,
      changes: withoutJobDetails(amendment.changes),
      replaced: withoutJobDetails(amendment.replaced),
    };
  });
}

/** `jobId` is the job through which it is read: by default, the one that it is on. */
export const seenBy =
  (reader: Pick<User, 'id' | 'role'>, jobId?: string) =>
  (original: Attempt): Attempt => {
    const seesAll =
      reader.role === 'coordinator' || reader.id === original.userId;
    if (seesAll || !original.amendments?.some(({ kind }) => kind === 'move')) {
      return original;
    }
    const ownJobId = jobId ?? applyAmendments(original).jobId;
    return {
      ...original,
      ...(original.jobId !== ownJobId && { basis: null, address: undefined }),
      amendments: amendmentsOn(ownJobId, original),
    };
  };
