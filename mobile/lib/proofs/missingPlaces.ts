// Where each thing that a proof lacks is filled in, and by whom.
import type { ProofSource } from '@psf/core';

/** `office` stands for any that only a coordinator can open. */
export type MissingPlace = ProofSource | 'office';

interface Reader {
  isCoordinator: boolean;
  /** A job that has been reassigned is not, and its mailings go with it. */
  isJobOnPhone: boolean;
}

/** Null for a source that this release does not know. */
export function placeOfMissing(
  source: ProofSource,
  { isCoordinator, isJobOnPhone }: Reader
): MissingPlace | null {
  const isOpenToServer: Record<ProofSource, boolean> = {
    job: false,
    company: false,
    wording: false,
    user: false,
    photo: false,
    profile: true,
    attempt: true,
    mailing: isJobOnPhone,
  };
  if (!(source in isOpenToServer)) return null;
  return isCoordinator || isOpenToServer[source] ? source : 'office';
}
