import {
  arrived,
  button,
  choice,
  expectFix,
  openJob,
  openNewAttempt,
  takePhotos,
} from './attemptSteps';
import { expect, expectAccessible, signIn, test } from './support';

/** Records a "no answer" with one photo, and waits until it is synced. */
async function recordAttempt(fixtures) {
  const { page, office } = fixtures;
  const job = await openNewAttempt(fixtures);
  await choice(page, 'Non-service').click();
  await choice(page, 'No answer').click();
  await expectFix(page);
  await takePhotos(page);
  await button(page, 'Save').click();
  await arrived(office, job);
  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
  return job;
}

function watchHistoryRequests(page) {
  const paths = [];
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (pathname.endsWith('/attempts')) paths.push(pathname);
  });
  return paths;
}

const row = (page) =>
  button(page, /^Non-service: No answer.*0 m from the address · 1 photo/);

/** The size of each value that the origin stores, by where it is stored. */
const storedSizes = (page) =>
  page.evaluate(async () => {
    const result = (request) =>
      new Promise((done) => (request.onsuccess = () => done(request.result)));
    const sizes = { localStorage: JSON.stringify(localStorage).length };
    for (const { name } of await indexedDB.databases()) {
      const db = await result(indexedDB.open(name));
      for (const table of db.objectStoreNames) {
        const store = () => db.transaction(table).objectStore(table);
        for (const key of await result(store().getAllKeys())) {
          const value = await result(store().get(key));
          sizes[`${name}/${key}`] =
            value.length ?? value.size ?? value.byteLength;
        }
      }
    }
    for (const name of await caches.keys()) {
      for (const { url } of await (await caches.open(name)).keys()) {
        if (url.includes('/api/')) sizes[url] = 1;
      }
    }
    return sizes;
  });

test('acceptance check 6: history setting off', async ({
  page,
  office,
  server,
  newDevice,
}) => {
  const job = await recordAttempt({ page, office, server });
  const phone = await newDevice();
  const requests = watchHistoryRequests(phone);
  await signIn(phone, server);
  await openJob(phone, job);
  await expect(button(phone, 'New Attempt')).toBeVisible();
  expect(requests).toEqual([]);

  await button(phone, 'Attempt History').click();
  await expect(row(phone)).toBeVisible();
  await expectAccessible(phone);
  expect(requests).toEqual([`/api/jobs/${job.id}/attempts`]);

  await row(phone).click();
  await expect(phone.getByText('It can no longer be changed.')).toBeVisible();
  await expect(button(phone, 'Photo 1')).toBeVisible();
  await expect(button(phone, 'Edit')).toHaveCount(0);
  await expectAccessible(phone);

  await button(phone, 'Back').click();
  await button(phone, 'Back').click();
  await phone.context().setOffline(true);
  await button(phone, 'Attempt History').click();
  await expect(phone.getByText('History needs a connection')).toBeVisible();
  await expect(row(phone)).toHaveCount(0);
});

test('Forward never shows the next user a record of the last', async ({
  page,
  office,
  server,
}) => {
  await recordAttempt({ page, office, server });
  await button(page, 'Attempt History').click();
  await row(page).click();
  await expect(button(page, 'Photo 1')).toBeVisible();
  await office.call('PUT', `/users/${server.id}`, { active: false });
  await button(page, 'Back').click();
  await row(page).click();
  await expect(
    page.getByText('This account has been deactivated')
  ).toBeVisible();

  await signIn(page, await office.addServer());
  for (let step = 0; step < 3; step++) {
    await page.goForward();
    await expect(
      page.getByText('No jobs assigned. Pull to sync.')
    ).toBeVisible();
  }
});

test('acceptance check 7: history setting on', async ({
  page,
  office,
  server,
  newDevice,
}) => {
  const job = await recordAttempt({ page, office, server });
  const phone = await newDevice();
  await signIn(phone, server);
  await button(phone, 'Settings').click();
  const toggle = phone.getByRole('switch', {
    name: 'Download attempt history',
  });
  await expect(toggle).not.toBeChecked();
  await expect(phone.getByText('Off gives faster login')).toBeVisible();
  await expectAccessible(phone);
  const downloaded = phone.waitForResponse(/\/api\/attempts\?/);
  await toggle.click();
  await downloaded;
  await button(phone, 'Lock').click();

  const requests = watchHistoryRequests(phone);
  await signIn(phone, server);
  await phone.context().setOffline(true);
  await openJob(phone, job);
  await button(phone, 'Attempt History').click();
  await expect(row(phone)).toBeVisible();
  await expect(phone.getByText('History needs a connection')).toHaveCount(0);
  expect(requests).toEqual(['/api/attempts']);
});

test('acceptance check 8: Photo History not cached', async ({
  page,
  office,
  server,
  newDevice,
}) => {
  const job = await recordAttempt({ page, office, server });
  const phone = await newDevice();
  await signIn(phone, server);
  await openJob(phone, job);
  const before = await storedSizes(phone);

  await button(phone, 'Photo History').click();
  const [photo] = await office.photosOf(job);
  const full = phone.waitForResponse((reply) =>
    reply.url().endsWith(photo.fullUrl)
  );
  await button(phone, 'Photo 1').click();
  expect((await full).headers()['cache-control']).toBe('no-store');
  const viewer = phone.getByRole('dialog');
  await expect(viewer.getByText('29.761500, -95.360200')).toBeVisible();
  await expect
    .poll(() => viewer.locator('img').evaluate((image) => image.naturalWidth))
    .toBeGreaterThan(0);
  expect(await storedSizes(phone)).toEqual(before);

  await button(phone, 'Close').click();
  await button(phone, 'Back').click();
  await phone.context().setOffline(true);
  await button(phone, 'Photo History').click();
  await expect(phone.getByText('Photos need a connection')).toBeVisible();
  await expect(button(phone, 'Photo 1')).toHaveCount(0);
});
