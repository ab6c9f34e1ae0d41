import { Mutex } from 'async-mutex';

import { ApiError } from '@/lib/api/apiError';
import type { FieldApi } from '@/lib/api/types';
import type { Device } from '@/lib/device';
import type { UploadFailureReport } from '@/lib/services/types';

import type { AttemptQueue } from './attemptQueue';
import { AttemptUpload } from './attemptUpload';
import { type UnsentRecord, isSynced, isUnsent } from './records';
import { holdsBackJob, isHeld, msUntilRetry } from './uploadState';

const UNCHANGED_ANSWER_GAP_MS = 15 * 60_000;

interface UploadWork {
  step: UploadFailureReport['step'];
  run(): Promise<void>;
}

interface RetryTimer {
  retryAt: number;
  cancel(): void;
}

/** Sends one session's attempts, oldest first. No method rejects. */
export class Uploader {
  private readonly device: Device;
  private readonly api: FieldApi;
  private readonly queue: AttemptQueue;
  private readonly onSent: () => void;
  private readonly mutex = new Mutex();
  private readonly retryTimers = new Map<string, RetryTimer>();
  private restartCount = 0;
  /** The last health check got no answer. */
  private isBackendDown = false;
  private lastFailureAt = -Infinity;
  private photoStoreFault: ApiError | null = null;
  private hasSent = false;
  private isStopped = false;

  /** `onSent` is called after each run in which the backend confirmed something. */
  constructor(
    device: Device,
    api: FieldApi,
    queue: AttemptQueue,
    onSent: () => void
  ) {
    this.device = device;
    this.api = api;
    this.queue = queue;
    this.onSent = onSent;
  }

  /** Sends whatever is due, and resolves when nothing is. */
  run() {
    return this.mutex.runExclusive(async () => {
      this.hasSent = false;
      while (this.nextDueId()) await this.sendUntilFailure();
      if (this.hasSent) this.onSent();
    });
  }

  /** Runs with every attempt due, leaving the retry schedules as they are. */
  async tryAll() {
    await this.queue.apply({ type: 'triedEarly' });
    await this.run();
  }

  /** To be called on any answer from the backend. `isUnchanged` is for a 304. */
  async backendAnswered({ isUnchanged }: { isUnchanged: boolean }) {
    // A run's own requests must not set off another run.
    if (this.mutex.isLocked()) return;
    if (this.isBackendDown) return this.restart();
    // A 304 comes every minute, and each try can cost the user whole photos.
    const sinceFailure = Math.abs(this.device.clock.now() - this.lastFailureAt);
    if (isUnchanged && sinceFailure <= UNCHANGED_ANSWER_GAP_MS) return;
    await this.tryAll();
  }

  /** Starts every retry schedule afresh, and runs. */
  async restart() {
    this.restartCount += 1;
    this.isBackendDown = false;
    await this.queue.apply({ type: 'restarted' });
    await this.run();
  }

  /** Takes up the stored retry times, since timers stop with the app, and runs. */
  async resume() {
    const { queue } = this;
    const overdueIds = [];
    const failedIds = [];
    for (const record of queue.unsent()) {
      const { id, upload } = record;
      if (upload.status === 'failed') failedIds.push(id);
      if (upload.retryAt === null) continue;
      if (upload.retryAt <= this.device.clock.now()) overdueIds.push(id);
      else this.startRetryTimer(record);
    }
    await queue.apply({ type: 'retryDue' }, overdueIds);
    await queue.apply({ type: 'restarted' }, failedIds);
    await this.run();
  }

  /**
   * Restarts, and counts what is sent. Resolves to whether all of it was,
   * leaving out the attempts that wait for the user.
   */
  async sendAll(onProgress: (count: number, total: number) => void) {
    const { queue } = this;
    const ids = queue
      .unsent()
      .filter(({ upload }) => upload.status !== 'rejected' && !isHeld(upload))
      .map(({ id }) => id);
    const records = () => ids.map((id) => queue.storage.records.get(id));
    const report = () =>
      onProgress(records().filter(isSynced).length, ids.length);

    report();
    const unsubscribe = queue.view.subscribe(report);
    await this.restart();
    unsubscribe();
    return !records().some((it) => isUnsent(it) && !isHeld(it.upload));
  }

