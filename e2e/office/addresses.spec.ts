import { randomUUID } from 'node:crypto';

import {
  HARRIS_ADDRESS,
  button,
  choice,
  expect,
  expectAccessible,
  loseReply,
  signIn,
  test,
  visibleText,
} from '../support';
import {
  addAttempt,
  allJobs,
  dialog,
  editJob,
  failToSave,
  fill,
  goTo,
  input,
  save,
  takeTheirChanges,
  tick,
} from '../support/officeSteps';

const card = (page, name) => page.getByRole('group', { name, exact: true });

async function chooseCounty(page, address, county) {
  await button(address, /^County: /).click();
  await dialog(page).getByRole('searchbox').fill(county);
  await choice(page, county).click();
}

test('addresses are added, made the main one and removed', async ({
  page,
  office,
  server,
}) => {
  const job = await office.addJob(server);
  await office.addRule({ county: 'El Paso', requiredFields: ['description'] });
  await goTo(page, office);
  await editJob(page);
  await button(page, 'Add another address').dblclick();
  const second = card(page, 'Address 2');
  await expect(input(second, 'Street address')).toBeFocused();
  await expect(card(page, 'Address 3')).toBeHidden();
  await fill(second, {
    'Street address': '500 E San Antonio Ave, El Paso, TX 79901',
  });
  await chooseCounty(page, second, 'El Paso County');
  await choice(second, 'Work').click();
  await expect(
    button(second, 'Time zone: Mountain, from the pin')
  ).toBeVisible();
  await expect(visibleText(page, 'At 500 E San Antonio Ave')).toBeVisible();
  await expect(visibleText(page, 'Record: Description').first()).toBeVisible();

  // A card that is closed opens again to ask about its pin.
  await button(page, 'Done: Address 2').click();
  await failToSave(page, 'Check: Address 2');
  await expect(input(second, 'Exact coordinates')).toBeFocused();
  await expectAccessible(page);
  await second.getByRole('checkbox', { name: 'Use the ZIP center' }).click();
  await card(page, 'Main address').getByRole('switch').click();
  await button(page, 'Make main: Address 2').click();
  await expect(second).toContainText(/1001 Preston St.*Ruled out/);
  await loseReply(page, 'PUT /jobs/*');
  await failToSave(page, 'This may have gone through');
  await save(page);
  const old = { addressLine: job.addressLine, lat: job.lat, isRuledOut: true };
  expect(await allJobs(office)).toMatchObject([
    {
      ...{ city: 'El Paso', addressKind: 'work', isRuledOut: false },
      ...{ pinSource: 'zip', timeZone: 'America/Denver' },
      otherAddresses: [old],
    },
  ]);

  await button(page, /^Edit/).click();
  await button(page, 'Make main: Address 2').click();
  await save(page);
  expect(await allJobs(office)).toMatchObject([
    { ...old, otherAddresses: [{ city: 'El Paso', pinSource: 'zip' }] },
  ]);
});

test('an eleventh is refused, and the backend’s fault opens its address', async ({
  page,
  office,
  server,
}) => {
  const otherAddresses = Array.from({ length: 10 }, (_, index) => ({
    ...HARRIS_ADDRESS,
    addressLine: `${index + 2} Elm St`,
  }));
  await office.addJob(server, { otherAddresses });
  await goTo(page, office);
  await editJob(page);
  await button(page, 'Add another address').click();
  await expect(visibleText(page, /at most 10 other addresses/)).toBeVisible();
  await button(page, 'Remove: Address 2').click();
  await button(dialog(page), 'Remove').click();
  await expect(visibleText(page, /at most 10 other addresses/)).toBeHidden();

  const main = card(page, 'Main address');
  await fill(main, { 'Street address': '5 Elm St' });
  await main.getByRole('checkbox', { name: 'Keep these coordinates' }).click();
  await failToSave(page, 'Check: Address 4');
  await expect(card(page, 'Address 4')).toContainText(
    'The job already has this address'
  );
  await button(page, 'Remove: Address 4').click();
  await button(dialog(page), 'Remove').click();
  await expect(visibleText(page, /^Check: /)).toBeHidden();
  await save(page);
  const [saved] = await allJobs(office);
  expect(saved.otherAddresses.map((it) => parseInt(it.addressLine))).toEqual([
    3, 4, 6, 7, 8, 9, 10, 11,
  ]);
});

test('what a server reports during an edit is kept, and can be completed', async ({
  page,
  office,
}) => {
  const job = await office.addJob(office.coordinator, { hazard: 'Ice' });
  await goTo(page, office);
  await editJob(page);
  await fill(page, { Hazard: 'Ice on the steps' });
  const stood = { lat: 29.7858, lon: -95.8245 };
  await addAttempt(office, job, {
    ...stood,
    hazard: 'Dog loose',
    basis: {
      ...{ addressLine: '12 oak', city: 'Katy', state: 'TX', postcode: '' },
      ...{ county: '', lat: null, lon: null, pinSource: null, rules: [] },
      ...{ addressId: randomUUID(), recipientName: job.recipientName },
    },
  });
  await takeTheirChanges(page);
  await expect(input(page, 'Hazard')).toHaveValue(
    'Ice on the steps\nDog loose'
  );
  const door = card(page, 'Address 2');
  await expect(door).toContainText(/12 oak, Katy, TX.*No ZIP codeNo county/);
  await save(page);

  await button(page, /^Edit/).click();
  await button(page, 'Edit: Address 2').click();
  await fill(door, { 'Street address': '12 Oak St', 'ZIP code': '77494' });
  await chooseCounty(page, door, 'Fort Bend County');
  await failToSave(page, 'Keep the pin, or look the address up again');
  await door.getByRole('checkbox', { name: 'Keep this pin' }).click();
  await save(page);
  expect(await allJobs(office)).toMatchObject([
    {
      hazard: 'Ice on the steps\nDog loose',
      receivedAt: null,
      otherAddresses: [
        { addressLine: '12 Oak St', postcode: '77494', ...stood },
      ],
    },
  ]);
});

test('a new address never keeps the old coordinates unasked', async ({
  page,
  office,
  server,
}) => {
  const job = await office.addJob(server);
  await signIn(page, office.coordinator);
  await editJob(page);
  await fill(page, { 'Street address': '6100 Main St', 'ZIP code': '77005' });
  await failToSave(page, /^Replace, clear or keep/);

  await fill(page, { 'Exact coordinates': '' });
  await tick(page, 'Use the ZIP center');
  await save(page);
  const [moved] = await allJobs(office);
  expect(moved.pinSource).toBe('zip');
  expect(moved.lon).not.toBe(job.lon);
});

test('coordinates from another city wait to be accepted', async ({
  page,
  office,
  server,
}) => {
  await office.addJob(server);
  await signIn(page, office.coordinator);
  await editJob(page);
  await fill(page, { 'Exact coordinates': '32.7767, -96.797' });
  await failToSave(page, /more than 30.km from this address/);
  await expect(visibleText(page, 'Check: Map pin')).toBeVisible();
  await tick(page, 'Keep these coordinates');
  await save(page);
  expect(await allJobs(office)).toMatchObject([{ lat: 32.7767 }]);
});
