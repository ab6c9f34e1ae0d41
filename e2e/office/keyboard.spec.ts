import {
  button,
  enter,
  expect,
  expectAccessible,
  paste,
  press,
  test,
  visibleText,
} from '../support';
import {
  allJobs,
  choose,
  dialog,
  failToSave,
  fill,
  fillJob,
  goTo,
  input,
  openPicker,
  row,
} from '../support/officeSteps';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

/** Tabs past the fields that can stay as they are. */
const tabTo = (page, control) =>
  expect
    .poll(
      async () => {
        await press(page, 'Tab');
        return control.evaluate((node) => node === document.activeElement);
      },
      { intervals: [0] }
    )
    .toBe(true);

const search = (page) => dialog(page).getByRole('searchbox');

test('at a desk, a job is entered with the keyboard alone', async ({
  page,
  office,
  server: _,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await goTo(page, office, 'New job');
  await expect(input(page, 'Case number')).toBeFocused();
  await enter(page, 'CV-7', 'Tab', 'Enter');
  await expect(search(page)).toBeFocused();
  await expect(button(page, 'New client')).toBeVisible();
  await enter(page, 'Lone Star Law', 'Enter');
  await expect(input(page, 'Client name')).toBeFocused();
  await press(page, 'Enter');
  await expect(button(page, 'Client: Lone Star Law')).toBeFocused();

  await press(page, 'Tab');
  await enter(page, 'Ana Ruiz', 'Tab', 'Tab', 'Tab');
  await enter(page, '1. Citation\n2. Petition', 'Tab');
  await paste(page, '1001 Preston St\nSuite 4\nHouston, Texas 77002\n');
  await expect(input(page, 'City')).toHaveValue('Houston');
  await expect(button(page, 'County: Harris County')).toBeVisible();
  await press(page, 'Tab', 'Tab', 'Tab', 'Tab', 'Enter');
  await expect(search(page)).toBeFocused();
  await expectAccessible(page);
  await enter(page, 'harris', 'Enter');
  await expect(button(page, 'County: Harris County')).toBeFocused();

  await expect(visibleText(page, 'Use the ZIP center')).toBeVisible();
  await press(page, 'Tab', 'Space', 'Tab', 'Tab');
  await expect(button(page, 'Time zone: Central, from the pin')).toBeFocused();
  await tabTo(page, button(page, 'Assigned server: Choose'));
  await press(page, 'Enter');
  await expect(visibleText(page, 'Sam Ortega')).toBeVisible();
  await expect(search(page)).toBeFocused();
  await enter(page, 'sam', 'Enter');
  await expect(button(page, 'Assigned server: Sam Ortega')).toBeFocused();
  await press(page, 'Tab');
  await enter(page, '3/4/99');
  await tabTo(page, button(page, 'Save'));
  await press(page, 'Enter');

  await expect
    .poll(() => allJobs(office))
    .toMatchObject([
      {
        documents: ['Citation', 'Petition'],
        addressLine: '1001 Preston St, Suite 4',
        city: 'Houston',
        state: 'TX',
        postcode: '77002',
        dueDate: '2099-03-04',
      },
    ]);
});

test('on a phone’s width, a picker takes typing at once', async ({
  page,
  office,
}) => {
  await goTo(page, office, 'Rules', 'New rule');
  await openPicker(page, 'State');
  await expect(search(page)).toBeFocused();
  await visibleText(page, 'Wyoming').scrollIntoViewIfNeeded();
  await expect(search(page)).toBeInViewport();
  await enter(page, 'in', 'Enter');
  await expect(button(page, 'State: Indiana')).toBeFocused();
});

test('a whole address that is typed out is spread on leaving it', async ({
  page,
  office,
}) => {
  await goTo(page, office, 'New job');
  await input(page, 'Street address').focus();
  await enter(page, '1 Elm St, Waco, tx 76701-1234', 'Tab');
  await expect(input(page, 'Street address')).toHaveValue('1 Elm St');
  await expect(input(page, 'ZIP code')).toHaveValue('76701-1234');
});

test('Save goes to the first error, in a picker or a date too', async ({
  page,
  office,
  server: _,
}) => {
  await office.addClient('Lone Star Law');
  await goTo(page, office, 'New job');
  await fillJob(page);
  await fill(page, { 'Due date': '' });
  await failToSave(page, 'Check: Client, Assigned server, Due date');
  await expect(button(page, 'Client: Choose')).toBeFocused();

  await choose(page, 'Client', 'Lone Star Law');
  await choose(page, 'Assigned server', 'Sam Ortega');
  await failToSave(page, 'Check: Due date');
  await expect(input(page, 'Due date')).toBeFocused();
  await paste(page, 'Tuesday, March 31st, 2099');
  await expect(input(page, 'Due date')).toHaveValue('2099-03-31');
});

test('Enter saves a dialog, and the focus returns to its row', async ({
  page,
  office,
}) => {
  await goTo(page, office, 'Users', 'New user');
  await fill(page, { Password: 'first password', Name: 'Kim' });
  await input(page, 'Email').fill('kim@example.com');
  await press(page, 'Enter');
  await expect(row(page, 'kim@example.com')).toBeVisible();
  await expect(button(page, 'New user')).toBeFocused();
});

test('Space flips a switch', async ({ page, office }) => {
  await goTo(page, office, 'Settings');
  await page.getByRole('switch').press('Space');
  await expect(page.getByRole('switch')).toBeChecked();
});
