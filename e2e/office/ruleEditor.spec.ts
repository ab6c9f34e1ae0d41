import {
  button,
  expect,
  expectAccessible,
  signIn,
  test,
  visibleText,
} from '../support';
import {
  choose,
  chooseHarris,
  dialog,
  failToSave,
  fill,
  goTo,
  input,
  openPicker,
  row,
  save,
  tick,
} from '../support/officeSteps';

const allRules = async (office) => (await office.get('/rules')).items;

test('a rule is created, edited and deleted', async ({ page, office }) => {
  const client = await office.addClient('Lone Star Law');
  await goTo(page, office, 'Rules');
  await expect(visibleText(page, 'No rules yet')).toBeVisible();
  await button(page, 'New rule').click();
  await chooseHarris(page);
  await choose(page, 'Client', 'Lone Star Law');
  await tick(page, 'Description');
  await expect(visibleText(page, /^Also required when nobody/)).toBeVisible();
  await choose(page, 'Applies to', 'Any service');
  await expect(visibleText(page, /^Also required when nobody/)).toBeHidden();
  await tick(page, 'Sunday');
  await fill(page, {
    'Minimum photos': '2',
    'Maximum GPS accuracy': ' 50 m',
    'Maximum distance': '500 ft',
    'Your own questions': 'Gate code [if any]?\n',
    'Minimum age of a substitute': '16',
  });
  await failToSave(page, 'Type whole meters, such as 200');
  await expectAccessible(page);
  await fill(page, { 'Maximum distance': '1,000' });
  await save(page);

  expect(await allRules(office)).toMatchObject([
    {
      state: 'TX',
      county: 'Harris County',
      clientId: client.id,
      appliesTo: 'service',
      requiredFields: ['description', 'Gate code [if any]?'],
      minPhotos: 2,
      maxAccuracyM: 50,
      maxDistanceM: 1000,
      noServiceDays: [0],
      minRecipientAge: 16,
    },
  ]);
  await expect(row(page, 'Harris County, Texas · Any service')).toContainText(
    'Lone Star'
  );
  await expectAccessible(page);

  await row(page, 'Harris County, Texas').click();
  await choose(page, 'State', 'Ohio', 'ohio');
  await choose(page, 'Client', 'Any client');
  await fill(page, { 'Maximum distance': '' });
  await save(page);
  expect(await allRules(office)).toMatchObject([
    { state: 'OH', county: null, clientId: null, maxDistanceM: null },
  ]);

  await row(page, 'Ohio').click();
  await button(page, 'Delete rule').click();
  await button(dialog(page), 'Delete').click();
  await expect(visibleText(page, 'No rules yet')).toBeVisible();
  expect(await allRules(office)).toEqual([]);
});

test('an edit outlasts a colleague’s change, and their delete', async ({
  page,
  office,
}) => {
  const rule = await office.addRule();
  const path = `/rules/${rule.id}`;
  await goTo(page, office, 'Rules');
  await row(page, 'Harris County').click();
  await fill(page, { 'Minimum photos': '3' });

  await office.call('PUT', path, { ...rule, maxDistanceM: 200 });
  await failToSave(page, /^Someone else changed/);
  await expect(input(page, 'Maximum distance')).toHaveValue('200');

  await office.call('DELETE', path);
  await failToSave(page, 'No such rule.');
  await expect(input(page, 'Minimum photos')).toHaveValue('3');
});

test('offline, the rules say so and a form is kept', async ({
  page,
  context,
  office,
}) => {
  await signIn(page, office.coordinator);
  await context.setOffline(true);
  await button(page, 'Rules').click();
  await expect(visibleText(page, 'Rules need a connection')).toBeVisible();
  await button(page, 'New rule').click();
  await choose(page, 'State', 'Texas', 'tex');
  await fill(page, { 'Minimum photos': '4' });
  await openPicker(page, 'County');
  await expect(
    visibleText(page, 'The choices need a connection')
  ).toBeVisible();
  await button(page, 'Close').click();
  await failToSave(page, 'Not saved');
  await expectAccessible(page);

  await context.setOffline(false);
  await choose(page, 'County', 'Harris County', 'harris');
  await save(page);
  await expect(row(page, 'Texas')).toContainText('4 photos');
});
