import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import {
  cachedPaths,
  expect,
  restoreOfflineState,
  signIn,
  test,
  waitForOfflineShell,
} from './support';
import { Backend } from './support/backend';

const ROOT = path.join(__dirname, '..');

const email = (page) => page.getByLabel('Email', { exact: true });

test('the app opens with no network, in its own font', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await waitForOfflineShell(page);
  const browser = await context.newCDPSession(page);
  await browser.send('Network.clearBrowserCache');
  await context.setOffline(true);
  await page.reload();
  await restoreOfflineState(page);

  await expect(email(page)).toBeVisible();
  await page.waitForFunction(() =>
    [...document.fonts].some(
      ({ family, status }) => /Inter/.test(family) && status === 'loaded'
    )
  );
});

test('the shell never keeps or answers an API call', async ({
  page,
  server,
  backend,
}) => {
  await page.goto('/');
  await waitForOfflineShell(page);
  const shell = await cachedPaths(page);
  await signIn(page, server);

  expect(shell).toContain('/index.html');
  expect(await cachedPaths(page)).toEqual(shell);
  await backend.stop();
  await expect(page.evaluate(() => fetch('/api/health'))).rejects.toThrow(
    'Failed to fetch'
  );
  await expect(page.goto('/api/health')).rejects.toThrow('ERR_');
});

/** Serves a copy of the build, which the test may change. */
const upgradable = test.extend<{ copy: string }>({
  // eslint-disable-next-line no-empty-pattern
  copy: async ({}, use) => {
    // Inside the checkout, so that the copy finds node_modules.
    const folder = mkdtempSync(path.join(ROOT, '.cache', 'upgrade-'));
    for (const name of ['bin', 'dist']) {
      cpSync(path.join(ROOT, name), path.join(folder, name), {
        recursive: true,
        filter: (file) => !/\.(br|gz)$/.test(file),
      });
    }
    await use(folder);
    rmSync(folder, { recursive: true });
  },
  backend: async ({ copy }, use) => {
    const backend = await Backend.create(path.join(copy, 'bin/psf.mjs'));
    await use(backend);
    await backend.dispose();
  },
});

upgradable(
  'a new version waits for the next opening, and spares what is typed',
  async ({ page, backend, copy }) => {
    const edit = (name, from, to) => {
      const file = path.join(copy, 'dist/web', name);
      writeFileSync(file, readFileSync(file, 'utf8').replace(from, to));
    };
    await page.goto('/');
    await waitForOfflineShell(page);
    await email(page).fill('half.typed@');

    await backend.stop();
    edit('index.html', '<body>', '<body data-version="2">');
    edit('sw.js', /(url:"index.html",revision:")/, '$1v2');
    await backend.start();
    await page.evaluate(async () => {
      const tookOver = new Promise((resolve) => {
        navigator.serviceWorker.oncontrollerchange = resolve;
      });
      // A browser does this by itself at each opening.
      await (await navigator.serviceWorker.ready).update();
      await tookOver;
    });

    await expect(email(page)).toHaveValue('half.typed@');
    await expect(page.locator('body')).not.toHaveAttribute('data-version');
    await backend.stop();
    await page.reload();
    await expect(page.locator('body')).toHaveAttribute('data-version', '2');
    await expect(email(page)).toBeVisible();
  }
);
