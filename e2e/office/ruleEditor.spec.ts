import {
  button,
  choice,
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
  takeTheirChanges,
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
  await takeTheirChanges(page);
  await expect(input(page, 'Maximum distance')).toHaveValue('200');

  await office.call('DELETE', path);
  await failToSave(page, 'This rule has been deleted.');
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

test('earlier visits are typed, corrected and read back', async ({
  page,
  office,
}) => {
  await goTo(page, office, 'Rules', 'New rule');
  await choose(page, 'State', 'Ohio', 'ohio');
  await choose(page, 'Applies to', 'Substitute');
  await tick(page, 'Weekend, any time');
  await button(page, 'Add other days and hours').click();
  await tick(page, 'Fri');
  await tick(page, 'Lives at this address: Yes');
  await fill(page, {
    'Number of visits': '4',
    'Hours apart in time of day': '7',
    From: '9pm',
    Until: '8:30 p.m.',
    'Days to mail a copy': '10',
    Source: 'Office policy',
  });
  await failToSave(page, 'Must be after the start, and by midnight');
  const tooFarApart = visibleText(page, /^4 visits cannot all be/);
  await expect(tooFarApart).toBeVisible();
  await expectAccessible(page);

  // Each fault is cured in a field other than its own.
  await fill(page, { 'Number of visits': '3', From: '6pm' });
  await expect(visibleText(page, /^Check: /)).toBeHidden();
  const visits =
    'Before a substitute: 3 visits, at times of day that differ by 7 hours or more, ' +
    'including a weekend and a visit on Friday from 6:00 PM to 8:30 PM';
  await expect(
    visibleText(page, /^At a substitute service in Ohio/)
  ).toContainText(`and mail a copy within 10 days. ${visits}.`);

  await choose(page, 'Applies to', 'Served personally');
  await expect(input(page, 'Number of visits')).toBeHidden();
  await failToSave(page, /^Remove what cannot apply/);
  await choose(page, 'Applies to', 'Substitute');
  await save(page);
  await expect(row(page, 'Ohio')).toContainText(visits);
  expect(await allRules(office)).toMatchObject([
    { mustBeYes: ['livesHere'], mailWithinDays: 10, source: 'Office policy' },
  ]);

  await row(page, 'Ohio').click();
  await choose(page, 'Applies to', 'Served personally');
  await button(page, /^The earlier visits cannot apply/).click();
  await save(page);
  expect(await allRules(office)).toMatchObject([
    { diligence: null, mailWithinDays: 10 },
  ]);
});

test('a new office adds a state’s starter rules, once', async ({
  page,
  office,
}) => {
  await goTo(page, office, 'Rules', 'Start from a state’s rules');
  await choice(page, 'New York').click();
  await expect(visibleText(page, /no claim of compliance$/)).toBeVisible();
  await expect(visibleText(page, /^Source: New York/)).toHaveCount(4);
  await expect(visibleText(page, /^Evictions: /)).toBeVisible();
  await expectAccessible(page);
  expect(await allRules(office)).toEqual([]);

  await button(page, 'Add 4 rules').click();
  await row(page, 'New York · Posted').click();
  await fill(page, { 'Number of visits': '4' });
  await save(page);
  await expect(row(page, 'New York · Posted')).toContainText('4 visits');

  await button(page, 'Starter rules').click();
  await choice(page, 'New York').click();
  await expect(button(page, 'All are added')).toBeDisabled();
  expect(await allRules(office)).toHaveLength(4);
});
