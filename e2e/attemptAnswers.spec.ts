import {
  button,
  choice,
  expect,
  expectFix,
  field,
  openNewAttempt,
  receivedAttempt,
  test,
} from './support';

test("the roommate's answers stay with Substitute, and in view", async ({
  page,
  office,
  server,
}) => {
  const job = await openNewAttempt({ page, office, server }, {});
  const moreDetails = page.getByRole('button', { name: /^More details/ });
  await expectFix(page);
  await choice(page, 'Substitute').click();
  await moreDetails.click();
  await field(page, 'Person served').fill('Luis Ortega');
  await choice(page, 'Roommate').click();
  await field(page, 'Notes').fill('Dog in the yard');

  await choice(page, 'Served personally').click();
  await moreDetails.click();
  await expect(field(page, 'Person served')).toHaveValue('');
  await choice(page, 'Substitute').click();
  await expect(moreDetails).toHaveAttribute('aria-expanded', 'false');
  await expect(field(page, 'Person served')).toHaveValue('Luis Ortega');
  await expect(choice(page, 'Roommate')).toBeChecked();

  await choice(page, 'Served personally').click();
  await button(page, 'Save').click();
  expect(await receivedAttempt(office, job)).toMatchObject({
    outcome: 'personal',
    personServed: null,
    details: [],
    notes: 'Dog in the yard',
  });
});
