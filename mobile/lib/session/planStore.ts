import type { QueryClient } from '@tanstack/react-query';

import type { Device } from '@/lib/device';
import type { OneReading } from '@/lib/services/location/types';
import { Observable } from '@/lib/storage/observable';
import { PersistedQuery } from '@/lib/storage/persistedQuery';
import { namesFor } from '@/lib/storage/storageNames';
import { StoredFormat } from '@/lib/storage/storedFormat';

export interface PlannedJob {
  jobId: string;
  /** Null for the main address. */
  addressId: string | null;
  /** A digest of the address's words, since an edit can give its id to another place. */
  addressDigest: string;
  /** The attempts that this phone already had. Any other finishes the job. */
  earlierAttemptIds: string[];
  isSkipped: boolean;
}

/** It holds no copy of a job, so that it follows every edit, and no position. */
export interface Plan {
  /** The phone's calendar day. */
  day: string;
  /** In driving order. */
  jobs: PlannedJob[];
}

export interface PlanStart extends OneReading {
  /** The phone's attempts at the time. With any other, the server has moved on. */
  attemptIds: string[];
}

const planFormat = new StoredFormat<Plan | null>({ migrations: [] });

/** One user's plan. All else about plans is in `lib/plan`, which no launch loads. */
export class PlanStore {
  readonly stored: PersistedQuery<Plan | null>;
  /** Where the stops were last ordered from. Never stored. */
  readonly start = new Observable<PlanStart | null>(null);
  readonly hasWriteFailed = new Observable(false);
  private readonly device: Device;

  constructor(
    device: Device,
    queryClient: QueryClient,
    userId: string,
    isReadOnly: () => boolean
  ) {
    this.device = device;
    this.stored = new PersistedQuery(queryClient, device.keyValue, {
      key: namesFor(userId).plan,
      format: planFormat,
      empty: null,
      isReadOnly,
    });
  }

  /** Takes effect at once, and never rejects. Null ends the plan. */
  async set(plan: Plan | null) {
    if (!plan) this.start.set(null);
    try {
      await this.stored.set(plan);
      this.hasWriteFailed.set(false);
    } catch (error) {
      this.device.crashLog.reportError(error);
      this.hasWriteFailed.set(true);
    }
  }
}
