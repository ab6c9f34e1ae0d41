import type { Page } from '@playwright/test';

import {
  button,
  choice,
  expect,
  expectAccessible,
  expectFix,
  metresAway,
  signIn,
  storedValues,
  takePhotos,
  test,
  visibleText,
  waitForOfflineShell,
} from './support';

// A plan is for the phone's day, so the phone is where it is about noon.
const hoursPastNoon = new Date().getUTCHours() - 12;
test.use({
  timezoneId: `Etc/GMT${hoursPastNoon < 0 ? '' : '+'}${hoursPastNoon}`,
});

/** Unlike any other number in the test. */
const START = { latitude: 29.741937, longitude: -95.360713, accuracy: 9 };

const at = (km: number, recipientName: string, change = {}) => ({
  recipientName,
  addressLine: `${km} Elm St`,
  lat: metresAway(km * 1000).latitude,
  ...change,
});

const expectStops = (page: Page, streets: (string | RegExp)[]) =>
  expect(page.getByRole('heading', { name: /^Stop \d/ })).toHaveText(streets);

test('offline, a server plans the day, works it, and follows the office', async ({
  page,
  context,
  office,
  server,
}) => {
  const add = (...place: Parameters<typeof at>) =>
    office.addJob(server, at(...place));
  const far = await add(9, 'Cy Far', { isRush: true });
  await add(1, 'Al Near', { hazard: 'Dog loose' });
  await add(5, 'Bo Upstairs', { addressLine: '5 Elm St Apt 2' });
  await add(5, 'Di Downstairs', { addressLine: '5 Elm Street #1' });
  const sent: string[] = [];
  context.on('request', (it) => sent.push(`${it.url()} ${it.postData()}`));
  await signIn(page, server);
  await waitForOfflineShell(page);
  await context.setOffline(true);
  await context.setGeolocation(START);

  await button(page, 'Plan my day').click();
  await expect(page.getByRole('checkbox').first()).toContainText('Cy Far');
  await expectAccessible(page);
  await button(page, 'Plan 3 stops').click();
  await expectStops(page, ['1 Elm St', /^5 Elm St(reet)?$/, '9 Elm St']);
  await expect(
    visibleText(page, '3.2 km from where you planned')
  ).toBeVisible();
  await expect(visibleText(page, /straight lines/)).toBeInViewport();
  await expect(visibleText(page, 'Hazard: Dog loose').last()).toBeInViewport();
  await expect(button(page, /^A rush job is at stop 3/)).toBeVisible();
  await expectAccessible(page);

  await context.setGeolocation(metresAway(1000));
  await button(page, 'New Attempt').click();
  for (const name of ['Non-service', 'No answer']) {
    await choice(page, name).click();
  }
  await expectFix(page);
  await takePhotos(page);
  await button(page, 'Save').click();
  await expect(visibleText(page, '4 km from your last stop')).toBeInViewport();

  await button(page, 'Options for 9 Elm St').click();
  await button(page, 'Go here next').click();
  await expectStops(page, ['9 Elm St', /^5 Elm/]);

  await office.post(`/jobs/${far.id}/status`, { status: 'cancelled' });
  await context.setOffline(false);
  const news = button(
    page,
    /^1 job left your plan Cy Far, 9 Elm St: cancelled/
  );
  await expect(news).toBeInViewport();

  await page.reload();
  await button(page, /^Continue as/).click();
  await button(page, 'My plan for today').click();
  await news.click();
  await expectStops(page, [/^5 Elm/]);
  await button(page, /^Skip 5 Elm/).click();
  await button(page, /^Put back 5 Elm/).click();
  await expect(visibleText(page, /^1 of 2 done/)).toBeVisible();

  const kept = JSON.stringify([
    await storedValues(page),
    await page.evaluate(() => [{ ...localStorage }, { ...sessionStorage }]),
    await page.evaluate(() => [location.href, history.state]),
  ]);
  expect(kept).toContain('earlierAttemptIds');
  expect(sent.join()).toContain('noAnswer');
  expect(`${kept} ${sent.join()}`).not.toMatch(/29\.741|95\.3607/);
});

test('with no location a plan is still made, and tomorrow it is not today’s', async ({
  page,
  context,
  office,
  server,
}) => {
  for (const km of [1, 9, 5]) await office.addJob(server, at(km, `Kim ${km}`));
  await signIn(page, server);
  await context.clearPermissions();
  await context.grantPermissions([]);
  await button(page, 'Plan my day').click();
  await choice(page, 'None').click();
  await page.getByRole('checkbox', { name: /^Kim 9/ }).click();
  await page.getByRole('searchbox').last().fill('kim 1 elm');
  await page.getByRole('checkbox', { name: /^Kim 1/ }).click();
  await button(page, 'Plan 2 stops').click();
  await expect(visibleText(page, 'Location is not allowed')).toBeVisible();
  await expectStops(page, ['1 Elm St', '9 Elm St']);

  await button(page, 'Change the plan').click();
  await button(page, 'Add jobs').click();
  await page.getByRole('checkbox', { name: /^Kim 5/ }).click();
  await button(page, 'Add 1 job').click();
  await expectStops(page, ['1 Elm St', '5 Elm St', '9 Elm St']);

  await page.clock.install({ time: Date.now() + 24 * 3_600_000 });
  await page.reload();
  await signIn(page, server);
  await button(page, 'Plan my day').click();
  await expect(button(page, /^3 jobs were left from your plan/)).toBeVisible();
});
