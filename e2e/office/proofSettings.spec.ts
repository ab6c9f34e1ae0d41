import {
  button,
  choice,
  enter,
  expect,
  expectAccessible,
  expectStored,
  loseReply,
  signIn,
  storedValues,
  test,
  visibleText,
} from '../support';
import {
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
} from '../support/officeSteps';

const profileOf = async (office, { id }) =>
  (await office.get(`/users/${id}`)).profile;

const setProfile = (office, { id }, profile) =>
  office.call('PUT', `/users/${id}`, { profile });

const wordingOf = async (office, code) =>
  (await office.get('/wordings')).items.find((it) => it.jurisdiction === code);

/** The bodies of the page's PUTs, as they are sent. */
function watchPuts(page) {
  const bodies = [];
  page.on('request', (request) => {
    if (request.method() === 'PUT') bodies.push(request.postDataJSON());
  });
  return bodies;
}

async function expectNoProfileStored(page) {
  const stored = JSON.stringify([
    await storedValues(page),
    await page.evaluate(() => [{ ...localStorage }, { ...sessionStorage }]),
  ]);
  expect(stored).not.toMatch(/dateOfBirth|1988-04-17|Larch/);
}

test('a server fills in their profile, beside a colleague’s license', async ({
  page,
  context,
  office,
  server,
}) => {
  await signIn(page, server);
  await button(page, 'Settings').click();
  await row(page, 'Profile').click();
  await fill(page, {
    Address: '9 Larch Ln\nHouston, TX 77002',
    'Date of birth': '17/4/1988',
  });
  await button(page, 'Add a license').click();
  await chooseHarris(page);
  await fill(page, { Number: 'PSC-12', Expires: '6-30-20' });
  await expect(visibleText(page, 'Expired')).toBeVisible();
  await failToSave(page, 'Put the month first, as in 04/17/1988');
  await expectAccessible(page);
  await fill(page, { 'Date of birth': '04171988' });
  await expect(visibleText(page, 'April 17, 1988')).toBeVisible();

  const florida = { state: 'FL', number: '77', expires: null, county: '' };
  await setProfile(office, server, { licenses: [florida] });
  await takeTheirChanges(page);
  await expect(input(page, 'Number').last()).toHaveValue('77');
  await save(page);
  expect(await profileOf(office, server)).toMatchObject({
    address: '9 Larch Ln, Houston, TX 77002',
    dateOfBirth: '1988-04-17',
    licenses: [
      {
        state: 'TX',
        number: 'PSC-12',
        expires: '2020-06-30',
        county: 'Harris County',
      },
      florida,
    ],
  });

  await expectNoProfileStored(page);
  await context.setOffline(true);
  await row(page, 'Profile').click();
  await expect(visibleText(page, 'A profile needs a connection')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Remove license 1').click();
  await button(dialog(page), 'Remove').click();
  await save(page);
  expect((await profileOf(office, server)).licenses).toEqual([florida]);
});

test('a coordinator opens anyone’s profile, and stores none', async ({
  page,
  office,
  server,
}) => {
  await setProfile(office, office.coordinator, { dateOfBirth: '1988-04-17' });
  await goTo(page, office, 'Users');
  await row(page, server.name).click();
  await row(page, 'Profile').click();
  await fill(page, { Address: '9 Larch Ln' });
  await save(page);
  expect((await profileOf(office, server)).address).toBe('9 Larch Ln');

  // Their own account is also the session's user, which the device keeps.
  await row(page, office.coordinator.name).click();
  await row(page, 'Edit details').click();
  await fill(page, { Name: 'Dana Renamed' });
  await save(page);
  await expectStored(page, 'Dana Renamed');
  await expectNoProfileStored(page);
});

test('the company keeps the last thing typed, after a lost reply', async ({
  page,
  context,
  office,
}) => {
  await office.call('PUT', '/company', { name: 'Bayou Process' });
  const sent = watchPuts(page);
  await goTo(page, office, 'Company');
  await fill(page, { 'Company name': 'Bayou  Servers ' });
  await context.setOffline(true);
  await failToSave(page, 'Not saved');
  await context.setOffline(false);
  await expect(visibleText(page, 'Saving needs a connection')).toBeHidden();

  await loseReply(page, 'PUT /company');
  await failToSave(page, 'This may have gone through');
  await fill(page, { 'Company name': 'Bayou Process' });
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await save(page);
  expect((await office.get('/company')).name).toBe('Bayou Process');
  for (const body of sent) {
    expect(Object.keys(body)).toEqual(['name', 'updatedAt']);
  }
});

test('a state gets its own wording, and then the standard back', async ({
  page,
  office,
}) => {
  await goTo(page, office, 'Wording');
  await expect(row(page, 'General')).toContainText('Notary block');
  await expectAccessible(page);
  await openPicker(page, 'Edit any state');
  await choice(page, 'Alaska').click();

  const closing = input(page, 'Closing');
  await closing.fill('Signed \u{10FFFD}');
  await failToSave(page, /^Remove .*which a proof cannot print$/);
  await closing.fill('<b>{{nmae}}</b> $t(common.save)\nin .');
  await closing.press('ArrowLeft');
  await button(page, 'Insert {state}').click();
  await enter(page, ' only');
  await expect(
    visibleText(page, '<b>{{nmae}}</b> $t(common.save) in Alaska only.')
  ).toBeVisible();
  await expect(visibleText(page, '{nmae}')).toBeVisible();
  await expectAccessible(page);

  await office.call('PUT', '/wordings/AK', {
    closing: 'A colleague’s.',
    hasNotaryBlock: false,
  });
  await takeTheirChanges(page, /^Yours/);
  await save(page);
  expect(await wordingOf(office, 'AK')).toMatchObject({
    closing: '<b>{{nmae}}</b> $t(common.save)\nin {state} only.',
    hasNotaryBlock: false,
  });

  await expect(row(page, 'Alaska')).toContainText('Edited');
  await row(page, 'Alaska').click();
  await button(page, 'Put back the standard wording').click();
  await button(page, 'Put it back').click();
  await save(page);
  await expect(row(page, 'Alaska')).toBeHidden();
  const restored = await wordingOf(office, 'AK');
  expect(restored).toMatchObject(restored.standard);
});
