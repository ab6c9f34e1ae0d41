import {
  button,
  choice,
  expect,
  expectAccessible,
  expectFix,
  field,
  openJob,
  receivedAttempt,
  signIn,
  takePhotos,
  test,
  visibleText,
} from './support';
import { countTaps } from './support/proofs';

/** Three defendants at one house, and a neighbor. Opens the first one's job. */
async function openFamily({ page, office, server }, joseChange = {}) {
  const add = (recipientName, change = {}) =>
    office.addJob(server, { recipientName, ...change });
  const jobs = [
    await add('Maria Alvarez'),
    await add('Jose Alvarez', { documents: ['Subpoena'], ...joseChange }),
    await add('Ana Alvarez', { addressLine: '1001 Preston Street' }),
  ];
  await add('Lee Wong', { addressLine: '1001 Preston St Apt 2' });
  await signIn(page, server);
  await openJob(page, jobs[0]);
  return jobs;
}

const offer = (page) =>
  page.getByRole('checkbox', { name: /^Also for 2 other jobs/ });

test('three no answers take seven taps offline, and arrive as three', async ({
  page,
  context,
  office,
  server,
}) => {
  const jobs = await openFamily({ page, office, server });
  await context.setOffline(true);
  const taps = await countTaps(page);
  await button(page, 'New Attempt').click();
  await expect(offer(page)).toBeInViewport();
  await expect(offer(page)).not.toContainText('Lee Wong');
  await offer(page).click();
  await choice(page, 'Non-service').click();
  await choice(page, 'No answer').click();
  await expectFix(page);
  await takePhotos(page);
  await expectAccessible(page);
  await button(page, 'Save for 3 jobs').click();
  await expect(visibleText(page, 'Pending')).toBeVisible();
  expect(await taps()).toBe(7);

  await context.setOffline(false);
  const photos = [];
  for (const job of jobs) {
    expect(await receivedAttempt(office, job)).toMatchObject({
      nonServiceReason: 'noAnswer',
      basis: { recipientName: job.recipientName, documents: job.documents },
      flags: [],
    });
    photos.push(...(await office.photosOf(job)));
  }
  expect(new Set(photos.map(({ id }) => id)).size).toBe(3);
  expect(new Set(photos.map(({ sha256 }) => sha256)).size).toBe(1);
});

test('a service is confirmed for each job, under its own rules', async ({
  page,
  office,
  server,
}) => {
  const { id: clientId } = await office.addClient('Gulf Credit');
  await office.addRule({ clientId, requiredFields: ['relationship'] });
  const [maria, jose, ana] = await openFamily(
    { page, office, server },
    { clientId }
  );
  await button(page, 'New Attempt').click();
  await offer(page).click();
  await choice(page, 'Served personally').click();
  await expect(page.getByText(/^Jose Alvarez: Relationship/)).toBeVisible();
  await expectFix(page);
  await takePhotos(page);
  await button(page, 'Save, then the next job').click();

  const heading = page.getByRole('heading', { name: /^The same visit, for/ });
  await expect(heading).toContainText('Ana Alvarez');
  await button(page, 'Leave this job out').click();
  await button(page, 'Leave out').click();

  await expect(heading).toContainText('Jose Alvarez');
  await expect(visibleText(page, / · Subpoena$/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Substitute: Maria Alvarez').click();
  await expect(field(page, 'Person served')).toHaveValue('Maria Alvarez');
  await choice(page, 'Spouse').click();
  expect(await office.attemptsOf(jose)).toEqual([]);
  await button(page, 'Save').click();

  await expect(button(page, 'Attempt History')).toBeVisible();
  const first = await receivedAttempt(office, maria);
  expect(await receivedAttempt(office, jose)).toMatchObject({
    outcome: 'substitute',
    personServed: 'Maria Alvarez',
    attemptedAt: first.attemptedAt,
    details: [{ field: 'relationship', value: 'spouse' }],
  });
  expect(await office.attemptsOf(ana)).toEqual([]);
});
