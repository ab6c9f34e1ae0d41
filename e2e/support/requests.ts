import type { Page, Route } from '@playwright/test';

/**
 * Handles the next request such as `PUT /jobs/*`. It goes by the method too,
 * because the app refetches lists on the same paths at any moment.
 */
export function interceptNext(
  page: Page,
  request: string,
  handle: (route: Route) => Promise<void>
) {
  const [method, path] = request.split(' ');
  // A route that expires after one use can let go of the request that it holds.
  let isDone = false;
  return page.route(`**/api${path}`, (route) => {
    if (isDone || route.request().method() !== method) return route.fallback();
    isDone = true;
    return handle(route);
  });
}

/** Lets the next such request reach the backend, and drops its reply. */
export const loseReply = (page: Page, request: string) =>
  interceptNext(page, request, async (route) => {
    await route.fetch();
    await route.abort();
  });

/**
 * Fails each download of the user's jobs, so that a refresh cannot get ahead of
 * what a test is about to do. Resolves to a function that ends this.
 */
export async function blockRefresh(page: Page) {
  const ownJobs = /\/api\/jobs\?assigned=me$/;
  await page.route(ownJobs, (route) => route.abort());
  return () => page.unroute(ownJobs);
}
