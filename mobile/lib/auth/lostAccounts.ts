import { ApiError } from '@/lib/api/apiError';
import { moveOutbox, requeueAllSent } from '@/lib/outbox/moveOutbox';
import type { Session } from '@/lib/session/session';
import { Observable, type Watchable } from '@/lib/storage/observable';

import type { AuthParts } from './authParts';
import type { FormerUser } from './outboxOwners';

const ASK_AGAIN_MS = 15_000;

/** What this phone holds of an account that a restore lost. */
export interface LostAccount extends FormerUser {
  id: string;
  attemptCount: number;
  draftCount: number;
}

/**
 * A restore loses the accounts that were added after its backup. When the office
 * adds such a user again, this offers them the work that they left on the phone.
 */
export class LostAccounts {
  /** Those that the signed-in user may take over. */
  readonly offers = new Observable<LostAccount[]>([]);
  private readonly parts: AuthParts;

  /** Moving records is for the tab that owns the outbox. */
  constructor(parts: AuthParts, isOwner: Watchable<boolean>) {
    this.parts = parts;
    const restart = () => {
      const session = parts.view.activeSession;
      this.offers.set([]);
      if (session && isOwner.get()) void this.start(session);
    };
    parts.view.session.subscribe(restart);
    isOwner.subscribe(restart);
  }

  /** Rejects if something could not be moved. That stays on offer. */
  async accept(id: string) {
    const { view, device, userStoreOf } = this.parts;
    const session = view.activeSession;
    if (!session || !this.offeredTo(session).some((it) => it.id === id)) return;
    try {
      await this.note(id, { isAccepted: true });
      await moveOutbox({
        files: device.files,
        from: userStoreOf(id).queue,
        to: session.userStore.queue,
        toUserId: session.user.id,
      });
    } finally {
      this.publish(session);
      void session.uploader.run();
    }
  }

  private async start(session: Session) {
    await this.parts.owners.load();
    const cutShort = this.offeredTo(session).filter((it) => it.isAccepted);
    // What still cannot be moved is offered again, and Accept then says why.
    await Promise.allSettled(cutShort.map(({ id }) => this.accept(id)));
    await this.check(session);
  }

  private async check(session: Session) {
    const { device } = this.parts;
    if (session.hasEnded) return;
    try {
      await this.findLost(session);
    } catch (error) {
      if (!(error instanceof ApiError)) device.crashLog.reportError(error);
      device.clock.after(ASK_AGAIN_MS, () => void this.check(session));
    }
    this.publish(session);
  }

  /** An email can pass to a colleague, so only the backend can tell. */
  private async findLost({ user, api }: Session) {
    const ids = this.othersThan(user.id)
      .filter((it) => it.email === user.email && it.offeredTo !== user.id)
      .map(({ id }) => id);
    if (ids.length === 0) return;
    const missing = await api.findMissingUsers(ids);
    for (const id of ids.filter((it) => missing.includes(it))) {
      const userStore = this.parts.userStoreOf(id);
      if (!(await userStore.tryLoad())) continue;
      await requeueAllSent(userStore.queue);
      await this.note(id, { offeredTo: user.id, isAccepted: false });
    }
  }

  private async note(id: string, change: Partial<FormerUser>) {
    const { formerUsers } = this.parts.owners;
    const former = formerUsers.values.get(id);
    if (former) await formerUsers.set(id, { ...former, ...change });
  }

  private othersThan(userId: string) {
    return [...this.parts.owners.formerUsers.values]
      .filter(([id]) => id !== userId)
      .map(([id, former]) => ({ ...former, id }));
  }

  private offeredTo({ user }: Session): LostAccount[] {
    return this.othersThan(user.id)
      .filter(({ offeredTo }) => offeredTo === user.id)
      .map((former) => {
        const userStore = this.parts.userStoreOf(former.id);
        const draftCount = userStore.outbox.snapshot().drafts.length;
        return { ...former, attemptCount: userStore.unsentCount(), draftCount };
      })
      .filter(({ attemptCount, draftCount }) => attemptCount + draftCount > 0);
  }

  private publish(session: Session) {
    if (!session.hasEnded) this.offers.set(this.offeredTo(session));
  }
}
