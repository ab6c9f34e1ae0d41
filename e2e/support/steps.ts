import AxeBuilder from '@axe-core/playwright';
import { type BrowserContext, type Page, expect } from '@playwright/test';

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

const SHELL_RELEASE = 'install-offline-shell';

/**
 * Holds the app's installing of its service worker until `waitForOfflineShell`.
 * It would otherwise take over at a different step in each run, at some cost.
 */
export const holdOfflineShell = (context: BrowserContext) =>
  context.addInitScript((release) => {
    const { serviceWorker } = navigator;
    if (!serviceWorker) return;
    const register = serviceWorker.register.bind(serviceWorker);
    serviceWorker.register = (...args) =>
      new Promise((go) => addEventListener(release, go)).then(() =>
        register(...args)
      );
  }, SHELL_RELEASE);

/** Waits until the page could be reloaded with no network. */
export async function waitForOfflineShell(page: Page) {
  await page.waitForFunction((release) => {
    dispatchEvent(new Event(release));
    return navigator.serviceWorker.controller;
  }, SHELL_RELEASE);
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

async function findViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The other mode opens a second tab, which only foreign frames need.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`)
  );
}

/** Checks the screen against WCAG 2.2 AA, again if it caught something fading in. */
export const expectAccessible = (page: Page) =>
  expect.poll(() => findViolations(page)).toEqual([]);
