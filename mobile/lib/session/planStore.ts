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
  /** The address's words, since an edit can give its id to another place. */
  doorKey: string;
  /** Name and street, for the news that the job has left this phone. */
  label: string;
  /** The attempts that this phone already had. Any other finishes the job. */
  earlierAttemptIds: string[];
  /** As `nonVisitCount` was, so that an old wrong address hides no void. */
  earlierNonVisits: number;
  isSkipped: boolean;
}

/** It holds no position, and only names its jobs, so that it follows every edit. */
export interface Plan {
  /** The phone's calendar day. */
  day: string;
  /** The moment at which that day began, which no change of time zone moves. */
  startsAt: number;
  /** In driving order. */
  jobs: PlannedJob[];
}

/** Until 4 the next morning, so that midnight does not end an evening's route. */
const PLAN_LIFE_MS = 28 * 3_600_000;

export const isUnderWay = ({ startsAt }: Plan, now: number) =>
  startsAt <= now && now < startsAt + PLAN_LIFE_MS;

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
