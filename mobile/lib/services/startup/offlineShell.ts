/** A phone already holds the app's code. */
export function installOfflineShell(): void {}
