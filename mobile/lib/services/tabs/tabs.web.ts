import type { TabLock, TabNews, Tabs } from './types';

/** Earlier releases take this lock too, so its name must stay. */
const OWNER_LOCK = 'psf-instance';
/** Held by every tab whose release can share the storage. */
const SHARING_LOCK = 'psf-sharing';
/** A tab that holds a lock for this long is taken to be frozen. */
const PATIENCE_MS: Record<TabLock, number> = { session: 5000, token: 60_000 };

const channel = new BroadcastChannel('psf-tabs');
const takeOverListeners: (() => void)[] = [];
let isOwner = false;
let placeInLine: AbortController | undefined;

const untilClosed = () => new Promise<never>(() => {});

function own() {
  isOwner = true;
  for (const listener of takeOverListeners) listener();
  return untilClosed();
}

/** Resolves to whether the lock is now held, which it then is until the tab closes. */
const hold = (name: string, options: LockOptions) =>
  new Promise<boolean>((resolve, reject) => {
    navigator.locks
      .request(name, options, (lock) => {
        resolve(lock !== null);
        return lock && untilClosed();
      })
      .catch(reject);
  });

function goToBackOfLine() {
  if (isOwner) return;
  placeInLine?.abort();
  placeInLine = new AbortController();
  const { signal } = placeInLine;
  // It rejects only when this tab gives up its place.
  navigator.locks.request(OWNER_LOCK, { signal }, own).catch(() => {});
}

/** The next owner is the tab that was last used, and never a frozen one. */
function waitInLine() {
  goToBackOfLine();
  const goFirst = () => isOwner || channel.postMessage('inUse');
  if (document.hasFocus()) goFirst();
  addEventListener('focus', goFirst);
  channel.addEventListener('message', ({ data }) => {
    if (data === 'inUse' && !placeInLine?.signal.aborted) goToBackOfLine();
  });
  document.addEventListener('freeze', () => placeInLine?.abort());
  document.addEventListener('resume', goToBackOfLine);
}

async function canOwnerShare() {
  const { held = [] } = await navigator.locks.query();
  const owner = held.find(({ name }) => name === OWNER_LOCK);
  return (
    !owner ||
    held.some(
      ({ name, clientId }) =>
        name === SHARING_LOCK && clientId === owner.clientId
    )
  );
}

/** Resolves when this tab has the lock, or another has it that can share. */
function outwaitEarlierRelease() {
  return new Promise<void>((resolve) => {
    goToBackOfLine();
    takeOverListeners.push(() => {
      channel.postMessage('inUse');
      resolve();
    });
    // Only a tab that is past this wait says anything.
    channel.addEventListener('message', () => resolve(), { once: true });
  });
}

export const tabs: Tabs | undefined = {
  async join(onWaiting) {
    // A page that Back revives may have lost its locks, and missed a sign-out.
    addEventListener('pageshow', (it) => it.persisted && location.reload());
    [, isOwner] = await Promise.all([
      hold(SHARING_LOCK, { mode: 'shared' }),
      hold(OWNER_LOCK, { ifAvailable: true }),
    ]);
    if (isOwner) return;
    if (!(await canOwnerShare())) {
      onWaiting();
      await outwaitEarlierRelease();
    }
    waitInLine();
  },

  isOwner: () => isOwner,

  onTakeOver: (listener) => void takeOverListeners.push(listener),

  tell: (news) => channel.postMessage(news),

  onNews(listener) {
    channel.addEventListener(
      'message',
      ({ data }: MessageEvent<TabNews | 'inUse'>) => {
        if (data !== 'inUse') listener(data);
      }
    );
  },

  onFocus: (listener) => addEventListener('focus', () => listener()),

  async exclusively(lock, work) {
    const name = `psf-${lock}`;
    const evicting = setInterval(
      () => void navigator.locks.request(name, { steal: true }, () => {}),
      PATIENCE_MS[lock]
    );
    let result: ReturnType<typeof work> | undefined;
    const start = () => {
      clearInterval(evicting);
      return (result ??= work());
    };
    // A tab that was evicted while frozen still finishes its work when it wakes.
    await Promise.allSettled([navigator.locks.request(name, start)]);
    return start();
  },
};
