/**
 * What one tab tells the others. It carries nothing: they read the storage.
 * - `session`: the stored session has changed.
 * - `signIn`: someone has signed in, or has continued their session.
 * - `outbox`: a record of the outbox has changed.
 * - `sync`: a tab that cannot upload has begun a sync.
 */
export type TabNews = 'session' | 'signIn' | 'outbox' | 'sync';

/**
 * - `session`: held while the stored session is read or written.
 * - `token`: held from asking for a token that ends the old one until it is stored.
 */
export type TabLock = 'session' | 'token';

/** This tab's dealings with the others that have the app open on the same storage. */
export interface Tabs {
  /**
   * Resolves once `isOwner` is known. Calls `onWaiting` if another tab must close
   * first, because it runs a release that cannot share.
   */
  join(onWaiting: () => void): Promise<void>;
  /** Exactly one tab owns the outbox, and it does so until it closes. */
  isOwner(): boolean;
  /** Calls back if this tab becomes the owner later. */
  onTakeOver(listener: () => void): void;
  tell(news: TabNews): void;
  onNews(listener: (news: TabNews) => void): void;
  /** Also tells of a window that was in view all along, beside another. */
  onFocus(listener: () => void): void;
  /** Runs `work` while no tab runs other work under that lock. */
  exclusively<Value>(lock: TabLock, work: () => Promise<Value>): Promise<Value>;
}
