import type { Draft } from '@psf/core';

import type { Outbox } from '@/lib/outbox/types';
import { Observable } from '@/lib/storage/observable';

import type { InitialDraft } from './initialDraft';

export interface AutosaveState {
  /** The server has entered something. A fix alone is not input. */
  hasInput: boolean;
  /** The last write of the draft failed. */
  hasAutosaveFailed: boolean;
}

interface AutosaveOptions {
  mode: InitialDraft['mode'];
  outbox: Pick<Outbox, 'keepDraft'>;
  getDraft(): Draft;
}

/** Stores the draft from the first input on. An edit is stored only by Save. */
export function createDraftAutosave({
  mode,
  outbox,
  getDraft,
}: AutosaveOptions) {
  const state = new Observable<AutosaveState>({
    hasInput: mode === 'resumed',
    hasAutosaveFailed: false,
  });

  async function write() {
    if (mode === 'edit' || !state.get().hasInput) return;
    const hasAutosaveFailed = await outbox.keepDraft(getDraft()).then(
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
