import type { Draft } from '@psf/core';

import type { Outbox } from '@/lib/outbox/types';
import { Observable } from '@/lib/storage/observable';

import { type InitialDraft, isResumed } from './initialDraft';

export interface AutosaveState {
  /** The server has entered something. A fix alone is not input. */
  hasInput: boolean;
  /** The last write of the draft failed. */
  hasAutosaveFailed: boolean;
}

interface AutosaveOptions {
  initial: InitialDraft;
  outbox: Pick<Outbox, 'keepDraft' | 'keepEdit'>;
  getDraft(): Draft;
}

/** Stores a draft or an edit from its first input on. */
export function createDraftAutosave({
  initial,
  outbox,
  getDraft,
}: AutosaveOptions) {
  const state = new Observable<AutosaveState>({
    hasInput: isResumed(initial),
    hasAutosaveFailed: false,
  });

  const keep = (form: Draft) =>
    initial.mode === 'edit' ? outbox.keepEdit(form) : outbox.keepDraft(form);

  async function write() {
    if (!state.get().hasInput) return;
    const hasAutosaveFailed = await keep(getDraft()).then(
      () => false,
      () => true
    );
    if (hasAutosaveFailed !== state.get().hasAutosaveFailed) {
      state.patch({ hasAutosaveFailed });
    }
  }

  function handleInput() {
    if (!state.get().hasInput) state.patch({ hasInput: true });
    return write();
  }

  return { state, write, handleInput };
}
