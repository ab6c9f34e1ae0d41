// Sends an import, and sees to it that it is stored once.
import type { ImportResult, JobImport } from '@psf/core';

import { ApiError, isUnconfirmed } from '@/lib/api/apiError';
import { Observable } from '@/lib/storage/observable';

export type ImportBody = Omit<JobImport, 'id'>;

export type Sending =
  | { phase: 'editing'; failure?: unknown }
  /** Until the backend says what became of it, only this body can be sent. */
  | { phase: 'sending' | 'unconfirmed'; body: JobImport }
  | { phase: 'done'; body: JobImport; result: ImportResult };

const isRefusal = (error: unknown) =>
  error instanceof ApiError && error.kind === 'refused';

export function createImportSender(
  importJobs: (body: JobImport) => Promise<ImportResult>,
  newId: () => string,
  unconfirmed?: JobImport
) {
  const state = new Observable<Sending>(
    unconfirmed
      ? { phase: 'unconfirmed', body: unconfirmed }
      : { phase: 'editing' }
  );

  async function deliver(body: JobImport, isOpen: (error: unknown) => boolean) {
    state.set({ phase: 'sending', body });
    try {
      state.set({ phase: 'done', body, result: await importJobs(body) });
    } catch (failure) {
      state.set(
        isOpen(failure)
          ? { phase: 'unconfirmed', body }
          : { phase: 'editing', failure }
      );
    }
  }

  return {
    state,
    /** Does nothing while another import is under way, or its result is shown. */
    async send(body: ImportBody) {
      if (state.get().phase !== 'editing') return;
      await deliver({ ...body, id: newId() }, isUnconfirmed);
    },
    /** The same id gives the first result, so only a refusal proves there was none. */
    async retry() {
      const sending = state.get();
      if (sending.phase !== 'unconfirmed') return;
      await deliver(sending.body, (error) => !isRefusal(error));
    },
    startNext: () => state.set({ phase: 'editing' }),
  };
}
