import {
  button,
  choice,
  expect,
  field,
  openJob,
  openNewJob,
  receivedAttempt,
  recordAttempt,
  signIn,
  test,
  visibleText,
} from './support';
import { dialog, fill, input, row } from './support/officeSteps';
import { saveAfterSessionEnds } from './support/sessionEnd';

test('a mailing, a correction and a void outlast the end of a session', async ({
  page,
  office,
  server,
}) => {
  const rule = { appliesTo: 'posted', minPhotos: 1, mailWithinDays: 10 };
  const job = await openNewJob({ page, office, server }, rule);
  await recordAttempt(page);
  const { id } = await receivedAttempt(office, job);
  async function resumeAfterSessionEnds(label: string, banner: string) {
    await saveAfterSessionEnds(page, office, server, label);
    await signIn(page, server);
    await row(page, banner).click();
  }

  await row(page, 'Posted').click();
  await button(page, 'Correct').click();
  await field(page, 'Notes').fill('Taped to the gate');
  await field(page, 'Reason for the correction').fill('Forgot');
  await resumeAfterSessionEnds('Save correction', 'Unsaved correction');
  await expect(field(page, 'Notes')).toHaveValue('Taped to the gate');
  await button(page, 'Save correction').click();

  await button(page, /^1 mailing is due/).click();
  await button(page, 'Record mailing').click();
  await choice(page, 'Certified').click();
  await fill(page, { 'Mailed from': 'Katy' });
  await resumeAfterSessionEnds('Save', 'Unsaved mailing');
  await expect(input(page, 'Mailed from')).toHaveValue('Katy');
  await button(page, 'Save').click();

  await choice(page, /^All/).click();
  await openJob(page, job);
  await button(page, 'Attempt History').click();
  await row(page, 'Posted').click();
  await button(page, 'Void').click();
  await field(page, 'Reason for voiding').fill('Wrong door');
  await resumeAfterSessionEnds('Void attempt', 'Unsaved reason');
  await expect(field(page, 'Reason for voiding')).toHaveValue('Wrong door');
  await button(dialog(page), 'Void attempt').click();
  await button(page, 'Reinstate').waitFor();
  await button(page, 'Back').click();
  await expect(visibleText(page, /^Unsaved/)).toHaveCount(0);

  expect((await office.get(`/attempts/${id}`)).amendments).toMatchObject([
    { reason: 'Forgot', changes: { notes: 'Taped to the gate' } },
    { kind: 'void', reason: 'Wrong door' },
  ]);
  expect((await office.get(`/jobs/${job.id}/mailings`)).items).toMatchObject([
    { city: 'Katy', class: 'certified' },
  ]);
});
