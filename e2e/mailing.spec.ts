import {
  button,
  choice,
  expect,
  expectAccessible,
  jobCard,
  loseReply,
  openNewJob,
  recordAttempt,
  test,
  visibleText,
} from './support';
import { dialog, failToSave, fill, input } from './support/officeSteps';

test('a mailing is due from the door until one that counts is recorded', async ({
  page,
  context,
  office,
  server,
}) => {
  const rule = { appliesTo: 'posted', minPhotos: 1, mailWithinDays: 10 };
  const job = await openNewJob({ page, office, server }, rule);
  const due = visibleText(page, /^Mailing due/);
  await context.setOffline(true);
  await recordAttempt(page);
  await expect(due).toBeVisible();
  await expect(button(page, 'Record mailing')).toHaveCount(0);
  await context.setOffline(false);
  await expect(button(page, 'Record mailing')).toBeVisible();

  await button(page, 'Back').click();
  await expect(jobCard(page, job)).toHaveCount(0);
  await button(page, /^1 mailing is due/).click();
  await button(page, 'Record mailing').click();
  await expect(input(page, 'Mailed to')).toHaveValue(/^1001 Preston St/);
  await expect(input(page, 'Mailed by')).toHaveValue('Sam Ortega');
  await failToSave(page, 'Choose how it was mailed');
  await choice(page, 'Certified').click();
  await fill(page, { 'Mailed from': 'Katy', 'Date mailed': '2999-01-01' });
  await failToSave(page, 'Is in the future');
  await fill(page, { 'Date mailed': '2020-01-02' });
  await expect(visibleText(page, 'Dated before the service')).toBeVisible();
  await expectAccessible(page);
  await loseReply(page, 'POST /jobs/*/mailings');
  await failToSave(page, 'This may have gone through');
  await button(page, 'Save').click();

  await button(page, /^Void the mailing/).click();
  await button(dialog(page), 'Void mailing').click();
  await expect(dialog(page)).toContainText('Required');
  await fill(dialog(page), { Reason: 'Wrong year' });
  await loseReply(page, 'POST /jobs/*/mailings/*/void');
  await button(dialog(page), 'Void mailing').click();
  await expect(dialog(page)).toContainText('This may have gone through');
  await button(page, 'Go back').click();
  await button(page, /^Discard/).click();
  await expect(visibleText(page, /^Voided by Sam Ortega/)).toBeVisible();
  await button(page, 'Record mailing').click();
  await choice(page, 'First class').click();
  await fill(page, { 'Mailed from': 'Katy' });
  await loseReply(page, 'POST /jobs/*/mailings');
  await button(page, 'Save').click();
  await expect(
    visibleText(page, /no longer waits for a mailing/)
  ).toBeVisible();
  await button(page, 'Save').click();
  await expect(visibleText(page, /First class, from Katy/)).toBeVisible();
  await expect(due).toHaveCount(0);
  expect((await office.get(`/jobs/${job.id}/mailings`)).items).toMatchObject([
    { date: '2020-01-02', voiding: { reason: 'Wrong year' } },
    { class: 'firstClass', voiding: null },
  ]);
});
