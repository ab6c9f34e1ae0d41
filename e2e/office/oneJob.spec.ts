import {
  button,
  expect,
  expectAccessible,
  loseReply,
  paste,
  press,
  test,
  visibleText,
} from '../support';
import { DESK } from '../support/desk';
import {
  allJobs,
  choose,
  failToSave,
  fill,
  fillJob,
  goTo,
  input,
  save,
  tick,
} from '../support/officeSteps';
import { countTaps } from '../support/proofs';

test.use({ ...DESK, permissions: ['clipboard-read', 'clipboard-write'] });

const ANOTHER = 'Save and add another';

test('a job from an email takes 7 clicks, and the next one 2', async ({
  page,
  office,
  server,
}) => {
  const client = await office.addClient('Lone Star Law');
  await goTo(page, office);
  await expect(button(page, 'New job')).toBeVisible();
  const clicks = await countTaps(page);

  await button(page, 'New job').click();
  await expect(input(page, 'Case number')).toBeFocused();
  await paste(page, '2027-CV-0311\u200b');
  await choose(page, 'Client', 'Lone Star Law');
  await expect(button(page, 'Client: Lone Star Law')).toBeFocused();
  await press(page, 'Tab');
  await paste(page, 'María Núñez');
  await press(page, 'Tab', 'Tab', 'Tab');
  await paste(page, '• Citation\n• Original Petition');
  await press(page, 'Tab');
  await paste(page, '24 Cambridge St\nAllston, MA 021\u200b34');
  await expect(button(page, 'County: Suffolk County')).toBeVisible();
  await expect(
    visibleText(page, /^Near a county line.*Middlesex/)
  ).toBeVisible();
  await tick(page, 'Use the ZIP center');
  await choose(page, 'Assigned server', 'Sam Ortega');
  await expect(button(page, 'Assigned server: Sam Ortega')).toBeFocused();
  await press(page, 'Tab');
  await paste(page, 'March 31, 2099');
  await input(page, 'Court').fill('Boston Municipal Court');
  await expectAccessible(page);
  await button(page, ANOTHER).click();
  await expect(input(page, 'Recipient')).toHaveValue('');
  expect(await clicks()).toBe(7);

  await expect(input(page, 'Case number')).toBeFocused();
  await fill(page, {
    Recipient: 'Lee Park',
    'Street address': '12 Broadway New York NY 10004',
    'Due date': '2099-04-30',
  });
  await tick(page, 'Use the ZIP center');
  await save(page);
  expect(await clicks()).toBe(9);

  const kept = {
    clientId: client.id,
    assignedUserId: server.id,
    court: 'Boston Municipal Court',
  };
  expect((await allJobs(office)).reverse()).toMatchObject([
    {
      ...kept,
      caseNumber: '2027-CV-0311',
      documents: ['Citation', 'Original Petition'],
      ...{ postcode: '02134', county: 'Suffolk County' },
    },
    {
      ...kept,
      ...{ caseNumber: '', documents: [] },
      ...{ addressLine: '12 Broadway', county: 'New York County' },
    },
  ]);
});

test('the county follows the address until it is chosen, and is then questioned', async ({
  page,
  office,
  server: _,
}) => {
  await office.addClient('Abbott');
  await goTo(page, office, 'New job');
  await fill(page, {
    Recipient: 'Ana Ruiz',
    'Street address': 'PSC 3 Box 12, APO, AE 09012',
    'Due date': '2099-03-31',
  });
  await expect(visibleText(page, /no place to serve/)).toBeVisible();
  await fill(page, { 'Street address': '1 Elm St, Albany, NY 12207' });
  await expect(button(page, 'County: Albany County')).toBeVisible();
  await fill(page, { City: 'Buffalo', 'ZIP code': '14202' });
  await expect(button(page, 'County: Erie County')).toBeVisible();

  await choose(page, 'County', 'Kings County', 'brooklyn');
  await fill(page, { 'Exact coordinates': 'google.com/maps/@42.9,-78.8,11z' });
  await failToSave(page, /^This link holds only the middle of the map/);
  await fill(page, { 'Exact coordinates': '42.886, -78.878' });
  await choose(page, 'Client', 'Abbott');
  await choose(page, 'Assigned server', 'Unassigned');
  await failToSave(page, 'Change the county, or keep it below');
  await expect(button(page, 'Use Erie County')).toBeInViewport();
  await expectAccessible(page);
  await tick(page, 'Keep Kings County');
  await save(page);
  expect(await allJobs(office)).toMatchObject([{ county: 'Kings County' }]);
});

test('a last part that is no town near the ZIP code is questioned', async ({
  page,
  office,
  server: _,
}) => {
  await office.addClient('Abbott');
  await goTo(page, office, 'New job');
  await choose(page, 'Client', 'Abbott');
  await choose(page, 'Assigned server', 'Unassigned');
  const enter = async (address: string) => {
    await fill(page, {
      Recipient: 'Ana Ruiz',
      'Street address': address,
      'Due date': '2099-03-31',
    });
    await tick(page, 'Use the ZIP center');
    await failToSave(page, 'Change the city, or answer below');
  };

  await enter('12 Oak St, Willow Creek, TX 77002');
  await button(page, 'It is a building in Houston').click();
  await button(page, ANOTHER).click();
  await expect(input(page, 'Recipient')).toHaveValue('');
  await enter('9 Elm St, The Woodlands, TX 77380');
  await button(page, 'It is the city').click();
  await save(page);
  expect((await allJobs(office)).reverse()).toMatchObject([
    { addressLine: '12 Oak St, Willow Creek', city: 'Houston' },
    { addressLine: '9 Elm St', city: 'The Woodlands' },
  ]);
});

test('another recipient starts from a copy, and each is saved once', async ({
  page,
  office,
  server,
}) => {
  const job = await office.addJob(server, {
    hazard: 'Dog loose',
    instructions: 'Works nights',
  });
  await goTo(page, office);
  await expect(button(page, 'New job')).toBeVisible();
  await page.goto(`/jobs/new?copyOf=${job.id}`);
  await expect(input(page, 'Recipient')).toBeFocused();
  await expect(input(page, 'Hazard')).toHaveValue('Dog loose');
  await fill(page, {
    Recipient: 'Casey Avery',
    'Street address': '1 Elm St, Waco, TX 76701',
  });
  await expect(input(page, 'Hazard')).toHaveValue('');
  await tick(page, 'Use the ZIP center');
  await loseReply(page, 'POST /jobs');
  await button(page, ANOTHER).click();
  await expect(visibleText(page, 'This may have gone through')).toBeVisible();
  await button(page, ANOTHER).click();
  await expect(visibleText(page, 'Job saved for Casey Avery')).toBeVisible();
  await expect(input(page, 'Recipient')).toHaveValue('');

  await fillJob(page);
  await tick(page, 'Use the ZIP center');
  await button(page, ANOTHER).dblclick();
  await expect(input(page, 'Recipient')).toHaveValue('');
  await expect(visibleText(page, 'Required')).toHaveCount(0);
  const jobs = await allJobs(office);
  expect(jobs).toHaveLength(3);
  expect(jobs.find((it) => it.recipientName === 'Casey Avery')).toMatchObject({
    caseNumber: job.caseNumber,
    documents: job.documents,
    ...{ county: 'McLennan County', pinSource: 'zip' },
    ...{ hazard: '', instructions: '' },
  });
});
