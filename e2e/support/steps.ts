import AxeBuilder from '@axe-core/playwright';
import { type Page, expect } from '@playwright/test';

import type { Credentials } from '@psf/core';

import { button } from './locators';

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
  await expect(button(page, 'Settings')).toBeVisible();
}

/** Waits until the page could be reloaded with no network. */
export async function waitForOfflineShell(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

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
