import { CLOCK_TOLERANCE_MS, type Decision, type FieldEdit } from '@psf/core';

import type { Change, Choices } from './merge';

export interface SignedChange extends Change {
  /** Undefined if the backend does not say. */
  by: Decision | undefined;
}

/** What others have saved since a form opened. Nothing is saved while it is shown. */
export interface Review {
  changes: SignedChange[];
  /** Puts their changes in the form, with every conflict settled. */
  accept: (choices: Choices) => void;
  acceptAndSave: (choices: Choices) => void;
  /** Leaves the form as it is, so that the next Save asks again. */
  postpone: () => void;
}

export const withEditors = (changes: Change[], edits: FieldEdit[]) =>
  changes.map((change): SignedChange => ({
    ...change,
    by: edits
      .filter(({ field }) => change.sources.includes(field))
      .sort((a, b) => a.at.localeCompare(b.at))
      .at(-1),
  }));

/** What others may have edited since a time by this device's clock. */
export const editedByOthersSince = (
  edits: FieldEdit[],
  ownId: string | undefined,
  time = Infinity
) =>
  edits
    .filter(({ userId }) => userId !== ownId)
    .filter(({ at }) => Date.parse(at) > time - CLOCK_TOLERANCE_MS)
    .map(({ field }) => field);
