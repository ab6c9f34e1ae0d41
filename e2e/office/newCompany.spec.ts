import {
  HARRIS_ADDRESS,
  button,
  choice,
  expect,
  signIn,
  test,
  visibleText,
} from '../support';
import {
  choose,
  chooseHarris,
  dialog,
  fill,
  fillJob,
  goTo,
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
  const desk = await newDevice({
    viewport: { width: 1280, height: 800 },
    hasTouch: false,
  });
  const hire = { email: 'rae@example.com', password: 'a long first password' };
  await goTo(desk, office, 'Rules');
  await button(desk, 'New rule').click();
  await chooseHarris(desk);
  await choose(desk, 'Applies to', 'Any service');
  await tick(desk, 'Person served');
  await fill(desk, { 'Your own questions': 'Was there a dog?' });
  await save(desk);
  await button(desk, 'Back').click();

  await button(desk, 'New job').click();
  await fillJob(desk);
  await fill(desk, {
    'Exact coordinates': `${HARRIS_ADDRESS.lat}, ${HARRIS_ADDRESS.lon}`,
  });
  await openPicker(desk, 'Client');
  await button(desk, 'New client').click();
  await fill(desk, { 'Client name': 'Lone Star Law' });
  await button(dialog(desk), 'Save').click();
  await expect(button(desk, 'Client: Lone Star Law')).toBeVisible();
  await openPicker(desk, 'Assigned server');
  await button(desk, 'New user').click();
  await fill(desk, {
    Name: 'Rae Kim',
    Email: hire.email,
    Password: hire.password,
  });
  await button(dialog(desk), 'Save').click();
  await expect(button(desk, 'Assigned server: Rae Kim')).toBeVisible();
  await expect(input(desk, 'Recipient')).toHaveValue('María Núñez');
  await save(desk);
  await button(desk, 'Incoming').click();
  await expect(visibleText(desk, 'No attempts yet')).toBeVisible();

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

  await row(desk, 'By Rae Kim').click({ timeout: 60_000 });
  await expect(visibleText(desk, 'A beagle')).toBeVisible();
  await button(desk, 'Back').click();
  await button(desk, 'Back').click();
  await expect(row(desk, 'María Núñez')).toContainText(/Served.*1 attempt/);
});
