import type { AuthParts } from './authParts';
import type { SessionCloser } from './sessionCloser';
import type { StoredSession } from './sessionStorage';

/** Well inside the 12 hours for which Continue is offered. */
const MARK_USED_MS = 10 * 60_000;

/** Differs once what was checked against a session no longer holds. */
const identityOf = (stored: StoredSession | null) =>
  [stored?.user.id, stored?.secrets?.token, stored?.usedAt === null].join();

/** Keeps a browser's tab in step with the session that all of its tabs share. */
export class SessionFollower {
  private readonly parts: AuthParts;
  private readonly closer: SessionCloser;

  constructor(parts: AuthParts, closer: SessionCloser) {
    this.parts = parts;
    this.closer = closer;
  }

  /**
   * `onReplaced` hears that another tab has begun or ended a session, and `onSignIn`
   * that this tab may join one.
   */
  start(listeners: { onReplaced(): void; onSignIn(): void }) {
    const { device, credentials } = this.parts;
    const { tabs, appActivity } = device;
    if (!tabs) return;
    credentials.onChangeElsewhere((before, after) => {
      const isReplaced = identityOf(before) !== identityOf(after);
      if (isReplaced) this.closeSkipDialog();
      this.follow(before?.secrets?.token);
      if (isReplaced) listeners.onReplaced();
    });
    tabs.onNews((news) => {
      if (news === 'session') void credentials.load();
      if (news === 'signIn') void credentials.load().then(listeners.onSignIn);
    });
    // A tab that was frozen may have missed the news.
    appActivity.onChange(() => void credentials.load());
    tabs.onFocus(() => this.refetch());
    this.keepMarkingUsed();
  }

  /**
   * Makes this tab show what is stored. The stored token is taken only if it is not
   * `knownToken`, since this tab uses a new one of its own before it stores it.
   */
  follow(knownToken: string | undefined) {
    const { view, credentials, device } = this.parts;
    const { lastUser, cachedSession, closedFor } = credentials;
    const session = view.activeSession;
    if (!device.tabs) return;
    if (!session) return view.refreshSignIn();
    if (closedFor || lastUser?.id !== session.user.id) {
      return void this.closer.followOtherTab(session);
    }
    if (cachedSession && cachedSession.token !== knownToken) {
      session.token = cachedSession.token;
    }
    view.showUser(lastUser);
  }

  /** Its Skip was allowed for a session that is no longer the stored one. */
  private closeSkipDialog() {
    const { view } = this.parts;
    if (!view.activeSession && view.state.get().skipDialog) view.showSignIn();
  }

  /** Two windows side by side never leave the front, so only focus tells. */
  private refetch() {
    const session = this.parts.view.activeSession;
    if (session?.user.role !== 'coordinator') return;
    session.userStore.queryClient.getQueryCache().onFocus();
    session.refresher.request();
  }

  /** A link can open in a new tab while this one, in use all day, stays in front. */
  private keepMarkingUsed() {
    const { device, view, credentials } = this.parts;
    device.clock.after(MARK_USED_MS, () => {
      const isInUse = view.activeSession && device.appActivity.isActive();
      if (isInUse) void credentials.markUsed();
      this.keepMarkingUsed();
    });
  }
}
