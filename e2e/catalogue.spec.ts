import {
  button,
  choice,
  expect,
  expectFix,
  field,
  openNewAttempt,
  receivedAttempt,
  test,
  visibleText,
} from './support';
import { choose, fill, goTo, row, save, tick } from './support/officeSteps';

async function expectOnRecord(page, texts) {
  await button(page, 'Attempt History').click();
  await row(page, 'from the address').click();
  for (const text of texts) await expect(visibleText(page, text)).toBeVisible();
}

test('a cause and a new address go from the form to the record', async ({
  page,
  office,
  server,
}) => {
  const job = await openNewAttempt({ page, office, server }, {});
  await expectFix(page);
  await choice(page, 'Non-service').click();
  await choice(page, 'Wrong address').click();
  await choose(page, 'Cause', 'Deceased');
  await choose(page, 'Cause', 'Leave blank');
  await choose(page, 'Cause', 'Moved');
  await expect(button(page, 'Cause: Moved')).toBeVisible();
  await button(page, /^More details/).click();
  await field(page, 'New address learned').fill('12 Elm St, Katy');
  await save(page);

  expect((await receivedAttempt(office, job)).details).toEqual([
    { field: 'nonServiceCause', value: 'moved' },
    { field: 'newAddress', value: '12 Elm St, Katy' },
  ]);
  await expectOnRecord(page, [
    'Cause',
    'Moved',
    'New address learned',
    '12 Elm St, Katy',
  ]);
});

test('a rule requires a title, and asks a question of two spellings once', async ({
  page,
  office,
  server,
  newDevice,
}) => {
  await office.addRule({ county: null, requiredFields: ['Gate code?'] });
  await office.addRule({ appliesTo: 'personal' });
  const desk = await newDevice();
  await goTo(desk, office, 'Rules');
  await row(desk, 'Harris County').click();
  await tick(desk, 'Cause');
  await expect(
    visibleText(desk, 'Also required when the papers are served: Cause')
  ).toBeVisible();
  await tick(desk, 'Cause');
  await tick(desk, 'Title of the person served');
  await fill(desk, { 'Your own questions': 'gate code?' });
  await save(desk);

  await openNewAttempt({ page, office, server });
  await expectFix(page);
  await choice(page, 'Served personally').click();
  await expect(visibleText(page, /^Required: /)).toHaveText([
    'Required: office rule for Harris County',
    'Required: office rule for Texas',
  ]);
  await field(page, 'Title of the person served').fill('Office manager');
  await field(page, /gate code/i).fill('4411');
  await save(page);
  await expectOnRecord(page, [
    'Title of the person served',
    'Office manager',
    '4411',
  ]);
});
