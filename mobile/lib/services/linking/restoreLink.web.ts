import { currentLink } from './currentLink';
import type { restoreLinkAfterBack as onPhones } from './restoreLink';

/** Time for the navigator to follow the browser, or to send it forward again. */
const SETTLING_MS = 300;

// When a form refuses Back, the navigator undoes it. It cannot undo a step into
// the history from before a reload, of which it has no record.
export const restoreLinkAfterBack: typeof onPhones = (shownLink) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restore() {
    const link = shownLink();
    if (link && link !== currentLink()) history.pushState(null, '', link);
  }
  function onStep() {
    clearTimeout(timer);
    timer = setTimeout(restore, SETTLING_MS);
  }
  addEventListener('popstate', onStep);
  return () => {
    clearTimeout(timer);
    removeEventListener('popstate', onStep);
  };
};
