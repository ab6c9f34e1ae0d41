import {
  AT_THE_DOOR,
  button,
  choice,
  expect,
  expectFix,
  metresAway,
  openNewAttempt,
  openNewJob,
  receivedAttempt,
  test,
  visibleText,
} from './support';

test('an accurate reading that is ten minutes old is not the fix', async ({
  page,
  office,
  server,
}) => {
  const lastHouse = metresAway(900, 4);
  await page.context().setGeolocation(lastHouse);
  const job = await openNewJob({ page, office, server }, { minPhotos: 0 });
  await page.evaluate(({ latitude }) => {
    Object.defineProperty(GeolocationPosition.prototype, 'timestamp', {
      get() {
        window.wasStampRead = true;
        return Date.now() - (this.coords.latitude === latitude ? 600_000 : 0);
      },
    });
  }, lastHouse);
  await button(page, 'New Attempt').click();
  await page.waitForFunction(() => window.wasStampRead);
  await choice(page, 'Posted').click();
  await expect(visibleText(page, 'Finding your position')).toBeVisible();

  await page.context().setGeolocation(AT_THE_DOOR);
  await expectFix(page);
  await button(page, 'Save').click();
  expect(await receivedAttempt(office, job)).toMatchObject({
    lat: AT_THE_DOOR.latitude,
    flags: [],
  });
});

test('an unanswered prompt is no grant, and its time is no wait', async ({
  page,
  office,
  server,
}) => {
  await page.clock.install();
  await page.context().clearPermissions();
  await openNewJob({ page, office, server }, { exceptions: ['noGps'] });
  // A headless browser would dismiss the prompt, where a person leaves it open.
  await page.evaluate(() => {
    navigator.geolocation.watchPosition = () => 1;
  });
  await button(page, 'New Attempt').click();
  await choice(page, 'Posted').click();
  await page.clock.fastForward(30_000);
  const claim = visibleText(page, 'I cannot get a GPS fix here');
  await expect(button(page, /^Retry/)).toBeVisible();
  await expect(claim).toBeHidden();

  await page.context().grantPermissions(['geolocation']);
  await expect(visibleText(page, 'Finding your position')).toBeVisible();
  await page.clock.fastForward(30_000);
  await expect(claim).toBeVisible();
});

test('a new reading is taken whatever the page’s clock says', async ({
  page,
  office,
  server,
}) => {
  await page.clock.install({ time: Date.now() + 3_600_000 });
  await openNewAttempt({ page, office, server });
  await expectFix(page);
});
