import {
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
  test as base,
  expect,
} from '@playwright/test';
import { cp } from 'node:fs/promises';

import { Backend } from './backend';
import { keepDateSubclassable } from './clock';
import { type Account, Office } from './office';
import { PageErrors } from './pageErrors';
import { holdOfflineShell } from './steps';

interface Fixtures {
  /** Running, with one coordinator and nothing else. */
  backend: Backend;
  office: Office;
  /** A process server with no jobs yet. */
  server: Account;
  pageErrors: PageErrors;
  /** A page in another browser, with storage of its own. */
  newDevice(options?: BrowserContextOptions): Promise<Page>;
}

interface WorkerFixtures {
  /** A new company's data folder, which each test copies. */
  firstData: string;
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  firstData: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const backend = await Backend.create();
      await new Office(backend).create();
      await use(backend.dataDir);
      await backend.dispose();
    },
    { scope: 'worker' },
  ],

  // eslint-disable-next-line no-empty-pattern
  backend: async ({}, use, info) => {
    const backend = await Backend.create();
    await use(backend);
    if (info.status !== info.expectedStatus) {
      await info.attach('backend.log', { body: backend.log });
    }
    await backend.dispose();
  },

  office: [
    async ({ backend, firstData }, use) => {
      await cp(firstData, backend.dataDir, { recursive: true });
      const office = new Office(backend);
      await office.start();
      await use(office);
    },
    { auto: true },
  ],

  server: async ({ office }, use) => use(await office.addServer()),

  // Naming `office` makes it wait for the backend to have an address.
  baseURL: async ({ backend, office: _ }, use) => use(backend.url),

  // eslint-disable-next-line no-empty-pattern
  pageErrors: async ({}, use) => {
    const pageErrors = new PageErrors();
    await use(pageErrors);
    expect(pageErrors.violations).toEqual([]);
  },

  context: async ({ context, pageErrors }, use) => {
    pageErrors.watch(context);
    await holdOfflineShell(context);
    await context.addInitScript(keepDateSubclassable);
    await use(context);
  },

  newDevice: async ({ browser, pageErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      pageErrors.watch(context);
      await holdOfflineShell(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
export type { Account, Office };
export * from './attemptSteps';
export * from './keyboard';
export * from './locators';
export * from './places';
export * from './requests';
export * from './steps';
export * from './storage';
