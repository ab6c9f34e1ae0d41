import { button, expect, loseReply, test } from '../support';
import {
  allJobs,
  choose,
  dialog,
  failToSave,
  fill,
  fillJob,
  goTo,
  tick,
} from '../support/officeSteps';

const BY_KIM = 'Kim Lee changed this meanwhile';
const LOST = 'This may have gone through';

test('a new job whose reply was lost keeps a colleague’s edit', async ({
  page,
  office,
  server,
}) => {
  const kim = await office.addColleague();
  await office.addClient('Abbott');
  await goTo(page, office, 'New job');
  await fillJob(page);
  await choose(page, 'Client', 'Abbott');
  await choose(page, 'Assigned server', server.name);
  await tick(page, 'Use the ZIP center');
  await loseReply(page, 'POST /jobs');
  await failToSave(page, LOST);
  const [job] = await allJobs(office);
  await kim.call('PUT', `/jobs/${job.id}`, { ...job, instructions: 'Ring' });
  await fill(page, { Recipient: 'María Núñez Jr.' });
  await failToSave(page, BY_KIM);
  await expect(dialog(page).getByText(/^Was: /)).toHaveCount(1);
  await button(page, 'Save both').click();
  await expect
    .poll(() => allJobs(office))
    .toMatchObject([
      { recipientName: 'María Núñez Jr.', instructions: 'Ring' },
    ]);
});

test('a new user whose reply was lost keeps a colleague’s edit, and the last password', async ({
  page,
  office,
}) => {
  const kim = await office.addColleague();
  const email = 'pat@example.com';
  const stored = async () =>
    (await office.get('/users')).items.find((it) => it.email === email);
  await goTo(page, office, 'Users', 'New user');
  await fill(page, {
    Name: 'Pat',
    Email: email,
    Password: 'the first password',
  });
  await loseReply(page, 'POST /users');
  await failToSave(page, LOST);
  await kim.call('PUT', `/users/${(await stored()).id}`, { name: 'Pat Ruiz' });
  const password = 'the second password';
  await fill(page, { Password: password });
  await failToSave(page, BY_KIM);
  await expect(dialog(page)).not.toContainText('password');
  await button(page, 'Save both').click();
  await expect(dialog(page)).toBeHidden();
  await expect(button(page, 'Save')).toBeHidden();
  expect(await office.post('/auth/login', { email, password })).toMatchObject({
    user: { name: 'Pat Ruiz' },
  });
});
