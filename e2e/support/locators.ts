import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

const byRole =
  (role: Parameters<Page['getByRole']>[0]) =>
  (scope: Scope, name: string | RegExp) =>
    scope.getByRole(role, { name, exact: true });

export const button = byRole('button');
export const link = byRole('link');
export const choice = byRole('radio');
export const field = byRole('textbox');

export const sidebar = (page: Page) => byRole('navigation')(page, 'Office');

/** A link of the sidebar, whatever its count. */
export const place = (page: Page, name: string) =>
  link(sidebar(page), new RegExp(`^${name}(: [\\d,]+)?$`));

/** Screens further down the stack stay in the page, hidden. */
export const visibleText = (scope: Scope, words: string | RegExp) =>
  scope.getByText(words, { exact: true }).filter({ visible: true });

export const jobCard = (page: Page, job: { recipientName: string }) =>
  page.getByRole('button', { name: job.recipientName });
