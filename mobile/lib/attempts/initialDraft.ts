import type { Draft, PhoneFlag } from '@psf/core';

/** What a form opens with. An edit also has the flags that it was saved with. */
export type InitialDraft =
  | { mode: 'new' | 'resumed'; draft: Draft }
  | { mode: 'edit'; draft: Draft; flags: PhoneFlag[]; isResumed: boolean };

/** The form opens with input that was stored earlier, and never saved. */
export const isResumed = (initial: InitialDraft) =>
  initial.mode === 'edit' ? initial.isResumed : initial.mode === 'resumed';

export const wasSavedWith = (initial: InitialDraft, flag: PhoneFlag) =>
  initial.mode === 'edit' && initial.flags.includes(flag);
