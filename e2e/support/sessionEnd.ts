import { blockRefresh, button, expect } from './index';

/** Ends the user's session, and presses the button that finds that out. */
export async function saveAfterSessionEnds(page, office, user, label = 'Save') {
  const unblockRefresh = await blockRefresh(page);
  await office.call('PUT', `/users/${user.id}`, { password: user.password });
  await button(page, label).last().click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await unblockRefresh();
}
