import type { Draft, PhoneFlag } from '@psf/core';

/** What a form opens with. An edit also has the flags that it was saved with. */
export type InitialDraft =
  | { mode: 'new' | 'resumed'; draft: Draft }
  | { mode: 'edit'; draft: Draft; flags: PhoneFlag[] };

export const wasSavedWith = (initial: InitialDraft, flag: PhoneFlag) =>
  initial.mode === 'edit' && initial.flags.includes(flag);
