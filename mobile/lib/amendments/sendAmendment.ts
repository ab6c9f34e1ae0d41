import type { AmendmentInput, Attempt } from '@psf/core';

import { isConflict } from '@/lib/office/saveErrors';

export type AmendmentRequest = Omit<AmendmentInput, 'id' | 'amendmentCount'>;

export interface SendResult {
  /**
   * - `recordedEarlier`: an earlier try, which differed, had gone through.
   * - `overtaken`: someone else amended the attempt first. Nothing was recorded.
   */
  status: 'recorded' | 'recordedEarlier' | 'overtaken';
  latest: Attempt;
}

interface Calls {
  amend: (attemptId: string, amendment: AmendmentInput) => Promise<Attempt>;
  read: (attemptId: string) => Promise<Attempt>;
}

/** Amends the attempt only as it was `seen`. Every try must have the same id. */
export async function sendAmendment(
  { amend, read }: Calls,
  seen: Attempt,
  request: AmendmentRequest & { id: string }
): Promise<SendResult> {
  const amendmentCount = seen.amendments?.length ?? 0;
  try {
    const latest = await amend(seen.id, { ...request, amendmentCount });
    return { status: 'recorded', latest };
  } catch (error) {
    if (!isConflict(error)) throw error;
    const latest = await read(seen.id);
    const { amendments = [] } = latest;
    if (amendments.some(({ id }) => id === request.id)) {
      return { status: 'recordedEarlier', latest };
    }
    if (amendments.length === amendmentCount) throw error;
    return { status: 'overtaken', latest };
  }
}
