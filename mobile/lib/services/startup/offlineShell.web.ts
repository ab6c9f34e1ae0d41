/** Lets the page open with no network. The build writes the worker. */
export function installOfflineShell(): void {
  if (__DEV__) return;
  // A private window may refuse; the app still works while it is online.
  navigator.serviceWorker?.register('/sw.js').catch(() => {});
}
