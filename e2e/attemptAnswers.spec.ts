import {
  button,
  choice,
  expect,
  expectFix,
  field,
  openNewAttempt,
  openNewJob,
  receivedAttempt,
  test,
} from './support';

test("the roommate's answers stay with Substitute, and in view", async ({
  page,
  office,
  server,
}) => {
  const job = await openNewAttempt({ page, office, server }, {});
  const moreDetails = page.getByRole('button', { name: /^More details/ });
  await expectFix(page);
  await choice(page, 'Substitute').click();
  await moreDetails.click();
  await field(page, 'Person served').fill('Luis Ortega');
  await choice(page, 'Roommate').click();
  await field(page, 'Notes').fill('Dog in the yard');

  await choice(page, 'Served personally').click();
  await moreDetails.click();
  await expect(field(page, 'Person served')).toHaveValue('');
  await choice(page, 'Substitute').click();
  await expect(moreDetails).toHaveAttribute('aria-expanded', 'false');
  await expect(field(page, 'Person served')).toHaveValue('Luis Ortega');
  await expect(choice(page, 'Roommate')).toBeChecked();

  await choice(page, 'Served personally').click();
  await button(page, 'Save').click();
  expect(await receivedAttempt(office, job)).toMatchObject({
    outcome: 'personal',
    personServed: null,
    details: [],
    notes: 'Dog in the yard',
  });
});

test('"no answer" is six taps on a small phone, each of them in view', async ({
  page,
  office,
  server,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  const job = await openNewJob({ page, office, server });
  for (const control of [
    button(page, 'New Attempt'),
    choice(page, 'Non-service'),
    choice(page, 'No answer'),
    button(page, 'Take photo'),
    button(page, 'Shutter'),
    button(page, 'Save'),
  ]) {
    await expect(control).toBeInViewport({ ratio: 0.99 });
    await control.tap();
  }
  expect(await receivedAttempt(office, job)).toMatchObject({
    nonServiceReason: 'noAnswer',
    flags: [],
  });
});
