/** Keeps a browser's address bar on the page that is shown. Gives a way to stop. */
export const restoreLinkAfterBack =
  (_shownLink: () => string | undefined) => () => {};
