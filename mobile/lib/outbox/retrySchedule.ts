import type { Clock, UploadFailure } from './types';

const RETRY_DELAYS_MS = [1, 5, 15].map((minutes) => minutes * 60_000);

export interface Setback {
  failure: UploadFailure;
  count: number;
  /** Null once the retry is due, and when none is left. */
  retryAt: number | null;
  isExhausted: boolean;
  cancel?: () => void;
}

/**
 * The backoff of attempts that failed for a passing reason. It is not stored,
 * because every launch leads through sign-in, which starts each one again.
 */
export class RetrySchedule {
  private readonly setbacks = new Map<string, Setback>();
  private readonly clock: Clock;
  private readonly onChange: () => void;

  constructor(clock: Clock, onChange: () => void) {
    this.clock = clock;
    this.onChange = onChange;
  }

  of(id: string) {
    return this.setbacks.get(id);
  }

  postpone(ids: readonly string[], failure: UploadFailure) {
    for (const id of ids) {
      const count = (this.of(id)?.count ?? 0) + 1;
      const delay = RETRY_DELAYS_MS[count - 1];
      this.put(id, {
        failure,
        count,
        ...(delay === undefined
          ? { retryAt: null, isExhausted: true }
          : {
              retryAt: this.clock.now() + delay,
              isExhausted: false,
              cancel: this.clock.after(delay, () => this.release([id])),
            }),
      });
    }
    this.onChange();
  }

  /** Timers stand still while a phone sleeps. */
  catchUp() {
    const now = this.clock.now();
    this.release(
      [...this.setbacks]
        .filter(([, { retryAt }]) => retryAt !== null && retryAt <= now)
        .map(([id]) => id)
    );
  }

  /** Makes attempts due now, with all their retries ahead of them. */
  reset(ids: Iterable<string> = this.setbacks.keys()) {
    for (const id of ids) {
      this.of(id)?.cancel?.();
      this.setbacks.delete(id);
    }
    this.onChange();
  }

  private release(ids: readonly string[]) {
    for (const id of ids) {
      const setback = this.of(id);
      if (setback) this.put(id, { ...setback, retryAt: null });
    }
    this.onChange();
  }

  private put(id: string, setback: Setback) {
    this.of(id)?.cancel?.();
    this.setbacks.set(id, setback);
  }
}
