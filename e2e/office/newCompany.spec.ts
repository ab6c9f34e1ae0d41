import {
  HARRIS_ADDRESS,
  button,
  choice,
  expect,
  place,
  signIn,
  test,
  visibleText,
} from '../support';
import { tableRow } from '../support/desk';
import {
  choose,
  chooseHarris,
  dialog,
  fill,
  fillJob,
  input,
  openPicker,
  row,
  save,
  tick,
} from '../support/officeSteps';

test('a new company gets to a served job through the screens alone', async ({
  page: phone,
  office,
  newDevice,
}) => {
  const desktop = await newDevice({
    viewport: { width: 1280, height: 800 },
    hasTouch: false,
  });
  const hire = { email: 'rae@example.com', password: 'a long first password' };
  await signIn(desktop, office.coordinator);
  await place(desktop, 'Rules').click();
  await button(desktop, 'New rule').click();
  await chooseHarris(desktop);
  await choose(desktop, 'Applies to', 'Any service');
  await tick(desktop, 'Person served');
  await fill(desktop, { 'Your own questions': 'Was there a dog?' });
  await save(desktop);

  await place(desktop, 'New job').click();
  await fillJob(desktop);
  await fill(desktop, {
    'Exact coordinates': `${HARRIS_ADDRESS.lat}, ${HARRIS_ADDRESS.lon}`,
  });
  await openPicker(desktop, 'Client');
  await button(desktop, 'New client').click();
  await fill(desktop, { 'Client name': 'Lone Star Law' });
  await button(dialog(desktop), 'Save').click();
  await expect(button(desktop, 'Client: Lone Star Law')).toBeVisible();
  await openPicker(desktop, 'Assigned server');
  await button(desktop, 'New user').click();
  await fill(desktop, {
    Name: 'Rae Kim',
    Email: hire.email,
    Password: hire.password,
  });
  await button(dialog(desktop), 'Save').click();
  await expect(button(desktop, 'Assigned server: Rae Kim')).toBeVisible();
  await expect(input(desktop, 'Recipient')).toHaveValue('María Núñez');
  await save(desktop);
  await place(desktop, 'Incoming').click();
  await expect(visibleText(desktop, 'No attempts yet')).toBeVisible();

  await signIn(phone, hire);
  await row(phone, 'María Núñez').click();
  await button(phone, 'New Attempt').click();
  await choice(phone, 'Served personally').click();
  await fill(phone, {
    'Person served': 'María Núñez',
    'Was there a dog?': 'A beagle',
  });
  await button(phone, 'Take photo').click();
  await button(phone, 'Shutter').click();
  await expect(visibleText(phone, 'Ready to save')).toBeVisible();
  await save(phone);

  await expect(visibleText(desktop, 'A beagle')).toBeVisible();
  await desktop.goto('/jobs?status=served');
  await expect(tableRow(desktop, 'María Núñez')).toContainText('Served');
});