  stop() {
    if (this.isStopped) return;
    this.isStopped = true;
    for (const { cancel } of this.retryTimers.values()) cancel();
    void this.queue.apply({ type: 'uploadInterrupted' });
  }

  private isDue = ({ id }: UnsentRecord) =>
    this.queue.preview(id, { type: 'uploadStarted' }) !== null;

  private nextDueId() {
    if (this.isStopped || this.device.connectivity.isOffline()) return null;
    const waitingJobIds = new Set<string>();
    for (const record of this.queue.unsent()) {
      const { id, jobId, upload } = record;
      if (this.isDue(record) && !waitingJobIds.has(jobId)) return id;
      if (holdsBackJob(upload)) waitingJobIds.add(jobId);
    }
    return null;
  }

  private async sendUntilFailure() {
    const { device, queue } = this;
    // Asking first keeps an attempt editable while the backend is down, and
    // costs a long queue one timeout instead of one each.
    const healthCheck = {
      step: 'health',
      run: () => this.checkHealth(),
    } as const;
    const dueIds = queue
      .unsent()
      .filter(this.isDue)
      .map(({ id }) => id);
    if (!(await this.tryWork(healthCheck, dueIds))) return;
    if (this.isBackendDown) await queue.apply({ type: 'restarted' });
    this.isBackendDown = false;

    // Photos that are sure to be refused would only waste the user's data.
    const fault = this.photoStoreFault;
    const api = fault
      ? { ...this.api, uploadPhoto: () => Promise.reject(fault) }
      : this.api;
    for (let id = this.nextDueId(); id; id = this.nextDueId()) {
      const [record] = await queue.apply({ type: 'uploadStarted' }, [id]);
      if (!record) continue;
      const upload = new AttemptUpload(device, api, queue, record);
      if (!(await this.tryWork(upload, [id]))) return;
      this.hasSent ||= isSynced(queue.storage.records.get(id));
    }
  }

  /** A backend whose photo store is down still takes attempts without photos. */
  private async checkHealth() {
    this.photoStoreFault = null;
    await this.api.checkHealth().catch((error: ApiError) => {
      if (error.problem?.code !== 'photoStoreDown') throw error;
      this.photoStoreFault = error;
    });
  }

  /** Resolves to false if the work failed, once these attempts show that. */
  private async tryWork(work: UploadWork, ids: string[]) {
    const { restartCount } = this;
    try {
      await work.run();
      return true;
    } catch (error) {
      if (this.isStopped) return false;
      // A try from before a reconnect says nothing of the new connection.
      const isInterrupted =
        restartCount !== this.restartCount ||
        this.device.connectivity.isOffline();
      await (isInterrupted
        ? this.queue.apply({ type: 'uploadInterrupted' }, ids)
        : this.scheduleRetry(ids, work.step, error));
      return false;
    }
  }

  private async scheduleRetry(
    ids: string[],
    step: UploadWork['step'],
    error: unknown
  ) {
    const { clock, crashLog } = this.device;
    const cause = error instanceof ApiError ? 'unavailable' : 'storage';
    const status = error instanceof ApiError ? error.status : null;
    crashLog.reportUploadFailure({ step, cause, status });
    if (step === 'health') this.isBackendDown = true;
    this.lastFailureAt = clock.now();
    const records = await this.queue.apply(
      {
        type: step === 'health' ? 'healthCheckFailed' : 'uploadFailed',
        failure: { cause, message: null, photoId: null },
        now: clock.now(),
      },
      ids
    );
    for (const record of records) this.startRetryTimer(record);
  }

  private startRetryTimer({ id, upload }: UnsentRecord) {
    const { retryAt } = upload;
    const running = this.retryTimers.get(id);
    // After the clock was set back, starting it again would put the retry off.
    if (this.isStopped || retryAt === null || running?.retryAt === retryAt)
      return;
    running?.cancel();
    const { clock } = this.device;
    const cancel = clock.after(msUntilRetry(upload, clock.now()), () => {
      this.retryTimers.delete(id);
      void this.queue.apply({ type: 'retryDue' }, [id]).then(() => this.run());
    });
    this.retryTimers.set(id, { retryAt, cancel });
  }
}
