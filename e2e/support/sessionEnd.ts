import { button, expect } from './index';

/**
 * Presses a button, and ends the user's session as its request leaves. Any
 * sooner, a list that refreshes by itself could find that out first.
 */
export async function saveAfterSessionEnds(page, office, user, label = 'Save') {
  let hasEnded = false;
  await page.route('**/api/**', async (route) => {
    if (!hasEnded && route.request().method() !== 'GET') {
      hasEnded = true;
      await office.call('PUT', `/users/${user.id}`, {
        password: user.password,
      });
    }
    await route.fallback();
  });
  await button(page, label).last().click();
  await expect(button(page, 'Sign in')).toBeVisible();
}
