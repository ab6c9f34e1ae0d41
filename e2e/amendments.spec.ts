import {
  button,
  choice,
  expect,
  expectAccessible,
  field,
  loseReply,
  openNewJob,
  receivedAttempt,
  recordAttempt,
  test,
  visibleText,
} from './support';
import { addAttempt, dialog, goTo, row } from './support/officeSteps';

const amendmentsOf = async (office, { id }) =>
  (await office.get(`/attempts/${id}`)).amendments;

const statusOf = async (office, { id }) =>
  (await office.get(`/jobs/${id}`)).status;

test('a server voids a wrong service, reinstates it and corrects it', async ({
  page,
  context,
  office,
  server,
}) => {
  const job = await openNewJob({ page, office, server });
  await recordAttempt(page);
  const attempt = await receivedAttempt(office, job);
  await expect(visibleText(page, 'Synced')).toBeVisible();
  await row(page, 'Posted').click();
  await expect(button(page, 'Photo 1')).toBeVisible();
  await expect(button(page, 'Move')).toHaveCount(0);

  await button(page, 'Void').click();
  await expect(dialog(page)).toContainText('so the job reopens');
  await button(page, 'Void attempt').click();
  await expect(visibleText(dialog(page), 'Required')).toBeVisible();
  await context.setOffline(true);
  await expect(dialog(page)).toContainText('Saving needs a connection');
  await context.setOffline(false);
  await field(page, 'Reason for voiding').fill('Wrong door');
  await expectAccessible(page);
  await loseReply(page, 'POST /attempts/*/amendments');
  await button(page, 'Void attempt').click();
  await expect(dialog(page)).toContainText('This may have gone through');
  await field(page, 'Reason for voiding').fill('Wrong door, sorry');
  await button(page, 'Void attempt').click();
  await expect(dialog(page)).toContainText('Your first try went through');
  await button(page, 'Close').click();
  await expect(button(page, 'Reinstate')).toBeVisible();
  expect(await statusOf(office, job)).toBe('open');

  await button(page, 'Back').click();
  await button(page, 'Photo History').click();
  await expect(visibleText(page, 'Void')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Attempt History').click();
  await expect(row(page, 'Posted')).toContainText('Void');
  await row(page, 'Posted').click();
  await button(page, 'Reinstate').click();
  await field(page, 'Reason for reinstating').fill('Right door after all');
  await button(page, 'Reinstate attempt').dblclick();

  await button(page, 'Correct').click();
  await button(page, 'Save correction').click();
  await expect(
    visibleText(page, 'Nothing differs from the record')
  ).toBeVisible();
  await choice(page, 'Non-service').click();
  await choice(page, 'No answer').click();
  await field(page, 'Reason for the correction').fill('Tapped the wrong one');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save correction').click();
  await expect(visibleText(page, 'As first recorded')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(row(page, 'Non-service: No answer')).toContainText('Corrected');

  expect(await amendmentsOf(office, attempt)).toMatchObject([
    { kind: 'void', reason: 'Wrong door' },
    { kind: 'reinstate' },
    { kind: 'correct', changes: { outcome: 'nonservice' } },
  ]);
  expect(await statusOf(office, job)).toBe('open');
});

test("a correction outlasts a colleague's amendments and a lost reply", async ({
  page,
  office,
}) => {
  const job = await office.addJob(office.coordinator);
  const attempt = await addAttempt(office, job, { notes: 'Dark' });
  const amend = (body) =>
    office.post(`/attempts/${attempt.id}/amendments`, {
      reason: 'By phone',
      ...body,
    });
  await goTo(page, office, 'Incoming');
  await row(page, 'No answer').click();
  await button(page, 'Correct').click();
  await choice(page, 'Refused').click();
  await choice(page, 'No answer').click();
  await field(page, 'Notes').fill('Lights on');
  await field(page, 'Reason for the correction').fill('Mixed up two visits');

  await amend({ kind: 'correct', changes: { nonServiceReason: 'vacant' } });
  await amend({ kind: 'void' });
  await button(page, 'Save correction').click();
  await expect(visibleText(page, /was amended meanwhile/)).toBeVisible();
  await expect(choice(page, 'Vacant')).toBeChecked();
  await button(page, 'Reinstate').click();
  await field(page, 'Reason for reinstating').fill('It did happen');
  await button(page, 'Reinstate attempt').click();
  await expect(button(page, 'Save correction')).toBeVisible();

  await loseReply(page, 'POST /attempts/*/amendments');
  await button(page, 'Save correction').click();
  await expect(visibleText(page, 'This may have gone through')).toBeVisible();
  await field(page, 'Notes').fill('Lights on upstairs');
  await button(page, 'Save correction').click();
  await expect(
    visibleText(page, 'Your earlier correction was saved')
  ).toBeVisible();
  await expect(field(page, 'Notes')).toHaveValue('Lights on upstairs');
  expect((await amendmentsOf(office, attempt)).slice(3)).toMatchObject([
    { changes: { notes: 'Lights on' }, reason: 'Mixed up two visits' },
  ]);

  await button(page, 'Save correction').click();
  await expect(visibleText(page, 'As first recorded')).toBeVisible();
  expect((await amendmentsOf(office, attempt)).at(-1).changes).toEqual({
    notes: 'Lights on upstairs',
  });
});

test('a coordinator reviews an attempt, and moves it to the right job', async ({
  page,
  office,
}) => {
  const wrong = await office.addJob(office.coordinator);
  const right = await office.addJob(office.coordinator, {
    recipientName: 'Robin Park',
    addressLine: '77 Elm St',
    lat: wrong.lat + 0.01,
  });
  await addAttempt(office, wrong, {
    outcome: 'posted',
    nonServiceReason: null,
    lat: right.lat,
    flags: ['tooFar'],
  });
  await goTo(page, office, 'Incoming');
  await row(page, 'Posted').click();
  await button(page, 'Mark reviewed').click();
  await button(page, 'Mark as reviewed').click();
  await expect(visibleText(page, 'Reviewed')).toBeVisible();

  await button(page, 'Move').click();
  await expect(visibleText(page, 'It is on this job now')).toBeVisible();
  await expect(row(page, 'Jordan Avery')).toHaveCount(0);
  await page.getByRole('searchbox').fill('park');
  await row(page, 'Robin Park').click();
  await expect(choice(page, /^77 Elm St/)).toBeChecked();
  await field(page, 'Reason for the move').fill('Opened the wrong job');
  await expectAccessible(page);
  await button(page, 'Move attempt').click();
  await expect(visibleText(page, 'As first recorded')).toBeVisible();

  await button(page, 'Back').click();
  await expect(row(page, 'Posted')).toContainText(
    /Robin Park · CV-1002.*77 Elm St.*0 m from.*Moved from Jordan Avery · CV-1001/
  );
  expect(await statusOf(office, wrong)).toBe('open');
  expect(await statusOf(office, right)).toBe('served');
});

test('a server corrects the address and the documents that the office had wrong', async ({
  page,
  office,
  server,
}) => {
  const job = await openNewJob({ page, office, server });
  await recordAttempt(page);
  const attempt = await receivedAttempt(office, job);
  await expect(visibleText(page, 'Synced')).toBeVisible();
  await row(page, 'Posted').click();
  await button(page, 'Correct').click();

  const addressLine = `${job.addressLine} Apt 4`;
  const stored = await office.get(`/jobs/${job.id}`);
  await office.call('PUT', `/jobs/${job.id}`, { ...stored, addressLine });
  await button(page, 'Address').click();
  await choice(page, /Apt 4/).click();
  await button(page, 'Recipient and documents').click();
  await field(page, 'Documents').fill('');
  await button(page, 'Recipient and documents').click();
  await field(page, 'Reason for the correction').fill('The job had it wrong');
  await button(page, 'Save correction').click();
  await expect(field(page, 'Documents')).toHaveAttribute(
    'aria-invalid',
    'true'
  );
  await field(page, 'Documents').fill('Citation\nAmended Petition');
  await expectAccessible(page);
  await button(page, 'Save correction').click();

  await expect(visibleText(page, 'Documents, as corrected')).toBeVisible();
  expect(await amendmentsOf(office, attempt)).toMatchObject([
    {
      changes: {
        address: { addressLine },
        papers: { documents: ['Citation', 'Amended Petition'] },
      },
      replaced: { address: { addressLine: job.addressLine } },
    },
  ]);
});
