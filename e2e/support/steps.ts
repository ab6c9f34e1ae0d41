import AxeBuilder from '@axe-core/playwright';
import { type Page, expect } from '@playwright/test';

import type { Credentials } from '@psf/core';

import { button, place } from './locators';

/** Fills in Sign-in and presses its button, opening the app first if needed. */
export async function submitSignIn(page: Page, account: Credentials) {
  if (page.url() === 'about:blank') await page.goto('/');
  await page.getByLabel('Email', { exact: true }).fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await button(page, 'Sign in').click();
}

/** Signs in, and waits through the login sync for the Job List. */
export async function signIn(page: Page, account: Credentials) {
  await submitSignIn(page, account);
  const settings = button(page, 'Settings').or(place(page, 'Settings'));
  await expect(settings.first()).toBeVisible();
}

/** Waits until the page could be reloaded with no network. */
export async function waitForOfflineShell(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

/**
 * Call this after loading a page while offline. Chromium 150 keeps such a page
 * off the network but tells it that it is online, so no `online` event would
 * follow `setOffline(false)`.
 */
export async function restoreOfflineState(page: Page) {
  const isOnline = () => page.evaluate(() => navigator.onLine);
  // Later versions need no override, and would apply it again at every load.
  if (await isOnline()) {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Network.overrideNetworkState', {
      offline: true,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput: -1,
    });
  }
  await expect.poll(isOnline).toBe(false);
}

/** Acts out a switch to another tab and back. A driven page never really hides. */
export const leaveAndReturn = (page: Page) =>
  page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }
  });

/** Checks the screen against WCAG 2.2 AA. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  expect(
    violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`)
    )
  ).toEqual([]);
}
