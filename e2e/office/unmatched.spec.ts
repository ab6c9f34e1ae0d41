import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

import {
  type Account,
  HARRIS_ADDRESS,
  test as base,
  button,
  choice,
  expect,
  expectAccessible,
  loseReply,
  visibleText,
} from '../support';
import {
  allJobs,
  dialog,
  failToSave,
  fill,
  goTo,
  input,
  row,
  save,
  tick,
} from '../support/officeSteps';

const BASIS = {
  ...HARRIS_ADDRESS,
  county: 'Harris County',
  pinSource: 'manual',
  recipientName: 'María Núñez',
  caseNumber: '2027-CV-0311',
  documents: ['Citation', 'Original Petition'],
  clientName: 'Abbott & Sons',
  rules: [],
};
const SERVED = { outcome: 'personal', nonServiceReason: null };

/** Sends for review, with one photo, an attempt whose job the backend lacks. */
async function sendForReview(url: string, sender: Account, change = {}) {
  async function post(path: string, body: object, token = '') {
    const isForm = body instanceof FormData;
    const reply = await fetch(`${url}/api${path}`, {
      method: 'POST',
      body: isForm ? body : JSON.stringify(body),
      headers: {
        authorization: `Bearer ${token}`,
        ...(!isForm && { 'content-type': 'application/json' }),
      },
    });
    expect(reply.ok).toBe(true);
    return reply.json();
  }
  const { token } = await post('/auth/login', sender);
  const [id, photoId, now] = [
    randomUUID(),
    randomUUID(),
    new Date().toISOString(),
  ];
  const create = {
    width: 64,
    height: 48,
    channels: 3,
    background: 'teal',
  } as const;
  const form = new FormData();
  const parts = { id: photoId, attemptId: id, takenAt: now, forReview: 'true' };
  for (const [name, value] of Object.entries(parts)) form.append(name, value);
  form.append('file', new Blob([await sharp({ create }).jpeg().toBuffer()]));
  await post('/photos', form, token);

  const attempt = {
    id,
    jobId: randomUUID(),
    outcome: 'nonservice',
    nonServiceReason: 'noAnswer',
    attemptedAt: now,
    createdAt: now,
    lat: BASIS.lat,
    lon: BASIS.lon,
    accuracyM: 8,
    notes: 'Blue door',
    photoIds: [photoId],
    basis: BASIS,
    ...change,
  };
  await post(
    '/unmatched-attempts',
    { attempt, photos: [], refusal: 'No such job.' },
    token
  );
}

const test = base.extend<{ send(change?: object): Promise<void> }>({
  send: async ({ backend, server }, use) =>
    use((change) => sendForReview(backend.url, server, change)),
});

test('an unmatched attempt is announced, read and filed on a job', async ({
  page,
  office,
  server,
  send,
}) => {
  const job = await office.addJob(server, {
    caseNumber: BASIS.caseNumber,
    recipientName: BASIS.recipientName,
    addressLine: '12 Other St',
  });
  await office.addJob(server, { addressLine: '9 Elm St' });
  await send(SERVED);
  await goTo(page, office);
  await row(page, '1 attempt waits for review').click();
  await row(page, 'Its job was missing').click();
  for (const words of ['Blue door', 'Abbott & Sons', 'Sam Ortega']) {
    await expect(visibleText(page, words)).toBeVisible();
  }
  await expect(button(page, 'Photo 1').locator('img').first()).toHaveJSProperty(
    'naturalWidth',
    64
  );
  await expectAccessible(page);

  await button(page, 'File on a job').click();
  await expect(row(page, 'Bayou Legal')).toHaveText([
    /María Núñez.*Same case numberSame recipient$/,
    /Jordan Avery/,
  ]);
  await page.getByRole('searchbox').fill('nunez');
  await expect(row(page, 'Jordan Avery')).toBeHidden();
  await row(page, 'Same recipient').click();
  await expect(dialog(page)).toContainText('The address is different');
  await expect(dialog(page)).not.toContainText('The recipient is different');

  await loseReply(page, 'POST /unmatched-attempts/*/file');
  await button(page, 'File attempt').click();
  await expect(dialog(page)).toContainText('This may have gone through');
  await button(page, 'File attempt').click();
  await expect(visibleText(page, 'Nothing waits for review')).toBeVisible();
  expect(await office.attemptsOf(job)).toMatchObject([{ userId: server.id }]);

  await button(page, 'Back').click();
  await expect(row(page, '12 Other St')).toContainText('Served');
  await expect(row(page, 'for review')).toBeHidden();
  await button(page, 'Incoming').click();
  await row(page, 'Filed after review').click();
  await expect(visibleText(page, /^By Dana Whitfield, /)).toBeVisible();
});

test('a lost job is made from its snapshot, and takes its attempts', async ({
  page,
  office,
  server,
  send,
}) => {
  const lost = { jobId: randomUUID(), basis: { ...BASIS, pinSource: 'zip' } };
  await send(lost);
  await send({ ...lost, ...SERVED });
  await goTo(page, office);
  await row(page, '2 attempts wait for review').click();
  await row(page, 'No answer').click();
  await button(page, 'Make the job').click();
  await expect(
    visibleText(page, 'Saving files 2 attempts on this job')
  ).toBeVisible();
  await expect(input(page, 'Exact coordinates')).toHaveValue('');

  await row(page, 'Its client, Abbott & Sons, is not in your list').click();
  await button(dialog(page), 'Save').click();
  await expect(dialog(page)).toBeHidden();
  await tick(page, 'Use the ZIP center');
  await fill(page, { 'Due date': '2099-03-31' });
  await loseReply(page, 'POST /unmatched-attempts/*/job');
  await failToSave(page, 'This may have gone through');
  await fill(page, { Instructions: 'Ring twice' });
  await save(page);

  await expect(visibleText(page, 'Nothing waits for review')).toBeVisible();
  const { lat, lon, rules, ...facts } = lost.basis;
  expect(await allJobs(office)).toMatchObject([
    {
      ...facts,
      id: lost.jobId,
      assignedUserId: server.id,
      instructions: 'Ring twice',
      status: 'served',
      attemptCount: 2,
    },
  ]);
});

test('an invalid attempt can only be voided, and that can be undone', async ({
  page,
  office,
  send,
}) => {
  await send({ outcome: 'byDrone', lat: 91, basis: { recipientName: 'Al' } });
  await goTo(page, office, 'Incoming', 'Unmatched attempts');
  await row(page, 'Not a valid attempt').click();
  await expect(visibleText(page, /lat: Must be at most 90/)).toBeVisible();
  await expect(visibleText(page, 'Blue door')).toBeVisible();
  await expect(button(page, 'File on a job')).toBeHidden();

  await button(page, 'Void').click();
  await button(page, 'Void attempt').click();
  await expect(visibleText(dialog(page), 'Required')).toBeVisible();
  await fill(page, { Reason: 'A training run' });
  await button(page, 'Void attempt').click();
  await expect(dialog(page)).toBeHidden();
  await button(page, 'Back').click();
  await expect(visibleText(page, 'Nothing waits for review')).toBeVisible();

  await choice(page, 'Voided').click();
  await row(page, 'Voided: A training run').click();
  await button(page, 'Undo void').click();
  await expect(button(page, 'Void')).toBeVisible();
  expect(await office.get('/unmatched-attempts/count')).toEqual({ total: 1 });
});
