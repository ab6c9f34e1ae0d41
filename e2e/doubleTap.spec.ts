import {
  button,
  choice,
  expect,
  expectFix,
  jobCard,
  openNewAttempt,
  openNewJob,
  receivedAttempt,
  signIn,
  test,
  visibleText,
} from './support';
import { createThumb, slowGuardClock, stopGuardClock } from './support/thumb';

for (const gapMs of [50, 150, 300]) {
  test(`a second tap after ${gapMs} ms presses nothing else`, async ({
    page,
    office,
    server,
  }) => {
    const job = await office.addJob(server);
    await page.setViewportSize({ width: 375, height: 667 });
    await signIn(page, server);
    const { doubleTap } = await createThumb(page, gapMs);
    const ready = visibleText(page, 'Ready to save');

    await doubleTap(jobCard(page, job));
    await doubleTap(button(page, 'New Attempt'));
    await expectFix(page);

    // The form scrolls by itself after each of these.
    await doubleTap(choice(page, 'Non-service'));
    await doubleTap(choice(page, 'No answer'));
    await expect(choice(page, 'No answer')).toBeChecked();

    await doubleTap(button(page, /^Cause/));
    await doubleTap(choice(page, 'No access'));
    await expect(page.getByRole('dialog')).toBeHidden();

    // Save is under the lower half of the shutter, and of Done.
    await doubleTap(button(page, 'Take photo'));
    await doubleTap(button(page, 'Shutter'), 0.5, 0.7);
    await expect(ready).toBeVisible();
    await button(page, 'Take photo').tap();
    await doubleTap(button(page, 'Done'), 0.5, 0.7);
    await expect(ready).toBeVisible();

    await doubleTap(button(page, 'Remove photo 1'));
    await doubleTap(button(page, 'Keep'));
    await expect(page.getByRole('dialog')).toBeHidden();

    await doubleTap(button(page, 'Back'));
    await doubleTap(button(page, 'New Attempt'));
    await doubleTap(button(page, 'Resume'));
    await expect(ready).toBeVisible();
    expect(await office.attemptsOf(job)).toEqual([]);

    await doubleTap(button(page, 'Save'));
    expect((await receivedAttempt(office, job)).photoIds).toHaveLength(1);
    await expect(button(page, 'New Attempt')).toBeVisible();
  });
}

test('tapping on through a slow photo does not save', async ({
  page,
  office,
  server,
}) => {
  const job = await openNewAttempt({ page, office, server });
  await choice(page, 'Posted').click();
  await expectFix(page);
  // The photo is ready only as the fifth tap lands, long after the first.
  await page.evaluate(() => {
    const takeFrame = createImageBitmap;
    let taps = 0;
    const fifthTap = new Promise((resolve) =>
      addEventListener('touchstart', () => (taps += 1) === 5 && resolve(), true)
    );
    window.createImageBitmap = (video) => fifthTap.then(() => takeFrame(video));
  });
  await button(page, 'Take photo').click();

  const { aim, tap } = await createThumb(page, 150);
  const spot = await aim(button(page, 'Shutter'), 0.5, 0.7);
  // The guard then lasts 1.6 s, and the taps after the photo more than twice that.
  await slowGuardClock(page, 0.25);
  await tap(...Array(25).fill(spot));
  await expect(visibleText(page, 'Ready to save')).toBeVisible();
  expect(await office.attemptsOf(job)).toEqual([]);
});

test('a quick tap elsewhere, or again on the same control, counts', async ({
  page,
  office,
  server,
}) => {
  await page.setViewportSize({ width: 390, height: 1400 });
  await openNewAttempt({ page, office, server });
  await choice(page, 'Non-service').click();
  await expectFix(page);
  const { aim, tap } = await createThumb(page, 50);

  const more = button(page, /More details/);
  const spot = await aim(more);
  await tap(spot, spot);
  await expect(more).toHaveAttribute('aria-expanded', 'false');
  await tap(spot, spot, spot);
  await expect(more).toHaveAttribute('aria-expanded', 'true');

  const posted = await aim(choice(page, 'Posted'));
  await button(page, 'Take photo').click();
  await tap(await aim(button(page, 'Done')), posted);
  await expect(choice(page, 'Posted')).toBeChecked();
});

test('after a tap elsewhere, the first spot takes a tap at once', async ({
  page,
  office,
  server,
}) => {
  const job = await openNewJob({ page, office, server }, { minPhotos: 0 });
  await stopGuardClock(page);
  await button(page, 'New Attempt').tap();
  await expectFix(page);
  await choice(page, 'Posted').tap();
  await button(page, 'Save').tap();
  expect(await receivedAttempt(office, job)).toMatchObject({
    outcome: 'posted',
  });
});

test('a double click is guarded, and a key or a screen reader is not', async ({
  page,
  office,
  server,
}) => {
  await openNewJob({ page, office, server });
  await button(page, 'New Attempt').click();
  await button(page, 'Back').dblclick();
  await button(page, 'New Attempt').press('Enter');

  await button(page, 'Back').click();
  await button(page, 'Back').dispatchEvent('click');
  await expect(button(page, 'Settings')).toBeVisible();
});
