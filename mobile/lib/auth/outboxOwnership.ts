import { Mutex } from 'async-mutex';

import { ownsStorage } from '@/lib/device';
import { Observable } from '@/lib/storage/observable';
import { downloadOwnersIn } from '@/lib/storage/storageNames';

import type { AuthParts } from './authParts';

const TRY_AGAIN_MS = 15_000;

/**
 * Of a browser's tabs, one owns the outbox and the stored downloads. The others
 * only read them, until one of them takes over. A phone is always the owner.
 */
export class OutboxOwnership {
  /** True once attempts can be recorded in this tab. */
  readonly isOwner: Observable<boolean>;
  /** A server works only through the outbox, so must use the owner's tab. */
  readonly mustWait = new Observable(false);
  private readonly parts: AuthParts;
  private readonly rereading = new Mutex();
  private isRereadWaiting = false;

  constructor(parts: AuthParts) {
    this.parts = parts;
    this.isOwner = new Observable(ownsStorage(parts.device));
    parts.view.state.subscribe(() => this.updateMustWait());
    this.isOwner.subscribe(() => this.updateMustWait());
  }

  start() {
    const { device, view } = this.parts;
    const { tabs, appActivity } = device;
    if (!tabs) return;
    tabs.onNews((news) => {
      if (news === 'outbox') this.reread();
      if (news === 'sync') void view.activeSession?.uploader.restart();
    });
    if (this.isOwner.get()) return void this.eraseLeftDownloads();
    tabs.onTakeOver(() => void this.takeOver());
    appActivity.onChange(() => this.reread());
    view.session.subscribe(() => {
      // The owner can close between a sign-in's loading and its session.
      const isReadOnly = view.activeSession?.userStore.isReadOnly.get();
      if (isReadOnly && tabs.isOwner()) void this.takeOver();
      else this.reread();
    });
    // It can also close while the stored session is read.
    if (tabs.isOwner()) void this.takeOver();
  }

  /** Finishes what another tab's sign-in or sign-out has left to do. It never rejects. */
  async tidyUp() {
    const { device, credentials, owners, revoker, view } = this.parts;
    await owners.formerUsers.load().catch(device.crashLog.reportError);
    view.refreshSignIn();
    if (!ownsStorage(device)) return;
    // The tab that signed out may close before the backend hears of it.
    if (!credentials.cachedSession) void revoker.start();
    await this.eraseLeftDownloads();
  }

  private updateMustWait() {
    const { user, continueAs } = this.parts.view.state.get();
    const mustWait =
      !this.isOwner.get() && (user ?? continueAs)?.role === 'server';
    if (mustWait !== this.mustWait.get()) this.mustWait.set(mustWait);
  }

  private userStores() {
    const { owners, credentials, userStoreOf } = this.parts;
    return owners.ids(credentials.lastUser).map(userStoreOf);
  }

  /** Each keystroke in the owner's form is news, so one read serves for many. */
  private reread() {
    const { device, view } = this.parts;
    if (ownsStorage(device) || !device.appActivity.isActive()) return;
    if (this.isRereadWaiting) return;
    this.isRereadWaiting = true;
    void this.rereading.runExclusive(async () => {
      this.isRereadWaiting = false;
      await Promise.all(this.userStores().map((it) => it.rereadOutbox()));
      view.refreshSignIn();
    });
  }

  /** The session and its screens stay, so nothing that is being typed is lost. */
  private async takeOver() {
    const { device, credentials, revoker, view } = this.parts;
    // Nothing may be sent for a session whose end this tab has not yet heard of.
    await credentials.load();
    await this.tidyUp();
    const loaded = await Promise.all(
      this.userStores().map((it) => it.tryLoad())
    );
    view.refreshSignIn();
    if (loaded.includes(false)) {
      device.clock.after(TRY_AGAIN_MS, () => void this.takeOver());
    }
    const session = view.activeSession;
    if (session?.userStore.isReadOnly.get()) return;
    void revoker.start();
    void session?.uploader.restart();
    // The stored jobs are the last owner's, and a hidden tab refreshes none.
    await session?.synchronizer.refreshJobs();
    if (this.isOwner.get()) return;
    this.isOwner.set(true);
    if (session && !session.hasEnded) void session.synchronizer.runAgain();
  }

  /** It goes by what is stored, so that it also makes up for a tab that was frozen. */
  private async eraseLeftDownloads() {
    const { device, credentials, userStoreOf } = this.parts;
    const keys = await device.keyValue.keys().catch((error) => {
      device.crashLog.reportError(error);
      return [];
    });
    const left = downloadOwnersIn(keys).filter((id) => credentials.hasLeft(id));
    await Promise.all(left.map((id) => userStoreOf(id).clearDownloads()));
  }
}
