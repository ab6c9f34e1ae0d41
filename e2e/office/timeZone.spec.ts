import { button, expect, test, visibleText } from '../support';
import {
  allJobs,
  choose,
  editJob,
  fill,
  goTo,
  save,
  takeTheirChanges,
} from '../support/officeSteps';

const EL_PASO = {
  'Street address': '500 E San Antonio Ave',
  City: 'El Paso',
  'ZIP code': '79901',
  'Exact coordinates': '31.7587, -106.4869',
};

const expectZone = (page, words) =>
  expect(button(page, `Time zone: ${words}`)).toBeVisible();

async function expectToSave(page, office, timeZone, timeZoneSource) {
  await save(page);
  expect(await allJobs(office)).toMatchObject([{ timeZone, timeZoneSource }]);
}

test('a job’s zone follows its pin, unless the office chooses one', async ({
  page,
  office,
  server,
}) => {
  await office.addJob(server);
  await goTo(page, office);
  await editJob(page);
  await expectZone(page, 'Central, from the pin');
  await fill(page, EL_PASO);
  await button(page, 'Use El Paso County').click();
  await expectZone(page, 'Mountain, from the pin');
  await choose(page, 'Time zone', 'Central');
  await expectToSave(page, office, 'America/Chicago', 'manual');
});

test('a chosen zone stays while the address does', async ({
  page,
  office,
  server,
}) => {
  await office.addJob(server, { timeZone: 'America/New_York' });
  await goTo(page, office);
  await editJob(page);
  await fill(page, { 'Exact coordinates': '29.7616, -95.3603' });
  await expectToSave(page, office, 'America/New_York', 'manual');

  await button(page, /^Edit/).click();
  await expectZone(page, 'Eastern');
  await fill(page, EL_PASO);
  await button(page, 'Use El Paso County').click();
  await expectZone(page, 'Mountain, from the pin');
  await expect(visibleText(page, 'Reset for the new address')).toBeVisible();
  await expectToSave(page, office, 'America/Denver', 'pin');
});

test('a zone that a colleague chose meanwhile is kept', async ({
  page,
  office,
  server,
}) => {
  const job = await office.addJob(server);
  await goTo(page, office);
  await editJob(page);
  await fill(page, { Documents: 'Subpoena' });
  const timeZone = 'America/New_York';
  await office.call('PUT', `/jobs/${job.id}`, { ...job, timeZone });
  await takeTheirChanges(page);
  await expectZone(page, 'Eastern');
  await expectToSave(page, office, timeZone, 'manual');
});
