import {
  button,
  expect,
  expectAccessible,
  openNewJob,
  receivedAttempt,
  recordAttempt,
  signIn,
  test,
  visibleText,
} from '../support';
import { addAttempt, goTo, row } from '../support/officeSteps';
import { HARRIS_ADDRESS } from '../support/places';

const EDIT = {
  caseNumber: 'CV-9999',
  recipientName: 'Robin Newname',
  addressLine: '77 Elsewhere Ave',
  documents: ['Amended Petition'],
};
const EDITED_TEXT = /CV-9999|Newname|Elsewhere|Amended/;

const editAtBackend = (office, { updatedAt, ...job }) =>
  office.call('PUT', `/jobs/${job.id}`, { ...job, ...EDIT });

const valueOf = (page, label) =>
  visibleText(page, label).locator('xpath=following-sibling::*');

async function expectAsRecorded(page) {
  await expect(valueOf(page, 'Documents')).toHaveText(
    'Citation Original Petition'
  );
  await expect(valueOf(page, 'Case number')).toHaveText('CV-1001');
  await expect(valueOf(page, 'Recorded against')).toHaveText(
    'Jordan Avery, 1001 Preston St, Houston, TX 77002'
  );
  await expect(visibleText(page, EDITED_TEXT)).toHaveCount(0);
}

test('editing a job does not change what its attempt shows', async ({
  page,
  office,
  server,
  newDevice,
}) => {
  const job = await openNewJob({ page, office, server });
  await recordAttempt(page);
  await receivedAttempt(office, job);
  await editAtBackend(office, job);

  const desktop = await newDevice();
  await goTo(desktop, office, 'Incoming');
  await expect(row(desktop, 'Posted')).toContainText('Jordan Avery · CV-1001');
  await row(desktop, 'Posted').click();
  await expectAsRecorded(desktop);
  await expectAccessible(desktop);

  await button(desktop, 'Open job').click();
  await expect(visibleText(desktop, 'Amended Petition')).toBeVisible();
  await button(desktop, 'Attempt History').click();
  await row(desktop, 'Posted').click();
  await expectAsRecorded(desktop);
});

test('an unsent attempt shows what it recorded, after a sync edits its job', async ({
  page,
  office,
  server,
}) => {
  const job = await openNewJob({ page, office, server });
  await page.route('**/api/photos', (route) => route.abort());
  await recordAttempt(page);
  await editAtBackend(office, job);
  await button(page, 'Back').click();
  await button(page, 'Sync').click();
  await expect(row(page, 'Robin Newname')).toBeVisible();

  await button(page, /^1 unsent attempt/).click();
  await expect(row(page, 'Posted')).toContainText(/Jordan Avery.*CV-1001/);
  await row(page, 'Posted').click();
  await expectAsRecorded(page);
});

test("an attempt that recorded no documents does not borrow its job's", async ({
  page,
  office,
}) => {
  const job = await office.addJob(office.coordinator);
  // This is the whole of the basis that 1.1.0 sends.
  const { county, ...address } = HARRIS_ADDRESS;
  const basis = {
    ...address,
    pinSource: 'manual',
    recipientName: job.recipientName,
    rules: [],
  };
  await addAttempt(office, job, { basis });
  await editAtBackend(office, job);

  await goTo(page, office, 'Incoming');
  await row(page, 'Jordan Avery').click();
  await expect(valueOf(page, 'Documents')).toHaveText(
    'Not recorded with this attempt'
  );
  await expect(visibleText(page, 'Case number')).toHaveCount(0);
  await expect(visibleText(page, /Petition|Newname|Elsewhere/)).toHaveCount(0);
});

test("a later backend's flag is shown by its name, and its fields are ignored", async ({
  page,
  office,
  server,
  newDevice,
}) => {
  const addUnknowns = (key, value) => {
    if (key === 'flags') return [...value, 'laterFlag'];
    const isRecord = value?.constructor === Object;
    return isRecord ? { ...value, laterField: { text: 'Surprise' } } : value;
  };
  const upgradeBackend = (device) =>
    device.route(/\/api\/(auth|jobs|rules|attempts|users)/, async (route) => {
      const response = await route.fetch();
      const text = await response.text();
      const json = text ? JSON.parse(text, addUnknowns) : undefined;
      await route.fulfill({ response, json });
    });

  await upgradeBackend(page);
  await openNewJob({ page, office, server }, { minPhotos: 1 });
  await recordAttempt(page);
  await expect(visibleText(page, 'Synced')).toBeVisible();
  await button(page, 'Attempt History').click();

  const desktop = await newDevice();
  await upgradeBackend(desktop);
  await signIn(desktop, office.coordinator);
  await expect(row(desktop, 'Jordan Avery')).toBeVisible();
  await button(desktop, 'Incoming').click();

  for (const device of [page, desktop]) {
    await row(device, 'laterFlag').click();
    await expect(button(device, 'Photo 1')).toBeVisible();
    await expect(visibleText(device, 'laterFlag')).toBeVisible();
    await expect(device.getByText(/laterField|Surprise/)).toHaveCount(0);
    await device.unrouteAll({ behavior: 'wait' });
  }
});
