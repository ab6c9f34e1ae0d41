import type { FailureKind } from '@/lib/api/apiError';
import { Observable } from '@/lib/storage/observable';

export type StepName = 'uploads' | 'jobs' | 'rules' | 'history';

export interface SyncStep {
  name: StepName;
  status: 'waiting' | 'running' | 'done' | 'failed';
  /** Attempts sent so far, or records now on the phone. */
  count: number;
  /** Attempts to send. Null for a download. */
  total: number | null;
}

export type SyncFailure = FailureKind | 'storage';

interface SyncState {
  /** In the order that they start. History is there only when it is wanted. */
  steps: readonly SyncStep[];
  isRunning: boolean;
  /** Why the last sync did not finish. */
  failure: SyncFailure | null;
}

/** How far the latest full sync has come. */
export class SyncProgress extends Observable<SyncState> {
  constructor() {
    super({ steps: [], isRunning: false, failure: null });
  }

  begin(names: StepName[]) {
    this.set({
      steps: names.map((name) => ({
        name,
        status: 'waiting',
        count: 0,
        total: null,
      })),
      isRunning: true,
      failure: null,
    });
  }

  updateStep(name: StepName, change: Partial<SyncStep>) {
    const { steps } = this.get();
    const next = steps.map((it) =>
      it.name === name ? { ...it, ...change } : it
    );
    if (JSON.stringify(next) === JSON.stringify(steps)) return;
    this.patch({ steps: next });
  }
}
