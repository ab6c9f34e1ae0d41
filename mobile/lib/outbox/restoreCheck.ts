import { LIMITS } from '@psf/core';

import type { FieldApi } from '@/lib/api/types';

import type { AttemptQueue } from './attemptQueue';
import { isUnsent } from './records';
import type { SentAttempt } from './sentAttempts';

/** Puts sent attempts back in the queue. */
export async function requeueSent(queue: AttemptQueue, lost: SentAttempt[]) {
  const { storage } = queue;
  for (const entry of lost) {
    await queue.change(async () => {
      if (isUnsent(storage.records.get(entry.id))) return;
      const record = await storage.sent.read(entry);
      // Below every saved sequence, and in the order of their first arrival.
      const sequence = entry.receivedAt + Number.MIN_SAFE_INTEGER;
      if (record) await storage.putWithCopy({ ...record, sequence });
    });
  }
}

/**
 * Notices that a restore has taken sent attempts from the backend, whatever
 * tool made it, and puts them back in the queue.
 */
export class RestoreCheck {
  private readonly api: FieldApi;
  private readonly queue: AttemptQueue;
  private readonly requestUpload: () => void;
  /** What both sides held when the backend was last asked. */
  private lastAsked = '';

  constructor(api: FieldApi, queue: AttemptQueue, requestUpload: () => void) {
    this.api = api;
    this.queue = queue;
    this.requestUpload = requestUpload;
  }

  /**
   * To be called before jobs are requested. The function that it returns takes
   * the reply's ids of the user's most recent attempts.
   */
  begin = () => {
    const { queue } = this;
    const toCheck = queue.storage.sent.listToCheck();
    return async (recentIds: readonly string[]) => {
      if (toCheck.every(({ id }) => recentIds.includes(id))) {
        return this.markChecked(toCheck);
      }
      // The user's other phone can push this one's attempts out of that list.
      const question = JSON.stringify([toCheck, recentIds]);
      if (question === this.lastAsked) return;
      const lost = await this.findLost(queue.storage.sent.list());
      await (lost.length > 0 ? this.requeue(lost) : this.markChecked(toCheck));
      this.lastAsked = question;
    };
  };

  private async findLost(sent: SentAttempt[]) {
    const ids = sent.map(({ id }) => id);
    const lostIds = new Set<string>();
    while (ids.length > 0) {
      const asked = ids.splice(0, LIMITS.idsPerRequest);
      for (const id of await this.api.findMissingAttempts(asked)) {
        lostIds.add(id);
      }
    }
    return sent.filter(({ id }) => lostIds.has(id));
  }

  private async markChecked(checked: SentAttempt[]) {
    const { sent } = this.queue.storage;
    // Another backup can hold a resent attempt, and lack those that went before it.
    const newest = checked.filter(({ isResent }) => !isResent).at(-1);
    if (!newest) return;
    await this.queue.change(async () => {
      // An upload during the check may have put older attempts in doubt again.
      const isCurrent = sent.listToCheck()[0] === checked[0];
      if (isCurrent) await sent.setCheckedUpTo(newest.receivedAt);
    });
  }

  private async requeue(lost: SentAttempt[]) {
    await requeueSent(this.queue, lost);
    this.requestUpload();
  }
}
